import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { definePreparedStatement } from '../../db/prepared-statement.js';
import { roomMembers, rooms, type RoomRole, type RoomType } from '../../db/schema/rooms.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../lib/errors.js';
import type { Actor } from '../context.js';

/**
 * - `read`: a member, or anyone if the room is a channel.
 * - `member`: a member.
 * - `write`: a member, unless the room is archived.
 * - `owner`: an owner. A direct room has none.
 * - `manage`: an owner, unless the room is archived.
 */
export type RoomPermission = 'read' | 'member' | 'write' | 'owner' | 'manage';

export interface RoomAccess {
  roomType: RoomType;
  archived: boolean;
  lastSequence: number;
  /** Null for a user who reads a channel without having joined it. */
  role: RoomRole | null;
}

const getAccessStatement = definePreparedStatement((database) =>
  database
    .select({
      roomType: rooms.type,
      archived: rooms.archived,
      lastSequence: rooms.lastSequence,
      role: roomMembers.role,
    })
    .from(rooms)
    .leftJoin(roomMembers, matchRoomMember(rooms.id, sql.placeholder('userId')))
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .prepare('get_room_access'),
);

export function matchRoomMember(roomId: string | SQLWrapper, userId: string | SQLWrapper): SQL | undefined {
  return and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId));
}

/** The SQL form of the `read` permission: true where `roomIdColumn` names a room that `actor` may read. */
export function matchVisibleRooms(roomIdColumn: SQLWrapper, actor: Actor): SQL {
  return sql`${roomIdColumn} in (
    select ${rooms.id} from ${rooms} where ${rooms.type} = 'channel'
    union all
    select ${roomMembers.roomId} from ${roomMembers} where ${roomMembers.userId} = ${actor.id}
  )`;
}

function hasPermission({ roomType, role }: RoomAccess, permission: RoomPermission): boolean {
  if (permission === 'owner' || permission === 'manage') return role === 'owner';
  return role !== null || (permission === 'read' && roomType === 'channel');
}

export function requireUnarchivedRoom(room: { id: string; archived: boolean }): void {
  if (room.archived) throw new ConflictError('room_archived', `Room "${room.id}" is archived and read-only`);
}

/** Throws unless `actor` has `permission` in the room. Admins have no bypass. For a write, use `changeRoomAs`. */
export async function requireRoomAccess(
  database: Queryable,
  actor: Actor,
  roomId: string,
  permission: RoomPermission,
): Promise<RoomAccess> {
  const [access] = await getAccessStatement(database).execute({ roomId, userId: actor.id });
  if (!access) throw new NotFoundError('Room', roomId);
  if (!hasPermission(access, permission)) throw new ForbiddenError();
  if (permission === 'write' || permission === 'manage')
    requireUnarchivedRoom({ id: roomId, archived: access.archived });
  return access;
}
