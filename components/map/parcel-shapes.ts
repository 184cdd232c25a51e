import { getPolygonBounds, type Bounds, type Parcel, type Polygon } from '@windrow/domain';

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

/** A parcel as a landmark, without its job state. */
export function buildLandmarkPolygon({ id, geometry }: Parcel): MapPolygon {
  return buildMapPolygon(id, geometry, PARCEL_COLORS.none);
}

/** `cullToViewport` for parcels, map polygons and anything else that has a `geometry`. */
export function cullShapes<Shape extends { geometry: Polygon }>(
  shapes: Shape[],
  viewport: Bounds,
  limit?: number,
): Shape[] {
  return cullToViewport(shapes, ({ geometry }) => getPolygonBounds(geometry), viewport, limit);
}
