import type * as Domain from '@windrow/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  archivableColumns,
  extractField,
  extractHundredths,
  recordColumns,
} from './record-columns';

const STORED = { mode: 'stored' } as const;

export const groups = sqliteTable('groups', {
  ...recordColumns,
  data: text({ mode: 'json' }).$type<Domain.Group>().notNull(),
});

export const members = sqliteTable('members', {
  ...recordColumns,
  data: text({ mode: 'json' }).$type<Domain.Member>().notNull(),
});

export const products = sqliteTable(
  'products',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Product>().notNull(),
  },
  (table) => [index('products_by_status').on(table.status, table.sortKey)],
);

export const seasons = sqliteTable(
  'seasons',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Season>().notNull(),
    productId: text().notNull().generatedAlwaysAs(extractField('productId'), STORED),
  },
  (table) => [index('seasons_by_status').on(table.status, table.sortKey)],
);

export const farmers = sqliteTable(
  'farmers',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Farmer>().notNull(),
  },
  (table) => [index('farmers_by_status').on(table.status, table.sortKey)],
);

export const parcels = sqliteTable(
  'parcels',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Parcel>().notNull(),
    farmerId: text().notNull().generatedAlwaysAs(extractField('farmerId'), STORED),
    areaM2: integer().notNull().generatedAlwaysAs(extractField('areaM2'), STORED),
  },
  (table) => [
    index('parcels_by_status').on(table.status, table.sortKey),
    index('parcels_by_farmer_id').on(table.farmerId, table.status),
  ],
);

export const agreements = sqliteTable(
  'agreements',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.Agreement>().notNull(),
    farmerId: text().notNull().generatedAlwaysAs(extractField('farmerId'), STORED),
    seasonId: text().notNull().generatedAlwaysAs(extractField('seasonId'), STORED),
  },
  (table) => [index('agreements_by_farmer_id').on(table.farmerId)],
);

export const machines = sqliteTable(
  'machines',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Machine>().notNull(),
  },
  (table) => [index('machines_by_status').on(table.status, table.sortKey)],
);

export const jobs = sqliteTable(
  'jobs',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.Job>().notNull(),
    parcelId: text().notNull().generatedAlwaysAs(extractField('parcelId'), STORED),
    seasonId: text().notNull().generatedAlwaysAs(extractField('seasonId'), STORED),
    productId: text().notNull().generatedAlwaysAs(extractField('productId'), STORED),
    state: text()
      .$type<Domain.JobState>()
      .notNull()
      .generatedAlwaysAs(extractField('state'), STORED),
    createdAt: text().notNull().generatedAlwaysAs(extractField('createdAt'), STORED),
  },
  (table) => [
    index('jobs_by_parcel_id').on(table.parcelId),
    index('jobs_by_state').on(table.state, table.createdAt),
  ],
);

export const productionLogs = sqliteTable(
  'production_logs',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.ProductionLog>().notNull(),
    jobId: text().notNull().generatedAlwaysAs(extractField('jobId'), STORED),
    loggedAt: text().notNull().generatedAlwaysAs(extractField('loggedAt'), STORED),
    voidedAt: text().generatedAlwaysAs(extractField('voidedAt'), STORED),
    qtyHundredths: integer().notNull().generatedAlwaysAs(extractHundredths('qty'), STORED),
  },
  (table) => [index('production_logs_by_job_id').on(table.jobId)],
);

export const warehouses = sqliteTable(
  'warehouses',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Warehouse>().notNull(),
  },
  (table) => [index('warehouses_by_status').on(table.status, table.sortKey)],
);

export const stacks = sqliteTable(
  'stacks',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Stack>().notNull(),
    warehouseId: text().notNull().generatedAlwaysAs(extractField('warehouseId'), STORED),
    productId: text().notNull().generatedAlwaysAs(extractField('productId'), STORED),
  },
  (table) => [index('stacks_by_status').on(table.status, table.sortKey)],
);

export const stockMovements = sqliteTable(
  'stock_movements',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.StockMovement>().notNull(),
    stackId: text().notNull().generatedAlwaysAs(extractField('stackId'), STORED),
    refId: text().notNull().generatedAlwaysAs(extractField('refId'), STORED),
    at: text().notNull().generatedAlwaysAs(extractField('at'), STORED),
    qtyDeltaHundredths: integer()
      .notNull()
      .generatedAlwaysAs(extractHundredths('qtyDelta'), STORED),
  },
  (table) => [
    index('stock_movements_by_stack_id').on(table.stackId, table.at),
    index('stock_movements_by_ref_id').on(table.refId),
  ],
);

