import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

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
import { SECOND_MS } from '../lib/clock.js';
import type { JobHandler } from './handlers.js';
import { startHeartbeat } from './heartbeat.js';

const CRON_MAX_ATTEMPTS = 3;
const RESTART_DELAY_MS = 2 * SECOND_MS;

interface RunnerDependencies {
  database: Database;
  logger: Logger;
}

interface JobRunner {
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

/** Resolves once the pool has stopped, either because `stopRequest` resolved or after a database error. */
async function runWorkerPool(
  { database, logger }: RunnerDependencies,
  handlers: JobHandler[],
  stopRequest: Promise<unknown>,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const runnerId = new Promise<string>((resolve) => {
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id));
  });
  const runningJobIds = new Set<string>();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
  const runner = await run({
    ...createRunnerOptions(logger, handlers),
    pgPool: database.$client,
    concurrency: POOL_SIZE,
    events,
    // With batching, a failure to store a job's result stops the pool. Without it, that is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  const heartbeat = startHeartbeat(database, logger, { id: await runnerId, runningJobIds });
  // graphile-worker unlocks jobs only by pool, so releasing a stranded job takes stopping its pool.
  const requestedStop = Promise.race([stopRequest, heartbeat.strandedJobDetection]).then(() => runner.stop());
  await Promise.race([runner.promise, requestedStop]).finally(heartbeat.stop);
}

/** Runs jobs in the background, and replaces the worker pool when a database outage has stopped it. */
export function startJobRunner(dependencies: RunnerDependencies, handlers: JobHandler[]): JobRunner {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runWorkerPool(dependencies, handlers, stopRequest).catch((error) => {
        dependencies.logger.error({ err: error }, 'Job worker pool failed');
      });
      await Promise.race([stopRequest, setTimeout(RESTART_DELAY_MS, undefined, { ref: false })]);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
