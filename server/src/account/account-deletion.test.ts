import { describe, expect, it } from 'vitest';

import {
  getSignInStatus,
  removeMember,
  requestSync,
  sendPublicRequest,
  sharePosition,
  syncMutation,
} from '@/test/support/api-requests';
import { createStartedJob, logProduction, submitWithId } from '@/test/support/builders';
import { createTestHttpClient } from '@/test/support/http-client';
import { findTablesContaining, startTemporaryServer } from '@/test/support/server-state';
import { createTestGroup, createTestUser } from '@/test/support/test-group';
import { connectSocket } from '@/test/support/test-socket';

const PROFILE = { displayName: 'Çağrı Silinecekoğlu', phone: '+90 501 987 65 43' };
const FIX = { lat: 38.7654321, lng: 32.1234567 };

async function writePersonalData(user) {
  await syncMutation(user, 'updateProfile', PROFILE);
  // The server stores the error of this rejected mutation.
  await syncMutation(user, 'updateProfile', { ...PROFILE, ...FIX });
  await sharePosition(user, FIX);
  await submitWithId(user, 'raisePanic', FIX);
}

describe('DELETE /me', () => {
  it('leaves no personal data of a current or earlier membership in any table or the log', async () => {
    const { apiUrl: baseURL, child } = await startTemporaryServer({ LOG_LEVEL: 'trace' });
    let log = '';
    child.stdout.on('data', (chunk) => (log += chunk));
    const earlierGroup = await createTestGroup({}, createTestHttpClient(baseURL));
    const user = await earlierGroup.addMember('operator');
    const { email } = user.credentials;
    await writePersonalData(user);
    await removeMember(user);
    const { inviteCode } = (await createTestGroup()).group;
    await user.enterGroup('/groups/join', { inviteCode, displayName: PROFILE.displayName });
    await sendPublicRequest('POST', '/auth/password-reset', { email }, { baseURL });
    await writePersonalData(user);
    const values = Object.values({ ...PROFILE, ...FIX, email, id: user.member.userId }).map(String);
    for (const value of values) expect(await findTablesContaining(value), value).not.toEqual([]);

    await user.requestBody('DELETE', '/me');

    await expect.poll(() => log).toContain('"method":"DELETE","path":"/me"');
    for (const value of values) {
      expect(await findTablesContaining(value), value).toEqual([]);
      expect(log).not.toContain(value);
    }
  });

  it('keeps business records and syncs the anonymized records to other members', async () => {
    const { owner, addMember } = await createTestGroup();
    const manager = await addMember('manager');
    await logProduction(manager, (await createStartedJob(owner)).id, 40);
    await submitWithId(manager, 'raisePanic', { lat: 41, lng: 29, accuracyM: 5 });
    const { cursor } = await requestSync(owner);

    await manager.requestBody('DELETE', '/me');

    expect((await requestSync(owner, { cursor })).changes).toMatchObject({
      members: [{ id: manager.member.id, status: 'removed', displayName: null, userId: null }],
      panicEvents: [{ lat: null, lng: null, accuracyM: null }],
    });
    expect(await owner.listRecords('productionLogs')).toMatchObject([
      { qty: 40, memberId: manager.member.id },
    ]);
  });

  it("ends the user's sessions and sockets", async () => {
    const operator = await (await createTestGroup()).addMember('operator');
    const socket = await connectSocket(operator.tokens);

    await operator.requestBody('DELETE', '/me');

    await expect.poll(() => socket.connected).toBe(false);
    await expect(operator.requestBody('GET', '/me')).rejects.toThrow('invalid_token');
  });

  it('deletes the login of a user without a group', async () => {
    const user = await createTestUser();

    await user.requestBody('DELETE', '/me');

    expect(await getSignInStatus(user.credentials)).toBe(401);
  });

  it('deletes the group of an owner whose other members are removed', async () => {
    const { group, owner, addMember } = await createTestGroup();
    await removeMember(await addMember('operator'));

    await owner.requestBody('DELETE', '/me');

    expect(await findTablesContaining(group.id)).toEqual([]);
  });

  it('rejects an owner with other active members and erases nothing', async () => {
    const earlierGroup = await createTestGroup();
    const user = await earlierGroup.addMember('operator');
    const earlierMember = await removeMember(user);
    const { group } = await user.enterGroup('/groups', {
      name: 'Okan Baling',
      displayName: 'Okan',
    });
    await (
      await createTestUser()
    ).enterGroup('/groups/join', { inviteCode: group.inviteCode, displayName: 'Ece' });

    await expect(user.requestBody('DELETE', '/me')).rejects.toThrow('ownership_transfer_required');

    expect(await earlierGroup.owner.getRecord('members', earlierMember.id)).toEqual(earlierMember);
  });
});
