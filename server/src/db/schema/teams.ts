import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { users } from './users.js';

export const TEAM_NAME_CONSTRAINT = 'teams_normalized_name_unique';

export const teams = pgTable('teams', {
  id: idColumn(),
  name: text().notNull(),
  /** `foldCase(name)`. */
  normalizedName: text().notNull().unique(TEAM_NAME_CONSTRAINT),
  createdAt: timestampColumn().notNull(),
});

export const teamMembers = pgTable(
  'team_members',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    index('team_members_user_id_index').on(table.userId),
  ],
);
