import { and, eq } from 'drizzle-orm';

import { approvals, botRuns, isUnfinishedRun } from '../../db/schema/bots.js';
import type { ServerContext } from '../context.js';
import { resolveNotifications } from '../notifications/write-notifications.js';
import { changeRoom, type RoomEventListener, type RoomTransaction } from '../rooms/change-room.js';
import { updateApproval } from './approvals/update-approval.js';
import { findBotRun } from './read-runs.js';
import { finishBotRun } from './write-runs.js';

async function cancelRoomRun(transaction: RoomTransaction, runId: string): Promise<void> {
  await finishBotRun(transaction, runId, { status: 'cancelled' });
  const [approval] = await transaction.database
    .select({ id: approvals.id })
    .from(approvals)
    .where(and(eq(approvals.runId, runId), eq(approvals.state, 'pending')));
  if (!approval) return;
  await updateApproval(transaction, approval.id, { state: 'expired', withdrawnAt: transaction.currentTime });
  await resolveNotifications(transaction, approval.id, 'The request was withdrawn');
}

/** Ends a run without its remaining actions, and withdraws its pending approval. */
export async function cancelBotRun(context: ServerContext, runId: string): Promise<void> {
  const run = await findBotRun(context.database, runId);
  if (run) await changeRoom(context, run.roomId, (transaction) => cancelRoomRun(transaction, runId));
}

/** Ensures that a bot does nothing more in a room once it has been removed from it. */
export const cancelRunsOfDetachedBot: RoomEventListener = async (transaction, event) => {
  if (event.type !== 'room.automation.detached' || event.data.kind !== 'bot') return;
  const runs = await transaction.database
    .select({ id: botRuns.id })
    .from(botRuns)
    .where(and(eq(botRuns.roomId, event.roomId), eq(botRuns.botId, event.data.id), isUnfinishedRun));
  for (const run of runs) await cancelRoomRun(transaction, run.id);
  await resolveNotifications(transaction, event.data.id);
};
