import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { mentions, messages } from '../../db/schema/messages.js';
import { roomMembers } from '../../db/schema/rooms.js';
import type { Message } from './schemas.js';

/** Records a mention for each current member of the room that the stored `message` names, except its sender. */
export async function insertMentions(database: Transaction, message: Message): Promise<void> {
  if (!message.mentionsAll && message.mentions.length === 0) return;
  const isMentioned = message.mentionsAll ? undefined : inArray(roomMembers.userId, message.mentions);
  await database.insert(mentions).select(
    database
      .select({
        messageId: messages.id,
        userId: roomMembers.userId,
        roomId: messages.roomId,
        threadParentId: messages.threadParentId,
        sequence: messages.sequence,
      })
      .from(messages)
      .innerJoin(roomMembers, eq(roomMembers.roomId, messages.roomId))
      .where(and(eq(messages.id, message.id), ne(roomMembers.userId, messages.senderId), isMentioned)),
  );
}
