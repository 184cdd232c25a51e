import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { LatLng, Polygon, Vertex } from '../records/record-types';

/** A bounding box in WGS84 degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** `vertices` must not be empty. */
export function getBounds(vertices: Vertex[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  // The Map runs this loop for every vertex, and destructuring is slow without a JIT.
  for (let index = 0; index < vertices.length; index += 1) {
    const lng = vertices[index][0];
    const lat = vertices[index][1];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { west, south, east, north };
}

export function getBoundsCenter({ west, south, east, north }: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function containsPoint(polygon: Polygon, { lat, lng }: LatLng): boolean {
  return booleanPointInPolygon([lng, lat], polygon);
}

const boundsByPolygon = new WeakMap<Polygon, Bounds>();

/** The result is cached, so `polygon` must not be mutated afterwards. */
export function getPolygonBounds(polygon: Polygon): Bounds {
  const bounds = boundsByPolygon.get(polygon) ?? getBounds(polygon.coordinates[0]);
  boundsByPolygon.set(polygon, bounds);
  return bounds;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

/** Returns a key of the vertices at about 0.1 m precision that ignores winding and start vertex. */
export function getShapeKey({ coordinates }: Polygon): string {
  const vertexKeys = coordinates.flat().map(([lng, lat]) => `${lng.toFixed(6)},${lat.toFixed(6)}`);
  return [...new Set(vertexKeys)].sort().join(' ');
}
