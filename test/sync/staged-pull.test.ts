import { describe, expect, it } from 'vitest';

import { createFarmer, logProduction } from '../support/builders';
import { createFarmers, createOperatorPhone, createOwnerPhone } from '../support/phone-fixtures';
import { interceptSync, throwTimeout } from '../support/sync-interception';

/** Completes one request, with `performWrite` made while it is in flight, and fails the next. */
async function syncOnceDuringWrite(phone, performWrite) {
  interceptSync(phone, ({ index, sendRequest }) =>
    index === 0 ? performWrite().then(() => sendRequest()) : throwTimeout(),
  );
  await expect(phone.runSync()).rejects.toThrow('timeout');
}

describe('a pull of several pages', () => {
  it('shows no record until the last page', async () => {
    const { owner, phone } = await createOwnerPhone();
    await createFarmers(owner, 3);
    const visibleCounts = [];
    interceptSync(phone, async ({ sendRequest }) => {
      visibleCounts.push((await phone.listRecords('farmers')).length);
      return sendRequest({ pageSize: 1 });
    });

    await phone.runSync();

    expect(visibleCounts).toEqual([0, 0, 0]);
    expect(await phone.listRecords('farmers')).toHaveLength(3);
  });

  it('resumes after its last staged page when the app restarts', async () => {
    const { owner, phone } = await createOwnerPhone();
    await createFarmers(owner, 4);
    const requests = interceptSync(phone, ({ index, sendRequest }) =>
      index === 1 ? throwTimeout() : sendRequest({ pageSize: 2 }),
    );
    await expect(phone.runSync()).rejects.toThrow('timeout');

    await phone.restartApp();
    await phone.runSync();

    expect(requests[2].cursor.version).toBe(requests[0].cursor.version + 2);
    expect(await phone.listRecords('farmers')).toHaveLength(4);
  });

  it('drops a staged record that is deleted before the last page', async () => {
    const { owner, phone } = await createOwnerPhone();
    const [deletedFarmer, keptFarmer] = [await createFarmer(owner), await createFarmer(owner)];
    interceptSync(phone, async ({ index, sendRequest }) => {
      if (index === 1) await owner.submitMutation('deleteFarmer', { id: deletedFarmer.id });
      return sendRequest({ pageSize: 1 });
    });

    await phone.runSync();

    expect(await phone.listRecords('farmers')).toMatchObject([keptFarmer]);
  });
});

describe('a mutation made during a sync', () => {
  it('renames a farmer whose creation is uploading', async () => {
    const { owner, phone } = await createOwnerPhone();
    const { id } = await createFarmer(phone);
    interceptSync(phone, async ({ index, sendRequest }) => {
      if (index === 0) await phone.submitMutation('updateFarmer', { id, name: 'Renamed' });
      return sendRequest();
    });

    await phone.runSync();

    for (const reader of [owner, phone]) {
      expect(await reader.listRecords('farmers')).toMatchObject([{ id, name: 'Renamed' }]);
    }
    expect(await phone.listOutboxEntries('pending')).toEqual([]);
  });

  it('is replayed on the pulled records', async () => {
    const { owner, phone, job } = await createOperatorPhone();
    await logProduction(owner, job.id, 25);

    await syncOnceDuringWrite(phone, () => logProduction(phone, job.id, 40));

    expect(await phone.getRecord('jobs', job.id)).toMatchObject({ producedQty: 65 });
  });

  it('stays queued when its replay fails a rule', async () => {
    const { owner, phone } = await createOwnerPhone();
    const { id } = await createFarmer(owner);
    await phone.runSync();
    await owner.submitMutation('deleteFarmer', { id });

    await syncOnceDuringWrite(phone, () =>
      phone.submitMutation('updateFarmer', { id, name: 'Renamed' }),
    );

    expect(await phone.listRecords('farmers')).toEqual([]);
    expect(await phone.listOutboxEntries('pending')).toMatchObject([{ name: 'updateFarmer' }]);
  });
});
