import type { QueryClient } from '@tanstack/react-query';

import type { RequestBody } from '../../types/api';
import type { RoomListEntry, RoomRole } from '../../types/rooms';
import { api, requireSession } from '../client';
import { refreshQueries } from '../query-cache';
import { eraseRoom, getCachedRooms, refreshRoomEntry, upsertRoomEntry } from './room-cache';
import { getRoomMembersQuery } from './room-queries';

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
      directMemberIds?.length === otherUserIds.length + 1 && otherUserIds.every((id) => directMemberIds.includes(id)),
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
  for (const userId of userIds)
    await api.put('/rooms/{id}/members/{userId}', { path: { id: roomId, userId }, body: {} });
  await refreshMembership(queryClient, roomId);
}

export function joinChannel(queryClient: QueryClient, roomId: string): Promise<void> {
  return addRoomMembers(queryClient, roomId, [requireSession().userId]);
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

export async function leaveRoom(queryClient: QueryClient, roomId: string): Promise<void> {
  await api.delete('/rooms/{id}/members/{userId}', { path: { id: roomId, userId: requireSession().userId } });
  eraseRoom(queryClient, roomId);
}
