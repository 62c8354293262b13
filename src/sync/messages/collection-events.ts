import { refreshSavedMessages, updateMessageInCollections } from '../../api/messages/collection-cache';
import type { EventHandlers } from '../realtime/event-handler';

export const collectionEventHandlers: EventHandlers = {
  'message.updated': ({ data }, { queryClient }) => updateMessageInCollections(queryClient, data),
  'message.deleted': ({ data }, { queryClient }) => updateMessageInCollections(queryClient, data),
  'saved.message.changed': (_event, { queryClient }) => refreshSavedMessages(queryClient),
};
