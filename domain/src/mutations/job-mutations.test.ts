import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createJob, createSeason, createStartedJob } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('createJob', () => {
  it("plans a job for the season's product", async () => {
    const { id, productId } = await createJob(owner);

    expect(await group.getRecord('jobs', id)).toMatchObject({
      state: 'planned',
      producedQty: 0,
      productId,
    });
  });

  it('notifies only the assigned operators', async () => {
    const operator = await group.addMember('operator');
    await group.addMember('operator');

    await createJob(owner, { operatorIds: [operator.id] });

    expect(await group.listNotifiedMemberIds('job_assigned')).toEqual([operator.id]);
  });

  it.each(['operatorIds', 'machineIds'])('rejects an unknown id in %s', async (field) => {
    await expectRejection(createJob(owner, { [field]: [randomUUID()] }), 'not_found', {
      [field]: 'not_found',
    });
  });
});

describe('updateJob', () => {
  it('notifies only newly assigned operators', async () => {
    const operatorIds = [
      (await group.addMember('operator')).id,
      (await group.addMember('operator')).id,
    ];
    const { id } = await createJob(owner, { operatorIds: [operatorIds[0]] });

    await owner.submitMutation('updateJob', { id, operatorIds });

    expect(await group.listNotifiedMemberIds('job_assigned')).toEqual(operatorIds);
  });

  it('takes the product of a new season while the job is planned', async () => {
    const { id } = await createJob(owner);
    const { id: seasonId, productId } = await createSeason(owner);

    await owner.submitMutation('updateJob', { id, seasonId });

    expect(await group.getRecord('jobs', id)).toMatchObject({ seasonId, productId });
  });

  it("rejects another product's season once the job has started", async () => {
    const { id } = await createStartedJob(owner);
    const { id: seasonId } = await createSeason(owner);

    await expectRejection(
      owner.submitMutation('updateJob', { id, seasonId }),
      'has_linked_records',
    );
  });
});

describe('job transitions', () => {
  async function applyTransitions(author, id, names) {
    for (const name of names) await author.submitMutation(name, { id });
  }

  it.each([
    ['in_progress', ['startJob']],
    ['done', ['startJob', 'finishJob']],
    ['cancelled', ['cancelJob']],
    ['cancelled', ['startJob', 'cancelJob']],
  ])('reaches %s through %j', async (state, names) => {
    const { id } = await createJob(owner);

    await applyTransitions(owner, id, names);

    expect(await group.getRecord('jobs', id)).toMatchObject({ state });
  });

  it.each([
    ['finishJob', []],
    ['startJob', ['startJob']],
    ['startJob', ['cancelJob']],
    ['cancelJob', ['startJob', 'finishJob']],
    ['updateJob', ['startJob', 'finishJob']],
  ])('rejects %s after %j', async (name, previousNames) => {
    const { id } = await createJob(owner);
    await applyTransitions(owner, id, previousNames);

    await expectRejection(owner.submitMutation(name, { id }), 'invalid_state');
  });

  it('changes nothing when the state was concurrently reached or passed', async () => {
    const { id } = await createJob(owner);
    const offlineClient = owner.createOfflineClient();
    await applyTransitions(owner, id, ['startJob', 'finishJob']);
    const expected = await group.getRecord('jobs', id);

    await applyTransitions(offlineClient, id, ['startJob', 'finishJob']);

    expect(await group.getRecord('jobs', id)).toEqual(expected);
  });

  it('rejects finishJob after a concurrent cancellation', async () => {
    const { id } = await createStartedJob(owner);
    const offlineClient = owner.createOfflineClient();
    await owner.submitMutation('cancelJob', { id });

    await expectRejection(offlineClient.submitMutation('finishJob', { id }), 'invalid_state');
  });

  it.each(['startJob', 'finishJob'])('rejects %s by an unassigned operator', async (name) => {
    const operator = await group.addMember('operator');
    const { id } = await createJob(owner);

    await expectRejection(operator.submitMutation(name, { id }), 'permission_denied');
  });
});
