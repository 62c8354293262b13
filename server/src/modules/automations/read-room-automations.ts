import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { roomAutomations } from '../../db/schema/automations.js';
import type { Actor } from '../context.js';
import { matchVisibleRooms } from '../rooms/access.js';

export function matchRoomAutomation(automationId: string | SQLWrapper, roomId: string | SQLWrapper): SQL | undefined {
  return and(eq(roomAutomations.roomId, roomId), eq(roomAutomations.automationId, automationId));
}

/** True where the automation is attached to the room. Either argument can be a column. */
export function matchAttachedAutomation(automationId: string | SQLWrapper, roomId: string | SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${roomAutomations} where ${matchRoomAutomation(automationId, roomId)})`;
}

/** Selects an automation's `roomIds`, without the private rooms that `actor` is not in. */
export function selectVisibleRoomIds(automationIdColumn: SQLWrapper, actor: Actor): SQL<string[]> {
  const { roomId, automationId } = roomAutomations;
  const condition = and(eq(automationId, automationIdColumn), matchVisibleRooms(roomId, actor));
  return sql`array(select ${roomId} from ${roomAutomations} where ${condition} order by 1)`;
}

export async function isAutomationAttached(
  database: Queryable,
  automationId: string,
  roomId: string,
): Promise<boolean> {
  return (await database.$count(roomAutomations, matchRoomAutomation(automationId, roomId))) > 0;
}
