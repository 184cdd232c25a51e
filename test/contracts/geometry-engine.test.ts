import { createLocalProjection, DomainError, turfGeometryEngine } from '@windrow/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PostgisGeometryEngine } from '@/server/src/records/postgis-geometry-engine';

import { buildPolygon, buildRectangle } from '../support/builders';
import {
  buildGridVertex,
  gridPolygonArbitrary,
  fieldArbitrary,
  neighbourPairArbitrary,
} from './polygon-arbitraries';
import { connectPostgresOrm } from './postgres-orm';

const A = [29, 41];
const B = [29.001, 41];
const C = [29.001, 41.001];
const D = [29, 41.001];

const createPostgisEngine = () => new PostgisGeometryEngine(connectPostgresOrm());

function buildBox([west, south], [east, north]) {
  return buildPolygon([west, south], [east, south], [east, north], [west, north]);
}

/** Builds a square of 10,000 m² with `holes`. */
function buildSquareWithHoles(...holes) {
  return {
    type: 'Polygon',
    coordinates: [buildRectangle(), ...holes].map(({ coordinates }) => coordinates[0]),
  };
}

/** `vertices` lists grid positions as "column,row column,row …". */
function buildGridPolygon(vertices) {
  return buildPolygon(
    ...vertices.split(' ').map((vertex) => buildGridVertex(vertex.split(',').map(Number))),
  );
}

/** Each of `rings` lists metres east and north of `origin` as "x,y x,y …". */
function buildMetricPolygons(origin, rings) {
  const { unprojectPoint } = createLocalProjection(origin);
  const parseVertex = (vertex) => {
    const [x, y] = vertex.split(',').map(Number);
    return unprojectPoint({ x, y });
  };
  return rings.map((ring) => buildPolygon(...ring.split(' ').map(parseVertex)));
}

function buildSquare(sideM, offsetM) {
  return buildRectangle({ widthM: sideM, heightM: sideM, eastM: offsetM, northM: offsetM });
}

async function measureValidArea(engine, polygon) {
  return engine.measureArea(await engine.validatePolygon(polygon));
}

async function measureMergedArea(engine, polygons) {
  return measureValidArea(engine, await engine.mergePolygons(polygons));
}

