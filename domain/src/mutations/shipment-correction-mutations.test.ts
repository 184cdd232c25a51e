import { beforeEach, describe, expect, it } from 'vitest';

import {
  adjustStock,
  createCustomer,
  createDeliveredShipment,
  createShipment,
  createStack,
  startAndDeliverShipment,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

const JULY_4 = { occurredAt: '2026-07-04T10:00:00.000Z' };
const JULY_5 = { occurredAt: '2026-07-05T10:00:00.000Z' };
const JULY_6 = { occurredAt: '2026-07-06T10:00:00.000Z' };
const reason = 'Entered by mistake';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

/** Delivers the whole of a stack of 100 to an empty stack. */
async function createDeliveredTransfer(author = owner) {
  const source = await createStack(author, { qty: 100 });
  const { id: destId } = await createStack(author, { productId: source.productId });
  return createDeliveredShipment(author, { source, destType: 'stack', destId });
}

describe('updateShipment', () => {
  it('appends the difference after delivery, with the reason as its note', async () => {
    const { id } = await createDeliveredShipment(owner);

    await owner.submitMutation('updateShipment', { id, qty: 90, reason });

    expect(await group.listRecords('ledgerEntries')).toMatchObject([
      { amount: '2000.00' },
      { amount: '-200.00', kind: 'shipment_charge', note: reason },
    ]);
  });

  it('requires a reason after delivery', async () => {
    const { id } = await createDeliveredShipment(owner);

    await expectRejection(
      owner.submitMutation('updateShipment', { id, qty: 90 }),
      'validation_failed',
      { reason: 'required' },
    );
  });

  it('requires no reason when the delivery is concurrent', async () => {
    const { id, destId } = await createShipment(owner);
    const offlineClient = owner.createOfflineClient();
    await startAndDeliverShipment(owner, id);

    await offlineClient.submitMutation('updateShipment', {
      id,
      unitPrice: '25',
      priceUnit: 'bale',
    });

    expect(await group.getBalance(destId)).toBe('2500.00');
  });

  it('replaces stock with a charge when the destination becomes a customer', async () => {
    const { id, destId: stackId } = await createDeliveredTransfer();
    const { id: destId } = await createCustomer(owner);

    await owner.submitMutation('updateShipment', {
      id,
      destType: 'customer',
      destId,
      unitPrice: '20',
      reason,
    });

    expect(await group.getStackQty(stackId)).toBe(0);
    expect(await group.getBalance(destId)).toBe('2000.00');
  });

  it.each([{ destType: 'stack' }, { priceUnit: 'tonne' }, { unitPrice: null }])(
    'rejects %j alone on a customer shipment',
    async (changes) => {
      const { id } = await createShipment(owner);

      await expectRejection(
        owner.submitMutation('updateShipment', { id, ...changes }),
        'validation_failed',
      );
    },
  );

  it('rejects a qty that exceeds the source stack', async () => {
    const { id } = await createDeliveredTransfer();

    await expectRejection(
      owner.submitMutation('updateShipment', { id, qty: 101, reason }),
      'insufficient_stock',
    );
  });
});

describe('updateShipment with deliveredAt', () => {
  const correctShipment = (origin, input) =>
    owner.overrideOrigin(origin).submitMutation('updateShipment', { ...input, reason });

  /** Returns the destination's balance or stock at the end of July 4, 5 and 6. */
  async function getDailyTotals(destId) {
    const entries = await group.listRecords('ledgerEntries', { partyId: destId });
    const movements = await group.listRecords('stockMovements', { stackId: destId });
    const postings = [
      ...entries,
      ...movements.map(({ at, qtyDelta }) => ({ date: at.slice(0, 10), amount: qtyDelta })),
    ];
    return ['2026-07-04', '2026-07-05', '2026-07-06'].map((endDate) =>
      postings
        .filter(({ date }) => date <= endDate)
        .reduce((total, { amount }) => total + Number(amount), 0),
    );
  }

  describe.each([
    {
      destType: 'customer',
      createDelivery: createDeliveredShipment,
      total: 2000,
      correctedTotal: 1800,
    },
    { destType: 'stack', createDelivery: createDeliveredTransfer, total: 100, correctedTotal: 90 },
  ])('to a $destType', ({ createDelivery, total, correctedTotal }) => {
    it('moves the posting to an earlier date', async () => {
      const { id, destId } = await createDelivery(owner.overrideOrigin(JULY_6));

      await correctShipment(JULY_6, { id, deliveredAt: JULY_5.occurredAt });

      expect(await getDailyTotals(destId)).toEqual([0, total, total]);
    });

    it('keeps a correction that follows both dates on its own date', async () => {
      const { id, destId } = await createDelivery(owner.overrideOrigin(JULY_5));
      await correctShipment(JULY_6, { id, qty: 90 });

      await correctShipment(JULY_6, { id, deliveredAt: JULY_4.occurredAt });

      expect(await getDailyTotals(destId)).toEqual([total, total, correctedTotal]);
    });

    it('leaves no correction before a later delivery date', async () => {
      const { id, destId } = await createDelivery(owner.overrideOrigin(JULY_4));
      await correctShipment(JULY_5, { id, qty: 90 });

      await correctShipment(JULY_6, { id, deliveredAt: JULY_6.occurredAt });

      expect(await getDailyTotals(destId)).toEqual([0, 0, correctedTotal]);
    });
  });

  it('rejects a date in the future', async () => {
    const { id } = await createDeliveredShipment(owner.overrideOrigin(JULY_4));

    await expectRejection(
      correctShipment(JULY_5, { id, deliveredAt: JULY_6.occurredAt }),
      'validation_failed',
      { deliveredAt: 'in_future' },
    );
  });

  it('moves a charge that was dated in an earlier time zone', async () => {
    const driver = owner.overrideOrigin({ occurredAt: '2026-07-05T22:30:00.000Z' });
    const { id } = await createDeliveredShipment(driver);
    await owner.submitMutation('updateGroup', { timeZone: 'UTC' });

    await owner.submitMutation('updateShipment', { id, deliveredAt: JULY_4.occurredAt, reason });

    expect(await group.listRecords('ledgerEntries', { refId: id })).toMatchObject([
      { date: '2026-07-06', amount: '2000.00' },
      { date: '2026-07-06', amount: '-2000.00' },
      { date: '2026-07-04', amount: '2000.00' },
    ]);
  });
});

describe('cancelShipment', () => {
  it('dates the returned stock no earlier than a concurrent correction', async () => {
    const loader = owner.overrideOrigin(JULY_4);
    const source = await createStack(loader, { qty: 100 });
    const { id } = await createShipment(loader, { source, qty: 30 });
    const offlineOwner = owner.createOfflineClient(JULY_5);
    await owner.overrideOrigin(JULY_6).submitMutation('updateShipment', { id, qty: 50 });

    await offlineOwner.submitMutation('cancelShipment', { id });

    expect(await group.listRecords('stockMovements', { qtyDelta: 50 })).toMatchObject([
      { at: JULY_6.occurredAt },
    ]);
  });

  it('restores the source stack once when two clients cancel concurrently', async () => {
    const source = await createStack(owner, { qty: 50 });
    const { id } = await createShipment(owner, { source, qty: 30 });

    for (const client of [owner, owner.createOfflineClient()]) {
      await client.submitMutation('cancelShipment', { id });
    }

    expect(await group.listRecords('stockMovements')).toMatchObject([
      { qtyDelta: 50 },
      { qtyDelta: -30 },
      { qtyDelta: 30 },
    ]);
  });

  it.each([
    ['cancelShipment', 'startShipment'],
    ['startShipment', 'cancelShipment'],
    ['updateShipment', 'cancelShipment'],
  ])('rejects %s after a concurrent %s', async (name, previousName) => {
    const { id } = await createShipment(owner);
    const offlineClient = owner.createOfflineClient();
    await owner.submitMutation(previousName, { id });

    await expectRejection(offlineClient.submitMutation(name, { id }), 'invalid_state');
  });
});

describe('reverseShipment', () => {
  const reverseShipment = (id) => owner.submitMutation('reverseShipment', { id, reason });

  it('undoes the charge and keeps the state', async () => {
    const { id, destId } = await createDeliveredShipment(owner);

    await reverseShipment(id);

    expect(await group.getBalance(destId)).toBe('0.00');
    expect(await group.getRecord('shipments', id)).toMatchObject({
      state: 'delivered',
      reversedAt: expect.any(String),
    });
  });

  it('undoes both movements of a transfer', async () => {
    const { id } = await createDeliveredTransfer();

    await reverseShipment(id);

    expect(await group.listRecords('stacks')).toMatchObject([{ qty: 100 }, { qty: 0 }]);
  });

  it('rejects a reversal that would make the destination stack negative', async () => {
    const { id, destId } = await createDeliveredTransfer();
    await adjustStock(owner, destId, { reason: 'loss', qtyDelta: -1 });

    await expectRejection(reverseShipment(id), 'insufficient_stock');
  });

  it('rejects a shipment in state loaded', async () => {
    const { id } = await createShipment(owner);

    await expectRejection(reverseShipment(id), 'invalid_state');
  });
});
