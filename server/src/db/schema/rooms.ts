import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, timestampColumn } from './columns.js';
import { users } from './users.js';

export const roomType = pgEnum('room_type', ['channel', 'group', 'direct', 'crossTeam']);
export const roomRole = pgEnum('room_role', ['owner', 'member']);
export const automationKind = pgEnum('automation_kind', ['agent', 'bot', 'serviceAccount', 'webhook']);

export const CHANNEL_NAME_INDEX = 'rooms_normalized_channel_name_unique';

export const rooms = pgTable(
  'rooms',
  {
    id: idColumn(),
    type: roomType().notNull(),
    /** Null for a direct room. */
    name: text(),
    /** Null unless the room is a channel. */
    normalizedChannelName: text(),
    /** Sorted, so that one set of users has one room. Null unless the room is direct. */
    directMemberIds: uuid().array(),
    teamIds: uuid().array().notNull().default([]),
    topic: text(),
    memberCount: integer().notNull().default(0),
    inheritsRetention: boolean().notNull().default(true),
    retentionDays: integer(),
    archived: boolean().notNull().default(false),
    /** The kinds in `room_automations`. Every write reads this row, so a listener skips a room without a query. */
    automationKinds: automationKind().array().notNull().default([]),
    lastSequence: bigint({ mode: 'number' }).notNull().default(0),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex(CHANNEL_NAME_INDEX).on(table.normalizedChannelName),
    uniqueIndex('rooms_direct_member_ids_unique').on(table.directMemberIds),
  ],
);

export const roomMembers = pgTable(
  'room_members',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: roomRole().notNull().default('member'),
    muted: boolean().notNull().default(false),
    /** The user was in one of the room's teams when added, and leaves the room with the last of them. */
    joinedThroughTeam: boolean().notNull().default(false),
    /** The first event of the transaction that added the user, or 0 if the room was created with them. */
    joinedSequence: bigint({ mode: 'number' }).notNull().default(0),
    joinedAt: timestampColumn().notNull(),
    lastReadSequence: bigint({ mode: 'number' }).notNull().default(0),
    lastReadAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] }), index('room_members_user_index').on(table.userId)],
);

/** Team members whom a cross-team room's owners are no longer offered to add. */
export const dismissedMemberSuggestions = pgTable(
  'dismissed_member_suggestions',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] })],
);

/** A short-lived buffer from which each server process reads the events that other processes committed. */
export const roomEvents = pgTable(
  'room_events',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).notNull(),
    /** The `id` of the event's entity, by which its copies are found when it is erased. */
    entityId: uuid(),
    /** Set when the event ends this user's membership. It is the last one that their sockets receive. */
    removedUserId: uuid(),
    /** The serialized event, exactly as sockets receive it. */
    frame: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.sequence] })],
);

export type RoomRow = typeof rooms.$inferSelect;
export type RoomType = RoomRow['type'];
export type RoomMemberRow = typeof roomMembers.$inferSelect;
export type RoomRole = RoomMemberRow['role'];
