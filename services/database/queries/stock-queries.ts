import {
  sumQuantities,
  type Product,
  type Stack,
  type StockMovement,
  type Warehouse,
} from '@windrow/domain';
import { desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { getRecord } from '../record-rows';
import { products, shipments, stacks, stockMovements, warehouses } from '../schema';
import { createDirectoryQuery, type DirectoryFilter } from './record-queries';
import { selectShipmentItems, SHIPMENT_ITEM_TABLES, type ShipmentItem } from './shipment-queries';

export interface StackItem extends Stack {
  warehouseName: string;
  product: Product;
}

export interface WarehouseItem extends Warehouse {
  stacks: StackItem[];
  /** The stock of each product that the warehouse holds. */
  totals: { product: Product; qty: number }[];
}

export interface MovementItem extends StockMovement {
  qtyAfter: number;
  /** Null for an adjustment. */
  shipment: ShipmentItem | null;
}

const STACK_ITEM_TABLES = ['stacks', 'warehouses', 'products'] as const;

/** Returns the matching stacks by name, archived ones last. */
async function selectStackItems(orm: LocalOrm, condition?: SQL): Promise<StackItem[]> {
  const rows = await orm
    .select({ stack: stacks.data, warehouseName: warehouses.name, product: products.data })
    .from(stacks)
    .innerJoin(warehouses, eq(warehouses.id, stacks.warehouseId))
    .innerJoin(products, eq(products.id, stacks.productId))
    .where(condition)
    .orderBy(stacks.status, stacks.sortKey);
  return rows.map(({ stack, ...related }) => ({ ...stack, ...related }));
}

function sumStockByProduct(stackItems: StackItem[]): WarehouseItem['totals'] {
  const totalByProductId = new Map<string, WarehouseItem['totals'][number]>();
  for (const { product, qty } of stackItems) {
    const previousQty = totalByProductId.get(product.id)?.qty ?? 0;
    totalByProductId.set(product.id, { product, qty: sumQuantities([previousQty, qty]) });
  }
  return [...totalByProductId.values()].filter(({ qty }) => qty > 0);
}

async function addStacks(orm: LocalOrm, records: Warehouse[]): Promise<WarehouseItem[]> {
  const warehouseIds = records.map(({ id }) => id);
  const stackItems = await selectStackItems(orm, inArray(stacks.warehouseId, warehouseIds));
  return records.map((warehouse) => {
    const ownStacks = stackItems.filter(({ warehouseId }) => warehouseId === warehouse.id);
    return { ...warehouse, stacks: ownStacks, totals: sumStockByProduct(ownStacks) };
  });
}

export const warehouseListQuery: LocalListQuery<DirectoryFilter, WarehouseItem> = {
  name: 'warehouseList',
  tables: STACK_ITEM_TABLES,
  readResult: async (orm, filter) =>
    addStacks(orm, await createDirectoryQuery('warehouses').readResult(orm, filter)),
};

export const warehouseDetailQuery: LocalQuery<string, WarehouseItem | null> = {
  name: 'warehouseDetail',
  tables: STACK_ITEM_TABLES,
  async readResult(orm, id) {
    const warehouse = await getRecord(orm, 'warehouses', id);
    return warehouse && (await addStacks(orm, [warehouse]))[0];
  },
};

export const allStacksQuery: LocalQuery<null, StackItem[]> = {
  name: 'allStacks',
  tables: STACK_ITEM_TABLES,
  readResult: (orm) => selectStackItems(orm),
};

export const stackDetailQuery: LocalQuery<string, StackItem | null> = {
  name: 'stackDetail',
  tables: STACK_ITEM_TABLES,
  readResult: async (orm, id) => (await selectStackItems(orm, eq(stacks.id, id))).at(0) ?? null,
};

/** A stack's movements, newest first. */
export const movementListQuery: LocalListQuery<{ stackId: string }, MovementItem> = {
  name: 'movementList',
  tables: ['stockMovements', ...SHIPMENT_ITEM_TABLES],
  async readResult(orm, { stackId, limit }) {
    const pageQuery = orm
      .select({ movement: stockMovements.data, refId: stockMovements.refId })
      .from(stockMovements)
      .where(eq(stockMovements.stackId, stackId))
      // Of two movements at one instant the outgoing one counts as later, so no total dips below 0.
      .orderBy(desc(stockMovements.at), stockMovements.qtyDeltaHundredths)
      .limit(limit);
    const page = pageQuery.as('page');
    const refIds = orm.select({ refId: page.refId }).from(page);
    const shipmentItems = await selectShipmentItems(orm, inArray(shipments.id, refIds), limit);
    const shipmentById = new Map(shipmentItems.map((shipment) => [shipment.id, shipment]));

    let qty = (await getRecord(orm, 'stacks', stackId))?.qty ?? 0;
    return (await pageQuery).map(({ movement, refId }) => {
      const qtyAfter = qty;
      qty = sumQuantities([qty, -movement.qtyDelta]);
      return { ...movement, qtyAfter, shipment: shipmentById.get(refId) ?? null };
    });
  },
};
