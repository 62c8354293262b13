/** Runs the operations of one key one at a time, in call order. Operations of different keys run concurrently. */
export class KeyedQueue {
  readonly #tailsByKey = new Map<string, Promise<unknown>>();

  async run<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const result = this.#tailsByKey.get(key)?.then(operation, operation) ?? operation();
    this.#tailsByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (this.#tailsByKey.get(key) === result) this.#tailsByKey.delete(key);
    }
  }

  /** Resolves once every operation queued so far has settled. */
  async drain(): Promise<void> {
    await Promise.allSettled(this.#tailsByKey.values());
  }
}
