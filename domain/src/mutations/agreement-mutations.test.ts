import { beforeEach, describe, expect, it } from 'vitest';

import { createAgreement, createParcel } from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('createAgreement', () => {
  it.each([
    [9000, '0.5', '4500.00'],
    [120_000, '0.576', '69120.00'],
    [1, '1.005', '1.01'],
  ])('charges the farmer for %i m² at %s with %s', async (contractedM2, pricePerM2, amount) => {
    const { id, farmerId } = await createAgreement(owner, { contractedM2, pricePerM2 });

    expect(await group.getRecord('agreements', id)).toMatchObject({ amount, currency: 'TRY' });
    expect(await group.listRecords('ledgerEntries')).toMatchObject([
      { kind: 'agreement_charge', partyId: farmerId, refId: id, amount },
    ]);
  });

  it('posts a negative charge when paymentDirection is contractor_pays', async () => {
    const { farmerId } = await createAgreement(owner, { paymentDirection: 'contractor_pays' });

    expect(await group.getBalance(farmerId)).toBe('-4500.00');
  });

  it("rejects another farmer's parcel", async () => {
    const parcel = await createParcel(owner);

    await expectRejection(createAgreement(owner, { parcelIds: [parcel.id] }), 'validation_failed', {
      parcelIds: 'farmer_mismatch',
    });
  });

  it.each([
    { parcelIds: [] },
    { contractedM2: 0 },
    { pricePerM2: '0' },
    { pricePerM2: '0.1234567' },
    { contractedM2: 1e6, pricePerM2: '1000000' },
  ])('rejects %j', async (overrides) => {
    await expectRejection(createAgreement(owner, overrides), 'validation_failed');
  });
});

describe('updateAgreement', () => {
  it('rejects a settlement when another agreement of the season shares a parcel', async () => {
    const { id, farmerId, seasonId, parcelIds } = await createAgreement(owner);
    await createAgreement(owner, { farmerId, seasonId, parcelIds });

    await expectRejection(
      owner.submitMutation('updateAgreement', { id, contractedM2: 10_000, isSettlement: true }),
      'invalid_state',
    );
  });

  it('accepts a settlement when the agreement that shares a parcel is cancelled', async () => {
    const { id, farmerId, seasonId, parcelIds } = await createAgreement(owner);
    const duplicate = await createAgreement(owner, { farmerId, seasonId, parcelIds });
    await owner.submitMutation('cancelAgreement', { id: duplicate.id });

    await owner.submitMutation('updateAgreement', { id, contractedM2: 10_000, isSettlement: true });

    expect(await group.getBalance(farmerId)).toBe('5000.00');
  });

  it('appends the difference with the reason as its note', async () => {
    const { id } = await createAgreement(owner);

    await owner.submitMutation('updateAgreement', { id, pricePerM2: '0.4', reason: 'Discount' });

    expect(await group.listRecords('ledgerEntries')).toMatchObject([
      { amount: '4500.00' },
      { amount: '-900.00', kind: 'agreement_charge', note: 'Discount' },
    ]);
  });

  it('posts nothing when the amount is unchanged', async () => {
    const { id } = await createAgreement(owner);

    await owner.submitMutation('updateAgreement', { id, notes: 'Second cut' });

    expect(await group.listRecords('ledgerEntries')).toHaveLength(1);
  });

  it('moves the charge to a new farmer', async () => {
    const agreement = await createAgreement(owner);
    const { id: parcelId, farmerId } = await createParcel(owner);

    await owner.submitMutation('updateAgreement', {
      id: agreement.id,
      farmerId,
      parcelIds: [parcelId],
    });

    expect(await group.getBalance(agreement.farmerId)).toBe('0.00');
    expect(await group.getBalance(farmerId)).toBe('4500.00');
  });

  it('combines concurrent edits of area and price', async () => {
    const { id, farmerId } = await createAgreement(owner);
    const offlineClient = owner.createOfflineClient();
    await owner.submitMutation('updateAgreement', { id, contractedM2: 10_000 });

    await offlineClient.submitMutation('updateAgreement', { id, pricePerM2: '0.6' });

    expect(await group.getBalance(farmerId)).toBe('6000.00');
  });
});

describe('cancelAgreement', () => {
  it('undoes the charge once when two clients cancel concurrently', async () => {
    const { id } = await createAgreement(owner);

    for (const client of [owner, owner.createOfflineClient()]) {
      await client.submitMutation('cancelAgreement', { id });
    }

    expect(await group.listRecords('ledgerEntries')).toMatchObject([
      { amount: '4500.00' },
      { amount: '-4500.00' },
    ]);
  });

  it.each(['updateAgreement', 'cancelAgreement'])('rejects a later %s', async (name) => {
    const { id } = await createAgreement(owner);
    await owner.submitMutation('cancelAgreement', { id });

    await expectRejection(owner.submitMutation(name, { id }), 'invalid_state');
  });

  it('dates an offline cancellation no earlier than a concurrent correction', async () => {
    const createClientOn = (date) =>
      owner.createOfflineClient({ occurredAt: `${date}T10:00:00.000Z` });
    const { id } = await createAgreement(createClientOn('2026-07-04'));
    const offlineOwner = createClientOn('2026-07-05');
    await createClientOn('2026-07-06').submitMutation('updateAgreement', {
      id,
      contractedM2: 10_000,
    });

    await offlineOwner.submitMutation('cancelAgreement', { id });

    expect(await group.listRecords('ledgerEntries')).toMatchObject([
      { date: '2026-07-04', amount: '4500.00' },
      { date: '2026-07-06', amount: '500.00' },
      { date: '2026-07-06', amount: '-5000.00' },
    ]);
  });
});
