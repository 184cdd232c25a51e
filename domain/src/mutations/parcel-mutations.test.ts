import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildPolygon,
  buildRectangle,
  createAgreement,
  createFarmer,
  createJob,
  createParcel,
} from '@/test/support/builders';
import { createInMemoryGroup, expectRejection } from '@/test/support/in-memory-group';

let group, owner;
beforeEach(async () => {
  group = await createInMemoryGroup();
  owner = group.owner;
});

describe('parcel mutations', () => {
  it('measures a square of 100 m as 10,000 m²', async () => {
    const { id } = await createParcel(owner);

    expect(await group.getRecord('parcels', id)).toMatchObject({
      areaM2: 10_000,
      status: 'active',
    });
  });

  it('rejects createParcel when the geometry has 2 vertices', async () => {
    await expectRejection(
      createParcel(owner, { geometry: buildPolygon([29, 41], [29.001, 41]) }),
      'invalid_geometry',
    );
  });

  it('keeps the geometry and area of the later of two concurrent edits', async () => {
    const { id } = await createParcel(owner);
    const earlierClient = owner.createOfflineClient({ occurredAt: '2020-07-05T10:00:00.000Z' });
    const geometry = buildRectangle({ widthM: 50 });

    await owner.submitMutation('updateParcel', { id, geometry });
    await earlierClient.submitMutation('updateParcel', {
      id,
      geometry: buildRectangle({ widthM: 70 }),
    });

    expect(await group.getRecord('parcels', id)).toMatchObject({ geometry, areaM2: 5000 });
  });

  it('rejects a new farmerId while an agreement references the parcel', async () => {
    const [id] = (await createAgreement(owner)).parcelIds;
    const { id: farmerId } = await createFarmer(owner);

    await expectRejection(
      owner.submitMutation('updateParcel', { id, farmerId }),
      'has_linked_records',
    );
  });

  it('rejects deleteParcel when the parcel has a job', async () => {
    const { parcelId } = await createJob(owner);

    await expectRejection(
      owner.submitMutation('deleteParcel', { id: parcelId }),
      'has_linked_records',
    );
  });
});
