import { z } from 'zod';

import type { Queryable } from '../../db/connection.js';
import { defineJob, enqueueJob } from '../../jobs/queue.js';
import { changeAttachedRooms } from '../automations/change-attached-rooms.js';
import type { ServerContext } from '../context.js';
import { notifyMembers, resolveNotifications } from '../notifications/write-notifications.js';
import { isRoomOwner } from '../rooms/member-filters.js';
import { requireBot } from './read-bots.js';

export const MAX_CONSECUTIVE_FAILURES = 5;

export const updateStatusNotificationsJob = defineJob({
  name: 'update_bot_status_notifications',
  payloadSchema: z.object({ botId: z.uuid() }),
  maxAttempts: 5,
});

/** Call it in the transaction in which a bot enters or leaves the `error` status. */
export function enqueueStatusNotifications(database: Queryable, botId: string): Promise<void> {
  return enqueueJob(database, updateStatusNotificationsJob, { botId }, { key: botId });
}

/** Tells the owners of the bot's rooms that it has stopped, or resolves that notification if it no longer applies. */
export async function updateStatusNotifications(context: ServerContext, botId: string): Promise<void> {
  await changeAttachedRooms(context, botId, async (transaction) => {
    const { name, status } = await requireBot(transaction.database, botId);
    await resolveNotifications(transaction, botId);
    if (status !== 'error' || transaction.room.archived) return;
    await notifyMembers(transaction, isRoomOwner, {
      kind: 'botStopped',
      subjectId: botId,
      title: `${name} stopped`,
      body: `It failed ${MAX_CONSECUTIVE_FAILURES} times in a row and no longer runs in “${transaction.room.name}”`,
      needsAction: true,
    });
  });
}
