import { createListSchema, idParamsSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { getRoom, listChannels, listRoomMembers } from './read-rooms.js';
import { channelSchema, roomMemberSchema, roomPreferencesSchema, roomSchema } from './schemas.js';
import { setRoomPreferences } from './set-room-preferences.js';

const tags = ['Rooms'];

export const roomRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/channels',
    {
      schema: {
        tags,
        operationId: 'listChannels',
        summary: 'List every public channel by name, including archived ones',
        response: { 200: createListSchema(channelSchema) },
      },
    },
    ({ actor }) => listChannels(context, actor),
  );

  app.get(
    '/rooms/:id',
    {
      schema: {
        tags,
        operationId: 'getRoom',
        summary: 'Get a room',
        params: idParamsSchema,
        response: { 200: roomSchema },
      },
    },
    ({ actor, params }) => getRoom(context, actor, params.id),
  );

  app.get(
    '/rooms/:id/members',
    {
      schema: {
        tags,
        operationId: 'listRoomMembers',
        summary: "List all of a room's members, owners first",
        params: idParamsSchema,
        response: { 200: createListSchema(roomMemberSchema) },
      },
    },
    ({ actor, params }) => listRoomMembers(context, actor, params.id),
  );

  app.put(
    '/rooms/:id/preferences',
    {
      schema: {
        tags,
        operationId: 'setRoomPreferences',
        summary: 'Mute or unmute a room for the caller',
        params: idParamsSchema,
        body: roomPreferencesSchema,
        response: { 200: roomPreferencesSchema },
      },
    },
    ({ actor, params, body }) => setRoomPreferences(context, actor, { ...body, roomId: params.id }),
  );
};
