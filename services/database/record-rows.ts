import {
  ARCHIVABLE_ENTITY_NAMES,
  type ArchivableRecord,
  type BaseRecord,
  type Collection,
  type RecordFilter,
  type RecordOf,
} from '@windrow/domain';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { LocalOrm, LocalTransaction } from './local-database';
import * as schema from './schema';
import { getSearchKey, getSortKey } from './text-keys';

type RecordTable = SQLiteTable & Record<'id' | 'data', SQLiteColumn>;

/** SQLite reads a negative LIMIT as no limit. */
export const NO_LIMIT = -1;

export function getRecordTable(collection: Collection): RecordTable {
  return schema[collection];
}

function hasTextKeys(collection: Collection): boolean {
  return collection in ARCHIVABLE_ENTITY_NAMES;
}

export function buildFilterCondition<C extends Collection>(
  collection: C,
  filter: RecordFilter<C>,
): SQL | undefined {
  const columns = getTableColumns(getRecordTable(collection));
  const entries = Object.entries(filter).filter(([, value]) => value !== undefined);
  return and(
    ...entries.map(([field, value]) => {
      const parameter = typeof value === 'boolean' ? Number(value) : value;
      // json_each yields the items of an array, or a scalar itself.
      return field in columns
        ? sql`${columns[field]} IS ${parameter}`
        : sql`EXISTS (SELECT 1 FROM json_each(${columns.data}, ${`$.${field}`}) WHERE value IS ${parameter})`;
    }),
  );
}

export async function selectRecords<C extends Collection>(
  orm: LocalOrm,
  collection: C,
  condition: SQL = sql`TRUE`,
  limit = NO_LIMIT,
): Promise<RecordOf<C>[]> {
  // Every mutation runs this several times, and the query builder costs more than the query.
  const rows = await orm.values<[string]>(
    sql`SELECT data FROM ${getRecordTable(collection)} WHERE ${condition} LIMIT ${limit}`,
  );
  return rows.map(([json]) => JSON.parse(json));
}

export async function getRecord<C extends Collection>(
  orm: LocalOrm,
  collection: C,
  id: string,
): Promise<RecordOf<C> | null> {
  const [record] = await selectRecords(orm, collection, eq(getRecordTable(collection).id, id));
  return record ?? null;
}

/** Returns the existing records among `ids`, which may be more than SQLite's parameter limit. */
export function getRecords<C extends Collection>(
  orm: LocalOrm,
  collection: C,
  ids: string[],
): Promise<RecordOf<C>[]> {
  const condition = buildIdCondition(getRecordTable(collection).id, JSON.stringify(ids));
  return selectRecords(orm, collection, condition);
}

export function findRecords<C extends Collection>(
  orm: LocalOrm,
  collection: C,
  filter: RecordFilter<C>,
  limit?: number,
): Promise<RecordOf<C>[]> {
  return selectRecords(orm, collection, buildFilterCondition(collection, filter), limit);
}

/** Binds a JSON array of ids as one parameter. */
export function buildIdCondition(idColumn: SQLiteColumn, idsJson: string | SQL): SQL {
  return sql`${idColumn} IN (SELECT value FROM json_each(${idsJson}))`;
}

/** Serializes `records` for `upsertRows`. */
export function serializeRows(collection: Collection, records: BaseRecord[]): string {
  if (!hasTextKeys(collection)) return JSON.stringify(records);
  return JSON.stringify(
    (records as ArchivableRecord[]).map((record) => [
      record,
      getSearchKey(record),
      getSortKey(record.name),
    ]),
  );
}

/** Writes any number of rows with one statement, which is far faster than binding each value. */
export async function upsertRows(
  { orm, changedTables }: LocalTransaction,
  collection: Collection,
  rowsJson: string | SQL,
): Promise<void> {
  const projection = hasTextKeys(collection)
    ? sql`(id, data, search_key, sort_key) SELECT value ->> '$[0].id', value -> 0, value ->> 1, value ->> 2`
    : sql`(id, data) SELECT value ->> '$.id', value`;
  await orm.run(
    sql`INSERT OR REPLACE INTO ${getRecordTable(collection)} ${projection} FROM json_each(${rowsJson})`,
  );
  changedTables.add(collection);
}

export async function deleteRows(
  { orm, changedTables }: LocalTransaction,
  collection: Collection,
  idsJson: string | SQL,
): Promise<void> {
  const table = getRecordTable(collection);
  await orm.delete(table).where(buildIdCondition(table.id, idsJson));
  changedTables.add(collection);
}
