import { createListSchema, cursorQuerySchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { createBot, deleteBot, updateBot } from './manage-bots.js';
import { previewTrigger } from './preview-trigger.js';
import { getBot, listBots } from './read-bots.js';
import { listBotRuns } from './read-runs.js';
import {
  botRunSchema,
  botSchema,
  createBotSchema,
  testRunInputSchema,
  testRunSchema,
  triggerPreviewInputSchema,
  triggerPreviewSchema,
  updateBotSchema,
} from './schemas.js';
import { simulateBotRun } from './simulate-run.js';

const tags = ['Bots'];
const config = { access: 'admin' } as const;

export const botRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/bots',
    {
      config,
      schema: {
        tags,
        operationId: 'listBots',
        summary: 'List all bots',
        response: { 200: createListSchema(botSchema) },
      },
    },
    ({ actor }) => listBots(context, actor),
  );

  app.post(
    '/bots',
    {
      config,
      schema: {
        tags,
        operationId: 'createBot',
        summary: 'Create an active bot',
        body: createBotSchema,
        response: { 201: botSchema },
      },
    },
    async ({ actor, body }, reply) => reply.code(201).send(await createBot(context, actor, body)),
  );

  app.post(
    '/bots/test-run',
    {
      config,
      schema: {
        tags,
        operationId: 'simulateBotRun',
        summary: 'Report what a bot would do with a sample, without doing it',
        body: testRunInputSchema,
        response: { 200: testRunSchema },
      },
    },
    ({ actor, body }) => simulateBotRun(context, actor, body),
  );

  app.post(
    '/bots/trigger-preview',
    {
      config,
      schema: {
        tags,
        operationId: 'previewBotTrigger',
        summary: "Validate a trigger, and list a schedule's next three runs",
        body: triggerPreviewInputSchema,
        response: { 200: triggerPreviewSchema },
      },
    },
    ({ body }) => previewTrigger(context, body.trigger),
  );

  app.get(
    '/bots/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'getBot',
        summary: 'Get a bot',
        params: idParamsSchema,
        response: { 200: botSchema },
      },
    },
    ({ actor, params }) => getBot(context, actor, params.id),
  );

  app.patch(
    '/bots/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'updateBot',
        summary: 'Edit, pause or resume a bot',
        description: 'A new trigger or new actions remove it from the private rooms that the caller does not own.',
        params: idParamsSchema,
        body: updateBotSchema,
        response: { 200: botSchema },
      },
    },
    ({ actor, params, body }) => updateBot(context, actor, { ...body, botId: params.id }),
  );

  app.delete(
    '/bots/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'deleteBot',
        summary: 'Delete a bot and its run history',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteBot(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/bots/:id/runs',
    {
      config,
      schema: {
        tags,
        operationId: 'listBotRuns',
        summary: "List a bot's runs in the rooms that the caller can see, newest first",
        params: idParamsSchema,
        querystring: cursorQuerySchema,
        response: { 200: createListSchema(botRunSchema) },
      },
    },
    ({ actor, params, query }) => listBotRuns(context, actor, { ...query, botId: params.id }),
  );
};
