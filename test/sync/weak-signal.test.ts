import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createCustomer } from '../support/builders';
import { createFarmers, createOwnerPhone } from '../support/phone-fixtures';
import { buildProxyResponse, interceptSync, throwTimeout } from '../support/sync-interception';

describe('sync on a weak signal', () => {
  it('halves the batch and page size after a timeout', async () => {
    const { phone } = await createOwnerPhone();
    await phone.session.mutationQueue.submitMutations(
      Array.from({ length: 501 }, () => ({
        name: 'createFarmer',
        input: { id: randomUUID(), name: 'Ali' },
      })),
    );
    const requests = interceptSync(phone, throwTimeout);

    await expect(phone.runSync()).rejects.toThrow('timeout');
    await expect(phone.runSync()).rejects.toThrow('timeout');

    expect(requests.map(({ mutations }) => mutations.length)).toEqual([500, 250]);
    expect(requests.map(({ pageSize }) => pageSize)).toEqual([2000, 1000]);
  });

  it('keeps the page size after failures without a network', async () => {
    const { phone } = await createOwnerPhone();
    const requests = interceptSync(phone);
    phone.device.network.setConnected(false);
    phone.session.startAutoSync();
    await expect(phone.runSync()).rejects.toThrow('Network Error');

    phone.device.network.setConnected(true);
    await phone.runSync();

    expect(requests[0].pageSize).toBe(2000);
  });

  it('sends a smaller batch directly after a 413', async () => {
    const { owner, phone } = await createOwnerPhone();
    await createFarmers(phone, 8);
    const requests = interceptSync(phone, ({ request, sendRequest }) =>
      request.mutations.length > 4 ? buildProxyResponse(413) : sendRequest(),
    );

    await phone.runSync();

    expect(requests.map(({ mutations }) => mutations.length)).toEqual([8, 4, 4]);
    expect(await owner.listRecords('farmers')).toHaveLength(8);
  });

  it('rejects a mutation that gets a 413 on its own and sends the rest', async () => {
    const { owner, phone } = await createOwnerPhone();
    await createCustomer(phone);
    await createFarmers(phone, 2);
    interceptSync(phone, ({ request, sendRequest }) =>
      request.mutations[0]?.name === 'createCustomer' ? buildProxyResponse(413) : sendRequest(),
    );

    await phone.runSync();

    expect(await phone.listOutboxEntries('rejected')).toMatchObject([
      { error: { code: 'payload_too_large' } },
    ]);
    expect(await phone.listRecords('customers')).toEqual([]);
    expect(await owner.listRecords('farmers')).toHaveLength(2);
  });

  it('sends a panic first and alone', async () => {
    const { phone } = await createOwnerPhone();
    await createFarmers(phone, 2);
    await phone.submitMutation('raisePanic', { id: randomUUID() });
    const requests = interceptSync(phone);

    await phone.runSync();

    expect(requests.map(({ mutations }) => mutations.map(({ name }) => name))).toEqual([
      ['raisePanic'],
      ['createFarmer', 'createFarmer'],
    ]);
  });

  it.each([200, 401, 403])(
    'keeps the outbox and the account when a captive portal answers %i',
    async (status) => {
      const { phone } = await createOwnerPhone();
      await createCustomer(phone);
      interceptSync(phone, () => buildProxyResponse(status));

      await expect(phone.runSync()).rejects.toMatchObject({ name: 'ConnectionError' });

      expect(phone.status).toBe('active');
      expect(await phone.listOutboxEntries('pending')).toHaveLength(1);
    },
  );
});
