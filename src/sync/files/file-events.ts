import { refreshFile, refreshFileLists, refreshRoomFiles } from '../../api/files/file-cache';
import { refreshSearchesContaining } from '../../api/search/search-queries';
import type { EventOfType } from '../../types/events';
import type { EventContext, EventHandlers } from '../realtime/event-handler';

function handleFileEvent(
  { roomId, data: { id } }: EventOfType<'file.uploaded' | 'file.updated' | 'file.deleted'>,
  { queryClient }: EventContext,
): void {
  void refreshFile(queryClient, { id, roomId });
  refreshSearchesContaining(queryClient, id);
}

export const fileEventHandlers: EventHandlers = {
  'file.uploaded': handleFileEvent,
  'file.updated': handleFileEvent,
  'file.deleted': handleFileEvent,
  'folder.changed': ({ roomId }, { queryClient }) => refreshFileLists(queryClient, roomId),
  // The user's role decides whether owners-only files open.
  'room.member.updated': ({ roomId, data }, { queryClient, userId }) => {
    if (data.userId === userId) void refreshRoomFiles(queryClient, roomId);
  },
};
