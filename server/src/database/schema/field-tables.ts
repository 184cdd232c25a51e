import {
  JOB_STATES,
  PARCEL_SOURCES,
  PAYMENT_DIRECTIONS,
  PRODUCT_UNITS,
  type RegistryRef,
} from '@windrow/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  archivableColumns,
  defineRecordKeys,
  defineReference,
  instant,
  money,
  polygon,
  quantity,
  recordColumns,
} from './columns';
import { machines, members } from './group-tables';

export const products = pgTable(
  'products',
  { ...archivableColumns, unit: text({ enum: PRODUCT_UNITS }).notNull() },
  defineRecordKeys,
);

export const seasons = pgTable(
  'seasons',
  {
    ...archivableColumns,
    productId: uuid().notNull(),
    start: date().notNull(),
    end: date().notNull(),
    active: boolean().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.productId, products),
    uniqueIndex('seasons_one_active_per_product')
      .on(table.groupId, table.productId)
      .where(sql`active`),
    check('seasons_ordered_dates', sql`"start" <= "end"`),
  ],
);

export const farmers = pgTable(
  'farmers',
  { ...archivableColumns, phone: text(), notes: text() },
  defineRecordKeys,
);

export const parcels = pgTable(
  'parcels',
  {
    ...archivableColumns,
    farmerId: uuid().notNull(),
    source: text({ enum: PARCEL_SOURCES }).notNull(),
    registryRef: jsonb().$type<RegistryRef>(),
    geometry: polygon().notNull(),
    areaM2: bigint({ mode: 'number' }).notNull(),
    mergedFrom: uuid().array().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.farmerId, farmers),
    index().using('gin', table.mergedFrom),
    check('parcels_valid_geometry', sql`ST_IsValid(geometry)`),
  ],
);

export const agreements = pgTable(
  'agreements',
  {
    ...recordColumns,
    farmerId: uuid().notNull(),
    seasonId: uuid().notNull(),
    parcelIds: uuid().array().notNull(),
    contractedM2: quantity().notNull(),
    pricePerM2: numeric().notNull(),
    amount: money().notNull(),
    currency: text().notNull(),
    paymentDirection: text({ enum: PAYMENT_DIRECTIONS }).notNull(),
    notes: text(),
    createdAt: instant().notNull(),
    cancelledAt: instant(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.farmerId, farmers),
    ...defineReference(table, table.seasonId, seasons),
    index().using('gin', table.parcelIds),
  ],
);

export const jobs = pgTable(
  'jobs',
  {
    ...recordColumns,
    parcelId: uuid().notNull(),
    seasonId: uuid().notNull(),
    productId: uuid().notNull(),
    machineIds: uuid().array().notNull(),
    operatorIds: uuid().array().notNull(),
    formerOperatorIds: uuid().array().notNull(),
    state: text({ enum: JOB_STATES }).notNull(),
    producedQty: quantity().notNull(),
    plannedDate: date(),
    createdAt: instant().notNull(),
    startedAt: instant(),
    finishedAt: instant(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.parcelId, parcels),
    ...defineReference(table, table.seasonId, seasons),
    ...defineReference(table, table.productId, products),
    check('jobs_nonnegative_produced_qty', sql`produced_qty >= 0`),
  ],
);

export const productionLogs = pgTable(
  'production_logs',
  {
    ...recordColumns,
    jobId: uuid().notNull(),
    qty: quantity().notNull(),
    machineId: uuid(),
    memberId: uuid().notNull(),
    loggedAt: instant().notNull(),
    isLate: boolean().notNull(),
    voidedAt: instant(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.jobId, jobs),
    ...defineReference(table, table.machineId, machines),
    ...defineReference(table, table.memberId, members),
    check('production_logs_positive_qty', sql`qty > 0`),
  ],
);
