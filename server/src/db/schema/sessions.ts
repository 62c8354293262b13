import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { users } from './users.js';

export const signInMethod = pgEnum('sign_in_method', ['password', 'magicLink', 'invitation']);

/** Revoking a session deletes its row. */
export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    signInMethod: signInMethod().notNull(),
    deviceName: text(),
    createdAt: timestampColumn().notNull(),
    refreshedAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export type SessionRow = typeof sessions.$inferSelect;
