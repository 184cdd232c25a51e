import type { Rings } from '@/lib/shape-editing';

import type { LocalDatabase } from '../local-database';
import type { LocalQuery } from '../local-query';
import { getLocalValue, setLocalValue } from '../local-values';

export interface StoredShapeDraft {
  rings: Rings;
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
