import type { CreateGroupInput, Permission } from '@windrow/domain';
import { randomUUID } from 'node:crypto';

import { ApiUser } from '../../dev/api-user';
import { updateMemberAccess } from './api-requests';
import { createTestHttpClient } from './http-client';

export function buildCredentials() {
  return { email: `${randomUUID()}@example.test`, password: randomUUID() };
}

export function createTestUser(httpClient = createTestHttpClient()) {
  return ApiUser.signUp(httpClient, buildCredentials());
}

/** Creates a group on the shared server, or on the server behind `httpClient`. */
export async function createTestGroup(
  input: Partial<CreateGroupInput> = {},
  httpClient = createTestHttpClient(),
) {
  const owner = await createTestUser(httpClient);
  const { group } = await owner.enterGroup('/groups', {
    name: 'Test Baling',
    displayName: 'Olivia Owner',
    ...input,
  });

  async function addMember(
    role: 'manager' | 'operator',
    options: { displayName?: string; permissions?: Permission[] } = {},
  ) {
    const { displayName = role === 'manager' ? 'Mert Manager' : 'Okan Operator', permissions } =
      options;
    const { inviteCode } = await owner.getRecord('groups', group.id);
    const user = await createTestUser(httpClient);
    await user.enterGroup('/groups/join', { inviteCode, displayName });
    user.member = await updateMemberAccess(owner, user, { role, permissions });
    return user;
  }

  return { group, owner, addMember };
}
