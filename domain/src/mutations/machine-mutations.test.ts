import { beforeEach, describe, expect, it } from 'vitest';

import { createExpense, createJob, createMachine } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('machine mutations', () => {
  it('deletes a machine that no record references', async () => {
    const { id } = await createMachine(owner);

    await owner.submitMutation('deleteMachine', { id });

    expect(await group.listRecords('machines')).toEqual([]);
  });

  it.each([
    ['a job', (machineId) => createJob(owner, { machineIds: [machineId] })],
    ['an expense', (machineId) => createExpense(owner, { machineId })],
    ['a member', (machineId) => owner.submitMutation('updateProfile', { machineId })],
  ])('rejects deleteMachine when %s references it', async (_title, createReference) => {
    const { id } = await createMachine(owner);
    await createReference(id);

    await expectRejection(owner.submitMutation('deleteMachine', { id }), 'has_linked_records');
  });

  it('archives a referenced machine', async () => {
    const { id } = await createMachine(owner);
    await createJob(owner, { machineIds: [id] });

    await owner.submitMutation('updateMachine', { id, status: 'archived' });

    expect(await group.getRecord('machines', id)).toMatchObject({ status: 'archived' });
  });
});
