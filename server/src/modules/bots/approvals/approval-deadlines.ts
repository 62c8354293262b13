import { z } from 'zod';

import type { ApprovalRow } from '../../../db/schema/bots.js';
import { defineJob } from '../../../jobs/queue.js';
import type { ServerContext } from '../../context.js';
import { changeRoom, type RoomTransaction } from '../../rooms/change-room.js';
import { finishBotRun } from '../write-runs.js';
import { notifyAboutOutcome, notifyApprovers } from './approval-notifications.js';
import { findApprovalRow } from './read-approvals.js';
import { updateApproval } from './update-approval.js';

const jobOptions = { payloadSchema: z.object({ approvalId: z.uuid() }), maxAttempts: 10 };

export const escalateApprovalJob = defineJob({ name: 'escalate_approval', ...jobOptions });
export const expireApprovalJob = defineJob({ name: 'expire_approval', ...jobOptions });

/** Locks the approval's room and calls `change`, unless the approval is no longer pending or no longer exists. */
async function changePendingApproval(
  context: ServerContext,
  approvalId: string,
  change: (transaction: RoomTransaction, approval: ApprovalRow) => Promise<void>,
): Promise<void> {
  const unlockedApproval = await findApprovalRow(context.database, approvalId);
  if (!unlockedApproval) return;
  await changeRoom(context, unlockedApproval.roomId, async (transaction) => {
    const approval = await findApprovalRow(transaction.database, approvalId);
    if (approval?.state === 'pending') await change(transaction, approval);
  });
}

/** Adds the escalation's approvers and notifies them. The original approvers can still decide. */
export function escalateApproval(context: ServerContext, approvalId: string): Promise<void> {
  return changePendingApproval(context, approvalId, async (transaction, approval) => {
    if (approval.escalationApproverIds.length === 0) return;
    const changes = {
      approverIds: [...new Set([...approval.approverIds, ...approval.escalationApproverIds])],
      escalatedAt: transaction.currentTime,
    };
    await updateApproval(transaction, approvalId, changes);
    await notifyApprovers(transaction, { ...approval, ...changes }, approval.escalationApproverIds);
  });
}

export function expireApproval(context: ServerContext, approvalId: string): Promise<void> {
  return changePendingApproval(context, approvalId, async (transaction, approval) => {
    await updateApproval(transaction, approvalId, { state: 'expired' });
    await notifyAboutOutcome(transaction, approval, 'Expired without a decision');
    await finishBotRun(transaction, approval.runId, { status: 'expired' });
  });
}
