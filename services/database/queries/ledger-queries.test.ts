import { beforeEach, expect, it } from 'vitest';

import { createDeliveredShipment, recordPayment } from '@/test/support/builders';
import { createOwnerPhone } from '@/test/support/phone-fixtures';

import { accountSummaryQuery } from './account-queries';
import { ledgerQuery } from './ledger-queries';

let phone, shipment;
beforeEach(async () => {
  ({ phone } = await createOwnerPhone());
  shipment = await createDeliveredShipment(phone);
});

async function readAfterSync(query, params) {
  await phone.runSync();
  return phone.session.database.runRead((orm) => query.readResult(orm, params));
}

function readLedger() {
  return readAfterSync(ledgerQuery, { partyType: 'customer', partyId: shipment.destId, limit: 10 });
}

async function amendShipment(name, input) {
  // Entries of one date are ordered by createdAt, which must differ.
  await phone.runSync();
  await phone.submitMutation(name, { id: shipment.id, reason: 'Mistake', ...input });
}

it('labels both entries of a corrected delivery', async () => {
  await amendShipment('updateShipment', { qty: 90 });

  expect(await readLedger()).toMatchObject([
    { amount: '-200.00', amendmentStatus: 'correction', balanceAfter: '1800.00' },
    { amount: '2000.00', amendmentStatus: 'corrected', balanceAfter: '2000.00' },
  ]);
});

it('labels both entries of a reversed delivery', async () => {
  await amendShipment('reverseShipment', {});

  expect(await readLedger()).toMatchObject([
    { amount: '-2000.00', amendmentStatus: 'reversal' },
    { amount: '2000.00', amendmentStatus: 'reversed' },
  ]);
});

it('sums the unreversed cheques that are due today', async () => {
  const cheque = { method: 'cheque', dueDate: '2026-09-01' };
  await recordPayment(phone, shipment.destId, { ...cheque, amount: '300' });
  const { id } = await recordPayment(phone, shipment.destId, cheque);
  await phone.submitMutation('reverseLedgerEntry', { id, reason: 'Bounced' });

  expect(await readAfterSync(accountSummaryQuery, '2026-09-01')).toMatchObject({
    receivable: '1700.00',
    receivedCheques: { amount: '300.00' },
  });
});
