import DataLoader from 'dataloader';

/**
 * Returns a function whose calls in one turn of the event loop share one call of `processBatch`, so
 * that concurrent requests share a round trip to the database. A single call waits for no timer.
 */
export function batchCalls<Input, Output>(
  processBatch: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
  maxBatchSize?: number,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(processBatch, {
    cache: false,
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
    maxBatchSize,
  });
  return (input) => loader.load(input);
}
