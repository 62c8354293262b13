import { and, desc, eq, gt, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../../db/connection.js';
import { tasks } from '../../db/schema/tasks.js';
import type { RoomTransaction } from '../rooms/change-room.js';
import type { MoveTaskInput, Task } from './schemas.js';

const MIN_POSITION_GAP = 1e-6;

export type TaskNeighbors = Pick<MoveTaskInput, 'previousTaskId' | 'nextTaskId'>;

type Column = Pick<Task, 'listId' | 'stage'>;

/** The positions of two adjacent tasks. Either is undefined at that end of the column. */
interface PositionRange {
  previousPosition?: number;
  nextPosition?: number;
}

function matchColumn({ listId, stage }: Column): SQL | undefined {
  return and(eq(tasks.listId, listId), eq(tasks.stage, stage));
}

export function calculateTaskPosition({ previousPosition, nextPosition }: PositionRange): number {
  if (nextPosition === undefined) return (previousPosition ?? 0) + 1;
  if (previousPosition === undefined) return nextPosition - 1;
  return (previousPosition + nextPosition) / 2;
}

/** Returns whether a task in the middle of the range is closer than `MIN_POSITION_GAP` to its neighbors. */
export function needsRenumbering({ previousPosition = -Infinity, nextPosition = Infinity }: PositionRange): boolean {
  return (nextPosition - previousPosition) / 2 < MIN_POSITION_GAP;
}

/**
 * Returns the range into which `task` goes. One named neighbor is the anchor and the other side is read from the
 * column, because the caller's view may be filtered or out of date.
 */
export async function findPositionRange(
  database: Transaction,
  task: Column & { id: string },
  { previousTaskId, nextTaskId }: TaskNeighbors = {},
): Promise<PositionRange> {
  const isOtherTask = and(matchColumn(task), ne(tasks.id, task.id));
  const selectTasks = (condition?: SQL) =>
    database.select({ id: tasks.id, position: tasks.position }).from(tasks).where(and(isOtherTask, condition));

  const neighborIds = [previousTaskId, nextTaskId].filter((id) => typeof id === 'string');
  const neighbors = neighborIds.length > 0 ? await selectTasks(inArray(tasks.id, neighborIds)) : [];

  const previousPosition = neighbors.find(({ id }) => id === previousTaskId)?.position;
  if (previousPosition !== undefined) {
    const [nextTask] = await selectTasks(gt(tasks.position, previousPosition)).orderBy(tasks.position).limit(1);
    return { previousPosition, nextPosition: nextTask?.position };
  }

  const nextPosition = neighbors.find(({ id }) => id === nextTaskId)?.position;
  const isEarlier = nextPosition === undefined ? undefined : lt(tasks.position, nextPosition);
  const [previousTask] = await selectTasks(isEarlier).orderBy(desc(tasks.position)).limit(1);
  return { previousPosition: previousTask?.position, nextPosition };
}

/** Sets the column's positions to 1…n. It changes no `updatedAt`, so it never wins over a user's move. */
export async function renumberColumn(transaction: RoomTransaction, column: Column): Promise<void> {
  const { database } = transaction;
  const ranks = database
    .select({ id: tasks.id, rank: sql`row_number() over (order by ${tasks.position})`.as('rank') })
    .from(tasks)
    .where(matchColumn(column))
    .as('ranks');
  const rows = await database
    .update(tasks)
    .set({ position: sql`${ranks.rank}`, updatedSequence: transaction.getNextSequence() })
    .from(ranks)
    .where(eq(tasks.id, ranks.id))
    .returning({ id: tasks.id, position: tasks.position });

  const taskIds = rows.sort((first, second) => first.position - second.position).map((row) => row.id);
  await transaction.appendEvent({ type: 'task.stage.renumbered', data: { listId: column.listId, taskIds } });
}
