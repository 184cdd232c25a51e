import type { Product, Shipment, ShipmentState } from '@windrow/domain';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { buildFilterCondition } from '../record-rows';
import { customers, jobs, parcels, products, shipments, stacks } from '../schema';
import { buildSearchCondition } from '../text-keys';

export interface ShipmentItem extends Shipment {
  sourceName: string;
  destName: string;
  product: Product;
}

export interface ShipmentFilter {
  searchText: string;
  state?: ShipmentState;
  driverId?: string;
}

const SHIPMENT_ITEM_TABLES = [
  'shipments',
  'products',
  'jobs',
  'parcels',
  'stacks',
  'customers',
] as const;

const sourceStacks = alias(stacks, 'source_stacks');
const destStacks = alias(stacks, 'dest_stacks');

/** Returns the matching shipments, newest first. */
async function selectShipmentItems(
  orm: LocalOrm,
  condition: SQL | undefined,
  limit: number,
): Promise<ShipmentItem[]> {
  const rows = await orm
    .select({
      shipment: shipments.data,
      product: products.data,
      sourceName: sql<string>`coalesce(${parcels.name}, ${sourceStacks.name})`,
      destName: sql<string>`coalesce(${customers.name}, ${destStacks.name})`,
    })
    .from(shipments)
    .innerJoin(products, eq(products.id, shipments.productId))
    .leftJoin(jobs, eq(jobs.id, shipments.sourceId))
    .leftJoin(parcels, eq(parcels.id, jobs.parcelId))
    .leftJoin(sourceStacks, eq(sourceStacks.id, shipments.sourceId))
    .leftJoin(customers, eq(customers.id, shipments.destId))
    .leftJoin(destStacks, eq(destStacks.id, shipments.destId))
    .where(condition)
    .orderBy(desc(shipments.loadedAt))
    .limit(limit);
  return rows.map(({ shipment, ...related }) => ({ ...shipment, ...related }));
}

export const shipmentListQuery: LocalListQuery<ShipmentFilter, ShipmentItem> = {
  name: 'shipmentList',
  tables: SHIPMENT_ITEM_TABLES,
  readResult(orm, { searchText, limit, ...filter }) {
    const plateKey = sql`lower(replace(${shipments.data} ->> 'plate', ' ', ''))`;
    const searchKeys = [
      plateKey,
      parcels.searchKey,
      customers.searchKey,
      sourceStacks.searchKey,
      destStacks.searchKey,
    ];
    return selectShipmentItems(
      orm,
      and(
        buildFilterCondition('shipments', filter),
        buildSearchCondition(searchText, ...searchKeys),
      ),
      limit,
    );
  },
};

export const shipmentDetailQuery: LocalQuery<string, ShipmentItem | null> = {
  name: 'shipmentDetail',
  tables: SHIPMENT_ITEM_TABLES,
  readResult: async (orm, id) =>
    (await selectShipmentItems(orm, eq(shipments.id, id), 1)).at(0) ?? null,
};
