import { describe, expect, it } from 'vitest';

import { agentRuns } from '../../src/db/schema/agents.js';
import { messages } from '../../src/db/schema/messages.js';
import { roomEvents } from '../../src/db/schema/rooms.js';
import { HOUR_MS } from '../../src/lib/clock.js';
import { enqueueAgentRun } from '../../src/modules/agents/runs/start-run.js';
import { changeRoom } from '../../src/modules/rooms/change-room.js';
import { createAgentFixture } from '../support/agents.js';
import { runCronJob, runDueJobs } from '../support/jobs.js';
import { sendTestMessage } from '../support/messages.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

const PROMPT = 'Suggest tasks about the confidential plan';

async function isPromptStored() {
  const tables = await Promise.all(
    [agentRuns, messages, roomEvents].map((table) => server.database.select().from(table)),
  );
  return JSON.stringify(tables).includes(PROMPT);
}

describe("a user's prompt", () => {
  it('is erased when the requester deletes the answer', async () => {
    const { member, requestAnswer } = await createAgentFixture(server);
    const answer = await requestAnswer({ prompt: PROMPT });

    await member.delete(`/messages/${answer.id}`);

    expect(await isPromptStored()).toBe(false);
  });

  it.each([
    [11, true],
    [13, false],
  ])('of a run that failed %i hours ago is stored: %s', async (hourCount, isStored) => {
    const { executeRun } = await createAgentFixture(server, { errors: [{ status: 500 }] });
    await executeRun({ prompt: PROMPT });

    server.clock.advanceTime(hourCount * HOUR_MS);
    await runCronJob(server, 'delete_old_agent_runs');

    expect(await isPromptStored()).toBe(isStored);
  });
});

describe("a bot's run", () => {
  async function createBotRunFixture() {
    const fixture = await createAgentFixture(server);
    const { room, owner, agent } = fixture;
    const sourceMessage = await sendTestMessage(owner, room, "I'll book the venue");
    const requester = { kind: 'bot', id: crypto.randomUUID(), name: 'Digest' } as const;
    await changeRoom(server.context, room.id, (transaction) =>
      enqueueAgentRun(transaction, { agentId: agent.id, prompt: PROMPT, sourceMessageId: sourceMessage.id, requester }),
    );
    return { ...fixture, sourceMessage };
  }

  it('posts an answer without a proposal', async () => {
    const { fetchAnswers } = await createBotRunFixture();

    await runDueJobs(server);

    expect(await fetchAnswers()).toMatchObject([{ agentAnswer: { requesterName: 'Digest', proposal: null } }]);
  });

  it('keeps no prompt once it has finished', async () => {
    await createBotRunFixture();

    await runDueJobs(server);

    expect(await isPromptStored()).toBe(false);
  });

  it('is erased with the message that its prompt quotes', async () => {
    const { owner, sourceMessage } = await createBotRunFixture();

    await owner.delete(`/messages/${sourceMessage.id}`);

    expect(await isPromptStored()).toBe(false);
  });
});

it('posts no answer if a message was deleted while the model was writing', async () => {
  const { room, owner, model, startPausedRun, fetchRun } = await createAgentFixture(server);
  const message = await sendTestMessage(owner, room, 'The door code is 4711');
  const { run, execution } = await startPausedRun();

  await owner.delete(`/messages/${message.id}`);
  model.setBehavior({});
  await execution;

  expect(await fetchRun(run)).toMatchObject({ failureReason: 'sourceDeleted', resultMessageId: null });
});
