import { DomainError, type GeometryErrorCode } from '../errors';
import type { Polygon } from '../records/record-types';

export const MIN_PARCEL_AREA_M2 = 1;
/** Offsetting by this distance and back closes gaps of up to 1.5 m between neighbours. */
export const MERGE_OFFSET_M = 0.775;
/**
 * The offset back stops 0.1 mm short. Neighbours that share an edge and also enclose other land at a
 * corner would otherwise give rings that touch at that corner, which is not a valid polygon.
 */
export const MERGE_INSET_M = MERGE_OFFSET_M - 0.0001;
/** A union that splits when shrunk by this distance is connected only at a corner. */
export const CORNER_CONTACT_OFFSET_M = 0.1;
/** The longest mitre of an offset corner, as a multiple of the offset distance. */
export const MITRE_LIMIT = 50;

export interface GeometryEngine {
  /** Returns the geodesic area in whole square metres. */
  measureArea(polygon: Polygon): Promise<number>;
  /** Returns `polygon` with closed rings and no repeated vertices, or throws `invalid_geometry`. */
  validatePolygon(polygon: Polygon): Promise<Polygon>;
  /** Returns the union of valid `polygons`, or throws `parcels_not_touching`. */
  mergePolygons(polygons: Polygon[]): Promise<Polygon>;
}

export function createGeometryError(code: GeometryErrorCode): DomainError {
  return new DomainError('invalid_geometry', `geometry: ${code}`, { geometry: code });
}

export function createNotTouchingError(): DomainError {
  return new DomainError('parcels_not_touching', 'polygons are not connected along an edge');
}
