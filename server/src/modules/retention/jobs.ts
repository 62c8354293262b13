import { z } from 'zod';

import { createCronHandler, createJobHandler, type JobAttempt, type JobHandler } from '../../jobs/handlers.js';
import { defineJob, enqueueJob } from '../../jobs/queue.js';
import { DAY_MS } from '../../lib/clock.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { findOrInsertRun, serializeRun } from './retention-runs.js';
import { runRetention } from './run-retention.js';
import type { RetentionRun } from './schemas.js';

// One run catches up on any downtime, so the backfill period only has to contain the latest missed occurrence.
const NIGHTLY_SCHEDULE = { cron: '0 3 * * *', backfillPeriodMs: 2 * DAY_MS };

const requestedRetentionJob = defineJob({
  name: 'run_requested_retention',
  payloadSchema: z.object({}),
  maxAttempts: 3,
});

/** Starts a run in the background, unless one is in progress, and returns it. */
export function requestRetentionRun(context: ServerContext, actor: Actor): Promise<RetentionRun> {
  return context.database.transaction(async (transaction) => {
    await enqueueJob(transaction, requestedRetentionJob, {}, { key: 'latest', queueName: 'retention' });
    await recordAuditEvent(context, transaction, { action: 'retention.runRequested', actorId: actor.id });
    return serializeRun(await findOrInsertRun(transaction, context.clock.getCurrentTime()));
  });
}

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
