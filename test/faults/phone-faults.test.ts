import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { setLocalValue } from '@/services/database/local-values';

import { createFarmer } from '../support/builders';
import { createOwnerPhone } from '../support/phone-fixtures';
import { expireAccessToken } from '../support/server-state';
import { buildProxyResponse } from '../support/sync-interception';
import { readSyncStatus, waitForSyncStatus } from '../support/sync-status';
import {
  assertBatchAppliedOnce,
  createFaultFixture,
  FAULT_TEST_OPTIONS,
  submitBatch,
} from './fault-fixture';

/** In UTF-8 this is larger than one SQLite page. */
const LONG_NOTES = '€'.repeat(2_000);

function setMaxPageCount({ session }, pageCount: number) {
  return session.database.runRead((orm) =>
    orm.run(sql.raw(`PRAGMA max_page_count = ${pageCount}`)),
  );
}

/** Makes SQLite fail with SQLITE_FULL whenever it needs another page. */
async function fillDisk(phone) {
  await setMaxPageCount(phone, 1);
  const consumeFreePages = async () => {
    for (let index = 0; ; index += 1) {
      await phone.session.database.runWrite((transaction) =>
        setLocalValue(transaction, `padding-${index}`, LONG_NOTES),
      );
    }
  };
  await expect(consumeFreePages()).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
}

describe('a full disk', FAULT_TEST_OPTIONS, () => {
  it('fails a save and keeps no part of it', async () => {
    const { phone } = await createOwnerPhone();
    await fillDisk(phone);

    const save = createFarmer(phone, { notes: LONG_NOTES });

    await expect(save).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
    expect(await phone.listRecords('farmers')).toEqual([]);
    expect(await readSyncStatus(phone)).toMatchObject({ pendingMutationCount: 0 });
  });

  it('keeps a batch whose reply cannot be stored, and settles it when space is free', async () => {
    const fixture = await createFaultFixture();
    const { owner, phone } = fixture;
    phone.device.network.setConnected(false);
    await submitBatch(fixture);
    const farmer = await createFarmer(owner, { notes: LONG_NOTES });
    await fillDisk(phone);

    phone.device.network.setConnected(true);
    await waitForSyncStatus(phone, { failure: 'storage', pendingMutationCount: 2 });
    await setMaxPageCount(phone, 1e6);

    await assertBatchAppliedOnce(fixture);
    expect(await phone.getRecord('farmers', farmer.id)).toMatchObject(farmer);
  });
});

describe('a captive portal that answers with HTML and status 200', FAULT_TEST_OPTIONS, () => {
  it.each(['/sync', '/auth/refresh'])(
    'on %s shows as no connection until it is gone',
    async (path) => {
      const fixture = await createFaultFixture();
      const { phone } = fixture;
      const { lastSyncedAt } = await readSyncStatus(phone);
      let isPortalActive = true;
      phone.device.network.interceptRequest = ({ url }, sendRequest) =>
        isPortalActive && url === path ? buildProxyResponse(200) : sendRequest();
      expireAccessToken(phone.device);

      await submitBatch(fixture);
      await waitForSyncStatus(phone, {
        failure: 'connection',
        pendingMutationCount: 2,
        lastSyncedAt,
      });
      isPortalActive = false;

      await assertBatchAppliedOnce(fixture);
    },
  );
});
