import { describe, expect, it } from 'vitest';

import { TransferSize } from './transfer-size';

function buildTransferSize(failureCount) {
  const size = new TransferSize();
  for (let index = 0; index < failureCount; index += 1) size.recordFailure();
  return size;
}

describe('TransferSize', () => {
  it.each([
    [0, 500, 2000],
    [1, 250, 1000],
    [2, 125, 500],
    [50, 1, 1],
  ])('after %i failures has batchSize %i and pageSize %i', (failureCount, batchSize, pageSize) => {
    expect(buildTransferSize(failureCount)).toMatchObject({ batchSize, pageSize });
  });

  it.each([
    ['doubles after a fast request', 2, 100, 1000],
    ['grows at once after many failures', 50, 100, 2],
    ['stays after a slow request', 2, 8000, 500],
    ['never exceeds the default', 0, 100, 2000],
  ])('pageSize %s', (_title, failureCount, durationMs, expectedPageSize) => {
    const size = buildTransferSize(failureCount);

    size.recordSuccess(durationMs);

    expect(size.pageSize).toBe(expectedPageSize);
  });
});
