const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay after `failureCount` consecutive failures: 2, 4, 8… up to 60 seconds. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
