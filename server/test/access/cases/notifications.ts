import { sendTestMessage } from '../../support/messages.js';
import { fetchNotifications } from '../../support/notifications.js';
import type { RouteCases, RouteFixture } from '../route-cases.js';

/** Gives both members of the fixture's room a notification. */
async function exchangeMentions({ owner, member, room }: RouteFixture) {
  for (const sender of [owner, member]) await sendTestMessage(sender, room, '@all hello');
  return {};
}

export const cases: RouteCases = {
  listNotifications: { access: 'filtered', createRequest: exchangeMentions },
  listAlerts: { access: 'filtered', createRequest: exchangeMentions },
  updateNotification: {
    access: 'room',
    async createRequest(fixture) {
      await exchangeMentions(fixture);
      const [notification] = await fetchNotifications(fixture.owner);
      return { path: { id: notification.id }, body: { isRead: true } };
    },
  },
  countUnreadNotifications: { access: 'user' },
  markAllNotificationsRead: {
    access: 'user',
    createRequest: () => ({ body: { createdUntil: new Date().toISOString() } }),
  },
  getNotificationPreferences: { access: 'user' },
  updateNotificationPreferences: { access: 'user', createRequest: () => ({ body: { level: 'all' } }) },
};
