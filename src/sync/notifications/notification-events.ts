import { getNotificationPreferencesQuery, refreshNotifications } from '../../api/notifications/notification-queries';
import { refreshQueries } from '../../api/query-cache';
import { getCachedRooms } from '../../api/rooms/room-cache';
import { useAlertsStore } from '../../store/alerts-store';
import type { Message } from '../../types/messages';
import type { EventContext, EventHandlers } from '../realtime/event-handler';

const alertListeners = new Set<() => void>();

/** Calls `listener` after each event that may have changed the result of `GET /me/alerts`. Returns `unsubscribe`. */
export function subscribeToAlertChanges(listener: () => void): () => void {
  alertListeners.add(listener);
  return () => alertListeners.delete(listener);
}

function emitAlertChange(): void {
  for (const listener of alertListeners) listener();
}

function handlePossibleWithdrawal(): void {
  if (useAlertsStore.getState().shownIds.length > 0) emitAlertChange();
}

/** The server decides what is an alert. This only saves it the requests whose answer is known. */
function canCauseAlert(message: Message, { queryClient, userId }: EventContext): boolean {
  const room = getCachedRooms(queryClient).find(({ id }) => id === message.roomId);
  const preferences = queryClient.getQueryData(getNotificationPreferencesQuery().queryKey);
  if (message.senderId === userId) return false;
  // A message can arrive before either is cached, as the first one of a direct room does.
  if (!room || !preferences) return true;
  return !room.muted && (room.type === 'direct' || preferences.level === 'all');
}

export const notificationEventHandlers: EventHandlers = {
  'notification.changed': (_event, { queryClient }) => {
    void refreshNotifications(queryClient);
    emitAlertChange();
  },
  'notification.preferences.updated': (_event, { queryClient }) => {
    void refreshQueries(queryClient, getNotificationPreferencesQuery().queryKey);
    emitAlertChange();
  },
  'message.created': ({ data }, context) => {
    if (canCauseAlert(data, context)) emitAlertChange();
  },
  'message.deleted': handlePossibleWithdrawal,
  'messages.expired': handlePossibleWithdrawal,
  'read.marker.updated': handlePossibleWithdrawal,
  'room.left': handlePossibleWithdrawal,
};
