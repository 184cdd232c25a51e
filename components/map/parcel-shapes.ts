import { getPolygonBounds, type Bounds, type Polygon } from '@windrow/domain';

import { FILL_ALPHA_HEX, PARCEL_COLORS } from '@/constants/map-tokens';
import { cullToViewport } from '@/lib/map-bounds';
import type { MapParcel } from '@/services/database/queries/parcel-queries';
import type { MapPolygon } from '@/services/map/map-component';

export function buildMapPolygon(id: string, geometry: Polygon, color: string): MapPolygon {
  return {
    id,
    geometry,
    fillColor: `${color}${FILL_ALPHA_HEX}`,
    strokeColor: color,
    strokeWidth: 2,
  };
}

export function buildParcelPolygon({ id, geometry, jobState }: MapParcel): MapPolygon {
  return buildMapPolygon(id, geometry, PARCEL_COLORS[jobState]);
}

/** `cullToViewport` for parcels, map polygons and anything else that has a `geometry`. */
export function cullShapes<Shape extends { geometry: Polygon }>(
  shapes: Shape[],
  viewport: Bounds,
  limit?: number,
): Shape[] {
  return cullToViewport(shapes, ({ geometry }) => getPolygonBounds(geometry), viewport, limit);
}
