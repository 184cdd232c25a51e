import { getBounds, type Bounds, type LatLng, type Polygon, type Vertex } from '@windrow/domain';

import { DEFAULT_MAP_BOUNDS } from '@/constants/map-tokens';

const MARGIN_RATIO = 0.15;
const MIN_MARGIN_DEGREES = 0.0005;

export function convertVertexToLatLng([lng, lat]: Vertex): LatLng {
  return { lat, lng };
}

/** Returns a viewport that shows all of `vertices` with a margin. */
export function getViewportForVertices(vertices: Vertex[]): Bounds {
  if (vertices.length === 0) return DEFAULT_MAP_BOUNDS;
  const { west, south, east, north } = getBounds(vertices);
  const margin = Math.max(MIN_MARGIN_DEGREES, MARGIN_RATIO * Math.max(east - west, north - south));
  return {
    west: Math.max(-180, west - margin),
    south: Math.max(-90, south - margin),
    east: Math.min(180, east + margin),
    north: Math.min(90, north + margin),
  };
}

export function getViewportForPolygons(polygons: Polygon[]): Bounds {
  return getViewportForVertices(polygons.flatMap(({ coordinates }) => coordinates[0]));
}
