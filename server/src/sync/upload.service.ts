import { Injectable } from '@nestjs/common';
import {
  applyMutationBatch,
  type ErrorBody,
  type Member,
  type MutationResult,
  type SyncRequest,
} from '@windrow/domain';
import { and, eq, sql } from 'drizzle-orm';

import { buildIdCondition } from '../database/id-condition';
import { mutationResults } from '../database/schema';
import { attemptMutation } from '../records/attempt-mutation';
import { runBufferedBatch } from '../records/buffered-batch';
import type { GroupTransaction } from '../records/group-transaction';
import { GroupWriteService } from '../records/group-write.service';
import type { IdBatches } from '../records/record-cache';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Batches the ids in the same input field of mutations with the same name. */
function batchInputIds({ mutations }: SyncRequest): IdBatches {
  const batchByField = new Map<string, string[]>();
  const batchById = new Map<string, string[]>();
  for (const { name, input } of mutations) {
    if (typeof name !== 'string' || typeof input !== 'object') continue;
    for (const [field, value] of Object.entries(input ?? {})) {
      for (const id of Array.isArray(value) ? value : [value]) {
        if (typeof id !== 'string' || batchById.has(id) || !UUID_PATTERN.test(id)) continue;
        const batch = batchByField.get(`${name}.${field}`) ?? [];
        batch.push(id);
        batchByField.set(`${name}.${field}`, batch);
        batchById.set(id, batch);
      }
    }
  }
  return batchById;
}

async function loadStoredErrors(
  { executor, groupId }: GroupTransaction,
  { mutations }: SyncRequest,
): Promise<Map<string, ErrorBody | null>> {
  const mutationIds = mutations.map(({ id }) => id);
  const rows = await executor
    .select()
    .from(mutationResults)
    .where(
      and(eq(mutationResults.groupId, groupId), buildIdCondition(mutationResults.id, mutationIds)),
    );
  return new Map(rows.map(({ id, error }) => [id, error]));
}

async function storeResults(
  { executor, groupId }: GroupTransaction,
  results: MutationResult[],
): Promise<void> {
  await executor.execute(sql`
    INSERT INTO ${mutationResults} (group_id, id, error)
    SELECT ${groupId}, id, error FROM json_to_recordset(${JSON.stringify(results)}) AS result(id uuid, error jsonb)
    ON CONFLICT DO NOTHING`);
}

/** Applies the mutations of a sync request in one transaction, each at most once. */
@Injectable()
export class UploadService {
  constructor(private readonly groupWrites: GroupWriteService) {}

  async applyMutations(member: Member, request: SyncRequest): Promise<MutationResult[]> {
    if (request.mutations.length === 0) return [];
    const receivedAt = new Date();

    async function applyBatch(transaction: GroupTransaction): Promise<MutationResult[]> {
      const results = await applyMutationBatch(request, {
        memberId: member.id,
        receivedAt,
        errorByMutationId: await loadStoredErrors(transaction, request),
        attemptMutation: async (origin, name, input) =>
          attemptMutation(
            transaction,
            await transaction.createContext(member.id, origin),
            name,
            input,
          ),
      });
      await storeResults(transaction, results);
      return results;
    }

    return this.groupWrites.runMemberWrite(member, (transaction) =>
      runBufferedBatch(transaction, batchInputIds(request), applyBatch),
    );
  }
}
