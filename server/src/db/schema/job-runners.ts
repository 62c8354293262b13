import { pgTable, text } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns.js';

/** One row per live server process. `id` is the value of `locked_by` on the jobs that the process is running. */
export const jobRunners = pgTable('job_runners', {
  id: text().primaryKey(),
  heartbeatAt: timestampColumn().notNull().defaultNow(),
});
