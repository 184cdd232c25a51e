import { COLLECTIONS, type Collection } from '@windrow/domain';
import { sql } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import { getRecordTable } from '../record-rows';

/** Returns every record as unparsed JSON, so that the caller parses outside the database mutex. */
export async function selectAllRecordJson(
  orm: LocalOrm,
): Promise<Map<Collection, { json: string }[]>> {
  const rowsByCollection = new Map<Collection, { json: string }[]>();
  for (const collection of COLLECTIONS) {
    const table = getRecordTable(collection);
    rowsByCollection.set(
      collection,
      await orm.select({ json: sql<string>`${table.data}` }).from(table),
    );
  }
  return rowsByCollection;
}
