import { and } from 'drizzle-orm';

import { roomMembers } from '../../db/schema/rooms.js';
import type { Actor, ServerContext } from '../context.js';
import { notifyMembers } from '../notifications/write-notifications.js';
import { matchRoomMember } from '../rooms/access.js';
import { isRoomOwner } from '../rooms/member-filters.js';
import { getUser } from '../users/read-users.js';
import { changeAttachedRooms } from './change-attached-rooms.js';
import type { AutomationReference } from './events.js';
import { detachAutomation } from './write-room-automations.js';

/**
 * Detaches an automation from each private room that `editor` does not own, and tells that room's owners. Call it
 * before saving an edit that could send a room's content somewhere new, so that the edit never applies in those rooms.
 */
export async function detachFromUnownedPrivateRooms(
  context: ServerContext,
  editor: Actor,
  automation: AutomationReference & { name: string },
  actionText = 'changed it',
): Promise<void> {
  const { displayName } = await getUser(context.database, editor.id);
  await changeAttachedRooms(context, automation.id, async (transaction) => {
    const { database, room } = transaction;
    if (room.type === 'channel') return;
    const isOwner = (await database.$count(roomMembers, and(matchRoomMember(room.id, editor.id), isRoomOwner))) > 0;
    if (isOwner || !(await detachAutomation(transaction, automation))) return;

    await notifyMembers(transaction, isRoomOwner, {
      kind: 'automationDetached',
      subjectId: automation.id,
      title: `${automation.name} was removed from ${room.name}`,
      body: `${displayName} ${actionText}. Review it before you add it again.`,
    });
  });
}

export function detachFromAllRooms(context: ServerContext, automation: AutomationReference): Promise<void> {
  return changeAttachedRooms(context, automation.id, async (transaction) => {
    await detachAutomation(transaction, automation);
  });
}
