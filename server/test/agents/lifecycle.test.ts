import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createFakeMailer } from '../../dev/fake-mailer.js';
import { loadConfig } from '../../src/config.js';
import { createServerContext } from '../../src/create-context.js';
import { POOL_SIZE } from '../../src/db/connection.js';
import { agentRuns } from '../../src/db/schema/agents.js';
import { SECOND_MS } from '../../src/lib/clock.js';
import { startServer } from '../../src/start-server.js';
import { createAgentFixture } from '../support/agents.js';
import { createClient } from '../support/client.js';
import { runDueJobs, runJobsAfter } from '../support/jobs.js';
import { createTestEnvironment, startTestServer, useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

/** Leaves a run as a process that crashed during the model request would. */
async function createCrashedRunFixture() {
  const fixture = await createAgentFixture(server);
  const run = await fixture.queueRun();
  await server.database.update(agentRuns).set({ status: 'running' }).where(eq(agentRuns.id, run.id));
  return { ...fixture, run };
}

describe('cancelling', () => {
  it('aborts the model request from another server process', async () => {
    const { member, model, startPausedRun } = await createAgentFixture(server);
    const otherServer = await startTestServer();
    onTestFinished(otherServer.stop);
    const { run, execution } = await startPausedRun();

    const response = await createClient(otherServer.app, member.token).post(`/agent-runs/${run.id}/cancel`);
    await execution;

    expect(response.json().status).toBe('cancelled');
    await expect.poll(() => model.requests[0].isAborted).toBe(true);
  });

  it('drops output that arrives afterwards', async () => {
    const { member, model, startPausedRun, fetchAnswers } = await createAgentFixture(server);
    const { run, execution } = await startPausedRun();

    await member.post(`/agent-runs/${run.id}/cancel`);
    model.setBehavior({});
    await execution;

    expect(await fetchAnswers()).toEqual([]);
  });

  it('keeps a queued run from reaching the model', async () => {
    const { member, model, queueRun } = await createAgentFixture(server);

    await member.post(`/agent-runs/${(await queueRun()).id}/cancel`);
    await runDueJobs(server);

    expect(model.requests).toEqual([]);
  });

  it('leaves a finished run as it is', async () => {
    const { member, executeRun } = await createAgentFixture(server);

    expect((await member.post(`/agent-runs/${(await executeRun()).id}/cancel`)).json().status).toBe('done');
  });

  it.each([
    ['its agent is removed', ({ owner, room, agent }) => owner.delete(`/rooms/${room.id}/agents/${agent.id}`)],
    ['its requester is removed', ({ owner, room, member }) => owner.delete(`/rooms/${room.id}/members/${member.id}`)],
    ['its room is archived', ({ owner, room }) => owner.patch(`/rooms/${room.id}`, { archived: true })],
  ])('happens when %s', async (_name, revokeRun) => {
    const fixture = await createAgentFixture(server);
    const { execution } = await fixture.startPausedRun();

    await revokeRun(fixture);
    await execution;

    expect(await server.database.select().from(agentRuns)).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('the 60 s deadline', () => {
  it('fails a run whose model has stalled', async () => {
    const { startPausedRun, fetchRun } = await createAgentFixture(server);
    const { run, execution } = await startPausedRun();

    server.clock.advanceTime(60 * SECOND_MS);
    await execution;

    expect(await fetchRun(run)).toMatchObject({ status: 'failed', error: "Agent didn't respond", prompt: run.prompt });
  });

  it('accepts an answer after 59 s', async () => {
    const { model, startPausedRun, fetchRun } = await createAgentFixture(server);
    const { run, execution } = await startPausedRun();

    server.clock.advanceTime(59 * SECOND_MS);
    model.setBehavior({});
    await execution;

    expect((await fetchRun(run)).status).toBe('done');
  });

  it('posts the answer without a proposal that would miss it', async () => {
    const { model, startPausedRun, fetchAnswers } = await createAgentFixture(server);
    const { execution } = await startPausedRun();

    server.clock.advanceTime(58.5 * SECOND_MS);
    model.setBehavior({ errors: Array(1000).fill({ status: 503 }) });
    await execution;

    expect(await fetchAnswers()).toMatchObject([{ agentAnswer: { proposal: null } }]);
  });

  it('fails the run of a crashed process', async () => {
    const { run, fetchRun } = await createCrashedRunFixture();

    await runJobsAfter(server, 60 * SECOND_MS);

    expect(await fetchRun(run)).toMatchObject({ status: 'failed', failureReason: 'timeout' });
  });

  it('unblocks the requester after a crash even if no job has run', async () => {
    const { requestRun } = await createCrashedRunFixture();

    server.clock.advanceTime(60 * SECOND_MS);

    expect((await requestRun()).statusCode).toBe(201);
  });
});

it('sends sign-in mail while stalled runs occupy a whole worker pool', async () => {
  const { owner, room, model, requestRun } = await createAgentFixture(server, { pauseAfterWordCount: 1 });
  for (let runIndex = 0; runIndex < POOL_SIZE; runIndex++) {
    const user = await createUser(server);
    await owner.put(`/rooms/${room.id}/members/${user.id}`, {});
    await requestRun({}, user);
  }
  const mailer = createFakeMailer();
  const { stop } = await startServer(createServerContext(loadConfig(createTestEnvironment({ PORT: '0' })), { mailer }));
  onTestFinished(() => model.stop().then(stop));
  await expect.poll(() => model.requests).toHaveLength(POOL_SIZE);

  await server.anonymous.post('/auth/magic', { email: owner.email });

  await expect.poll(() => mailer.sentMails).toHaveLength(1);
});
