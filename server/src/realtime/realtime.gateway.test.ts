import { once } from 'node:events';
import { describe, expect, it } from 'vitest';

import { sendPublicRequest, sharePosition } from '@/test/support/api-requests';
import { createFarmer } from '@/test/support/builders';
import { createFarmers } from '@/test/support/phone-fixtures';
import { resignTokens, startAdditionalServer } from '@/test/support/server-state';
import { createTestGroup, createTestUser } from '@/test/support/test-group';
import { connectSocket, recordSocketEvents } from '@/test/support/test-socket';

async function expectSignalOfNextWrite(socket, owner) {
  const firstSignal = once(socket, 'group_changed');
  const { version } = await owner.getRecord('farmers', (await createFarmer(owner)).id);
  expect(await firstSignal).toEqual([{ version }]);
}

describe('RealtimeGateway', () => {
  it.each([undefined, 'invalid', { sid: 1 }])('refuses the token %j', async (accessToken) => {
    await expect(connectSocket({ accessToken })).rejects.toThrow('invalid_token');
  });

  it('refuses a user without a group', async () => {
    const { tokens } = await createTestUser();

    await expect(connectSocket(tokens)).rejects.toThrow('not_a_member');
  });

  it("signals only the versions of the member's group", async () => {
    const [{ owner }, otherGroup] = await Promise.all([createTestGroup(), createTestGroup()]);
    const { socket, events } = await recordSocketEvents(owner, 'group_changed');

    await createFarmers(otherGroup.owner, 2);

    await expectSignalOfNextWrite(socket, owner);
    expect(events).toHaveLength(1);
  });

  it('signals a write made through another server process', async () => {
    const apiUrl = await startAdditionalServer();
    const { owner } = await createTestGroup();

    const socket = await connectSocket(owner.tokens, apiUrl);

    await expectSignalOfNextWrite(socket, owner);
  });

  it('emits a position that another server process stored', async () => {
    const apiUrl = await startAdditionalServer();
    const { owner } = await createTestGroup();
    const { events } = await recordSocketEvents(owner, 'position_updated', apiUrl);

    await sharePosition(owner, { lat: 41.5 });

    await expect.poll(() => events).toMatchObject([{ memberId: owner.member.id, lat: 41.5 }]);
  });

  it('closes the socket on sign-out', async () => {
    const { tokens } = (await createTestGroup()).owner;
    const socket = await connectSocket(tokens);

    await sendPublicRequest('POST', '/auth/signout', { refreshToken: tokens.refreshToken });

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('closes the socket when its token expires', async () => {
    const { owner } = await createTestGroup();

    const socket = await connectSocket(resignTokens(owner.tokens, { expiresIn: 5 }));

    await expect.poll(() => socket.connected).toBe(false);
  });
});
