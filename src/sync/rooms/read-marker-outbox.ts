import { api } from '../../api/client';
import { refreshRoomEntry } from '../../api/rooms/room-cache';
import type { RequestBody } from '../../types/api';
import type { OutboxHandler } from '../outbox/outbox-handler';

export type ReadMarker = RequestBody<'put', '/rooms/{id}/read-marker'> & { roomId: string };

export const advanceReadMarkerHandler: OutboxHandler<ReadMarker> = {
  kind: 'readMarker.advance',
  getEntityId: ({ roomId, threadParentId }) => `${threadParentId ?? roomId}/read-marker`,
  async sendItem({ payload: { roomId, ...body } }, queryClient) {
    await api.put('/rooms/{id}/read-marker', { path: { id: roomId }, body });
    await refreshRoomEntry(queryClient, roomId);
  },
  supersedesEarlierItems: true,
};

export const markUnreadHandler: OutboxHandler<ReadMarker & { messageId: string }> = {
  kind: 'readMarker.markUnread',
  getEntityId: ({ messageId }) => `${messageId}/mark-unread`,
  async sendItem({ roomId, payload }, queryClient) {
    await api.post('/messages/{id}/mark-unread', { path: { id: payload.messageId } });
    await refreshRoomEntry(queryClient, roomId);
  },
  rollbackMessage: "The message wasn't marked unread",
};
