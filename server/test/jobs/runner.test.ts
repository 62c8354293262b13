import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { jobRunners } from '../../src/db/schema/job-runners.js';
import { createCronHandler, createJobHandler, type JobHandler } from '../../src/jobs/handlers.js';
import { defineJob, enqueueJob } from '../../src/jobs/queue.js';
import { startJobRunner } from '../../src/jobs/runner.js';
import { DAY_MS } from '../../src/lib/clock.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const job = defineJob({ name: 'example', payloadSchema: z.object({ runnerId: z.string() }), maxAttempts: 2 });

async function startRunner(handler: JobHandler) {
  const runner = await startJobRunner(server.database, server.context.logger, [handler]);
  onTestFinished(runner.stop);
}

/** Stores what another process leaves behind when it took a job 5 minutes ago. */
async function createLockedJob(runnerId: string, heartbeatAge: string) {
  await server.database
    .insert(jobRunners)
    .values({ id: runnerId, heartbeatAt: sql`now() - ${heartbeatAge}::interval` });
  await enqueueJob(server.database, job, { runnerId });
  await server.database.execute(sql`
    UPDATE graphile_worker._private_jobs SET locked_by = ${runnerId}, locked_at = now() - interval '5 minutes'
    WHERE locked_by IS NULL
  `);
  onTestFinished(() => server.database.execute(sql`SELECT graphile_worker.force_unlock_workers(ARRAY[${runnerId}])`));
}

describe('the job runner', () => {
  it('locks a job under the id of its heartbeat', async () => {
    const run = vi.fn(() => expect.poll(countJobsWithHeartbeat).toBe(1));
    const countJobsWithHeartbeat = () =>
      server.database.$count(jobRunners, sql`${jobRunners.id} IN (SELECT locked_by FROM graphile_worker.jobs)`);
    await startRunner(createJobHandler(job, run));

    await enqueueJob(server.database, job, { runnerId: 'any' });

    await expect.poll(() => run.mock.settledResults).toMatchObject([{ type: 'fulfilled' }]);
  });

  it("takes over a dead process's job and leaves a live process's job alone", async () => {
    await createLockedJob('live', '0 seconds');
    await createLockedJob('dead', '61 seconds');
    const run = vi.fn();

    await startRunner(createJobHandler(job, run));

    await expect.poll(() => run.mock.calls.map(([payload]) => payload.runnerId)).toEqual(['dead']);
    const { rows } = await server.database.execute(sql`SELECT FROM graphile_worker.jobs WHERE locked_by = 'live'`);
    expect(rows).toHaveLength(1);
  });

  it('makes up a cron run that was missed during downtime', async () => {
    await server.database.execute(sql`
      INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
      VALUES ('nightly', now() - interval '9 days', now() - interval '3 days')
    `);
    const run = vi.fn();

    await startRunner(createCronHandler('nightly', { cron: '0 3 * * *', backfillPeriodMs: 2 * DAY_MS }, run));

    await expect.poll(() => run).toHaveBeenCalled();
  });
});
