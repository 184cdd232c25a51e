import { getBounds } from '@windrow/domain';
import { expect, it } from 'vitest';

import { cullToViewport } from './map-bounds';

const VIEWPORT = { west: 0, east: 10, south: 0, north: 10 };
const getItemBounds = (lng) => getBounds([[lng, 5]]);

it('removes items outside the viewport', () => {
  expect(cullToViewport([-1, 3, 11], getItemBounds, VIEWPORT)).toEqual([3]);
});

it('keeps the items nearest to the centre in their order when limit is exceeded', () => {
  expect(cullToViewport([1, 6, 9, 5], getItemBounds, VIEWPORT, 2)).toEqual([6, 5]);
});

it('returns at most 300 items by default', () => {
  expect(cullToViewport(Array(5_000).fill(5), getItemBounds, VIEWPORT)).toHaveLength(300);
});
