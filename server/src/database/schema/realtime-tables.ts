import { sql } from 'drizzle-orm';
import {
  bigserial,
  customType,
  doublePrecision,
  foreignKey,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { members } from './group-tables';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The latest fix of each member who is sharing. It has no version and is not in the change feed. */
export const positions = pgTable(
  'positions',
  {
    groupId: uuid().notNull(),
    memberId: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    heading: doublePrecision(),
    speed: doublePrecision(),
    accuracyM: doublePrecision(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.memberId] }),
    foreignKey({
      name: 'member_id_fk',
      columns: [table.groupId, table.memberId],
      foreignColumns: [members.groupId, members.id],
    }).onDelete('cascade'),
  ],
);

/** Required by socket.io's PostgreSQL adapter, for payloads above the size limit of NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytes(),
});
