import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});

/** One sign-in. Deleting the row revokes its access tokens and its chain of refresh tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedTokenHash: text(),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    parentTokenHash: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId, table.expiresAt)],
);

/** Counts guesses of a secret across server processes. */
export const failedAttempts = pgTable(
  'failed_attempts',
  {
    keyHash: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
