import { feature, featureCollection } from '@turf/helpers';
import { union } from '@turf/union';
import { EndType, inflatePathsD, isPositiveD, JoinType, type PathsD } from 'clipper2-ts';

import type { Polygon } from '../records/record-types';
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

export function mergeTouchingPolygons(polygons: Polygon[]): Polygon {
  const geometry = union(featureCollection(polygons.map((polygon) => feature(polygon))))?.geometry;
  if (!geometry) throw createNotTouchingError();

  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const { projectVertex, unprojectPoint } = createLocalProjection(rings[0][0]);
  const unionPaths = rings.map((ring) => ring.slice(0, -1).map(projectVertex));
  const mergedPaths = offsetPaths(offsetPaths(unionPaths, MERGE_OFFSET_M), -MERGE_INSET_M);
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
