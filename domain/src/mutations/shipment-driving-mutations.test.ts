import { beforeEach, describe, expect, it } from 'vitest';

import {
  createDeliveredShipment,
  createProduct,
  createShipment,
  createStack,
  createStartedJob,
  startAndDeliverShipment,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

import { redactRecord } from '../access/redaction';

const JULY_4 = { occurredAt: '2026-07-04T10:00:00.000Z' };
const JULY_5 = { occurredAt: '2026-07-05T10:00:00.000Z' };

let group, owner, driver;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
  driver = await group.addMember('operator');
});

async function createStartedShipment(overrides = {}) {
  const shipment = await createShipment(owner, { driverId: driver.id, ...overrides });
  await driver.submitMutation('startShipment', { id: shipment.id });
  return shipment;
}

describe('deliverShipment', () => {
  it.each([
    [100, '20', '2000.00'],
    [0.5, '2.01', '1.01'],
  ])('charges %d at %s with %s', async (qty, unitPrice, amount) => {
    const { id, destId } = await createStartedShipment({ qty, unitPrice });

    await driver.submitMutation('deliverShipment', { id });

    expect(await group.listRecords('ledgerEntries')).toMatchObject([
      { kind: 'shipment_charge', partyId: destId, refId: id, amount },
    ]);
  });

  it('notifies managers', async () => {
    const { id } = await createStartedShipment();

    await driver.submitMutation('deliverShipment', { id });

    expect(await group.listNotifiedMemberIds('shipment_delivered')).toEqual([owner.id]);
  });

  it("dates the charge in the group's time zone", async () => {
    await createDeliveredShipment(owner.overrideOrigin({ occurredAt: '2026-07-05T21:30:00.000Z' }));

    expect(await group.listRecords('ledgerEntries')).toMatchObject([{ date: '2026-07-06' }]);
  });

  it('adds qty to a destination stack only on delivery', async () => {
    const source = await createStartedJob(owner);
    const { id: destId } = await createStack(owner, { productId: source.productId });
    const { id } = await createStartedShipment({ source, destType: 'stack', destId });
    const qtyInTransit = await group.getStackQty(destId);

    await driver.submitMutation('deliverShipment', { id });

    expect([qtyInTransit, await group.getStackQty(destId)]).toEqual([0, 100]);
  });

  it('delivers without a charge when unitPrice is redacted', async () => {
    const { id } = await createStartedShipment();
    const member = await group.getRecord('members', driver.id);
    await group.database.store.saveRecord(
      'shipments',
      redactRecord('shipments', await group.getRecord('shipments', id), member),
    );

    await driver.submitMutation('deliverShipment', { id });

    expect(await group.getRecord('shipments', id)).toMatchObject({ state: 'delivered' });
    expect(await group.listRecords('ledgerEntries')).toEqual([]);
  });

  it('rejects a shipment in state loaded', async () => {
    const { id } = await createShipment(owner);

    await expectRejection(owner.submitMutation('deliverShipment', { id }), 'invalid_state');
  });

  it('posts one charge for two concurrent deliveries', async () => {
    const { id } = await createShipment(owner, { driverId: driver.id });

    for (const client of [owner, driver.createOfflineClient()]) {
      await startAndDeliverShipment(client, id);
    }

    expect(await group.listRecords('ledgerEntries')).toMatchObject([{ amount: '2000.00' }]);
  });

  it('changes nothing when the shipment was concurrently delivered and then reversed', async () => {
    const { id, destId } = await createShipment(owner, { driverId: driver.id });
    const offlineDriver = driver.createOfflineClient();
    await startAndDeliverShipment(owner, id);
    await owner.submitMutation('reverseShipment', { id, reason: 'Duplicate' });

    await startAndDeliverShipment(offlineDriver, id);

    expect(await group.getBalance(destId)).toBe('0.00');
  });

  it.each([
    ['reverseShipment', { reason: 'Duplicate' }, 'invalid_state'],
    ['updateShipment', { driverId: null }, 'permission_denied'],
    ['updateShipment', { unitPrice: '3000', priceUnit: 'tonne' }, 'invalid_state'],
  ])('notifies managers of a rejection after a concurrent %s %j', async (name, changes, code) => {
    const { id } = await createStartedShipment();
    const offlineDriver = driver.createOfflineClient();
    await owner.submitMutation(name, { id, ...changes });

    await expectRejection(offlineDriver.submitMutation('deliverShipment', { id }), code);

    expect(await group.listNotifiedMemberIds('shipment_conflict_detected')).toEqual([owner.id]);
  });
});