describe.each([
  { name: 'Turf', createEngine: () => turfGeometryEngine },
  { name: 'PostGIS', createEngine: createPostgisEngine },
])('$name GeometryEngine', ({ createEngine }) => {
  it.each([
    ['ABCD', 9343, buildPolygon(A, B, C, D)],
    ['ABCD with a first edge of 1 µm', 9343, buildPolygon(A, [29 + 1e-11, 41], B, C, D)],
    ['the clockwise DCBA', 9343, buildPolygon(D, C, B, A)],
    ['a box at 60° N', 12_433, buildBox([25, 60], [25.002, 60.001])],
    ['the triangle ABC', 4672, buildPolygon(A, B, C)],
    ['a square with a hole', 9600, buildSquareWithHoles(buildSquare(20, 40))],
  ])('measures %s as %i m²', async (_title, expectedArea, polygon) => {
    expect(await measureValidArea(createEngine(), polygon)).toBe(expectedArea);
  });

  it.each([
    ['a repeated vertex', [A, B, B, C, D, A]],
    ['an open ring', [A, B, C, D]],
    ['altitudes', [A, B, C, D, A].map((vertex) => [...vertex, 120])],
  ])('normalizes %s to ABCD', async (_title, ring) => {
    const polygon = await createEngine().validatePolygon({ type: 'Polygon', coordinates: [ring] });

    expect(polygon).toEqual(buildPolygon(A, B, C, D));
  });

  it.each([
    ['A, B, A', 'too_few_vertices', buildPolygon(A, B, A)],
    ['a polygon without rings', 'too_few_vertices', { type: 'Polygon', coordinates: [] }],
    ['collinear vertices', 'area_too_small', buildPolygon(A, B, [29.002, 41])],
    ['0.81 m²', 'area_too_small', buildSquare(0.9, 0)],
    ['A, C, B, D', 'self_intersection', buildPolygon(A, C, B, D)],
    ['a spike', 'self_intersection', buildPolygon(A, [29.002, 41], B, C, D)],
    ['a retraced edge', 'self_intersection', buildGridPolygon('5,4 2,0 5,0 5,2 5,1')],
    ['a hole outside the shell', 'self_intersection', buildSquareWithHoles(buildSquare(20, 200))],
    [
      'nested holes',
      'self_intersection',
      buildSquareWithHoles(buildSquare(60, 20), buildSquare(20, 40)),
    ],
    [
      'a hole that touches the shell',
      'self_intersection',
      buildSquareWithHoles(buildPolygon(A, [29.0005, 41.0002], [29.0002, 41.0005])),
    ],
    ['latitude 91', 'coordinates_out_of_range', buildBox([29, 90.5], [29.1, 91])],
    [
      '5,001 vertices',
      'too_many_vertices',
      buildPolygon(...Array.from({ length: 5000 }, (_, index) => [29 + index / 1e6, 41]), D),
    ],
  ])('rejects %s with %s', async (_title, reason, polygon) => {
    await expect(createEngine().validatePolygon(polygon)).rejects.toMatchObject({
      code: 'invalid_geometry',
      fieldErrors: { geometry: reason },
    });
  });

  it.each([
    [
      'a gap of 4 cm',
      23_360,
      [buildPolygon(A, [29.003, 41], [29.003, 41.001]), buildPolygon(A, [29.002, 41.000667], D)],
    ],
    [
      'a shared edge',
      10_000,
      [buildRectangle({ widthM: 40 }), buildRectangle({ widthM: 60, eastM: 40 })],
    ],
    ['a gap of 1.5 m', 20_150, [buildRectangle(), buildRectangle({ eastM: 101.5 })]],
    [
      'an overlap and a separate corner contact',
      4957,
      ['3,5 4,2 3,1 3,4 0,1', '3,1 1,5 0,1'].map(buildGridPolygon),
    ],
    [
      'land enclosed at a corner',
      4051,
      ['0,1 2,4 4,3 2,2', '0,1 0,5 4,1 1,3'].map(buildGridPolygon),
    ],
    [
      'sides of 2 km',
      8_000_000,
      [0, -2000].map((eastM) =>
        buildRectangle({ widthM: 2000, heightM: 2000, eastM, northM: -1000 }),
      ),
    ],
    [
      'a narrow gap that ends at a spike',
      7482,
      buildMetricPolygons(
        [-71, 64],
        [
          '14.25,0 37,27 18.75,58 -12,37.25 -11,8 -28.5,0 -59.25,-43 -17.5,-53.5 6,-18.5 5.25,-3.75',
          '106.75,0 44.25,7.5 53.25,45 28.5,28.25 -1.25,39 20.75,3.5 -19.25,-15.25 29,-4 28,-33 57.5,-54.75 69.75,-24',
        ],
      ),
    ],
    ['an overlap', 15_000, [buildRectangle(), buildRectangle({ eastM: 50 })]],
    [
      'a connection through a third',
      30_000,
      [0, 200, 100].map((eastM) => buildRectangle({ eastM })),
    ],
    ['a hole', 19_600, [buildSquareWithHoles(buildSquare(20, 40)), buildRectangle({ eastM: 100 })]],
  ])('merges polygons with %s into %i m²', async (_title, expectedArea, polygons) => {
    expect(await measureMergedArea(createEngine(), polygons)).toBeCloseTo(expectedArea, -1);
  });

  it.each([
    ['only a corner is shared', [buildPolygon(A, B, C, D), buildBox(C, [29.002, 41.002])]],
    [
      'jagged polygons nearly touch at a corner',
      buildMetricPolygons(
        [-90, -15],
        [
          '21.5,0 110,70.5 57.5,126 -8.5,58.5 -33,38 -33,9.5 -67.5,-20 -72.5,-83.5 -2.5,-16 27,-59 52.5,-33.5',
          '235,0 187.5,58 93,55 74.5,-68.5 188.5,-61.5',
        ],
      ),
    ],
    ['the gap is 1.6 m', [buildRectangle(), buildRectangle({ eastM: 101.6 })]],
    ['one of three is disconnected', [0, 100, 300].map((eastM) => buildRectangle({ eastM }))],
    [
      'one lies within the hole of the other',
      [buildSquareWithHoles(buildSquare(60, 20)), buildSquare(20, 40)],
    ],
  ])('rejects a merge when %s', async (_title, polygons) => {
    await expect(createEngine().mergePolygons(polygons)).rejects.toMatchObject({
      code: 'parcels_not_touching',
    });
  });
});

describe('Turf and PostGIS', () => {
  async function getOutcome(measurement: Promise<number>) {
    try {
      return { area: await measurement, reason: null };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { area: 0, reason: error.fieldErrors?.geometry ?? error.code };
    }
  }

  it.each([
    {
      title: 'the area of a field',
      arbitrary: fieldArbitrary,
      measureInput: measureValidArea,
      expectedReasons: [null],
    },
    {
      title: 'validity and its reason',
      arbitrary: gridPolygonArbitrary,
      measureInput: measureValidArea,
      expectedReasons: [null, 'too_few_vertices', 'area_too_small', 'self_intersection'],
    },
    {
      title: 'merge outcome and merged area',
      arbitrary: neighbourPairArbitrary,
      measureInput: measureMergedArea,
      expectedReasons: [null, 'parcels_not_touching'],
    },
  ])('agree on $title', async ({ arbitrary, measureInput, expectedReasons }) => {
    const postgisEngine = createPostgisEngine();
    const observedReasons = new Set();

    await fc.assert(
      fc.asyncProperty(arbitrary, async (input) => {
        const turf = await getOutcome(measureInput(turfGeometryEngine, input));
        const postgis = await getOutcome(measureInput(postgisEngine, input));

        expect(turf.reason).toBe(postgis.reason);
        expect(Math.abs(turf.area - postgis.area)).toBeLessThanOrEqual(3);
        observedReasons.add(turf.reason);
      }),
      { seed: 20260705, numRuns: 400 },
    );

    expect(observedReasons).toEqual(new Set(expectedReasons));
  });
});
