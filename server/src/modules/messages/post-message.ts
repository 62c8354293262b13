import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { definePreparedStatement } from '../../db/prepared-statement.js';
import { messages, type PhotoSize } from '../../db/schema/messages.js';
import { requireAttachments } from '../files/attachments.js';
import { announceUpload } from '../files/upload-file.js';
import { notifyAboutNewMessage } from '../notifications/message-notifications.js';
import { requireUnarchivedRoom } from '../rooms/access.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import type { AgentAnswer } from './agent-answer-schema.js';
import { insertMentions } from './insert-mentions.js';
import type { MessageContent } from './message-content.js';
import { requireThreadParent } from './read-message.js';
import { refreshThreadSummary } from './refresh-thread-summary.js';
import type { Message } from './schemas.js';
import { createMessageSearchVector } from './search-vector.js';

/** Webhooks and service accounts post as `bot`. The `id` of a `system` sender is the user who caused the notice. */
export type MessageSender =
  { kind: 'user' | 'system'; id: string } | { kind: 'agent' | 'bot'; id: string; name: string };

export interface NewMessage {
  sender: MessageSender;
  content: MessageContent;
  threadParentId?: string | null;
  attachmentIds?: string[];
  approvalId?: string;
  agentAnswer?: AgentAnswer;
  /** Unique per sender and room; a repeated value violates `CLIENT_TEMP_ID_INDEX`. */
  clientTempId?: string;
}

const getInsertStatement = definePreparedStatement((database) =>
  database
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      roomId: sql.placeholder('roomId'),
      sequence: sql.placeholder('sequence'),
      updatedSequence: sql.placeholder('sequence'),
      threadParentId: sql.placeholder('threadParentId'),
      senderKind: sql.placeholder('senderKind'),
      senderId: sql.placeholder('senderId'),
      senderName: sql.placeholder('senderName'),
      clientTempId: sql.placeholder('clientTempId'),
      text: sql.placeholder('text'),
      body: sql.placeholder('body'),
      plainText: sql.placeholder('plainText'),
      searchVector: sql.placeholder('searchVector'),
      mentions: sql.placeholder('mentions'),
      mentionsAll: sql.placeholder('mentionsAll'),
      attachmentIds: sql.placeholder('attachmentIds'),
      photoSizes: sql.placeholder('photoSizes'),
      approvalId: sql.placeholder('approvalId'),
      // A bare placeholder would store null as the JSON value null.
      agentAnswer: sql`${sql.placeholder('agentAnswer')}`,
      createdAt: sql.placeholder('currentTime'),
    })
    .prepare('insert_message'),
);

/** Built here rather than read back from the insert, which would cost a round trip while the room is locked. */
function createMessage(transaction: RoomTransaction, newMessage: NewMessage, photoSizes: PhotoSize[]): Message {
  const { sender, content } = newMessage;
  const sequence = transaction.getNextSequence();
  return {
    id: randomUUID(),
    roomId: transaction.room.id,
    sequence,
    updatedSequence: sequence,
    threadParentId: newMessage.threadParentId ?? null,
    senderKind: sender.kind,
    senderId: sender.id,
    senderName: 'name' in sender ? sender.name : null,
    clientTempId: newMessage.clientTempId ?? null,
    text: content.text,
    body: content.body,
    plainText: content.plainText,
    mentions: content.mentions,
    mentionsAll: content.mentionsAll,
    attachmentIds: newMessage.attachmentIds ?? [],
    photoSizes,
    approvalId: newMessage.approvalId ?? null,
    agentAnswer: newMessage.agentAnswer ?? null,
    reactions: [],
    replyCount: 0,
    replierIds: [],
    lastReplyAt: null,
    pinnedBy: null,
    pinnedAt: null,
    createdAt: transaction.currentTime.toISOString(),
    editedAt: null,
    deletedAt: null,
  };
}

/** Adds a message to the locked room. The caller has checked that `sender` may post there. */
export async function postMessage(transaction: RoomTransaction, newMessage: NewMessage): Promise<Message> {
  const { database, room, currentTime } = transaction;
  const { sender, threadParentId, attachmentIds = [] } = newMessage;
  if (sender.kind !== 'system') requireUnarchivedRoom(room);
  if (threadParentId) await requireThreadParent(database, room.id, threadParentId);
  const { photoSizes, unsentFileIds } = await requireAttachments(transaction, sender, attachmentIds);

  const message = createMessage(transaction, newMessage, photoSizes);
  const searchVector = sender.kind === 'system' ? null : createMessageSearchVector(message.plainText, currentTime);
  await Promise.all([
    getInsertStatement(database).execute({ searchVector, currentTime, ...message }),
    transaction.appendEvent({ type: 'message.created', data: message }),
  ]);

  await insertMentions(database, message);
  await notifyAboutNewMessage(transaction, message);
  for (const fileId of unsentFileIds) await announceUpload(transaction, fileId);
  if (threadParentId) await refreshThreadSummary(transaction, threadParentId);
  return message;
}
