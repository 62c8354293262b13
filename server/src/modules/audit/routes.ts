import { createListSchema, cursorQuerySchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { listAuditEvents } from './list-audit-events.js';
import { auditEventSchema } from './schemas.js';

export const auditRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/audit-events',
    {
      config: { access: 'admin' },
      schema: {
        tags: ['Workspace'],
        operationId: 'listAuditEvents',
        summary: 'List the audit log, newest first',
        querystring: cursorQuerySchema,
        response: { 200: createListSchema(auditEventSchema) },
      },
    },
    ({ query }) => listAuditEvents(context.database, query.cursor),
  );
};
