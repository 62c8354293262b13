import { sql } from 'drizzle-orm';
import { boolean, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { idColumn } from './columns.js';

export const MAX_UPLOAD_BYTES = 100 * 1024 * 1024;

/** Days to keep messages, by room type; null keeps them forever. */
export type RetentionDefaults = Record<'channel' | 'group' | 'direct' | 'crossTeam', number | null>;

export const workspaces = pgTable(
  'workspaces',
  {
    id: idColumn(),
    name: text().notNull().default('Roomstead'),
    retentionDefaults: jsonb()
      .$type<RetentionDefaults>()
      .notNull()
      .default({ channel: null, group: null, direct: null, crossTeam: null }),
    pushPreviews: boolean().notNull().default(false),
    maxUploadBytes: integer().notNull().default(MAX_UPLOAD_BYTES),
    /** A value encrypted at the first start; decrypting it shows that `ENCRYPTION_KEY` is unchanged. */
    keyCheckValue: text().notNull(),
  },
  // A unique index on a constant allows one row: a server hosts one workspace.
  () => [uniqueIndex('workspaces_singleton_index').on(sql`(true)`)],
);
