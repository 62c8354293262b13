import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { listAlerts } from './list-alerts.js';
import { countUnreadNotifications, listNotifications } from './list-notifications.js';
import { getNotificationPreferences, updateNotificationPreferences } from './preferences.js';
import { markAllNotificationsRead, updateNotification } from './read-state.js';
import {
  alertListSchema,
  notificationPreferencesSchema,
  notificationQuerySchema,
  notificationSchema,
  readAllNotificationsSchema,
  unreadCountSchema,
  updateNotificationSchema,
  updatePreferencesSchema,
} from './schemas.js';

const tags = ['Notifications'];

export const notificationRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/notifications',
    {
      schema: {
        tags,
        operationId: 'listNotifications',
        summary: "List the caller's notifications: those that need action, then the rest, newest first",
        querystring: notificationQuerySchema,
        response: { 200: createListSchema(notificationSchema) },
      },
    },
    ({ actor, query }) => listNotifications(context, actor, query),
  );

  app.get(
    '/notifications/unread-count',
    {
      schema: {
        tags,
        operationId: 'countUnreadNotifications',
        summary: "Count the caller's unread notifications",
        response: { 200: unreadCountSchema },
      },
    },
    async ({ actor }) => ({ unreadCount: await countUnreadNotifications(context, actor) }),
  );

  app.post(
    '/notifications/mark-read',
    {
      schema: {
        tags,
        operationId: 'markAllNotificationsRead',
        summary: "Mark the caller's notifications as read",
        body: readAllNotificationsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, body }, reply) => {
      await markAllNotificationsRead(context, actor, body);
      return reply.code(204).send();
    },
  );

  app.patch(
    '/notifications/:id',
    {
      schema: {
        tags,
        operationId: 'updateNotification',
        summary: 'Mark one notification as read or unread',
        params: idParamsSchema,
        body: updateNotificationSchema,
        response: { 200: notificationSchema },
      },
    },
    ({ actor, params, body }) => updateNotification(context, actor, { ...body, notificationId: params.id }),
  );

  app.get(
    '/me/alerts',
    {
      schema: {
        tags,
        operationId: 'listAlerts',
        summary: "List what the caller's phone should show as system notifications",
        response: { 200: alertListSchema },
      },
    },
    ({ actor }) => listAlerts(context, actor),
  );

  app.get(
    '/me/notification-preferences',
    {
      schema: {
        tags,
        operationId: 'getNotificationPreferences',
        summary: "Get the caller's notification preferences",
        response: { 200: notificationPreferencesSchema },
      },
    },
    ({ actor }) => getNotificationPreferences(context, actor),
  );

  app.patch(
    '/me/notification-preferences',
    {
      schema: {
        tags,
        operationId: 'updateNotificationPreferences',
        summary: "Change the caller's notification preferences",
        body: updatePreferencesSchema,
        response: { 200: notificationPreferencesSchema },
      },
    },
    ({ actor, body }) => updateNotificationPreferences(context, actor, body),
  );
};
