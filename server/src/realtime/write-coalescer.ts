import type { Writable } from 'node:stream';

const MIN_FLUSH_INTERVAL_MS = 10;
const MIN_BURST_FLUSH_INTERVAL_MS = 50;

/** Uncorks its streams at most once per interval. After a pause, it does so in the same event loop iteration. */
class FlushSchedule {
  readonly #minIntervalMs: number;
  readonly #streams = new Set<Writable>();
  #lastFlushTimeMs = -Infinity;

  constructor(minIntervalMs: number) {
    this.#minIntervalMs = minIntervalMs;
  }

  addStream(stream: Writable): void {
    if (this.#streams.size === 0) this.#scheduleFlush();
    this.#streams.add(stream);
  }

  #scheduleFlush(): void {
    const delayMs = this.#lastFlushTimeMs + this.#minIntervalMs - performance.now();
    if (delayMs > 0) setTimeout(() => this.#flushStreams(), delayMs);
    else setImmediate(() => this.#flushStreams());
  }

  #flushStreams(): void {
    for (const stream of this.#streams) stream.uncork();
    this.#streams.clear();
    this.#lastFlushTimeMs = performance.now();
  }
}

/** Corks sockets so that a burst of frames costs each of them one system call. */
export class WriteCoalescer {
  readonly #defaultSchedule = new FlushSchedule(MIN_FLUSH_INTERVAL_MS);
  readonly #burstSchedule = new FlushSchedule(MIN_BURST_FLUSH_INTERVAL_MS);

  /** A stream that is in both schedules is flushed by the earlier one, so a busy room delays no other room's frame. */
  corkStream(stream: Writable, expectsMoreFrames: boolean): void {
    if (!stream.writableCorked) stream.cork();
    const schedule = expectsMoreFrames ? this.#burstSchedule : this.#defaultSchedule;
    schedule.addStream(stream);
  }
}
