import { createListSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { messageSearchQuerySchema, messageSearchResultSchema } from './schemas.js';
import { searchMessages } from './search-messages.js';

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
};
