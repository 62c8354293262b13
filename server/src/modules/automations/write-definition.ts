import type { Queryable } from '../../db/connection.js';
import type { AuditAction } from '../../db/schema/audit.js';
import type { AutomationKind } from '../../db/schema/automations.js';
import { recordAuditEvent } from '../audit/record-audit-event.js';
import type { Actor, ServerContext } from '../context.js';
import { announceAutomationChange } from './write-room-automations.js';

/** Runs `write` and audits it in one transaction, and then tells every device. Returns the result of `write`. */
type DefinitionWriter = <Result extends { id: string; name: string }>(
  context: ServerContext,
  actor: Actor,
  action: AuditAction,
  write: (database: Queryable) => Promise<Result>,
) => Promise<Result>;

export function createDefinitionWriter(kind: AutomationKind): DefinitionWriter {
  return async (context, actor, action, write) => {
    const result = await context.database.transaction(async (transaction) => {
      const target = await write(transaction);
      const auditEvent = { action, actorId: actor.id, targetId: target.id, targetName: target.name };
      await recordAuditEvent(context, transaction, auditEvent);
      return target;
    });
    announceAutomationChange(context, kind);
    return result;
  };
}
