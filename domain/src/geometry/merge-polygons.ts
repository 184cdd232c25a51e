import { feature, featureCollection } from '@turf/helpers';
import { union } from '@turf/union';
import {
  EndType,
  FillRule,
  inflatePathsD,
  isPositiveD,
  JoinType,
  unionD,
  type PathsD,
} from 'clipper2-ts';

import type { Polygon, Vertex } from '../records/record-types';
import {
  CORNER_CONTACT_OFFSET_M,
  createNotTouchingError,
  MERGE_INSET_M,
  MERGE_OFFSET_M,
  MITRE_LIMIT,
} from './geometry-engine';
import { createLocalProjection } from './projection';

/** Decimal places of a metre. */
export const OFFSET_PRECISION = 6;

export function offsetPaths(paths: PathsD, distanceM: number): PathsD {
  return inflatePathsD(
    paths,
    distanceM,
    JoinType.Miter,
    EndType.Polygon,
    MITRE_LIMIT,
    OFFSET_PRECISION,
  );
}

/** Clipper winds outer rings positively and holes negatively. */
function countOuterRings(paths: PathsD): number {
  return paths.filter(isPositiveD).length;
}

/** Returns the rings of each part of the union. */
function calculateUnionParts(polygons: Polygon[]): Vertex[][][] {
  try {
    const geometry = union(
      featureCollection(polygons.map((polygon) => feature(polygon))),
    )?.geometry;
    return geometry?.type === 'Polygon' ? [geometry.coordinates] : (geometry?.coordinates ?? []);
  } catch {
    // Turf throws on some edges that coincide within rounding error. Overlapping parts are valid
    // input too, because the outward offset computes their union in integer arithmetic.
    return polygons.map(({ coordinates }) => coordinates);
  }
}

export function mergeTouchingPolygons(polygons: Polygon[]): Polygon {
  const { projectVertex, unprojectPoint } = createLocalProjection(polygons[0].coordinates[0][0]);
  const unionPaths = calculateUnionParts(polygons).flatMap((rings) =>
    rings.map((ring, index) => {
      const path = ring.slice(0, -1).map(projectVertex);
      return isPositiveD(path) === (index === 0) ? path : path.reverse();
    }),
  );
  const closedPaths = offsetPaths(offsetPaths(unionPaths, MERGE_OFFSET_M), -MERGE_INSET_M);
  // At a sharp corner, the inward offset can cut into the sources, so their union is added back.
  const mergedPaths = unionD(closedPaths, unionPaths, FillRule.NonZero, OFFSET_PRECISION);
  const shrunkPaths = offsetPaths(mergedPaths, -CORNER_CONTACT_OFFSET_M);
  if (countOuterRings(mergedPaths) !== 1 || countOuterRings(shrunkPaths) !== 1) {
    throw createNotTouchingError();
  }

  const holes = mergedPaths.filter((path) => !isPositiveD(path));
  return {
    type: 'Polygon',
    coordinates: [...mergedPaths.filter(isPositiveD), ...holes].map((path) =>
      [...path, path[0]].map(unprojectPoint),
    ),
  };
}
