import type { UseQueryResult } from '@tanstack/react-query';
import type { Parcel } from '@windrow/domain';

import {
  activeParcelsQuery,
  exportedParcelsQuery,
  farmerLandQuery,
  parcelDetailQuery,
  parcelJobStatesQuery,
  parcelKeysQuery,
  parcelListQuery,
  type FarmerLand,
  type ParcelDetail,
  type ParcelFilter,
  type ParcelItem,
  type ParcelJobStates,
} from '@/services/database/queries/parcel-queries';
import type { MapFilter } from '@/stores/map-filter-store';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useParcelList(filter: ParcelFilter): LocalList<ParcelItem> {
  return useLocalList(parcelListQuery, filter);
}

export function useExportedParcels(): UseQueryResult<ParcelItem[]> {
  return useLocalQuery(exportedParcelsQuery, null);
}

/** The Map tab stays mounted, so other screens find this result in the cache. */
export function useActiveParcels(): UseQueryResult<Parcel[]> {
  return useLocalQuery(activeParcelsQuery, null);
}

export function useParcelJobStates(filter: MapFilter): UseQueryResult<ParcelJobStates> {
  return useLocalQuery(parcelJobStatesQuery, filter, { keepsPreviousResult: true });
}

export function useParcelDetail(id: string): UseQueryResult<ParcelDetail | null> {
  return useLocalQuery(parcelDetailQuery, id);
}

export function useFarmerLand(farmerId: string): UseQueryResult<FarmerLand> {
  return useLocalQuery(farmerLandQuery, farmerId);
}

export function useParcelKeys(filter: ParcelFilter): UseQueryResult<{ id: string }[]> {
  return useLocalQuery(parcelKeysQuery, filter);
}
