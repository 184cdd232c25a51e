import { describe, expect, it } from 'vitest';

import { buildErrorResponse, removeMember, sendPublicRequest } from '@/test/support/api-requests';
import { resignTokens, startAdditionalServer } from '@/test/support/server-state';
import { createTestGroup, createTestUser } from '@/test/support/test-group';

const INVALID_TOKEN = buildErrorResponse(401, 'invalid_token');
const NOT_A_MEMBER = buildErrorResponse(403, 'not_a_member');

describe('AuthenticationGuard', () => {
  it('requires a token on every documented route except health, auth and the pages', async () => {
    const { paths } = (await sendPublicRequest('GET', '/openapi.json')).data;
    const privatePaths = Object.keys(paths).filter(
      (path) => !/^\/(auth|health|privacy|account-deletion)/.test(path),
    );

    for (const path of privatePaths) {
      for (const method of Object.keys(paths[path])) {
        expect(await sendPublicRequest(method, path), `${method} ${path}`).toMatchObject(
          INVALID_TOKEN,
        );
      }
    }
  });

  it.each([
    ['has expired', { expiresIn: -1 }],
    ['is signed with another secret', { secret: 'another-secret' }],
  ])('rejects an access token that %s', async (_title, signOptions) => {
    const user = await createTestUser();
    user.tokens = resignTokens(user.tokens, signOptions);

    expect(await user.sendRequest('GET', '/me')).toMatchObject(INVALID_TOKEN);
  });
});

describe('AccessGuard', () => {
  it('rejects a user without a group', async () => {
    const user = await createTestUser();

    expect(await user.sendRequest('POST', '/sync', {})).toMatchObject(NOT_A_MEMBER);
  });

  it('rejects a removed member, who stays signed in', async () => {
    const operator = await (await createTestGroup()).addMember('operator');

    await removeMember(operator);

    expect(await operator.sendRequest('GET', `${operator.groupPath}/jobs`)).toMatchObject(
      NOT_A_MEMBER,
    );
    expect(await operator.requestBody('GET', '/me')).toMatchObject({ member: null, group: null });
  });

  it('rejects a manager on an owner route', async () => {
    const manager = await (await createTestGroup()).addMember('manager');

    expect(await manager.sendRequest('POST', `${manager.groupPath}/invite-code`)).toMatchObject(
      buildErrorResponse(403, 'permission_denied'),
    );
  });

  it("rejects another group's owner on an owner route", async () => {
    const { owner } = await createTestGroup();
    const { owner: otherOwner } = await createTestGroup();

    expect(await otherOwner.sendRequest('POST', `${owner.groupPath}/invite-code`)).toMatchObject(
      NOT_A_MEMBER,
    );
  });
});

describe('the rate limit per address', () => {
  it('counts sign-up and sign-in together and leaves refresh available', async () => {
    const baseURL = await startAdditionalServer({ AUTH_RATE_LIMIT_PER_MINUTE: '2' });
    const statuses = [];

    for (const route of ['signup', 'signin', 'signin', 'refresh']) {
      statuses.push((await sendPublicRequest('POST', `/auth/${route}`, {}, { baseURL })).status);
    }

    expect(statuses).toEqual([422, 422, 429, 422]);
  });
});
