import { formatDateWithWeekday } from '../../lib/format-date';
import type { Notification } from '../../types/notifications';

export interface ActivityItem {
  notification: Notification;
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

/** Splits `notifications`, which are in the server's order, into "Needs you" and one section per day. */
export function buildActivityItems(notifications: Notification[], now = new Date()): ActivityItem[] {
  const entries = notifications.map((notification) => ({
    notification,
    sectionTitle: notification.needsAction ? 'Needs you' : formatDateWithWeekday(notification.createdAt, now),
  }));
  return entries.map((entry, index) => ({
    ...entry,
    isFirst: entry.sectionTitle !== entries[index - 1]?.sectionTitle,
    isLast: entry.sectionTitle !== entries[index + 1]?.sectionTitle,
  }));
}
