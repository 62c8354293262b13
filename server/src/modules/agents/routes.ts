import { createListSchema, idParamsSchema, noContentSchema } from '../../lib/schemas.js';
import type { RoutePlugin } from '../context.js';
import { createAgent, deleteAgent, setAgentAttached, updateAgent } from './manage-agents.js';
import { getAgent, listAgents, listRoomAgents } from './read-agents.js';
import {
  agentSchema,
  createAgentSchema,
  roomAgentParamsSchema,
  roomAgentsSchema,
  updateAgentSchema,
} from './schemas.js';

const tags = ['Agents'];
const config = { access: 'admin' } as const;

export const agentRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/agents',
    {
      config,
      schema: {
        tags,
        operationId: 'listAgents',
        summary: 'List all agents',
        response: { 200: createListSchema(agentSchema) },
      },
    },
    ({ actor }) => listAgents(context, actor),
  );

  app.post(
    '/agents',
    {
      config,
      schema: {
        tags,
        operationId: 'createAgent',
        summary: 'Create an agent',
        body: createAgentSchema,
        response: { 201: agentSchema },
      },
    },
    async ({ actor, body }, reply) => reply.code(201).send(await createAgent(context, actor, body)),
  );

  app.get(
    '/agents/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'getAgent',
        summary: 'Get an agent',
        params: idParamsSchema,
        response: { 200: agentSchema },
      },
    },
    ({ actor, params }) => getAgent(context, actor, params.id),
  );

  app.patch(
    '/agents/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'updateAgent',
        summary: 'Edit an agent',
        params: idParamsSchema,
        body: updateAgentSchema,
        response: { 200: agentSchema },
      },
    },
    ({ actor, params, body }) => updateAgent(context, actor, { ...body, agentId: params.id }),
  );

  app.delete(
    '/agents/:id',
    {
      config,
      schema: {
        tags,
        operationId: 'deleteAgent',
        summary: 'Delete an agent and keep its answers',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteAgent(context, actor, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/rooms/:id/agents',
    {
      schema: {
        tags,
        operationId: 'listRoomAgents',
        summary: 'List the agents that are in a room or can be added to it',
        params: idParamsSchema,
        response: { 200: roomAgentsSchema },
      },
    },
    ({ actor, params }) => listRoomAgents(context, actor, params.id),
  );

  app.put(
    '/rooms/:id/agents/:agentId',
    {
      schema: {
        tags,
        operationId: 'addRoomAgent',
        summary: 'Add an agent to a room',
        params: roomAgentParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setAgentAttached(context, actor, { roomId: params.id, agentId: params.agentId, isAttached: true });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/rooms/:id/agents/:agentId',
    {
      schema: {
        tags,
        operationId: 'removeRoomAgent',
        summary: 'Remove an agent from a room and cancel its runs there',
        params: roomAgentParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await setAgentAttached(context, actor, { roomId: params.id, agentId: params.agentId, isAttached: false });
      return reply.code(204).send();
    },
  );
};
