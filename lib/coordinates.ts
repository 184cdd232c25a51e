import type { LatLng } from '@windrow/domain';

const DEGREES = String.raw`(-?\d+[.,]\d+)°?`;
const COORDINATE_PAIR = new RegExp(String.raw`^\(?${DEGREES}[\s,;]+${DEGREES}\)?$`);

/** Parses a latitude and a longitude in decimal degrees, with either decimal mark. */
export function parseCoordinates(text: string): LatLng | null {
  const match = COORDINATE_PAIR.exec(text.trim());
  if (!match) return null;
  const [lat, lng] = match.slice(1).map((degrees) => Number(degrees.replace(',', '.')));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
