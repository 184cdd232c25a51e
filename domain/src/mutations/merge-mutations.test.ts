import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildRectangle,
  createAgreement,
  createFarmer,
  createJob,
  createParcel,
  createSeason,
  createStartedJob,
  submitWithId,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

import { calculateAreaVariances } from '../calculations/agreement-calculations';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('mergeParcels', () => {
  let farmerId, parcelIds;
  beforeEach(async () => {
    farmerId = (await createFarmer(owner)).id;
    const west = await createParcel(owner, { farmerId, geometry: buildRectangle({ widthM: 40 }) });
    const east = await createParcel(owner, {
      farmerId,
      geometry: buildRectangle({ widthM: 60, eastM: 40 }),
    });
    parcelIds = [west.id, east.id];
  });

  const mergeParcels = (sourceIds = parcelIds) =>
    submitWithId(owner, 'mergeParcels', { name: 'Merged', parcelIds: sourceIds });

  it('replaces 4,000 and 6,000 m² with one parcel of 10,000 m²', async () => {
    await mergeParcels();

    expect(await group.listRecords('parcels')).toMatchObject([
      { areaM2: 4000, status: 'archived' },
      { areaM2: 6000, status: 'archived' },
      { areaM2: 10_000, status: 'active', source: 'merged', mergedFrom: parcelIds, farmerId },
    ]);
  });

  it('repoints an agreement without duplicates', async () => {
    await createAgreement(owner, { farmerId, parcelIds });

    const { id } = await mergeParcels();

    expect(await group.listRecords('agreements')).toMatchObject([{ parcelIds: [id] }]);
  });

  it('keeps two exact agreements of one season at a variance of 0.0%', async () => {
    const terms = { farmerId, seasonId: (await createSeason(owner)).id };
    await createAgreement(owner, { ...terms, parcelIds: [parcelIds[0]], contractedM2: 4000 });
    await createAgreement(owner, { ...terms, parcelIds: [parcelIds[1]], contractedM2: 6000 });

    await mergeParcels();

    const areas = (await group.listRecords('parcels')).map(({ id, areaM2 }) => [id, areaM2]);
    const variances = calculateAreaVariances(await group.listRecords('agreements'), new Map(areas));
    expect([...variances.values()]).toMatchObject([{ percent: 0 }, { percent: 0 }]);
  });

  it('moves open jobs and leaves closed jobs on their source', async () => {
    const [parcelId] = parcelIds;
    await createStartedJob(owner, { parcelId });
    await owner.submitMutation('cancelJob', { id: (await createJob(owner, { parcelId })).id });

    const { id } = await mergeParcels();

    expect(await group.listRecords('jobs')).toMatchObject([{ parcelId: id }, { parcelId }]);
  });

  it('puts a job created concurrently for a source on the merged parcel', async () => {
    const offlineClient = owner.createOfflineClient();
    const { id } = await mergeParcels();

    await createJob(offlineClient, { parcelId: parcelIds[0] });

    expect(await group.listRecords('jobs')).toMatchObject([{ parcelId: id }]);
  });

  it('rejects a shared corner and archives nothing', async () => {
    const { id } = await createParcel(owner, {
      farmerId,
      geometry: buildRectangle({ eastM: 100, northM: 100 }),
    });

    await expectRejection(mergeParcels([...parcelIds, id]), 'parcels_not_touching');

    expect(await group.listRecords('parcels', { status: 'archived' })).toEqual([]);
  });

  it("rejects another farmer's parcel", async () => {
    const { id } = await createParcel(owner);

    await expectRejection(mergeParcels([...parcelIds, id]), 'validation_failed', {
      parcelIds: 'farmer_mismatch',
    });
  });

  it('rejects one parcel listed twice', async () => {
    await expectRejection(mergeParcels([parcelIds[0], parcelIds[0]]), 'validation_failed');
  });

  it('rejects a second merge of the same sources', async () => {
    await mergeParcels();

    await expectRejection(mergeParcels(), 'invalid_state');
  });

  it('rejects restoring a source', async () => {
    await mergeParcels();

    await expectRejection(
      owner.submitMutation('updateParcel', { id: parcelIds[0], status: 'active' }),
      'invalid_state',
    );
  });

  it("applies an earlier concurrent edit of an agreement's parcels", async () => {
    const { id } = await createAgreement(owner, { farmerId, parcelIds });
    const addedParcel = await createParcel(owner, { farmerId });
    const offlineOwner = owner.createOfflineClient({ occurredAt: '2026-07-05T10:00:00.000Z' });
    const mergedParcel = await mergeParcels();

    await offlineOwner.submitMutation('updateAgreement', {
      id,
      parcelIds: [...parcelIds, addedParcel.id],
    });

    expect((await group.getRecord('agreements', id)).parcelIds).toEqual([
      mergedParcel.id,
      addedParcel.id,
    ]);
  });

  it("applies an earlier concurrent edit of a job's parcel", async () => {
    const { id } = await createJob(owner, { parcelId: parcelIds[0] });
    const { id: parcelId } = await createParcel(owner);
    const offlineOwner = owner.createOfflineClient({ occurredAt: '2026-07-05T10:00:00.000Z' });
    await mergeParcels();

    await offlineOwner.submitMutation('updateJob', { id, parcelId });

    expect(await group.getRecord('jobs', id)).toMatchObject({ parcelId });
  });
});
