import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { messages, reactions } from '../../db/schema/messages.js';
import type { AgentAnswer } from './agent-answer-schema.js';
import type { MessageBody } from './markdown/body-schema.js';
import type { Message, Reaction } from './schemas.js';

const reactionsByEmoji = sql`
  select ${reactions.emoji},
    array_agg(${reactions.userId} order by ${reactions.sequence}) as user_ids,
    min(${reactions.sequence}) as first_sequence
  from ${reactions}
  where ${reactions.messageId} = ${messages.id}
  group by ${reactions.emoji}`;

/** What to select or return from `messages` for `serializeMessage`. */
export const messageColumns = {
  id: messages.id,
  roomId: messages.roomId,
  sequence: messages.sequence,
  updatedSequence: messages.updatedSequence,
  threadParentId: messages.threadParentId,
  senderKind: messages.senderKind,
  senderId: messages.senderId,
  senderName: messages.senderName,
  clientTempId: messages.clientTempId,
  text: messages.text,
  body: sql<MessageBody>`${messages.body}`,
  plainText: messages.plainText,
  mentions: messages.mentions,
  mentionsAll: messages.mentionsAll,
  attachmentIds: messages.attachmentIds,
  photoSizes: messages.photoSizes,
  approvalId: messages.approvalId,
  agentAnswer: sql<AgentAnswer | null>`${messages.agentAnswer}`,
  reactions: sql<Reaction[]>`(
    select coalesce(json_agg(json_build_object('emoji', emoji, 'userIds', user_ids) order by first_sequence), '[]')
    from (${reactionsByEmoji}) as reactions_by_emoji
  )`,
  replyCount: messages.replyCount,
  replierIds: messages.replierIds,
  lastReplyAt: messages.lastReplyAt,
  pinnedBy: messages.pinnedBy,
  pinnedAt: messages.pinnedAt,
  createdAt: messages.createdAt,
  editedAt: messages.editedAt,
  deletedAt: messages.deletedAt,
};

export function serializeMessage(row: SelectResultFields<typeof messageColumns>): Message {
  return {
    ...row,
    lastReplyAt: row.lastReplyAt?.toISOString() ?? null,
    pinnedAt: row.pinnedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
    deletedAt: row.deletedAt?.toISOString() ?? null,
  };
}
