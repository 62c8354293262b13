import { eq } from 'drizzle-orm';

import { deletedTasks, tasks } from '../../db/schema/tasks.js';
import type { Actor, ServerContext } from '../context.js';
import { changeRoomAs } from '../rooms/change-room.js';
import { deleteAssignmentNotifications } from './notify-assignees.js';
import { requireTaskRow } from './read-tasks.js';

/** Any member may delete a task, however recently it was edited. */
export async function deleteTask(context: ServerContext, actor: Actor, taskId: string): Promise<void> {
  const { roomId } = await requireTaskRow(context.database, taskId);
  await changeRoomAs(context, actor, { roomId, permission: 'write' }, async (transaction) => {
    const { id, listId, assigneeIds } = await requireTaskRow(transaction.database, taskId);
    await transaction.database.delete(tasks).where(eq(tasks.id, id));
    await transaction.database.insert(deletedTasks).values({ id, listId });
    await transaction.appendEvent({ type: 'task.deleted', data: { id, listId, roomId } });
    await deleteAssignmentNotifications(transaction, id, assigneeIds);
  });
}
