import { prefetchFeed } from '../../api/messages/message-cache';
import { refreshQueries } from '../../api/query-cache';
import { eraseRoom, refreshRoomEntry, updateRoomEntry } from '../../api/rooms/room-cache';
import { getChannelsQuery, getRoomMembersQuery } from '../../api/rooms/room-queries';
import type { EventOfType } from '../../types/events';
import type { EventContext, EventHandlers } from '../realtime/event-handler';

const MEMBER_COUNT_CHANGES = { 'room.member.added': 1, 'room.member.updated': 0, 'room.member.removed': -1 };

function handleMemberEvent(
  event: EventOfType<keyof typeof MEMBER_COUNT_CHANGES>,
  { queryClient, userId }: EventContext,
): void {
  updateRoomEntry(queryClient, event, (entry) => ({
    ...entry,
    memberCount: entry.memberCount + MEMBER_COUNT_CHANGES[event.type],
    role: event.data.userId === userId ? event.data.role : entry.role,
  }));
  void refreshQueries(queryClient, getRoomMembersQuery(event.roomId).queryKey);
}

export const roomEventHandlers: EventHandlers = {
  'room.joined': async ({ roomId }, { queryClient, resyncRoom }) => {
    void refreshQueries(queryClient, getChannelsQuery().queryKey);
    const entry = await refreshRoomEntry(queryClient, roomId);
    if (entry) await resyncRoom(roomId, entry.lastSequence);
    await prefetchFeed(queryClient, roomId);
  },
  'room.left': ({ roomId }, { queryClient }) => {
    eraseRoom(queryClient, roomId);
    void refreshQueries(queryClient, getChannelsQuery().queryKey);
  },
  'room.updated': (event, { queryClient }) =>
    updateRoomEntry(queryClient, event, (entry) => ({ ...entry, ...event.data })),
  'room.member.added': handleMemberEvent,
  'room.member.updated': handleMemberEvent,
  'room.member.removed': handleMemberEvent,
  'room.preferences.updated': ({ roomId }, { queryClient }) => refreshRoomEntry(queryClient, roomId),
  'read.marker.updated': ({ roomId }, { queryClient }) => refreshRoomEntry(queryClient, roomId),
  'channel.changed': (_event, { queryClient }) => refreshQueries(queryClient, getChannelsQuery().queryKey),
};
