import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import { createFarmer, createMachine, createShipment, createStack } from '../support/builders';
import { createTestGroup } from '../support/test-group';
import { API_IMPLEMENTATIONS } from './api-implementations';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

describe.each(API_IMPLEMENTATIONS)('record routes of the $name', ({ createHttpClient }) => {
  let owner, operator, otherOwner;
  beforeAll(async () => {
    const httpClient = createHttpClient();
    const group = await createTestGroup({}, httpClient);
    owner = group.owner;
    operator = await group.addMember('operator');
    otherOwner = (await createTestGroup({}, httpClient)).owner;
  });

  const sendGroupRequest = (user, method, path, body?) =>
    user.sendRequest(method, `${owner.groupPath}/${path}`, body);

  it('creates a record with a generated id and null optional fields', async () => {
    const { status, data } = await sendGroupRequest(owner, 'POST', 'farmers', { name: 'Ali' });

    expect(status).toBe(201);
    expect(data).toMatchObject({ name: 'Ali', phone: null, status: 'active' });
    expect(await owner.getRecord('farmers', data.id)).toEqual(data);
  });

  it('updates only the given fields', async () => {
    const { id } = await createFarmer(owner, { phone: '555' });

    const response = await sendGroupRequest(owner, 'PATCH', `farmers/${id}`, { name: 'Veli' });

    expect(response).toMatchObject({ status: 200, data: { id, name: 'Veli', phone: '555' } });
  });

  it('deletes a record and returns its last state', async () => {
    const farmer = await createFarmer(owner);

    const response = await sendGroupRequest(owner, 'DELETE', `farmers/${farmer.id}`);

    expect(response).toMatchObject({ status: 200, data: farmer });
    await expect(owner.getRecord('farmers', farmer.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('returns the version of a named mutation', async () => {
    const id = randomUUID();

    const { data } = await sendGroupRequest(owner, 'POST', 'mutations/createFarmer', {
      id,
      name: 'Ali',
    });

    expect(data).toEqual({ version: (await owner.getRecord('farmers', id)).version });
  });

  it('lists each record once across pages', async () => {
    const machines = await Promise.all(
      ['A', 'B', 'C', 'D'].map((name) => createMachine(owner, { name })),
    );

    const { data: firstPage } = await sendGroupRequest(owner, 'GET', 'machines?limit=2');
    const { data: lastPage } = await sendGroupRequest(
      owner,
      'GET',
      `machines?limit=2&cursor=${firstPage.nextCursor}`,
    );

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(machines.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each([
    ['GET', 'tractors'],
    ['GET', 'ledgerEntries'],
    ['GET', 'farmers/not-a-uuid'],
    ['PATCH', `farmers/${UNKNOWN_ID}`, { name: 'Ali' }],
    ['DELETE', `ledger-entries/${UNKNOWN_ID}`],
    ['POST', 'mutations/createTractor', {}],
  ])('replies 404 to %s %s', async (method, path, body = undefined) => {
    expect(await sendGroupRequest(owner, method, path, body)).toMatchObject({
      status: 404,
      data: { code: 'not_found' },
    });
  });

  it.each([
    ['a blank name', 'POST', 'farmers', { name: ' ' }, 'name'],
    ['NUL in text', 'POST', 'farmers', { name: 'A\0' }, 'name'],
    ['limit 0', 'GET', 'farmers?limit=0', undefined, 'limit'],
    ['limit 5001', 'GET', 'farmers?limit=5001', undefined, 'limit'],
  ])('replies 422 with a field error to %s', async (_title, method, path, body, field) => {
    expect(await sendGroupRequest(owner, method, path, body)).toMatchObject({
      status: 422,
      data: { code: 'validation_failed', fieldErrors: { [field]: expect.any(String) } },
    });
  });

  it('rolls back every write of a rejected mutation', async () => {
    const source = await createStack(owner, { qty: 50 });
    const id = randomUUID();

    await expect(
      createShipment(owner, { id, source, qty: 60, driverId: operator.member.id }),
    ).rejects.toMatchObject({ code: 'insufficient_stock' });

    expect(await owner.listRecords('shipments')).not.toContainEqual(
      expect.objectContaining({ id }),
    );
    expect(await operator.listRecords('notifications')).toEqual([]);
  });

  it.each([['GET'], ['POST', { name: 'Ali' }]])(
    "rejects %s under another group's path",
    async (method, body = undefined) => {
      expect(await sendGroupRequest(otherOwner, method, 'farmers', body)).toMatchObject({
        status: 403,
        data: { code: 'not_a_member' },
      });
    },
  );

  it.each([['GET'], ['PATCH', { name: 'Veli' }], ['DELETE']])(
    "replies 404 to %s of another group's record id",
    async (method, body = undefined) => {
      const farmer = await createFarmer(otherOwner);

      expect(await sendGroupRequest(owner, method, `farmers/${farmer.id}`, body)).toMatchObject({
        status: 404,
      });
      expect(await otherOwner.getRecord('farmers', farmer.id)).toMatchObject(farmer);
    },
  );

  it.each([
    ['GET', 'ledger-entries'],
    ['GET', 'expenses'],
    ['POST', 'farmers', { name: 'Ali' }],
  ])('denies an operator %s %s', async (method, path, body = undefined) => {
    expect(await sendGroupRequest(operator, method, path, body)).toMatchObject({
      status: 403,
      data: { code: 'permission_denied' },
    });
  });

  it('omits unitPrice for a member without view_finance', async () => {
    const { id } = await createShipment(owner);

    const shipment = await operator.getRecord('shipments', id);

    expect(shipment).not.toHaveProperty('unitPrice');
    expect(await operator.listRecords('shipments')).toContainEqual(shipment);
  });

  it('lists only the notifications of the caller', async () => {
    expect(await owner.listRecords('notifications')).toMatchObject([{ type: 'member_joined' }]);
    expect(await operator.listRecords('notifications')).toEqual([]);
  });
});
