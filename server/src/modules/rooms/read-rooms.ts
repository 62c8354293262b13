import { eq } from 'drizzle-orm';

import { roomMembers, rooms, type RoomMemberRow, type RoomRow } from '../../db/schema/rooms.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { matchRoomMember, requireRoomAccess } from './access.js';
import type { Channel, Room, RoomMember } from './schemas.js';

export function serializeRoom(row: RoomRow): Room {
  return {
    id: row.id,
    type: row.type,
    name: row.name,
    topic: row.topic,
    directMemberIds: row.directMemberIds ?? [],
    teamIds: row.teamIds,
    memberCount: row.memberCount,
    inheritsRetention: row.inheritsRetention,
    retentionDays: row.retentionDays,
    archived: row.archived,
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
  };
}

export function serializeRoomMember({ roomId, userId, role, joinedAt }: RoomMemberRow): RoomMember {
  return { roomId, userId, role, joinedAt: joinedAt.toISOString() };
}

export async function getRoom({ database }: ServerContext, actor: Actor, roomId: string): Promise<Room> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const [row] = await database.select().from(rooms).where(eq(rooms.id, roomId));
  if (!row) throw new NotFoundError('Room', roomId);
  return serializeRoom(row);
}

export async function listChannels({ database }: ServerContext, actor: Actor): Promise<List<Channel>> {
  const rows = await database
    .select({ room: rooms, role: roomMembers.role })
    .from(rooms)
    .leftJoin(roomMembers, matchRoomMember(rooms.id, actor.id))
    .where(eq(rooms.type, 'channel'))
    .orderBy(rooms.normalizedChannelName);
  return {
    items: rows.map(({ room, role }) => ({ isMember: role !== null, ...serializeRoom(room) })),
    nextCursor: null,
  };
}

export async function listRoomMembers(
  { database }: ServerContext,
  actor: Actor,
  roomId: string,
): Promise<List<RoomMember>> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const rows = await database
    .select()
    .from(roomMembers)
    .where(eq(roomMembers.roomId, roomId))
    .orderBy(roomMembers.role, roomMembers.joinedSequence, roomMembers.userId);
  return { items: rows.map(serializeRoomMember), nextCursor: null };
}