describe('weighShipment', () => {
  /** Weighs a net 12.5 t by default. */
  const weighShipment = (author, id, overrides = {}) =>
    author.submitMutation('weighShipment', { id, grossKg: 21_500, tareKg: 9000, ...overrides });

  /** Starts 15 t at 20.00 from a stack of 100 t. */
  async function createSilageShipment() {
    const { id: productId } = await createProduct(owner, { unit: 'tonne' });
    return createStartedShipment({
      source: await createStack(owner, { productId, qty: 100 }),
      qty: 15,
    });
  }

  it('sets qty of a product in tonnes and corrects the source stack', async () => {
    const { id, sourceId } = await createSilageShipment();

    await weighShipment(driver, id);

    expect(await group.getRecord('shipments', id)).toMatchObject({ qty: 12.5 });
    expect(await group.getStackQty(sourceId)).toBe(87.5);
  });

  it('charges bales priced per tonne by their unrounded net weight', async () => {
    const { id, destId } = await createStartedShipment({ unitPrice: '3000', priceUnit: 'tonne' });

    await weighShipment(driver, id, { grossKg: 21_345 });
    await driver.submitMutation('deliverShipment', { id });

    expect(await group.getRecord('shipments', id)).toMatchObject({ qty: 100 });
    expect(await group.getBalance(destId)).toBe('37035.00');
  });

  it('rejects a tareKg that is not below grossKg', async () => {
    const { id } = await createStartedShipment();

    await expectRejection(weighShipment(driver, id, { tareKg: 21_500 }), 'validation_failed');
  });

  it('rejects a shipment that the author knew was delivered', async () => {
    const { id } = await createDeliveredShipment(owner, { driverId: driver.id });

    await expectRejection(weighShipment(driver, id), 'invalid_state');
  });

  it('keeps the qty of a later concurrent edit', async () => {
    const { id } = await createSilageShipment();
    const offlineDriver = driver.createOfflineClient(JULY_4);
    await owner.overrideOrigin(JULY_5).submitMutation('updateShipment', { id, qty: 14 });

    await weighShipment(offlineDriver, id);

    expect(await group.getRecord('shipments', id)).toMatchObject({ qty: 14 });
  });

  describe('after a concurrent delivery on a later date', () => {
    let shipment;
    beforeEach(async () => {
      shipment = await createSilageShipment();
      const offlineDriver = driver.createOfflineClient(JULY_4);
      await owner.overrideOrigin(JULY_5).submitMutation('deliverShipment', { id: shipment.id });
      await weighShipment(offlineDriver, shipment.id);
    });

    it('corrects the charge', async () => {
      expect(await group.getBalance(shipment.destId)).toBe('250.00');
    });

    it('notifies managers', async () => {
      expect(await group.listNotifiedMemberIds('shipment_conflict_detected')).toEqual([owner.id]);
    });

    it('does not date the correction before the charge', async () => {
      expect(await group.listRecords('ledgerEntries')).toMatchObject([
        { amount: '300.00', date: '2026-07-05' },
        { amount: '-50.00', date: '2026-07-05' },
      ]);
    });
  });
});

describe('weighShipment with a reason', () => {
  async function createMisweighedDelivery() {
    const { id, destId } = await createStartedShipment({ unitPrice: '3000', priceUnit: 'tonne' });
    await driver.submitMutation('weighShipment', { id, grossKg: 28_000, tareKg: 8_000 });
    await driver.submitMutation('deliverShipment', { id });
    return { destId, input: { id, grossKg: 18_000, tareKg: 8_000, reason: 'Mistyped gross' } };
  }

  it('corrects the charge of a delivered shipment', async () => {
    const { destId, input } = await createMisweighedDelivery();

    await owner.submitMutation('weighShipment', input);

    expect(await group.getBalance(destId)).toBe('30000.00');
    expect(await group.listRecords('ledgerEntries')).toContainEqual(
      expect.objectContaining({ amount: '-30000.00', note: 'Mistyped gross' }),
    );
  });

  it('rejects a driver without manage_shipments', async () => {
    const { input } = await createMisweighedDelivery();

    await expectRejection(driver.submitMutation('weighShipment', input), 'permission_denied');
  });
});
