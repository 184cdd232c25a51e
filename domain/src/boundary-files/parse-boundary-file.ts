import { z } from 'zod';

import type { GeometryErrorCode } from '../errors';
import { checkPolygonShape } from '../geometry/turf-geometry-engine';
import { LIMITS } from '../limits';
import type { Polygon, RegistryRef } from '../records/record-types';
import { BoundaryFileError, runDecoder } from './boundary-file-error';
import { readFeatureProperties } from './feature-properties';
import { readFeatures } from './read-features';

export interface Boundary {
  name: string | null;
  geometry: Polygon;
  registryRef: RegistryRef | null;
}

export interface SkippedBoundary {
  name: string | null;
  errorCode: GeometryErrorCode | 'missing_geometry' | 'not_a_polygon' | 'invalid_coordinates';
}

export interface BoundaryFile {
  boundaries: Boundary[];
  skipped: SkippedBoundary[];
}

const objectSchema = z.record(z.string(), z.unknown()).catch({});
/** Some programs write coordinates as strings. */
const coordinateSchema = z.union([
  z.number(),
  z
    .string()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);
const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(
    z.array(
      z.tuple([coordinateSchema, coordinateSchema], z.unknown()).transform(([x, y]) => [x, y]),
    ),
  ),
});

/** Returns each polygon of `geometry`, and an error code for each part that is not one. */
function splitGeometry(geometry: unknown): (Polygon | SkippedBoundary['errorCode'])[] {
  const { type, coordinates, geometries } = objectSchema.parse(geometry);
  if (!type) return ['missing_geometry'];
  if (type === 'Polygon') return [polygonSchema.safeParse(geometry).data ?? 'invalid_coordinates'];
  if (type !== 'MultiPolygon' && type !== 'GeometryCollection') return ['not_a_polygon'];

  const parts = type === 'MultiPolygon' ? coordinates : geometries;
  if (!Array.isArray(parts) || parts.length === 0) return ['missing_geometry'];
  return parts.flatMap((part) =>
    splitGeometry(type === 'MultiPolygon' ? { type: 'Polygon', coordinates: part } : part),
  );
}

/** The shapes of the returned boundaries are not yet validated. */
function splitFeatures(features: unknown[]): BoundaryFile {
  const file: BoundaryFile = { boundaries: [], skipped: [] };
  for (const feature of features) {
    const { geometry, properties } = objectSchema.parse(feature);
    const { name, registryRef } = readFeatureProperties(objectSchema.parse(properties));
    for (const part of splitGeometry(geometry)) {
      if (typeof part === 'string') file.skipped.push({ name, errorCode: part });
      else file.boundaries.push({ name, geometry: part, registryRef });
    }
  }
  return file;
}

function hasProjectedCoordinates({ geometry }: Boundary): boolean {
  return geometry.coordinates.flat().some(([x, y]) => Math.abs(x) > 180 || Math.abs(y) > 90);
}

/** Reads a KML, KMZ or GeoJSON file. Throws `BoundaryFileError` when the whole file is unusable. */
export function parseBoundaryFile(bytes: Uint8Array): BoundaryFile {
  const features = readFeatures(bytes);
  if (features.length === 0) throw new BoundaryFileError('no_boundaries', 'file has no features');

  const { boundaries: candidates, skipped } = runDecoder('malformed_file', () =>
    splitFeatures(features),
  );
  if (candidates.length > LIMITS.boundariesPerImport) {
    throw new BoundaryFileError(
      'too_many_boundaries',
      `boundary count ${candidates.length} exceeds ${LIMITS.boundariesPerImport}`,
    );
  }
  if (candidates.length > 0 && candidates.every(hasProjectedCoordinates)) {
    throw new BoundaryFileError(
      'projected_coordinates',
      'coordinates are not degrees; export the file as WGS84',
    );
  }

  const boundaries: Boundary[] = [];
  for (const candidate of candidates) {
    const { polygon, errorCode } = checkPolygonShape(candidate.geometry);
    if (polygon) boundaries.push({ ...candidate, geometry: polygon });
    else skipped.push({ name: candidate.name, errorCode });
  }
  return { boundaries, skipped };
}
