import type { AccessRule, StockAdjustmentReason } from '@windrow/domain';

import type { RecordFormParams } from '@/hooks/use-app-navigation';

import type { RouteDefinition } from '../navigation/route-definition';
import { StackDetailScreen } from './stack-detail-screen';
import { StackFormScreen } from './stack-form-screen';
import { StockAdjustmentScreen } from './stock-adjustment-screen';
import { WarehouseDetailScreen } from './warehouse-detail-screen';
import { WarehouseFormScreen } from './warehouse-form-screen';
import { WarehouseListScreen } from './warehouse-list-screen';

export interface StockRouteParams {
  Warehouses: undefined;
  WarehouseDetail: { id: string };
  WarehouseForm: RecordFormParams | undefined;
  StackDetail: { id: string };
  StackForm: (RecordFormParams & { warehouseId?: string; productId?: string }) | undefined;
  StockAdjustment: { stackId: string; reason: StockAdjustmentReason };
}

const READ_ACCESS: AccessRule = ['manage_stock', 'manage_shipments'];
const WRITE_ACCESS: AccessRule = ['manage_stock'];

export const stockRoutes: RouteDefinition[] = [
  {
    name: 'Warehouses',
    component: WarehouseListScreen,
    titleKey: 'stock.warehouses',
    access: READ_ACCESS,
  },
  {
    name: 'WarehouseDetail',
    component: WarehouseDetailScreen,
    titleKey: 'fields.warehouseId',
    access: READ_ACCESS,
  },
  {
    name: 'WarehouseForm',
    component: WarehouseFormScreen,
    titleKey: 'records.add.warehouses',
    editTitleKey: 'records.edit.warehouses',
    access: WRITE_ACCESS,
  },
  {
    name: 'StackDetail',
    component: StackDetailScreen,
    titleKey: 'fields.stackId',
    access: READ_ACCESS,
  },
  {
    name: 'StackForm',
    component: StackFormScreen,
    titleKey: 'records.add.stacks',
    editTitleKey: 'records.edit.stacks',
    access: WRITE_ACCESS,
  },
  {
    name: 'StockAdjustment',
    component: StockAdjustmentScreen,
    titleKey: 'fields.qtyDelta',
    access: WRITE_ACCESS,
  },
];
