import { getSingleRow } from '../../db/rows.js';
import type { RoomMemberRow, RoomRole } from '../../db/schema/rooms.js';
import { ConflictError, ForbiddenError, ValidationError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { postNotice } from '../messages/post-notice.js';
import { requireRoomAccess, requireUnarchivedRoom } from '../rooms/access.js';
import { changeRoomAs, type RoomTransaction } from '../rooms/change-room.js';
import { serializeRoomMember } from '../rooms/read-rooms.js';
import { recordRoomAuditEvent } from '../rooms/record-room-audit-event.js';
import type { RoomMember } from '../rooms/schemas.js';
import { requireActiveUsers } from '../users/require-active-users.js';
import { formatUserNames } from './format-user-names.js';
import { addMembers, changeMemberRole, findMember, isLastOwner, removeMember } from './member-changes.js';
import { insertDismissal } from './member-suggestions.js';
import { ensureActiveOwner } from './promote-successors.js';

interface MemberReference {
  roomId: string;
  userId: string;
}

async function requireAnotherOwner(transaction: RoomTransaction, member: RoomMemberRow): Promise<void> {
  if (await isLastOwner(transaction, member)) {
    throw new ConflictError('last_owner', `User "${member.userId}" is the last owner of room "${member.roomId}"`);
  }
}

/** Anyone adds people to a channel; only an owner adds them to a private room. */
async function admitUsers(
  transaction: RoomTransaction,
  actor: Actor,
  userIds: string[],
  field: string,
): Promise<RoomMemberRow[]> {
  const { database, room } = transaction;
  if (room.type !== 'channel') await requireRoomAccess(database, actor, room.id, 'owner');
  requireUnarchivedRoom(room);
  await requireActiveUsers(database, userIds, field);

  const members = await addMembers(transaction, userIds);
  const otherUserIds = members.map((member) => member.userId).filter((userId) => userId !== actor.id);
  if (otherUserIds.length < members.length) await postNotice(transaction, actor.id, 'joined');
  if (otherUserIds.length > 0)
    await postNotice(transaction, actor.id, `added ${await formatUserNames(database, otherUserIds)}`);
  // A channel whose members were all deactivated had nobody to promote until now.
  await ensureActiveOwner(transaction);
  return members;
}

async function assignRole(
  transaction: RoomTransaction,
  actor: Actor,
  member: RoomMemberRow,
  role: RoomRole,
): Promise<void> {
  if (member.role === role) return;
  const { database, room } = transaction;
  await requireRoomAccess(database, actor, room.id, 'owner');
  await requireAnotherOwner(transaction, member);

  await changeMemberRole(transaction, member, role);
  await recordRoomAuditEvent(transaction, actor, 'room.memberRoleChanged', { role });
  const memberName = member.userId === actor.id ? 'themselves' : await formatUserNames(database, [member.userId]);
  await postNotice(transaction, actor.id, `made ${memberName} ${role === 'owner' ? 'an owner' : 'a member'}`);
}

/** Returns the users who were not members before. */
export function addRoomMembers(
  context: ServerContext,
  actor: Actor,
  { roomId, userIds }: { roomId: string; userIds: string[] },
): Promise<List<RoomMember>> {
  return changeRoomAs(context, actor, { roomId, permission: 'read' }, async (transaction) => {
    const members = await admitUsers(transaction, actor, userIds, 'userIds');
    return { items: members.map(serializeRoomMember), nextCursor: null };
  });
}

/** Adds the user unless they are a member, and then gives them `role`, if any. */
export function setRoomMember(
  context: ServerContext,
  actor: Actor,
  { roomId, userId, role }: MemberReference & { role?: RoomRole },
): Promise<RoomMember> {
  return changeRoomAs(context, actor, { roomId, permission: 'read' }, async (transaction) => {
    const member =
      (await findMember(transaction, userId)) ?? getSingleRow(await admitUsers(transaction, actor, [userId], 'userId'));
    if (role) await assignRole(transaction, actor, member, role);
    return serializeRoomMember({ ...member, role: role ?? member.role });
  });
}

/** Members remove themselves; owners remove anyone. A direct room's members are fixed. */
export function removeRoomMember(
  context: ServerContext,
  actor: Actor,
  { roomId, userId, successorId }: MemberReference & { successorId?: string },
): Promise<void> {
  const isLeaving = userId === actor.id;
  return changeRoomAs(context, actor, { roomId, permission: isLeaving ? 'read' : 'owner' }, async (transaction) => {
    const { database, room } = transaction;
    if (room.type === 'direct') throw new ForbiddenError();
    const member = await findMember(transaction, userId);
    if (!member) return;

    if (successorId) {
      const successor = await findMember(transaction, successorId);
      if (!successor)
        throw new ValidationError('successorId', 'unknown_member', `successorId "${successorId}" is not a member`);
      await assignRole(transaction, actor, successor, 'owner');
    }
    await requireAnotherOwner(transaction, member);

    await removeMember(transaction, member);
    if (member.joinedThroughTeam) await insertDismissal(database, roomId, userId);
    await postNotice(
      transaction,
      actor.id,
      isLeaving ? 'left' : `removed ${await formatUserNames(database, [userId])}`,
    );
  });
}
