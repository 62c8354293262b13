import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';

/** Nothing is stored and no event ends it: a client repeats the call while typing, and receivers time it out. */
export async function announceTyping(
  { database, realtime }: ServerContext,
  actor: Actor,
  { roomId, threadParentId = null }: { roomId: string; threadParentId?: string | null },
): Promise<void> {
  await requireRoomAccess(database, actor, roomId, 'write');
  realtime.publishToRoom(roomId, { type: 'typing.started', roomId, data: { userId: actor.id, threadParentId } });
}
