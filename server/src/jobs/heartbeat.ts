import { lt, sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from '../db/connection.js';
import { jobRunners } from '../db/schema/job-runners.js';
import { SECOND_MS } from '../lib/clock.js';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

// In the database's time, which all processes share.
const heartbeatDeadline = sql`now() - interval '1 minute'`;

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

/** Reports `runnerId` as alive and releases orphaned jobs, now and at an interval. Returns a function that stops it. */
export function startHeartbeat(database: Database, logger: Logger, runnerId: string): () => Promise<void> {
  async function sendHeartbeat(): Promise<void> {
    try {
      await database
        .insert(jobRunners)
        .values({ id: runnerId })
        .onConflictDoUpdate({ target: jobRunners.id, set: { heartbeatAt: sql`now()` } });
      await releaseOrphanedJobs(database);
    } catch (error) {
      logger.warn({ err: error }, 'Job runner heartbeat failed');
    }
  }

  let lastHeartbeat = sendHeartbeat();
  const timer = setInterval(() => (lastHeartbeat = sendHeartbeat()), HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await lastHeartbeat;
  };
}
