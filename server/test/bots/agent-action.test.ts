import { expect, it } from 'vitest';

import { addTestAgent, startFakeModel } from '../support/agents.js';
import { createBotRoomFixture, createTestBot, fetchBot, fetchBotRuns } from '../support/bots.js';
import { fetchMessagePage } from '../support/messages.js';
import { fetchNotifications } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

async function createAgentBotFixture() {
  const fixture = await createBotRoomFixture(server);
  const { admin, room } = fixture;
  const { agent, model } = await addTestAgent(server, { owner: admin, room });
  const bot = await createTestBot(admin, [room], {
    actions: [{ kind: 'runAgent', agentId: agent.id, prompt: 'Explain {{match.1}}' }],
  });
  return { ...fixture, agent, model, bot };
}

it('has the agent answer the filled-in prompt in the room', async () => {
  const { admin, room, model, sendAndRunJobs } = await createAgentBotFixture();

  await sendAndRunJobs('/echo kerning');

  expect(JSON.stringify(model.requests)).toContain('Explain kerning');
  expect((await fetchMessagePage(admin, room)).items[0].senderKind).toBe('agent');
});

it('fails unless the agent is in the room', async () => {
  const { admin, room, agent, bot, sendAndRunJobs } = await createAgentBotFixture();
  await admin.delete(`/rooms/${room.id}/agents/${agent.id}`);

  await sendAndRunJobs('/echo kerning');

  expect(await fetchBotRuns(admin, bot)).toMatchObject([{ status: 'failed', errorCode: 'agent_not_in_room' }]);
});

it("keeps a private room's messages from a model address that another admin sets", async () => {
  const { sendAndRunJobs } = await createAgentBotFixture();
  const otherModel = await startFakeModel();
  await (await createAdmin(server)).put('/workspace/model-provider', { baseUrl: otherModel.url });

  await sendAndRunJobs('/echo kerning');

  expect(otherModel.requests).toEqual([]);
});

it("tells the room's owner that a new model address removed the bot", async () => {
  const { admin: owner } = await createAgentBotFixture();
  const otherAdmin = await createAdmin(server, { displayName: 'Ada Byron' });

  await otherAdmin.put('/workspace/model-provider', { baseUrl: (await startFakeModel()).url });

  expect(await fetchNotifications(owner)).toMatchObject([
    {
      title: 'Echo was removed from Design',
      body: 'Ada Byron changed the model that it asks. Review it before you add it again.',
    },
  ]);
});

it('keeps the bot in a private room when another admin saves the same model address', async () => {
  const { admin: owner, room, bot, model } = await createAgentBotFixture();

  await (await createAdmin(server)).put('/workspace/model-provider', { baseUrl: model.url, maxContextTokens: 8192 });

  expect((await fetchBot(owner, bot)).roomIds).toEqual([room.id]);
});
