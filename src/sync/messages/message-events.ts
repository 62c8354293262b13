import { upsertMessage } from '../../api/messages/message-cache';
import { refreshRoomEntry, updateRoomEntry } from '../../api/rooms/room-cache';
import type { EventHandlers } from '../realtime/event-handler';
import { addMessageToEntry } from '../rooms/room-entry-rules';
import { removeDeliveredItems } from './remove-delivered-items';

export const messageEventHandlers: EventHandlers = {
  'message.created': (event, { queryClient, userId }) => {
    upsertMessage(queryClient, event.data);
    updateRoomEntry(queryClient, event, (entry) => addMessageToEntry(entry, event.data, userId));
    removeDeliveredItems([event.data], userId);
  },
  'message.updated': ({ roomId, data }, { queryClient }) => {
    upsertMessage(queryClient, data);
    // An edit can change the preview and the mention count; a new reply count cannot.
    if (data.editedAt) void refreshRoomEntry(queryClient, roomId);
  },
  'message.deleted': ({ roomId, data }, { queryClient }) => {
    upsertMessage(queryClient, data);
    void refreshRoomEntry(queryClient, roomId);
  },
  'reaction.changed': ({ data }, { queryClient }) => upsertMessage(queryClient, data),
};
