import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createFarmer } from '../support/builders';
import { createOperatorPhone, createOwnerPhone } from '../support/phone-fixtures';
import { expireAccessToken } from '../support/server-state';
import { buildProxyResponse, interceptSync } from '../support/sync-interception';
import { startAutoSync } from '../support/sync-status';

function failFirstSync(phone) {
  return interceptSync(phone, ({ index, sendRequest }) =>
    index === 0 ? buildProxyResponse(503) : sendRequest(),
  );
}

describe('automatic sync', () => {
  it('uploads after a write', async () => {
    const { owner, phone } = await createOwnerPhone();
    await startAutoSync(phone);

    const farmer = await createFarmer(phone);

    await expect.poll(() => owner.listRecords('farmers')).toMatchObject([farmer]);
  });

  it('pulls on the group_changed signal', async () => {
    const { owner, phone } = await createOwnerPhone();
    await startAutoSync(phone);

    const farmer = await createFarmer(owner);

    await expect.poll(() => phone.listRecords('farmers')).toMatchObject([farmer]);
  });

  it('connects the socket after refreshing an expired access token', async () => {
    const { phone } = await createOwnerPhone();
    expireAccessToken(phone.device);

    phone.session.startAutoSync();

    await expect.poll(() => phone.session.realtime.socket.connected).toBe(true);
  });

  it('pulls missed changes on reconnect', async () => {
    const { owner, phone } = await createOwnerPhone();
    await startAutoSync(phone);
    phone.device.network.setConnected(false);
    const farmer = await createFarmer(owner);

    phone.device.network.setConnected(true);

    await expect.poll(() => phone.listRecords('farmers')).toMatchObject([farmer]);
  });

  it('retries after a 503 and clears the failure', async () => {
    const { phone } = await createOwnerPhone();
    await startAutoSync(phone);
    const failures = [];
    phone.session.statusStore.subscribe(({ failure }) => failures.push(failure));
    failFirstSync(phone);

    await createFarmer(phone);

    await expect.poll(() => phone.listOutboxEntries('applied')).toHaveLength(1);
    expect(failures).toContain('server');
    expect(failures.at(-1)).toBeNull();
  });

  it('retries a panic after a 503 and alerts each other member once', async () => {
    const { owner, addMember, phone } = await createOperatorPhone();
    const manager = await addMember('manager');
    await startAutoSync(phone);
    failFirstSync(phone);

    await phone.submitMutation('raisePanic', { id: randomUUID() });

    await expect.poll(() => owner.listRecords('panicEvents')).toHaveLength(1);
    for (const user of [owner, manager]) {
      const notifications = await user.listRecords('notifications');
      expect(notifications.filter(({ type }) => type === 'panic_raised')).toHaveLength(1);
    }
  });

  it('shares one run between concurrent requests for a sync', async () => {
    const { phone } = await createOwnerPhone();
    const requests = interceptSync(phone);

    await Promise.all([phone.runSync(), phone.runSync(), phone.runSync()]);

    expect(requests).toHaveLength(1);
  });
});
