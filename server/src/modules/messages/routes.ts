import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { announceTyping } from './announce-typing.js';
import { deleteMessage } from './delete-message.js';
import { editMessage } from './edit-message.js';
import { listMessages, listReplies } from './list-messages.js';
import { advanceReadMarker, markMessageUnread } from './read-markers.js';
import { getMessage } from './read-message.js';
import {
  advanceReadMarkerSchema,
  editMessageSchema,
  messagePageQuerySchema,
  messagePageSchema,
  messageSchema,
  readMarkerSchema,
  sendMessageSchema,
  typingSchema,
} from './schemas.js';
import { sendMessage } from './send-message.js';

const tags = ['Messages'];

export const messageRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms/:id/messages',
    {
      schema: {
        tags,
        operationId: 'listMessages',
        summary: "List a room's top-level messages",
        params: idParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    ({ actor, params, query }) => listMessages(context, actor, { ...query, roomId: params.id }),
  );

  app.post(
    '/rooms/:id/messages',
    {
      schema: {
        tags,
        operationId: 'sendMessage',
        summary: 'Send a message or a thread reply',
        params: idParamsSchema,
        body: sendMessageSchema,
        response: { 200: messageSchema, 201: messageSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      const { message, isCreated } = await sendMessage(context, actor, { ...body, roomId: params.id });
      return reply.code(isCreated ? 201 : 200).send(message);
    },
  );

  app.get(
    '/messages/:id',
    {
      schema: {
        tags,
        operationId: 'getMessage',
        summary: 'Get a message',
        params: idParamsSchema,
        response: { 200: messageSchema },
      },
    },
    ({ actor, params }) => getMessage(context, actor, params.id),
  );

  app.patch(
    '/messages/:id',
    {
      schema: {
        tags,
        operationId: 'editMessage',
        summary: "Edit the caller's own message within 24 hours",
        params: idParamsSchema,
        body: editMessageSchema,
        response: { 200: messageSchema },
      },
    },
    ({ actor, params, body }) => editMessage(context, actor, { ...body, messageId: params.id }),
  );

  app.delete(
    '/messages/:id',
    {
      schema: {
        tags,
        operationId: 'deleteMessage',
        summary: "Erase a message's content and keep its thread",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteMessage(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/messages/:id/replies',
    {
      schema: {
        tags,
        operationId: 'listReplies',
        summary: "List a thread's replies",
        params: idParamsSchema,
        querystring: messagePageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    ({ actor, params, query }) => listReplies(context, actor, { ...query, threadParentId: params.id }),
  );

  app.put(
    '/rooms/:id/read-marker',
    {
      schema: {
        tags,
        operationId: 'advanceReadMarker',
        summary: 'Mark a room or one of its threads as read up to a sequence',
        params: idParamsSchema,
        body: advanceReadMarkerSchema,
        response: { 200: readMarkerSchema },
      },
    },
    ({ actor, params, body }) => advanceReadMarker(context, actor, { ...body, roomId: params.id }),
  );

  app.post(
    '/messages/:id/mark-unread',
    {
      schema: {
        tags,
        operationId: 'markMessageUnread',
        summary: 'Move the read marker to just before a message',
        params: idParamsSchema,
        response: { 200: readMarkerSchema },
      },
    },
    ({ actor, params }) => markMessageUnread(context, actor, params.id),
  );

  app.post(
    '/rooms/:id/typing',
    {
      schema: {
        tags,
        operationId: 'announceTyping',
        summary: "Tell a room's members that the caller is typing",
        params: idParamsSchema,
        body: typingSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      await announceTyping(context, actor, { ...body, roomId: params.id });
      return reply.code(204).send();
    },
  );
};
