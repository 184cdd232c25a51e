import { SHIPMENT_STATES, type Instant, type Product, type Shipment } from '@windrow/domain';
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { formatPlate } from '@/lib/plates';

import type { LocalOrm } from '../local-database';
import type { LocalListQuery, LocalQuery } from '../local-query';
import { buildFilterCondition, NO_LIMIT } from '../record-rows';
import { customers, jobs, parcels, products, shipments, stacks } from '../schema';
import { buildSearchCondition } from '../text-keys';
import { sumHundredths } from './decimal-sums';

export interface ShipmentItem extends Shipment {
  sourceName: string;
  destName: string;
  product: Product;
}

/** A reversed shipment keeps its `state`, but is listed only as `reversed`. */
export const LISTED_STATES = [...SHIPMENT_STATES, 'reversed'] as const;
export type ListedState = (typeof LISTED_STATES)[number];

export interface ShipmentFilter {
  searchText: string;
  state?: ListedState;
  driverId?: string;
  destId?: string;
  /** Inclusive bounds on the delivery time, or on the loading time before delivery. */
  startAt?: Instant;
  endAt?: Instant;
}

export const SHIPMENT_ITEM_TABLES = [
  'shipments',
  'products',
  'jobs',
  'parcels',
  'stacks',
  'customers',
] as const;

const sourceStacks = alias(stacks, 'source_stacks');
const destStacks = alias(stacks, 'dest_stacks');

export const NOT_VOID_CONDITION = and(
  ne(shipments.state, 'cancelled'),
  isNull(shipments.reversedAt),
);

/** Removes spaces, hyphens and case from `plate`, which defaults to the shipment's own. */
export function buildPlateKey(plate: SQL | string = sql`${shipments.data} ->> 'plate'`): SQL {
  return sql`lower(replace(replace(${plate}, ' ', ''), '-', ''))`;
}

/** Returns the matching shipments, newest first. */
export async function selectShipmentItems(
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
  return rows.map(({ shipment, ...related }) => ({
    ...shipment,
    ...related,
    plate: formatPlate(shipment.plate),
  }));
}

function buildStateCondition(state: ListedState): SQL | undefined {
  return state === 'reversed'
    ? isNotNull(shipments.reversedAt)
    : and(eq(shipments.state, state), isNull(shipments.reversedAt));
}

export const shipmentListQuery: LocalListQuery<ShipmentFilter, ShipmentItem> = {
  name: 'shipmentList',
  tables: SHIPMENT_ITEM_TABLES,
  readResult(orm, { searchText, state, limit, startAt, endAt, ...filter }) {
    const listedAt = sql`coalesce(${shipments.deliveredAt}, ${shipments.loadedAt})`;
    const searchKeys = [
      buildPlateKey(),
      sql`lower(${shipments.data} ->> 'plate')`,
      parcels.searchKey,
      customers.searchKey,
      sourceStacks.searchKey,
      destStacks.searchKey,
    ];
    return selectShipmentItems(
      orm,
      and(
        buildFilterCondition('shipments', filter),
        state && buildStateCondition(state),
        startAt ? gte(listedAt, startAt) : undefined,
        endAt ? lte(listedAt, endAt) : undefined,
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

/** The undelivered shipments that come from or go to a stack. */
export const openStackShipmentsQuery: LocalQuery<string, ShipmentItem[]> = {
  name: 'openStackShipments',
  tables: SHIPMENT_ITEM_TABLES,
  readResult: (orm, stackId) =>
    selectShipmentItems(
      orm,
      and(
        inArray(shipments.state, ['loaded', 'in_transit']),
        NOT_VOID_CONDITION,
        or(eq(shipments.sourceId, stackId), eq(shipments.destId, stackId)),
      ),
      NO_LIMIT,
    ),
};

/** The total quantity that has been loaded from a source. */
export const loadedQtyQuery: LocalQuery<string, number> = {
  name: 'loadedQty',
  tables: ['shipments'],
  async readResult(orm, sourceId) {
    const [{ qty }] = await orm
      .select({ qty: sumHundredths(shipments.qtyHundredths) })
      .from(shipments)
      .where(and(eq(shipments.sourceId, sourceId), NOT_VOID_CONDITION));
    return Number(qty);
  },
};
