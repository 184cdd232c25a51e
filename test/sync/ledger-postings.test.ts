import { describe, expect, it } from 'vitest';

import { createCustomer, recordPayment, startAndDeliverShipment } from '../support/builders';
import { createDriverPhone, createOwnerPhone } from '../support/phone-fixtures';
import { interceptSync, throwTimeout } from '../support/sync-interception';
import { createTestPhone, syncPhones } from '../support/test-phone';

const EXPECTED_CHARGE = { kind: 'shipment_charge', amount: '2000.00' };

describe('ledger entries from offline phones', () => {
  it.each(['driver', 'manager'])(
    'posts one charge when both deliver and the %s syncs first',
    async (firstRole) => {
      const { addMember, phone, shipment } = await createDriverPhone();
      const managerPhone = await createTestPhone(await addMember('manager'));
      const phones = firstRole === 'driver' ? [phone, managerPhone] : [managerPhone, phone];

      for (const author of phones) await startAndDeliverShipment(author, shipment.id);
      await syncPhones(...phones);

      expect(await managerPhone.listRecords('ledgerEntries')).toMatchObject([EXPECTED_CHARGE]);
      expect(await phones[1].listOutboxEntries('rejected')).toEqual([]);
    },
  );

  it('posts the charge on the server for a driver without view_finance', async () => {
    const { owner, phone, shipment } = await createDriverPhone();

    await startAndDeliverShipment(phone, shipment.id);
    await phone.runSync();

    expect(await owner.listRecords('ledgerEntries')).toMatchObject([EXPECTED_CHARGE]);
    expect(await phone.listRecords('ledgerEntries')).toEqual([]);
  });

  it('posts a payment once when it is resent three times after lost replies', async () => {
    const { owner, phone } = await createOwnerPhone();
    await recordPayment(phone, (await createCustomer(phone)).id);
    interceptSync(phone, ({ index, sendRequest }) =>
      index < 3 ? sendRequest().then(throwTimeout) : sendRequest(),
    );

    for (let index = 0; index < 3; index += 1) {
      await expect(phone.runSync()).rejects.toThrow('timeout');
    }
    await phone.runSync();

    for (const reader of [owner, phone]) {
      expect(await reader.listRecords('ledgerEntries')).toMatchObject([{ amount: '-500.00' }]);
    }
  });
});
