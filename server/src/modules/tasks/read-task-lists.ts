import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { taskLists } from '../../db/schema/tasks.js';
import { NotFoundError } from '../../lib/errors.js';
import type { List } from '../../lib/schemas.js';
import type { Actor, ServerContext } from '../context.js';
import { requireRoomAccess } from '../rooms/access.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import type { TaskList } from './schemas.js';

/** Selects a row as a `TaskList`. */
export const taskListColumns = {
  id: taskLists.id,
  roomId: taskLists.roomId,
  name: taskLists.name,
  stages: taskLists.stages,
  updatedSequence: taskLists.updatedSequence,
};

/** Checks no access. */
export async function requireTaskList(database: Queryable, listId: string): Promise<TaskList> {
  const [list] = await database.select(taskListColumns).from(taskLists).where(eq(taskLists.id, listId));
  if (!list) throw new NotFoundError('TaskList', listId);
  return list;
}

/** Returns a list of the locked room, or without `listId` its oldest one. */
export async function requireRoomTaskList({ database, room }: RoomTransaction, listId?: string): Promise<TaskList> {
  const [list] = await database
    .select(taskListColumns)
    .from(taskLists)
    .where(and(eq(taskLists.roomId, room.id), listId ? eq(taskLists.id, listId) : undefined))
    .orderBy(taskLists.sequence)
    .limit(1);
  if (!list) throw new NotFoundError('TaskList', listId ?? room.id);
  return list;
}

export async function listTaskLists(
  { database }: ServerContext,
  actor: Actor,
  roomId: string,
): Promise<List<TaskList>> {
  await requireRoomAccess(database, actor, roomId, 'read');
  const items = await database
    .select(taskListColumns)
    .from(taskLists)
    .where(eq(taskLists.roomId, roomId))
    .orderBy(taskLists.sequence);
  return { items, nextCursor: null };
}
