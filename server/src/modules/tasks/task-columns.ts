import { getTableColumns } from 'drizzle-orm';

import { tasks, type TaskRow } from '../../db/schema/tasks.js';
import { createSearchVector } from '../../lib/search/tokenize-text.js';
import type { Task, TaskFields } from './schemas.js';

// eslint-disable-next-line @typescript-eslint/no-unused-vars -- Named only to leave it out of the rest.
const { searchVector, ...rowColumns } = getTableColumns(tasks);

/** Selects a `TaskRow`. */
export const taskColumns = rowColumns;

export function createTaskSearchVector({ title, description }: TaskFields): string {
  return createSearchVector(`${title}\n${description ?? ''}`);
}

export function serializeTask(row: TaskRow): Task {
  return {
    id: row.id,
    listId: row.listId,
    roomId: row.roomId,
    title: row.title,
    description: row.description,
    assigneeIds: row.assigneeIds,
    priority: row.priority,
    stage: row.stage,
    position: row.position,
    dueAt: row.dueAt,
    sourceMessageId: row.sourceMessageId,
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
    updatedBy: row.updatedBy,
    updatedAt: row.updatedAt.toISOString(),
    updatedSequence: row.updatedSequence,
  };
}
