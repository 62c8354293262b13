import { and, arrayContains, eq, sql } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { tasks } from '../../db/schema/tasks.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import { serializeTask, taskColumns } from './task-columns.js';

/** Removes a former member from the locked room's tasks. It changes no `updatedAt`, so queued edits still apply. */
export async function unassignUser(transaction: RoomTransaction, userId: string): Promise<void> {
  const { database, room } = transaction;
  const assignedTasks = await database
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.roomId, room.id), arrayContains(tasks.assigneeIds, [userId])));

  for (const { id } of assignedTasks) {
    const rows = await database
      .update(tasks)
      .set({
        assigneeIds: sql`array_remove(${tasks.assigneeIds}, ${userId})`,
        updatedSequence: transaction.getNextSequence(),
      })
      .where(eq(tasks.id, id))
      .returning(taskColumns);
    await transaction.appendEvent({ type: 'task.updated', data: serializeTask(getSingleRow(rows)) });
  }
}
