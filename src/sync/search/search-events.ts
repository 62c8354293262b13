import { refreshSearchesContaining } from '../../api/search/search-queries';
import type { EventHandlers } from '../realtime/event-handler';

export const searchEventHandlers: EventHandlers = {
  'message.updated': ({ data }, { queryClient }) => refreshSearchesContaining(queryClient, data.id),
  'message.deleted': ({ data }, { queryClient }) => refreshSearchesContaining(queryClient, data.id),
  'task.updated': ({ data }, { queryClient }) => refreshSearchesContaining(queryClient, data.id),
  'task.moved': ({ data }, { queryClient }) => refreshSearchesContaining(queryClient, data.id),
  'task.deleted': ({ data }, { queryClient }) => refreshSearchesContaining(queryClient, data.id),
};
