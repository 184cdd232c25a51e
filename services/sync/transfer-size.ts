import { LIMITS } from '@windrow/domain';

import { REQUEST_TIMEOUT_MS } from '../api/api-client';

/** A request that was this fast would also fit the timeout at twice the size. */
const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 3;

/** Adapts batch and page size to the link, so that a weak signal still makes progress. */
export class TransferSize {
  private divisor = 1;

  get batchSize(): number {
    return Math.ceil(LIMITS.mutationsPerSync / this.divisor);
  }

  get pageSize(): number {
    return Math.ceil(LIMITS.defaultPageSize / this.divisor);
  }

  recordFailure(): void {
    if (this.pageSize > 1) this.divisor *= 2;
  }

  /** Halves until a batch is smaller than the `mutationCount` that was refused as too large. */
  recordOversizedBatch(mutationCount: number): void {
    while (this.batchSize >= mutationCount && this.batchSize > 1) this.recordFailure();
  }

  recordSuccess(durationMs: number): void {
    if (durationMs < FAST_REQUEST_MS) this.divisor = Math.max(1, this.divisor / 2);
  }
}
