import { createListSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import {
  fileSearchResultSchema,
  messageSearchQuerySchema,
  messageSearchResultSchema,
  searchQuerySchema,
  taskSearchResultSchema,
} from './schemas.js';
import { searchFiles } from './search-files.js';
import { searchMessages } from './search-messages.js';
import { searchTasks } from './search-tasks.js';

const tags = ['Search'];

export const searchRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/search/messages',
    {
      schema: {
        tags,
        operationId: 'searchMessages',
        summary: 'Search the messages of every room that the caller may read, newest first',
        querystring: messageSearchQuerySchema,
        response: { 200: createListSchema(messageSearchResultSchema) },
      },
    },
    ({ actor, query }) => searchMessages(context, actor, query),
  );

  app.get(
    '/search/tasks',
    {
      schema: {
        tags,
        operationId: 'searchTasks',
        summary: 'Search the tasks of every room that the caller may read, newest first',
        querystring: searchQuerySchema,
        response: { 200: createListSchema(taskSearchResultSchema) },
      },
    },
    ({ actor, query }) => searchTasks(context, actor, query),
  );

  app.get(
    '/search/files',
    {
      schema: {
        tags,
        operationId: 'searchFiles',
        summary: 'Search the names of the files that the caller may open, newest first',
        querystring: searchQuerySchema,
        response: { 200: createListSchema(fileSearchResultSchema) },
      },
    },
    ({ actor, query }) => searchFiles(context, actor, query),
  );
};
