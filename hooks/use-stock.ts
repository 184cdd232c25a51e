import type { UseQueryResult } from '@tanstack/react-query';

import type { DirectoryFilter } from '@/services/database/queries/record-queries';
import {
  allStacksQuery,
  movementListQuery,
  stackDetailQuery,
  warehouseDetailQuery,
  warehouseListQuery,
  type MovementItem,
  type StackItem,
  type WarehouseItem,
} from '@/services/database/queries/stock-queries';

import { useLocalList, useLocalQuery, type LocalList } from './use-local-query';

export function useWarehouseList(filter: DirectoryFilter): LocalList<WarehouseItem> {
  return useLocalList(warehouseListQuery, filter);
}

export function useWarehouseDetail(id: string): UseQueryResult<WarehouseItem | null> {
  return useLocalQuery(warehouseDetailQuery, id);
}

export function useAllStacks(): UseQueryResult<StackItem[]> {
  return useLocalQuery(allStacksQuery, null);
}

export function useStackDetail(id: string): UseQueryResult<StackItem | null> {
  return useLocalQuery(stackDetailQuery, id);
}

export function useStockMovements(stackId: string): LocalList<MovementItem> {
  return useLocalList(movementListQuery, { stackId });
}
