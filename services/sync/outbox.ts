// The sync engine's side of the outbox.
import type { Mutation, MutationResult } from '@windrow/domain';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { LocalOrm, LocalTransaction } from '../database/local-database';
import { buildIdCondition, NO_LIMIT } from '../database/record-rows';
import { outbox } from '../database/schema';

const APPLIED_MUTATION_RETENTION_DAYS = 30;

const NEEDS_UPLOAD = inArray(outbox.status, ['pending', 'resending']);

function selectMutations(
  orm: LocalOrm,
  condition: SQL | undefined,
  limit: number,
): Promise<Mutation[]> {
  const { id, name, input, createdAt, baseVersion } = outbox;
  return orm
    .select({ id, name, input, createdAt, baseVersion })
    .from(outbox)
    .where(condition)
    .orderBy(outbox.sequence)
    .limit(limit);
}

export function listPendingMutations(orm: LocalOrm): Promise<Mutation[]> {
  return selectMutations(orm, eq(outbox.status, 'pending'), NO_LIMIT);
}

/** Returns the next mutations to upload. A pending panic goes first and alone. */
export async function selectUploadBatch(
  orm: LocalOrm,
  batchSize: number,
): Promise<{ mutations: Mutation[]; isPanic: boolean }> {
  const panics = await selectMutations(
    orm,
    and(eq(outbox.status, 'pending'), eq(outbox.name, 'raisePanic')),
    1,
  );
  if (panics.length > 0) return { mutations: panics, isPanic: true };
  return { mutations: await selectMutations(orm, NEEDS_UPLOAD, batchSize), isPanic: false };
}

export function countUploadableMutations(orm: LocalOrm): Promise<number> {
  return orm.$count(outbox, NEEDS_UPLOAD);
}

/** Counts the mutations that would be lost with the database file. */
export function countUnsavedMutations(orm: LocalOrm): Promise<number> {
  return orm.$count(outbox, sql`${NEEDS_UPLOAD} OR ${outbox.error} IS NOT NULL`);
}

/** Also counts the applied mutations, which a restored server may need again. */
export function countRetainedMutations(orm: LocalOrm): Promise<number> {
  return orm.$count(outbox);
}

export async function recordResults(
  { orm, changedTables }: LocalTransaction,
  results: MutationResult[],
): Promise<void> {
  if (results.length === 0) return;
  await orm
    .update(outbox)
    .set({ status: 'acknowledged' })
    .where(buildIdCondition(outbox.id, JSON.stringify(results.map(({ id }) => id))));
  for (const result of results) {
    if (result.status === 'rejected') {
      await orm.update(outbox).set({ error: result.error }).where(eq(outbox.id, result.id));
    }
  }
  changedTables.add('outbox');
}

/** Queues every mutation that the server has applied, because a restored backup may lack it. */
export async function scheduleResend({ orm }: LocalTransaction): Promise<void> {
  await orm
    .update(outbox)
    .set({ status: 'resending' })
    .where(and(inArray(outbox.status, ['acknowledged', 'applied']), isNull(outbox.error)));
}

/** Settles acknowledged mutations, drops expired applied ones, and returns the number settled. */
export async function settleMutations(
  { orm, changedTables }: LocalTransaction,
  now: Date,
): Promise<number> {
  const isAcknowledged = eq(outbox.status, 'acknowledged');
  const settledCount = await orm.$count(outbox, isAcknowledged);
  await orm
    .update(outbox)
    .set({
      status: sql`iif(${outbox.error} IS NULL, 'applied', 'rejected')`,
      settledAt: sql`coalesce(${outbox.settledAt}, ${now.toISOString()})`,
    })
    .where(isAcknowledged);
  const expiredBefore = subDays(now, APPLIED_MUTATION_RETENTION_DAYS).toISOString();
  await orm
    .delete(outbox)
    .where(and(eq(outbox.status, 'applied'), lt(outbox.settledAt, expiredBefore)));
  if (settledCount > 0) changedTables.add('outbox');
  return settledCount;
}
