import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { expect, it, onTestFinished } from 'vitest';

import { createTestApiToken } from '../support/integrations.js';
import { fetchMessage, sendTestMessage, sendTestReply } from '../support/messages.js';
import { createRoomFixture, createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createTaskFixture, createTestTask, fetchTaskTitles } from '../support/tasks.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

/** Connects the SDK's own client with a new personal token of `user`. */
async function connectClient(user, scope = 'write') {
  const { token } = await createTestApiToken(server, user, scope);
  const client = new Client({ name: 'test', version: '1.0.0' });
  const requestInit = { headers: { authorization: `Bearer ${token}` } };
  await client.connect(new StreamableHTTPClientTransport(new URL(`${server.url}/mcp`), { requestInit }));
  onTestFinished(() => client.close());
  return client;
}

async function callTool(user, name: string, input = {}) {
  const { isError, content } = await (await connectClient(user)).callTool({ name, arguments: input });
  if (isError) throw new Error(content[0].text);
  return JSON.parse(content[0].text);
}

it('offers the tools that write only to a write token', async () => {
  const user = await createUser(server);
  const listToolNames = async (scope) =>
    (await (await connectClient(user, scope)).listTools()).tools.map((tool) => tool.name);

  const readToolNames = await listToolNames('read');
  const additionalNames = (await listToolNames('write')).filter((name) => !readToolNames.includes(name));

  expect(additionalNames).toEqual(['post_message', 'create_task', 'update_task']);
});

it('refuses to post with a read token', async () => {
  const { member, room } = await createRoomFixture(server);
  const client = await connectClient(member, 'read');

  const result = await client.callTool({ name: 'post_message', arguments: { roomId: room.id, text: 'Hello' } });

  expect(result.isError).toBe(true);
});

it("lists the user's rooms", async () => {
  const { member, room } = await createRoomFixture(server);

  expect(await callTool(member, 'list_rooms')).toMatchObject({ rooms: [{ id: room.id, name: room.name }] });
});

it("lists a room's members", async () => {
  const { owner, member, room } = await createRoomFixture(server);

  const { members } = await callTool(member, 'list_room_members', { roomId: room.id });

  expect(members).toMatchObject([{ id: member.id }, { id: owner.id }]);
});

it('searches only the rooms that the user may read', async () => {
  const { owner, member, room } = await createRoomFixture(server);
  await sendTestMessage(owner, room, 'The budget is approved');
  await sendTestMessage(owner, await createTestRoom(server, owner), 'The secret budget');

  const { messages } = await callTool(member, 'search_messages', { query: 'budget', createdAfter: '2020-01-01' });

  expect(messages).toMatchObject([{ senderName: 'Maya Lind', text: 'The budget is approved' }]);
});

it('refuses to read a private room of others', async () => {
  const { outsider, room } = await createRoomFixture(server);

  await expect(callTool(outsider, 'read_room', { roomId: room.id })).rejects.toThrow(/^forbidden/);
});

it("reads a whole thread in order from a reply's id", async () => {
  const { owner, member, room } = await createRoomFixture(server);
  const parent = await sendTestMessage(owner, room, 'Question');
  const reply = await sendTestReply(member, parent, 'Answer');
  await sendTestReply(owner, parent, 'Thanks');

  const { messages } = await callTool(member, 'read_thread', { messageId: reply.id });

  expect(messages.map((message) => message.text)).toEqual(['Question', 'Answer', 'Thanks']);
});

it('posts as the user', async () => {
  const { member, room } = await createRoomFixture(server);

  const result = await callTool(member, 'post_message', { roomId: room.id, text: '**Done**' });

  expect(await fetchMessage(member, result)).toMatchObject({ senderId: member.id, plainText: 'Done' });
});

it('creates a task', async () => {
  const { member, list } = await createTaskFixture(server);

  await callTool(member, 'create_task', { listId: list.id, title: 'Write notes' });

  expect(await fetchTaskTitles(member, list)).toEqual(['Write notes']);
});

it('moves a listed task to another stage', async () => {
  const { member, room, list } = await createTaskFixture(server, ['Write notes']);
  const { tasks } = await callTool(member, 'list_tasks', { roomId: room.id });

  await callTool(member, 'update_task', { taskId: tasks[0].id, stage: 'Done' });

  expect(await fetchTaskTitles(member, list, 'Done')).toEqual(['Write notes']);
});

it("lists the user's own tasks when no room is given", async () => {
  const { member, list } = await createTaskFixture(server, ['Unassigned']);
  await createTestTask(member, list, { title: 'Mine', assigneeIds: [member.id] });

  expect((await callTool(member, 'list_tasks')).tasks).toMatchObject([{ title: 'Mine' }]);
});

it('reads the description of a task found by search', async () => {
  const { member, list } = await createTaskFixture(server);
  await createTestTask(member, list, { title: 'Write notes', description: 'For version 3' });
  const { tasks } = await callTool(member, 'search_tasks', { query: 'notes' });

  expect(await callTool(member, 'read_task', { taskId: tasks[0].id })).toMatchObject({ description: 'For version 3' });
});

it('returns 403 for a request from another origin', async () => {
  const token = await createTestApiToken(server, await createUser(server));
  const body = { jsonrpc: '2.0', id: 1, method: 'tools/list' };

  const response = await token.request({
    method: 'POST',
    url: '/mcp',
    body,
    headers: { origin: 'https://other.test' },
  });

  expect(response.statusCode).toBe(403);
});

it('returns 405 for a request to open an event stream', async () => {
  expect((await server.anonymous.get('/mcp')).statusCode).toBe(405);
});
