import { roomMembers } from '../../db/schema/rooms.js';
import type { Actor, ServerContext } from '../context.js';
import { matchRoomMember, requireRoomAccess } from './access.js';
import type { RoomPreferences } from './schemas.js';

export async function setRoomPreferences(
  { database, realtime }: ServerContext,
  actor: Actor,
  { roomId, ...preferences }: RoomPreferences & { roomId: string },
): Promise<RoomPreferences> {
  await requireRoomAccess(database, actor, roomId, 'member');
  await database.update(roomMembers).set(preferences).where(matchRoomMember(roomId, actor.id));
  realtime.publishToUser(actor.id, { type: 'room.preferences.updated', roomId, data: preferences });
  return preferences;
}
