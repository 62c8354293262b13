/** Processes one batch at a time. The items that arrive during a batch form the next one. */
export class BatchQueue<Item> {
  readonly #processBatch: (items: Item[]) => Promise<void>;
  #pendingItems: Item[] = [];
  #lastBatch: Promise<void> = Promise.resolve();

  constructor(processBatch: (items: Item[]) => Promise<void>) {
    this.#processBatch = processBatch;
  }

  /** Settles with the batch that contains `item`. */
  add(item: Item): Promise<void> {
    this.#pendingItems.push(item);
    if (this.#pendingItems.length === 1) {
      const processPendingItems = () => this.#processBatch(this.#pendingItems.splice(0));
      this.#lastBatch = this.#lastBatch.then(processPendingItems, processPendingItems);
    }
    return this.#lastBatch;
  }

  /** Settles once every item added so far is processed. */
  drain(): Promise<void> {
    return this.#lastBatch;
  }
}
