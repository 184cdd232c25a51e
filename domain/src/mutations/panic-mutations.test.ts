import { beforeEach, describe, expect, it } from 'vitest';

import { submitWithId } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('panic mutations', () => {
  let members;
  beforeEach(async () => {
    members = {
      owner,
      manager: await group.addMember('manager'),
      operator: await group.addMember('operator'),
      sender: await group.addMember('operator'),
    };
  });

  const raisePanic = (fix = {}) => submitWithId(members.sender, 'raisePanic', fix);

  it('notifies every other member once', async () => {
    await raisePanic();

    expect(await group.listNotifiedMemberIds('panic_raised')).toEqual([
      owner.id,
      members.manager.id,
      members.operator.id,
    ]);
  });

  it('does not notify a removed member', async () => {
    const operator = await group.getRecord('members', members.operator.id);
    await group.database.store.saveRecord('members', { ...operator, status: 'removed' });

    await raisePanic();

    expect(await group.listNotifiedMemberIds('panic_raised')).toEqual([
      owner.id,
      members.manager.id,
    ]);
  });

  it.each([
    [
      { lat: 0, lng: 29 },
      { lat: 0, lng: 29 },
    ],
    [{}, { lat: null, lng: null }],
    [{ lat: 41 }, { lat: null, lng: null }],
  ])('stores the fix %j as %j', async (fix, expected) => {
    const { id } = await raisePanic(fix);

    expect(await group.getRecord('panicEvents', id)).toMatchObject(expected);
  });

  it('keeps the first fix of locatePanic', async () => {
    const { id } = await raisePanic();

    for (const lat of [41, 42]) {
      await members.sender.submitMutation('locatePanic', { id, lat, lng: 29 });
    }

    expect(await group.getRecord('panicEvents', id)).toMatchObject({ lat: 41, lng: 29 });
  });

  it('ignores locatePanic once the panic is resolved', async () => {
    const { id } = await raisePanic();
    await owner.submitMutation('resolvePanic', { id });

    await members.sender.submitMutation('locatePanic', { id, lat: 41, lng: 29 });

    expect(await group.getRecord('panicEvents', id)).toMatchObject({ lat: null });
  });

  it('rejects locatePanic by another member', async () => {
    const { id } = await raisePanic();

    await expectRejection(
      owner.submitMutation('locatePanic', { id, lat: 41, lng: 29 }),
      'permission_denied',
    );
  });

  it('records each acknowledging member once', async () => {
    const { id } = await raisePanic();

    for (const member of [owner, members.operator, owner]) {
      await member.submitMutation('acknowledgePanic', { id });
    }

    expect(await group.getRecord('panicEvents', id)).toMatchObject({
      acknowledgedMemberIds: [owner.id, members.operator.id],
    });
  });

  it.each(['sender', 'manager', 'owner'])('keeps the first resolution, by the %s', async (name) => {
    const { id } = await raisePanic();

    for (const member of [members[name], owner]) {
      await member.submitMutation('resolvePanic', { id });
    }

    expect(await group.getRecord('panicEvents', id)).toMatchObject({
      resolvedBy: members[name].id,
    });
    expect(await group.listNotifiedMemberIds('panic_resolved')).toHaveLength(3);
  });

  it('rejects resolvePanic by another operator', async () => {
    const { id } = await raisePanic();

    await expectRejection(
      members.operator.submitMutation('resolvePanic', { id }),
      'permission_denied',
    );
  });
});
