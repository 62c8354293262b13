import { Writable } from 'node:stream';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { WriteCoalescer } from '../../src/realtime/write-coalescer.js';

/** Records the frames of each system call. Both schedules have just flushed, as they have during a burst. */
function createBurstFixture() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const writes: string[][] = [];
  const stream = new Writable({
    writev(chunks, callback) {
      writes.push(chunks.map(({ chunk }) => String(chunk)));
      callback();
    },
  });
  const coalescer = new WriteCoalescer();
  const writeFrame = (frame: string, { expectsMoreFrames }) => {
    coalescer.corkStream(stream, expectsMoreFrames);
    stream.write(frame);
  };
  writeFrame('earlier', { expectsMoreFrames: true });
  writeFrame('earlier', { expectsMoreFrames: false });
  vi.advanceTimersByTime(0);
  writes.length = 0;
  return { writes, writeFrame };
}

describe('WriteCoalescer', () => {
  it("writes 50 ms of a busy room's frames together", () => {
    const { writes, writeFrame } = createBurstFixture();

    writeFrame('first', { expectsMoreFrames: true });
    vi.advanceTimersByTime(40);
    writeFrame('second', { expectsMoreFrames: true });
    vi.advanceTimersByTime(10);

    expect(writes).toEqual([['first', 'second']]);
  });

  it("writes another room's frame within 10 ms", () => {
    const { writes, writeFrame } = createBurstFixture();

    writeFrame('busy room', { expectsMoreFrames: true });
    writeFrame('other room', { expectsMoreFrames: false });
    vi.advanceTimersByTime(10);

    expect(writes).toEqual([['busy room', 'other room']]);
  });
});
