import type { Writable } from 'node:stream';

const MIN_FLUSH_INTERVAL_MS = 10;

/**
 * Corks sockets so that a burst of frames costs each of them one system call. The first frame after a pause leaves in
 * the same event loop iteration; only frames that closely follow a flush wait for the next one.
 */
export class WriteCoalescer {
  readonly #corkedStreams = new Set<Writable>();
  #lastFlushTimeMs = -Infinity;

  corkStream(stream: Writable): void {
    if (this.#corkedStreams.has(stream)) return;
    if (this.#corkedStreams.size === 0) this.#scheduleFlush();
    stream.cork();
    this.#corkedStreams.add(stream);
  }

  #scheduleFlush(): void {
    const delayMs = this.#lastFlushTimeMs + MIN_FLUSH_INTERVAL_MS - performance.now();
    if (delayMs > 0) setTimeout(() => this.#flushStreams(), delayMs);
    else setImmediate(() => this.#flushStreams());
  }

  #flushStreams(): void {
    for (const stream of this.#corkedStreams) stream.uncork();
    this.#corkedStreams.clear();
    this.#lastFlushTimeMs = performance.now();
  }
}
