import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { earthRadius } from '@turf/helpers';
import { kinks } from '@turf/kinks';

import type { Polygon, Vertex } from '../records/record-types';
import { createGeometryError, MIN_PARCEL_AREA_M2, type GeometryEngine } from './geometry-engine';
import { mergeTouchingPolygons } from './merge-polygons';
import { normalizePolygon } from './normalize-polygon';
import { getBounds, getBoundsCenter } from './polygons';
import { getCurvatureRadii } from './projection';

/** Turf measures on a sphere, which is 0.56% low at 60° N, so its result is scaled to WGS84. */
function measureEllipsoidalArea(polygon: Polygon): number {
  const center = getBoundsCenter(getBounds(polygon.coordinates[0]));
  const { meridional, primeVertical } = getCurvatureRadii(center.lat);
  return (area(polygon) * meridional * primeVertical) / earthRadius ** 2;
}

/** The rings must not cross, so that one vertex decides containment. */
function containsRing(outerRing: Vertex[], innerRing: Vertex[]): boolean {
  return booleanPointInPolygon(innerRing[0], { type: 'Polygon', coordinates: [outerRing] });
}

function hasMisplacedHole({ coordinates: [shell, ...holes] }: Polygon): boolean {
  return holes.some(
    (hole) =>
      !containsRing(shell, hole) ||
      holes.some((other) => other !== hole && containsRing(other, hole)),
  );
}

/** The synchronous form of `GeometryEngine.measureArea`, for live previews. */
export function measurePolygonArea(polygon: Polygon): number {
  return Math.round(measureEllipsoidalArea(polygon));
}

/** The synchronous form of `GeometryEngine.validatePolygon`, for live previews. */
export function validatePolygonShape(input: Polygon): Polygon {
  const polygon = normalizePolygon(input);
  if (kinks(polygon).features.length > 0 || hasMisplacedHole(polygon))
    throw createGeometryError('self_intersection');
  if (measureEllipsoidalArea(polygon) < MIN_PARCEL_AREA_M2)
    throw createGeometryError('area_too_small');
  return polygon;
}

export const turfGeometryEngine: GeometryEngine = {
  measureArea: async (polygon) => measurePolygonArea(polygon),
  validatePolygon: async (polygon) => validatePolygonShape(polygon),
  mergePolygons: async (polygons) => mergeTouchingPolygons(polygons),
};
