import { EventEmitter, once } from 'node:events';

import { lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../db/connection.js';
import { jobRunners } from '../db/schema/job-runners.js';
import { SECOND_MS } from '../lib/clock.js';

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

// In the database's time, which all processes share.
const heartbeatDeadline = sql`now() - interval '1 minute'`;
const jobStartDeadline = sql`now() - interval '15 seconds'`;

interface RunnerState {
  id: string;
  runningJobIds: ReadonlySet<string>;
}

interface Heartbeat {
  /** Resolves if the runner is found to hold a job that it is not running. */
  strandedJobDetection: Promise<unknown>;
  stop(): Promise<void>;
}

/** Unlocks the jobs of processes whose heartbeat has stopped. graphile-worker alone would wait 4 hours. */
async function releaseOrphanedJobs(database: Database): Promise<void> {
  await database.delete(jobRunners).where(lt(jobRunners.heartbeatAt, heartbeatDeadline));
  // The locked_at condition excludes a new process that has locked a job before its first heartbeat.
  await database.execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < ${heartbeatDeadline} AND locked_by NOT IN (SELECT id FROM ${jobRunners})
  `);
}

/** A job is stranded if the query that locked it committed but its response was lost, so that no worker runs it. */
async function hasStrandedJob(database: Database, { id, runningJobIds }: RunnerState): Promise<boolean> {
  const { rowCount } = await database.execute(sql`
    SELECT FROM graphile_worker.jobs
    WHERE locked_by = ${id} AND locked_at < ${jobStartDeadline} AND id <> ALL(${sql.param([...runningJobIds])})
  `);
  return Boolean(rowCount);
}

/** Reports `runner` as alive and releases orphaned jobs, now and at an interval. */
export function startHeartbeat(database: Database, logger: Logger, runner: RunnerState): Heartbeat {
  const events = new EventEmitter();

  async function sendHeartbeat(): Promise<void> {
    try {
      await database
        .insert(jobRunners)
        .values({ id: runner.id })
        .onConflictDoUpdate({ target: jobRunners.id, set: { heartbeatAt: sql`now()` } });
      await releaseOrphanedJobs(database);
      if (await hasStrandedJob(database, runner)) events.emit('strandedJob');
    } catch (error) {
      logger.warn({ err: error }, 'Job runner heartbeat failed');
    }
  }

  let lastHeartbeat = sendHeartbeat();
  const timer = setInterval(() => (lastHeartbeat = sendHeartbeat()), HEARTBEAT_INTERVAL_MS);

  return {
    strandedJobDetection: once(events, 'strandedJob'),
    async stop() {
      clearInterval(timer);
      await lastHeartbeat;
    },
  };
}
