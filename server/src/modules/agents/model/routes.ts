import { z } from 'zod';

import { createListSchema, noContentSchema } from '../../../lib/schemas.js';
import type { RoutePlugin } from '../../context.js';
import { listModels } from './list-models.js';
import { getModelProvider } from './read-provider.js';
import {
  connectionTestSchema,
  modelConnectionSchema,
  modelProviderSchema,
  saveModelProviderSchema,
} from './schemas.js';
import { testModelProvider } from './test-provider.js';
import { deleteModelProvider, saveModelProvider } from './write-provider.js';

const tags = ['Agents'];
const config = { access: 'admin' } as const;

export const modelProviderRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/workspace/model-provider',
    {
      config,
      schema: {
        tags,
        operationId: 'getModelProvider',
        summary: 'Get the model settings, without the key',
        response: { 200: modelProviderSchema },
      },
    },
    () => getModelProvider(context),
  );

  app.put(
    '/workspace/model-provider',
    {
      config,
      schema: {
        tags,
        operationId: 'saveModelProvider',
        summary: 'Set the OpenAI-compatible server that agents use',
        body: saveModelProviderSchema,
        response: { 200: modelProviderSchema },
      },
    },
    ({ actor, body }) => saveModelProvider(context, actor, body),
  );

  app.delete(
    '/workspace/model-provider',
    {
      config,
      schema: {
        tags,
        operationId: 'deleteModelProvider',
        summary: 'Disconnect the model server',
        response: { 204: noContentSchema },
      },
    },
    async ({ actor }, reply) => {
      await deleteModelProvider(context, actor);
      return reply.code(204).send();
    },
  );

  app.post(
    '/workspace/model-provider/test',
    {
      config,
      schema: {
        tags,
        operationId: 'testModelProvider',
        summary: 'List the models at an address and prompt one, waiting up to 170 s',
        body: modelConnectionSchema,
        response: { 200: connectionTestSchema },
      },
    },
    ({ actor, body }) => testModelProvider(context, actor, body),
  );

  app.get(
    '/workspace/model-provider/models',
    {
      config,
      schema: {
        tags,
        operationId: 'listModels',
        summary: 'List the models of the saved server',
        response: { 200: createListSchema(z.string()) },
      },
    },
    () => listModels(context),
  );
};
