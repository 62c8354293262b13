import { eq } from 'drizzle-orm';

import { roomAutomations } from '../../db/schema/automations.js';
import type { ServerContext } from '../context.js';
import { changeRooms, type RoomTransaction } from '../rooms/change-room.js';

/** Applies `change` to each room that the automation is attached to. Checks no access. */
export async function changeAttachedRooms(
  context: ServerContext,
  automationId: string,
  change: (transaction: RoomTransaction) => Promise<void>,
): Promise<void> {
  const attachedRooms = await context.database
    .select({ id: roomAutomations.roomId })
    .from(roomAutomations)
    .where(eq(roomAutomations.automationId, automationId));
  await changeRooms(context, attachedRooms, change);
}
