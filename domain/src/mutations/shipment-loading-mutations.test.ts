import { beforeEach, describe, expect, it } from 'vitest';

import {
  createCustomer,
  createSeason,
  createShipment,
  createStack,
  createStartedJob,
  startAndDeliverShipment,
  submitWithId,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('createShipment', () => {
  it.each([
    [30, 20],
    [50, 0],
  ])('loads %i from a stack of 50 and leaves %i', async (qty, expectedQty) => {
    const source = await createStack(owner, { qty: 50 });

    await createShipment(owner, { source, qty });

    expect(await group.getStackQty(source.id)).toBe(expectedQty);
  });

  it('rejects createShipment when qty exceeds stack qty', async () => {
    const source = await createStack(owner, { qty: 50 });

    await expect(createShipment(owner, { source, qty: 60 })).rejects.toMatchObject({
      code: 'insufficient_stock',
      details: { stackId: source.id, availableQty: 50 },
    });
  });

  it("takes the source job's season, even if it is inactive", async () => {
    const season = await createSeason(owner, { productId: (await createSeason(owner)).productId });

    await createShipment(owner, { source: await createStartedJob(owner, { season }) });

    expect(await group.listRecords('shipments')).toMatchObject([{ seasonId: season.id }]);
  });

  it('takes the active season for a sale from stock', async () => {
    const { id: activeSeasonId, productId } = await createSeason(owner);
    await createSeason(owner, { productId });

    await createShipment(owner, { source: await createStack(owner, { productId, qty: 100 }) });

    expect(await group.listRecords('shipments')).toMatchObject([{ seasonId: activeSeasonId }]);
  });

  it.each([
    { unitPrice: undefined },
    { unitPrice: '0' },
    { unitPrice: '10000000000' },
    { qty: 0 },
    { qty: 1.234 },
  ])('rejects a customer shipment with %o', async (overrides) => {
    await expectRejection(createShipment(owner, overrides), 'validation_failed');
  });

  it('rejects a shipment into its source stack', async () => {
    const source = await createStack(owner, { qty: 100 });

    await expectRejection(
      createShipment(owner, { source, destType: 'stack', destId: source.id }),
      'validation_failed',
      { destId: 'same_as_source' },
    );
  });

  it("rejects a shipment into another product's stack", async () => {
    const { id: destId } = await createStack(owner);

    await expectRejection(
      createShipment(owner, { destType: 'stack', destId }),
      'validation_failed',
      { destId: 'product_mismatch' },
    );
  });

  it('rejects a unitPrice from a member without view_finance', async () => {
    const manager = await group.addMember('manager', { permissions: ['manage_shipments'] });
    const route = {
      source: await createStartedJob(owner),
      destId: (await createCustomer(owner)).id,
    };

    await expectRejection(createShipment(manager, route), 'permission_denied');
  });

  it('notifies the driver', async () => {
    const driver = await group.addMember('operator');

    await createShipment(owner, { driverId: driver.id });

    expect(await group.listNotifiedMemberIds('shipment_assigned')).toEqual([driver.id]);
  });
});

describe('repeatShipment', () => {
  let driver;
  beforeEach(async () => {
    driver = await group.addMember('operator', { permissions: ['repeat_shipments'] });
  });

  const repeatShipment = (template) =>
    submitWithId(driver, 'repeatShipment', { templateShipmentId: template.id, qty: 80 });

  it("copies the template's route and price without its weight or state", async () => {
    const template = await createShipment(owner, { driverId: driver.id, unitPrice: '20.00' });
    await owner.submitMutation('weighShipment', { id: template.id, grossKg: 30_000, tareKg: 9000 });
    await startAndDeliverShipment(owner, template.id);

    const { id, qty } = await repeatShipment(template);

    expect(await group.getRecord('shipments', id)).toMatchObject({
      ...template,
      id,
      qty,
      state: 'loaded',
      grossKg: null,
      deliveredAt: null,
    });
  });

  it("rejects another driver's template", async () => {
    const template = await createShipment(owner, { driverId: owner.id });

    await expectRejection(repeatShipment(template), 'permission_denied');
  });
});
