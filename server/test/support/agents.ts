import { expect, onTestFinished, vi } from 'vitest';

import { FAKE_MODEL_NAME, FakeModelServer, type FakeModelBehavior } from '../../dev/fake-model/fake-model-server.js';
import { createAgent, setAgentAttached } from '../../src/modules/agents/manage-agents.js';
import { saveModelProvider } from '../../src/modules/agents/model/write-provider.js';
import type { AgentRun, StartAgentRunInput } from '../../src/modules/agents/runs/schemas.js';
import type { CreateAgentInput } from '../../src/modules/agents/schemas.js';
import type { TestClient } from './client.js';
import { runDueJobs } from './jobs.js';
import { fetchMessage, fetchMessagePage } from './messages.js';
import { createRoomFixture } from './rooms.js';
import type { TestServer } from './server.js';

/** It stops with the test. */
export async function startFakeModel(behavior: FakeModelBehavior = {}) {
  const model = await new FakeModelServer().start();
  model.setBehavior(behavior);
  onTestFinished(() => model.stop());
  return model;
}

/** Connects a fake model, and adds an agent with every capability to `room`. */
export async function addTestAgent(
  { context }: TestServer,
  { owner, room }: Record<'owner' | 'room', { id: string }>,
  fields: Partial<CreateAgentInput> = {},
) {
  const model = await startFakeModel();
  const agent = await createAgent(context, owner, {
    name: 'Assistant',
    systemPrompt: 'Be brief.',
    model: FAKE_MODEL_NAME,
    capabilities: ['generate', 'summarise', 'answer', 'automate'],
    ...fields,
  });
  await saveModelProvider(context, owner, { baseUrl: model.url });
  await setAgentAttached(context, owner, { roomId: room.id, agentId: agent.id, isAttached: true });
  return { agent, model };
}

/** Creates a room with an agent. Its functions act as the room's ordinary member. */
export async function createAgentFixture(
  server: TestServer,
  behavior: FakeModelBehavior = {},
  fields?: Partial<CreateAgentInput>,
) {
  const roomFixture = await createRoomFixture(server);
  const { room, member } = roomFixture;
  const { agent, model } = await addTestAgent(server, roomFixture, fields);
  model.setBehavior(behavior);

  const requestRun = (input: Partial<StartAgentRunInput> = {}, client: TestClient = member) =>
    client.post(`/agents/${agent.id}/runs`, { roomId: room.id, prompt: 'Summarise this', ...input });
  const fetchRun = async (run: AgentRun): Promise<AgentRun> => (await member.get(`/agent-runs/${run.id}`)).json();

  async function queueRun(input?: Partial<StartAgentRunInput>): Promise<AgentRun> {
    const response = await requestRun(input);
    expect(response.statusCode, response.body).toBe(201);
    return response.json();
  }

  async function executeRun(input?: Partial<StartAgentRunInput>) {
    const run = await queueRun(input);
    await runDueJobs(server);
    return fetchRun(run);
  }

  async function requestAnswer(input?: Partial<StartAgentRunInput>) {
    const run = await executeRun(input);
    expect(run).toMatchObject({ status: 'done', failureReason: null });
    return fetchMessage(member, { id: run.resultMessageId });
  }

  /** Resolves once the model holds the stream. `execution` resolves when the job has ended. */
  async function startPausedRun() {
    model.setBehavior({ ...behavior, pauseAfterWordCount: 1 });
    const run = await queueRun();
    const execution = runDueJobs(server);
    await vi.waitUntil(() => model.requests.length > 0, { timeout: 10_000 });
    return { run, execution };
  }

  return {
    ...roomFixture,
    agent,
    model,
    requestRun,
    queueRun,
    executeRun,
    requestAnswer,
    startPausedRun,
    fetchRun,
    setContextSize: (maxContextTokens: number) =>
      saveModelProvider(server.context, member, { baseUrl: model.url, maxContextTokens }),
    fetchAnswers: async () =>
      (await fetchMessagePage(roomFixture.owner, room)).items.filter((message) => message.senderKind === 'agent'),
    getReceivedText: () => model.requests.flatMap(({ body }) => body.messages.map(({ content }) => content)).join('\n'),
  };
}
