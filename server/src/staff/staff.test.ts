import { describe, expect, it } from 'vitest';

import {
  listPositions,
  removeMember,
  reportPosition,
  sharePosition,
  syncMutation,
} from '@/test/support/api-requests';
import {
  createAgreement,
  createDeliveredShipment,
  createMachine,
  createStack,
  createStartedJob,
  logProduction,
  submitWithId,
} from '@/test/support/builders';
import { listPushes } from '@/test/support/server-gateways';
import { findTablesContaining, startAdditionalServer } from '@/test/support/server-state';
import { createTestGroup, createTestUser } from '@/test/support/test-group';
import { connectSocket, recordSocketEvents } from '@/test/support/test-socket';

const joinGroup = (user, { inviteCode }) =>
  user.enterGroup('/groups/join', { inviteCode, displayName: 'Okan' });
const transferOwnership = (owner, { member }) =>
  owner.requestBody('POST', `${owner.groupPath}/owner`, { memberId: member.id });

describe('member removal', () => {
  it("refuses the member's syncs and positions", async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');
    await sharePosition(operator);

    await removeMember(operator, owner);

    await expect(syncMutation(operator, 'updateProfile', {})).rejects.toThrow('not_a_member');
    await expect(reportPosition(operator)).rejects.toThrow('not_a_member');
  });

  it('ends sharing and erases the position', async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');
    await sharePosition(operator);
    const { events } = await recordSocketEvents(owner, 'position_removed');

    const removedMember = await removeMember(operator, owner);

    expect(removedMember).toMatchObject({ status: 'removed', sharingLocation: false });
    expect(await listPositions(owner)).toEqual([]);
    await expect.poll(() => events).toEqual([{ memberId: operator.member.id }]);
  });

  it('pushes no later panic to the member', async () => {
    const { owner, addMember } = await createTestGroup();
    const [manager, operator] = [await addMember('manager'), await addMember('operator')];
    await removeMember(operator, owner);

    const panic = await submitWithId(manager, 'raisePanic', {});

    expect(await listPushes(owner)).toContainEqual(expect.objectContaining({ refId: panic.id }));
    expect(await listPushes(operator)).toEqual([]);
  });

  it("closes the member's sockets on every server process", async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');
    const sockets = [
      await connectSocket(operator.tokens),
      await connectSocket(operator.tokens, await startAdditionalServer()),
      await connectSocket(owner.tokens),
    ];

    await removeMember(operator, owner);

    await expect
      .poll(() => sockets.map(({ connected }) => connected))
      .toEqual([false, false, true]);
  });

  it('lets a member who left rejoin only with the new invite code', async () => {
    const { group, owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');

    await removeMember(operator);

    await expect(joinGroup(operator, group)).rejects.toThrow('not_found');
    const { member } = await joinGroup(operator, await owner.getRecord('groups', group.id));
    expect(member).toMatchObject({ status: 'active', role: 'operator' });
  });

  it("releases the member's machine", async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');
    await operator.submitMutation('updateProfile', { machineId: (await createMachine(owner)).id });

    expect(await removeMember(operator)).toMatchObject({ machineId: null });
  });

  it('rejects the owner leaving', async () => {
    const { owner } = await createTestGroup();

    await expect(removeMember(owner)).rejects.toThrow('ownership_transfer_required');
  });

  it('rejects a member of another group', async () => {
    const { owner } = await createTestGroup();
    const outsider = await (await createTestGroup()).addMember('operator');

    await expect(removeMember(outsider, owner)).rejects.toThrow('not_found');
  });
});

describe('POST /groups/:id/invite-code', () => {
  it('replaces the previous code', async () => {
    const { group, owner } = await createTestGroup();
    const user = await createTestUser();

    const updatedGroup = await owner.requestBody('POST', `${owner.groupPath}/invite-code`);

    await expect(joinGroup(user, group)).rejects.toThrow('not_found');
    expect(await joinGroup(user, updatedGroup)).toMatchObject({ group: { id: group.id } });
  });
});

describe('POST /groups/:id/owner', () => {
  it('makes the previous owner a manager who cannot read the invite code', async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');

    const { group, member } = await transferOwnership(owner, operator);

    expect(member.role).toBe('manager');
    expect(member.permissions).not.toContain('manage_seasons');
    expect(group).not.toHaveProperty('inviteCode');
    expect(await operator.requestBody('GET', '/me')).toMatchObject({
      member: { role: 'owner' },
      group: { ownerId: operator.member.id, inviteCode: expect.any(String) },
    });
  });

  it('leaves one owner after concurrent transfers', async () => {
    const { owner, addMember } = await createTestGroup();
    const candidates = [await addMember('manager'), await addMember('operator')];

    await Promise.allSettled(candidates.map((candidate) => transferOwnership(owner, candidate)));

    const members = await owner.listRecords('members');
    expect(members.filter(({ role }) => role === 'owner')).toHaveLength(1);
  });

  it('rejects a transfer to the owner', async () => {
    const { owner } = await createTestGroup();

    await expect(transferOwnership(owner, owner)).rejects.toThrow('validation_failed');
  });

  it('rejects a transfer to a removed member', async () => {
    const { owner, addMember } = await createTestGroup();
    const manager = await addMember('manager');
    await removeMember(manager);

    await expect(transferOwnership(owner, manager)).rejects.toThrow('not_found');
  });
});

describe('DELETE /groups/:id', () => {
  it('deletes every row of the group, postings included, and none of another', async () => {
    const [{ group, owner }, other] = [await createTestGroup(), await createTestGroup()];
    await createAgreement(owner);
    await logProduction(owner, (await createStartedJob(owner)).id, 40);
    await createDeliveredShipment(owner, { source: await createStack(owner, { qty: 100 }) });
    await syncMutation(owner, 'updateProfile', { machineId: (await createMachine(owner)).id });
    await sharePosition(owner);

    await owner.requestBody('DELETE', owner.groupPath);

    expect(await findTablesContaining(group.id)).toEqual([]);
    expect(await findTablesContaining(other.group.id)).toContain('groups');
  });

  it('closes the sockets of the members, who stay signed in', async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');
    const socket = await connectSocket(operator.tokens);

    await owner.requestBody('DELETE', owner.groupPath);

    await expect.poll(() => socket.connected).toBe(false);
    expect(await operator.requestBody('GET', '/me')).toMatchObject({ member: null, group: null });
  });
});
