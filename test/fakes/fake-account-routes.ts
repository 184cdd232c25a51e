import {
  createGroupSchema,
  createUnknownInviteCodeError,
  DomainError,
  joinGroupSchema,
  memberAccessSchema,
  redactRecord,
  refreshTokenSchema,
  requireSoleMember,
  signInSchema,
  signUpSchema,
  updateMemberAccess,
} from '@windrow/domain';

import type { FakeAuthService } from './fake-auth-service';
import { FakeGroupDatabase } from './fake-group-database';
import type { FakeCaller, FakeRequest, FakeRoute } from './fake-route';

export function createAuthRoutes(auth: FakeAuthService): FakeRoute[] {
  return [
    {
      pattern: 'POST /auth/signup',
      access: 'public',
      status: 201,
      bodySchema: signUpSchema,
      handleRequest: ({ body }) => auth.signUp(body),
    },
    {
      pattern: 'POST /auth/signin',
      access: 'public',
      bodySchema: signInSchema,
      handleRequest: ({ body }) => auth.signIn(body),
    },
    {
      pattern: 'POST /auth/refresh',
      access: 'public',
      bodySchema: refreshTokenSchema,
      handleRequest: ({ body }) => auth.refreshSession(body.refreshToken),
    },
    {
      pattern: 'POST /auth/signout',
      access: 'public',
      status: 204,
      bodySchema: refreshTokenSchema,
      handleRequest: ({ body }) => auth.revokeSession(body.refreshToken),
    },
  ];
}

function requireNoMembership({ user, member }: FakeCaller) {
  if (member) throw new DomainError('already_exists', `user ${user.id} has an active membership`);
}

async function getAccount({ user, member, database }: FakeCaller) {
  if (!member) return { user, member: null, group: null };
  return { user, member, group: redactRecord('groups', await database.getGroup(), member) };
}

export function createMembershipRoutes(databases: FakeGroupDatabase[]): FakeRoute[] {
  function createGroup(request: FakeRequest) {
    requireNoMembership(request);
    const database = new FakeGroupDatabase();
    databases.push(database);
    return database.createGroup(request.user.id, request.body);
  }

  async function joinGroup(request: FakeRequest) {
    for (const database of databases) {
      if ((await database.getGroup()).inviteCode !== request.body.inviteCode) continue;
      requireNoMembership(request);
      return database.joinGroup(request.user.id, request.body.displayName);
    }
    throw createUnknownInviteCodeError();
  }

  return [
    { pattern: 'GET /me', access: 'user', handleRequest: getAccount },
    {
      pattern: 'POST /groups',
      access: 'user',
      status: 201,
      bodySchema: createGroupSchema,
      handleRequest: createGroup,
    },
    {
      pattern: 'POST /groups/join',
      access: 'user',
      bodySchema: joinGroupSchema,
      handleRequest: joinGroup,
    },
    {
      pattern: 'PATCH /groups/:groupId/members/:memberId',
      access: 'member',
      bodySchema: memberAccessSchema,
      handleRequest: async ({ database, member, params, body }) =>
        updateMemberAccess(await database.createContext(member.id), params.memberId, body),
    },
  ];
}

export function createAccountDeletionRoute(
  auth: FakeAuthService,
  databases: FakeGroupDatabase[],
): FakeRoute {
  async function deleteAccount({ user, member, database }: FakeCaller) {
    if (member?.role === 'owner') {
      await requireSoleMember(await database.createContext(member.id));
      databases.splice(databases.indexOf(database), 1);
    }
    for (const groupDatabase of databases) {
      for (const { id } of await groupDatabase.store.findRecords('members', { userId: user.id })) {
        await groupDatabase.eraseMember(id);
      }
    }
    auth.deleteUser(user);
  }

  return { pattern: 'DELETE /me', access: 'user', status: 204, handleRequest: deleteAccount };
}
