import { eq, inArray } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { getSingleRow } from '../../db/rows.js';
import { rooms } from '../../db/schema/rooms.js';
import { taskLists } from '../../db/schema/tasks.js';
import { teams } from '../../db/schema/teams.js';
import { ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { announceChannelChange } from '../rooms/write-room.js';
import { requireActiveUsers } from '../users/require-active-users.js';
import { insertMembers, listActiveTeamMemberIds } from './insert-members.js';
import { getRoomListEntry } from './room-list.js';
import { createRoomNameColumns, rethrowChannelNameConflict } from './room-name.js';
import type { CreateRoomInput, RoomListEntry } from './schemas.js';

export const MIN_DIRECT_MEMBER_COUNT = 2;
export const MAX_DIRECT_MEMBER_COUNT = 8;
const MIN_TEAM_COUNT = 2;

type NewRoom = Omit<typeof rooms.$inferInsert, 'memberCount' | 'directMemberIds'>;

async function requireValidTeams(database: Queryable, { type, teamIds = [] }: CreateRoomInput): Promise<void> {
  const isCountValid = type === 'crossTeam' ? teamIds.length >= MIN_TEAM_COUNT : teamIds.length === 0;
  if (!isCountValid) {
    const detail = `teamIds has ${teamIds.length} entries, expected at least ${MIN_TEAM_COUNT} for a cross-team room and otherwise 0`;
    throw new ValidationError('teamIds', 'invalid_team_count', detail);
  }
  if (teamIds.length > 0 && (await database.$count(teams, inArray(teams.id, teamIds))) < teamIds.length) {
    throw new ValidationError('teamIds', 'unknown_team', 'teamIds names a team that does not exist');
  }
}

function createDirectMemberIds(userIds: string[]): string[] {
  if (userIds.length < MIN_DIRECT_MEMBER_COUNT || userIds.length > MAX_DIRECT_MEMBER_COUNT) {
    const detail = `memberCount is ${userIds.length}, expected ${MIN_DIRECT_MEMBER_COUNT} to ${MAX_DIRECT_MEMBER_COUNT}`;
    throw new ValidationError('memberIds', 'invalid_member_count', detail);
  }
  return userIds.toSorted();
}

/**
 * Inserts a room with its teams' members and `userIds`, which are distinct and include its creator. The creator becomes
 * the owner, except that a direct room has none. If these users already have a direct room, returns that one.
 */
export async function insertRoom(
  context: ServerContext,
  newRoom: NewRoom,
  userIds: string[],
): Promise<{ roomId: string; isCreated: boolean }> {
  const { database, realtime } = context;
  const directMemberIds = newRoom.type === 'direct' ? createDirectMemberIds(userIds) : null;
  const ownerId = directMemberIds ? undefined : newRoom.createdBy;

  const result = await database.transaction(async (transaction) => {
    const memberIds = [
      ...new Set([...userIds, ...(await listActiveTeamMemberIds(transaction, newRoom.teamIds ?? []))]),
    ];
    const [room] = await transaction
      .insert(rooms)
      .values({ ...newRoom, directMemberIds, memberCount: memberIds.length })
      .onConflictDoNothing({ target: rooms.directMemberIds })
      .returning()
      .catch(rethrowChannelNameConflict);
    if (!room) return undefined;

    await insertMembers(transaction, room, {
      userIds: memberIds,
      ownerId,
      joinedSequence: 0,
      joinedAt: room.createdAt,
    });
    await transaction.insert(taskLists).values({ roomId: room.id });
    return { room, memberIds };
  });
  if (!result) return { roomId: getSingleRow(await selectDirectRoom(database, userIds)).id, isCreated: false };

  await realtime.reconcileUsers(result.memberIds);
  announceChannelChange(context, result.room);
  return { roomId: result.room.id, isCreated: true };
}

function selectDirectRoom(database: Queryable, userIds: string[]): Promise<{ id: string }[]> {
  return database.select({ id: rooms.id }).from(rooms).where(eq(rooms.directMemberIds, userIds.toSorted()));
}

export async function createRoom(
  context: ServerContext,
  actor: Actor,
  input: CreateRoomInput,
): Promise<{ room: RoomListEntry; isCreated: boolean }> {
  const { database, clock } = context;
  const { type, name, topic, memberIds = [], teamIds = [] } = input;
  const details = type === 'direct' ? {} : { ...createRoomNameColumns(type, name), topic: topic || null };
  await requireValidTeams(database, input);

  const userIds = [...new Set([actor.id, ...memberIds])];
  // A direct room reopens even if one of its members has since been deactivated.
  const isReopened = type === 'direct' && (await selectDirectRoom(database, userIds)).length > 0;
  if (!isReopened) await requireActiveUsers(database, memberIds, 'memberIds');

  const newRoom = { type, ...details, teamIds, createdBy: actor.id, createdAt: clock.getCurrentTime() };
  const { roomId, isCreated } = await insertRoom(context, newRoom, userIds);
  return { room: await getRoomListEntry(context, actor, roomId), isCreated };
}
