import type { BaseRecord, Collection, ErrorBody, MutationName, SyncCursor } from '@windrow/domain';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * - `pending`: has no result. It is sent, and replayed after each pull.
 * - `acknowledged`: has a result, and waits for the pull that reflects it.
 * - `applied`, `rejected`: settled.
 * - `resending`: was applied before a reset, and is sent again in case the server lost it.
 */
export type OutboxStatus = 'pending' | 'acknowledged' | 'applied' | 'rejected' | 'resending';

export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    name: text().$type<MutationName>().notNull(),
    input: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    createdAt: text().notNull(),
    baseVersion: integer().notNull(),
    status: text().$type<OutboxStatus>().notNull(),
    error: text({ mode: 'json' }).$type<ErrorBody>(),
    settledAt: text(),
  },
  (table) => [index('outbox_by_status').on(table.status, table.settledAt)],
);
export type OutboxEntry = typeof outbox.$inferSelect;

/** The server's copy of each record that an unsettled mutation changed. Null `data` means absent. */
export const snapshots = sqliteTable(
  'snapshots',
  {
    collection: text().$type<Collection>().notNull(),
    id: text().notNull(),
    data: text({ mode: 'json' }).$type<BaseRecord>(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.id] })],
);

/** One collection's part of a received page, kept until the pull completes. */
export const stagedPages = sqliteTable('staged_pages', {
  sequence: integer().primaryKey(),
  collection: text().$type<Collection>().notNull(),
  /** The output of `serializeRows`. */
  rowsJson: text().notNull(),
  deletedIdsJson: text().notNull(),
});

/** Exactly one row. */
export const syncState = sqliteTable('sync_state', {
  clientId: text().primaryKey(),
  /** The position of the record tables. Null until the first pull completes. */
  cursor: text({ mode: 'json' }).$type<SyncCursor>(),
  /** The position after the staged pages. Null when no pull is in progress. */
  stagedCursor: text({ mode: 'json' }).$type<SyncCursor>(),
  /** Whether the staged pages replace all records. */
  isResetStaged: integer({ mode: 'boolean' }).notNull().default(false),
  lastSyncedAt: text(),
});
export type SyncState = typeof syncState.$inferSelect;

/** Drafts and other values of a membership that are never synced. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
