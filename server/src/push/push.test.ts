import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { sendPublicRequest, syncMutation } from '@/test/support/api-requests';
import { createShipment, createStack, submitWithId } from '@/test/support/builders';
import { listDeviceTokens, listPushes, replayPushes } from '@/test/support/server-gateways';
import { findTablesContaining, startProductionServer } from '@/test/support/server-state';
import { createTestGroup, createTestUser } from '@/test/support/test-group';
import { recordSocketEvents } from '@/test/support/test-socket';

describe('push', () => {
  it('sends a resent panic once to each other member, across two server processes', async () => {
    const { owner, addMember } = await createTestGroup();
    const recipients = [await addMember('manager'), await addMember('operator')];
    const recordings = [
      await recordSocketEvents(recipients[0], 'notification_created'),
      await recordSocketEvents(
        recipients[1],
        'notification_created',
        await startProductionServer(),
      ),
    ];
    const [id, mutationId] = [randomUUID(), randomUUID()];

    await syncMutation(owner, 'raisePanic', { id }, mutationId);
    await syncMutation(owner, 'raisePanic', { id }, mutationId);
    await owner.submitMutation('resolvePanic', { id });

    for (const [index, { member }] of recipients.entries()) {
      await expect
        .poll(() => recordings[index].events)
        .toMatchObject([
          { type: 'panic_raised', refId: id, memberId: member.id },
          { type: 'panic_resolved' },
        ]);
    }
    expect(await listPushes(owner)).not.toContainEqual(expect.objectContaining({ refId: id }));
  });

  it('sends the stored notification, and not again when it is read', async () => {
    const { owner, addMember } = await createTestGroup();
    await addMember('operator');
    const [notification] = await owner.listRecords('notifications');

    await owner.submitMutation('markNotificationsRead', { ids: [notification.id] });

    expect(await listPushes(owner)).toEqual([notification]);
  });

  it('sends nothing for a rejected mutation', async () => {
    const { owner, addMember } = await createTestGroup();
    const operator = await addMember('operator');
    const source = await createStack(owner, { qty: 50 });

    // The handler writes the driver's notification before it checks the stock.
    await expect(
      createShipment(owner, { source, qty: 60, driverId: operator.member.id }),
    ).rejects.toThrow('insufficient_stock');

    expect(await listPushes(operator)).toEqual([]);
  });

  it('replays recorded sends over the socket', async () => {
    const { owner, addMember } = await createTestGroup();
    const manager = await addMember('manager');
    const { events } = await recordSocketEvents(manager, 'notification_created');
    const { id: refId } = await submitWithId(owner, 'raisePanic', {});

    await replayPushes(manager);

    await expect.poll(() => events).toMatchObject([{ refId }, { refId }]);
  });
});

describe('POST /me/devices', () => {
  it('registers the token with the gateway', async () => {
    const deviceToken = randomUUID();

    await (await createTestUser()).requestBody('POST', '/me/devices', { deviceToken });

    expect(await listDeviceTokens()).toContain(deviceToken);
  });

  it('stores the token until the last user who registered it signs out', async () => {
    const users = [await createTestUser(), await createTestUser()];
    const deviceToken = randomUUID();
    for (const user of users) await user.requestBody('POST', '/me/devices', { deviceToken });
    expect(await findTablesContaining(deviceToken)).toEqual(['sessions']);

    await sendPublicRequest('POST', '/auth/signout', {
      refreshToken: users[1].tokens.refreshToken,
    });

    expect(await findTablesContaining(deviceToken)).toEqual([]);
  });
});
