import type { UseQueryResult } from '@tanstack/react-query';

import {
  shipmentDetailQuery,
  shipmentListQuery,
  type ShipmentFilter,
  type ShipmentItem,
} from '@/services/database/queries/shipment-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useShipmentList(filter: ShipmentFilter): LocalList<ShipmentItem> {
  return useLocalList(shipmentListQuery, filter);
}

export function useShipmentDetail(id: string): UseQueryResult<ShipmentItem | null> {
  return useLocalQuery(shipmentDetailQuery, id);
}
