import type { Approval } from '../../src/modules/bots/approvals/schemas.js';
import type { ActionOfKind, Bot, BotAction, BotRun, CreateBotInput } from '../../src/modules/bots/schemas.js';
import type { CreateRoomInput } from '../../src/modules/membership/schemas.js';
import { createEntity, type TestClient } from './client.js';
import { runDueJobs } from './jobs.js';
import { fetchMessagePage, sendTestMessage } from './messages.js';
import { createTestRoom } from './rooms.js';
import type { TestServer } from './server.js';
import { fetchTaskLists, fetchTasks } from './tasks.js';
import { createAdmin, createUser } from './users.js';

export const ECHO_BOT: CreateBotInput = {
  name: 'Echo',
  trigger: { kind: 'messageMatched', pattern: '/echo (.+)' },
  actions: [{ kind: 'postMessage', text: '{{match.1}}' }],
};

/** Creates `ECHO_BOT` with `fields`, and attaches it to each of `rooms`. */
export async function createTestBot(admin: TestClient, rooms: { id: string }[], fields?: Partial<CreateBotInput>) {
  const bot: Bot = await createEntity(admin, '/bots', { ...ECHO_BOT, ...fields });
  for (const room of rooms) await admin.put(`/rooms/${room.id}/bots/${bot.id}`);
  return bot;
}

export async function fetchBot(admin: TestClient, bot: { id: string }): Promise<Bot> {
  return (await admin.get(`/bots/${bot.id}`)).json();
}

export async function fetchBotRuns(admin: TestClient, bot: { id: string }): Promise<BotRun[]> {
  return (await admin.get(`/bots/${bot.id}/runs`)).json().items;
}

/** Oldest first. */
export async function fetchBotMessages(client: TestClient, room: { id: string }) {
  const { items } = await fetchMessagePage(client, room);
  return items.filter((message) => message.senderKind === 'bot').reverse();
}

export async function fetchBotTexts(client: TestClient, room: { id: string }) {
  return (await fetchBotMessages(client, room)).map((message) => message.plainText);
}

export async function fetchRoomTasks(client: TestClient, room: { id: string }) {
  const [list] = await fetchTaskLists(client, room);
  return fetchTasks(client, list);
}

export async function fetchApprovals(client: TestClient, room: { id: string }): Promise<Approval[]> {
  return (await client.get(`/rooms/${room.id}/approvals`)).json().items;
}

export function postDecision(client: TestClient, approval: { id: string }, state = 'approved') {
  return client.post(`/approvals/${approval.id}/decision`, { state });
}

/** Creates the private group "Design" of the admin Maya Lind and the member Jonas Weber. */
export async function createBotRoomFixture(server: TestServer, fields?: Partial<CreateRoomInput>) {
  const admin = await createAdmin(server, { displayName: 'Maya Lind' });
  const member = await createUser(server, { displayName: 'Jonas Weber' });
  const room = await createTestRoom(server, admin, { name: 'Design', memberIds: [member.id], ...fields });

  /** Sends `text` as the member, and runs the jobs that it causes. */
  async function sendAndRunJobs(text: string, threadParentId?: string) {
    const message = await sendTestMessage(member, room, text, { threadParentId });
    await runDueJobs(server);
    return message;
  }
  return { admin, member, room, sendAndRunJobs };
}

export async function createBotFixture(server: TestServer, fields?: Partial<CreateBotInput>) {
  const fixture = await createBotRoomFixture(server);
  return { ...fixture, bot: await createTestBot(fixture.admin, [fixture.room], fields) };
}

/** Creates a bot in "Design" that routes to the admin's private group "Finance". */
export async function createRoutingFixture(server: TestServer, fields?: Partial<CreateBotInput>) {
  const fixture = await createBotRoomFixture(server);
  const destination = await createTestRoom(server, fixture.admin, { name: 'Finance' });
  const actions: BotAction[] = [...(fields?.actions ?? []), { kind: 'routeToRoom', roomId: destination.id }];
  const bot = await createTestBot(fixture.admin, [fixture.room, destination], { ...fields, actions });
  return { ...fixture, destination, bot };
}

/** The member has asked for "Monitor", which the admin or Lena Roth (`approver`) can approve, creating a task. */
export async function createApprovalFixture(server: TestServer, { escalatesToApprover = false } = {}) {
  const fixture = await createBotRoomFixture(server);
  const { admin, member, room } = fixture;
  const approver = await createUser(server, { displayName: 'Lena Roth' });
  await admin.put(`/rooms/${room.id}/members/${approver.id}`, {});

  const approvers: Omit<ActionOfKind<'requestApproval'>, 'kind' | 'text'> = escalatesToApprover
    ? { approverIds: [admin.id], escalation: { afterMinutes: 30, approverIds: [approver.id] } }
    : { approverIds: [admin.id, approver.id, member.id] };
  const bot = await createTestBot(admin, [room], {
    actions: [
      { kind: 'requestApproval', text: '{{match.1}}', ...approvers },
      { kind: 'createTask', title: 'Order {{match.1}} ({{approver.name}})' },
    ],
  });
  const request = await fixture.sendAndRunJobs('/echo Monitor');
  const [approval] = await fetchApprovals(admin, room);
  return { ...fixture, approver, bot, request, approval };
}
