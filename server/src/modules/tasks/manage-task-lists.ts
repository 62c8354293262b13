import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { taskLists, tasks } from '../../db/schema/tasks.js';
import { ConflictError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { changeRoomAs, type RoomTransaction } from '../rooms/change-room.js';
import { changeStages } from './change-stages.js';
import { requireRoomTaskList, requireTaskList, taskListColumns } from './read-task-lists.js';
import type { CreateTaskListInput, TaskList, UpdateTaskListInput } from './schemas.js';

const MAX_LISTS_PER_ROOM = 50;

async function countTaskLists({ database, room }: RoomTransaction): Promise<number> {
  return database.$count(taskLists, eq(taskLists.roomId, room.id));
}

/** Locks the list's room, requires `write` permission, and passes `change` the list as it is under the lock. */
async function changeTaskListAs<Result>(
  context: ServerContext,
  actor: Actor,
  listId: string,
  change: (transaction: RoomTransaction, list: TaskList) => Promise<Result>,
): Promise<Result> {
  const { roomId } = await requireTaskList(context.database, listId);
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction) =>
    change(transaction, await requireRoomTaskList(transaction, listId)),
  );
}

export function createTaskList(
  context: ServerContext,
  actor: Actor,
  { roomId, name, stages }: CreateTaskListInput & { roomId: string },
): Promise<TaskList> {
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction) => {
    const listCount = await countTaskLists(transaction);
    if (listCount >= MAX_LISTS_PER_ROOM) {
      const detail = `listCount is ${listCount}, expected less than ${MAX_LISTS_PER_ROOM}`;
      throw new ConflictError('too_many_task_lists', detail);
    }

    const sequence = transaction.getNextSequence();
    const rows = await transaction.database
      .insert(taskLists)
      .values({ roomId, name, stages, sequence, updatedSequence: sequence })
      .returning(taskListColumns);
    const list = getSingleRow(rows);
    await transaction.appendEvent({ type: 'task.list.created', data: list });
    return list;
  });
}

export function updateTaskList(
  context: ServerContext,
  actor: Actor,
  input: UpdateTaskListInput & { listId: string },
): Promise<TaskList> {
  const { listId, name, renamedStages = {} } = input;
  return changeTaskListAs(context, actor, listId, async (transaction, currentList) => {
    const stages = await changeStages(transaction, currentList, input);
    const rows = await transaction.database
      .update(taskLists)
      .set({ name, stages, updatedSequence: transaction.getNextSequence() })
      .where(eq(taskLists.id, listId))
      .returning(taskListColumns);
    const list = getSingleRow(rows);
    await transaction.appendEvent({ type: 'task.list.updated', data: { ...list, renamedStages } });
    return list;
  });
}

/** Deletes an empty list. A room keeps its last one, so that `/task` and bots always have a list to add to. */
export function deleteTaskList(context: ServerContext, actor: Actor, listId: string): Promise<void> {
  return changeTaskListAs(context, actor, listId, async (transaction, list) => {
    const taskCount = await transaction.database.$count(tasks, eq(tasks.listId, listId));
    if (taskCount > 0) {
      const detail = `Cannot delete list "${listId}": taskCount is ${taskCount}, expected 0`;
      throw new ConflictError('task_list_not_empty', detail);
    }
    if ((await countTaskLists(transaction)) === 1) {
      throw new ConflictError('last_task_list', `Cannot delete list "${listId}": it is the room's only list`);
    }

    await transaction.database.delete(taskLists).where(eq(taskLists.id, listId));
    await transaction.appendEvent({ type: 'task.list.deleted', data: list });
  });
}
