import {
  getBounds,
  getBoundsCenter,
  getPolygonBounds,
  intersectsBounds,
  type Bounds,
  type LatLng,
  type Polygon,
  type Vertex,
} from '@windrow/domain';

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
  return getViewportForVertices(
    polygons.map(getPolygonBounds).flatMap(({ west, south, east, north }): Vertex[] => [
      [west, south],
      [east, north],
    ]),
  );
}

/** Each polygon and marker is a native view, and the map lags with more than about this many. */
export const MAX_MAP_SHAPES = 300;

/**
 * Returns the `items` in `viewport`, or the `limit` nearest to its centre when there are more. The
 * order of `items` is kept, because Android's map mishandles reordered children.
 */
export function cullToViewport<Item>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds,
  viewport: Bounds,
  limit = MAX_MAP_SHAPES,
): Item[] {
  const visibleItems = items.filter((item) => intersectsBounds(getItemBounds(item), viewport));
  if (visibleItems.length <= limit) return visibleItems;

  const center = getBoundsCenter(viewport);
  return visibleItems
    .map((item, index) => {
      const { lat, lng } = getBoundsCenter(getItemBounds(item));
      return { item, index, distance: Math.hypot(lat - center.lat, lng - center.lng) };
    })
    .sort((first, second) => first.distance - second.distance)
    .slice(0, limit)
    .sort((first, second) => first.index - second.index)
    .map(({ item }) => item);
}
