import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';

import { createRunnerOptions } from '../../src/jobs/runner.js';
import { createJobHandlers } from '../../src/modules/jobs.js';
import type { TestServer } from './server.js';

/** Runs the jobs that are due by the server's fake clock, and the jobs that those enqueue. None runs otherwise. */
export async function runDueJobs({ context, database, clock }: TestServer, handlers = createJobHandlers(context)) {
  // The queue compares run_at with the database's time, which the fake clock does not move.
  await database.execute(sql`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    FROM graphile_worker.jobs
    WHERE run_at > now() AND run_at <= ${clock.getCurrentTime()}
  `);
  // With one connection, each job's result is stored before the next job is fetched.
  const connection = { connectionString: context.config.databaseUrl, maxPoolSize: 1 };
  await runOnce({ ...createRunnerOptions(context.logger, handlers), ...connection });
}

/** Runs one occurrence of the cron job `name`. */
export async function runCronJob(server: TestServer, name: string) {
  await server.database.execute(sql`SELECT graphile_worker.add_job(${name})`);
  await runDueJobs(server);
}

/** Moves every heartbeat and job lock back past the heartbeat deadline. Returns the number of locked jobs. */
export async function expireJobLocks({ database }: TestServer) {
  const { rowCount } = await database.execute(sql`
    WITH expired_heartbeats AS (UPDATE job_runners SET heartbeat_at = now() - interval '61 seconds')
    UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '61 seconds' WHERE locked_at IS NOT NULL
  `);
  return rowCount;
}

export async function runJobsAfter(server: TestServer, delayMs: number) {
  server.clock.advanceTime(delayMs);
  await runDueJobs(server);
}
