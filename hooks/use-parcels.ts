import type { UseQueryResult } from '@tanstack/react-query';

import {
  farmerLandQuery,
  mapParcelsQuery,
  parcelDetailQuery,
  parcelKeysQuery,
  parcelListQuery,
  type FarmerLand,
  type ParcelDetail,
  type ParcelFilter,
  type ParcelItem,
} from '@/services/database/queries/parcel-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useParcelList(filter: ParcelFilter): LocalList<ParcelItem> {
  return useLocalList(parcelListQuery, filter);
}

export function useMapParcels(): UseQueryResult<ParcelItem[]> {
  return useLocalQuery(mapParcelsQuery, null);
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
