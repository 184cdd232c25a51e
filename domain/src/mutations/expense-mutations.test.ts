import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createExpense, createMachine } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('expense mutations', () => {
  it('stores the amount with 2 decimal places', async () => {
    const { id } = await createExpense(owner, { amount: '750.5' });

    expect(await group.getRecord('expenses', id)).toMatchObject({ amount: '750.50' });
  });

  it('stores omitted fields as null', async () => {
    const { id } = await createExpense(owner);

    expect(await group.getRecord('expenses', id)).toMatchObject({
      seasonId: null,
      machineId: null,
      note: null,
    });
  });

  it.each(['seasonId', 'machineId'])('rejects createExpense when %s is unknown', async (field) => {
    await expectRejection(createExpense(owner, { [field]: randomUUID() }), 'not_found', {
      [field]: 'not_found',
    });
  });

  it('clears machineId with null', async () => {
    const { id } = await createExpense(owner, { machineId: (await createMachine(owner)).id });

    await owner.submitMutation('updateExpense', { id, machineId: null });

    expect(await group.getRecord('expenses', id)).toMatchObject({
      machineId: null,
      amount: '750.00',
    });
  });

  it('deletes an expense', async () => {
    const { id } = await createExpense(owner);

    await owner.submitMutation('deleteExpense', { id });

    expect(await group.listRecords('expenses')).toEqual([]);
  });
});
