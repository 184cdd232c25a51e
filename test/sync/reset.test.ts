import { describe, expect, it } from 'vitest';

import { updateMemberAccess } from '../support/api-requests';
import {
  createFarmer,
  createShipment,
  logProduction,
  startAndDeliverShipment,
} from '../support/builders';
import { readDatabaseFiles } from '../support/device-files';
import { createOperatorPhone, createOwnerPhone } from '../support/phone-fixtures';
import { queryServerDatabase } from '../support/server-state';
import { interceptSync, throwTimeout } from '../support/sync-interception';

const UNIT_PRICE = '73519.46';

async function createPhoneWithPrices() {
  const { owner, operator, phone, job } = await createOperatorPhone();
  const setPermissions = (permissions) => updateMemberAccess(owner, operator, { permissions });
  const shipment = await createShipment(owner, { source: job, unitPrice: UNIT_PRICE });
  await startAndDeliverShipment(owner, shipment.id);
  await setPermissions(['log_production', 'view_finance']);
  await phone.runSync();
  return {
    owner,
    phone,
    job,
    shipment,
    withdrawViewFinance: () => setPermissions(['log_production']),
  };
}

/** Syncs a new farmer, waits `ageDays`, then returns the group to its state before the farmer. */
async function createFarmerLostByRestore(ageDays = 0) {
  const { group, owner, phone } = await createOwnerPhone();
  const farmer = await createFarmer(phone);
  await phone.runSync();
  phone.device.clockOffsetMs = ageDays * 86_400_000;
  await phone.runSync();
  for (const table of ['farmers', 'mutation_results']) {
    await queryServerDatabase(`DELETE FROM ${table} WHERE group_id = $1`, [group.id]);
  }
  await queryServerDatabase('UPDATE group_versions SET version = $2 WHERE group_id = $1', [
    group.id,
    group.version,
  ]);
  return { owner, phone, farmer };
}

describe('a reset after a permission change', () => {
  it('pulls earlier prices when view_finance is granted', async () => {
    const { phone } = await createPhoneWithPrices();

    expect(await phone.listRecords('shipments')).toMatchObject([{ unitPrice: UNIT_PRICE }]);
    expect(await phone.listRecords('ledgerEntries')).toHaveLength(1);
  });

  it('removes prices from the records and the files when view_finance is withdrawn', async () => {
    const { phone, shipment, withdrawViewFinance } = await createPhoneWithPrices();

    await withdrawViewFinance();
    await phone.runSync();

    expect(await phone.getRecord('shipments', shipment.id)).not.toHaveProperty('unitPrice');
    expect(await phone.listRecords('ledgerEntries')).toEqual([]);
    expect(readDatabaseFiles(phone.device).includes(UNIT_PRICE)).toBe(false);
  });

  it('sends the pending mutations and applies no earlier one twice', async () => {
    const { owner, phone, job, withdrawViewFinance } = await createPhoneWithPrices();
    await logProduction(phone, job.id, 25);
    await phone.runSync();
    await logProduction(phone, job.id, 40);

    await withdrawViewFinance();
    await phone.runSync();

    for (const reader of [owner, phone]) {
      expect(await reader.getRecord('jobs', job.id)).toMatchObject({ producedQty: 65 });
    }
  });

  it('discards the pages staged before it', async () => {
    const { owner, phone, job, withdrawViewFinance } = await createPhoneWithPrices();
    await startAndDeliverShipment(owner, (await createShipment(owner, { source: job })).id);
    await createFarmer(owner);
    interceptSync(phone, async ({ sendRequest }) => {
      const response = await sendRequest({ pageSize: 1 });
      if (JSON.parse(response.data).changes.ledgerEntries) await withdrawViewFinance();
      return response;
    });

    await phone.runSync();

    expect(await phone.listRecords('ledgerEntries')).toEqual([]);
  });
});

describe('a reset after the server is restored from a backup', () => {
  it('resends applied mutations before the pending ones that depend on them', async () => {
    const { owner, phone, farmer } = await createFarmerLostByRestore();
    await phone.submitMutation('updateFarmer', { id: farmer.id, name: 'Renamed' });

    await phone.runSync();

    expect(await owner.listRecords('farmers')).toMatchObject([{ name: 'Renamed' }]);
  });

  it('keeps showing the lost records when the resend is interrupted', async () => {
    const { phone, farmer } = await createFarmerLostByRestore();
    interceptSync(phone, ({ index, sendRequest }) =>
      index === 0 ? sendRequest() : throwTimeout(),
    );

    await expect(phone.runSync()).rejects.toThrow('timeout');

    expect(await phone.listRecords('farmers')).toMatchObject([farmer]);
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('after %i days resends %i applied mutations', async (ageDays, expectedCount) => {
    const { owner, phone } = await createFarmerLostByRestore(ageDays);

    await phone.runSync();

    expect(await owner.listRecords('farmers')).toHaveLength(expectedCount);
  });
});