export const customers = sqliteTable(
  'customers',
  {
    ...archivableColumns,
    data: text({ mode: 'json' }).$type<Domain.Customer>().notNull(),
  },
  (table) => [index('customers_by_status').on(table.status, table.sortKey)],
);

export const shipments = sqliteTable(
  'shipments',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.Shipment>().notNull(),
    sourceId: text().notNull().generatedAlwaysAs(extractField('sourceId'), STORED),
    destId: text().notNull().generatedAlwaysAs(extractField('destId'), STORED),
    productId: text().notNull().generatedAlwaysAs(extractField('productId'), STORED),
    seasonId: text().generatedAlwaysAs(extractField('seasonId'), STORED),
    driverId: text().generatedAlwaysAs(extractField('driverId'), STORED),
    state: text()
      .$type<Domain.ShipmentState>()
      .notNull()
      .generatedAlwaysAs(extractField('state'), STORED),
    loadedAt: text().notNull().generatedAlwaysAs(extractField('loadedAt'), STORED),
    deliveredAt: text().generatedAlwaysAs(extractField('deliveredAt'), STORED),
    reversedAt: text().generatedAlwaysAs(extractField('reversedAt'), STORED),
    qtyHundredths: integer().notNull().generatedAlwaysAs(extractHundredths('qty'), STORED),
  },
  (table) => [
    index('shipments_by_loaded_at').on(table.loadedAt),
    index('shipments_by_source_id').on(table.sourceId),
    index('shipments_by_dest_id').on(table.destId, table.loadedAt),
    index('shipments_by_state').on(table.state, table.loadedAt),
  ],
);

export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.LedgerEntry>().notNull(),
    partyType: text()
      .$type<Domain.PartyType>()
      .notNull()
      .generatedAlwaysAs(extractField('partyType'), STORED),
    partyId: text().notNull().generatedAlwaysAs(extractField('partyId'), STORED),
    refId: text().generatedAlwaysAs(extractField('refId'), STORED),
    reversedEntryId: text().generatedAlwaysAs(extractField('reversedEntryId'), STORED),
    date: text().notNull().generatedAlwaysAs(extractField('date'), STORED),
    dueDate: text().generatedAlwaysAs(extractField('dueDate'), STORED),
    /** Null unless the entry is a cheque. A cheque without a `dueDate` is due on its `date`. */
    chequeDueDate: text().generatedAlwaysAs(
      sql`iif(${extractField('method')} = 'cheque', coalesce(due_date, date), NULL)`,
    ),
    createdAt: text().notNull().generatedAlwaysAs(extractField('createdAt'), STORED),
    amountHundredths: integer().notNull().generatedAlwaysAs(extractHundredths('amount'), STORED),
  },
  (table) => [
    index('ledger_entries_by_party_id').on(table.partyId, table.date, table.amountHundredths),
    index('ledger_entries_by_cheque_due_date')
      .on(table.chequeDueDate, table.createdAt)
      .where(sql`cheque_due_date IS NOT NULL`),
    index('ledger_entries_by_ref_id').on(table.refId),
    index('ledger_entries_by_reversed_entry_id').on(table.reversedEntryId),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.Expense>().notNull(),
    date: text().notNull().generatedAlwaysAs(extractField('date'), STORED),
    seasonId: text().generatedAlwaysAs(extractField('seasonId'), STORED),
    amountHundredths: integer().notNull().generatedAlwaysAs(extractHundredths('amount'), STORED),
  },
  (table) => [index('expenses_by_date').on(table.date)],
);

export const panicEvents = sqliteTable('panic_events', {
  ...recordColumns,
  data: text({ mode: 'json' }).$type<Domain.PanicEvent>().notNull(),
  at: text().notNull().generatedAlwaysAs(extractField('at'), STORED),
  resolvedAt: text().generatedAlwaysAs(extractField('resolvedAt'), STORED),
});

export const notifications = sqliteTable(
  'notifications',
  {
    ...recordColumns,
    data: text({ mode: 'json' }).$type<Domain.Notification>().notNull(),
    createdAt: text().notNull().generatedAlwaysAs(extractField('createdAt'), STORED),
    readAt: text().generatedAlwaysAs(extractField('readAt'), STORED),
  },
  (table) => [
    index('notifications_by_created_at').on(table.createdAt),
    index('notifications_by_read_at').on(table.readAt),
  ],
);
