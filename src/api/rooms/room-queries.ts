import { queryOptions } from '@tanstack/react-query';

import type { Channel, Room, RoomListEntry, RoomMember } from '../../types/rooms';
import { api } from '../client';
import { createRoomKey, createWorkspaceKey, PERSISTED } from '../query-keys';
import type { QueryDefinition } from '../query-options';

/** Every joined room, including archived ones. Screens read it through the hooks in `src/sync/rooms/`. */
export function getRoomsQuery(): QueryDefinition<RoomListEntry[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('rooms'),
    queryFn: async () => (await api.get('/rooms')).items,
    staleTime: Infinity,
    meta: PERSISTED,
  });
}

/** One entry on its way into the room list. It is a query so that events during its fetch are applied to it. */
export function getRoomEntryQuery(roomId: string): QueryDefinition<RoomListEntry> {
  return queryOptions({
    queryKey: createWorkspaceKey('roomEntry', roomId),
    queryFn: () => api.get('/rooms/{id}/entry', { path: { id: roomId } }),
    staleTime: 0,
  });
}

/** A room that is not in the room list, such as a channel that the user has not joined. */
export function getRoomQuery(roomId: string): QueryDefinition<Room> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'details'),
    queryFn: () => api.get('/rooms/{id}', { path: { id: roomId } }),
    staleTime: 0,
  });
}

export function getRoomMembersQuery(roomId: string): QueryDefinition<RoomMember[]> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'members'),
    queryFn: async () => (await api.get('/rooms/{id}/members', { path: { id: roomId } })).items,
    meta: PERSISTED,
  });
}

/** The ids of people who joined a cross-team room's teams later. Its key extends the members', so both refresh together. */
export function getMemberSuggestionsQuery(roomId: string): QueryDefinition<string[]> {
  return queryOptions({
    queryKey: createRoomKey(roomId, 'members', 'suggestions'),
    queryFn: async () => (await api.get('/rooms/{id}/member-suggestions', { path: { id: roomId } })).items,
    staleTime: 0,
  });
}

export function getChannelsQuery(): QueryDefinition<Channel[]> {
  return queryOptions({
    queryKey: createWorkspaceKey('channels'),
    queryFn: async () => (await api.get('/channels')).items,
    meta: PERSISTED,
  });
}
