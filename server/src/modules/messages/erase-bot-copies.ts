import { and, eq, inArray, or } from 'drizzle-orm';
import { z } from 'zod';

import { approvals, botRuns, isUnfinishedRun, routedMessages } from '../../db/schema/bots.js';
import { defineJob, enqueueJob } from '../../jobs/queue.js';
import type { RoomTransaction } from '../rooms/change-room.js';

// The bots module handles both jobs.

export const eraseRoutedMessageJob = defineJob({
  name: 'erase_routed_message',
  payloadSchema: z.object({ messageId: z.uuid() }),
  maxAttempts: 10,
});

export const cancelBotRunJob = defineJob({
  name: 'cancel_bot_run',
  payloadSchema: z.object({ runId: z.uuid() }),
  maxAttempts: 10,
});

/**
 * Enqueues the erasure of what bots hold of the locked room's `messageIds`: the copies routed to other rooms, and the
 * unfinished runs that the messages started or whose pending approval they show.
 */
export async function eraseBotCopies({ database, room }: RoomTransaction, messageIds: string[]): Promise<void> {
  const copies = await database
    .select({ messageId: routedMessages.messageId })
    .from(routedMessages)
    .where(inArray(routedMessages.sourceMessageId, messageIds));
  for (const copy of copies) await enqueueJob(database, eraseRoutedMessageJob, copy);

  const waitingRunIds = database
    .select({ runId: approvals.runId })
    .from(approvals)
    .where(and(inArray(approvals.messageId, messageIds), eq(approvals.state, 'pending')));
  const dependsOnMessages = or(inArray(botRuns.sourceMessageId, messageIds), inArray(botRuns.id, waitingRunIds));
  const runs = await database
    .select({ runId: botRuns.id })
    .from(botRuns)
    .where(and(eq(botRuns.roomId, room.id), isUnfinishedRun, dependsOnMessages));
  for (const run of runs) await enqueueJob(database, cancelBotRunJob, run);
}
