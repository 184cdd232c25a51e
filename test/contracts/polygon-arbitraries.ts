import { createLocalProjection } from '@windrow/domain';
import fc from 'fast-check';

import { buildPolygon } from '../support/builders';

const RADIANS_PER_DEGREE = Math.PI / 180;

const placementArbitrary = fc.record({
  lng: fc.integer({ min: -170, max: 170 }),
  lat: fc.integer({ min: -55, max: 68 }),
  rotationDegrees: fc.integer({ min: 0, max: 359 }),
});

/** Rotates `points`, given in metres, and moves their origin to (`lng`, `lat`). */
function buildPlacedPolygon({ lng, lat, rotationDegrees }, points: number[][]) {
  const { unprojectPoint } = createLocalProjection([lng, lat]);
  const cos = Math.cos(rotationDegrees * RADIANS_PER_DEGREE);
  const sin = Math.sin(rotationDegrees * RADIANS_PER_DEGREE);
  return buildPolygon(
    ...points.map(([x, y]) => unprojectPoint({ x: x * cos - y * sin, y: x * sin + y * cos })),
  );
}

/** A star-shaped polygon, which is always valid. */
export const fieldArbitrary = fc
  .tuple(
    placementArbitrary,
    fc.array(fc.integer({ min: 20, max: 300 }), { minLength: 3, maxLength: 16 }),
  )
  .map(([placement, radii]) => {
    const angleStep = (2 * Math.PI) / radii.length;
    const points = radii.map((radius, index) => [
      radius * Math.cos(index * angleStep),
      radius * Math.sin(index * angleStep),
    ]);
    return buildPlacedPolygon(placement, points);
  });

/** The grid step is a power of two, so that collinear vertices are exactly collinear. */
export function buildGridVertex([column, row]: number[]) {
  return [29 + column / 4096, 41 + row / 4096];
}

const gridVertexArbitrary = fc.tuple(fc.nat(5), fc.nat(5)).map(buildGridVertex);

/** One or two rings on a coarse grid, where repeated, collinear and touching vertices are common. */
export const gridPolygonArbitrary = fc
  .array(fc.array(gridVertexArbitrary, { minLength: 3, maxLength: 6 }), {
    minLength: 1,
    maxLength: 2,
  })
  .map((coordinates) => ({ type: 'Polygon', coordinates }));

const lengthArbitrary = fc.integer({ min: 30, max: 300 });
const skewArbitrary = fc.integer({ min: -14, max: 14 });
const quadrilateralArbitrary = fc
  .tuple(lengthArbitrary, lengthArbitrary, skewArbitrary, skewArbitrary)
  .map(([width, height, southSkew, northSkew]) => [
    [0, 0],
    [width, southSkew],
    [width, height + northSkew],
    [0, height],
  ]);

/** Two quadrilaterals whose parallel edges overlap, touch or are separated by a gap. */
export const neighbourPairArbitrary = fc
  .record({
    placement: placementArbitrary,
    westPoints: quadrilateralArbitrary,
    eastPoints: quadrilateralArbitrary,
    gapM: fc.constantFrom(-10, -0.3, 0, 0.04, 0.8, 1.5, 1.6, 5),
    shiftM: fc.integer({ min: -150, max: 150 }),
  })
  .map(({ placement, westPoints, eastPoints, gapM, shiftM }) => [
    buildPlacedPolygon(
      placement,
      westPoints.map(([x, y]) => [-x, y]),
    ),
    buildPlacedPolygon(
      placement,
      eastPoints.map(([x, y]) => [x + gapM, y + shiftM]),
    ),
  ]);
