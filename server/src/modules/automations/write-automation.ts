import type { Queryable } from '../../db/connection.js';
import type { AuditAction } from '../../db/schema/audit.js';
import type { AutomationKind } from '../../db/schema/automations.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { announceAutomationChange } from './write-room-automations.js';

/** Runs `write` and audits it in one transaction, and then tells every device. Returns the automation's id. */
export async function writeAutomation(
  context: ServerContext,
  actor: Actor,
  { kind, action }: { kind: AutomationKind; action: AuditAction },
  write: (database: Queryable) => Promise<{ id: string; name: string }>,
): Promise<string> {
  const automationId = await context.database.transaction(async (transaction) => {
    const { id, name } = await write(transaction);
    await recordAuditEvent(context, transaction, { action, actorId: actor.id, targetId: id, targetName: name });
    return id;
  });
  announceAutomationChange(context, kind);
  return automationId;
}
