import { and, desc, eq, ne } from 'drizzle-orm';

import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { users } from '../../db/schema/users.js';
import type { ServerContext } from '../context.js';
import { postNotice } from '../messages/post-notice.js';
import { changeRooms, type RoomTransaction } from '../rooms/change-room.js';
import { changeMemberRole } from './member-changes.js';

/** Promotes the longest-standing active member if every owner of the locked room is deactivated. */
export async function ensureActiveOwner(transaction: RoomTransaction): Promise<void> {
  // Owners sort first, as the enum declares them first. An unclaimed account cannot sign in, so it sorts last.
  const [candidate] = await transaction.database
    .select({ member: roomMembers })
    .from(roomMembers)
    .innerJoin(users, and(eq(users.id, roomMembers.userId), eq(users.active, true)))
    .where(eq(roomMembers.roomId, transaction.room.id))
    .orderBy(roomMembers.role, desc(users.claimed), roomMembers.joinedSequence, users.createdAt)
    .limit(1);
  if (!candidate || candidate.member.role === 'owner') return;

  await changeMemberRole(transaction, candidate.member, 'owner');
  await postNotice(transaction, candidate.member.userId, 'is now an owner because the last owner was deactivated');
}

/**
 * Gives each of the user's rooms an active owner, after the user was deactivated or reactivated. Safe to repeat. It also
 * covers the rooms that they do not own: they may be about to become an owner, or be the only active member.
 */
export async function promoteSuccessors(context: ServerContext, userId: string): Promise<void> {
  const joinedRooms = await context.database
    .select({ id: rooms.id })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(eq(roomMembers.userId, userId), ne(rooms.type, 'direct')));
  await changeRooms(context, joinedRooms, ensureActiveOwner);
}
