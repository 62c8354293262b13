import { onlineManager, type QueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/error-messages';
import { removeOutboxItem, updateOutbox, updateOutboxItem, useOutboxStore } from '../../store/outbox-store';
import type { OutboxItem } from '../../types/outbox';
import { showToast } from '../../ui/toast';
import type { OutboxHandler } from './outbox-handler';
import { clearRetryDelays, isFailedItem, recordFailedAttempt, selectNextItems } from './outbox-rules';

/** Makes every pending item due now. */
export function flushOutbox(): void {
  if (useOutboxStore.getState().items.length > 0) void updateOutbox(clearRetryDelays);
}

/** Sends queued items while the device has a network, one at a time per room. Returns the function that stops it. */
export function startOutboxProcessor(queryClient: QueryClient, handlers: OutboxHandler[]): () => void {
  const sendingRoomIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function handleFailure(item: OutboxItem, error: unknown, handler?: OutboxHandler) {
    const updatedItem = recordFailedAttempt(item, error, Date.now());
    if (!isFailedItem(updatedItem) || handler?.shouldKeepFailedItem?.(error)) {
      updateOutboxItem(item.clientTempId, updatedItem);
      return;
    }
    removeOutboxItem(item.clientTempId);
    if (handler?.rollbackMessage) showToast(`${handler.rollbackMessage}. ${getErrorMessage(error)}`);
  }

  async function attemptItem(item: OutboxItem) {
    const handler = handlers.find(({ kind }) => kind === item.kind);
    sendingRoomIds.add(item.roomId);
    try {
      if (!handler) throw new Error(`No outbox handler is registered for kind "${item.kind}"`);
      await handler.sendItem(item, queryClient);
      if (!isStopped) removeOutboxItem(item.clientTempId);
    } catch (error) {
      if (!isStopped) handleFailure(item, error, handler);
    }
    sendingRoomIds.delete(item.roomId);
    sendDueItems();
  }

  function sendDueItems() {
    clearTimeout(retryTimer);
    if (isStopped || !onlineManager.isOnline()) return;

    const now = Date.now();
    const getDelayMs = (item: OutboxItem) => (item.nextAttemptAt ?? Infinity) - now;
    const items = selectNextItems(useOutboxStore.getState().items).filter((item) => !sendingRoomIds.has(item.roomId));
    const nextDelayMs = Math.min(...items.map(getDelayMs).filter((delayMs) => delayMs > 0));
    if (nextDelayMs < Infinity) retryTimer = setTimeout(sendDueItems, nextDelayMs);
    items.filter((item) => getDelayMs(item) <= 0).forEach(attemptItem);
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(sendDueItems);
  const unsubscribeFromNetwork = onlineManager.subscribe(flushOutbox);
  flushOutbox();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromOutbox();
    unsubscribeFromNetwork();
  };
}
