import { expect, it } from 'vitest';

import { buildPolygon } from '@/test/support/builders';

import { mergeTouchingPolygons } from './merge-polygons';
import { measurePolygonArea } from './turf-geometry-engine';

it('merges a square into a 150 m by 100 m rectangle whose edges coincide within rounding error', () => {
  const square = buildPolygon(
    [29.001188562191423, 40.99999999909948],
    [29.001188562191402, 41.00090046448539],
    [29.002377127948733, 41.000900464485404],
    [29.002377127948716, 40.99999999909949],
  );
  const rectangle = buildPolygon(
    [29.00237712794866, 40.999999999099536],
    [29.00237712794866, 41.00090046448536],
    [29.00059428050146, 41.00090046448536],
    [29.00059428050146, 40.999999999099536],
  );

  expect(measurePolygonArea(mergeTouchingPolygons([square, rectangle]))).toBe(15_000);
});
