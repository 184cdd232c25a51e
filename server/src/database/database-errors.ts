import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Invalid data, constraint violations, trigger exceptions and PostGIS errors. */
const DATA_ERROR_SQLSTATE = /^(22|23|P0|XX000)/;

export function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** Reports whether the database failed, as opposed to refusing the values of one statement. */
export function isDatabaseFailure(error: unknown): boolean {
  return error instanceof DrizzleQueryError && !DATA_ERROR_SQLSTATE.test(getSqlState(error) ?? '');
}
