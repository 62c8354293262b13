import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Queryable } from '../db/connection.js';

/** A job's contract. It is separate from its handler, so that a module can enqueue a job that a later module handles. */
export interface JobDefinition<Payload> {
  name: string;
  /** A payload carries ids, never content or secrets. */
  payloadSchema: z.ZodType<Payload>;
  /** Failed attempt n is retried after e^n seconds: 3, 7, 20, 55, 148 and so on. */
  maxAttempts: number;
}

interface EnqueueOptions {
  /** The earliest start time; immediately by default. */
  runAt?: Date;
  /** Replaces the pending job that has the same name and key. */
  key?: string;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
}

/** Infers the payload type from `payloadSchema`. */
export function defineJob<Payload>(definition: JobDefinition<Payload>): JobDefinition<Payload> {
  return definition;
}

/** Adds a job. Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Queryable,
  job: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
  { runAt, key, queueName }: EnqueueOptions = {},
): Promise<void> {
  await database.execute(sql`
    SELECT FROM graphile_worker.add_job(
      identifier => ${job.name},
      payload => ${JSON.stringify(payload)},
      max_attempts => ${job.maxAttempts},
      run_at => ${runAt ?? null},
      job_key => ${key ? `${job.name}:${key}` : null},
      queue_name => ${queueName ?? null}
    )
  `);
}
