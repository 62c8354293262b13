import { createListSchema, idParamsSchema } from '../../../lib/schemas.js';
import type { RoutePlugin } from '../../context.js';
import { decideApproval } from './decide-approval.js';
import { getApproval, listApprovals } from './read-approvals.js';
import { approvalQuerySchema, approvalSchema, decisionSchema } from './schemas.js';

const tags = ['Approvals'];

export const approvalRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/rooms/:id/approvals',
    {
      schema: {
        tags,
        operationId: 'listApprovals',
        summary: "List a room's approvals, newest first",
        params: idParamsSchema,
        querystring: approvalQuerySchema,
        response: { 200: createListSchema(approvalSchema) },
      },
    },
    ({ actor, params, query }) => listApprovals(context, actor, { ...query, roomId: params.id }),
  );

  app.get(
    '/approvals/:id',
    {
      schema: {
        tags,
        operationId: 'getApproval',
        summary: 'Get an approval',
        params: idParamsSchema,
        response: { 200: approvalSchema },
      },
    },
    ({ actor, params }) => getApproval(context, actor, params.id),
  );

  app.post(
    '/approvals/:id/decision',
    {
      schema: {
        tags,
        operationId: 'decideApproval',
        summary: 'Approve or reject a request; the first decision wins',
        params: idParamsSchema,
        body: decisionSchema,
        response: { 200: approvalSchema },
      },
    },
    ({ actor, params, body }) => decideApproval(context, actor, { ...body, approvalId: params.id }),
  );
};
