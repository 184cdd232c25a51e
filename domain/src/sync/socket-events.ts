import type { Notification } from '../records/record-types';
import type { Position } from '../validation/position-schemas';

/** The events that the server emits on its socket. */
export interface ServerEvents {
  group_changed(event: { version: number }): void;
  position_updated(position: Position): void;
  position_removed(event: { memberId: string }): void;
  notification_created(notification: Notification): void;
}
