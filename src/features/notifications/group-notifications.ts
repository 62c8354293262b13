import { formatDateWithWeekday } from '../../lib/format-date';
import type { Notification } from '../../types/notifications';

interface NotificationGroup {
  title: string;
  entries: Notification[];
}

/** Splits `notifications`, which are in the server's order, into "Needs you" and one group per day. */
export function groupNotifications(notifications: Notification[], now = new Date()): NotificationGroup[] {
  const groups: NotificationGroup[] = [];
  for (const notification of notifications) {
    const title = notification.needsAction ? 'Needs you' : formatDateWithWeekday(notification.createdAt, now);
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === title) lastGroup.entries.push(notification);
    else groups.push({ title, entries: [notification] });
  }
  return groups;
}
