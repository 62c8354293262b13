/** Processes one batch at a time. The items that arrive during a batch form the next one. */
export class BatchQueue<Item, Result = void> {
  readonly #processBatch: (items: Item[]) => Promise<Result>;
  #pendingItems: Item[] = [];
  #lastBatch: Promise<Result> | undefined;

  constructor(processBatch: (items: Item[]) => Promise<Result>) {
    this.#processBatch = processBatch;
  }

  /** Settles with the batch that contains `item`. */
  add(item: Item): Promise<Result> {
    this.#pendingItems.push(item);
    if (this.#lastBatch && this.#pendingItems.length > 1) return this.#lastBatch;
    const processPendingItems = () => this.#processBatch(this.#pendingItems.splice(0));
    this.#lastBatch = Promise.resolve(this.#lastBatch).then(processPendingItems, processPendingItems);
    return this.#lastBatch;
  }

  /** Settles once every item added so far is processed. */
  async drain(): Promise<void> {
    await this.#lastBatch;
  }
}
