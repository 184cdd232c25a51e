import type { Polygon, RegistryRef } from '@windrow/domain';
import type { RegistryGateway, RegistryLookupResult } from '@windrow/server';

const TRIANGLE: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [29, 41],
      [29.001, 41],
      [29.001, 41.001],
      [29, 41],
    ],
  ],
};

/** Finds the parcel numbers 1 to 99 in any block, and no others. */
export class FakeRegistryGateway implements RegistryGateway {
  async findParcel({ parcelNo }: RegistryRef): Promise<RegistryLookupResult> {
    return /^[1-9]\d?$/.test(parcelNo) ? { polygon: TRIANGLE } : { reason: 'not_found' };
  }
}
