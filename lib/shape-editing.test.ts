import { expect, it } from 'vitest';

import { buildPolygon } from '@/test/support/builders';

import { createShapeState, reduceShape, snapVertex } from './shape-editing';

const A = [29, 41];
const B = [29.5, 41];
const C = [29.5, 41.5];
const D = [29, 41.5];
const HOLE = [
  [29.3, 41.1],
  [29.4, 41.1],
  [29.4, 41.2],
];
const RINGS = [[A, B, C], HOLE];
const SELECT_B = { type: 'selectVertex', selection: { ringIndex: 0, vertexIndex: 1 } };
const EDITS = [
  [{ type: 'appendVertex', vertex: D }, [A, B, C, D]],
  [{ type: 'insertOnNearestEdge', vertex: [29.2, 40.9] }, [A, [29.2, 40.9], B, C]],
  [{ type: 'moveSelection', vertex: [29.6, 41] }, [A, [29.6, 41], C]],
  [{ type: 'insertAfterSelection' }, [A, B, [29.5, 41.25], C]],
  [{ type: 'deleteSelection' }, [A, C]],
  [{ type: 'replaceRings', rings: [[A, B, D], HOLE] }, [A, B, D]],
].map(([action, expected]) => ({ action, expected }));

function applyActions(...actions) {
  return actions.reduce(reduceShape, createShapeState(RINGS));
}

it.each(EDITS)('applies $action.type and keeps the hole', ({ action, expected }) => {
  expect(applyActions(SELECT_B, action).rings).toEqual([expected, HOLE]);
});

it.each(EDITS)('undoes $action.type', ({ action }) => {
  expect(applyActions(SELECT_B, action, { type: 'undoEdit' }).rings).toEqual([[A, B, C], HOLE]);
});

it('selects an inserted vertex', () => {
  expect(applyActions(SELECT_B, { type: 'insertAfterSelection' }).selection).toEqual({
    ringIndex: 0,
    vertexIndex: 2,
  });
});

it('removes a hole that is left with two vertices', () => {
  const selection = { ringIndex: 1, vertexIndex: 0 };

  expect(
    applyActions({ type: 'selectVertex', selection }, { type: 'deleteSelection' }).rings,
  ).toEqual([[A, B, C]]);
});

it.each([
  ['snaps 4 m in a viewport of 340 m', [29.00005, 41], 0.004, A],
  ['does not snap 4 m in a viewport of 34 m', [29.00005, 41], 0.0004, [29.00005, 41]],
  ['does not snap 17 m in any viewport', [29.0002, 41], 10, [29.0002, 41]],
])('%s', (_title, vertex, widthDegrees, expected) => {
  const viewport = { west: 29, east: 29 + widthDegrees, south: 41, north: 41.004 };

  expect(snapVertex(vertex, [{ geometry: buildPolygon(A, B, C) }], viewport)).toEqual(expected);
});
