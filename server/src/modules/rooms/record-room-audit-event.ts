import type { AuditAction, AuditDetails } from '../../db/schema/audit.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor } from '../context.js';
import type { RoomTransaction } from './change-room.js';

/** Audits a change in the locked room. Only a channel is identified, because admins may not see private rooms. */
export async function recordRoomAuditEvent(
  { context, database, room }: RoomTransaction,
  actor: Actor,
  action: AuditAction,
  details?: AuditDetails,
): Promise<void> {
  const target = room.type === 'channel' ? { targetId: room.id, targetName: room.name } : {};
  await recordAuditEvent(context, database, { ...target, actorId: actor.id, action, details });
}
