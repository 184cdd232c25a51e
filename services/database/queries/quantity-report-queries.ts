// Quantities are returned as decimal strings, so that reports sum them exactly.
import type { CalendarDate, Instant, ProductUnit, Season } from '@windrow/domain';
import { and, between, count, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { LocalOrm } from '../local-database';
import {
  farmers,
  jobs,
  machines,
  members,
  parcels,
  productionLogs,
  products,
  seasons,
  shipments,
  stacks,
  stockMovements,
  warehouses,
} from '../schema';
import { sumHundredths } from './decimal-sums';

export interface ProductFields {
  productId: string;
  productName: string;
  unit: ProductUnit;
}

export type ReportSeason = Season & ProductFields;

/** The records that a report covers. Every bound is inclusive. */
export interface ReportScope {
  /** Null covers every season and the records that have none. */
  season: ReportSeason | null;
  startDate: CalendarDate;
  endDate: CalendarDate;
  startAt: Instant;
  endAt: Instant;
}

export const PRODUCT_FIELDS = {
  productId: products.id,
  productName: products.name,
  unit: sql<ProductUnit>`${products.data} ->> 'unit'`,
};

export function buildSeasonCondition(
  seasonId: SQLWrapper,
  { season }: ReportScope,
): SQL | undefined {
  return season ? eq(seasonId, season.id) : undefined;
}

/** Returns every season, earliest first. */
export async function selectReportSeasons(orm: LocalOrm): Promise<ReportSeason[]> {
  const rows = await orm
    .select({ season: seasons.data, ...PRODUCT_FIELDS })
    .from(seasons)
    .innerJoin(products, eq(products.id, seasons.productId))
    .orderBy(sql`${seasons.data} ->> 'start'`, seasons.sortKey);
  return rows.map(({ season, ...product }) => ({ ...season, ...product }));
}

export interface ReportParcel {
  id: string;
  name: string;
  farmerName: string;
  areaM2: number;
  mergedFrom: string[];
}

/** Returns every parcel by id, without its geometry. */
export async function selectReportParcels(orm: LocalOrm): Promise<Record<string, ReportParcel>> {
  const rows = await orm
    .select({
      id: parcels.id,
      name: parcels.name,
      farmerName: farmers.name,
      areaM2: parcels.areaM2,
      mergedFrom: sql`${parcels.data} -> 'mergedFrom'`.mapWith((json): string[] =>
        JSON.parse(json),
      ),
    })
    .from(parcels)
    .innerJoin(farmers, eq(farmers.id, parcels.farmerId));
  return Object.fromEntries(rows.map((parcel) => [parcel.id, parcel]));
}

/** A log on a cancelled job counts until it is voided, because its bales exist. */
function buildLogCondition(scope: ReportScope): SQL | undefined {
  return and(
    isNull(productionLogs.voidedAt),
    between(productionLogs.loggedAt, scope.startAt, scope.endAt),
    buildSeasonCondition(jobs.seasonId, scope),
  );
}

export interface ParcelProduction extends ProductFields {
  parcelId: string;
  seasonId: string;
  seasonName: string;
  qty: string;
}

export function selectParcelProduction(
  orm: LocalOrm,
  scope: ReportScope,
): Promise<ParcelProduction[]> {
  return orm
    .select({
      ...PRODUCT_FIELDS,
      parcelId: jobs.parcelId,
      seasonId: jobs.seasonId,
      seasonName: seasons.name,
      qty: sumHundredths(productionLogs.qtyHundredths),
    })
    .from(productionLogs)
    .innerJoin(jobs, eq(jobs.id, productionLogs.jobId))
    .innerJoin(seasons, eq(seasons.id, jobs.seasonId))
    .innerJoin(products, eq(products.id, jobs.productId))
    .where(buildLogCondition(scope))
    .groupBy(jobs.parcelId, jobs.seasonId);
}

export type OutputSource = 'operator' | 'machine';

export interface SourceOutput extends ProductFields {
  /** Null for logs without a machine. */
  sourceId: string | null;
  /** Also null for a member whose account is deleted. */
  name: string | null;
  logCount: string;
  qty: string;
}

export function selectOutput(
  orm: LocalOrm,
  scope: ReportScope,
  source: OutputSource,
): Promise<SourceOutput[]> {
  const { sourceId, name } = {
    operator: { sourceId: members.id, name: sql<string | null>`${members.data} ->> 'displayName'` },
    machine: { sourceId: machines.id, name: machines.name },
  }[source];
  return orm
    .select({
      ...PRODUCT_FIELDS,
      sourceId,
      name,
      logCount: count().mapWith(String),
      qty: sumHundredths(productionLogs.qtyHundredths),
    })
    .from(productionLogs)
    .innerJoin(jobs, eq(jobs.id, productionLogs.jobId))
    .innerJoin(products, eq(products.id, jobs.productId))
    .leftJoin(members, eq(members.id, sql`${productionLogs.data} ->> 'memberId'`))
    .leftJoin(machines, eq(machines.id, sql`${productionLogs.data} ->> 'machineId'`))
    .where(buildLogCondition(scope))
    .groupBy(sourceId, products.id);
}

export interface StackTurnover extends ProductFields {
  id: string;
  name: string;
  warehouseName: string;
  openingQty: string;
  inQty: string;
  outQty: string;
  closingQty: string;
}

/**
 * Nets the movements of each shipment in each stack, and dates the net at loading or delivery. A void
 * shipment nets to zero, and a correction changes the quantity of the shipment that it corrects.
 */
export function selectStackTurnover(
  orm: LocalOrm,
  { startAt, endAt }: ReportScope,
): Promise<StackTurnover[]> {
  const changes = orm
    .select({
      stackId: stockMovements.stackId,
      refId: stockMovements.refId,
      netQty: sql`sum(${stockMovements.qtyDeltaHundredths})`.as('net_qty'),
      firstAt: sql`min(${stockMovements.at})`.as('first_at'),
    })
    .from(stockMovements)
    .groupBy(stockMovements.stackId, stockMovements.refId)
    .as('changes');
  const { netQty, firstAt } = changes;
  const changedAt = sql`coalesce(iif(${netQty} > 0, ${shipments.deliveredAt}, ${shipments.loadedAt}), ${firstAt})`;
  const isInRange = between(changedAt, startAt, endAt);
  return orm
    .select({
      ...PRODUCT_FIELDS,
      id: stacks.id,
      name: stacks.name,
      warehouseName: warehouses.name,
      openingQty: sumHundredths(sql`iif(${changedAt} < ${startAt}, ${netQty}, 0)`),
      inQty: sumHundredths(sql`iif(${isInRange}, max(${netQty}, 0), 0)`),
      outQty: sumHundredths(sql`iif(${isInRange}, max(-${netQty}, 0), 0)`),
      closingQty: sumHundredths(sql`iif(${changedAt} <= ${endAt}, ${netQty}, 0)`),
    })
    .from(changes)
    .innerJoin(stacks, eq(stacks.id, changes.stackId))
    .innerJoin(warehouses, eq(warehouses.id, stacks.warehouseId))
    .innerJoin(products, eq(products.id, stacks.productId))
    .leftJoin(shipments, eq(shipments.id, changes.refId))
    .groupBy(stacks.id);
}
