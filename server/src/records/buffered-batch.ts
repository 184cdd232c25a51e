import { Logger } from '@nestjs/common';

import { describeError } from '../common/describe-error';
import { getSqlState, isDatabaseFailure } from '../database/database-errors';
import { BufferedRecordStore } from './buffered-record-store';
import { GroupTransaction } from './group-transaction';
import type { IdBatches } from './record-cache';

/** Follows a PostGIS error in a buffered mutation, which has no database savepoint. */
const ABORTED_TRANSACTION_SQLSTATE = '25P02';

const logger = new Logger('runBufferedBatch');

class BufferedTransaction extends GroupTransaction {
  override readonly store: BufferedRecordStore;

  constructor(
    { executor, groupId, version, databaseStore }: GroupTransaction,
    idBatches: IdBatches,
  ) {
    super(executor, groupId, version);
    this.store = new BufferedRecordStore(databaseStore, idBatches);
  }

  override runInSavepoint(performWrites: () => Promise<void>): Promise<void> {
    return this.store.runAtomically(performWrites);
  }
}

/**
 * Runs `performBatch` with its writes buffered, which saves most round trips. A constraint that
 * refuses the combined writes does not identify the mutation, so in that case the batch runs again
 * with a database savepoint per mutation.
 */
export async function runBufferedBatch<Result>(
  transaction: GroupTransaction,
  idBatches: IdBatches,
  performBatch: (transaction: GroupTransaction) => Promise<Result>,
): Promise<Result> {
  const bufferedTransaction = new BufferedTransaction(transaction, idBatches);
  try {
    const result = await transaction.executor.transaction(async () => {
      const batchResult = await performBatch(bufferedTransaction);
      await bufferedTransaction.store.flushWrites();
      return batchResult;
    });
    transaction.version = bufferedTransaction.version;
    return result;
  } catch (error) {
    if (isDatabaseFailure(error) && getSqlState(error) !== ABORTED_TRANSACTION_SQLSTATE) {
      throw error;
    }
    logger.warn(`buffered batch failed: ${describeError(error)}`);
    return performBatch(transaction);
  }
}
