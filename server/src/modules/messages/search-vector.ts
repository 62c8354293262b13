import { DAY_MS } from '../../lib/clock.js';
import { createSearchVector } from '../../lib/search/tokenize-text.js';

// Each lexeme of a message starts with the number of the week in which it was sent, which partitions the GIN index by
// time. A search reads one week after another until its page is full, so its cost does not depend on how often a word
// occurs in the whole history.
const BUCKET_DURATION_MS = 7 * DAY_MS;

export function getSearchBucket(time: Date): number {
  return Math.floor(time.getTime() / BUCKET_DURATION_MS);
}

export function formatLexemePrefix(bucket: number): string {
  return `${bucket}:`;
}

/** Returns the `searchVector` of a message. It must be recomputed whenever `plainText` or `createdAt` changes. */
export function createMessageSearchVector(plainText: string, createdAt: Date): string {
  return createSearchVector(plainText, formatLexemePrefix(getSearchBucket(createdAt)));
}
