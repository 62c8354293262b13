import type { QueryClient } from '@tanstack/react-query';

import type { OutboxItem } from '../../types/outbox';

/** One kind of queued write. Register it in `outbox-handlers.ts`. */
export interface OutboxHandler<Payload = unknown> {
  /** Stored with each item, so it must not change. */
  kind: string;
  getEntityId(payload: Payload, clientTempId: string): string;
  /** Makes the request, which must be idempotent, and writes the response to the cache. */
  sendItem(item: OutboxItem<Payload>, queryClient: QueryClient): Promise<void>;
  /** Whether an item that failed with `error` stays for the user to retry. By default it is removed. */
  shouldKeepFailedItem?(error: unknown): boolean;
  /** Shown with the reason when a failed item is removed. Without it the removal is silent. */
  rollbackMessage?: string;
  /** Whether a new item makes every earlier item of its entity unnecessary. */
  supersedesEarlierItems?: boolean;
}

export function isItemOfKind<Payload>(item: OutboxItem, handler: OutboxHandler<Payload>): item is OutboxItem<Payload> {
  return item.kind === handler.kind;
}
