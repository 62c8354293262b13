import { z } from 'zod';

import { idSchema } from '../../../lib/schemas.js';
import { listJoinedRooms } from '../../membership/room-list.js';
import { listRoomMembers } from '../../rooms/read-rooms.js';
import { listUsers } from '../../users/read-users.js';
import { defineTool } from './define-tool.js';

export const directoryTools = [
  defineTool({
    name: 'list_rooms',
    description: 'List the rooms that the user has joined. A direct room has `directMemberIds` instead of a name.',
    scope: 'read',
    inputSchema: z.object({}),
    async run(context, actor) {
      const { items } = await listJoinedRooms(context, actor);
      const rooms = items.map(({ id, type, name, topic, directMemberIds, archived, unreadCount, mentionCount }) => {
        return { id, type, name, topic, directMemberIds, archived, unreadCount, mentionCount };
      });
      return { rooms };
    },
  }),

  defineTool({
    name: 'list_room_members',
    description: "List a room's members. Use `username` to mention one and `id` to assign a task.",
    scope: 'read',
    inputSchema: z.object({ roomId: idSchema }),
    async run(context, actor, { roomId }) {
      const { items: memberships } = await listRoomMembers(context, actor, roomId);
      const memberIds = new Set(memberships.map((membership) => membership.userId));
      const { items: users } = await listUsers(context.database);
      const members = users.filter((user) => user.active && memberIds.has(user.id));
      return { members: members.map(({ id, displayName, username }) => ({ id, displayName, username })) };
    },
  }),
];
