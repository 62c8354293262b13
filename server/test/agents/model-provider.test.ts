import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { FAKE_MODEL_NAME, type FakeModelBehavior } from '../../dev/fake-model/fake-model-server.js';
import { modelProviders } from '../../src/db/schema/agents.js';
import { MINUTE_MS } from '../../src/lib/clock.js';
import { createAgentFixture, startFakeModel } from '../support/agents.js';
import { runDueJobs } from '../support/jobs.js';
import { useTestServer } from '../support/server.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

const ROUTE = '/workspace/model-provider';
const API_KEY = 'secret-key';

async function createProviderFixture(behavior?: FakeModelBehavior) {
  const admin = await createAdmin(server);
  const model = await startFakeModel(behavior);
  return {
    admin,
    model,
    saveProvider: (fields?: object) => admin.put(ROUTE, { baseUrl: model.url, ...fields }),
    testProvider: async (fields?: object) =>
      (await admin.post(`${ROUTE}/test`, { baseUrl: model.url, ...fields })).json(),
    fetchAgents: async () => (await admin.get('/agents')).json().items,
  };
}

describe('the address', () => {
  it.each(['/', '/chat/completions'])('is saved without a trailing %s', async (suffix) => {
    const { model, saveProvider } = await createProviderFixture();

    expect((await saveProvider({ baseUrl: model.url + suffix })).json().baseUrl).toBe(model.url);
  });

  it('must not hold credentials, which the audit log would show', async () => {
    const { model, saveProvider } = await createProviderFixture();

    expect((await saveProvider({ baseUrl: model.url.replace('//', '//user:secret@') })).statusCode).toBe(400);
  });

  it('is audited', async () => {
    const { admin, model, saveProvider } = await createProviderFixture();

    await saveProvider();

    expect((await admin.get('/audit-events')).json().items).toMatchObject([
      { action: 'modelProvider.updated', targetName: model.url },
    ]);
  });
});

describe('the key', () => {
  it('is neither returned nor stored in clear text', async () => {
    const { saveProvider } = await createProviderFixture();

    const response = await saveProvider({ apiKey: API_KEY });

    expect(response.json().hasApiKey).toBe(true);
    expect(response.body + JSON.stringify(await server.database.select().from(modelProviders))).not.toContain(API_KEY);
  });

  it('is kept when it is omitted', async () => {
    const { saveProvider, testProvider } = await createProviderFixture({ apiKey: API_KEY });
    await saveProvider({ apiKey: API_KEY });

    await saveProvider({ maxContextTokens: 8192 });

    expect((await testProvider()).failureReason).toBeNull();
  });

  it('is not sent to another origin', async () => {
    const { saveProvider, testProvider } = await createProviderFixture();
    const otherModel = await startFakeModel({ apiKey: API_KEY });
    await saveProvider({ apiKey: API_KEY });

    expect((await testProvider({ baseUrl: otherModel.url })).failureReason).toBe('unauthorized');
  });
});

describe('a connection test', () => {
  it('lists the models and finds the one that can chat', async () => {
    const models = ['fake-embedding', FAKE_MODEL_NAME];
    const { testProvider } = await createProviderFixture({ models });

    expect(await testProvider()).toEqual({ models, respondingModel: FAKE_MODEL_NAME, failureReason: null });
  });

  it('retries a server that answers 503 while it loads', async () => {
    const { testProvider } = await createProviderFixture({ errors: [{ status: 503 }] });

    expect((await testProvider()).failureReason).toBeNull();
  });

  it('stays connected to a model that takes 2 minutes to load', async () => {
    const { model, testProvider } = await createProviderFixture({ pauseAfterWordCount: 0 });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());

    const result = testProvider();
    await vi.waitUntil(() => model.requests.length > 0, { timeout: 10_000 });
    vi.advanceTimersByTime(2 * MINUTE_MS);
    model.setBehavior({});

    expect((await result).failureReason).toBeNull();
    expect(model.requests).toMatchObject([{ isAborted: false }]);
  });

  it('reports a stopped server', async () => {
    const { model, testProvider } = await createProviderFixture();
    await model.stop();

    expect((await testProvider()).failureReason).toBe('unreachable');
  });

  it('reports a wrong path', async () => {
    const { model, testProvider } = await createProviderFixture();

    expect((await testProvider({ baseUrl: new URL(model.url).origin })).failureReason).toBe('notFound');
  });
});

describe('the default agent', () => {
  it('is created for the first working model', async () => {
    const { saveProvider, fetchAgents } = await createProviderFixture();

    await saveProvider();
    await runDueJobs(server);

    expect(await fetchAgents()).toMatchObject([{ name: 'Assistant', model: FAKE_MODEL_NAME, roomIds: [] }]);
  });

  it('waits until the saved model passes a test', async () => {
    const { saveProvider, testProvider, fetchAgents } = await createProviderFixture({ errors: [{ status: 500 }] });
    await saveProvider();
    await runDueJobs(server);
    expect(await fetchAgents()).toEqual([]);

    await testProvider();

    expect(await fetchAgents()).toHaveLength(1);
  });

  it('does not come back after it was deleted', async () => {
    const { admin, saveProvider, testProvider, fetchAgents } = await createProviderFixture();
    await saveProvider();
    await testProvider();
    await admin.delete(`/agents/${(await fetchAgents())[0].id}`);

    await testProvider();

    expect(await fetchAgents()).toEqual([]);
  });
});

it('refuses a run once the model is disconnected', async () => {
  const { requestRun } = await createAgentFixture(server);
  await (await createAdmin(server)).delete(ROUTE);

  expect((await requestRun()).json().code).toBe('model_not_configured');
});

it("hides an agent's private rooms from an admin", async () => {
  const { agent } = await createAgentFixture(server);
  const admin = await createAdmin(server);

  expect((await admin.get(`/agents/${agent.id}`)).json().roomIds).toEqual([]);
});
