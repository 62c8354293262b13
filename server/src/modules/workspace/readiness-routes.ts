import { z } from 'zod';

import { workspaces } from '../../db/schema/workspace.js';
import { HttpError } from '../../lib/errors.js';
import type { RoutePlugin } from '../context.js';

export const readinessRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/ready',
    {
      config: { access: 'public' },
      // A load balancer calls it every few seconds.
      logLevel: 'warn',
      schema: {
        tags: ['Workspace'],
        operationId: 'getReadiness',
        summary: 'Check that the server can reach its database; 503 if not',
        response: { 200: z.object({ ready: z.boolean() }) },
      },
    },
    async () => {
      try {
        await context.database.$count(workspaces);
      } catch {
        throw new HttpError(503, 'database_unavailable', 'The server cannot query its database');
      }
      return { ready: true };
    },
  );
};
