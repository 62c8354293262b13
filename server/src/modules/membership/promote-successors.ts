import { and, eq } from 'drizzle-orm';

import { roomMembers } from '../../db/schema/rooms.js';
import { users } from '../../db/schema/users.js';
import type { ServerContext } from '../context.js';
import { postNotice } from '../messages/post-notice.js';
import { changeRoom, type RoomTransaction } from '../rooms/change-room.js';
import { changeMemberRole } from './member-changes.js';

/** Promotes the longest-standing active member if every owner of the locked room is deactivated. */
export async function ensureActiveOwner(transaction: RoomTransaction): Promise<void> {
  // Owners sort first, as the enum declares them first.
  const [candidate] = await transaction.database
    .select({ member: roomMembers })
    .from(roomMembers)
    .innerJoin(users, and(eq(users.id, roomMembers.userId), eq(users.active, true)))
    .where(eq(roomMembers.roomId, transaction.room.id))
    .orderBy(roomMembers.role, roomMembers.joinedSequence, users.createdAt)
    .limit(1);
  if (!candidate || candidate.member.role === 'owner') return;

  await changeMemberRole(transaction, candidate.member, 'owner');
  await postNotice(transaction, candidate.member.userId, 'is now an owner because the last owner was deactivated');
}

/** Call after a user is deactivated, so that none of their rooms is left without an active owner. Safe to repeat. */
export async function promoteSuccessors(context: ServerContext, deactivatedUserId: string): Promise<void> {
  const ownedRooms = await context.database
    .select({ id: roomMembers.roomId })
    .from(roomMembers)
    .where(and(eq(roomMembers.userId, deactivatedUserId), eq(roomMembers.role, 'owner')));
  for (const room of ownedRooms) await changeRoom(context, room.id, ensureActiveOwner);
}
