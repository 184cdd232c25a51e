import pg from 'pg';
import { expect } from 'vitest';

import {
  createCustomer,
  createStartedJob,
  logProduction,
  recordPayment,
} from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { createTestHttpClient } from '../support/http-client';
import { queryServerDatabase } from '../support/server-state';
import { startAutoSync, waitUntilSynced } from '../support/sync-status';
import { TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-group';
import { createTestPhone } from '../support/test-phone';

export const FAULT_TEST_OPTIONS = { timeout: 180_000 };

/** Creates a group with a customer and a started job, and its owner's automatically syncing phone. */
export async function createFaultFixture(apiUrl?: string) {
  const { owner, addMember } = await createTestGroup({}, createTestHttpClient(apiUrl));
  const customer = await createCustomer(owner);
  const job = await createStartedJob(owner);
  const phone = await createTestPhone(owner, new TestDevice(apiUrl));
  await startAutoSync(phone);
  return { owner, addMember, customer, job, phone };
}

/** Queues a payment of 500 and then a log of 40 bales, so that one request carries both. */
export async function submitBatch({ phone, customer, job }) {
  const requests = [];
  const collector = { submitMutation: async (name, input) => void requests.push({ name, input }) };
  await recordPayment(collector, customer.id, { amount: '500' });
  await logProduction(collector, job.id, 40);
  await phone.session.mutationQueue.submitMutations(requests);
}

/** Like `submitBatch`, and blocks the server between the two mutations until `releaseLock`. */
export async function submitBlockedBatch(fixture) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  registerCleanup(() => client.end());
  await client.query('BEGIN');
  await client.query('SELECT FROM jobs WHERE id = $1 FOR UPDATE', [fixture.job.id]);

  await submitBatch(fixture);
  const listBlockedBackends = () =>
    queryServerDatabase('SELECT pid FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))', [
      client.processID,
    ]);
  await expect.poll(listBlockedBackends).toHaveLength(1);
  return { releaseLock: () => client.query('ROLLBACK') };
}

export async function assertBatchAppliedOnce({ owner, phone, job }) {
  await waitUntilSynced(phone);
  for (const reader of [owner, phone]) {
    expect(await reader.listRecords('ledgerEntries')).toMatchObject([{ amount: '-500.00' }]);
    expect(await reader.getRecord('jobs', job.id)).toMatchObject({ producedQty: 40 });
  }
}
