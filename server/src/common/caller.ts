import type { Member, User } from '@windrow/domain';
import type { Request } from 'express';

/** The holder of a valid access token, as loaded for the current request. */
export interface Caller {
  user: User;
  sessionId: string;
  /** The user's active membership. */
  member: Member | null;
  tokenExpiresAtMs: number;
}

export interface ApiRequest extends Request {
  caller?: Caller;
}
