import { and, arrayContains, eq, inArray, notInArray, type SQL } from 'drizzle-orm';

import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { teamMembers } from '../../db/schema/teams.js';
import type { ServerContext } from '../context.js';
import { postNotice } from '../messages/post-notice.js';
import { changeRooms, type RoomTransaction } from '../rooms/change-room.js';
import { writeRoom } from '../rooms/write-room.js';
import { lockTeams } from '../teams/read-teams.js';
import { isLastOwner, removeMember } from './member-changes.js';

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

/** A deleted team's members stay in the room as if they had been added singly. Returns the ids of the other teams. */
async function unlinkDeletedTeams(transaction: RoomTransaction): Promise<string[]> {
  const { database, room } = transaction;
  const existingTeamIds = await lockTeams(database, room.teamIds);
  if (existingTeamIds.length === room.teamIds.length) return room.teamIds;

  const teamIds = room.teamIds.filter((id) => existingTeamIds.includes(id));
  await database
    .update(roomMembers)
    .set({ joinedThroughTeam: false })
    .where(matchFormerTeamMembers(transaction, teamIds));
  await writeRoom(transaction, { teamIds });
  return teamIds;
}

/** A last owner stays until they name a successor. */
async function removeFormerTeamMembers(transaction: RoomTransaction, teamIds: string[]): Promise<void> {
  const members = await transaction.database
    .select()
    .from(roomMembers)
    .where(matchFormerTeamMembers(transaction, teamIds));
  for (const member of members) {
    if (await isLastOwner(transaction, member)) continue;
    await removeMember(transaction, member);
    await postNotice(transaction, member.userId, 'left the team and this room');
  }
}

/** Updates a team's cross-team rooms after it lost members or was deleted. Safe to repeat. */
export async function reconcileTeamRooms(context: ServerContext, teamId: string): Promise<void> {
  const teamRooms = await context.database
    .select({ id: rooms.id })
    .from(rooms)
    .where(arrayContains(rooms.teamIds, [teamId]));
  await changeRooms(context, teamRooms, async (transaction) => {
    const teamIds = await unlinkDeletedTeams(transaction);
    await removeFormerTeamMembers(transaction, teamIds);
  });
}
