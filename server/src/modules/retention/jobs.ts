import { createCronHandler, createJobHandler, type JobAttempt, type JobHandler } from '../../jobs/handlers.js';
import { DAY_MS } from '../../lib/clock.js';
import type { ServerContext } from '../context.js';
import { requestedRetentionJob } from './request-run.js';
import { runRetention } from './run-retention.js';

// One run catches up on any downtime, so the backfill period only has to contain the latest missed occurrence.
const NIGHTLY_SCHEDULE = { cron: '0 3 * * *', backfillPeriodMs: 2 * DAY_MS };

export function createRetentionJobHandlers(context: ServerContext): JobHandler[] {
  async function runAttempt({ signal }: JobAttempt): Promise<void> {
    const { status } = await runRetention(context, signal);
    if (status === 'failed') throw new Error('Retention run status is "failed", expected "succeeded"');
  }

  return [
    createCronHandler('run_retention', NIGHTLY_SCHEDULE, runAttempt),
    createJobHandler(requestedRetentionJob, (_payload, attempt) => runAttempt(attempt)),
  ];
}
