import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { messages } from './messages.js';
import { roomMembers } from './rooms.js';
import { users } from './users.js';

export const notificationKind = pgEnum('notification_kind', [
  // In module order.
  'mention',
  'threadReply',
  'taskAssigned',
  'automationDetached',
  'approval',
  'botStopped',
]);

export const notificationLevel = pgEnum('notification_level', ['all', 'mentions', 'none']);

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: uuid().notNull(),
    roomId: uuid().notNull(),
    kind: notificationKind().notNull(),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    threadParentId: uuid(),
    /** The message's `sequence`, or the room's at the time if there is no message. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** The entity that the notification is about, if that is not a message. Its table depends on `kind`. */
    subjectId: uuid(),
    /** Null for a mention or reply, whose text is read from the message and therefore follows edits. */
    title: text(),
    body: text(),
    needsAction: boolean().notNull().default(false),
    isRead: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    // Leaving a room deletes the user's notifications from it, so reading them needs no further access check.
    foreignKey({
      name: 'notifications_room_member_fk',
      columns: [table.roomId, table.userId],
      foreignColumns: [roomMembers.roomId, roomMembers.userId],
    }).onDelete('cascade'),
    uniqueIndex('notifications_message_unique').on(table.messageId, table.userId),
    index('notifications_user_index').on(table.userId, table.needsAction, table.createdAt, table.sequence, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.roomId)
      .where(sql`not ${table.isRead}`),
    index('notifications_thread_index')
      .on(table.threadParentId, table.userId, table.sequence)
      .where(sql`${table.threadParentId} is not null`),
    index('notifications_subject_index')
      .on(table.subjectId)
      .where(sql`${table.subjectId} is not null`),
  ],
);

/** A user without a row has the defaults. */
export const notificationPreferences = pgTable('notification_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  level: notificationLevel().notNull(),
  quietHours: jsonb().$type<{ start: string; end: string; timeZone: string }>(),
  mailEnabled: boolean().notNull(),
  /** Whatever was created up to this time has been considered for mail. */
  mailedUntil: timestampColumn(),
});

export type NotificationKind = (typeof notificationKind.enumValues)[number];
