import { describe, expect, it } from 'vitest';

import {
  createBotFixture,
  createBotRoomFixture,
  createRoutingFixture,
  createTestBot,
  fetchBotMessages,
  fetchBotRuns,
  fetchBotTexts,
  fetchRoomTasks,
} from '../support/bots.js';
import { uploadTestFile } from '../support/files.js';
import { runDueJobs } from '../support/jobs.js';
import { fetchMessage, sendTestMessage } from '../support/messages.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('postMessage', () => {
  async function fetchAnswer(template: string, argumentText: string) {
    const fixture = await createBotFixture(server, { actions: [{ kind: 'postMessage', text: template }] });
    await fixture.sendAndRunJobs(`/echo ${argumentText}`);
    const [answer] = await fetchBotMessages(fixture.admin, fixture.room);
    return answer;
  }

  it("posts under the bot's name", async () => {
    expect(await fetchAnswer('Hello', 'x')).toMatchObject({ senderKind: 'bot', senderName: 'Echo', text: 'Hello' });
  });

  it('keeps the formatting and mentions of the template', async () => {
    expect(await fetchAnswer('@all **{{match.1}}**', 'Lunch')).toMatchObject({
      plainText: '@all Lunch',
      mentionsAll: true,
    });
  });

  it('inserts a value as plain text that mentions no one', async () => {
    const answer = await fetchAnswer('{{match.1}}', '`**@all** [x](y) {{room.name}}`');

    expect(answer).toMatchObject({ plainText: '**@all** [x](y) {{room.name}}', mentionsAll: false });
  });

  it('keeps a value inside the code span that holds it', async () => {
    const answer = await fetchAnswer('`{{match.1}}`', 'a_b\\` @all');

    expect(answer).toMatchObject({ plainText: "a_b' @all", mentionsAll: false });
  });

  it('shortens a text that exceeds the message limit', async () => {
    const answer = await fetchAnswer('{{match.1}} {{match.1}}', 'a'.repeat(9000));

    expect(answer.plainText).toHaveLength(10_000);
  });

  it('replies in the thread of the message if inThread is set', async () => {
    const { member, sendAndRunJobs } = await createBotFixture(server, {
      actions: [{ kind: 'postMessage', text: 'Noted', inThread: true }],
    });

    const message = await sendAndRunJobs('/echo x');

    expect((await fetchMessage(member, message)).replyCount).toBe(1);
  });

  it('answers a reply in its thread', async () => {
    const { member, sendAndRunJobs } = await createBotFixture(server);
    const parent = await sendAndRunJobs('Topic');

    await sendAndRunJobs('/echo x', parent.id);

    expect((await fetchMessage(member, parent)).replyCount).toBe(2);
  });
});

describe('createTask', () => {
  it('creates a task that links to the message', async () => {
    const { member, room, sendAndRunJobs } = await createBotFixture(server, {
      actions: [{ kind: 'createTask', title: 'Order {{match.1}}', priority: 'high' }],
    });

    const message = await sendAndRunJobs('/echo a\nmonitor');

    expect(await fetchRoomTasks(member, room)).toMatchObject([
      { title: 'Order a monitor', priority: 'high', stage: 'To do', sourceMessageId: message.id },
    ]);
  });

  it('shortens a long title', async () => {
    const { member, room, sendAndRunJobs } = await createBotFixture(server, {
      actions: [{ kind: 'createTask', title: '{{match.1}}' }],
    });

    await sendAndRunJobs(`/echo ${'a'.repeat(300)}`);

    expect(await fetchRoomTasks(member, room)).toMatchObject([{ title: `${'a'.repeat(199)}…` }]);
  });

  it('assigns only those who are in the room', async () => {
    const { admin, room, sendAndRunJobs } = await createBotRoomFixture(server);
    const assigneeIds = [admin.id, (await createUser(server)).id];
    await createTestBot(admin, [room], { actions: [{ kind: 'createTask', title: 'Order', assigneeIds }] });

    await sendAndRunJobs('/echo x');

    expect(await fetchRoomTasks(admin, room)).toMatchObject([{ assigneeIds: [admin.id] }]);
  });
});

describe('routeToRoom', () => {
  it('posts an attributed copy that mentions no one', async () => {
    const { admin, destination, sendAndRunJobs } = await createRoutingFixture(server);

    await sendAndRunJobs('/echo @all **Monitor**');

    expect(await fetchBotMessages(admin, destination)).toMatchObject([
      { plainText: 'Jonas Weber in Design\n/echo @all Monitor', mentionsAll: false },
    ]);
  });

  it('describes an event that has no message', async () => {
    const { admin, room, destination } = await createRoutingFixture(server, { trigger: { kind: 'fileUploaded' } });

    await uploadTestFile(admin, room, { name: 'invoice.txt' });
    await runDueJobs(server);

    expect(await fetchBotTexts(admin, destination)).toEqual(['Maya Lind in Design\nUploaded invoice.txt']);
  });

  it('fails unless the bot is in the destination', async () => {
    const { admin, destination, bot, sendAndRunJobs } = await createRoutingFixture(server);
    await admin.delete(`/rooms/${destination.id}/bots/${bot.id}`);

    await sendAndRunJobs('/echo Monitor');

    expect(await fetchBotTexts(admin, destination)).toEqual([]);
    expect(await fetchBotRuns(admin, bot)).toMatchObject([{ status: 'failed', errorCode: 'bot_not_in_destination' }]);
  });

  it('copies nothing when triggered in the destination itself', async () => {
    const { admin, destination } = await createRoutingFixture(server);

    await sendTestMessage(admin, destination, '/echo Monitor');
    await runDueJobs(server);

    expect(await fetchBotTexts(admin, destination)).toEqual([]);
  });

  it("erases the copy when the original's room is deleted", async () => {
    const { admin, room, destination, sendAndRunJobs } = await createRoutingFixture(server);
    await sendAndRunJobs('/echo Monitor');

    await admin.delete(`/rooms/${room.id}`);
    await runDueJobs(server);

    expect(await fetchBotMessages(admin, destination)).toMatchObject([{ text: '', deletedAt: expect.any(String) }]);
  });

  it('keeps the copy when an unrelated room is deleted', async () => {
    const { admin, destination, sendAndRunJobs } = await createRoutingFixture(server);
    await sendAndRunJobs('/echo Monitor');

    await admin.delete(`/rooms/${(await createTestRoom(server, admin)).id}`);
    await runDueJobs(server);

    expect(await fetchBotMessages(admin, destination)).toMatchObject([{ deletedAt: null }]);
  });

  it('erases the copy when the original is deleted', async () => {
    const { admin, member, destination, sendAndRunJobs } = await createRoutingFixture(server);
    const message = await sendAndRunJobs('/echo Monitor');

    await member.delete(`/messages/${message.id}`);
    await runDueJobs(server);

    expect(await fetchBotMessages(admin, destination)).toMatchObject([{ text: '', deletedAt: expect.any(String) }]);
  });
});
