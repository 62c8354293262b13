import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { automationKind, rooms } from './rooms.js';

/** The agents, bots, service accounts and webhooks that are attached to each room. */
export const roomAutomations = pgTable(
  'room_automations',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    kind: automationKind().notNull(),
    /** No foreign key: its table depends on `kind`. */
    automationId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.automationId] }),
    index('room_automations_automation_index').on(table.automationId),
  ],
);

export type AutomationKind = (typeof automationKind.enumValues)[number];
