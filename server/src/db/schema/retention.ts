import { sql } from 'drizzle-orm';
import { bigint, integer, pgEnum, pgTable, uniqueIndex } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns.js';

export const retentionRunStatus = pgEnum('retention_run_status', ['running', 'succeeded', 'failed']);

/** Has no parameter, so that it matches its index. */
export const isRunningRetentionRun = sql`status = 'running'`;

export const retentionRuns = pgTable(
  'retention_runs',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    status: retentionRunStatus().notNull().default('running'),
    messageCount: bigint({ mode: 'number' }).notNull().default(0),
    roomCount: integer().notNull().default(0),
    startedAt: timestampColumn().notNull(),
    finishedAt: timestampColumn(),
  },
  (table) => [uniqueIndex('retention_runs_running_unique').on(table.status).where(isRunningRetentionRun)],
);

export type RetentionRunRow = typeof retentionRuns.$inferSelect;
