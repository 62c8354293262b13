import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { dismissedMemberSuggestions, roomMembers, rooms } from '../../db/schema/rooms.js';
import { teamMembers } from '../../db/schema/teams.js';
import { users } from '../../db/schema/users.js';
import type { List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { getUser } from '../users/read-users.js';

/**
 * Lists the ids of users who are in one of the room's teams but not in the room. Joining a team only makes a user a
 * suggestion, because an admin could otherwise enter a private room by joining one of its teams.
 */
export async function listMemberSuggestions(
  { database }: ServerContext,
  actor: Actor,
  roomId: string,
): Promise<List<string>> {
  await requireRoomAccess(database, actor, roomId, 'owner');
  const selectUserIds = (table: typeof roomMembers | typeof dismissedMemberSuggestions) =>
    database.select({ userId: table.userId }).from(table).where(eq(table.roomId, roomId));

  const rows = await database
    .select({ userId: teamMembers.userId })
    .from(rooms)
    .innerJoin(teamMembers, sql`${teamMembers.teamId} = any(${rooms.teamIds})`)
    .innerJoin(users, and(eq(users.id, teamMembers.userId), eq(users.active, true)))
    .where(eq(rooms.id, roomId))
    .except(selectUserIds(roomMembers))
    .except(selectUserIds(dismissedMemberSuggestions));
  return { items: rows.map((row) => row.userId), nextCursor: null };
}

export async function insertDismissal(database: Queryable, roomId: string, userId: string): Promise<void> {
  await database.insert(dismissedMemberSuggestions).values({ roomId, userId }).onConflictDoNothing();
}

export async function dismissMemberSuggestion(
  { database }: ServerContext,
  actor: Actor,
  { roomId, userId }: { roomId: string; userId: string },
): Promise<void> {
  await requireRoomAccess(database, actor, roomId, 'owner');
  const user = await getUser(database, userId);
  await insertDismissal(database, roomId, user.id);
}
