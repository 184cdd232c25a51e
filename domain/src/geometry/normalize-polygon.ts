import { LIMITS } from '../limits';
import type { Polygon, Vertex } from '../records/record-types';
import { createGeometryError } from './geometry-engine';
import { getBounds } from './polygons';
import { createLocalProjection } from './projection';

/** No field spans this many degrees, and planar algorithms are wrong for a ring that does. */
const MAX_SPAN_DEGREES = 1;
const COLLINEAR_AREA_TOLERANCE_M2 = 0.001;

function isSameVertex(first: Vertex, second: Vertex): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

function isWithinRange(vertices: Vertex[]): boolean {
  const { west, south, east, north } = getBounds(vertices);
  const isWgs84 = west >= -180 && east <= 180 && south >= -90 && north <= 90;
  return isWgs84 && east - west <= MAX_SPAN_DEGREES && north - south <= MAX_SPAN_DEGREES;
}

function isCollinear(vertices: Vertex[]): boolean {
  const points = vertices.map(createLocalProjection(vertices[0]).projectVertex);
  // The farthest point gives the direction, because the first edge can be micrometres long.
  const direction = points.reduce((farthest, point) =>
    Math.hypot(point.x, point.y) > Math.hypot(farthest.x, farthest.y) ? point : farthest,
  );
  return points.every(
    ({ x, y }) => Math.abs(direction.x * y - direction.y * x) / 2 < COLLINEAR_AREA_TOLERANCE_M2,
  );
}

function normalizeRing(ring: Vertex[]): Vertex[] {
  const vertices = ring
    .filter((vertex, index) => !isSameVertex(vertex, ring[(index + 1) % ring.length]))
    .map(([lng, lat]) => [lng, lat]);
  if (vertices.length < 3) throw createGeometryError('too_few_vertices');
  if (!isWithinRange(vertices)) throw createGeometryError('coordinates_out_of_range');
  if (isCollinear(vertices)) throw createGeometryError('area_too_small');
  return [...vertices, vertices[0]];
}

/**
 * Closes each ring and removes altitudes and repeated vertices. Throws `invalid_geometry` for the
 * faults that need no engine, so that both engines report the same reason for them.
 */
export function normalizePolygon(polygon: Polygon): Polygon {
  const coordinates = polygon.coordinates.map(normalizeRing);
  const vertexCount = coordinates.reduce((count, ring) => count + ring.length - 1, 0);
  if (vertexCount === 0) throw createGeometryError('too_few_vertices');
  if (vertexCount > LIMITS.verticesPerParcel) throw createGeometryError('too_many_vertices');
  return { type: 'Polygon', coordinates };
}
