import { z } from 'zod';

import type { AccessRule } from '../access/permissions';
import { DomainError } from '../errors';
import { PARCEL_SOURCES } from '../records/enums';
import type { Parcel, Polygon } from '../records/record-types';
import { archivableUpdateShape, idSchema, nameSchema } from '../validation/field-schemas';
import { omitSupersededChanges } from './core/conflicts';
import { defineDeleteMutation } from './core/delete-mutation';
import { defineMutation, type MutationContext } from './core/mutation-definition';
import { hasRecord, insertRecord, requireRecord, writeFields } from './core/record-operations';

const access: AccessRule = ['manage_parcels'];

export const registryRefSchema = z.strictObject({
  province: nameSchema,
  district: nameSchema,
  neighbourhood: nameSchema,
  block: nameSchema,
  parcelNo: nameSchema,
});

/** Checks structure only. `GeometryEngine.validatePolygon` checks the shape. */
export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(z.array(z.number()).min(2).max(4))),
});

export const parcelFieldsSchema = z.strictObject({
  farmerId: idSchema,
  name: nameSchema,
  source: z.enum(PARCEL_SOURCES).exclude(['merged']),
  registryRef: registryRefSchema.nullish(),
  geometry: polygonSchema,
});

export async function measureParcelShape(
  { geometryEngine }: MutationContext,
  polygon: Polygon,
): Promise<Pick<Parcel, 'geometry' | 'areaM2'>> {
  const geometry = await geometryEngine.validatePolygon(polygon);
  return { geometry, areaM2: await geometryEngine.measureArea(geometry) };
}

/** Returns the parcel `id`, or the parcel that has replaced it through one or more merges. */
export async function requireCurrentParcel(
  context: MutationContext,
  id: string,
  inputField: string,
): Promise<Parcel> {
  const parcel = await requireRecord(context, 'parcels', id, inputField);
  if (parcel.status === 'active') return parcel;
  const [successor] = await context.store.findRecords('parcels', { mergedFrom: id }, 1);
  return successor ? requireCurrentParcel(context, successor.id, inputField) : parcel;
}

export const parcelMutations = {
  createParcel: defineMutation({
    access,
    inputSchema: parcelFieldsSchema.extend({ id: idSchema }),
    async handleInput(context, input) {
      await requireRecord(context, 'farmers', input.farmerId, 'farmerId');
      await insertRecord(context, 'parcels', {
        ...input,
        ...(await measureParcelShape(context, input.geometry)),
        registryRef: input.registryRef ?? null,
        mergedFrom: [],
        status: 'active',
      });
    },
  }),

  updateParcel: defineMutation({
    access,
    inputSchema: parcelFieldsSchema.partial().extend(archivableUpdateShape),
    async handleInput(context, { id, ...input }) {
      const parcel = await requireCurrentParcel(context, id, 'id');
      // Restoring or reshaping a merge source would count its land twice.
      if (parcel.id !== id) {
        throw new DomainError('invalid_state', `parcel ${id} is merged into parcel ${parcel.id}`);
      }

      const changes = omitSupersededChanges(context, parcel, input);
      if (changes.farmerId && changes.farmerId !== parcel.farmerId) {
        await requireRecord(context, 'farmers', changes.farmerId, 'farmerId');
        if (await hasRecord(context, 'agreements', { parcelIds: id, cancelledAt: null })) {
          throw new DomainError('has_linked_records', `an agreement references parcel ${id}`, {
            farmerId: 'locked',
          });
        }
      }
      const shape = changes.geometry && (await measureParcelShape(context, changes.geometry));
      await writeFields(context, 'parcels', parcel, { ...changes, ...shape });
    },
  }),

  deleteParcel: defineDeleteMutation('parcels', access),
};
