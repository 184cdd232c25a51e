import { Logger } from '@nestjs/common';
import { applyMutation, applyRejection, DomainError, type MutationContext } from '@windrow/domain';

import { describeError } from '../common/describe-error';
import { isDatabaseFailure } from '../database/database-errors';
import type { GroupTransaction } from './group-transaction';

const logger = new Logger('attemptMutation');

async function attemptWrites(
  transaction: GroupTransaction,
  description: string,
  performWrites: () => Promise<void>,
): Promise<DomainError | null> {
  try {
    await transaction.runInSavepoint(performWrites);
    return null;
  } catch (error) {
    if (isDatabaseFailure(error)) throw error;
    if (error instanceof DomainError) return error;
    logger.error(`${description} failed: ${describeError(error)}`);
    return new DomainError('internal_error', `${description} failed unexpectedly`);
  }
}

/**
 * Applies one mutation in a savepoint and returns its rejection, or null when it was applied.
 * A handler bug is a rejection, so that it cannot block a phone's outbox. A database failure throws.
 */
export async function attemptMutation(
  transaction: GroupTransaction,
  context: MutationContext,
  name: string,
  input: unknown,
): Promise<DomainError | null> {
  const rejection = await attemptWrites(transaction, `mutation ${name}`, () =>
    applyMutation(context, name, input),
  );
  if (rejection && rejection.code !== 'internal_error') {
    await attemptWrites(transaction, `rejection handler of ${name}`, () =>
      applyRejection(context, name, input),
    );
  }
  return rejection;
}
