import { eq } from 'drizzle-orm';

import { getSingleRow } from '../../db/rows.js';
import { tasks } from '../../db/schema/tasks.js';
import type { Actor, ServerContext } from '../context.js';
import { changeRoomAs, type RoomTransaction } from '../rooms/change-room.js';
import { clampChangeTime, isStaleChange, mergeTaskFields } from './merge-task-fields.js';
import { notifyAssignees } from './notify-assignees.js';
import { requireRoomTaskList } from './read-task-lists.js';
import { requireTaskRow } from './read-tasks.js';
import type { ChangedTask, TaskFields } from './schemas.js';
import { createTaskSearchVector, serializeTask, taskColumns } from './task-columns.js';
import {
  calculateTaskPosition,
  findPositionRange,
  needsRenumbering,
  renumberColumn,
  type TaskNeighbors,
} from './task-positions.js';
import { requireAssignees, requireStage } from './validate-task.js';

interface TaskChange extends Partial<TaskFields> {
  taskId: string;
  /** Defaults to now. */
  updatedAt?: string;
  /** Sets the position in `stage`. Without it, the task is appended to a new stage, or keeps its position. */
  neighbors?: TaskNeighbors;
}

/** Edits, assigns or moves a task of the locked room. It checks no access, and `actor` may be a bot. */
export async function applyTaskChange(
  transaction: RoomTransaction,
  actor: Actor,
  { taskId, updatedAt, neighbors, ...fields }: TaskChange,
): Promise<ChangedTask> {
  const { database, room, currentTime } = transaction;
  const row = await requireTaskRow(database, taskId, room.id);
  const changeTime = clampChangeTime(updatedAt, currentTime);
  const { changes, fieldTimestamps, rejectedFields } = mergeTaskFields(row, fields, changeTime);
  const isMoved = neighbors ? !isStaleChange(row, 'stage', changeTime) : changes.stage !== undefined;
  // A reorder loses too, although it names the stage that the task already has.
  if (neighbors && !isMoved && fields.stage === row.stage) rejectedFields.push('stage');

  if (!isMoved && Object.keys(changes).length === 0) {
    // Confirming a value changes nothing that members see, but it must still win over an earlier edit.
    await database.update(tasks).set({ fieldTimestamps }).where(eq(tasks.id, taskId));
    return { ...serializeTask(row), rejectedFields };
  }

  if (changes.stage) requireStage(await requireRoomTaskList(transaction, row.listId), changes.stage);
  await requireAssignees(transaction, changes.assigneeIds, row.assigneeIds);
  const changedRow = { ...row, ...changes };
  const range = isMoved ? await findPositionRange(database, changedRow, neighbors) : undefined;
  const updatedRows = await database
    .update(tasks)
    .set({
      ...changes,
      position: range && calculateTaskPosition(range),
      searchVector: createTaskSearchVector(changedRow),
      fieldTimestamps,
      updatedBy: actor.id,
      updatedAt: new Date(Math.max(row.updatedAt.getTime(), changeTime)),
      updatedSequence: transaction.getNextSequence(),
    })
    .where(eq(tasks.id, taskId))
    .returning(taskColumns);
  const task = serializeTask(getSingleRow(updatedRows));

  if (isMoved) await transaction.appendEvent({ type: 'task.moved', data: { ...task, previousStage: row.stage } });
  if (Object.keys(changes).some((field) => field !== 'stage')) {
    await transaction.appendEvent({ type: 'task.updated', data: task });
    await notifyAssignees(transaction, actor, task, row.assigneeIds);
  }
  if (!range || !needsRenumbering(range)) return { ...task, rejectedFields };

  await renumberColumn(transaction, task);
  return { ...serializeTask(await requireTaskRow(database, taskId)), rejectedFields };
}

export async function updateTask(context: ServerContext, actor: Actor, change: TaskChange): Promise<ChangedTask> {
  const { roomId } = await requireTaskRow(context.database, change.taskId);
  return changeRoomAs(context, actor, { roomId, permission: 'write' }, (transaction) =>
    applyTaskChange(transaction, actor, change),
  );
}
