import type { JobDefinition } from './queue.js';

export interface JobAttempt {
  /** Starts at 1. */
  attemptNumber: number;
  isLastAttempt: boolean;
  /** Aborted when the process is shutting down and will wait no longer for the job. */
  signal: AbortSignal;
}

interface JobSchedule {
  /** Five fields, in UTC. */
  cron: string;
  /** Runs that were missed within this period, because no server was up, are made up at the next start. */
  backfillPeriodMs?: number;
}

/** A job runs at least once: it is repeated after an error or a crash, so `run` must be idempotent. */
export interface JobHandler {
  name: string;
  schedule?: JobSchedule;
  /** Runs in a separate worker pool, so that waiting for minutes delays no other job. */
  isLongRunning?: boolean;
  run(payload: unknown, attempt: JobAttempt): Promise<unknown>;
}

export function createJobHandler<Payload>(
  job: JobDefinition<Payload>,
  run: (payload: Payload, attempt: JobAttempt) => Promise<unknown>,
): JobHandler {
  return { name: job.name, run: (payload, attempt) => run(job.payloadSchema.parse(payload), attempt) };
}

/** Creates a recurring job. One process runs each occurrence, however many processes are up. */
export function createCronHandler(
  name: string,
  schedule: JobSchedule,
  run: (attempt: JobAttempt) => Promise<unknown>,
): JobHandler {
  return { name, schedule, run: (_payload, attempt) => run(attempt) };
}
