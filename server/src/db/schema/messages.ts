import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { idColumn, searchVectorColumn, timestampColumn } from './columns.js';
import { roomMembers, rooms } from './rooms.js';
import { users } from './users.js';

export const senderKind = pgEnum('sender_kind', ['user', 'agent', 'bot', 'system']);

export const CLIENT_TEMP_ID_INDEX = 'messages_client_temp_id_unique';

/** The messages that count as unread and can be a room's preview. Has no parameter, so that it matches its index. */
export const isConversationMessage = sql`thread_parent_id is null and deleted_at is null and sender_kind <> 'system'`;

/** The search index's second column. It is an array because GIN indexes a plain `uuid` only with an extension. */
export const messageSearchScope = sql`(array[room_id, sender_id])`;

/** Has no parameter, so that it matches its index. */
export const hasAttachments = sql`attachment_ids <> '{}'`;

export interface PhotoSize {
  fileId: string;
  width: number;
  height: number;
}

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    sequence: bigint({ mode: 'number' }).notNull(),
    updatedSequence: bigint({ mode: 'number' }).notNull(),
    threadParentId: uuid().references((): AnyPgColumn => messages.id),
    senderKind: senderKind().notNull(),
    /** No foreign key: it names a user, agent, bot, webhook or service account, and the message outlives it. */
    senderId: uuid().notNull(),
    senderName: text(),
    clientTempId: text(),
    text: text().notNull(),
    body: jsonb().notNull(),
    plainText: text().notNull(),
    /** From `createMessageSearchVector`. Null for a notice and a deleted message. */
    searchVector: searchVectorColumn(),
    mentions: uuid().array().notNull().default([]),
    mentionsAll: boolean().notNull().default(false),
    attachmentIds: uuid().array().notNull().default([]),
    photoSizes: jsonb().$type<PhotoSize[]>().notNull().default([]),
    /** No foreign key: the approval refers to its message. */
    approvalId: uuid(),
    agentAnswer: jsonb(),
    replyCount: integer().notNull().default(0),
    replierIds: uuid().array().notNull().default([]),
    lastReplyAt: timestampColumn(),
    pinnedBy: uuid().references(() => users.id),
    pinnedAt: timestampColumn(),
    createdAt: timestampColumn().notNull(),
    editedAt: timestampColumn(),
    deletedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex('messages_room_sequence_unique').on(table.roomId, table.sequence),
    uniqueIndex(CLIENT_TEMP_ID_INDEX)
      .on(table.senderId, table.clientTempId, table.roomId)
      .where(sql`${table.clientTempId} is not null`),
    index('messages_thread_index')
      .on(table.threadParentId, table.sequence)
      .where(sql`${table.threadParentId} is not null`),
    index('messages_pinned_index')
      .on(table.roomId, table.sequence)
      .where(sql`${table.pinnedAt} is not null`),
    // Covers the unread count, which therefore reads no table rows.
    index('messages_unread_index').on(table.roomId, table.sequence, table.senderId).where(isConversationMessage),
    index('messages_attachment_index').using('gin', table.attachmentIds).where(hasAttachments),
    // The last three columns let a retention preview count without reading table rows.
    index('messages_created_at_index').on(table.createdAt, table.roomId, table.senderKind, table.deletedAt),
    // A search probes the index once per week of history, and each probe would scan the `fastupdate` pending list.
    index('messages_search_index')
      .using('gin', table.searchVector, messageSearchScope)
      .with({ fastupdate: 'off' })
      .where(sql`${table.searchVector} is not null`),
  ],
);

export const reactions = pgTable(
  'reactions',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    emoji: text().notNull(),
    /** No foreign key: it names a user or a service account. */
    userId: uuid().notNull(),
    /** The room event that added the reaction; orders a message's reactions. */
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.emoji, table.userId] })],
);

/** One row per room member that a message mentions, with `@all` expanded and the sender left out. */
export const mentions = pgTable(
  'mentions',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    roomId: uuid().notNull(),
    threadParentId: uuid(),
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    foreignKey({
      name: 'mentions_room_member_fk',
      columns: [table.roomId, table.userId],
      foreignColumns: [roomMembers.roomId, roomMembers.userId],
    }).onDelete('cascade'),
    index('mentions_room_member_index').on(table.userId, table.roomId, table.threadParentId, table.sequence),
  ],
);

export const threadReadMarkers = pgTable(
  'thread_read_markers',
  {
    threadParentId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastReadSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadParentId, table.userId] })],
);

export const savedMessages = pgTable(
  'saved_messages',
  {
    /** Increases with each save, and is the list's order and cursor. */
    id: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index('saved_messages_user_index').on(table.userId, table.id),
  ],
);
