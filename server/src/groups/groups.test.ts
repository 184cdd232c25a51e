import { describe, expect, it } from 'vitest';

import { buildErrorResponse, collectConcurrentStatuses } from '@/test/support/api-requests';
import { createTestGroup, createTestUser } from '@/test/support/test-group';

function joinGroup(user, inviteCode) {
  return user.sendRequest('POST', '/groups/join', { inviteCode, displayName: 'Okan' });
}

describe('POST /groups', () => {
  it('makes the user the owner of a group with an invite code and the defaults', async () => {
    const { group, owner } = await createTestGroup();

    expect(owner.member.role).toBe('owner');
    expect(group).toMatchObject({
      ownerId: owner.member.id,
      inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
      currency: 'TRY',
      timeZone: 'Europe/Istanbul',
    });
    expect(await owner.requestBody('GET', '/me')).toMatchObject({ group, member: owner.member });
  });

  it('creates one group from concurrent requests', async () => {
    const user = await createTestUser();

    const statuses = await collectConcurrentStatuses(3, () =>
      user.sendRequest('POST', '/groups', { name: 'Baling', displayName: 'Olivia' }),
    );

    expect(statuses).toEqual([201, 422, 422]);
  });
});

describe('POST /groups/join', () => {
  it('adds an operator with sharing off, given the code in lower case', async () => {
    const { group } = await createTestGroup();

    const { data } = await joinGroup(await createTestUser(), group.inviteCode.toLowerCase());

    expect(data.member).toMatchObject({
      groupId: group.id,
      role: 'operator',
      sharingLocation: false,
      permissions: ['log_production', 'drive_shipments'],
    });
    expect(data.group).not.toHaveProperty('inviteCode');
  });

  it('rejects a user who is active in another group', async () => {
    const [{ group }, { owner }] = await Promise.all([createTestGroup(), createTestGroup()]);

    expect(await joinGroup(owner, group.inviteCode)).toMatchObject(
      buildErrorResponse(422, 'already_exists'),
    );
  });

  it('refuses the correct code after 10 unknown ones, for that user only', async () => {
    const { group } = await createTestGroup();
    const user = await createTestUser();

    const statuses = await collectConcurrentStatuses(10, () => joinGroup(user, '000000'));

    expect(statuses).toEqual(Array(10).fill(404));
    expect(await joinGroup(user, group.inviteCode)).toMatchObject({ status: 429 });
    expect(await joinGroup(await createTestUser(), group.inviteCode)).toMatchObject({
      status: 200,
    });
  });
});
