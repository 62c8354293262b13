import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import type { Transaction } from '../../db/connection.js';
import { approvals, botRuns, isUnfinishedRun, routedMessages } from '../../db/schema/bots.js';
import { messages } from '../../db/schema/messages.js';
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

/** Enqueues the erasure of each routed copy whose original no longer exists. Call it after deleting a room. */
export async function eraseOrphanedCopies(database: Transaction): Promise<void> {
  const originals = alias(messages, 'originals');
  const copies = await database
    .select({ messageId: routedMessages.messageId })
    .from(routedMessages)
    .innerJoin(messages, eq(messages.id, routedMessages.messageId))
    .leftJoin(originals, eq(originals.id, routedMessages.sourceMessageId))
    .where(and(isNull(originals.id), isNull(messages.deletedAt)));
  for (const copy of copies) await enqueueJob(database, eraseRoutedMessageJob, copy);
}
