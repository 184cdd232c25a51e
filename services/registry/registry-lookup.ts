import {
  checkPolygonShape,
  getShapeKey,
  polygonSchema,
  registryRefSchema,
  type Parcel,
  type Polygon,
  type RegistryRef,
} from '@windrow/domain';
import { z } from 'zod';

import { getRegistryKey, normalizeRegistryNumber } from '@/lib/registry-refs';

import type { ApiClient } from '../api/api-client';

/** The registry's block number for parcels that lie in no block. */
const NO_BLOCK = '0';

export type RegistryLookup =
  | { status: 'found'; geometry: Polygon }
  | { status: 'duplicate'; parcel: Parcel }
  | { status: 'not_found' };

const digitsSchema = registryRefSchema.shape.parcelNo.regex(/^\d*$/, 'invalid_value');

export const registryFormSchema = registryRefSchema.extend({
  block: z
    .string()
    .overwrite((text) => normalizeRegistryNumber(text) || NO_BLOCK)
    .pipe(digitsSchema),
  parcelNo: z.string().overwrite(normalizeRegistryNumber).pipe(digitsSchema),
});

/** Resolves with undefined after any failure: no match, a refusal, a timeout or no connection. */
async function fetchBoundary(api: ApiClient, params: RegistryRef): Promise<Polygon | undefined> {
  const reply = await api
    .sendRequest({ method: 'GET', url: '/registry/parcel', params })
    .catch(() => null);
  const { data: polygon } = polygonSchema.safeParse(reply);
  return polygon && checkPolygonShape(polygon).polygon;
}

/** A reference that one of `parcels` has causes no request, because the registry has a daily limit. */
export async function lookUpParcel(
  api: ApiClient,
  registryRef: RegistryRef,
  parcels: Parcel[],
): Promise<RegistryLookup> {
  const registryKey = getRegistryKey(registryRef);
  const referenceMatch = parcels.find(
    (parcel) => parcel.registryRef && getRegistryKey(parcel.registryRef) === registryKey,
  );
  if (referenceMatch) return { status: 'duplicate', parcel: referenceMatch };

  const geometry = await fetchBoundary(api, registryRef);
  if (!geometry) return { status: 'not_found' };
  const shapeKey = getShapeKey(geometry);
  const shapeMatch = parcels.find((parcel) => getShapeKey(parcel.geometry) === shapeKey);
  return shapeMatch ? { status: 'duplicate', parcel: shapeMatch } : { status: 'found', geometry };
}
