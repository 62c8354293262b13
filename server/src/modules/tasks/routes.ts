import { idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { createTask } from './create-task.js';
import { deleteTask } from './delete-task.js';
import { getTask, listAssignedTasks, listTasks } from './read-tasks.js';
import {
  assignedTasksSchema,
  changedTaskSchema,
  createTaskSchema,
  listedTasksSchema,
  moveTaskSchema,
  taskSchema,
  updateTaskSchema,
} from './schemas.js';
import { updateTask } from './update-task.js';

const tags = ['Tasks'];

export const taskRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/lists/:id/tasks',
    {
      schema: {
        tags,
        operationId: 'listTasks',
        summary: 'List all tasks of a list, by stage and position',
        params: idParamsSchema,
        response: { 200: listedTasksSchema },
      },
    },
    ({ actor, params }) => listTasks(context, actor, params.id),
  );

  app.post(
    '/lists/:id/tasks',
    {
      schema: {
        tags,
        operationId: 'createTask',
        summary: 'Create a task at the end of a stage',
        params: idParamsSchema,
        body: createTaskSchema,
        response: { 200: taskSchema, 201: taskSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      const { task, isCreated } = await createTask(context, actor, { ...body, listId: params.id });
      return reply.code(isCreated ? 201 : 200).send(task);
    },
  );

  app.get(
    '/tasks/:id',
    {
      schema: {
        tags,
        operationId: 'getTask',
        summary: 'Get a task',
        params: idParamsSchema,
        response: { 200: taskSchema },
      },
    },
    ({ actor, params }) => getTask(context, actor, params.id),
  );

  app.patch(
    '/tasks/:id',
    {
      schema: {
        tags,
        operationId: 'updateTask',
        summary: 'Edit a task; for each field, the later `updatedAt` wins',
        params: idParamsSchema,
        body: updateTaskSchema,
        response: { 200: changedTaskSchema },
      },
    },
    ({ actor, params, body }) => updateTask(context, actor, { ...body, taskId: params.id }),
  );

  app.post(
    '/tasks/:id/move',
    {
      schema: {
        tags,
        operationId: 'moveTask',
        summary: 'Move a task to a stage, next to a neighbor',
        params: idParamsSchema,
        body: moveTaskSchema,
        response: { 200: changedTaskSchema },
      },
    },
    ({ actor, params, body: { updatedAt, stage, ...neighbors } }) =>
      updateTask(context, actor, { taskId: params.id, updatedAt, stage, neighbors }),
  );

  app.delete(
    '/tasks/:id',
    {
      schema: {
        tags,
        operationId: 'deleteTask',
        summary: 'Delete a task',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteTask(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me/tasks',
    {
      schema: {
        tags,
        operationId: 'listAssignedTasks',
        summary: "List the caller's open tasks across rooms, by due date",
        response: { 200: assignedTasksSchema },
      },
    },
    ({ actor }) => listAssignedTasks(context, actor),
  );
};
