import { createFieldError, DomainError } from '../errors';
import { mergeTouchingPolygons } from '../geometry/merge-polygons';
import { measurePolygonArea, validatePolygonShape } from '../geometry/turf-geometry-engine';
import type { Parcel, Polygon } from '../records/record-types';
import {
  calculateAreaVariances,
  type AgreementArea,
  type AreaVariance,
} from './agreement-calculations';

export interface MergePreview {
  sourceIds: string[];
  sourceAreaM2: number;
  geometry: Polygon;
  areaM2: number;
}

/** Returns the parcel that `mergeParcels` would make of two or more `sources`, or its refusal. */
export function previewMerge(sources: Parcel[]): MergePreview | DomainError {
  if (new Set(sources.map(({ farmerId }) => farmerId)).size > 1) {
    return createFieldError('parcelIds', 'farmer_mismatch');
  }
  try {
    const geometry = validatePolygonShape(
      mergeTouchingPolygons(sources.map((source) => source.geometry)),
    );
    return {
      sourceIds: sources.map(({ id }) => id),
      sourceAreaM2: sources.reduce((total, { areaM2 }) => total + areaM2, 0),
      geometry,
      areaM2: measurePolygonArea(geometry),
    };
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

/** Returns the variance that each of a farmer's `agreements` would have after the merge. */
export function calculateMergedVariances(
  { sourceIds, areaM2 }: MergePreview,
  agreements: AgreementArea[],
  parcels: Pick<Parcel, 'id' | 'areaM2'>[],
): Map<string, AreaVariance> {
  const [mergedId] = sourceIds;
  return calculateAreaVariances(
    agreements.map((agreement) => ({
      ...agreement,
      parcelIds: agreement.parcelIds.map((id) => (sourceIds.includes(id) ? mergedId : id)),
    })),
    new Map(parcels.map((parcel) => [parcel.id, parcel.areaM2])).set(mergedId, areaM2),
  );
}
