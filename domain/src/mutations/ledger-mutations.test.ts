import { beforeEach, describe, expect, it } from 'vitest';

import {
  createAgreement,
  createCustomer,
  createDeliveredShipment,
  createFarmer,
  recordPayment,
  submitWithId,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('payments and adjustments', () => {
  it('lowers a balance of 2,000 to 1,500 with a payment of 500', async () => {
    const { destId } = await createDeliveredShipment(owner);

    const { id } = await recordPayment(owner, destId, { amount: '500' });

    expect(await group.getRecord('ledgerEntries', id)).toMatchObject({
      kind: 'payment',
      amount: '-500.00',
      createdBy: owner.id,
    });
    expect(await group.getBalance(destId)).toBe('1500.00');
  });

  it.each(['0', '-5', '1.005', '1000000000000', '1e3', '', 500])(
    'rejects the payment amount %j',
    async (amount) => {
      const customer = await createCustomer(owner);

      await expectRejection(recordPayment(owner, customer.id, { amount }), 'validation_failed');
    },
  );

  it("rejects a customer payment with a farmer's id", async () => {
    const farmer = await createFarmer(owner);

    await expectRejection(recordPayment(owner, farmer.id), 'not_found');
  });

  it('reduces a payable with recordFarmerPayment', async () => {
    const { farmerId } = await createAgreement(owner, { paymentDirection: 'contractor_pays' });

    const { id } = await submitWithId(owner, 'recordFarmerPayment', {
      farmerId,
      amount: '4000',
      date: '2026-07-05',
      method: 'cash',
    });

    expect(await group.getRecord('ledgerEntries', id)).toMatchObject({ kind: 'payment_to_farmer' });
    expect(await group.getBalance(farmerId)).toBe('-500.00');
  });

  it.each(['12.50', '-12.50'])('keeps the sign of the adjustment %s', async (amount) => {
    const { id: partyId } = await createFarmer(owner);

    await submitWithId(owner, 'recordAdjustment', {
      partyType: 'farmer',
      partyId,
      amount,
      date: '2026-07-05',
      note: 'Opening balance',
    });

    expect(await group.getBalance(partyId)).toBe(amount);
  });
});

describe('reverseLedgerEntry', () => {
  const reverseEntry = ({ id }) =>
    owner.submitMutation('reverseLedgerEntry', { id, reason: 'Bounced' });

  async function createReversedPayment() {
    await reverseEntry(await recordPayment(owner, (await createCustomer(owner)).id));
    const [payment, reversal] = await group.listRecords('ledgerEntries');
    return { payment, reversal };
  }

  it('appends an opposite entry of the same kind', async () => {
    const { payment, reversal } = await createReversedPayment();

    expect(payment.amount).toBe('-500.00');
    expect(reversal).toMatchObject({
      kind: 'payment',
      amount: '500.00',
      note: 'Bounced',
      reversedEntryId: payment.id,
    });
  });

  it.each(['payment', 'reversal'])('rejects the %s of a reversed pair', async (entryName) => {
    const entries = await createReversedPayment();

    await expectRejection(reverseEntry(entries[entryName]), 'invalid_state');
  });

  it('rejects a charge', async () => {
    await createAgreement(owner);
    const [charge] = await group.listRecords('ledgerEntries');

    await expectRejection(reverseEntry(charge), 'invalid_state');
  });

  it('dates the reversal of a post-dated payment on the date of the payment', async () => {
    const { id } = await recordPayment(owner, (await createCustomer(owner)).id, {
      date: '2062-07-05',
    });

    await owner.submitMutation('reverseLedgerEntry', { id, reason: 'Wrong year' });

    expect(await group.listRecords('ledgerEntries', { reversedEntryId: id })).toMatchObject([
      { date: '2062-07-05' },
    ]);
  });
});
