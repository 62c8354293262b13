import { desc, lt } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { auditEvents } from '../../db/schema/audit.js';
import { createPage, type List } from '../../lib/schemas.js';
import type { AuditEvent } from './schemas.js';

const PAGE_SIZE = 50;

export async function listAuditEvents(database: Queryable, cursor?: number): Promise<List<AuditEvent>> {
  const rows = await database
    .select()
    .from(auditEvents)
    .where(cursor === undefined ? undefined : lt(auditEvents.id, cursor))
    .orderBy(desc(auditEvents.id))
    .limit(PAGE_SIZE + 1);
  const events = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return createPage(events, PAGE_SIZE, (event) => event.id);
}
