import { z } from 'zod';

import { isJobOpen } from '../calculations/job-calculations';
import { createFieldError, DomainError } from '../errors';
import { LIMITS } from '../limits';
import type { Parcel } from '../records/record-types';
import { idListSchema, idSchema, nameSchema } from '../validation/field-schemas';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { insertRecord, requireRecords, writeFields } from './core/record-operations';
import { measureParcelShape } from './parcel-mutations';

/**
 * Archives `source` and moves its agreements and open jobs to the parcel `mergedId`. The moves are not
 * recorded in `fieldEdits`, or they would supersede a user's concurrent choice of parcels.
 */
async function replaceParcel(
  context: MutationContext,
  source: Parcel,
  mergedId: string,
): Promise<void> {
  const { store, version } = context;
  await writeFields(context, 'parcels', source, { status: 'archived' });

  for (const agreement of await store.findRecords('agreements', { parcelIds: source.id })) {
    const parcelIds = agreement.parcelIds.map((id) => (id === source.id ? mergedId : id));
    await store.saveRecord('agreements', {
      ...agreement,
      parcelIds: [...new Set(parcelIds)],
      version,
    });
  }
  for (const job of await store.findRecords('jobs', { parcelId: source.id })) {
    if (isJobOpen(job)) await store.saveRecord('jobs', { ...job, parcelId: mergedId, version });
  }
}

export const mergeMutations = {
  mergeParcels: defineMutation({
    access: ['manage_parcels'],
    inputSchema: z.strictObject({
      id: idSchema,
      name: nameSchema,
      parcelIds: idListSchema.min(2).max(LIMITS.parcelsPerMerge),
    }),
    async handleInput(context, { id, name, parcelIds }) {
      const sources = await requireRecords(context, 'parcels', parcelIds, 'parcelIds');
      const { farmerId } = sources[0];
      for (const source of sources) {
        if (source.farmerId !== farmerId) throw createFieldError('parcelIds', 'farmer_mismatch');
        if (source.status === 'archived') {
          throw new DomainError('invalid_state', `parcel ${source.id} is archived`);
        }
      }

      const polygon = await context.geometryEngine.mergePolygons(
        sources.map(({ geometry }) => geometry),
      );
      await insertRecord(context, 'parcels', {
        id,
        name,
        farmerId,
        ...(await measureParcelShape(context, polygon)),
        source: 'merged',
        registryRef: null,
        mergedFrom: parcelIds,
        status: 'active',
      });
      for (const source of sources) await replaceParcel(context, source, id);
    },
  }),
};
