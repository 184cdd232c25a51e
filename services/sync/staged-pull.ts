import { COLLECTIONS, type Collection, type SyncPage } from '@windrow/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { LocalOrm, LocalTransaction } from '../database/local-database';
import { deleteRows, getRecordTable, serializeRows, upsertRows } from '../database/record-rows';
import { stagedPages } from '../database/schema';
import { restoreSnapshots } from '../database/snapshots';
import { attemptLocalMutation } from './local-mutations';
import { listPendingMutations, scheduleResend, settleMutations } from './outbox';
import { getSyncState, updateSyncState } from './sync-state';

/** One collection's part of a page. The SQL form selects it from `stagedPages`. */
interface CollectionChanges<Json extends string | SQL> {
  collection: Collection;
  rowsJson: Json;
  deletedIdsJson: Json;
}

/** Unknown collections are ignored. */
function serializePage(page: SyncPage): CollectionChanges<string>[] {
  return COLLECTIONS.flatMap((collection) => {
    const records = page.changes[collection] ?? [];
    const deletedIds = page.deletions[collection] ?? [];
    if (records.length + deletedIds.length === 0) return [];
    const rowsJson = serializeRows(collection, records);
    return { collection, rowsJson, deletedIdsJson: JSON.stringify(deletedIds) };
  });
}

async function applyChanges(
  transaction: LocalTransaction,
  { collection, rowsJson, deletedIdsJson }: CollectionChanges<string | SQL>,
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

async function isFirstPull(orm: LocalOrm): Promise<boolean> {
  return (await getSyncState(orm)).cursor === null;
}

/** Discards what the pull has received, so that the next pages replace all records. */
export async function resetPull(transaction: LocalTransaction): Promise<void> {
  if (await isFirstPull(transaction.orm)) return deleteAllRecords(transaction);
  await transaction.orm.delete(stagedPages);
  await updateSyncState(transaction, { isResetStaged: true });
  await scheduleResend(transaction);
}

/**
 * Stores `page` without changing what screens show. The first pull writes its records directly,
 * because no screen opens until it is committed.
 */
export async function stagePage(transaction: LocalTransaction, page: SyncPage): Promise<void> {
  const shouldApply = await isFirstPull(transaction.orm);
  for (const changes of serializePage(page)) {
    if (shouldApply) await applyChanges(transaction, changes);
    else await transaction.orm.insert(stagedPages).values(changes);
  }
  await updateSyncState(transaction, { stagedCursor: page.cursor });
}

async function listStagedChanges(orm: LocalOrm): Promise<CollectionChanges<SQL>[]> {
  const rows = await orm
    .select({ sequence: stagedPages.sequence, collection: stagedPages.collection })
    .from(stagedPages)
    .orderBy(stagedPages.sequence);
  return rows.map(({ sequence, collection }) => {
    const selectColumn = (column: SQLWrapper): SQL =>
      sql`(SELECT ${column} FROM ${stagedPages} WHERE ${stagedPages.sequence} = ${sequence})`;
    return {
      collection,
      rowsJson: selectColumn(stagedPages.rowsJson),
      deletedIdsJson: selectColumn(stagedPages.deletedIdsJson),
    };
  });
}

/**
 * Undoes local effects, applies the staged pages and `lastPage`, and replays the mutations without
 * a result.
 */
export async function commitPull(
  transaction: LocalTransaction,
  lastPage: SyncPage,
  memberId: string,
  now: Date,
): Promise<void> {
  const { orm } = transaction;
  const { isResetStaged } = await getSyncState(orm);
  const allChanges = [...(await listStagedChanges(orm)), ...serializePage(lastPage)];
  const settledCount = await settleMutations(transaction, now);
  await updateSyncState(transaction, {
    cursor: lastPage.cursor,
    stagedCursor: null,
    isResetStaged: false,
    lastSyncedAt: now.toISOString(),
  });
  if (allChanges.length === 0 && settledCount === 0) return;

  await restoreSnapshots(transaction);
  if (isResetStaged) await deleteAllRecords(transaction);
  for (const changes of allChanges) await applyChanges(transaction, changes);
  await orm.delete(stagedPages);

  // A mutation that fails a rule here stays queued, because only the server rejects.
  for (const mutation of await listPendingMutations(orm)) {
    await attemptLocalMutation(transaction, memberId, mutation);
  }
}
