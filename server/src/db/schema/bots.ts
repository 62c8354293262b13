import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { messages } from './messages.js';
import { rooms } from './rooms.js';
import { users } from './users.js';

export const botStatus = pgEnum('bot_status', ['active', 'paused', 'error']);

export const botRunStatus = pgEnum('bot_run_status', [
  'running',
  'waiting',
  'succeeded',
  'failed',
  'rejected',
  'expired',
  'cancelled',
]);

export const approvalState = pgEnum('approval_state', ['pending', 'approved', 'rejected', 'expired']);

export const bots = pgTable('bots', {
  id: idColumn(),
  name: text().notNull(),
  trigger: jsonb().notNull(),
  actions: jsonb().notNull(),
  status: botStatus().notNull(),
  /** Consecutive failed runs. */
  failureCount: integer().notNull().default(0),
  /** Null unless the bot is active and has a schedule. */
  nextRunAt: timestampColumn(),
  createdAt: timestampColumn().notNull(),
});

/** Has no parameter, so that it matches its index. */
export const isUnfinishedRun = sql`bot_runs.finished_at is null`;

export const botRuns = pgTable(
  'bot_runs',
  {
    id: idColumn(),
    /** Increases with each run, and is the history's order and cursor. */
    ordinal: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    botId: uuid()
      .notNull()
      .references(() => bots.id, { onDelete: 'cascade' }),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    status: botRunStatus().notNull().default('running'),
    /** The bot's actions when the run started, so that a later edit does not change what was approved. */
    actions: jsonb().notNull(),
    /** Also the index of the next action. It commits together with each action's effect. */
    completedActionCount: integer().notNull().default(0),
    /** Emptied when the run finishes, so that the history holds no room content. */
    templateValues: jsonb().$type<Record<string, string>>().notNull(),
    /** No foreign key: a run whose message no longer exists is cancelled. */
    sourceMessageId: uuid(),
    requestedBy: uuid().references(() => users.id),
    errorCode: text(),
    createdAt: timestampColumn().notNull(),
    finishedAt: timestampColumn(),
  },
  (table) => [
    index('bot_runs_bot_index').on(table.botId, table.ordinal),
    index('bot_runs_unfinished_index').on(table.roomId).where(isUnfinishedRun),
  ],
);

export const approvals = pgTable(
  'approvals',
  {
    id: idColumn(),
    /** No foreign key here or on `runId`: the approval outlives both. */
    botId: uuid().notNull(),
    runId: uuid().notNull(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).notNull(),
    updatedSequence: bigint({ mode: 'number' }).notNull(),
    requestedBy: uuid().references(() => users.id),
    approverIds: uuid().array().notNull(),
    /** Added to `approverIds` when the approval escalates. */
    escalationApproverIds: uuid().array().notNull().default([]),
    state: approvalState().notNull().default('pending'),
    decidedBy: uuid().references(() => users.id),
    decidedAt: timestampColumn(),
    escalatedAt: timestampColumn(),
    withdrawnAt: timestampColumn(),
    expiresAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('approvals_message_unique').on(table.messageId),
    index('approvals_room_index').on(table.roomId, table.sequence),
    index('approvals_run_index').on(table.runId),
  ],
);

/** Links each copy that a bot routed to its original, so that erasing the original erases the copy. */
export const routedMessages = pgTable(
  'routed_messages',
  {
    messageId: uuid()
      .primaryKey()
      .references(() => messages.id, { onDelete: 'cascade' }),
    sourceMessageId: uuid().notNull(),
  },
  (table) => [index('routed_messages_source_index').on(table.sourceMessageId)],
);

export type ApprovalRow = typeof approvals.$inferSelect;
