import type { LatLng } from '@windrow/domain';

const MAX_LATITUDE = 85.05;

/** Fractions of the world map's width, east and south of its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectToWorld({ lat, lng }: LatLng): WorldPoint {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}
