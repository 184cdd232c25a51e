import { beforeEach, describe, expect, it } from 'vitest';

import {
  createAgreement,
  createCustomer,
  createFarmer,
  recordPayment,
  submitWithId,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

const EARLIER = { occurredAt: '2026-07-05T10:00:00.000Z' };
const LATER = { occurredAt: '2026-07-05T11:00:00.000Z' };

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('farmer and customer mutations', () => {
  it.each([
    [0, 1],
    [1, 0],
  ])('keeps both fields and the later name, in order %i, %i', async (...order) => {
    const { id } = await createFarmer(owner);
    const clients = [owner.createOfflineClient(EARLIER), owner.createOfflineClient(LATER)];
    const inputs = [
      { id, name: 'Earlier', phone: '555' },
      { id, name: 'Later', notes: 'Gate code' },
    ];

    for (const index of order) await clients[index].submitMutation('updateFarmer', inputs[index]);

    expect(await group.getRecord('farmers', id)).toMatchObject({
      name: 'Later',
      phone: '555',
      notes: 'Gate code',
    });
  });

  it.each([
    ['has seen the previous edit', { clientId: 'other-client' }],
    ['made the previous edit', { baseVersion: 0 }],
  ])('applies an edit with an earlier occurredAt when its client %s', async (_title, origin) => {
    const { id } = await createCustomer(owner);
    await owner.overrideOrigin(LATER).submitMutation('updateCustomer', { id, name: 'First' });

    await owner
      .overrideOrigin({ ...EARLIER, ...origin })
      .submitMutation('updateCustomer', { id, name: 'Second' });

    expect(await group.getRecord('customers', id)).toMatchObject({ name: 'Second' });
  });

  it('trims a name', async () => {
    const { id } = await createFarmer(owner, { name: ' Ali 🌾 ' });

    expect(await group.getRecord('farmers', id)).toMatchObject({ name: 'Ali 🌾' });
  });

  it('stores a blank phone as null', async () => {
    const { id } = await createFarmer(owner, { phone: ' ' });

    expect(await group.getRecord('farmers', id)).toMatchObject({ phone: null });
  });

  it.each([
    ['required', ' '],
    ['invalid_text', 'A\0'],
    ['invalid_text', 'A\ud800'],
    ['too_long', 'A'.repeat(201)],
  ])('rejects a name with %s', async (code, name) => {
    await expectRejection(createFarmer(owner, { name }), 'validation_failed', { name: code });
  });

  it.each(['createFarmer', 'updateFarmer', 'createCustomer', 'updateCustomer'])(
    'rejects %s with a phone when the member lacks view_contacts',
    async (name) => {
      const manager = await group.addMember('manager', {
        permissions: ['manage_parcels', 'manage_finance', 'view_finance'],
      });

      await expectRejection(
        submitWithId(manager, name, { name: 'Ali', phone: '555' }),
        'permission_denied',
      );
    },
  );

  it('rejects deleteFarmer when the farmer has an agreement', async () => {
    const { farmerId } = await createAgreement(owner);

    await expectRejection(
      owner.submitMutation('deleteFarmer', { id: farmerId }),
      'has_linked_records',
    );
  });

  it('rejects deleteCustomer when the customer has a ledger entry', async () => {
    const { id } = await createCustomer(owner);
    await recordPayment(owner, id);

    await expectRejection(owner.submitMutation('deleteCustomer', { id }), 'has_linked_records');
  });
});
