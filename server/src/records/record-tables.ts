import type { Collection, RecordOf } from '@windrow/domain';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { QueryExecutor } from '../database/database.service';
import * as schema from '../database/schema';

type RecordTable = PgTable & Record<'id' | 'groupId' | 'version', PgColumn>;

/** Enough digits for every coordinate to round-trip exactly. */
export const GEOJSON_DECIMAL_DIGITS = sql.raw('24');

// The annotation makes the compiler check each table's columns against the domain's record type.
const RECORD_TABLES: { [C in Collection]: RecordTable & { $inferSelect: Required<RecordOf<C>> } } =
  schema;

export function getRecordTable(collection: Collection): RecordTable {
  return RECORD_TABLES[collection];
}

function getSelection(collection: Collection): Record<string, PgColumn | SQL> {
  const columns = getTableColumns(getRecordTable(collection));
  if (collection !== 'parcels') return columns;
  return { ...columns, geometry: sql`ST_AsGeoJSON(geometry, ${GEOJSON_DECIMAL_DIGITS})::json` };
}

export interface RecordQuery {
  condition?: SQL;
  orderColumn?: PgColumn;
  limit?: number;
}

/** Selects records of one group in API format, without redaction. */
export async function selectRecords<C extends Collection>(
  executor: QueryExecutor,
  groupId: string,
  collection: C,
  { condition, orderColumn, limit }: RecordQuery,
): Promise<RecordOf<C>[]> {
  const table = getRecordTable(collection);
  const query = executor
    .select(getSelection(collection))
    .from(table)
    .where(and(eq(table.groupId, groupId), condition))
    .$dynamic();
  if (orderColumn) query.orderBy(orderColumn);
  if (limit !== undefined) query.limit(limit);
  return (await query) as unknown as RecordOf<C>[];
}
