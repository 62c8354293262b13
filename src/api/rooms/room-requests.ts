import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { RoomListEntry, RoomRole } from '../../types/rooms';
import { api, requireSession } from '../client';
import { refreshQueries } from '../query-cache';
import { eraseRoom, getCachedRooms, refreshRoomEntry, upsertRoomEntry } from './room-cache';
import { getChannelsQuery, getMemberSuggestionsQuery, getRoomMembersQuery } from './room-queries';

// Each function resolves once the cache shows its change, without waiting for the event.

export async function createRoom(
  queryClient: QueryClient,
  body: RequestBody<'post', '/rooms'>,
): Promise<RoomListEntry> {
  const room = await api.post('/rooms', { body });
  upsertRoomEntry(queryClient, room);
  return room;
}

/** Returns the direct room with exactly these other users. One that exists already opens offline too. */
export async function openDirectRoom(queryClient: QueryClient, otherUserIds: string[]): Promise<RoomListEntry> {
  const existingRoom = getCachedRooms(queryClient).find(
    ({ directMemberIds }) =>
      directMemberIds.length === otherUserIds.length + 1 && otherUserIds.every((id) => directMemberIds.includes(id)),
  );
  return existingRoom ?? createRoom(queryClient, { type: 'direct', memberIds: otherUserIds });
}

export async function updateRoom(
  queryClient: QueryClient,
  roomId: string,
  body: RequestBody<'patch', '/rooms/{id}'>,
): Promise<void> {
  await api.patch('/rooms/{id}', { path: { id: roomId }, body });
  await refreshRoomEntry(queryClient, roomId);
}

export async function deleteRoom(queryClient: QueryClient, roomId: string): Promise<void> {
  await api.delete('/rooms/{id}', { path: { id: roomId } });
  eraseRoom(queryClient, roomId);
}

async function refreshMembership(queryClient: QueryClient, roomId: string): Promise<void> {
  await Promise.all([
    refreshRoomEntry(queryClient, roomId),
    refreshQueries(queryClient, getRoomMembersQuery(roomId).queryKey),
  ]);
}

export async function addRoomMembers(queryClient: QueryClient, roomId: string, userIds: string[]): Promise<void> {
  await api.post('/rooms/{id}/members', { path: { id: roomId }, body: { userIds } });
  await refreshMembership(queryClient, roomId);
}

export async function joinChannel(queryClient: QueryClient, roomId: string): Promise<void> {
  await api.put('/rooms/{id}/members/{userId}', { path: { id: roomId, userId: requireSession().userId }, body: {} });
  await Promise.all([refreshMembership(queryClient, roomId), refreshQueries(queryClient, getChannelsQuery().queryKey)]);
}

export async function setMemberRole(
  queryClient: QueryClient,
  roomId: string,
  userId: string,
  role: RoomRole,
): Promise<void> {
  await api.put('/rooms/{id}/members/{userId}', { path: { id: roomId, userId }, body: { role } });
  await refreshMembership(queryClient, roomId);
}

export async function removeRoomMember(queryClient: QueryClient, roomId: string, userId: string): Promise<void> {
  await api.delete('/rooms/{id}/members/{userId}', { path: { id: roomId, userId } });
  await refreshMembership(queryClient, roomId);
}

export async function dismissMemberSuggestion(queryClient: QueryClient, roomId: string, userId: string): Promise<void> {
  await api.delete('/rooms/{id}/member-suggestions/{userId}', { path: { id: roomId, userId } });
  await refreshQueries(queryClient, getMemberSuggestionsQuery(roomId).queryKey);
}

/** `successorId` is the member who becomes an owner first. The last owner must name one. */
export async function leaveRoom(queryClient: QueryClient, roomId: string, successorId?: string): Promise<void> {
  const path = { id: roomId, userId: requireSession().userId };
  await api.delete('/rooms/{id}/members/{userId}', { path, query: { successorId } });
  eraseRoom(queryClient, roomId);
}

export async function setRoomMuted(queryClient: QueryClient, roomId: string, muted: boolean): Promise<void> {
  await api.put('/rooms/{id}/preferences', { path: { id: roomId }, body: { muted } });
  await refreshRoomEntry(queryClient, roomId);
}
