import type { LocalOrm, LocalTransaction } from '../database/local-database';
import { syncState, type SyncState } from '../database/schema';

/** Creates the state row of a new database. `clientId` is ignored when the row exists. */
export async function initializeSyncState(
  { orm }: LocalTransaction,
  clientId: string,
): Promise<void> {
  if ((await orm.$count(syncState)) === 0) await orm.insert(syncState).values({ clientId });
}

export async function getSyncState(orm: LocalOrm): Promise<SyncState> {
  const [state] = await orm.select().from(syncState);
  return state;
}

export async function updateSyncState(
  { orm, changedTables }: LocalTransaction,
  changes: Partial<SyncState>,
): Promise<void> {
  await orm.update(syncState).set(changes);
  changedTables.add('syncState');
}
