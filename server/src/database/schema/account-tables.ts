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
    deviceToken: text(),
  },
  // A device token can exceed the size limit of a B-tree entry.
  (table) => [index().on(table.userId), index().using('hash', table.deviceToken)],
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

/** A user's latest reset code. */
export const passwordResets = pgTable('password_resets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('password_resets_code_hash_unique'),
  expiresAt: instant().notNull(),
});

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
