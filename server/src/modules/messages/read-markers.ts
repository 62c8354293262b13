import { sql, type Column, type SQL } from 'drizzle-orm';

import { threadReadMarkers } from '../../db/schema/messages.js';
import { roomMembers } from '../../db/schema/rooms.js';
import { ForbiddenError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { applyReadMarkerToNotifications } from '../notifications/read-state.js';
import { matchRoomMember, requireRoomAccess } from '../rooms/access.js';
import { requireMessage, requireThreadParent } from './read-message.js';
import type { AdvanceReadMarkerInput, ReadMarker } from './schemas.js';

/** Writes the marker and tells the user's devices. `resolveSequence` combines it with the stored sequence. */
async function storeReadMarker(
  context: ServerContext,
  actor: Actor,
  { roomId, threadParentId, sequence }: ReadMarker,
  resolveSequence: (storedSequence: Column) => SQL | number,
): Promise<ReadMarker> {
  const { database, clock, realtime } = context;
  const [row] = threadParentId
    ? await database
        .insert(threadReadMarkers)
        .values({ threadParentId, userId: actor.id, lastReadSequence: sequence })
        .onConflictDoUpdate({
          target: [threadReadMarkers.threadParentId, threadReadMarkers.userId],
          set: { lastReadSequence: resolveSequence(threadReadMarkers.lastReadSequence) },
        })
        .returning({ sequence: threadReadMarkers.lastReadSequence })
    : await database
        .update(roomMembers)
        .set({ lastReadSequence: resolveSequence(roomMembers.lastReadSequence), lastReadAt: clock.getCurrentTime() })
        .where(matchRoomMember(roomId, actor.id))
        .returning({ sequence: roomMembers.lastReadSequence });
  // The user was removed from the room after the access check.
  if (!row) throw new ForbiddenError();

  const marker = { roomId, threadParentId, sequence: row.sequence };
  realtime.publishToUser(actor.id, { type: 'read.marker.updated', roomId, data: marker });
  await applyReadMarkerToNotifications(context, actor, marker);
  return marker;
}

/** Never moves the marker back, so that a late request from another device is harmless. */
export async function advanceReadMarker(
  context: ServerContext,
  actor: Actor,
  { roomId, threadParentId = null, sequence: requestedSequence }: AdvanceReadMarkerInput & { roomId: string },
): Promise<ReadMarker> {
  const { lastSequence } = await requireRoomAccess(context.database, actor, roomId, 'member');
  if (threadParentId) await requireThreadParent(context.database, roomId, threadParentId);

  const sequence = Math.min(requestedSequence, lastSequence);
  const marker = { roomId, threadParentId, sequence };
  return storeReadMarker(context, actor, marker, (storedSequence) => sql`greatest(${storedSequence}, ${sequence})`);
}

/** Makes the message the first unread one of its room, or of its thread if it is a reply. */
export async function markMessageUnread(context: ServerContext, actor: Actor, messageId: string): Promise<ReadMarker> {
  const { roomId, threadParentId, sequence } = await requireMessage(context.database, messageId);
  await requireRoomAccess(context.database, actor, roomId, 'member');

  const marker = { roomId, threadParentId, sequence: sequence - 1 };
  return storeReadMarker(context, actor, marker, () => marker.sequence);
}
