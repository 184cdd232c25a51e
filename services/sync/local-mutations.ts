import { applyMutation, DomainError, turfGeometryEngine, type Mutation } from '@windrow/domain';
import { sql } from 'drizzle-orm';

import type { LocalTransaction } from '../database/local-database';
import { getRecord } from '../database/record-rows';
import { SqliteRecordStore } from '../database/sqlite-record-store';
import { getSyncState } from './sync-state';

/** Runs the handler of `mutation` on the phone's records, as the member `memberId`. */
export async function applyLocalMutation(
  transaction: LocalTransaction,
  memberId: string,
  mutation: Mutation,
): Promise<void> {
  const { orm } = transaction;
  const { clientId, cursor } = await getSyncState(orm);
  const member = await getRecord(orm, 'members', memberId);
  const group = member && (await getRecord(orm, 'groups', member.groupId));
  if (!cursor || !group) throw new Error(`member ${memberId} has not completed a first sync`);

  const context = {
    store: new SqliteRecordStore(transaction, member),
    geometryEngine: turfGeometryEngine,
    group,
    member,
    clientId,
    mutationId: mutation.id,
    occurredAt: mutation.createdAt,
    baseVersion: mutation.baseVersion,
    version: cursor.version,
  };
  await applyMutation(context, mutation.name, mutation.input);
}

/** Like `applyLocalMutation`, but rolls back and returns the error when a business rule fails. */
export async function attemptLocalMutation(
  transaction: LocalTransaction,
  memberId: string,
  mutation: Mutation,
): Promise<DomainError | null> {
  let ruleError: DomainError | null = null;
  await transaction.orm.run(sql`SAVEPOINT mutation`);
  try {
    await applyLocalMutation(transaction, memberId, mutation);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    ruleError = error;
    await transaction.orm.run(sql`ROLLBACK TO mutation`);
  }
  await transaction.orm.run(sql`RELEASE mutation`);
  return ruleError;
}
