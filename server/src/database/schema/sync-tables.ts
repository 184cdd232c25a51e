import type { Collection, ErrorBody } from '@windrow/domain';
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { groupColumns } from './columns';

export const tombstones = pgTable(
  'tombstones',
  {
    ...groupColumns,
    collection: text().$type<Collection>().notNull(),
    id: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.collection, table.id] }),
    index().on(table.groupId, table.version),
  ],
);

/** Makes a resent mutation return its first result. `error` is null for an applied mutation. */
export const mutationResults = pgTable(
  'mutation_results',
  { ...groupColumns, id: uuid().notNull(), error: jsonb().$type<ErrorBody>() },
  (table) => [primaryKey({ columns: [table.groupId, table.id] })],
);

/** One row, whose value changes after each restore from a backup. */
export const restoreEpochs = pgTable('restore_epochs', {
  epoch: uuid().primaryKey().defaultRandom(),
});
