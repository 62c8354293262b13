import { and, arrayContains, eq, inArray, notInArray, type SQL } from 'drizzle-orm';

import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { teamMembers } from '../../db/schema/teams.js';
import type { ServerContext } from '../context.js';
import { postNotice } from '../messages/post-notice.js';
import { changeRoom, type RoomTransaction } from '../rooms/change-room.js';
import { writeRoom } from '../rooms/write-room.js';
import { isLastOwner, removeMember } from './member-changes.js';

async function changeTeamRooms(
  context: ServerContext,
  teamId: string,
  change: (transaction: RoomTransaction) => Promise<void>,
): Promise<void> {
  const teamRooms = await context.database
    .select({ id: rooms.id })
    .from(rooms)
    .where(arrayContains(rooms.teamIds, [teamId]));
  for (const room of teamRooms) await changeRoom(context, room.id, change);
}

/** Matches the members who joined through a team and are in none of `teamIds`. */
function matchFormerTeamMembers({ database, room }: RoomTransaction, teamIds: string[]): SQL | undefined {
  const teamMemberIds = database
    .select({ id: teamMembers.userId })
    .from(teamMembers)
    .where(inArray(teamMembers.teamId, teamIds));
  return and(
    eq(roomMembers.roomId, room.id),
    eq(roomMembers.joinedThroughTeam, true),
    notInArray(roomMembers.userId, teamMemberIds),
  );
}

/** Call after a team lost members. A last owner stays until they name a successor. Safe to repeat. */
export function removeFormerTeamMembers(context: ServerContext, teamId: string): Promise<void> {
  return changeTeamRooms(context, teamId, async (transaction) => {
    const { database, room } = transaction;
    for (const member of await database
      .select()
      .from(roomMembers)
      .where(matchFormerTeamMembers(transaction, room.teamIds))) {
      if (await isLastOwner(transaction, member)) continue;
      await removeMember(transaction, member);
      await postNotice(transaction, member.userId, 'left the team and this room');
    }
  });
}

/** Call after a team is deleted. Its members stay in its rooms as if they had been added singly. */
export function unlinkTeam(context: ServerContext, teamId: string): Promise<void> {
  return changeTeamRooms(context, teamId, async (transaction) => {
    const teamIds = transaction.room.teamIds.filter((id) => id !== teamId);
    await transaction.database
      .update(roomMembers)
      .set({ joinedThroughTeam: false })
      .where(matchFormerTeamMembers(transaction, teamIds));
    await writeRoom(transaction, { teamIds });
  });
}
