import { sql } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.js';
import type { RoomRow } from '../../db/schema/rooms.js';
import type { RetentionDefaults } from '../../db/schema/workspace.js';
import { addMilliseconds, DAY_MS } from '../../lib/clock.js';

/** Notices and tombstones expire too, but no count that a person reads includes them. */
export const isCountedMessage = sql`${messages.deletedAt} is null and ${messages.senderKind} <> 'system'`;

/** Returns the time before which a message must have been created to be expired. */
export function calculateCutoff(retentionDays: number, currentTime: Date): Date {
  return addMilliseconds(currentTime, -retentionDays * DAY_MS);
}

/** Returns undefined if the room keeps its messages forever. */
export function findRoomCutoff(room: RoomRow, defaults: RetentionDefaults, currentTime: Date): Date | undefined {
  const retentionDays = room.inheritsRetention ? defaults[room.type] : room.retentionDays;
  return retentionDays === null ? undefined : calculateCutoff(retentionDays, currentTime);
}
