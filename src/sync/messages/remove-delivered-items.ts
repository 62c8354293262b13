import { removeOutboxItem, useOutboxStore } from '../../store/outbox-store';
import type { Message } from '../../types/messages';
import { isDeliveredAs } from './message-overlay';

/** Removes the queued sends that `messages` prove delivered, so that a lost response never shows as "Not sent". */
export function removeDeliveredItems(messages: Message[], userId: string): void {
  for (const item of useOutboxStore.getState().items) {
    if (messages.some((message) => isDeliveredAs(item, message, userId))) removeOutboxItem(item.clientTempId);
  }
}
