import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { earthRadius } from '@turf/helpers';
import { kinks } from '@turf/kinks';

import { DomainError, type GeometryErrorCode } from '../errors';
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

/** Finds an edge that runs back along the previous one. `kinks` ignores parallel edges. */
function hasReversingEdge(ring: Vertex[]): boolean {
  const edges = ring
    .slice(1)
    .map(([lng, lat], index) => [lng - ring[index][0], lat - ring[index][1]]);
  return edges.some(([x, y], index) => {
    const [nextX, nextY] = edges[(index + 1) % edges.length];
    return x * nextY === y * nextX && x * nextX + y * nextY < 0;
  });
}

function hasSelfIntersection(polygon: Polygon): boolean {
  return kinks(polygon).features.length > 0 || polygon.coordinates.some(hasReversingEdge);
}

/** The synchronous form of `GeometryEngine.measureArea`, for live previews. */
export function measurePolygonArea(polygon: Polygon): number {
  return Math.round(measureEllipsoidalArea(polygon));
}

/** The synchronous form of `GeometryEngine.validatePolygon`, for live previews. */
export function validatePolygonShape(input: Polygon): Polygon {
  const polygon = normalizePolygon(input);
  if (hasSelfIntersection(polygon) || hasMisplacedHole(polygon)) {
    throw createGeometryError('self_intersection');
  }
  if (measureEllipsoidalArea(polygon) < MIN_PARCEL_AREA_M2) {
    throw createGeometryError('area_too_small');
  }
  return polygon;
}

export type ShapeCheck =
  | { polygon: Polygon; errorCode?: undefined }
  | { polygon?: undefined; errorCode: GeometryErrorCode };

/** Like `validatePolygonShape`, but returns the reason for a refusal. */
export function checkPolygonShape(input: Polygon): ShapeCheck {
  try {
    return { polygon: validatePolygonShape(input) };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { errorCode: error.fieldErrors?.geometry as GeometryErrorCode };
  }
}

export const turfGeometryEngine: GeometryEngine = {
  measureArea: async (polygon) => measurePolygonArea(polygon),
  validatePolygon: async (polygon) => validatePolygonShape(polygon),
  mergePolygons: async (polygons) => mergeTouchingPolygons(polygons),
};
