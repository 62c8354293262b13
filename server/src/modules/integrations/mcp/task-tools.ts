import { z } from 'zod';

import { idSchema } from '../../../lib/schemas.js';
import { searchQuerySchema } from '../../search/schemas.js';
import { searchTasks } from '../../search/search-tasks.js';
import { createTask } from '../../tasks/create-task.js';
import { listTaskLists } from '../../tasks/read-task-lists.js';
import { getTask, listAssignedTasks, listTasks } from '../../tasks/read-tasks.js';
import { createTaskSchema, taskFieldsSchema, type Task } from '../../tasks/schemas.js';
import { updateTask } from '../../tasks/update-task.js';
import { defineTool } from './define-tool.js';

function summarizeTask({ id, roomId, listId, title, stage, priority, assigneeIds, dueAt }: Task) {
  return { id, roomId, listId, title, stage, priority, assigneeIds, dueAt };
}

export const taskTools = [
  defineTool({
    name: 'list_tasks',
    description: "List a room's task lists and tasks or, without `roomId`, the user's own open tasks in every room.",
    scope: 'read',
    inputSchema: z.object({ roomId: idSchema.optional() }),
    async run(context, actor, { roomId }) {
      if (!roomId) {
        const { lists, items } = await listAssignedTasks(context, actor);
        return { lists, tasks: items.map(summarizeTask) };
      }
      const { items: lists } = await listTaskLists(context, actor, roomId);
      const tasks: Task[] = [];
      for (const list of lists) tasks.push(...(await listTasks(context, actor, list.id)).items);
      return { lists, tasks: tasks.map(summarizeTask) };
    },
  }),

  defineTool({
    name: 'search_tasks',
    description: 'Search the titles and descriptions of tasks in every room that the user may read.',
    scope: 'read',
    inputSchema: searchQuerySchema,
    async run(context, actor, input) {
      const { items, nextCursor } = await searchTasks(context, actor, input);
      return { tasks: items.map(summarizeTask), nextCursor };
    },
  }),

  defineTool({
    name: 'read_task',
    description: 'Read a task with its description.',
    scope: 'read',
    inputSchema: z.object({ taskId: idSchema }),
    run: (context, actor, { taskId }) => getTask(context, actor, taskId),
  }),

  defineTool({
    name: 'create_task',
    description: "Create a task. `list_tasks` returns the ids and stages of a room's lists.",
    scope: 'write',
    inputSchema: createTaskSchema.omit({ id: true, updatedAt: true }).extend({ listId: idSchema }),
    run: async (context, actor, input) => (await createTask(context, actor, input)).task,
  }),

  defineTool({
    name: 'update_task',
    description: "Change the given fields of a task. Setting `stage` to its list's last stage completes it.",
    scope: 'write',
    inputSchema: taskFieldsSchema.partial().extend({ taskId: idSchema }),
    run: updateTask,
  }),
];
