import type { UseQueryResult } from '@tanstack/react-query';
import type { Shipment } from '@windrow/domain';

import {
  shipmentHistoryQuery,
  type ShipmentPosting,
} from '@/services/database/queries/shipment-history-queries';
import {
  lastPriceQuery,
  lastTareQuery,
  recentVehiclesQuery,
  type ShipmentPrice,
  type Vehicle,
} from '@/services/database/queries/shipment-prefill-queries';
import {
  loadedQtyQuery,
  openStackShipmentsQuery,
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

export function useShipmentHistory(id: string): UseQueryResult<ShipmentPosting[]> {
  return useLocalQuery(shipmentHistoryQuery, id);
}

export function useOpenStackShipments(stackId: string): UseQueryResult<ShipmentItem[]> {
  return useLocalQuery(openStackShipmentsQuery, stackId);
}

export function useLoadedQty(sourceId: string): UseQueryResult<number> {
  return useLocalQuery(loadedQtyQuery, sourceId);
}

export function useRecentVehicles(): UseQueryResult<Vehicle[]> {
  return useLocalQuery(recentVehiclesQuery, null);
}

export function useLastPrice(
  customerId: string,
  productId: string,
): UseQueryResult<ShipmentPrice | null> {
  return useLocalQuery(lastPriceQuery, { customerId, productId });
}

export function useLastTare(plate: string): UseQueryResult<Pick<Shipment, 'tareKg'>> {
  return useLocalQuery(lastTareQuery, plate);
}
