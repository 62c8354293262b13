import { eq } from 'drizzle-orm';

import { roomMembers, rooms } from '../../db/schema/rooms.js';
import type { Actor, ServerContext } from '../context.js';
import { eraseFiles } from '../files/delete-files.js';
import { eraseOrphanedCopies } from '../messages/erase-bot-copies.js';
import { changeRoomAs } from '../rooms/change-room.js';
import { recordRoomAuditEvent } from '../rooms/record-room-audit-event.js';
import { announceChannelChange } from '../rooms/write-room.js';

/** Deletes the room, its files, the routed copies of its messages and, through foreign keys, everything else in it. */
export function deleteRoom(context: ServerContext, actor: Actor, roomId: string): Promise<void> {
  return changeRoomAs(context, actor, { roomId, permission: 'owner' }, async (transaction) => {
    const { database, room } = transaction;
    const members = await database
      .select({ userId: roomMembers.userId })
      .from(roomMembers)
      .where(eq(roomMembers.roomId, roomId));
    await eraseFiles(transaction);
    await database.delete(rooms).where(eq(rooms.id, roomId));
    await eraseOrphanedCopies(database);
    await recordRoomAuditEvent(transaction, actor, 'room.deleted');

    transaction.runAfterCommit(async () => {
      await context.realtime.reconcileUsers(members.map((member) => member.userId));
      announceChannelChange(context, room);
    });
  });
}
