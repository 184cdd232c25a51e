import { expect } from 'vitest';

import { syncSummaryQuery } from '@/services/database/queries/sync-queries';

import type { TestPhone } from './test-phone';

/** Returns the values from which the screens describe the state of sync. */
export async function readSyncStatus({ session }: TestPhone) {
  const summary = await session.database.runRead((orm) => syncSummaryQuery.readResult(orm, null));
  return { ...summary, ...session.statusStore.getState() };
}

export function waitForSyncStatus(phone: TestPhone, expectedStatus) {
  // Retries back off for up to a minute.
  return expect
    .poll(() => readSyncStatus(phone), { timeout: 90_000 })
    .toMatchObject(expectedStatus);
}

export function waitUntilSynced(phone: TestPhone) {
  return waitForSyncStatus(phone, {
    isSyncing: false,
    failure: null,
    pendingMutationCount: 0,
    rejectedMutationCount: 0,
  });
}

/** Starts automatic sync and waits for the syncs that its start and its socket trigger. */
export async function startAutoSync(phone: TestPhone) {
  const { realtime, statusStore } = phone.session;
  phone.session.startAutoSync();
  await expect.poll(() => realtime.socket.connected).toBe(true);
  await phone.runSync();
  await expect.poll(() => statusStore.getState().isSyncing).toBe(false);
}
