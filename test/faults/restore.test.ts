import { describe, expect, it } from 'vitest';

import { dropDatabase, getDatabaseUrl, runQuery } from '@/dev/database';
import { markDatabaseRestored } from '@/server/src/database/mark-database-restored';

import { createStartedJob, logProduction } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { startDatabaseProxy } from '../support/database-proxy';
import { expireAccessToken, startAdditionalServer } from '../support/server-state';
import { startAutoSync, waitUntilSynced } from '../support/sync-status';
import { createTemporaryDatabase } from '../support/temporary-database';
import { TestDevice } from '../support/test-device';
import { createTestPhone, syncPhones } from '../support/test-phone';
import {
  assertBatchAppliedOnce,
  createFaultFixture,
  FAULT_TEST_OPTIONS,
  submitBatch,
} from './fault-fixture';

async function copyDatabase(sourceUrl: string, targetUrl: string) {
  const [source, target] = [sourceUrl, targetUrl].map((url) => new URL(url).pathname.slice(1));
  await dropDatabase(targetUrl);
  await runQuery(getDatabaseUrl('postgres'), `CREATE DATABASE ${target} TEMPLATE ${source}`);
}

/** Creates a fault fixture on its own database, and then a backup of that database. */
async function createFixtureWithBackup() {
  const databaseUrl = await createTemporaryDatabase();
  const backupUrl = getDatabaseUrl(`${new URL(databaseUrl).pathname}_backup`);
  registerCleanup(() => dropDatabase(backupUrl));
  const proxy = await startDatabaseProxy(databaseUrl);
  const apiUrl = await startAdditionalServer({ DATABASE_URL: proxy.databaseUrl });
  const fixture = await createFaultFixture(apiUrl);
  const managerPhone = await createTestPhone(
    await fixture.addMember('manager'),
    new TestDevice(apiUrl),
  );

  proxy.setAvailable(false);
  await copyDatabase(databaseUrl, backupUrl);
  proxy.setAvailable(true);

  async function restoreBackup() {
    proxy.setAvailable(false);
    await copyDatabase(backupUrl, databaseUrl);
    await markDatabaseRestored(databaseUrl);
    proxy.setAvailable(true);
  }
  return { ...fixture, managerPhone, restoreBackup };
}

describe('after the server is restored from a backup', FAULT_TEST_OPTIONS, () => {
  it('a phone resends the work that it synced since the backup', async () => {
    const fixture = await createFixtureWithBackup();
    await submitBatch(fixture);
    await waitUntilSynced(fixture.phone);

    await fixture.restoreBackup();
    await fixture.phone.runSync();

    await assertBatchAppliedOnce(fixture);
  });

  it('a phone whose refresh token is newer than the backup resends after signing in', async () => {
    const fixture = await createFixtureWithBackup();
    const { owner, phone } = fixture;
    expireAccessToken(phone.device);
    await submitBatch(fixture);
    await waitUntilSynced(phone);

    await fixture.restoreBackup();
    expireAccessToken(phone.device);
    phone.session.requestSync();
    await expect.poll(() => phone.status).toBe('signed_out');
    await phone.signIn(owner);
    await startAutoSync(phone);

    await assertBatchAppliedOnce(fixture);
  });

  it("a log that is resent before another phone's job waits in Needs attention for a retry", async () => {
    const { owner, phone, managerPhone, restoreBackup } = await createFixtureWithBackup();
    const job = await createStartedJob(managerPhone, {
      season: (await owner.listRecords('seasons'))[0],
    });
    await syncPhones(managerPhone, phone);
    await logProduction(phone, job.id, 40);
    await waitUntilSynced(phone);

    await restoreBackup();
    await syncPhones(phone, managerPhone);
    expect(await phone.listOutboxEntries('rejected')).toMatchObject([{ name: 'logProduction' }]);
    await phone.session.mutationQueue.retryAllMutations();
    await waitUntilSynced(phone);

    expect(await owner.getRecord('jobs', job.id)).toMatchObject({ producedQty: 40 });
  });
});
