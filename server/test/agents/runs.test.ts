import { describe, expect, it } from 'vitest';

import { createAgentFixture } from '../support/agents.js';
import { sendNumberedMessages, sendTestMessage } from '../support/messages.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = useTestServer();

describe('an answer', () => {
  it("is posted in the thread as the agent's, with who asked and how many messages it read", async () => {
    const { room, owner, member, agent, requestAnswer } = await createAgentFixture(server);
    const parent = await sendTestMessage(owner, room);
    await sendNumberedMessages(owner, room, 10, { threadParentId: parent.id });

    const answer = await requestAnswer({ prompt: '', capability: 'summarise', threadParentId: parent.id });

    expect(answer).toMatchObject({
      senderKind: 'agent',
      senderId: agent.id,
      senderName: 'Assistant',
      threadParentId: parent.id,
      agentAnswer: { requestedBy: member.id, requesterName: 'Jonas Weber', messageCount: 11 },
    });
  });

  it('reports each state of its run to the requester', async () => {
    const { member, executeRun } = await createAgentFixture(server);
    const socket = await connectSocket(server, member);

    await executeRun();
    await socket.waitForEvent('agent.run.updated', ({ data }) => data.status === 'done');

    expect(socket.listEvents('agent.run.updated').map(({ data }) => data.status)).toEqual([
      'queued',
      'running',
      'done',
    ]);
  });

  it('streams to the requester in pieces of at most 1,000 code points', async () => {
    const { member, executeRun } = await createAgentFixture(server, { text: `${'🙂'.repeat(1500)} end` });
    const socket = await connectSocket(server, member);

    await executeRun();
    await socket.waitForEvent('message.created');

    expect(socket.listEvents('agent.run.progress').map(({ data }) => [data.offset, data.delta])).toEqual([
      [0, '🙂'.repeat(1000)],
      [1000, '🙂'.repeat(500)],
      [1500, ' end'],
    ]);
  });

  it('reaches other members only as a message', async () => {
    const { owner, executeRun } = await createAgentFixture(server);
    const socket = await connectSocket(server, owner);

    await executeRun();
    await socket.waitForEvent('message.created');

    expect(socket.events.filter((event) => event.type.startsWith('agent.'))).toEqual([]);
  });
});

describe('starting a run', () => {
  it('returns 409 while the same user has an active run in the room', async () => {
    const { queueRun, requestRun } = await createAgentFixture(server);
    await queueRun();

    expect((await requestRun()).json()).toMatchObject({ status: 409, code: 'agent_run_in_progress' });
  });

  it('accepts one of several simultaneous requests', async () => {
    const { requestRun } = await createAgentFixture(server);

    const responses = await Promise.all([requestRun(), requestRun(), requestRun()]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([201, 409, 409]);
  });

  it("is not blocked by another member's run", async () => {
    const { owner, queueRun, requestRun } = await createAgentFixture(server);
    await queueRun();

    expect((await requestRun({}, owner)).statusCode).toBe(201);
  });

  it('returns 409 for a room that the agent is not in', async () => {
    const { member, requestRun } = await createAgentFixture(server);
    const otherRoom = await createTestRoom(server, member);

    expect((await requestRun({ roomId: otherRoom.id })).json().code).toBe('agent_not_in_room');
  });

  it('returns 400 for a thread of another room', async () => {
    const { member, requestRun } = await createAgentFixture(server);
    const parent = await sendTestMessage(member, await createTestRoom(server, member));

    expect((await requestRun({ threadParentId: parent.id })).json().code).toBe('invalid_thread_parent');
  });

  it('returns 400 for a capability that the agent lacks', async () => {
    const { requestRun } = await createAgentFixture(server, {}, { capabilities: ['generate'] });

    expect((await requestRun({ capability: 'summarise' })).json().code).toBe('unsupported_capability');
  });

  it('returns 400 for a blank prompt', async () => {
    const { requestRun } = await createAgentFixture(server);

    expect((await requestRun({ prompt: ' \n' })).statusCode).toBe(400);
  });
});

it("returns 403 for another member's run", async () => {
  const { owner, queueRun } = await createAgentFixture(server);
  const run = await queueRun();

  expect((await owner.post(`/agent-runs/${run.id}/cancel`)).statusCode).toBe(403);
});
