import { DrizzleQueryError } from 'drizzle-orm';

import { getSqlState } from '../database/database-errors';

/** Describes `error` for the log. A query error's message holds bound values, so it is omitted. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `query failed (${getSqlState(error) ?? error.cause?.message}): ${error.query}`;
  }
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}
