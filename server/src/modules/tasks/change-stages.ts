import { isDeepStrictEqual } from 'node:util';

import { and, count, eq, inArray, sql } from 'drizzle-orm';

import { tasks } from '../../db/schema/tasks.js';
import { ConflictError, ValidationError } from '../../lib/errors.js';
import { foldCase } from '../../lib/text.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import type { TaskList, UpdateTaskListInput } from './schemas.js';

function requireValidRenames(list: TaskList, stages: string[], newNames: Map<string, string>): void {
  for (const [oldName, newName] of newNames) {
    if (!list.stages.includes(oldName) || !stages.includes(newName)) {
      const detail = `renamedStages maps "${oldName}" to "${newName}", expected a current stage and one of stages`;
      throw new ValidationError('renamedStages', 'unknown_stage', detail);
    }
  }
  // Merging two stages would give their tasks equal positions.
  const keptNames = list.stages.map((stage) => newNames.get(stage) ?? stage).filter((name) => stages.includes(name));
  if (new Set(keptNames.map(foldCase)).size < keptNames.length) {
    throw new ValidationError('renamedStages', 'stage_name_taken', 'renamedStages gives two stages the same name');
  }
}

async function requireEmptyStages({ database }: RoomTransaction, listId: string, stages: string[]): Promise<void> {
  const [row] = await database
    .select({ stage: tasks.stage, taskCount: count() })
    .from(tasks)
    .where(and(eq(tasks.listId, listId), inArray(tasks.stage, stages)))
    .groupBy(tasks.stage);
  if (!row) return;
  const detail = `Cannot delete stage "${row.stage}": taskCount is ${row.taskCount}, expected 0`;
  throw new ConflictError('stage_not_empty', detail);
}

/** Validates a change of stages, moves the tasks of the renamed ones, and returns the list's new stages. */
export async function changeStages(
  transaction: RoomTransaction,
  list: TaskList,
  { stages: requestedStages, renamedStages = {}, expectedStages }: UpdateTaskListInput,
): Promise<string[]> {
  if (expectedStages && !isDeepStrictEqual(expectedStages, list.stages)) {
    throw new ConflictError('stages_changed', `expectedStages differs from the stages of list "${list.id}"`);
  }
  const newNames = new Map(Object.entries(renamedStages));
  const stages = requestedStages ?? list.stages.map((stage) => newNames.get(stage) ?? stage);
  requireValidRenames(list, stages, newNames);
  const deletedStages = list.stages.filter((stage) => !newNames.has(stage) && !stages.includes(stage));
  await requireEmptyStages(transaction, list.id, deletedStages);

  // One statement, so that two stages can swap names.
  await transaction.database
    .update(tasks)
    .set({
      stage: sql`${JSON.stringify(renamedStages)}::jsonb ->> ${tasks.stage}`,
      updatedSequence: transaction.getNextSequence(),
    })
    .where(and(eq(tasks.listId, list.id), inArray(tasks.stage, [...newNames.keys()])));
  return stages;
}
