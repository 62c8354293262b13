import { and, arrayContains, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/connection.js';
import { roomMembers, rooms } from '../../db/schema/rooms.js';
import { taskLists, tasks, type TaskRow } from '../../db/schema/tasks.js';
import { NotFoundError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { matchRoomMember, requireRoomAccess } from '../rooms/access.js';
import { requireTaskList, taskListColumns } from './read-task-lists.js';
import type { AssignedTasks, ListedTasks, Task } from './schemas.js';
import { serializeTask, taskColumns } from './task-columns.js';

/** True for a task that is not in its list's last stage. The query must join `taskLists`. */
export const isOpenTask: SQL = sql`${tasks.stage} <> ${taskLists.stages}[cardinality(${taskLists.stages})]`;

/** Checks no access. With `roomId`, a task of another room counts as absent. */
export async function findTaskRow(database: Queryable, taskId: string, roomId?: string): Promise<TaskRow | undefined> {
  const [row] = await database
    .select(taskColumns)
    .from(tasks)
    .where(and(eq(tasks.id, taskId), roomId ? eq(tasks.roomId, roomId) : undefined));
  return row;
}

export async function requireTaskRow(database: Queryable, taskId: string, roomId?: string): Promise<TaskRow> {
  const row = await findTaskRow(database, taskId, roomId);
  if (!row) throw new NotFoundError('Task', taskId);
  return row;
}

export async function getTask({ database }: ServerContext, actor: Actor, taskId: string): Promise<Task> {
  const row = await requireTaskRow(database, taskId);
  await requireRoomAccess(database, actor, row.roomId, 'read');
  return serializeTask(row);
}

/** Returns the whole list in board order. With pages, a task that moved between two requests would be missed. */
export async function listTasks({ database }: ServerContext, actor: Actor, listId: string): Promise<ListedTasks> {
  const { roomId, stages } = await requireTaskList(database, listId);
  const { lastSequence } = await requireRoomAccess(database, actor, roomId, 'read');
  const rows = await database
    .select(taskColumns)
    .from(tasks)
    .where(eq(tasks.listId, listId))
    .orderBy(sql`array_position(${sql.param(stages)}::text[], ${tasks.stage})`, tasks.position);
  return { items: rows.map(serializeTask), nextCursor: null, lastSequence };
}

/** Returns `actor`'s open tasks in every unarchived room, earliest due date first. */
export async function listAssignedTasks({ database }: ServerContext, actor: Actor): Promise<AssignedTasks> {
  const rows = await database
    .select({ task: taskColumns, list: taskListColumns })
    .from(tasks)
    .innerJoin(taskLists, eq(taskLists.id, tasks.listId))
    .innerJoin(rooms, eq(rooms.id, tasks.roomId))
    .innerJoin(roomMembers, matchRoomMember(tasks.roomId, actor.id))
    .where(and(arrayContains(tasks.assigneeIds, [actor.id]), isOpenTask, eq(rooms.archived, false)))
    .orderBy(tasks.dueAt, tasks.createdAt, tasks.id);
  const listsById = new Map(rows.map(({ list }) => [list.id, list]));
  return { items: rows.map(({ task }) => serializeTask(task)), nextCursor: null, lists: [...listsById.values()] };
}
