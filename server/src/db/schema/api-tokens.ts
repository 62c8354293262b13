import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { users } from './users.js';

export const apiTokenScope = pgEnum('api_token_scope', ['read', 'write']);

export const serviceAccounts = pgTable('service_accounts', {
  id: idColumn(),
  name: text().notNull(),
  createdAt: timestampColumn().notNull(),
});

/** A user's personal token, or the single token of a service account. Revoking a token deletes its row. */
export const apiTokens = pgTable(
  'api_tokens',
  {
    id: idColumn(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    serviceAccountId: uuid()
      .unique('api_tokens_service_account_unique')
      .references(() => serviceAccounts.id, { onDelete: 'cascade' }),
    /** Empty for a service account's token. */
    name: text().notNull().default(''),
    scope: apiTokenScope().notNull(),
    tokenHash: text().notNull().unique('api_tokens_token_hash_unique'),
    tokenSuffix: text().notNull(),
    createdAt: timestampColumn().notNull(),
    lastUsedAt: timestampColumn(),
  },
  (table) => [
    index('api_tokens_user_index').on(table.userId),
    check('api_tokens_single_owner', sql`num_nonnulls(user_id, service_account_id) = 1`),
  ],
);

export type ApiTokenRow = typeof apiTokens.$inferSelect;
export type ApiTokenScope = ApiTokenRow['scope'];
