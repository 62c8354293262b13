import { describe, expect, it } from 'vitest';

import { createBotFixture, createTestBot, fetchBotRuns, fetchBotTexts } from '../support/bots.js';
import { uploadTestFile } from '../support/files.js';
import { createTestWebhook, postToWebhook } from '../support/integrations.js';
import { runDueJobs } from '../support/jobs.js';
import { sendTestMessage } from '../support/messages.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createTestTask, fetchTaskLists, moveTestTask } from '../support/tasks.js';

const server = useTestServer();

const createReplyBot = (trigger, text: string) => ({ trigger, actions: [{ kind: 'postMessage' as const, text }] });

describe('messageMatched', () => {
  it('runs for a matching message, with its sender, room and groups as values', async () => {
    const { member, room, sendAndRunJobs } = await createBotFixture(
      server,
      createReplyBot({ kind: 'messageMatched', pattern: 'bug (\\d+)' }, '{{user.name}}, {{room.name}}: {{match.1}}'),
    );

    await sendAndRunJobs('See BUG 42, please');

    expect(await fetchBotTexts(member, room)).toEqual(['Jonas Weber, Design: 42']);
  });

  it('ignores a message that does not match', async () => {
    const { admin, bot, sendAndRunJobs } = await createBotFixture(server);

    await sendAndRunJobs('hello');

    expect(await fetchBotRuns(admin, bot)).toEqual([]);
  });

  it('ignores an edit', async () => {
    const { admin, member, bot, sendAndRunJobs } = await createBotFixture(server);
    const message = await sendAndRunJobs('hello');

    await member.patch(`/messages/${message.id}`, { text: '/echo hello' });

    expect(await fetchBotRuns(admin, bot)).toEqual([]);
  });

  it('ignores a room that the bot is not in', async () => {
    const { admin, bot } = await createBotFixture(server);
    const otherRoom = await createTestRoom(server, admin);
    await createTestBot(admin, [otherRoom], {
      trigger: { kind: 'fileUploaded' },
      actions: [{ kind: 'createTask', title: 'x' }],
    });

    await sendTestMessage(admin, otherRoom, '/echo hello');

    expect(await fetchBotRuns(admin, bot)).toEqual([]);
  });

  it('does not loop when two bots answer each other', async () => {
    const createAnswerBot = (pattern: string, text: string) =>
      createReplyBot({ kind: 'messageMatched', pattern }, text);
    const { admin, room, sendAndRunJobs } = await createBotFixture(server, createAnswerBot('tick', 'tock'));
    await createTestBot(admin, [room], createAnswerBot('tock', 'tick'));

    await sendAndRunJobs('tick');

    expect(await fetchBotTexts(admin, room)).toEqual(['tock']);
  });
});

describe('taskStageChanged', () => {
  async function listRepliesToMoves(stage: string | undefined, targetStages: string[]) {
    const text = '{{user.name}}: {{task.title}}, {{task.previousStage}} to {{task.stage}}';
    const { member, room } = await createBotFixture(server, createReplyBot({ kind: 'taskStageChanged', stage }, text));
    const [list] = await fetchTaskLists(member, room);
    const task = await createTestTask(member, list, { title: 'Brief' });
    for (const targetStage of targetStages) await moveTestTask(member, task, { stage: targetStage });
    await runDueJobs(server);
    return fetchBotTexts(member, room);
  }

  it('runs when a task moves to another stage', async () => {
    expect(await listRepliesToMoves(undefined, ['Done'])).toEqual(['Jonas Weber: Brief, To do to Done']);
  });

  it('ignores reordering within a stage', async () => {
    expect(await listRepliesToMoves(undefined, ['To do'])).toEqual([]);
  });

  it('runs only for the given stage, ignoring case', async () => {
    expect(await listRepliesToMoves('done', ['In progress', 'Done'])).toEqual([
      'Jonas Weber: Brief, In progress to Done',
    ]);
  });
});

describe('fileUploaded', () => {
  async function listRepliesToUpload(upload: object, pattern?: string) {
    const bot = createReplyBot({ kind: 'fileUploaded', pattern }, '{{user.name}}: {{file.name}}');
    const { admin, room } = await createBotFixture(server, bot);
    await uploadTestFile(admin, room, upload);
    await runDueJobs(server);
    return fetchBotTexts(admin, room);
  }

  it('runs for an upload', async () => {
    expect(await listRepliesToUpload({ name: 'plan_v2.txt' })).toEqual(['Maya Lind: plan_v2.txt']);
  });

  it('ignores a restricted file', async () => {
    expect(await listRepliesToUpload({ access: 'owners' })).toEqual([]);
  });

  it('ignores a file whose name does not match', async () => {
    expect(await listRepliesToUpload({ name: 'notes.txt' }, 'invoice')).toEqual([]);
  });
});

describe('webhookReceived', () => {
  async function listRepliesToPayload(text: string, payload: object, pattern?: string) {
    const { admin, room } = await createBotFixture(server, createReplyBot({ kind: 'webhookReceived', pattern }, text));
    await postToWebhook(
      server,
      await createTestWebhook(admin, room),
      JSON.stringify({ text: 'Disk full', ...payload }),
    );
    await runDueJobs(server);
    return (await fetchBotTexts(admin, room)).slice(1);
  }

  it('runs with the webhook, its text and its payload as values', async () => {
    const text = '{{webhook.name}}: {{message.text}} at {{payload.alerts.0.percent}}';

    expect(await listRepliesToPayload(text, { alerts: [{ percent: 97 }] })).toEqual(['Code review: Disk full at 97']);
  });

  it('inserts nothing for a path that the payload lacks', async () => {
    expect(await listRepliesToPayload('[{{payload.a.b}}{{payload.constructor}}]', { a: null })).toEqual(['[]']);
  });

  it('removes the characters of a payload that PostgreSQL rejects', async () => {
    expect(await listRepliesToPayload('{{payload.note}}', { note: 'a\0b\uD800' })).toEqual(['ab\uFFFD']);
  });

  it('matches its pattern against the text that an alert is posted with', async () => {
    const payload = { text: undefined, alerts: [{ status: 'firing', labels: { alertname: 'DiskFull' } }] };

    expect(await listRepliesToPayload('{{match.1}}', payload, 'Firing: (.+)')).toEqual(['DiskFull']);
  });

  it('ignores a payload whose text does not match', async () => {
    expect(await listRepliesToPayload('Seen', {}, 'firing')).toEqual([]);
  });
});
