import { containsPoint } from '@windrow/domain';
import { expect, it } from 'vitest';

import { buildPolygon, buildRectangle } from '@/test/support/builders';

import { getInteriorPoint } from './interior-point';

const HOLE = buildRectangle({ widthM: 60, heightM: 60, eastM: 20, northM: 20 });

it.each([
  ['a diamond with vertices at its middle latitude', buildPolygon([1, 0], [2, 1], [1, 2], [0, 1])],
  ['a U shape', buildPolygon([0, 0], [5, 0], [5, 5], [4, 5], [4, 1], [1, 1], [1, 5], [0, 5])],
  [
    'a polygon with a central hole',
    { type: 'Polygon', coordinates: [...buildRectangle().coordinates, ...HOLE.coordinates] },
  ],
])('returns a point inside %s', (_, polygon) => {
  expect(containsPoint(polygon, getInteriorPoint(polygon))).toBe(true);
});
