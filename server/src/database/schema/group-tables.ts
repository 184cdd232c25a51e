import {
  AREA_UNITS,
  MACHINE_TYPES,
  PERMISSIONS,
  ROLES,
  type NotificationType,
} from '@windrow/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './account-tables';
import {
  archivableColumns,
  defineRecordKeys,
  defineReference,
  instant,
  recordColumns,
} from './columns';

export const groups = pgTable(
  'groups',
  {
    ...recordColumns,
    name: text().notNull(),
    inviteCode: text().notNull(),
    ownerId: uuid().notNull(),
    createdAt: instant().notNull(),
    currency: text().notNull(),
    timeZone: text().notNull(),
    areaUnit: text({ enum: AREA_UNITS }).notNull(),
    emergencyNumber: text().notNull(),
  },
  (table) => [
    ...defineRecordKeys(table),
    uniqueIndex().on(table.inviteCode),
    check('groups_id_is_group_id', sql`id = group_id`),
  ],
);

export const machines = pgTable(
  'machines',
  { ...archivableColumns, type: text({ enum: MACHINE_TYPES }).notNull(), plate: text() },
  defineRecordKeys,
);

export const members = pgTable(
  'members',
  {
    ...recordColumns,
    userId: uuid().references(() => users.id),
    displayName: text(),
    role: text({ enum: ROLES }).notNull(),
    permissions: text({ enum: PERMISSIONS }).array().notNull(),
    sharingLocation: boolean().notNull(),
    status: text({ enum: ['active', 'removed'] }).notNull(),
    phone: text(),
    machineId: uuid(),
  },
  (table) => [
    ...defineRecordKeys(table),
    ...defineReference(table, table.machineId, machines),
    index().on(table.userId),
    uniqueIndex('members_one_active_per_user')
      .on(table.userId)
      .where(sql`status = 'active'`),
  ],
);

export const panicEvents = pgTable(
  'panic_events',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    at: instant().notNull(),
    acknowledgedMemberIds: uuid().array().notNull(),
    resolvedBy: uuid(),
    resolvedAt: instant(),
  },
  (table) => [...defineRecordKeys(table), ...defineReference(table, table.memberId, members)],
);

export const notifications = pgTable(
  'notifications',
  {
    ...recordColumns,
    memberId: uuid().notNull(),
    type: text().$type<NotificationType>().notNull(),
    refId: uuid().notNull(),
    actorId: uuid().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [...defineRecordKeys(table), ...defineReference(table, table.memberId, members)],
);
