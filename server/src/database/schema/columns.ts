import type { BaseRecord, Instant, Polygon } from '@windrow/domain';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  bigint,
  customType,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const quantity = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric(11, 2)',
  fromDriver: Number,
});

export const money = customType<{ data: string }>({ dataType: () => 'numeric(14, 2)' });

export const polygon = customType<{ data: Polygon }>({
  dataType: () => 'geometry(Polygon, 4326)',
  toDriver: (value) => sql`ST_GeomFromGeoJSON(${JSON.stringify(value)})`,
});

/** One row per group: its version counter, its write lock, and the parent of all of its rows. */
export const groupVersions = pgTable('group_versions', {
  groupId: uuid().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});

export const groupColumns = {
  groupId: uuid('group_id')
    .notNull()
    .references(() => groupVersions.groupId, { onDelete: 'cascade' }),
};

export const recordColumns = {
  id: uuid().notNull(),
  ...groupColumns,
  version: bigint({ mode: 'number' }).notNull(),
  fieldEdits: jsonb().$type<BaseRecord['fieldEdits']>().notNull(),
};

export const archivableColumns = {
  ...recordColumns,
  name: text().notNull(),
  status: text({ enum: ['active', 'archived'] }).notNull(),
};

type RecordKeyColumns = Record<'groupId' | 'id' | 'version', ExtraConfigColumn>;

/** The primary key, and the index that the change feed reads. */
export function defineRecordKeys(table: RecordKeyColumns): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.groupId, table.id] }),
    index().on(table.groupId, table.version),
  ];
}

/** An indexed composite foreign key, which cannot reference a record of another group. */
export function defineReference(
  table: RecordKeyColumns,
  column: ExtraConfigColumn,
  target: Record<'groupId' | 'id', AnyPgColumn>,
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${toSnakeCase(column.name)}_fk`,
      columns: [table.groupId, column],
      foreignColumns: [target.groupId, target.id],
    }),
    index().on(table.groupId, column),
  ];
}
