import {
  EXPENSE_CATEGORIES,
  PARTY_TYPES,
  PAYMENT_METHODS,
  PRODUCT_UNITS,
  SHIPMENT_DEST_TYPES,
  SHIPMENT_SOURCE_TYPES,
  SHIPMENT_STATES,
  STOCK_ADJUSTMENT_REASONS,
  type LatLng,
  type LedgerEntryKind,
  type ShipmentCorrection,
} from '@windrow/domain';
import { sql } from 'drizzle-orm';
import { check, date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import {
  archivableColumns,
  defineRecordKeys,
  defineReference,
  instant,
  money,
  quantity,
  recordColumns,
} from './columns';
import { products, seasons } from './field-tables';
import { machines, members } from './group-tables';

export const warehouses = pgTable(
  'warehouses',
  { ...archivableColumns, location: jsonb().$type<LatLng>().notNull() },
  defineRecordKeys,
);

export const stacks = pgTable(
  'stacks',
  {
    ...archivableColumns,
    warehouseId: uuid().notNull(),
    productId: uuid().notNull(),
    qty: quantity().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.warehouseId, warehouses),
    ...defineReference(table, table.productId, products),
    check('stacks_nonnegative_qty', sql`qty >= 0`),
  ],
);

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...recordColumns,
    stackId: uuid().notNull(),
    qtyDelta: quantity().notNull(),
    refType: text({ enum: ['shipment', 'adjustment'] }).notNull(),
    refId: uuid().notNull(),
    at: instant().notNull(),
    reason: text({ enum: STOCK_ADJUSTMENT_REASONS }),
    expectedQty: quantity(),
    note: text(),
    createdBy: uuid().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.stackId, stacks),
    index().on(table.groupId, table.refId),
  ],
);

export const customers = pgTable(
  'customers',
  { ...archivableColumns, taxNo: text(), phone: text() },
  defineRecordKeys,
);

export const shipments = pgTable(
  'shipments',
  {
    ...recordColumns,
    plate: text().notNull(),
    driverId: uuid(),
    sourceType: text({ enum: SHIPMENT_SOURCE_TYPES }).notNull(),
    sourceId: uuid().notNull(),
    destType: text({ enum: SHIPMENT_DEST_TYPES }).notNull(),
    destId: uuid().notNull(),
    productId: uuid().notNull(),
    seasonId: uuid(),
    qty: quantity().notNull(),
    unitPrice: money(),
    priceUnit: text({ enum: PRODUCT_UNITS }).notNull(),
    state: text({ enum: SHIPMENT_STATES }).notNull(),
    loadedAt: instant().notNull(),
    startedAt: instant(),
    deliveredAt: instant(),
    reversedAt: instant(),
    grossKg: quantity(),
    tareKg: quantity(),
    ticketNo: text(),
    corrections: jsonb().$type<ShipmentCorrection[]>().notNull().default([]),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.driverId, members),
    ...defineReference(table, table.productId, products),
    ...defineReference(table, table.seasonId, seasons),
    index().on(table.groupId, table.sourceId),
    index().on(table.groupId, table.destId),
    check('shipments_positive_qty', sql`qty > 0`),
  ],
);

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...recordColumns,
    partyType: text({ enum: PARTY_TYPES }).notNull(),
    partyId: uuid().notNull(),
    kind: text().$type<LedgerEntryKind>().notNull(),
    amount: money().notNull(),
    refId: uuid(),
    date: date().notNull(),
    note: text(),
    method: text({ enum: PAYMENT_METHODS }),
    chequeNo: text(),
    dueDate: date(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    reversedEntryId: uuid(),
  },
  (table) => [
    ...defineRecordKeys(table),
    index().on(table.groupId, table.partyId),
    index().on(table.groupId, table.refId),
    uniqueIndex('ledger_entries_one_reversal').on(table.groupId, table.reversedEntryId),
  ],
);

export const expenses = pgTable(
  'expenses',
  {
    ...recordColumns,
    date: date().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    amount: money().notNull(),
    seasonId: uuid(),
    machineId: uuid(),
    note: text(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.seasonId, seasons),
    ...defineReference(table, table.machineId, machines),
  ],
);
