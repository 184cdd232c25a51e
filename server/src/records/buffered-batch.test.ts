import { describe, expect, it } from 'vitest';

import {
  createFarmer,
  createParcel,
  createSeason,
  createShipment,
  createStack,
} from '@/test/support/builders';
import { createOwnerPhone } from '@/test/support/phone-fixtures';

describe('runBufferedBatch', () => {
  it('hides a stored record from the mutations that follow its deletion in the batch', async () => {
    const { owner, phone } = await createOwnerPhone();
    const parcel = await createParcel(owner);
    await phone.runSync();

    await phone.submitMutation('deleteParcel', { id: parcel.id });
    await phone.submitMutation('deleteFarmer', { id: parcel.farmerId });
    await phone.runSync();

    expect(await owner.listRecords('farmers')).toEqual([]);
  });

  it('stores none of the writes that a mutation made before its rejection', async () => {
    const { owner, phone } = await createOwnerPhone();
    const source = await createStack(owner, { qty: 50 });
    await phone.runSync();
    const { id } = await createShipment(owner, { source, qty: 30 });

    await createShipment(phone, { source, qty: 30 });
    await createFarmer(phone);
    await phone.runSync();

    expect(await owner.listRecords('shipments')).toMatchObject([{ id }]);
  });

  it('applies a batch whose combined writes a unique index refuses', async () => {
    const { owner, phone } = await createOwnerPhone();
    const { id: deletedId, productId } = await createSeason(owner);
    await phone.runSync();

    await phone.submitMutation('deleteSeason', { id: deletedId });
    const { id } = await createSeason(phone, { productId });
    await phone.runSync();

    expect(await owner.listRecords('seasons')).toMatchObject([{ id, active: true }]);
  });
});
