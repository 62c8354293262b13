import { z } from 'zod';

import { defineJob, enqueueJob } from '../../jobs/queue.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { findOrInsertRetentionRun, serializeRetentionRun } from './retention-runs.js';
import type { RetentionRun } from './schemas.js';

export const requestedRetentionJob = defineJob({
  name: 'run_requested_retention',
  payloadSchema: z.object({}),
  maxAttempts: 3,
});

/** Starts a run in the background, unless one is in progress, and returns it. */
export function requestRetentionRun(context: ServerContext, actor: Actor): Promise<RetentionRun> {
  return context.database.transaction(async (transaction) => {
    await enqueueJob(transaction, requestedRetentionJob, {}, { key: 'latest', queueName: 'retention' });
    await recordAuditEvent(context, transaction, { action: 'retention.runRequested', actorId: actor.id });
    return serializeRetentionRun(await findOrInsertRetentionRun(transaction, context.clock.getCurrentTime()));
  });
}
