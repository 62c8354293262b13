import { ApiError, getErrorCode, getErrorStatus, isPermanentError } from '../../api/api-error';
import { calculateBackoffMs } from '../../lib/backoff';
import type { OutboxItem } from '../../types/outbox';

const MAX_ATTEMPTS = 5;
const DEFAULT_RETRY_AFTER_SECONDS = 2;

export function isFailedItem(item: OutboxItem): boolean {
  return item.errorCode !== null;
}

/** Returns each room's next item: its oldest pending one that no failed item of the same entity precedes. */
export function selectNextItems(items: OutboxItem[]): OutboxItem[] {
  const blockedEntityIds = new Set<string>();
  const nextItemByRoomId = new Map<string, OutboxItem>();
  for (const item of items) {
    if (isFailedItem(item)) blockedEntityIds.add(item.entityId);
    if (!blockedEntityIds.has(item.entityId) && !nextItemByRoomId.has(item.roomId)) {
      nextItemByRoomId.set(item.roomId, item);
    }
  }
  return [...nextItemByRoomId.values()];
}

/** Returns `item` as it is after an attempt that ended with `error` at the time `now`. */
export function recordFailedAttempt(item: OutboxItem, error: unknown, now: number): OutboxItem {
  const status = getErrorStatus(error);
  // A lost network, an ended session and a rate limit say nothing about the item, so they cost no attempt.
  if (error instanceof ApiError && (error.code === 'offline' || status === 401 || status === 429)) {
    return { ...item, nextAttemptAt: now + (error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000 };
  }
  const attempts = item.attempts + 1;
  if (isPermanentError(error) || attempts >= MAX_ATTEMPTS) return { ...item, attempts, errorCode: getErrorCode(error) };
  return { ...item, attempts, nextAttemptAt: now + calculateBackoffMs(attempts) };
}

export function clearRetryDelays(items: OutboxItem[]): OutboxItem[] {
  return items.map((item) => ({ ...item, nextAttemptAt: 0 }));
}
