import { createCronHandler, type JobHandler } from '../../jobs/handlers.js';
import { addMilliseconds, MINUTE_MS } from '../../lib/clock.js';
import { deleteLogEntriesBefore } from '../../realtime/event-log.js';
import type { ServerContext } from '../context.js';

const ROOM_EVENT_LIFETIME_MS = 10 * MINUTE_MS;

export function createRoomJobHandlers({ database, clock }: ServerContext): JobHandler[] {
  return [
    createCronHandler('delete_expired_room_events', { cron: '* * * * *' }, () =>
      deleteLogEntriesBefore(database, addMilliseconds(clock.getCurrentTime(), -ROOM_EVENT_LIFETIME_MS)),
    ),
  ];
}
