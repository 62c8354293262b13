import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { definePreparedStatement } from '../../db/prepared-statement.js';
import { isConversationMessage, mentions, messages, threadReadMarkers } from '../../db/schema/messages.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { ForbiddenError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { serializeRoom } from '../rooms/read-rooms.js';
import { MAX_BADGE_COUNT, MAX_PREVIEW_LENGTH, type RoomListEntry } from './schemas.js';
import { listServiceAccountRooms } from './service-account-rooms.js';

// The ordering keeps PostgreSQL on the partial index even where one room holds most of the messages.
const unreadMessages = sql`
  from ${messages}
  where ${messages.roomId} = ${roomMembers.roomId} and ${isConversationMessage}
    and ${messages.sequence} > ${roomMembers.lastReadSequence} and ${messages.senderId} <> ${roomMembers.userId}
  order by ${messages.sequence}`;

const isMentionOfMember = sql`${mentions.userId} = ${roomMembers.userId} and ${mentions.roomId} = ${roomMembers.roomId}`;

const unreadTopLevelMentions = sql`
  from ${mentions}
  where ${isMentionOfMember} and ${mentions.threadParentId} is null
    and ${mentions.sequence} > ${roomMembers.lastReadSequence}`;

const unreadThreadMentions = sql`
  from ${mentions} left join ${threadReadMarkers} using (thread_parent_id, user_id)
  where ${isMentionOfMember} and ${mentions.threadParentId} is not null
    and ${mentions.sequence} > greatest(${threadReadMarkers.lastReadSequence}, ${roomMembers.joinedSequence})`;

/** Stops at the cap, so that the cost does not grow with a room's backlog. */
function countBadgeRows(rowSource: SQL): SQL<number> {
  return sql`(select count(*)::int from (select ${rowSource} limit ${MAX_BADGE_COUNT}) as capped_rows)`
    .inlineParams()
    .mapWith(Number);
}

function selectEntries(database: Queryable, roomCondition?: SQL) {
  const lastMessage = database
    .select({
      id: messages.id,
      sequence: messages.sequence,
      senderKind: messages.senderKind,
      senderId: messages.senderId,
      senderName: messages.senderName,
      plainText: sql<string>`left(${messages.plainText}, ${MAX_PREVIEW_LENGTH})`.as('preview_text'),
      attachmentIds: messages.attachmentIds,
      createdAt: messages.createdAt,
    })
    .from(messages)
    .where(and(eq(messages.roomId, rooms.id), isConversationMessage))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as('last_message');

  return database
    .select({
      room: rooms,
      role: roomMembers.role,
      muted: roomMembers.muted,
      lastReadSequence: roomMembers.lastReadSequence,
      lastReadAt: roomMembers.lastReadAt,
      unreadCount: countBadgeRows(unreadMessages),
      topLevelMentionCount: countBadgeRows(unreadTopLevelMentions),
      threadMentionCount: countBadgeRows(unreadThreadMentions),
      previewText: lastMessage.plainText,
      lastMessage: {
        id: lastMessage.id,
        sequence: lastMessage.sequence,
        senderKind: lastMessage.senderKind,
        senderId: lastMessage.senderId,
        senderName: lastMessage.senderName,
        attachmentIds: lastMessage.attachmentIds,
        createdAt: lastMessage.createdAt,
      },
    })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .leftJoinLateral(lastMessage, sql`true`)
    .where(and(eq(roomMembers.userId, sql.placeholder('userId')), roomCondition))
    .orderBy(desc(sql`coalesce(${lastMessage.createdAt}, ${rooms.createdAt})`), rooms.id);
}

const getListStatement = definePreparedStatement((database) => selectEntries(database).prepare('list_joined_rooms'));

const getEntryStatement = definePreparedStatement((database) =>
  selectEntries(database, eq(roomMembers.roomId, sql.placeholder('roomId'))).prepare('get_room_list_entry'),
);

function serializeEntry(row: Awaited<ReturnType<typeof selectEntries>>[number]): RoomListEntry {
  const { room, lastMessage, previewText: plainText } = row;
  return {
    role: row.role,
    muted: row.muted,
    unreadCount: row.unreadCount,
    mentionCount: Math.min(row.topLevelMentionCount + row.threadMentionCount, MAX_BADGE_COUNT),
    threadMentionCount: row.threadMentionCount,
    lastMessage: lastMessage && { plainText, ...lastMessage, createdAt: lastMessage.createdAt.toISOString() },
    lastSequence: room.lastSequence,
    lastReadSequence: row.lastReadSequence,
    lastReadAt: row.lastReadAt.toISOString(),
    // Last, because Node 20 is nine times slower at an object that starts with a spread and then adds fields.
    ...serializeRoom(room),
  };
}

/** Lists every room that `actor` has joined, including archived ones, most recently active first. */
export async function listJoinedRooms(context: ServerContext, actor: Actor): Promise<List<RoomListEntry>> {
  if (actor.serviceAccountName) return listServiceAccountRooms(context, actor);
  const rows = await getListStatement(context.database).execute({ userId: actor.id });
  return { items: rows.map(serializeEntry), nextCursor: null };
}

export async function getRoomListEntry(
  { database }: ServerContext,
  actor: Actor,
  roomId: string,
): Promise<RoomListEntry> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const [row] = await getEntryStatement(database).execute({ userId: actor.id, roomId });
  if (!row) throw new ForbiddenError();
  return serializeEntry(row);
}
