import { eq, sql } from 'drizzle-orm';

import { roomAutomations, type AutomationKind } from '../../db/schema/automations.js';
import { rooms } from '../../db/schema/rooms.js';
import type { Actor, ServerContext } from '../context.js';
import { requireUnarchivedRoom } from '../rooms/access.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { changeRoomAutomationsAs } from './access.js';
import type { AutomationReference } from './events.js';
import { matchRoomAutomation } from './read-room-automations.js';

async function refreshAutomationKinds({ database, room }: RoomTransaction): Promise<void> {
  const attachedKinds = database
    .selectDistinct({ kind: roomAutomations.kind })
    .from(roomAutomations)
    .where(eq(roomAutomations.roomId, room.id));
  await database
    .update(rooms)
    .set({ automationKinds: sql`array${attachedKinds}` })
    .where(eq(rooms.id, room.id));
}

/** Attaches an automation to the locked room, unless it is attached already. Checks no access. */
export async function attachAutomation(transaction: RoomTransaction, { kind, id }: AutomationReference): Promise<void> {
  requireUnarchivedRoom(transaction.room);
  const { rowCount } = await transaction.database
    .insert(roomAutomations)
    .values({ roomId: transaction.room.id, kind, automationId: id })
    .onConflictDoNothing();
  if (!rowCount) return;
  await refreshAutomationKinds(transaction);
  await transaction.appendEvent({ type: 'room.automation.attached', data: { kind, id } });
}

/** Detaches an automation from the locked room, and returns whether it was attached. Checks no access. */
export async function detachAutomation(
  transaction: RoomTransaction,
  { kind, id }: AutomationReference,
): Promise<boolean> {
  const { database, room } = transaction;
  const { rowCount } = await database.delete(roomAutomations).where(matchRoomAutomation(id, room.id));
  if (!rowCount) return false;
  await refreshAutomationKinds(transaction);
  await transaction.appendEvent({ type: 'room.automation.detached', data: { kind, id } });
  return true;
}

/** Attaches or detaches an automation as `actor`. The caller has checked that the automation exists. */
export function setAutomationAttached(
  context: ServerContext,
  actor: Actor,
  { roomId, isAttached, ...automation }: AutomationReference & { roomId: string; isAttached: boolean },
): Promise<void> {
  return changeRoomAutomationsAs(context, actor, { roomId, kind: automation.kind }, async (transaction) => {
    if (isAttached) await attachAutomation(transaction, automation);
    else await detachAutomation(transaction, automation);
  });
}

/** Tells every device to refresh its automations of `kind`. Call it after the change has committed. */
export function announceAutomationChange({ realtime }: ServerContext, kind: AutomationKind): void {
  realtime.publishToWorkspace({ type: 'automation.changed', data: { kind } });
}
