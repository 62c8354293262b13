import { and, eq, lte, not } from 'drizzle-orm';

import { bots } from '../../db/schema/bots.js';
import { rooms } from '../../db/schema/rooms.js';
import { matchAttachedAutomation } from '../automations/read-room-automations.js';
import type { ServerContext } from '../context.js';
import { botColumns } from './read-bots.js';
import { findNextRunTime } from './schedules.js';
import { createScheduleEvent } from './trigger-events.js';
import { startBotRun } from './write-runs.js';

/** Starts each due bot once in each of its rooms. After downtime, all of a bot's missed times become one run. */
export async function startScheduledRuns({ database, clock }: ServerContext): Promise<void> {
  const currentTime = clock.getCurrentTime();
  await database.transaction(async (transaction) => {
    const dueBots = await transaction
      .select(botColumns)
      .from(bots)
      .where(lte(bots.nextRunAt, currentTime))
      .for('no key update');

    for (const { id, trigger, actions } of dueBots) {
      await transaction
        .update(bots)
        .set({ nextRunAt: findNextRunTime(trigger, currentTime) })
        .where(eq(bots.id, id));
      if (trigger.kind !== 'schedule') continue;

      const { values } = createScheduleEvent(currentTime, trigger.timeZone);
      const botRooms = await transaction
        .select({ id: rooms.id, name: rooms.name })
        .from(rooms)
        .where(and(matchAttachedAutomation(id, rooms.id), not(rooms.archived)));
      for (const room of botRooms) {
        const templateValues = { ...values, 'room.name': room.name ?? '' };
        await startBotRun(transaction, { botId: id, roomId: room.id, actions, templateValues, createdAt: currentTime });
      }
    }
  });
}
