import type { QueryClient } from '@tanstack/react-query';

import { requireSession } from '../../api/client';
import { listMessagesOldestFirst } from '../../api/messages/message-pages';
import { getMessagesQuery } from '../../api/messages/message-queries';
import { removeOutboxItem } from '../../store/outbox-store';
import type { Message } from '../../types/messages';
import { enqueueWrite } from '../outbox/enqueue-write';
import { advanceReadMarkerHandler, markUnreadHandler, type ReadMarker } from '../rooms/read-marker-outbox';
import {
  deleteMessageHandler,
  editMessageHandler,
  type NewMessage,
  sendMessageHandler,
  setReactionHandler,
} from './message-outbox';
import { isDeliveredAs, type PendingMessage } from './message-overlay';

// Each function resolves when its write is stored on the device, not when the server has it.

type MessageReference = Pick<Message, 'id' | 'roomId'>;

export function sendMessage({ roomId, ...message }: NewMessage & { roomId: string }): Promise<void> {
  return enqueueWrite(sendMessageHandler, roomId, message);
}

export function editMessage({ id, roomId }: MessageReference, text: string): Promise<void> {
  return enqueueWrite(editMessageHandler, roomId, { messageId: id, text });
}

/** Replaces the text of a queued send. One that was delivered while the user was editing it is edited instead. */
export async function editPendingMessage(queryClient: QueryClient, item: PendingMessage, text: string): Promise<void> {
  const { clientTempId, roomId, payload } = item;
  const { queryKey } = getMessagesQuery({
    roomId,
    threadParentId: payload.threadParentId ?? undefined,
    isMember: true,
  });
  const messages = listMessagesOldestFirst(queryClient.getQueryData(queryKey)?.pages ?? []);
  const deliveredMessage = messages.find((message) => isDeliveredAs(item, message, requireSession().userId));
  if (deliveredMessage) return editMessage(deliveredMessage, text);

  // The new text gets a new clientTempId: had an earlier attempt arrived, the server would ignore it under the old one.
  await sendMessage({ ...payload, roomId, text });
  removeOutboxItem(clientTempId);
}

export function deleteMessage({ id, roomId }: MessageReference): Promise<void> {
  return enqueueWrite(deleteMessageHandler, roomId, { messageId: id });
}

export function setReaction({ id, roomId }: MessageReference, emoji: string, isSet: boolean): Promise<void> {
  return enqueueWrite(setReactionHandler, roomId, { messageId: id, emoji, isSet });
}

/** Marks a room or thread as read up to `marker.sequence`. The server ignores a sequence below the stored one. */
export function setReadMarker(marker: ReadMarker): Promise<void> {
  return enqueueWrite(advanceReadMarkerHandler, marker.roomId, marker);
}

export function markMessageUnread({ id, roomId, threadParentId, sequence }: Message): Promise<void> {
  return enqueueWrite(markUnreadHandler, roomId, { messageId: id, roomId, threadParentId, sequence: sequence - 1 });
}
