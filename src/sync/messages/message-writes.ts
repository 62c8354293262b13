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

// Each function resolves when its write is stored on the device, not when the server has it.

type MessageReference = Pick<Message, 'id' | 'roomId'>;

export function sendMessage({ roomId, ...message }: NewMessage & { roomId: string }): Promise<void> {
  return enqueueWrite(sendMessageHandler, roomId, message);
}

export function editMessage({ id, roomId }: MessageReference, text: string): Promise<void> {
  return enqueueWrite(editMessageHandler, roomId, { messageId: id, text });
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
