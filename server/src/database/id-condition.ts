import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/**
 * Matches rows whose `column` is one of the UUIDs in `ids`. The subquery hides their count from the
 * planner, which would scan the whole table for a few hundred ids instead of using the index.
 */
export function buildIdCondition(column: PgColumn, ids: unknown[] | Placeholder): SQL {
  return sql`${column} = ANY((SELECT ${sql.param(ids)}::uuid[])::uuid[])`;
}
