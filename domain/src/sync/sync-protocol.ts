import { z } from 'zod';

import { DomainError, type ErrorBody } from '../errors';
import { LIMITS } from '../limits';
import type { Collection, RecordOf } from '../records/collections';
import type { Instant } from '../records/record-types';
import { idSchema, instantSchema, nameSchema } from '../validation/field-schemas';

const CLOCK_SKEW_TOLERANCE_MS = 60_000;

const versionSchema = z.int().nonnegative();

export const mutationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  input: z.unknown(),
  createdAt: instantSchema,
  baseVersion: versionSchema,
});
export type Mutation = z.output<typeof mutationSchema>;

const cursorSchema = z.object({ version: versionSchema, accessScope: z.string() });
export type SyncCursor = z.output<typeof cursorSchema>;

export const syncRequestSchema = z.object({
  cursor: cursorSchema.nullable(),
  sentAt: instantSchema,
  clientId: nameSchema.optional(),
  /** The membership that made the mutations. Any other membership gets `not_a_member`. */
  memberId: idSchema.optional(),
  /** Applies no mutation when the reply is a reset, so that earlier ones can be resent first. */
  deferOnReset: z.boolean().optional(),
  pageSize: z.int().positive().max(LIMITS.maxPageSize).optional(),
  // Only the id is validated here, so that one invalid mutation cannot block the others.
  mutations: z.array(z.looseObject({ id: idSchema })).max(LIMITS.mutationsPerSync),
});
export type SyncRequest = z.output<typeof syncRequestSchema>;

export type MutationResult =
  { id: string; status: 'applied' } | { id: string; status: 'rejected'; error: ErrorBody };

export type RecordChanges = { [C in Collection]?: RecordOf<C>[] };
export type RecordDeletions = { [C in Collection]?: string[] };

export interface SyncPage {
  changes: RecordChanges;
  deletions: RecordDeletions;
  cursor: SyncCursor;
  hasMore: boolean;
  isReset: boolean;
  latestVersion: number;
}

export interface SyncReply extends SyncPage {
  results: MutationResult[];
}

export function requireRequestMember(request: SyncRequest, callerMemberId: string): void {
  if (request.memberId && request.memberId !== callerMemberId) {
    throw new DomainError(
      'not_a_member',
      `member ${request.memberId} is not the caller's active membership`,
    );
  }
}

export function isCursorObsolete(cursor: SyncCursor | null, latestCursor: SyncCursor): boolean {
  if (!cursor) return false;
  return cursor.accessScope !== latestCursor.accessScope || cursor.version > latestCursor.version;
}

/** Converts `clientTime` to server time, given that the client's clock read `sentAt` at `now`. */
export function correctClientTime(clientTime: Instant, sentAt: Instant, now: Date): Instant {
  const skewMs = now.getTime() - Date.parse(sentAt);
  const shiftMs = Math.abs(skewMs) > CLOCK_SKEW_TOLERANCE_MS ? skewMs : 0;
  const correctedTimeMs = Math.max(0, Date.parse(clientTime) + shiftMs);
  return new Date(Math.min(correctedTimeMs, now.getTime())).toISOString();
}
