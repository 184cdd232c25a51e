import type { Notification } from '@windrow/domain';
import type { PushGateway } from '@windrow/server';

interface RecordedSend {
  memberIds: string[];
  payload: Notification;
}

/** Records each call and forwards it to `gateway`. */
export class RecordingPushGateway implements PushGateway {
  readonly deviceTokens = new Set<string>();
  private readonly sends: RecordedSend[] = [];

  constructor(private readonly gateway: PushGateway) {}

  register(deviceToken: string): Promise<void> {
    this.deviceTokens.add(deviceToken);
    return this.gateway.register(deviceToken);
  }

  send(memberIds: string[], payload: Notification): Promise<void> {
    this.sends.push({ memberIds, payload });
    return this.gateway.send(memberIds, payload);
  }

  listPayloads(memberId: string): Notification[] {
    return this.sends
      .filter(({ memberIds }) => memberIds.includes(memberId))
      .map(({ payload }) => payload);
  }

  /** Delivers the recorded payloads of `memberId` again, without recording them twice. */
  async replaySends(memberId: string): Promise<void> {
    for (const payload of this.listPayloads(memberId)) await this.gateway.send([memberId], payload);
  }
}
