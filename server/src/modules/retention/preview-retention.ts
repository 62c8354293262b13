import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.js';
import { rooms, type RoomType } from '../../db/schema/rooms.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import { calculateCutoff, isCountedMessage } from './expiry-rules.js';
import type { RetentionPreview } from './schemas.js';

function countExpiredMessages({ database, clock }: ServerContext, isInRooms: SQL, retentionDays: number) {
  const cutoff = calculateCutoff(retentionDays, clock.getCurrentTime());
  return database.$count(messages, and(isInRooms, lt(messages.createdAt, cutoff), isCountedMessage));
}

/** Counts the messages that would expire now if the rooms that follow the default of `roomType` kept `retentionDays`. */
export async function previewDefaultRetention(
  context: ServerContext,
  { roomType, retentionDays }: { roomType: RoomType; retentionDays: number },
): Promise<RetentionPreview> {
  const roomIds = context.database
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(eq(rooms.type, roomType), eq(rooms.inheritsRetention, true)));
  return { messageCount: await countExpiredMessages(context, inArray(messages.roomId, roomIds), retentionDays) };
}

export async function previewRoomRetention(
  context: ServerContext,
  actor: Actor,
  { roomId, retentionDays }: { roomId: string; retentionDays: number },
): Promise<RetentionPreview> {
  await requireRoomAccess(context.database, actor, roomId, 'owner');
  return { messageCount: await countExpiredMessages(context, eq(messages.roomId, roomId), retentionDays) };
}
