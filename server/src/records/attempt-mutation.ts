import { Logger } from '@nestjs/common';
import { applyMutation, applyRejection, DomainError, type MutationContext } from '@windrow/domain';

import { describeError } from '../common/describe-error';
import { isDatabaseFailure } from '../database/database-errors';
import type { GroupTransaction } from './group-transaction';

const logger = new Logger('attemptMutation');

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
  try {
    await transaction.runInSavepoint(() => applyMutation(context, name, input));
    return null;
  } catch (error) {
    if (isDatabaseFailure(error)) throw error;
    if (error instanceof DomainError) {
      await applyRejection(context, name, input);
      return error;
    }
    logger.error(`mutation ${name} failed: ${describeError(error)}`);
    return new DomainError('internal_error', `mutation ${name} failed unexpectedly`);
  }
}
