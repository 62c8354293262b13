import { z } from 'zod';

import { notificationKind, notificationLevel } from '../../db/schema/notifications.js';
import { timeCursorSchema } from '../../db/time-order.js';
import { createListSchema, timeInputSchema, timestampSchema } from '../../lib/schemas.js';
import { timeZoneSchema } from '../../lib/time-zone.js';

export const MAX_UNREAD_COUNT = 100;

const notificationKindSchema = z.enum(notificationKind.enumValues).meta({ id: 'NotificationKind' });

const sharedFields = {
  id: z.uuid(),
  roomId: z.uuid(),
  messageId: z.uuid().nullable(),
  threadParentId: z.uuid().nullable(),
  subjectId: z.uuid().nullable().describe('The entity that it is about, if that is not a message'),
  title: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
};

export const notificationSchema = z
  .object({
    ...sharedFields,
    kind: notificationKindSchema,
    needsAction: z.boolean().describe('True while something waits for the user, whether or not they have read it'),
    isRead: z.boolean(),
  })
  .meta({ id: 'Notification', description: 'One entry of the Activity screen' });

export const notificationQuerySchema = z.object({
  kind: notificationKindSchema.optional(),
  cursor: timeCursorSchema.optional(),
});

export const updateNotificationSchema = z.object({ isRead: z.boolean() });

export const readAllNotificationsSchema = z.object({
  kind: notificationKindSchema.optional(),
  createdUntil: timeInputSchema.describe('Later notifications stay unread, so a delayed request hides nothing'),
});

export const unreadCountSchema = z.object({ unreadCount: z.int().describe(`At most ${MAX_UNREAD_COUNT}`) });

const alertSchema = z
  .object({ ...sharedFields, kind: z.enum([...notificationKind.enumValues, 'message']) })
  .meta({ id: 'Alert', description: 'An unread notification or message, worded for display outside the app' });

export const alertListSchema = createListSchema(alertSchema)
  .extend({
    ...unreadCountSchema.shape,
    isQuietTime: z.boolean().describe("True during the user's quiet hours, when a device shows no new alert"),
  })
  .meta({ id: 'AlertList' });

const timeOfDaySchema = z.iso.time({ precision: -1 }).describe('HH:MM');

const quietHoursSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema, timeZone: timeZoneSchema })
  .refine(({ start, end }) => start !== end, { path: ['end'], error: 'Invalid end: expected a time other than start' })
  .meta({ id: 'QuietHours' });

const preferenceFieldsSchema = z.object({
  level: z.enum(notificationLevel.enumValues).describe('`mentions` covers notifications and direct messages'),
  quietHours: quietHoursSchema.nullable(),
  mailEnabled: z.boolean(),
});

export const updatePreferencesSchema = preferenceFieldsSchema.partial();

export const notificationPreferencesSchema = preferenceFieldsSchema
  .extend({ isMailAvailable: z.boolean().describe('False if the server has no `SMTP_URL`') })
  .meta({ id: 'NotificationPreferences' });

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;
export type Alert = z.infer<typeof alertSchema>;
export type AlertList = z.infer<typeof alertListSchema>;
export type QuietHours = z.infer<typeof quietHoursSchema>;
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;
export type PreferenceFields = z.infer<typeof preferenceFieldsSchema>;
export type ReadAllNotificationsInput = z.infer<typeof readAllNotificationsSchema>;
