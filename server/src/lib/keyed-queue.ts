/** Runs the operations of one key one at a time, in call order. Operations of different keys run concurrently. */
export class KeyedQueue {
  readonly #resultsByKey = new Map<string, Promise<unknown>[]>();

  async run<Result>(key: string, operation: () => Promise<Result>): Promise<Result> {
    const results = this.#resultsByKey.get(key) ?? [];
    this.#resultsByKey.set(key, results);
    const result = results.at(-1)?.then(operation, operation) ?? operation();
    results.push(result);
    try {
      return await result;
    } finally {
      void results.shift();
      if (results.length === 0) this.#resultsByKey.delete(key);
    }
  }

  /** Counts the running operation and those that wait for it. */
  countOperations(key: string): number {
    return this.#resultsByKey.get(key)?.length ?? 0;
  }

  /** Resolves once every operation queued so far has settled. */
  async drain(): Promise<void> {
    await Promise.allSettled([...this.#resultsByKey.values()].flat());
  }
}
