import { EventEmitter } from 'node:events';

import {
  parseCronItems,
  run,
  Logger as WorkerLogger,
  type CronItem,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';

import { POOL_SIZE, type Database } from '../db/connection.js';
import type { JobHandler } from './handlers.js';
import { startHeartbeat } from './heartbeat.js';

const CRON_MAX_ATTEMPTS = 3;

export interface JobRunner {
  /** Stops taking jobs and waits for the running ones. */
  stop(): Promise<void>;
}

function createTask(handler: JobHandler): Task {
  return async (payload, { job, abortSignal }) => {
    const attempt = {
      attemptNumber: job.attempts,
      isLastAttempt: job.attempts >= job.max_attempts,
      signal: abortSignal,
    };
    try {
      await handler.run(payload, attempt);
    } catch (error) {
      // graphile-worker stores and logs the message, and a query error's message holds the query parameters.
      throw new Error(`Job ${handler.name} failed`, { cause: error });
    }
  };
}

function createCronItems({ name, schedule }: JobHandler): CronItem[] {
  if (!schedule) return [];
  // The job key merges several missed occurrences into one run.
  const options = { backfillPeriod: schedule.backfillPeriodMs ?? 0, jobKey: name, maxAttempts: CRON_MAX_ATTEMPTS };
  return [{ task: name, match: schedule.cron, options }];
}

export function createRunnerOptions(logger: Logger, handlers: JobHandler[]): RunnerOptions {
  return {
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, createTask(handler)])),
    parsedCronItems: parseCronItems(handlers.flatMap(createCronItems)),
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message, metadata) => {
      const isFailure = level === 'error' || level === 'warning';
      logger[isFailure ? 'error' : 'debug']({ err: metadata?.error }, message);
    }),
  };
}

export async function startJobRunner(database: Database, logger: Logger, handlers: JobHandler[]): Promise<JobRunner> {
  const events: WorkerEvents = new EventEmitter();
  const runnerId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });
  const runner = await run({
    ...createRunnerOptions(logger, handlers),
    pgPool: database.$client,
    concurrency: POOL_SIZE,
    events,
  });
  const stopHeartbeat = startHeartbeat(database, logger, await runnerId);

  return {
    async stop() {
      await runner.stop();
      await stopHeartbeat();
    },
  };
}
