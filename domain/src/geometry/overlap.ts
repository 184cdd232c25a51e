import { booleanIntersects } from '@turf/boolean-intersects';
import { FillRule, intersectD } from 'clipper2-ts';

import type { Polygon } from '../records/record-types';
import { MERGE_OFFSET_M } from './geometry-engine';
import { OFFSET_PRECISION, offsetPaths } from './merge-polygons';
import { getPolygonBounds, intersectsBounds } from './polygons';
import { createLocalProjection } from './projection';

/** Reports whether valid polygons share land wider than the 1.5 m that merging treats as survey noise. */
export function hasOverlap(first: Polygon, second: Polygon): boolean {
  if (!intersectsBounds(getPolygonBounds(first), getPolygonBounds(second))) return false;
  if (!booleanIntersects(first, second)) return false;

  const { projectVertex } = createLocalProjection(first.coordinates[0][0]);
  const [firstPaths, secondPaths] = [first, second].map(({ coordinates }) =>
    coordinates.map((ring) => ring.slice(0, -1).map(projectVertex)),
  );
  const intersection = intersectD(firstPaths, secondPaths, FillRule.EvenOdd, OFFSET_PRECISION);
  return offsetPaths(intersection, -MERGE_OFFSET_M).length > 0;
}
