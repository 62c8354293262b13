import { z } from 'zod';

import { createListSchema, cursorQuerySchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { listPinnedMessages, pinMessage, unpinMessage } from './pins.js';
import { addReaction, removeReaction } from './reactions.js';
import { listSavedMessageIds, listSavedMessages, saveMessage, unsaveMessage } from './saved-messages.js';
import { messageSchema, reactionParamsSchema } from './schemas.js';

const tags = ['Reactions, pins and saved messages'];

export const messageAnnotationRoutes: RoutePlugin = async (app, { context }) => {
  app.put(
    '/messages/:id/reactions/:emoji',
    {
      schema: {
        tags,
        operationId: 'addReaction',
        summary: "Add the caller's reaction",
        params: reactionParamsSchema,
        response: { 200: messageSchema },
      },
    },
    ({ actor, params }) => addReaction(context, actor, { messageId: params.id, emoji: params.emoji }),
  );

  app.delete(
    '/messages/:id/reactions/:emoji',
    {
      schema: {
        tags,
        operationId: 'removeReaction',
        summary: "Remove the caller's reaction",
        params: reactionParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await removeReaction(context, actor, { messageId: params.id, emoji: params.emoji });
      return reply.code(204).send();
    },
  );

  app.put(
    '/messages/:id/pin',
    {
      schema: {
        tags,
        operationId: 'pinMessage',
        summary: 'Pin a message to its room',
        params: idParamsSchema,
        response: { 200: messageSchema },
      },
    },
    ({ actor, params }) => pinMessage(context, actor, params.id),
  );

  app.delete(
    '/messages/:id/pin',
    {
      schema: {
        tags,
        operationId: 'unpinMessage',
        summary: 'Unpin a message',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await unpinMessage(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/rooms/:id/pinned-messages',
    {
      schema: {
        tags,
        operationId: 'listPinnedMessages',
        summary: "List a room's pinned messages, newest first",
        params: idParamsSchema,
        querystring: cursorQuerySchema,
        response: { 200: createListSchema(messageSchema) },
      },
    },
    ({ actor, params, query }) => listPinnedMessages(context, actor, { ...query, roomId: params.id }),
  );

  app.put(
    '/messages/:id/saved',
    {
      schema: {
        tags,
        operationId: 'saveMessage',
        summary: 'Save a message for the caller',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await saveMessage(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/messages/:id/saved',
    {
      schema: {
        tags,
        operationId: 'unsaveMessage',
        summary: "Remove a message from the caller's saved messages",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await unsaveMessage(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/saved-messages',
    {
      schema: {
        tags,
        operationId: 'listSavedMessages',
        summary: "List the caller's saved messages, most recently saved first",
        querystring: cursorQuerySchema,
        response: { 200: createListSchema(messageSchema) },
      },
    },
    ({ actor, query }) => listSavedMessages(context, actor, query),
  );

  app.get(
    '/me/saved-message-ids',
    {
      schema: {
        tags,
        operationId: 'listSavedMessageIds',
        summary: "List the ids of all of the caller's saved messages",
        response: { 200: createListSchema(z.uuid()) },
      },
    },
    ({ actor }) => listSavedMessageIds(context, actor),
  );
};
