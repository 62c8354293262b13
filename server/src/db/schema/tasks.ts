import { bigint, date, doublePrecision, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn, searchVectorColumn, timestampColumn } from './columns.js';
import { rooms } from './rooms.js';

export const taskPriority = pgEnum('task_priority', ['low', 'medium', 'high', 'urgent']);

/** The fields whose conflicts are resolved separately. `stage` includes the position. */
export const TASK_FIELDS = ['title', 'description', 'assigneeIds', 'priority', 'stage', 'dueAt'] as const;

export type TaskField = (typeof TASK_FIELDS)[number];

export const taskLists = pgTable(
  'task_lists',
  {
    id: idColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    name: text().notNull().default('Tasks'),
    stages: text().array().notNull().default(['To do', 'In progress', 'Done']),
    /** The room event that created the list, or 0 for the one that the room started with. Orders a room's lists. */
    sequence: bigint({ mode: 'number' }).notNull().default(0),
    updatedSequence: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [index('task_lists_room_index').on(table.roomId, table.sequence)],
);

export const tasks = pgTable(
  'tasks',
  {
    id: idColumn(),
    listId: uuid()
      .notNull()
      .references(() => taskLists.id, { onDelete: 'cascade' }),
    /** A copy of the list's `roomId`, which never changes. */
    roomId: uuid().notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    assigneeIds: uuid().array().notNull().default([]),
    priority: taskPriority().notNull().default('medium'),
    stage: text().notNull(),
    position: doublePrecision().notNull(),
    dueAt: date({ mode: 'string' }),
    /** No foreign key: the task outlives a message that retention deletes. */
    sourceMessageId: uuid(),
    /** No foreign key here or on `updatedBy`: each names a user, bot or service account. */
    createdBy: uuid().notNull(),
    createdAt: timestampColumn().notNull(),
    updatedBy: uuid().notNull(),
    updatedAt: timestampColumn().notNull(),
    /** The `updatedAt` of the change that last set each field, in epoch milliseconds. */
    fieldTimestamps: jsonb().$type<Partial<Record<TaskField, number>>>().notNull(),
    searchVector: searchVectorColumn().notNull(),
    /** The room event that created the task. */
    sequence: bigint({ mode: 'number' }).notNull(),
    updatedSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    index('tasks_position_index').on(table.listId, table.stage, table.position),
    index('tasks_assignee_index').using('gin', table.assigneeIds),
    index('tasks_search_index').using('gin', table.searchVector),
  ],
);

/** Tombstones, so that a retried create request cannot bring a deleted task back. */
export const deletedTasks = pgTable(
  'deleted_tasks',
  {
    id: uuid().primaryKey(),
    listId: uuid()
      .notNull()
      .references(() => taskLists.id, { onDelete: 'cascade' }),
  },
  (table) => [index('deleted_tasks_list_index').on(table.listId)],
);

export type TaskRow = Omit<typeof tasks.$inferSelect, 'searchVector'>;
