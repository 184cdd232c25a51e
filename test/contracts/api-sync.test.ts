import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildMutation, requestSync, updateMemberAccess } from '../support/api-requests';
import {
  createCustomer,
  createDeliveredShipment,
  createExpense,
  createFarmer,
  createShipment,
  createStack,
} from '../support/builders';
import { createTestGroup } from '../support/test-group';
import { API_IMPLEMENTATIONS } from './api-implementations';

function buildMutationWithId(name, fields) {
  return buildMutation(name, { id: randomUUID(), ...fields });
}

describe.each(API_IMPLEMENTATIONS)('POST /sync of the $name', ({ createHttpClient }) => {
  let httpClient, owner, addMember;
  beforeEach(async () => {
    httpClient = createHttpClient();
    ({ owner, addMember } = await createTestGroup({}, httpClient));
  });

  it("returns only the own group's changes after the cursor", async () => {
    await createFarmer(owner);
    const { cursor } = await requestSync(owner);
    const customer = await createCustomer(owner);
    await createCustomer((await createTestGroup({}, httpClient)).owner);

    const reply = await requestSync(owner, { cursor });

    expect(reply.changes).toEqual({ customers: [expect.objectContaining(customer)] });
    expect(reply).toMatchObject({
      hasMore: false,
      isReset: false,
      latestVersion: reply.cursor.version,
    });
  });

  it('posts one ledger entry for a payment that is resent three times', async () => {
    const partyId = (await createCustomer(owner)).id;
    const payment = buildMutationWithId('recordPayment', {
      partyType: 'customer',
      partyId,
      amount: '500',
      date: '2026-07-05',
      method: 'transfer',
    });

    const replies = await Promise.all(
      Array.from({ length: 4 }, () => requestSync(owner, { mutations: [payment] })),
    );

    for (const { results } of replies) {
      expect(results).toEqual([{ id: payment.id, status: 'applied' }]);
    }
    expect(await owner.listRecords('ledgerEntries')).toMatchObject([{ amount: '-500.00' }]);
  });

  it('returns the stored rejection for a resent mutation that would now apply', async () => {
    const update = buildMutationWithId('updateFarmer', { name: 'Veli' });
    await requestSync(owner, { mutations: [update] });
    await createFarmer(owner, { id: update.input.id });

    const { results } = await requestSync(owner, { mutations: [update] });

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'not_found' } }]);
  });

  it.each([
    ['an unknown name', { name: 'createTractor' }],
    ['invalid input', { input: null }],
    ['an invalid createdAt', { createdAt: 'yesterday' }],
  ])('applies the mutation after one with %s', async (_title, overrides) => {
    const mutations = [
      { ...buildMutationWithId('createFarmer', { name: 'Ali' }), ...overrides },
      buildMutationWithId('createFarmer', { name: 'Veli' }),
    ];

    const { results, changes } = await requestSync(owner, { mutations });

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'applied']);
    expect(changes.farmers).toMatchObject([{ name: 'Veli' }]);
  });

  it('pages in version order without splitting a version', async () => {
    const source = await createStack(owner, { qty: 100 });
    const destId = (await createCustomer(owner)).id;
    const { cursor } = await requestSync(owner);
    await createShipment(owner, { source, destId });
    await createFarmer(owner);

    const firstPage = await requestSync(owner, { cursor, pageSize: 1 });
    const lastPage = await requestSync(owner, { cursor: firstPage.cursor, pageSize: 1 });

    expect(Object.keys(firstPage.changes).sort()).toEqual([
      'shipments',
      'stacks',
      'stockMovements',
    ]);
    expect(Object.keys(lastPage.changes)).toEqual(['farmers']);
    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  });

  it('returns a tombstone for a deleted record', async () => {
    const { id } = await createFarmer(owner);
    const { cursor } = await requestSync(owner);

    const { changes, deletions } = await requestSync(owner, {
      cursor,
      mutations: [buildMutationWithId('deleteFarmer', { id })],
    });

    expect({ changes, deletions }).toEqual({ changes: {}, deletions: { farmers: [id] } });
  });

  it('omits the tombstone of a recreated record', async () => {
    const farmer = await createFarmer(owner);
    const mutations = [
      buildMutationWithId('deleteFarmer', { id: farmer.id }),
      buildMutationWithId('createFarmer', farmer),
    ];

    const { changes, deletions } = await requestSync(owner, { mutations });

    expect(changes.farmers).toMatchObject([farmer]);
    expect(deletions).toEqual({});
  });

  it('sends an operator no price, finance record, finance tombstone or invite code', async () => {
    await createDeliveredShipment(owner);
    await owner.submitMutation('deleteExpense', { id: (await createExpense(owner)).id });

    const reply = await requestSync(await addMember('operator'));

    expect(reply.changes.shipments).toHaveLength(1);
    expect(JSON.stringify(reply)).not.toMatch(/unitPrice|ledgerEntries|expenses|inviteCode/);
  });

  it.each([
    [true, ['view_contacts']],
    [false, ['view_contacts', 'view_finance']],
  ])("replies isReset %s after a manager's permissions become %j", async (isReset, permissions) => {
    const manager = await addMember('manager');
    const { cursor } = await requestSync(manager);
    await updateMemberAccess(owner, manager, { permissions });

    const reply = await requestSync(manager, { cursor });

    expect(reply.isReset).toBe(isReset);
    expect('groups' in reply.changes).toBe(isReset);
  });

  it("resets when the cursor is ahead of the group's version", async () => {
    const { cursor, changes } = await requestSync(owner);

    const reply = await requestSync(owner, { cursor: { ...cursor, version: cursor.version + 1 } });

    expect(reply).toMatchObject({ isReset: true, changes, cursor });
  });

  it("resets when the request's mutations raise the group's version past the cursor", async () => {
    const { cursor, changes } = await requestSync(owner);

    const reply = await requestSync(owner, {
      cursor: { ...cursor, version: cursor.version + 1 },
      mutations: ['Ali', 'Veli'].map((name) => buildMutationWithId('createFarmer', { name })),
    });

    expect(reply).toMatchObject({ isReset: true, changes });
  });

  it('omits the reason of a shipment correction without view_finance', async () => {
    const operator = await addMember('operator');
    const source = await createStack(owner, { qty: 100 });
    const { id } = await createDeliveredShipment(owner, { source });
    await owner.submitMutation('updateShipment', { id, qty: 90, reason: 'Sold 90 at 20 lira' });

    const { changes } = await requestSync(operator);

    expect(changes.stockMovements).toHaveLength(3);
    expect(JSON.stringify(changes)).not.toContain('20 lira');
  });

  it('applies no mutation on a reset when deferOnReset is set', async () => {
    const reply = await requestSync(owner, {
      cursor: { version: 1, accessScope: 'obsolete' },
      deferOnReset: true,
      mutations: [buildMutationWithId('createFarmer', { name: 'Ali' })],
    });

    expect(reply).toMatchObject({ isReset: true, results: [] });
    expect(await owner.listRecords('farmers')).toEqual([]);
  });

  it('rejects a request made for another membership', async () => {
    await expect(requestSync(owner, { memberId: randomUUID() })).rejects.toMatchObject({
      code: 'not_a_member',
    });
  });

  it('rejects a request with 501 mutations', async () => {
    const mutations = Array.from({ length: 501 }, () => buildMutationWithId('raisePanic', {}));

    await expect(requestSync(owner, { mutations })).rejects.toMatchObject({
      code: 'validation_failed',
    });
  });
});
