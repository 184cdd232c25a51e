import {
  normalizeSearchText,
  polygonSchema,
  RegistryLookupError,
  type Polygon,
} from '@windrow/domain';
import { z } from 'zod';

/** A province, district or neighbourhood. */
export interface AdministrativeArea {
  id: number;
  text: string;
}

/** The words for neighbourhood and village, which addresses include and the registry omits. */
const AREA_TYPE_SUFFIX = / (mahallesi|mahalle|mah|mh|koyu)\.?$/;

const areaListSchema = z.object({
  features: z
    .array(z.object({ properties: z.object({ id: z.coerce.number(), text: z.string() }) }))
    .min(1),
});

const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.array(polygonSchema.shape.coordinates).min(1),
});

const parcelReplySchema = z.union([
  z.object({ geometry: z.union([polygonSchema, multiPolygonSchema]).nullable() }),
  z.object({ Message: z.string() }),
  z.null(),
]);

/** Discards the boundaries, which are most of the reply. */
export function parseAreaList(reply: unknown): AdministrativeArea[] {
  return areaListSchema.parse(reply).features.map(({ properties }) => properties);
}

export function parseParcelPolygon(reply: unknown): Polygon {
  const parcel = parcelReplySchema.parse(reply);
  if (!parcel || 'Message' in parcel) throw new RegistryLookupError('not_found');
  const { geometry } = parcel;
  if (!geometry) throw new RegistryLookupError('superseded');
  if (geometry.type === 'Polygon') return geometry;
  if (geometry.coordinates.length > 1) throw new RegistryLookupError('multiple_parts');
  return { type: 'Polygon', coordinates: geometry.coordinates[0] };
}

/** From strictest to loosest, so that accents decide between names that differ only by them. */
const NAME_NORMALIZERS: ((name: string) => string)[] = [
  (name) => name.normalize().toLocaleLowerCase('tr'),
  normalizeSearchText,
  (name) => normalizeSearchText(name).replace(AREA_TYPE_SUFFIX, '').replaceAll(' ', ''),
];

export function findAreaId(areas: AdministrativeArea[], name: string): number {
  for (const normalizeName of NAME_NORMALIZERS) {
    const matches = areas.filter(({ text }) => normalizeName(text) === normalizeName(name));
    if (matches.length > 1) throw new RegistryLookupError('ambiguous_name');
    if (matches.length === 1) return matches[0].id;
  }
  throw new RegistryLookupError('not_found');
}
