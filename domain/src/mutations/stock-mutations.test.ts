import { beforeEach, describe, expect, it } from 'vitest';

import { adjustStock, createProduct, createStack } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('stock mutations', () => {
  let stack;
  beforeEach(async () => {
    stack = await createStack(owner, { qty: 100 });
  });

  it('appends a movement for a loss', async () => {
    await adjustStock(owner, stack.id, { reason: 'loss', qtyDelta: -99.9 });

    expect(await group.getStackQty(stack.id)).toBe(0.1);
    expect(await group.listRecords('stockMovements')).toMatchObject([
      { qtyDelta: 100 },
      { qtyDelta: -99.9, refType: 'adjustment' },
    ]);
  });

  it('rejects a loss that exceeds the stack qty', async () => {
    await expectRejection(
      adjustStock(owner, stack.id, { reason: 'loss', qtyDelta: -100.01 }),
      'insufficient_stock',
    );
  });

  it('leaves 90 when two clients recount 100 as 90', async () => {
    const offlineClient = owner.createOfflineClient();
    const recount = { reason: 'recount', expectedQty: 100, qtyDelta: -10 };
    await adjustStock(owner, stack.id, recount);

    await expectRejection(adjustStock(offlineClient, stack.id, recount), 'invalid_state');

    expect(await group.getStackQty(stack.id)).toBe(90);
  });

  it.each([
    { reason: 'recount', qtyDelta: 5 },
    { reason: 'loss', qtyDelta: 5 },
    { reason: 'opening', qtyDelta: -5 },
    { reason: 'opening', qtyDelta: 0 },
    { reason: 'opening', qtyDelta: 999_999_900 },
  ])('rejects adjustStock with %j', async (fields) => {
    await expectRejection(adjustStock(owner, stack.id, fields), 'validation_failed');
  });

  it('rejects updateStack with a qty', async () => {
    await expectRejection(
      owner.submitMutation('updateStack', { id: stack.id, qty: 5 }),
      'validation_failed',
    );
  });

  it('rejects a new productId when the stack has movements', async () => {
    const { id: productId } = await createProduct(owner);

    await expectRejection(
      owner.submitMutation('updateStack', { id: stack.id, productId }),
      'has_linked_records',
    );
  });

  it.each([
    ['deleteStack', 'id'],
    ['deleteWarehouse', 'warehouseId'],
  ])('rejects %s when it holds stock', async (name, idField) => {
    await expectRejection(owner.submitMutation(name, { id: stack[idField] }), 'has_linked_records');
  });
});
