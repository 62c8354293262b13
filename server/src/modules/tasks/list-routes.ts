import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { createTaskList, deleteTaskList, updateTaskList } from './manage-task-lists.js';
import { listTaskLists } from './read-task-lists.js';
import { createTaskListSchema, taskListSchema, updateTaskListSchema } from './schemas.js';

const tags = ['Tasks'];

export const taskListRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms/:id/lists',
    {
      schema: {
        tags,
        operationId: 'listTaskLists',
        summary: "List a room's task lists, oldest first",
        params: idParamsSchema,
        response: { 200: createListSchema(taskListSchema) },
      },
    },
    ({ actor, params }) => listTaskLists(context, actor, params.id),
  );

  app.post(
    '/rooms/:id/lists',
    {
      schema: {
        tags,
        operationId: 'createTaskList',
        summary: 'Create a task list',
        params: idParamsSchema,
        body: createTaskListSchema,
        response: { 201: taskListSchema },
      },
    },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await createTaskList(context, actor, { ...body, roomId: params.id })),
  );

  app.patch(
    '/lists/:id',
    {
      schema: {
        tags,
        operationId: 'updateTaskList',
        summary: 'Rename a task list, or add, rename, reorder and delete its stages',
        params: idParamsSchema,
        body: updateTaskListSchema,
        response: { 200: taskListSchema },
      },
    },
    ({ actor, params, body }) => updateTaskList(context, actor, { ...body, listId: params.id }),
  );

  app.delete(
    '/lists/:id',
    {
      schema: {
        tags,
        operationId: 'deleteTaskList',
        summary: 'Delete an empty task list',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteTaskList(context, actor, params.id);
      return reply.code(204).send();
    },
  );
};
