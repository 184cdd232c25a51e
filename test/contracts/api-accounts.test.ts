import { beforeEach, describe, expect, it } from 'vitest';

import { buildErrorResponse, updateMemberAccess } from '../support/api-requests';
import { createTestGroup, createTestUser } from '../support/test-group';
import { API_IMPLEMENTATIONS } from './api-implementations';

const INVALID_TOKEN = buildErrorResponse(401, 'invalid_token');

describe.each(API_IMPLEMENTATIONS)('account routes of the $name', ({ createHttpClient }) => {
  let httpClient, user;
  beforeEach(async () => {
    httpClient = createHttpClient();
    user = await createTestUser(httpClient);
  });

  const refreshSession = ({ refreshToken }) =>
    user.sendRequest('POST', '/auth/refresh', { refreshToken });

  it('signs in a user who has no group', async () => {
    user.tokens = await user.requestBody('POST', '/auth/signin', user.credentials);

    expect(await user.requestBody('GET', '/me')).toEqual({
      user: { id: expect.any(String), email: user.credentials.email },
      member: null,
      group: null,
    });
  });

  it.each([
    ['/auth/signup', 422, 'already_exists'],
    ['/auth/signin', 401, 'invalid_credentials'],
  ])('rejects %s for a registered email with another password', async (url, status, code) => {
    const response = await user.sendRequest('POST', url, {
      ...user.credentials,
      password: 'another password',
    });

    expect(response).toMatchObject({ status, data: { code } });
  });

  it('throws an axios error for a request without a token', async () => {
    await expect(httpClient.get('/me')).rejects.toMatchObject({
      isAxiosError: true,
      response: INVALID_TOKEN,
    });
  });

  it('accepts a refresh token again until its successor is used', async () => {
    await refreshSession(user.tokens);

    expect(await refreshSession(user.tokens)).toMatchObject({ status: 200 });
  });

  it('revokes the chain when a superseded refresh token is reused', async () => {
    const second = await refreshSession(user.tokens);
    const third = await refreshSession(second.data);

    expect(await refreshSession(user.tokens)).toMatchObject(INVALID_TOKEN);
    expect(await refreshSession(third.data)).toMatchObject(INVALID_TOKEN);
  });

  it('revokes the refresh token on sign-out', async () => {
    await user.requestBody('POST', '/auth/signout', { refreshToken: user.tokens.refreshToken });

    expect(await refreshSession(user.tokens)).toMatchObject(INVALID_TOKEN);
  });

  it('makes the creator of a group its owner', async () => {
    const { group, member } = await user.enterGroup('/groups', {
      name: 'Hay Co',
      displayName: 'Ada',
    });

    expect(member.role).toBe('owner');
    expect(group).toMatchObject({
      ownerId: member.id,
      currency: 'TRY',
      timeZone: 'Europe/Istanbul',
      inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
    });
    expect(await user.requestBody('GET', '/me')).toMatchObject({ group, member });
  });

  it('rejects a second active membership', async () => {
    const input = { name: 'Hay Co', displayName: 'Ada' };
    await user.enterGroup('/groups', input);

    await expect(user.enterGroup('/groups', input)).rejects.toMatchObject({
      code: 'already_exists',
    });
  });

  it('joins by a lower-case invite code, as an operator with sharing off', async () => {
    const { group } = await createTestGroup({}, httpClient);

    const membership = await user.enterGroup('/groups/join', {
      inviteCode: group.inviteCode.toLowerCase(),
      displayName: 'Ada',
    });

    expect(membership.member).toMatchObject({
      groupId: group.id,
      role: 'operator',
      sharingLocation: false,
    });
    expect(membership.group).not.toHaveProperty('inviteCode');
  });

  it('rejects an unknown invite code', async () => {
    await expect(
      user.enterGroup('/groups/join', { inviteCode: '000000', displayName: 'Ada' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('resets permissions when the owner changes a role', async () => {
    const { owner, addMember } = await createTestGroup({}, httpClient);
    const manager = await addMember('manager');

    const { permissions } = await updateMemberAccess(owner, manager, { role: 'operator' });

    expect(permissions).toEqual(['log_production', 'drive_shipments']);
  });

  it('rejects a permission change by a manager', async () => {
    const manager = await (await createTestGroup({}, httpClient)).addMember('manager');

    const response = await manager.sendRequest(
      'PATCH',
      `${manager.groupPath}/members/${manager.member.id}`,
      { permissions: ['manage_seasons'] },
    );

    expect(response).toMatchObject({ status: 403, data: { code: 'permission_denied' } });
  });

  it('revokes the tokens on DELETE /me', async () => {
    await user.requestBody('DELETE', '/me');

    expect(await user.sendRequest('GET', '/me')).toMatchObject(INVALID_TOKEN);
    expect(await refreshSession(user.tokens)).toMatchObject(INVALID_TOKEN);
  });

  it('anonymizes the member on DELETE /me', async () => {
    const { owner, addMember } = await createTestGroup({}, httpClient);
    const operator = await addMember('operator');

    await operator.requestBody('DELETE', '/me');

    expect(await owner.getRecord('members', operator.member.id)).toMatchObject({
      status: 'removed',
      userId: null,
      displayName: null,
    });
  });

  it('rejects DELETE /me for an owner with other active members', async () => {
    const { owner, addMember } = await createTestGroup({}, httpClient);
    await addMember('operator');

    await expect(owner.requestBody('DELETE', '/me')).rejects.toMatchObject({
      code: 'ownership_transfer_required',
    });
  });

  it("deletes a sole owner's group on DELETE /me", async () => {
    const { owner, group } = await createTestGroup({}, httpClient);

    await owner.requestBody('DELETE', '/me');

    await expect(
      user.enterGroup('/groups/join', { inviteCode: group.inviteCode, displayName: 'Ada' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
