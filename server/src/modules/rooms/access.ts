import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { definePreparedStatement } from '../../db/prepared-statement.js';
import { roomAutomations } from '../../db/schema/automations.js';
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

const accessColumns = { roomType: rooms.type, archived: rooms.archived, lastSequence: rooms.lastSequence };

const getUserAccessStatement = definePreparedStatement((database) =>
  database
    .select({ ...accessColumns, role: roomMembers.role })
    .from(rooms)
    .leftJoin(roomMembers, matchRoomMember(rooms.id, sql.placeholder('actorId')))
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .prepare('get_room_access'),
);

/** A service account counts as a member of the rooms that it was added to. */
const getServiceAccountAccessStatement = definePreparedStatement((database) =>
  database
    .select({
      ...accessColumns,
      role: sql<RoomRole | null>`case when ${roomAutomations.roomId} is not null then 'member' end`,
    })
    .from(rooms)
    .leftJoin(
      roomAutomations,
      and(eq(roomAutomations.roomId, rooms.id), eq(roomAutomations.automationId, sql.placeholder('actorId'))),
    )
    .where(eq(rooms.id, sql.placeholder('roomId')))
    .prepare('get_service_account_room_access'),
);

export function matchRoomMember(roomId: string | SQLWrapper, userId: string | SQLWrapper): SQL | undefined {
  return and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId));
}

/** The SQL form of the `read` permission: true where `roomIdColumn` names a room that `actor` may read. */
export function matchVisibleRooms(roomIdColumn: SQLWrapper, actor: Actor): SQL {
  if (actor.serviceAccountName) {
    const { roomId, automationId } = roomAutomations;
    return sql`${roomIdColumn} in (select ${roomId} from ${roomAutomations} where ${automationId} = ${actor.id})`;
  }
  return sql`${roomIdColumn} in (
    select ${rooms.id} from ${rooms} where ${rooms.type} = 'channel'
    union all
    select ${roomMembers.roomId} from ${roomMembers} where ${roomMembers.userId} = ${actor.id}
  )`;
}

function hasPermission(actor: Actor, { roomType, role }: RoomAccess, permission: RoomPermission): boolean {
  if (permission === 'owner' || permission === 'manage') return role === 'owner';
  return role !== null || (permission === 'read' && roomType === 'channel' && !actor.serviceAccountName);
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
  const getStatement = actor.serviceAccountName ? getServiceAccountAccessStatement : getUserAccessStatement;
  const [access] = await getStatement(database).execute({ roomId, actorId: actor.id });
  if (!access) throw new NotFoundError('Room', roomId);
  if (!hasPermission(actor, access, permission)) throw new ForbiddenError();
  if (permission === 'write' || permission === 'manage')
    requireUnarchivedRoom({ id: roomId, archived: access.archived });
  return access;
}
