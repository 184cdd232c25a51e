import type { Notification } from '@windrow/domain';

import type { RealtimeGateway } from '../realtime/realtime.gateway';
import type { PushGateway } from './push-gateway';

/** Pushes to the members' open sockets, on every server process. */
export class SocketPushGateway implements PushGateway {
  constructor(private readonly realtime: RealtimeGateway) {}

  /** A socket joins its member's room when it connects, so this transport needs no device token. */
  async register(): Promise<void> {}

  async send(memberIds: string[], payload: Notification): Promise<void> {
    for (const memberId of memberIds) {
      this.realtime.getRoom('member', memberId).emit('notification_created', payload);
    }
  }
}
