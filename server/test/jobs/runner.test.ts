import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { jobRunners } from '../../src/db/schema/job-runners.js';
import { createCronHandler, createJobHandler, type JobHandler } from '../../src/jobs/handlers.js';
import { defineJob, enqueueJob } from '../../src/jobs/queue.js';
import { startJobRunner } from '../../src/jobs/runner.js';
import { DAY_MS } from '../../src/lib/clock.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

const job = defineJob({ name: 'example', payloadSchema: z.object({ runnerId: z.string() }), maxAttempts: 2 });

function startRunner(handler: JobHandler) {
  const runner = startJobRunner(server.context, [handler]);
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
}

describe('the job runner', () => {
  it('locks a job under the id of its heartbeat', async () => {
    const run = vi.fn(async () => await expect.poll(countJobsWithHeartbeat).toBe(1));
    const countJobsWithHeartbeat = () =>
      server.database.$count(jobRunners, sql`${jobRunners.id} IN (SELECT locked_by FROM graphile_worker.jobs)`);
    startRunner(createJobHandler(job, run));

    await enqueueJob(server.database, job, { runnerId: 'any' });

    await expect.poll(() => run.mock.settledResults).toMatchObject([{ type: 'fulfilled' }]);
  });

  it("takes over a dead process's job and leaves a live process's job alone", async () => {
    await createLockedJob('live', '0 seconds');
    await createLockedJob('dead', '61 seconds');
    const run = vi.fn();

    startRunner(createJobHandler(job, run));

    await expect.poll(() => run.mock.calls.map(([payload]) => payload.runnerId)).toEqual(['dead']);
    const { rows } = await server.database.execute(sql`SELECT FROM graphile_worker.jobs WHERE locked_by = 'live'`);
    expect(rows).toHaveLength(1);
  });

  it('keeps running jobs after one finished during a database outage', async () => {
    const connect = vi.spyOn(server.database.$client, 'connect');
    const logError = vi.spyOn(server.context.logger, 'error');
    const run = vi.fn().mockImplementationOnce(() => connect.mockThrow(new Error('connect ECONNREFUSED')));
    await enqueueJob(server.database, job, { runnerId: 'any' });
    startRunner(createJobHandler(job, run));
    await expect
      .poll(() => logError)
      .toHaveBeenCalledWith(expect.anything(), expect.stringContaining('Failed to complete'));

    connect.mockRestore();
    await enqueueJob(server.database, job, { runnerId: 'any' });

    await expect.poll(() => run).toHaveBeenCalledTimes(2);
  });

  it('makes up a cron run that was missed during downtime', async () => {
    await server.database.execute(sql`
      INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
      VALUES ('nightly', now() - interval '9 days', now() - interval '3 days')
    `);
    const run = vi.fn();

    startRunner(createCronHandler('nightly', { cron: '0 3 * * *', backfillPeriodMs: 2 * DAY_MS }, run));

    await expect.poll(() => run).toHaveBeenCalled();
  });
});
