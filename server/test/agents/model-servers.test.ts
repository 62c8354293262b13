import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { FakeModelBehavior } from '../../dev/fake-model/fake-model-server.js';
import { createAgentFixture } from '../support/agents.js';
import { sendTestMessage } from '../support/messages.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = useTestServer();

function spyOnFetch() {
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  return fetchSpy;
}

describe('the address', () => {
  it("is the configured one even for a hosted gateway's model name", async () => {
    const { model, executeRun } = await createAgentFixture(server, {}, { model: 'openai/gpt-4o' });
    const fetchSpy = spyOnFetch().mockResolvedValue(new Response('', { status: 404 }));

    await executeRun();

    expect(fetchSpy.mock.calls.map(([url]) => url)).toEqual([`${model.url}/chat/completions`]);
  });

  it('is not changed by a redirect', async () => {
    const { model, executeRun } = await createAgentFixture(server);
    model.setBehavior({ errors: [{ status: 307, location: `${model.url}/chat/completions` }] });

    expect((await executeRun()).status).toBe('failed');
  });
});

it.each<[string, FakeModelBehavior, string]>([
  ['a 500', { errors: [{ status: 500 }] }, 'modelError'],
  ['a stream without a finish reason', { finishReason: null }, 'modelError'],
  ['a refused key', { apiKey: 'other' }, 'unauthorized'],
  ['an unknown model', { errors: [{ status: 404 }] }, 'notFound'],
  [
    'a context overflow',
    { errors: [{ status: 400, message: 'exceeds the available context size' }] },
    'contextExceeded',
  ],
  ['an empty answer', { text: ' \n' }, 'emptyAnswer'],
  ['reasoning that never ends', { text: '<think>Let me see', finishReason: 'length' }, 'emptyAnswer'],
])('fails the run and posts nothing after %s', async (_name, behavior, failureReason) => {
  const { executeRun, fetchAnswers } = await createAgentFixture(server, behavior);

  expect(await executeRun()).toMatchObject({ status: 'failed', failureReason });
  expect(await fetchAnswers()).toEqual([]);
});

it('fails the run when the connection is cut during the answer', async () => {
  const { model, member, startPausedRun, fetchRun } = await createAgentFixture(server);
  const socket = await connectSocket(server, member);
  const { run, execution } = await startPausedRun();
  await socket.waitForEvent('agent.run.progress');

  await model.stop();
  await execution;

  expect(await fetchRun(run)).toMatchObject({ status: 'failed', failureReason: 'modelError' });
});

describe('a request is retried', () => {
  it('after a 503 from a server that is loading its model', async () => {
    const { executeRun } = await createAgentFixture(server, { errors: [{ status: 503 }] });

    expect((await executeRun()).status).toBe('done');
  });

  it('after a refused connection', async () => {
    const { model, executeRun } = await createAgentFixture(server);
    const fetchSpy = spyOnFetch();
    await model.stop();

    const execution = executeRun();
    await vi.waitUntil(() => fetchSpy.mock.settledResults[0]?.type === 'rejected', { timeout: 10_000 });
    await model.start();

    expect((await execution).status).toBe('done');
  });
});

it.each(['<think>Let me see</think>\nFriday', 'Let me see</think>\nFriday'])(
  'strips the reasoning from %j',
  async (text) => {
    const { requestAnswer } = await createAgentFixture(server, { text });

    expect((await requestAnswer()).text).toBe('Friday');
  },
);

it('marks an answer that reached the output limit with an ellipsis', async () => {
  const { requestAnswer } = await createAgentFixture(server, { text: 'It began', finishReason: 'length' });

  expect((await requestAnswer()).text).toBe('It began…');
});

it('posts a plain answer when the server refuses tools', async () => {
  const { room, owner, requestAnswer } = await createAgentFixture(server, { refusesTools: true });
  await sendTestMessage(owner, room, "I'll book the venue");

  const answer = await requestAnswer({ prompt: 'Suggest tasks', capability: 'automate' });

  expect(answer).toMatchObject({ text: expect.stringContaining('book the venue'), agentAnswer: { proposal: null } });
});

describe('the default context of 4,096 tokens', () => {
  it.each([
    ['English', 'word ', 1],
    ['Chinese', '预算', 2],
  ])('holds the newest %s messages and room for the answer', async (_language, word, tokensPerWord) => {
    const { room, owner, model, requestAnswer, getReceivedText } = await createAgentFixture(server);
    for (let number = 1; number <= 30; number++) await sendTestMessage(owner, room, `#${number}# ${word.repeat(150)}`);

    const { agentAnswer } = await requestAnswer();

    expect(agentAnswer.messageCount * 150 * tokensPerWord + model.requests[0].body.max_tokens).toBeLessThan(4096);
    expect(getReceivedText()).toContain('#30#');
  });

  it('holds the start of a message that is too long for it', async () => {
    const { room, owner, requestAnswer } = await createAgentFixture(server);
    await sendTestMessage(owner, room, '预'.repeat(10_000));

    expect((await requestAnswer()).agentAnswer.messageCount).toBe(1);
  });

  it('fails a run whose prompt alone exceeds it', async () => {
    const { executeRun } = await createAgentFixture(server);

    expect((await executeRun({ prompt: '预'.repeat(4000) })).failureReason).toBe('contextExceeded');
  });
});
