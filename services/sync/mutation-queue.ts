import type { DomainError, MutationInput, MutationName, MutationRequest } from '@windrow/domain';
import { and, eq, type SQL } from 'drizzle-orm';

import type { AppServices } from '../app-services';
import type { LocalDatabase } from '../database/local-database';
import { outbox, type OutboxEntry } from '../database/schema';
import { applyLocalMutation, attemptLocalMutation } from './local-mutations';
import { getSyncState } from './sync-state';

interface MutationQueueOptions extends Pick<AppServices, 'clock' | 'generateId'> {
  database: LocalDatabase;
  memberId: string;
  onQueued(): void;
}

const IS_REJECTED = eq(outbox.status, 'rejected');

/** The user's side of the outbox: new mutations, and decisions on rejected ones. */
export class MutationQueue {
  constructor(private readonly options: MutationQueueOptions) {}

  /** Applies a mutation locally and queues it. Throws `DomainError` when a rule fails. */
  submitMutation<Name extends MutationName>(name: Name, input: MutationInput<Name>): Promise<void> {
    return this.submitMutations([{ name, input } as MutationRequest]);
  }

  /** Applies and queues all of `requests` in one transaction, or none when one fails. */
  async submitMutations(
    requests: MutationRequest[],
    onProgress?: (submittedCount: number) => void,
  ): Promise<void> {
    const { database, memberId, clock, generateId, onQueued } = this.options;
    await database.runWrite(async (transaction) => {
      const baseVersion = (await getSyncState(transaction.orm)).cursor?.version ?? 0;
      for (const [index, request] of requests.entries()) {
        const mutation = {
          ...request,
          id: generateId(),
          createdAt: clock.getCurrentTime().toISOString(),
          baseVersion,
        };
        await applyLocalMutation(transaction, memberId, mutation);
        await transaction.orm.insert(outbox).values({ ...mutation, status: 'pending' });
        onProgress?.(index + 1);
      }
      transaction.changedTables.add('outbox');
    });
    onQueued();
  }

  /** Queues a rejected mutation again, with `editedInput` if given. Throws when a rule still fails. */
  async retryMutation(mutationId: string, editedInput?: OutboxEntry['input']): Promise<void> {
    const [error] = await this.retryMutations(eq(outbox.id, mutationId), editedInput);
    if (error) throw error;
  }

  /** Retries every rejected mutation in order and returns the number that still fail a rule. */
  async retryAllMutations(): Promise<number> {
    return (await this.retryMutations()).length;
  }

  discardMutation(mutationId: string): Promise<void> {
    return this.options.database.runWrite(async ({ orm, changedTables }) => {
      await orm.delete(outbox).where(and(IS_REJECTED, eq(outbox.id, mutationId)));
      changedTables.add('outbox');
    });
  }

  private async retryMutations(
    condition?: SQL,
    editedInput?: OutboxEntry['input'],
  ): Promise<DomainError[]> {
    const { database, memberId, generateId, onQueued } = this.options;
    const errors: DomainError[] = [];
    await database.runWrite(async (transaction) => {
      const { orm } = transaction;
      const entries = await orm
        .select()
        .from(outbox)
        .where(and(IS_REJECTED, condition))
        .orderBy(outbox.createdAt, outbox.sequence);
      for (const { id, name, input, createdAt, baseVersion } of entries) {
        // The server answers the previous id with its stored rejection, so a retry needs a new one.
        const mutation = {
          id: generateId(),
          name,
          input: editedInput ?? input,
          createdAt,
          baseVersion,
        };
        const error = await attemptLocalMutation(transaction, memberId, mutation);
        if (error) {
          errors.push(error);
        } else {
          await orm.delete(outbox).where(eq(outbox.id, id));
          await orm.insert(outbox).values({ ...mutation, status: 'pending' });
        }
      }
      transaction.changedTables.add('outbox');
    });
    onQueued();
    return errors;
  }
}
