import type { Bounds, LatLng } from '@windrow/domain';

import { getViewportForVertices } from '@/lib/map-bounds';

const RADIUS_DEGREES = 0.002;

/** Returns a viewport that is centred on a point and shows the fields around it. */
export function getViewportAroundPoint({ lat, lng }: LatLng): Bounds {
  return getViewportForVertices([
    [lng - RADIUS_DEGREES, lat - RADIUS_DEGREES],
    [lng + RADIUS_DEGREES, lat + RADIUS_DEGREES],
  ]);
}
