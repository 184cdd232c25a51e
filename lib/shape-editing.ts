import {
  createLocalProjection,
  type Bounds,
  type PlanarPoint,
  type Polygon,
  type Vertex,
} from '@windrow/domain';

const SNAP_VIEWPORT_RATIO = 0.03;
const MAX_SNAP_DISTANCE_M = 10;

/** The outer ring, then the holes. No ring repeats its first vertex. */
export type Rings = Vertex[][];

export interface VertexIndex {
  ringIndex: number;
  vertexIndex: number;
}

export interface ShapeState {
  rings: Rings;
  selection: VertexIndex | null;
  /** The rings before each edit, oldest first. */
  history: Rings[];
}

export type ShapeAction =
  | { type: 'appendVertex' | 'insertOnNearestEdge' | 'moveSelection'; vertex: Vertex }
  | { type: 'selectVertex'; selection: VertexIndex | null }
  | { type: 'replaceRings'; rings: Rings }
  | { type: 'insertAfterSelection' | 'deleteSelection' | 'undoEdit' };

export function getOpenRings(polygon?: Polygon): Rings {
  return polygon?.coordinates.map((ring) => ring.slice(0, -1)) ?? [[]];
}

export function createShapeState(rings: Rings): ShapeState {
  return { rings, selection: null, history: [] };
}

function commitRings(state: ShapeState, rings: Rings): ShapeState {
  return { rings, selection: null, history: [...state.history, state.rings] };
}

/** A hole that is left with fewer than 3 vertices is removed. */
function spliceVertices(
  state: ShapeState,
  { ringIndex, vertexIndex }: VertexIndex,
  deleteCount: number,
  ...vertices: Vertex[]
): ShapeState {
  const rings = state.rings.map((ring) => [...ring]);
  rings[ringIndex].splice(vertexIndex, deleteCount, ...vertices);
  return commitRings(
    state,
    rings.filter((ring, index) => index === 0 || ring.length >= 3),
  );
}

function insertMidpoint(state: ShapeState, { ringIndex, vertexIndex }: VertexIndex): ShapeState {
  const ring = state.rings[ringIndex];
  const [start, end] = [ring[vertexIndex], ring[(vertexIndex + 1) % ring.length]];
  const selection = { ringIndex, vertexIndex: vertexIndex + 1 };
  const midpoint = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  return { ...spliceVertices(state, selection, 0, midpoint), selection };
}

/** Returns the distance from the projection's origin to the edge from `start` to `end`. */
function measureEdgeDistance(start: PlanarPoint, end: PlanarPoint): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const ratio = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const clampedRatio = Math.min(1, Math.max(0, ratio));
  return Math.hypot(start.x + clampedRatio * deltaX, start.y + clampedRatio * deltaY);
}

function findInsertionIndex(rings: Rings, vertex: Vertex): VertexIndex {
  const { projectVertex } = createLocalProjection(vertex);
  let nearest = { ringIndex: 0, vertexIndex: 0, distanceM: Infinity };
  rings.forEach((ring, ringIndex) =>
    ring.map(projectVertex).forEach((start, index, points) => {
      const distanceM = measureEdgeDistance(start, points[(index + 1) % points.length]);
      if (distanceM < nearest.distanceM) nearest = { ringIndex, vertexIndex: index + 1, distanceM };
    }),
  );
  return nearest;
}

export function reduceShape(state: ShapeState, action: ShapeAction): ShapeState {
  const { rings, selection, history } = state;
  switch (action.type) {
    case 'appendVertex':
      return spliceVertices(
        state,
        { ringIndex: 0, vertexIndex: rings[0].length },
        0,
        action.vertex,
      );
    case 'insertOnNearestEdge':
      return spliceVertices(state, findInsertionIndex(rings, action.vertex), 0, action.vertex);
    case 'selectVertex':
      return { ...state, selection: action.selection };
    case 'moveSelection':
      return selection ? spliceVertices(state, selection, 1, action.vertex) : state;
    case 'insertAfterSelection':
      return selection ? insertMidpoint(state, selection) : state;
    case 'deleteSelection':
      return selection ? spliceVertices(state, selection, 1) : state;
    case 'replaceRings':
      return commitRings(state, action.rings);
    case 'undoEdit':
      return { rings: history.at(-1) ?? rings, selection: null, history: history.slice(0, -1) };
  }
}

/** Returns the nearest vertex of `neighbours` within a tolerance that shrinks with `viewport`, or `vertex`. */
export function snapVertex(
  vertex: Vertex,
  neighbours: { geometry: Polygon }[],
  viewport: Bounds,
): Vertex {
  const { projectVertex } = createLocalProjection(vertex);
  const viewportWidthM = projectVertex([vertex[0] + viewport.east - viewport.west, vertex[1]]).x;
  let nearest = {
    vertex,
    distanceM: Math.min(MAX_SNAP_DISTANCE_M, viewportWidthM * SNAP_VIEWPORT_RATIO),
  };
  for (const candidate of neighbours.flatMap(({ geometry }) => geometry.coordinates.flat())) {
    const { x, y } = projectVertex(candidate);
    const distanceM = Math.hypot(x, y);
    if (distanceM < nearest.distanceM) nearest = { vertex: candidate, distanceM };
  }
  return nearest.vertex;
}
