import { rooms } from '../../db/schema/rooms.js';
import type { List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { matchVisibleRooms } from '../rooms/access.js';
import { serializeRoom } from '../rooms/read-rooms.js';
import type { RoomListEntry } from './schemas.js';

/** Lists the rooms that a service account was added to. It has no read marker, so nothing counts as unread. */
export async function listServiceAccountRooms(
  { database, clock }: ServerContext,
  actor: Actor,
): Promise<List<RoomListEntry>> {
  const rows = await database.select().from(rooms).where(matchVisibleRooms(rooms.id, actor)).orderBy(rooms.name);
  const items = rows.map((room): RoomListEntry => ({
    ...serializeRoom(room),
    role: 'member',
    muted: false,
    unreadCount: 0,
    mentionCount: 0,
    threadMentionCount: 0,
    lastMessage: null,
    lastSequence: room.lastSequence,
    lastReadSequence: room.lastSequence,
    lastReadAt: clock.getCurrentTime().toISOString(),
  }));
  return { items, nextCursor: null };
}
