import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { rooms } from './rooms.js';

export const agentCapability = pgEnum('agent_capability', ['generate', 'summarise', 'answer', 'automate']);

export const agentRunStatus = pgEnum('agent_run_status', ['queued', 'running', 'done', 'failed', 'cancelled']);

export const agentFailureReason = pgEnum('agent_failure_reason', [
  'timeout',
  'unreachable',
  'unauthorized',
  'notFound',
  'contextExceeded',
  'emptyAnswer',
  'modelError',
  'sourceDeleted',
]);

export const modelProviders = pgTable('model_providers', {
  /** Always true, which allows one row. */
  id: boolean().primaryKey().default(true),
  baseUrl: text().notNull(),
  encryptedApiKey: text(),
  maxContextTokens: integer().notNull(),
  /** Set by the first successful connection test, which also creates the default agent. */
  hasPassedTest: boolean().notNull().default(false),
});

export const agents = pgTable('agents', {
  id: idColumn(),
  name: text().notNull(),
  description: text().notNull().default(''),
  systemPrompt: text().notNull(),
  model: text().notNull(),
  capabilities: agentCapability().array().notNull(),
  createdAt: timestampColumn().notNull(),
});

/** Has no parameter, so that it matches its index. */
export const isActiveAgentRun = sql`status in ('queued', 'running')`;

export const agentRuns = pgTable(
  'agent_runs',
  {
    id: idColumn(),
    agentId: uuid()
      .notNull()
      .references(() => agents.id, { onDelete: 'cascade' }),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    threadParentId: uuid(),
    /** No foreign key: it names a user or a bot. */
    requestedBy: uuid().notNull(),
    requesterKind: text({ enum: ['user', 'bot'] }).notNull(),
    requesterName: text().notNull(),
    /** The message that a bot's prompt may quote. */
    sourceMessageId: uuid(),
    prompt: text().notNull(),
    capability: agentCapability(),
    timeZone: text().notNull().default('UTC'),
    status: agentRunStatus().notNull().default('queued'),
    resultMessageId: uuid(),
    failureReason: agentFailureReason(),
    createdAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [
    index('agent_runs_requester_index').on(table.roomId, table.requestedBy, table.createdAt),
    uniqueIndex('agent_runs_active_unique')
      .on(table.roomId, table.requestedBy)
      .where(sql`${isActiveAgentRun} and requester_kind = 'user'`),
  ],
);

export type AgentCapability = (typeof agentCapability.enumValues)[number];
export type AgentFailureReason = (typeof agentFailureReason.enumValues)[number];
export type AgentRow = typeof agents.$inferSelect;
export type AgentRunRow = typeof agentRuns.$inferSelect;
