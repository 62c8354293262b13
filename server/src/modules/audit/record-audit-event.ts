import type { Queryable } from '../../db/connection.js';
import { auditEvents } from '../../db/schema/audit.js';
import type { ServerContext } from '../context.js';

interface NewAuditEvent extends Omit<typeof auditEvents.$inferInsert, 'createdAt'> {
  actorId: string | null;
}

/**
 * Appends to the audit log, in the transaction of the change that it records.
 * Every admin reads the log, so an event must hold no message content, secret or private room's name.
 */
export async function recordAuditEvent(
  context: ServerContext,
  database: Queryable,
  event: NewAuditEvent,
): Promise<void> {
  await database.insert(auditEvents).values({ ...event, createdAt: context.clock.getCurrentTime() });
}
