import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';

import { interceptSync, throwTimeout } from '../support/sync-interception';
import { readSyncStatus, waitForSyncStatus, waitUntilSynced } from '../support/sync-status';
import { createFaultFixture, FAULT_TEST_OPTIONS } from './fault-fixture';

const MUTATION_COUNT = 2_000;
const BITS_PER_MS = 50;
const TIMEOUT_MS = 10_000;
const ONE_WAY_LATENCY_MS = 300;
const HEADER_BYTES = 1_000;

function getTransferMs(body: string | Buffer) {
  return ONE_WAY_LATENCY_MS + ((HEADER_BYTES + Buffer.byteLength(body)) * 8) / BITS_PER_MS;
}

/** Advances the phone's clock instead of waiting. Returns the pending count at each request. */
function throttleLink(phone) {
  const pendingCounts = [];
  interceptSync(phone, async ({ request, sendRequest }) => {
    pendingCounts.push((await readSyncStatus(phone)).pendingMutationCount);
    let durationMs = getTransferMs(JSON.stringify(request));
    const response = durationMs < TIMEOUT_MS ? await sendRequest() : null;
    if (response) durationMs += getTransferMs(gzipSync(response.data));
    phone.device.clockOffsetMs += Math.min(durationMs, TIMEOUT_MS);
    return durationMs < TIMEOUT_MS ? response : throwTimeout();
  });
  return pendingCounts;
}

describe('a link of 50 kbit/s', FAULT_TEST_OPTIONS, () => {
  it('carries 2,000 queued mutations, each applied once, while the pending count falls', async () => {
    const { owner, phone, job } = await createFaultFixture();
    const pendingCounts = throttleLink(phone);

    await phone.session.mutationQueue.submitMutations(
      Array.from({ length: MUTATION_COUNT }, () => ({
        name: 'logProduction',
        input: { id: randomUUID(), jobId: job.id, qty: 1 },
      })),
    );
    await waitForSyncStatus(phone, { failure: 'connection', pendingMutationCount: MUTATION_COUNT });
    await waitUntilSynced(phone);

    for (const reader of [owner, phone]) {
      expect(await reader.getRecord('jobs', job.id)).toMatchObject({ producedQty: MUTATION_COUNT });
    }
    expect(pendingCounts.filter((count) => count > 0 && count < MUTATION_COUNT)).not.toEqual([]);
  });
});
