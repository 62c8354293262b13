import { and, eq, gt, inArray, ne, notExists, or, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { insertRows } from '../../db/insert-rows.js';
import { isConversationMessage, messages, reactions } from '../../db/schema/messages.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import type { MessageContent } from '../messages/message-content.js';
import { MAX_REPLIER_COUNT } from '../messages/refresh-thread-summary.js';
import { createMessageSearchVector } from '../messages/search-vector.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { convertContent, convertReactions, convertSender, deriveId } from './convert-message.js';
import type { ImportContext } from './import-context.js';
import { isTombstone } from './read-messages.js';
import type { SlackMessage } from './schemas.js';

const EMPTY_CONTENT: MessageContent = {
  text: '',
  body: { blocks: [] },
  plainText: '',
  mentions: [],
  mentionsAll: false,
};

function convertTimestamp(microseconds: number): Date {
  return new Date(microseconds / 1000);
}

function createMessageColumns(importContext: ImportContext, message: SlackMessage) {
  const createdAt = convertTimestamp(message.ts);
  const isDeleted = isTombstone(message);
  const content = isDeleted ? EMPTY_CONTENT : convertContent(importContext, message);
  return {
    ...convertSender(importContext, message),
    ...content,
    searchVector: isDeleted ? null : createMessageSearchVector(content.plainText, createdAt),
    createdAt,
    editedAt: message.edited ? convertTimestamp(message.edited.ts) : null,
    deletedAt: isDeleted ? createdAt : null,
  };
}

/** Returns the `threadParentId` of each of `messageIds` that exists. */
async function loadParentIds(database: Transaction, messageIds: string[]): Promise<Map<string, string | null>> {
  const rows = await database
    .select({ id: messages.id, threadParentId: messages.threadParentId })
    .from(messages)
    .where(inArray(messages.id, messageIds));
  return new Map(rows.map((row) => [row.id, row.threadParentId]));
}

/** `refreshThreadSummary` for many threads in one statement, without events. */
async function updateThreadSummaries(database: Transaction, parentIds: string[], sequence: number): Promise<void> {
  // The table's statistics lag during an import, so the planner overestimates the cost and compiles this for each batch.
  await database.execute(sql`set local jit = off`);
  await database.execute(sql`
    update ${messages} as parent
    set updated_sequence = ${sequence}, (reply_count, last_reply_at, replier_ids) = (
      select sum(reply_count), max(last_reply_at), coalesce(
        (array_agg(sender_id order by last_sequence desc) filter (where sender_kind = 'user'))[1:${MAX_REPLIER_COUNT}],
        '{}'
      )
      from (
        select sender_id, sender_kind, count(*) as reply_count, max(created_at) as last_reply_at,
          max(sequence) as last_sequence
        from ${messages}
        where thread_parent_id = parent.id and deleted_at is null
        group by sender_id, sender_kind
      ) as senders
    )
    where parent.id = any(${sql.param(parentIds)})
  `);
}

/** Moves the read marker of every member to `sequence`, except those who have a message still to read. */
async function advanceReadMarkers({ database, room }: RoomTransaction, sequence: number): Promise<void> {
  const isUnread = and(
    eq(messages.roomId, room.id),
    isConversationMessage,
    gt(messages.sequence, roomMembers.lastReadSequence),
    ne(messages.senderId, roomMembers.userId),
  );
  // The first condition holds for everyone during a first import, and spares a scan of the room per member.
  const hasReadEverything = or(
    eq(roomMembers.lastReadSequence, room.lastSequence),
    notExists(database.select().from(messages).where(isUnread)),
  );
  await database
    .update(roomMembers)
    .set({ lastReadSequence: sequence })
    .where(and(eq(roomMembers.roomId, room.id), hasReadEverything));
}

/**
 * Appends `batch` to the locked room. It bypasses `postMessage` and the event log, so nothing is notified or triggered;
 * a connected app sees the gap in the room's sequence and resyncs.
 */
export async function insertMessages(
  importContext: ImportContext,
  transaction: RoomTransaction,
  batch: SlackMessage[],
): Promise<void> {
  const { report } = importContext;
  const { database, room } = transaction;
  const getMessageId = (ts: number) => deriveId(`${room.id}/${ts}`);
  const timestamps = new Set(batch.flatMap(({ ts, thread_ts }) => [ts, thread_ts ?? ts]));
  const parentIdsByMessageId = await loadParentIds(database, [...timestamps].map(getMessageId));

  const messageRows: (typeof messages.$inferInsert)[] = [];
  const reactionRows: (typeof reactions.$inferInsert)[] = [];
  let lastSequence = room.lastSequence;
  for (const message of batch) {
    const id = getMessageId(message.ts);
    if (parentIdsByMessageId.has(id)) continue;
    // A reply whose parent is not in the export becomes a top-level message.
    const parentId = message.thread_ts ? getMessageId(message.thread_ts) : null;
    const threadParentId = parentId && parentIdsByMessageId.get(parentId) === null ? parentId : null;
    parentIdsByMessageId.set(id, threadParentId);

    const sequence = ++lastSequence;
    for (const reaction of convertReactions(importContext, message)) {
      reactionRows.push({ ...reaction, messageId: id, sequence: ++lastSequence });
    }
    const position = { id, roomId: room.id, threadParentId, sequence, updatedSequence: lastSequence };
    messageRows.push({ ...position, ...createMessageColumns(importContext, message) });
    report.addCount('files', message.files?.length ?? 0);
  }

  await advanceReadMarkers(transaction, lastSequence);
  await insertRows(database, messages, messageRows);
  await insertRows(database, reactions, reactionRows);
  const parentIds = messageRows.flatMap((row) => (row.threadParentId && !row.deletedAt ? row.threadParentId : []));
  await updateThreadSummaries(database, parentIds, lastSequence);
  await database.update(rooms).set({ lastSequence }).where(eq(rooms.id, room.id));

  report.addCount('messages', messageRows.length);
  report.addCount('reactions', reactionRows.length);
  report.addCount('earlierMessages', batch.length - messageRows.length);
}
