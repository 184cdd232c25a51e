import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
  createFarmer,
  createShipment,
  createStack,
  startAndDeliverShipment,
} from '../support/builders';
import { createTestGroup } from '../support/test-group';
import { createTestPhone, syncPhones } from '../support/test-phone';

async function createPhonesWithStack(qty) {
  const { owner } = await createTestGroup();
  const stack = await createStack(owner, { qty });
  return { owner, stack, phones: [await createTestPhone(owner), await createTestPhone(owner)] };
}

/** Two phones each load 30 from a stack of 50. Only the other phone has synced. */
async function createOversoldShipment() {
  const { owner, stack, phones } = await createPhonesWithStack(50);
  const [otherPhone, phone] = phones;
  await createShipment(otherPhone, { source: stack, qty: 30 });
  const shipment = await createShipment(phone, { source: stack, qty: 30 });
  await otherPhone.runSync();
  return { owner, stack, phone, otherPhone, shipment, queue: phone.session.mutationQueue };
}

async function createRejectedShipment() {
  const fixture = await createOversoldShipment();
  await fixture.phone.runSync();
  const [entry] = await fixture.phone.listOutboxEntries('rejected');
  return { ...fixture, entry };
}

function recountStack(phone, stack, expectedQty, countedQty) {
  return phone.submitMutation('adjustStock', {
    id: randomUUID(),
    stackId: stack.id,
    reason: 'recount',
    expectedQty,
    qtyDelta: countedQty - expectedQty,
  });
}

describe('stock changed on two offline phones', () => {
  it('leaves 20 on both when each loads 30 from a stack of 50', async () => {
    const { stack, phone, otherPhone } = await createOversoldShipment();

    await syncPhones(phone, otherPhone);

    for (const reader of [phone, otherPhone]) {
      expect(await reader.getRecord('stacks', stack.id)).toMatchObject({ qty: 20 });
    }
  });

  it('leaves 90 when both recount a stack of 100 as 90', async () => {
    const { owner, stack, phones } = await createPhonesWithStack(100);

    for (const phone of phones) await recountStack(phone, stack, 100, 90);
    await syncPhones(...phones);

    for (const reader of [owner, ...phones]) {
      expect(await reader.getRecord('stacks', stack.id)).toMatchObject({ qty: 90 });
    }
  });
});

describe('a rejected mutation', () => {
  it('is undone and kept with its input and reason', async () => {
    const { phone, shipment, entry } = await createRejectedShipment();

    expect(await phone.getRecord('shipments', shipment.id)).toBeNull();
    expect(entry).toMatchObject({
      name: 'createShipment',
      input: shipment,
      error: { code: 'insufficient_stock' },
    });
  });

  it('does not block a later mutation', async () => {
    const { owner, phone } = await createOversoldShipment();
    const farmer = await createFarmer(phone);

    await phone.runSync();

    expect(await owner.listRecords('farmers')).toMatchObject([farmer]);
  });

  it('applies with its delivery after a recount and retryAllMutations', async () => {
    const { owner, stack, phone, shipment, queue } = await createOversoldShipment();
    await startAndDeliverShipment(phone, shipment.id);
    await phone.runSync();

    await recountStack(phone, stack, 20, 30);
    const failedCount = await queue.retryAllMutations();
    await phone.runSync();

    expect(failedCount).toBe(0);
    expect(await phone.listOutboxEntries('rejected')).toEqual([]);
    expect(await owner.getRecord('stacks', stack.id)).toMatchObject({ qty: 0 });
    expect(await owner.listRecords('ledgerEntries')).toMatchObject([
      { refId: shipment.id, amount: '600.00' },
    ]);
  });

  it('applies when retried with an edited input', async () => {
    const { owner, phone, shipment, queue, entry } = await createRejectedShipment();

    await queue.retryMutation(entry.id, { ...entry.input, qty: 15 });
    await phone.runSync();

    expect(await owner.getRecord('shipments', shipment.id)).toMatchObject({ qty: 15 });
  });

  it('is retried with a new id and its original createdAt and baseVersion', async () => {
    const { phone, queue, entry } = await createRejectedShipment();

    await queue.retryMutation(entry.id, { ...entry.input, qty: 20 });

    const [retry] = await phone.listOutboxEntries('pending');
    expect(retry.id).not.toBe(entry.id);
    expect(retry).toMatchObject({ createdAt: entry.createdAt, baseVersion: entry.baseVersion });
  });

  it('stays rejected when its retry still fails the rule', async () => {
    const { phone, queue, entry } = await createRejectedShipment();

    await expect(queue.retryMutation(entry.id)).rejects.toMatchObject({
      code: 'insufficient_stock',
    });

    expect(await queue.retryAllMutations()).toBe(1);
    expect(await phone.listOutboxEntries('rejected')).toEqual([entry]);
  });

  it('leaves the outbox when discarded', async () => {
    const { phone, queue, entry } = await createRejectedShipment();

    await queue.discardMutation(entry.id);

    expect(await phone.listOutboxEntries('rejected')).toEqual([]);
    expect(await phone.listOutboxEntries('pending')).toEqual([]);
  });
});
