import type { RoomRow } from '../../db/schema/rooms.js';
import type { Actor, ServerContext } from '../context.js';
import { postNotice } from '../messages/post-notice.js';
import { requireUnarchivedRoom } from '../rooms/access.js';
import { changeRoomAs } from '../rooms/change-room.js';
import { recordRoomAuditEvent } from '../rooms/record-room-audit-event.js';
import type { Room } from '../rooms/schemas.js';
import { announceChannelChange, writeRoom } from '../rooms/write-room.js';
import { createRoomNameColumns, rethrowChannelNameConflict } from './room-name.js';
import type { UpdateRoomInput } from './schemas.js';

type Retention = Pick<Room, 'inheritsRetention' | 'retentionDays'>;

/** Setting `retentionDays`, even to null, overrides the workspace's default. */
function resolveRetention(room: Retention, input: UpdateRoomInput): Retention {
  const { retentionDays = room.retentionDays } = input;
  const inheritsRetention = input.inheritsRetention ?? (room.inheritsRetention && input.retentionDays === undefined);
  return { inheritsRetention, retentionDays: inheritsRetention ? null : retentionDays };
}

function hasRetentionChanged(previousRoom: Retention, room: Retention): boolean {
  return room.inheritsRetention !== previousRoom.inheritsRetention || room.retentionDays !== previousRoom.retentionDays;
}

function describeRetention({ inheritsRetention, retentionDays }: Retention): string {
  if (inheritsRetention) return 'as long as the workspace default';
  if (retentionDays === null) return 'forever';
  return retentionDays === 1 ? 'for 1 day' : `for ${retentionDays} days`;
}

function describeChanges(previousRoom: RoomRow, room: Room): string[] {
  const descriptions: string[] = [];
  if (room.name !== previousRoom.name) descriptions.push(`renamed the room to “${room.name}”`);
  if (hasRetentionChanged(previousRoom, room)) {
    descriptions.push(`set messages to be kept ${describeRetention(room)}`);
  }
  if (room.archived !== previousRoom.archived)
    descriptions.push(room.archived ? 'archived the room' : 'restored the room');
  return descriptions;
}

export async function updateRoom(
  context: ServerContext,
  actor: Actor,
  { roomId, archived, ...settings }: UpdateRoomInput & { roomId: string },
): Promise<Room> {
  const updatedRoom = await changeRoomAs(context, actor, { roomId, permission: 'owner' }, async (transaction) => {
    const { room: previousRoom } = transaction;
    const hasSettings = Object.values(settings).some((value) => value !== undefined);
    if (hasSettings && archived !== false) requireUnarchivedRoom(previousRoom);

    const room = await writeRoom(transaction, {
      ...(settings.name !== undefined && createRoomNameColumns(previousRoom.type, settings.name)),
      ...resolveRetention(previousRoom, settings),
      topic: settings.topic === '' ? null : settings.topic,
      archived,
    }).catch(rethrowChannelNameConflict);

    for (const description of describeChanges(previousRoom, room)) await postNotice(transaction, actor.id, description);
    if (hasRetentionChanged(previousRoom, room)) {
      const { inheritsRetention, retentionDays } = room;
      await recordRoomAuditEvent(transaction, actor, 'room.retentionChanged', { inheritsRetention, retentionDays });
    }
    return room;
  });
  announceChannelChange(context, updatedRoom);
  return updatedRoom;
}
