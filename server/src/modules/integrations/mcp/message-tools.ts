import { randomUUID } from 'node:crypto';

import { inArray } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../../../db/schema/users.js';
import { idSchema, type List } from '../../../lib/schemas.js';
import type { ServerContext } from '../../context.js';
import { listMessages, listReplies } from '../../messages/list-messages.js';
import { getMessage } from '../../messages/read-message.js';
import { editMessageSchema, messagePageQuerySchema, type Message } from '../../messages/schemas.js';
import { sendMessage } from '../../messages/send-message.js';
import { messageSearchQuerySchema } from '../../search/schemas.js';
import { searchMessages } from '../../search/search-messages.js';
import { createMessageUrl } from '../../workspace/link-urls.js';
import { defineTool } from './define-tool.js';

const cursorSchema = messagePageQuerySchema.shape.cursor.describe('The `nextCursor` of the previous result');

/** Names the senders, and omits the fields that would only fill a model's context. */
async function summarizeMessages({ database, config }: ServerContext, { items, nextCursor }: List<Message>) {
  const senderIds = items.map((message) => message.senderId);
  const senders = await database
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, senderIds));
  const messages = items.map(({ id, roomId, threadParentId, senderId, senderKind, senderName, ...message }) => ({
    id,
    roomId,
    threadParentId,
    senderKind,
    senderName: senderName ?? senders.find((sender) => sender.id === senderId)?.displayName,
    text: message.deletedAt ? 'Message deleted' : message.text,
    replyCount: message.replyCount,
    createdAt: message.createdAt,
    url: createMessageUrl(config, id),
  }));
  return { messages, nextCursor };
}

export const messageTools = [
  defineTool({
    name: 'search_messages',
    description: 'Search the messages of every room that the user may read, newest first.',
    scope: 'read',
    inputSchema: messageSearchQuerySchema,
    run: async (context, actor, input) => summarizeMessages(context, await searchMessages(context, actor, input)),
  }),

  defineTool({
    name: 'read_room',
    description: "Read a room's 50 newest top-level messages, newest first. `cursor` continues with older ones.",
    scope: 'read',
    inputSchema: z.object({ roomId: idSchema, cursor: cursorSchema }),
    run: async (context, actor, input) => summarizeMessages(context, await listMessages(context, actor, input)),
  }),

  defineTool({
    name: 'read_thread',
    description: 'Read a thread: its parent, then its 50 newest replies in order. `cursor` continues with older ones.',
    scope: 'read',
    inputSchema: z.object({ messageId: idSchema.describe('The parent or any reply'), cursor: cursorSchema }),
    async run(context, actor, { messageId, cursor }) {
      const message = await getMessage(context, actor, messageId);
      const parent = message.threadParentId ? await getMessage(context, actor, message.threadParentId) : message;
      const { items, nextCursor } = await listReplies(context, actor, { threadParentId: parent.id, cursor });
      return summarizeMessages(context, { items: [parent, ...items.toReversed()], nextCursor });
    },
  }),

  defineTool({
    name: 'post_message',
    description: 'Post a Markdown message as the user, in a room or a thread. `@username` notifies that person.',
    scope: 'write',
    inputSchema: editMessageSchema.extend({ roomId: idSchema, threadParentId: idSchema.optional() }),
    async run(context, actor, input) {
      const { message } = await sendMessage(context, actor, { ...input, clientTempId: randomUUID() });
      return { id: message.id, url: createMessageUrl(context.config, message.id) };
    },
  }),
];
