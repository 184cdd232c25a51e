import { expect, it } from 'vitest';

import { buildRectangle } from '@/test/support/builders';

import { hasOverlap } from './overlap';

it.each([
  ['a shared edge', false, { eastM: 100 }],
  ['a shared corner', false, { eastM: 100, northM: 100 }],
  ['a sliver of 1 m', false, { eastM: 99 }],
  ['a strip of 3 m', true, { eastM: 97 }],
  ['an identical polygon', true, {}],
  ['a contained polygon', true, { eastM: 40, northM: 40, widthM: 10, heightM: 10 }],
])('reports %s as %s', (_relation, expected, options) => {
  expect(hasOverlap(buildRectangle(), buildRectangle(options))).toBe(expected);
});

it('reports no overlap with a polygon that fills a hole', () => {
  const inner = buildRectangle({ eastM: 40, northM: 40, widthM: 10, heightM: 10 });
  const outer = {
    type: 'Polygon',
    coordinates: [...buildRectangle().coordinates, ...inner.coordinates],
  };

  expect(hasOverlap(outer, inner)).toBe(false);
});
