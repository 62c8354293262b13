import type { RoutePlugin } from '../context.js';
import { getHealth, getWorkspace } from './read-workspace.js';
import { healthSchema, updateWorkspaceSchema, workspaceSchema } from './schemas.js';
import { updateWorkspace } from './update-workspace.js';

const tags = ['Workspace'];

export const workspaceRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { tags, operationId: 'getHealth', summary: 'Identify the server', response: { 200: healthSchema } },
    },
    () => getHealth(context),
  );

  app.get(
    '/workspace',
    { schema: { tags, operationId: 'getWorkspace', summary: 'Get the settings', response: { 200: workspaceSchema } } },
    () => getWorkspace(context),
  );

  app.patch(
    '/workspace',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        operationId: 'updateWorkspace',
        summary: 'Change the settings',
        body: updateWorkspaceSchema,
        response: { 200: workspaceSchema },
      },
    },
    ({ actor, body }) => updateWorkspace(context, actor, body),
  );
};
