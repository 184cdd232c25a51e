import type { Collection } from '@windrow/domain';
import { sql } from 'drizzle-orm';

import type { LocalOrm, LocalTransaction } from './local-database';
import { deleteRows, getRecordTable, serializeRows, upsertRows } from './record-rows';
import { snapshots } from './schema';

/** Saves the server's copy of a record, or its absence, unless an earlier local write already did. */
export async function saveSnapshot(
  orm: LocalOrm,
  collection: Collection,
  id: string,
): Promise<void> {
  await orm.run(sql`
    INSERT OR IGNORE INTO ${snapshots} (collection, id, data)
    VALUES (${collection}, ${id}, (SELECT data FROM ${getRecordTable(collection)} WHERE id = ${id}))`);
}

/** Returns every locally changed record to the server's copy. */
export async function restoreSnapshots(transaction: LocalTransaction): Promise<void> {
  const rows = await transaction.orm.delete(snapshots).returning();
  for (const collection of new Set(rows.map((row) => row.collection))) {
    const collectionRows = rows.filter((row) => row.collection === collection);
    await deleteRows(transaction, collection, JSON.stringify(collectionRows.map(({ id }) => id)));
    await upsertRows(
      transaction,
      collection,
      serializeRows(
        collection,
        collectionRows.flatMap(({ data }) => data ?? []),
      ),
    );
  }
}
