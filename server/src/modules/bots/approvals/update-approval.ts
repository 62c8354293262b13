import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../../db/rows.js';
import { approvals, type ApprovalRow } from '../../../db/schema/bots.js';
import type { RoomTransaction } from '../../rooms/change-room.js';
import { serializeApproval } from './read-approvals.js';
import type { Approval } from './schemas.js';

/** Writes `changes` to an approval of the locked room and appends `approval.changed`. */
export async function updateApproval(
  transaction: RoomTransaction,
  approvalId: string,
  changes: Partial<ApprovalRow>,
): Promise<Approval> {
  const rows = await transaction.database
    .update(approvals)
    .set({ ...changes, updatedSequence: transaction.getNextSequence() })
    .where(eq(approvals.id, approvalId))
    .returning();
  const approval = serializeApproval(getSingleRow(rows));
  await transaction.appendEvent({ type: 'approval.changed', data: approval });
  return approval;
}
