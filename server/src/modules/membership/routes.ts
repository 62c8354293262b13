import { z } from 'zod';

import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { roomMemberSchema, roomSchema } from '../rooms/schemas.js';
import { createRoom } from './create-room.js';
import { deleteRoom } from './delete-room.js';
import { addRoomMembers, removeRoomMember, setRoomMember } from './manage-members.js';
import { dismissMemberSuggestion, listMemberSuggestions } from './member-suggestions.js';
import { getRoomListEntry, listJoinedRooms } from './room-list.js';
import {
  addRoomMembersSchema,
  createRoomSchema,
  memberParamsSchema,
  removeRoomMemberQuerySchema,
  roomListEntrySchema,
  setRoomMemberSchema,
  updateRoomSchema,
} from './schemas.js';
import { updateRoom } from './update-room.js';

const tags = ['Rooms'];

export const membershipRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms',
    {
      schema: {
        tags,
        operationId: 'listJoinedRooms',
        summary: "List all of the caller's rooms with their unread counts, most recently active first",
        response: { 200: createListSchema(roomListEntrySchema) },
      },
    },
    ({ actor }) => listJoinedRooms(context, actor),
  );

  app.get(
    '/rooms/:id/entry',
    {
      schema: {
        tags,
        operationId: 'getRoomListEntry',
        summary: "Get one entry of the caller's room list",
        params: idParamsSchema,
        response: { 200: roomListEntrySchema },
      },
    },
    ({ actor, params }) => getRoomListEntry(context, actor, params.id),
  );

  app.post(
    '/rooms',
    {
      schema: {
        tags,
        operationId: 'createRoom',
        summary: 'Create a room, or reopen the direct room of the same members',
        body: createRoomSchema,
        response: { 200: roomListEntrySchema, 201: roomListEntrySchema },
      },
    },
    async ({ actor, body }, reply) => {
      const { room, isCreated } = await createRoom(context, actor, body);
      return reply.code(isCreated ? 201 : 200).send(room);
    },
  );

  app.patch(
    '/rooms/:id',
    {
      schema: {
        tags,
        operationId: 'updateRoom',
        summary: "Change a room's settings, archive it or restore it",
        params: idParamsSchema,
        body: updateRoomSchema,
        response: { 200: roomSchema },
      },
    },
    ({ actor, params, body }) => updateRoom(context, actor, { ...body, roomId: params.id }),
  );

  app.delete(
    '/rooms/:id',
    {
      schema: {
        tags,
        operationId: 'deleteRoom',
        summary: 'Delete a room and everything in it',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteRoom(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/rooms/:id/members',
    {
      schema: {
        tags,
        operationId: 'addRoomMembers',
        summary: 'Add several users to a room, and list those who were not members',
        params: idParamsSchema,
        body: addRoomMembersSchema,
        response: { 200: createListSchema(roomMemberSchema) },
      },
    },
    ({ actor, params, body }) => addRoomMembers(context, actor, { ...body, roomId: params.id }),
  );

  app.put(
    '/rooms/:id/members/:userId',
    {
      schema: {
        tags,
        operationId: 'setRoomMember',
        summary: "Join a channel, add a user, or change a member's role",
        params: memberParamsSchema,
        body: setRoomMemberSchema,
        response: { 200: roomMemberSchema },
      },
    },
    ({ actor, params, body }) => setRoomMember(context, actor, { ...body, roomId: params.id, userId: params.userId }),
  );

  app.delete(
    '/rooms/:id/members/:userId',
    {
      schema: {
        tags,
        operationId: 'removeRoomMember',
        summary: 'Leave a room, or remove a member',
        params: memberParamsSchema,
        querystring: removeRoomMemberQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params, query }, reply) => {
      await removeRoomMember(context, actor, { ...query, roomId: params.id, userId: params.userId });
      return reply.code(204).send();
    },
  );

  app.get(
    '/rooms/:id/member-suggestions',
    {
      schema: {
        tags,
        operationId: 'listMemberSuggestions',
        summary: "List the ids of users who are in a cross-team room's teams but not in the room",
        params: idParamsSchema,
        response: { 200: createListSchema(z.uuid()) },
      },
    },
    ({ actor, params }) => listMemberSuggestions(context, actor, params.id),
  );

  app.delete(
    '/rooms/:id/member-suggestions/:userId',
    {
      schema: {
        tags,
        operationId: 'dismissMemberSuggestion',
        summary: "Stop suggesting a user to the room's owners",
        params: memberParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await dismissMemberSuggestion(context, actor, { roomId: params.id, userId: params.userId });
      return reply.code(204).send();
    },
  );
};
