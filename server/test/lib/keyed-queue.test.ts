import { setImmediate as waitForNextIteration } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { KeyedQueue } from '../../src/lib/keyed-queue.js';

function createRecordingQueue() {
  const queue = new KeyedQueue();
  const steps: string[] = [];
  const runOperation = (key: string, name: string) =>
    queue.run(key, async () => {
      steps.push(`start ${name}`);
      await waitForNextIteration();
      steps.push(`end ${name}`);
    });
  return { queue, steps, runOperation };
}

describe('KeyedQueue', () => {
  it('runs the operations of one key in turn', async () => {
    const { steps, runOperation } = createRecordingQueue();

    await Promise.all([runOperation('a', '1'), runOperation('a', '2')]);

    expect(steps).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
  });

  it('runs the operations of different keys concurrently', async () => {
    const { steps, runOperation } = createRecordingQueue();

    await Promise.all([runOperation('a', '1'), runOperation('b', '2')]);

    expect(steps).toEqual(['start 1', 'start 2', 'end 1', 'end 2']);
  });

  it('continues after an operation fails', async () => {
    const { queue, runOperation } = createRecordingQueue();

    const results = await Promise.allSettled([
      queue.run('a', () => Promise.reject(new Error('failed'))),
      runOperation('a', '2'),
    ]);

    expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
  });

  it('drains every queued operation', async () => {
    const { queue, steps, runOperation } = createRecordingQueue();
    void runOperation('a', '1');
    void runOperation('a', '2');

    await queue.drain();

    expect(steps.at(-1)).toBe('end 2');
  });
});
