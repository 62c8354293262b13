import { addTestAgent } from '../../support/agents.js';
import { runDueJobs } from '../../support/jobs.js';
import { sendTestMessage } from '../../support/messages.js';
import { createRoomCase } from '../room-case.js';
import type { RouteCase, RouteCases, RouteFixture } from '../route-cases.js';

const AGENT_FIELDS = { name: 'Copywriter', systemPrompt: 'Be brief.', model: 'fake-model', capabilities: ['generate'] };

const addAgent = (fixture: RouteFixture) => addTestAgent(fixture.server, fixture);

async function createRunRequest(fixture: RouteFixture) {
  const { agent } = await addAgent(fixture);
  return { path: { id: agent.id }, body: { roomId: fixture.room.id, prompt: 'Suggest tasks' } };
}

async function queueRun(fixture: RouteFixture): Promise<string> {
  const { path, body } = await createRunRequest(fixture);
  return (await fixture.owner.post(`/agents/${path.id}/runs`, body)).json().id;
}

function createAgentCase(body?: object): RouteCase {
  return {
    access: 'admin',
    createRequest: async (fixture) => ({ path: { id: (await addAgent(fixture)).agent.id }, body }),
  };
}

const connectionCase: RouteCase = {
  access: 'admin',
  createRequest: async (fixture) => ({ body: { baseUrl: (await addAgent(fixture)).model.url } }),
};

const roomAgentCase: RouteCase = {
  access: 'room',
  createRequest: async (fixture) => ({ path: { id: fixture.room.id, agentId: (await addAgent(fixture)).agent.id } }),
};

const runCase: RouteCase = {
  access: 'room',
  createRequest: async (fixture) => ({ path: { id: await queueRun(fixture) } }),
};

export const cases: RouteCases = {
  getModelProvider: { access: 'admin' },
  saveModelProvider: connectionCase,
  deleteModelProvider: { access: 'admin' },
  testModelProvider: connectionCase,
  listModels: { access: 'admin', createRequest: (fixture) => addAgent(fixture).then(() => ({})) },
  listAgents: { access: 'admin' },
  createAgent: { access: 'admin', createRequest: () => ({ body: AGENT_FIELDS }) },
  getAgent: createAgentCase(),
  updateAgent: createAgentCase(AGENT_FIELDS),
  deleteAgent: createAgentCase(),
  listRoomAgents: createRoomCase(),
  addRoomAgent: roomAgentCase,
  removeRoomAgent: roomAgentCase,
  startAgentRun: { access: 'room', createRequest: createRunRequest },
  getAgentRun: runCase,
  cancelAgentRun: runCase,
  getLatestAgentRun: createRoomCase(),
  applyProposal: {
    access: 'room',
    async createRequest(fixture) {
      await sendTestMessage(fixture.owner, fixture.room, "I'll write the brief");
      const runId = await queueRun(fixture);
      await runDueJobs(fixture.server);
      const { resultMessageId } = (await fixture.owner.get(`/agent-runs/${runId}`)).json();
      return { path: { id: resultMessageId }, body: { changeIndexes: [0] } };
    },
  },
};
