import { and, desc, eq, lt } from 'drizzle-orm';

import type { Queryable } from '../../../db/connection.js';
import { approvals, type ApprovalRow } from '../../../db/schema/bots.js';
import { NotFoundError } from '../../../lib/errors.js';
import { createPage, type List } from '../../../lib/schemas.js';
import type { Actor, ServerContext } from '../../context.js';
import { requireRoomAccess } from '../../rooms/access.js';
import type { Approval, ApprovalQuery } from './schemas.js';

const PAGE_SIZE = 50;

export function serializeApproval(row: ApprovalRow): Approval {
  return {
    id: row.id,
    botId: row.botId,
    roomId: row.roomId,
    messageId: row.messageId,
    requestedBy: row.requestedBy,
    approverIds: row.approverIds,
    state: row.state,
    updatedSequence: row.updatedSequence,
    decidedBy: row.decidedBy,
    decidedAt: row.decidedAt?.toISOString() ?? null,
    escalatedAt: row.escalatedAt?.toISOString() ?? null,
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
    expiresAt: row.expiresAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Checks no access. */
export async function findApprovalRow(database: Queryable, approvalId: string): Promise<ApprovalRow | undefined> {
  const [row] = await database.select().from(approvals).where(eq(approvals.id, approvalId));
  return row;
}

/** Checks no access. */
export async function requireApprovalRow(database: Queryable, approvalId: string): Promise<ApprovalRow> {
  const row = await findApprovalRow(database, approvalId);
  if (!row) throw new NotFoundError('Approval', approvalId);
  return row;
}

export async function getApproval({ database }: ServerContext, actor: Actor, approvalId: string): Promise<Approval> {
  const row = await requireApprovalRow(database, approvalId);
  await requireRoomAccess(database, actor, row.roomId, 'read');
  return serializeApproval(row);
}

export async function listApprovals(
  { database }: ServerContext,
  actor: Actor,
  { roomId, state, cursor }: ApprovalQuery & { roomId: string },
): Promise<List<Approval>> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const isBeforeCursor = cursor === undefined ? undefined : lt(approvals.sequence, cursor);
  const rows = await database
    .select()
    .from(approvals)
    .where(and(eq(approvals.roomId, roomId), state && eq(approvals.state, state), isBeforeCursor))
    .orderBy(desc(approvals.sequence))
    .limit(PAGE_SIZE + 1);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, (row) => row.sequence);
  return { items: items.map(serializeApproval), nextCursor };
}
