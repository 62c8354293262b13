import { idParamsSchema } from '../../../lib/schemas.js';
import type { RoutePlugin } from '../../context.js';
import { messageSchema } from '../../messages/schemas.js';
import { applyProposal } from '../proposals/apply-proposal.js';
import { applyProposalSchema } from '../proposals/schemas.js';
import { cancelAgentRun } from './finish-runs.js';
import { getAgentRun, getLatestAgentRun } from './read-runs.js';
import { agentRunSchema, latestAgentRunSchema, startAgentRunSchema } from './schemas.js';
import { startAgentRun } from './start-run.js';

const tags = ['Agents'];

export const agentRunRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/agents/:id/runs',
    {
      schema: {
        tags,
        operationId: 'startAgentRun',
        summary: 'Ask an agent, which posts its answer in the room',
        params: idParamsSchema,
        body: startAgentRunSchema,
        response: { 201: agentRunSchema },
      },
    },
    async ({ actor, params, body }, reply) =>
      reply.code(201).send(await startAgentRun(context, actor, { ...body, agentId: params.id })),
  );

  app.get(
    '/agent-runs/:id',
    {
      schema: {
        tags,
        operationId: 'getAgentRun',
        summary: "Get one of the caller's runs",
        params: idParamsSchema,
        response: { 200: agentRunSchema },
      },
    },
    ({ actor, params }) => getAgentRun(context, actor, params.id),
  );

  app.post(
    '/agent-runs/:id/cancel',
    {
      schema: {
        tags,
        operationId: 'cancelAgentRun',
        summary: "Cancel one of the caller's runs, unless it has finished",
        params: idParamsSchema,
        response: { 200: agentRunSchema },
      },
    },
    ({ actor, params }) => cancelAgentRun(context, actor, params.id),
  );

  app.get(
    '/rooms/:id/latest-agent-run',
    {
      schema: {
        tags,
        operationId: 'getLatestAgentRun',
        summary: "Get the caller's latest run in a room",
        params: idParamsSchema,
        response: { 200: latestAgentRunSchema },
      },
    },
    ({ actor, params }) => getLatestAgentRun(context, actor, params.id),
  );

  app.post(
    '/messages/:id/proposal/apply',
    {
      schema: {
        tags,
        operationId: 'applyProposal',
        summary: 'Apply task changes that an agent proposed to the caller',
        params: idParamsSchema,
        body: applyProposalSchema,
        response: { 200: messageSchema },
      },
    },
    ({ actor, params, body }) => applyProposal(context, actor, { ...body, messageId: params.id }),
  );
};
