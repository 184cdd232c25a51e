import type { Notification } from '@windrow/domain';

import type { RealtimeGateway } from '../realtime/realtime.gateway';

/** An abstract class, so that it is also the injection token. */
export abstract class PushGateway {
  abstract register(deviceToken: string): Promise<void>;
  abstract send(memberIds: string[], payload: Notification): Promise<void>;
}

/** Entry points pass a factory, because the socket exists only inside the application. */
export type PushGatewayFactory = (realtime: RealtimeGateway) => PushGateway;
