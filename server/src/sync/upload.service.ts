import { Injectable } from '@nestjs/common';
import {
  applyMutationBatch,
  type ErrorBody,
  type Member,
  type MutationResult,
  type SyncRequest,
} from '@windrow/domain';
import { and, eq, inArray } from 'drizzle-orm';

import { mutationResults } from '../database/schema';
import { attemptMutation } from '../records/attempt-mutation';
import { GroupWriteService } from '../records/group-write.service';

/** Applies the mutations of a sync request in one transaction, each at most once. */
@Injectable()
export class UploadService {
  constructor(private readonly groupWrites: GroupWriteService) {}

  async applyMutations(member: Member, request: SyncRequest): Promise<MutationResult[]> {
    if (request.mutations.length === 0) return [];
    const receivedAt = new Date();
    const mutationIds = request.mutations.map(({ id }) => id);

    return this.groupWrites.runMemberWrite(member, async (transaction) => {
      const { executor, groupId } = transaction;
      const storedRows = await executor
        .select()
        .from(mutationResults)
        .where(and(eq(mutationResults.groupId, groupId), inArray(mutationResults.id, mutationIds)));
      const errorByMutationId = new Map<string, ErrorBody | null>(
        storedRows.map(({ id, error }) => [id, error]),
      );

      const results = await applyMutationBatch(request, {
        memberId: member.id,
        receivedAt,
        errorByMutationId,
        attemptMutation: async (origin, name, input) =>
          attemptMutation(
            transaction,
            await transaction.createContext(member.id, origin),
            name,
            input,
          ),
      });

      const rows = [...errorByMutationId].map(([id, error]) => ({ groupId, id, error }));
      await executor.insert(mutationResults).values(rows).onConflictDoNothing();
      return results;
    });
  }
}
