import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { getSingleRow } from '../../db/rows.js';
import { rooms } from '../../db/schema/rooms.js';
import type { ServerContext } from '../context.js';
import type { RoomTransaction } from './change-room.js';
import { serializeRoom } from './read-rooms.js';
import type { Room } from './schemas.js';

/** Writes `changes` to the locked room and appends `room.updated`. */
export async function writeRoom(transaction: RoomTransaction, changes: PgUpdateSetSource<typeof rooms>): Promise<Room> {
  const rows = await transaction.database
    .update(rooms)
    .set(changes)
    .where(eq(rooms.id, transaction.room.id))
    .returning();
  const room = serializeRoom(getSingleRow(rows));
  await transaction.appendEvent({ type: 'room.updated', data: room });
  return room;
}

/** Tells every user to refresh the channel directory. Does nothing for a private room. */
export function announceChannelChange({ realtime }: ServerContext, room: Pick<Room, 'id' | 'type'>): void {
  if (room.type === 'channel') realtime.publishToWorkspace({ type: 'channel.changed', roomId: room.id, data: {} });
}
