import { describe, expect, it } from 'vitest';

import { buildPositionReport, sendPublicRequest } from '../support/api-requests';
import { createExpense } from '../support/builders';
import { REGISTRY_REF } from '../support/registry-mock';
import { waitForResetCode } from '../support/server-gateways';
import { buildCredentials, createTestGroup } from '../support/test-group';
import { CALLER_NAMES, createAccessFixture } from './access-fixture';

const EVERYONE = { owner: 'ok', manager: 'ok', operator: 'ok', removed: 'ok', outsider: 'ok' };
const MEMBERS = { ...EVERYONE, removed: 'not_a_member', outsider: 'not_a_member' };
const MANAGERS = { ...MEMBERS, operator: 'permission_denied' };
const OWNER = { ...MANAGERS, manager: 'permission_denied' };
const USERS_WITHOUT_GROUP = {
  ...Object.fromEntries(CALLER_NAMES.map((name) => [name, 'already_exists'])),
  removed: 'ok',
};
/** A route without a group id acts on the caller's own group. */
const IN_OWN_GROUP = { outsider: 'ok' };

const buildCredentialsRequest = ({ caller }) => ({ body: caller.credentials });
const buildRefreshRequest = ({ caller }) => ({
  body: { refreshToken: caller.tokens.refreshToken },
});

async function buildExpenseRequest({ owner }) {
  return {
    collection: 'expenses',
    recordId: (await createExpense(owner)).id,
    body: { amount: '5' },
  };
}

async function buildResetConfirmation({ caller: { credentials } }) {
  await sendPublicRequest('POST', '/auth/password-reset', { email: credentials.email });
  return { body: { ...credentials, code: await waitForResetCode(credentials.email) } };
}

async function buildPositionRequest({ caller, removed }) {
  if (caller !== removed) await caller.submitMutation('updateProfile', { sharingLocation: true });
  return { body: buildPositionReport() };
}

function buildSyncRequest({ caller, outsider, owner }) {
  const memberId = (caller === outsider ? owner : caller).member.id;
  return { body: { memberId, cursor: null, sentAt: new Date(), mutations: [] } };
}

/** Each route's expected outcomes, and a builder of its path parameters, `query` and `body`. */
const ROUTE_CASES = {
  'GET /health': [EVERYONE],
  'GET /openapi.json': [EVERYONE],
  'GET /privacy': [EVERYONE],
  'GET /account-deletion': [EVERYONE],
  'POST /account-deletion': [{ ...EVERYONE, owner: 422 }, buildCredentialsRequest],
  'POST /auth/signup': [EVERYONE, () => ({ body: buildCredentials() })],
  'POST /auth/signin': [EVERYONE, buildCredentialsRequest],
  'POST /auth/refresh': [EVERYONE, buildRefreshRequest],
  'POST /auth/signout': [EVERYONE, buildRefreshRequest],
  'POST /auth/password-reset': [
    EVERYONE,
    ({ caller }) => ({ body: { email: caller.credentials.email } }),
  ],
  'POST /auth/password-reset/confirm': [EVERYONE, buildResetConfirmation],
  'GET /me': [EVERYONE],
  'DELETE /me': [{ ...EVERYONE, owner: 'ownership_transfer_required' }],
  'PUT /me/password': [
    EVERYONE,
    ({ caller }) => ({
      body: { currentPassword: caller.credentials.password, password: 'new password' },
    }),
  ],
  'POST /me/devices': [EVERYONE, ({ caller }) => ({ body: { deviceToken: caller.member.id } })],
  'POST /groups': [USERS_WITHOUT_GROUP, () => ({ body: { name: 'Baling', displayName: 'Ece' } })],
  'POST /groups/join': [
    USERS_WITHOUT_GROUP,
    async () => ({
      body: { inviteCode: (await createTestGroup()).group.inviteCode, displayName: 'Ece' },
    }),
  ],
  'DELETE /groups/{groupId}': [OWNER],
  'PATCH /groups/{groupId}/members/{memberId}': [OWNER, () => ({ body: { role: 'manager' } })],
  'DELETE /groups/{groupId}/members/{memberId}': [OWNER],
  'POST /groups/{groupId}/invite-code': [OWNER],
  'POST /groups/{groupId}/owner': [
    OWNER,
    ({ manager }) => ({ body: { memberId: manager.member.id } }),
  ],
  'GET /groups/{groupId}/positions': [MEMBERS],
  'POST /positions': [{ ...MEMBERS, ...IN_OWN_GROUP }, buildPositionRequest],
  'GET /registry/parcel': [{ ...MANAGERS, ...IN_OWN_GROUP }, () => ({ query: REGISTRY_REF })],
  'POST /sync': [MEMBERS, buildSyncRequest],
  'POST /groups/{groupId}/mutations/{name}': [MEMBERS, () => ({ name: 'updateProfile', body: {} })],
  'GET /groups/{groupId}/{collection}': [MANAGERS, () => ({ collection: 'ledger-entries' })],
  'POST /groups/{groupId}/{collection}': [
    MANAGERS,
    () => ({ collection: 'farmers', body: { name: 'Ali' } }),
  ],
  'GET /groups/{groupId}/{collection}/{recordId}': [MANAGERS, buildExpenseRequest],
  'PATCH /groups/{groupId}/{collection}/{recordId}': [MANAGERS, buildExpenseRequest],
  'DELETE /groups/{groupId}/{collection}/{recordId}': [MANAGERS, buildExpenseRequest],
};

describe('route access', () => {
  it('has a case for every route', async () => {
    const { paths } = (await sendPublicRequest('GET', '/openapi.json')).data;
    const routes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(Object.keys(ROUTE_CASES).sort()).toEqual([...routes, 'GET /openapi.json'].sort());
  });

  it.each(Object.entries(ROUTE_CASES))('%s', async (route, [expected, buildRequest]) => {
    const [method, pathTemplate] = route.split(' ');
    const fixture = await createAccessFixture();
    const { id: memberId, groupId } = (await fixture.addMember('operator')).member;
    const outcomes = {};

    for (const callerName of CALLER_NAMES) {
      const caller = fixture[callerName];
      const request = { groupId, memberId, ...(await buildRequest?.({ ...fixture, caller })) };
      const path = pathTemplate.replace(/{(\w+)}/g, (_match, parameter) => request[parameter]);
      const url = `${path}?${new URLSearchParams(request.query)}`;
      const { status, data } = await caller.sendRequest(method, url, request.body);
      outcomes[callerName] = status < 300 ? 'ok' : (data.code ?? status);
    }

    expect(outcomes).toEqual(expected);
  });
});
