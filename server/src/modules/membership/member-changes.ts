import { and, eq, ne, sql } from 'drizzle-orm';

import { roomMembers, rooms, type RoomMemberRow, type RoomRole } from '../../db/schema/rooms.js';
import { users } from '../../db/schema/users.js';
import { matchRoomMember } from '../rooms/access.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { serializeRoomMember } from '../rooms/read-rooms.js';
import { writeRoom } from '../rooms/write-room.js';
import { unassignUser } from '../tasks/unassign-user.js';
import { insertMembers } from './insert-members.js';

// These functions change the locked room's members and append the events. Their callers check access and post notices.

export async function findMember(
  { database, room }: RoomTransaction,
  userId: string,
): Promise<RoomMemberRow | undefined> {
  const [member] = await database.select().from(roomMembers).where(matchRoomMember(room.id, userId));
  return member;
}

/** Deactivated owners do not count, since they cannot manage the room. */
export async function isLastOwner(
  { database }: RoomTransaction,
  { roomId, userId, role }: RoomMemberRow,
): Promise<boolean> {
  if (role !== 'owner') return false;
  const otherOwners = await database
    .select({ id: users.id })
    .from(roomMembers)
    .innerJoin(users, and(eq(users.id, roomMembers.userId), eq(users.active, true)))
    .where(and(eq(roomMembers.roomId, roomId), eq(roomMembers.role, 'owner'), ne(roomMembers.userId, userId)))
    .limit(1);
  return otherOwners.length === 0;
}

/** Returns the users who were not members before. */
export async function addMembers(transaction: RoomTransaction, userIds: string[]): Promise<RoomMemberRow[]> {
  const { context, database, room, currentTime } = transaction;
  const joinedSequence = transaction.getNextSequence();
  const members = await insertMembers(database, room, { userIds, joinedSequence, joinedAt: currentTime });
  if (members.length === 0) return [];

  for (const member of members)
    await transaction.appendEvent({ type: 'room.member.added', data: serializeRoomMember(member) });
  await writeRoom(transaction, { memberCount: sql`${rooms.memberCount} + ${members.length}` });
  transaction.runAfterCommit(() => context.realtime.reconcileUsers(members.map((member) => member.userId)));
  return members;
}

export async function removeMember(transaction: RoomTransaction, member: RoomMemberRow): Promise<void> {
  await transaction.database.delete(roomMembers).where(matchRoomMember(member.roomId, member.userId));
  await transaction.appendEvent({ type: 'room.member.removed', data: serializeRoomMember(member) });
  await writeRoom(transaction, { memberCount: sql`${rooms.memberCount} - 1` });
  await unassignUser(transaction, member.userId);
  transaction.runAfterCommit(() => transaction.context.realtime.reconcileUsers([member.userId]));
}

export async function changeMemberRole(
  transaction: RoomTransaction,
  member: RoomMemberRow,
  role: RoomRole,
): Promise<void> {
  await transaction.database.update(roomMembers).set({ role }).where(matchRoomMember(member.roomId, member.userId));
  await transaction.appendEvent({ type: 'room.member.updated', data: serializeRoomMember({ ...member, role }) });
}
