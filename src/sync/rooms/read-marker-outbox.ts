import { api } from '../../api/client';
import { refreshRoomEntry } from '../../api/rooms/room-cache';
import type { RequestBody } from '../../types/api';
import type { OutboxHandler } from '../outbox/outbox-handler';

export type ReadMarker = RequestBody<'put', '/rooms/{id}/read-marker'> & { roomId: string };

export const setReadMarkerHandler: OutboxHandler<ReadMarker> = {
  kind: 'readMarker.set',
  getEntityId: ({ roomId, threadParentId }) => `${threadParentId ?? roomId}/read-marker`,
  async sendItem({ payload: { roomId, ...body } }, queryClient) {
    await api.put('/rooms/{id}/read-marker', { path: { id: roomId }, body });
    await refreshRoomEntry(queryClient, roomId);
  },
  supersedesEarlierItems: true,
};
