import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { setBotAttached } from './manage-bots.js';
import { listRoomBots } from './read-bots.js';
import { roomBotParamsSchema, roomBotSchema } from './schemas.js';

const tags = ['Bots'];

export const roomBotRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms/:id/bots',
    {
      schema: {
        tags,
        operationId: 'listRoomBots',
        summary: 'List the bots that are in a room or can be added to it',
        params: idParamsSchema,
        response: { 200: createListSchema(roomBotSchema) },
      },
    },
    ({ actor, params }) => listRoomBots(context, actor, params.id),
  );

  app.put(
    '/rooms/:id/bots/:botId',
    {
      schema: {
        tags,
        operationId: 'addRoomBot',
        summary: 'Add a bot to a room',
        params: roomBotParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setBotAttached(context, actor, { roomId: params.id, botId: params.botId, isAttached: true });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/rooms/:id/bots/:botId',
    {
      schema: {
        tags,
        operationId: 'removeRoomBot',
        summary: 'Remove a bot from a room and cancel its runs there',
        params: roomBotParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setBotAttached(context, actor, { roomId: params.id, botId: params.botId, isAttached: false });
      return reply.code(204).send();
    },
  );
};
