import type { RegistryRef } from '@windrow/domain';

import type { Rings } from '@/lib/shape-editing';

import type { LocalDatabase } from '../local-database';
import type { LocalQuery } from '../local-query';
import { getLocalValue, setLocalValue } from '../local-values';

export interface ShapeOrigin {
  source: 'registry' | 'drawn';
  /** A drawn shape has the reference of the lookup that failed before it. */
  registryRef: RegistryRef | null;
}

export interface StoredShapeDraft {
  rings: Rings;
  origin: ShapeOrigin;
  /** `getShapeKey` of the edited parcel. A draft of a shape that has changed since is not restored. */
  baseShapeKey: string | null;
}

function getDraftKey(parcelId = 'new'): string {
  return `shapeDraft:${parcelId}`;
}

export const shapeDraftQuery: LocalQuery<
  { parcelId?: string },
  { draft: StoredShapeDraft | null }
> = {
  name: 'shapeDraft',
  tables: ['localValues'],
  readResult: async (orm, { parcelId }) => ({
    draft: await getLocalValue<StoredShapeDraft>(orm, getDraftKey(parcelId)),
  }),
};

export function saveShapeDraft(
  database: LocalDatabase,
  parcelId: string | undefined,
  draft: StoredShapeDraft | null,
): Promise<void> {
  return database.runWrite((transaction) =>
    setLocalValue(transaction, getDraftKey(parcelId), draft),
  );
}
