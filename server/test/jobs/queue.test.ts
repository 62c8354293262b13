import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createJobHandler } from '../../src/jobs/handlers.js';
import { defineJob, enqueueJob } from '../../src/jobs/queue.js';
import { addMilliseconds, HOUR_MS } from '../../src/lib/clock.js';
import { runDueJobs } from '../support/jobs.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

const job = defineJob({ name: 'example', payloadSchema: z.object({ value: z.int() }), maxAttempts: 2 });

function createHandlerFixture() {
  const run = vi.fn();
  return { run, runJobs: () => runDueJobs(server, [createJobHandler(job, run)]) };
}

describe('enqueueJob', () => {
  it('runs a job whose transaction commits', async () => {
    const { run, runJobs } = createHandlerFixture();
    await server.database.transaction((transaction) => enqueueJob(transaction, job, { value: 1 }));

    await runJobs();

    expect(run).toHaveBeenCalledExactlyOnceWith({ value: 1 }, expect.objectContaining({ attemptNumber: 1 }));
  });

  it('discards a job whose transaction rolls back', async () => {
    const { run, runJobs } = createHandlerFixture();
    const result = server.database.transaction(async (transaction) => {
      await enqueueJob(transaction, job, { value: 1 });
      throw new Error('Rollback');
    });
    await expect(result).rejects.toThrow('Rollback');

    await runJobs();

    expect(run).not.toHaveBeenCalled();
  });

  it('delays a job until runAt', async () => {
    const { run, runJobs } = createHandlerFixture();
    const runAt = addMilliseconds(server.clock.getCurrentTime(), HOUR_MS);
    await enqueueJob(server.database, job, { value: 1 }, { runAt });

    await runJobs();
    expect(run).not.toHaveBeenCalled();

    server.clock.setTime(runAt);
    await runJobs();
    expect(run).toHaveBeenCalledOnce();
  });

  it('replaces a pending job that has the same key', async () => {
    const { run, runJobs } = createHandlerFixture();
    await enqueueJob(server.database, job, { value: 1 }, { key: 'same' });
    await enqueueJob(server.database, job, { value: 2 }, { key: 'same' });

    await runJobs();

    expect(run).toHaveBeenCalledExactlyOnceWith({ value: 2 }, expect.anything());
  });

  it('runs the jobs of a named queue in order', async () => {
    const { run, runJobs } = createHandlerFixture();
    for (const value of [1, 2, 3]) await enqueueJob(server.database, job, { value }, { queueName: 'serial' });

    await runJobs();

    expect(run.mock.calls.map(([payload]) => payload.value)).toEqual([1, 2, 3]);
  });

  it('retries a failing job up to maxAttempts', async () => {
    const { run, runJobs } = createHandlerFixture();
    run.mockRejectedValue(new Error('Connection refused'));
    await enqueueJob(server.database, job, { value: 1 });
    server.clock.advanceTime(HOUR_MS);

    for (let index = 0; index < 3; index++) await runJobs();

    expect(run.mock.calls.map(([, attempt]) => attempt.isLastAttempt)).toEqual([false, true]);
  });
});
