import { COLLECTIONS, type Collection, type SyncPage } from '@windrow/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { LocalTransaction } from '../database/local-database';
import { deleteRows, getRecordTable, serializeRows, upsertRows } from '../database/record-rows';
import { stagedPages } from '../database/schema';
import { restoreSnapshots } from '../database/snapshots';
import { attemptLocalMutation } from './local-mutations';
import { listPendingMutations, scheduleResend, settleMutations } from './outbox';
import { getSyncState, updateSyncState } from './sync-state';

/**
 * Stores `page` without changing what screens show. Unknown collections are ignored. The first pull
 * writes its records directly, because no screen opens until it is committed.
 */
export async function stagePage(transaction: LocalTransaction, page: SyncPage): Promise<void> {
  const { orm } = transaction;
  const isFirstPull = (await getSyncState(orm)).cursor === null;
  if (page.isReset && isFirstPull) {
    await deleteAllRecords(transaction);
  } else if (page.isReset) {
    await orm.delete(stagedPages);
    await updateSyncState(transaction, { isResetStaged: true });
    await scheduleResend(transaction);
  }

  for (const collection of COLLECTIONS) {
    const records = page.changes[collection] ?? [];
    const deletedIds = page.deletions[collection] ?? [];
    if (records.length + deletedIds.length === 0) continue;
    const rowsJson = serializeRows(collection, records);
    const deletedIdsJson = JSON.stringify(deletedIds);
    if (isFirstPull) await applyChanges(transaction, collection, rowsJson, deletedIdsJson);
    else await orm.insert(stagedPages).values({ collection, rowsJson, deletedIdsJson });
  }
  await updateSyncState(transaction, { stagedCursor: page.cursor });
}

async function applyChanges(
  transaction: LocalTransaction,
  collection: Collection,
  rowsJson: string | SQL,
  deletedIdsJson: string | SQL,
): Promise<void> {
  await deleteRows(transaction, collection, deletedIdsJson);
  await upsertRows(transaction, collection, rowsJson);
}

async function deleteAllRecords({ orm, changedTables }: LocalTransaction): Promise<void> {
  for (const collection of COLLECTIONS) {
    await orm.delete(getRecordTable(collection));
    changedTables.add(collection);
  }
}

function selectStagedColumn(column: SQLWrapper, sequence: number): SQL {
  return sql`(SELECT ${column} FROM ${stagedPages} WHERE ${stagedPages.sequence} = ${sequence})`;
}

/** Undoes local effects, applies the staged pages, and replays the mutations without a result. */
export async function commitStagedPages(
  transaction: LocalTransaction,
  memberId: string,
  now: Date,
): Promise<void> {
  const { orm } = transaction;
  const { stagedCursor, isResetStaged } = await getSyncState(orm);
  const pages = await orm
    .select({ sequence: stagedPages.sequence, collection: stagedPages.collection })
    .from(stagedPages)
    .orderBy(stagedPages.sequence);
  const settledCount = await settleMutations(transaction, now);
  await updateSyncState(transaction, {
    cursor: stagedCursor,
    stagedCursor: null,
    isResetStaged: false,
    lastSyncedAt: now.toISOString(),
  });
  if (pages.length === 0 && settledCount === 0) return;

  await restoreSnapshots(transaction);
  if (isResetStaged) await deleteAllRecords(transaction);
  for (const { sequence, collection } of pages) {
    await applyChanges(
      transaction,
      collection,
      selectStagedColumn(stagedPages.rowsJson, sequence),
      selectStagedColumn(stagedPages.deletedIdsJson, sequence),
    );
  }
  await orm.delete(stagedPages);

  // A mutation that fails a rule here stays queued, because only the server rejects.
  for (const mutation of await listPendingMutations(orm)) {
    await attemptLocalMutation(transaction, memberId, mutation);
  }
}
