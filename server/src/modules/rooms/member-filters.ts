import { and, eq, inArray } from 'drizzle-orm';

import { roomMembers } from '../../db/schema/rooms.js';
import { users } from '../../db/schema/users.js';
import type { RoomTransaction } from './change-room.js';

export const isRoomOwner = eq(roomMembers.role, 'owner');

/** Returns those of `userIds` who are active members of the locked room. */
export async function filterActiveMembers({ database, room }: RoomTransaction, userIds: string[]): Promise<string[]> {
  const members = await database
    .select({ id: users.id })
    .from(roomMembers)
    .innerJoin(users, eq(users.id, roomMembers.userId))
    .where(and(eq(roomMembers.roomId, room.id), inArray(users.id, userIds), users.active));
  return userIds.filter((userId) => members.some((member) => member.id === userId));
}
