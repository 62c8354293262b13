import { integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns.js';
import { users } from './users.js';

/** A user has at most one code; requesting another replaces it. */
export const magicCodes = pgTable('magic_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  guessCount: integer().notNull(),
  expiresAt: timestampColumn().notNull(),
});

export const accountAttemptKind = pgEnum('account_attempt_kind', ['password', 'magicLink']);

/** Fixed-window counters. They are keyed by email, so that known and unknown accounts are limited alike. */
export const accountAttempts = pgTable(
  'account_attempts',
  {
    kind: accountAttemptKind().notNull(),
    email: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.email] })],
);
