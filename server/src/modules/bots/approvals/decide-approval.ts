import type { ApprovalRow } from '../../../db/schema/bots.js';
import { ConflictError, ForbiddenError } from '../../../lib/errors.js';
import type { Actor, ServerContext } from '../../context.js';
import { changeRoomAs } from '../../rooms/change-room.js';
import { getUser } from '../../users/read-users.js';
import { finishBotRun, resumeBotRun } from '../write-runs.js';
import { notifyAboutOutcome } from './approval-notifications.js';
import { requireApprovalRow, serializeApproval } from './read-approvals.js';
import type { Approval, Decision } from './schemas.js';
import { updateApproval } from './update-approval.js';

function requirePendingApproval({ id, state, expiresAt }: ApprovalRow, currentTime: Date): void {
  if (state === 'approved' || state === 'rejected') {
    throw new ConflictError('approval_decided', `The state of approval "${id}" is "${state}", expected "pending"`);
  }
  // The expiry job can run late.
  if (state === 'expired' || currentTime >= expiresAt) {
    throw new ConflictError('approval_expired', `Approval "${id}" has expired`);
  }
}

/** The first decision wins. Repeating one's own decision succeeds, so that a retry after a lost response is safe. */
export async function decideApproval(
  context: ServerContext,
  actor: Actor,
  { approvalId, state }: Decision & { approvalId: string },
): Promise<Approval> {
  const { roomId } = await requireApprovalRow(context.database, approvalId);
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction) => {
    const { database, currentTime } = transaction;
    const approval = await requireApprovalRow(database, approvalId);
    if (!approval.approverIds.includes(actor.id) || approval.requestedBy === actor.id) throw new ForbiddenError();
    if (approval.state === state && approval.decidedBy === actor.id) return serializeApproval(approval);
    requirePendingApproval(approval, currentTime);

    const { displayName } = await getUser(database, actor.id);
    const isApproved = state === 'approved';
    await notifyAboutOutcome(transaction, approval, `${isApproved ? 'Approved' : 'Rejected'} by ${displayName}`);
    if (isApproved) await resumeBotRun(database, approval.runId, { 'approver.name': displayName });
    else await finishBotRun(transaction, approval.runId, { status: 'rejected' });
    return updateApproval(transaction, approvalId, { state, decidedBy: actor.id, decidedAt: currentTime });
  });
}
