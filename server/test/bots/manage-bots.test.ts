import { describe, expect, it } from 'vitest';

import { createBotFixture, createBotRoomFixture, ECHO_BOT, fetchBotRuns, fetchBotTexts } from '../support/bots.js';
import { sendTestMessage } from '../support/messages.js';
import { createRoomFixture, deleteNextWrittenRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

describe('saving', () => {
  const UNKNOWN_ID = crypto.randomUUID();
  const withPattern = (pattern: string) => ({ trigger: { kind: 'messageMatched', pattern } });
  const withAction = (action: object) => ({ actions: [action] });
  const withSchedule = (cron: string, timeZone = 'UTC') => ({
    trigger: { kind: 'schedule', cron, timeZone },
    ...withAction({ kind: 'postMessage', text: 'Hello' }),
  });

  it('makes a new bot active', async () => {
    const { bot } = await createBotFixture(server);

    expect(bot).toMatchObject({ ...ECHO_BOT, status: 'active' });
  });

  it.each([
    ['trigger.pattern', 'invalid_pattern', withPattern('(unclosed')],
    ['trigger.pattern', 'invalid_pattern', withPattern('(a)\\1')],
    ['trigger.pattern', 'pattern_too_complex', withPattern('(\\w{1,999})')],
    ['trigger.cron', 'invalid_schedule', withSchedule('61 * * * *')],
    ['trigger.cron', 'invalid_schedule', withSchedule('* * * * * *')],
    ['trigger.cron', 'invalid_schedule', withSchedule('every day at 9:30')],
    ['trigger.cron', 'schedule_never_runs', withSchedule('0 0 30 2 *')],
    ['trigger.timeZone', 'custom', withSchedule('0 9 * * *', 'Mars/Olympus')],
    ['actions', 'too_small', { actions: [] }],
    ['actions.0.text', 'unknown_template_value', withAction({ kind: 'postMessage', text: '{{match.2}}' })],
    ['actions.0.title', 'unknown_template_value', withAction({ kind: 'createTask', title: '{{approver.name}}' })],
    ['actions.0.agentId', 'unknown_agent', withAction({ kind: 'runAgent', agentId: UNKNOWN_ID, prompt: 'Hi' })],
    ['actions.0.roomId', 'unknown_room', withAction({ kind: 'routeToRoom', roomId: UNKNOWN_ID })],
    [
      'actions.0.kind',
      'nothing_to_route',
      { ...withSchedule('0 9 * * *'), ...withAction({ kind: 'routeToRoom', roomId: UNKNOWN_ID }) },
    ],
    [
      'actions.0.approverIds',
      'unknown_user',
      withAction({ kind: 'requestApproval', text: 'OK?', approverIds: [UNKNOWN_ID] }),
    ],
  ])('refuses %s with %s (case %#)', async (field, code, fields) => {
    const admin = await createAdmin(server);

    const response = await admin.post('/bots', { ...ECHO_BOT, ...fields });

    expect(response.json()).toMatchObject({ status: 400, errors: [{ field, code }] });
  });

  it('refuses a private room of others as a destination', async () => {
    const { admin, bot } = await createBotFixture(server);
    const { room } = await createRoomFixture(server);

    const response = await admin.patch(`/bots/${bot.id}`, withAction({ kind: 'routeToRoom', roomId: room.id }));

    expect(response.json().code).toBe('unknown_room');
  });

  it.each([
    ['active', { actions: ECHO_BOT.actions }],
    ['paused', { name: 'Renamed' }],
  ])('leaves a paused bot %s after the change %j', async (status, changes) => {
    const { admin, bot } = await createBotFixture(server);
    await admin.patch(`/bots/${bot.id}`, { status: 'paused' });

    const response = await admin.patch(`/bots/${bot.id}`, changes);

    expect(response.json().status).toBe(status);
  });
});

it('does not trigger a paused bot', async () => {
  const { admin, bot, sendAndRunJobs } = await createBotFixture(server);
  await admin.patch(`/bots/${bot.id}`, { status: 'paused' });

  await sendAndRunJobs('/echo x');

  expect(await fetchBotRuns(admin, bot)).toEqual([]);
});

it('keeps the messages of a deleted bot', async () => {
  const { admin, room, bot, sendAndRunJobs } = await createBotFixture(server);
  await sendAndRunJobs('/echo before');

  await admin.delete(`/bots/${bot.id}`);
  await sendAndRunJobs('/echo after');

  expect(await fetchBotTexts(admin, room)).toEqual(['before']);
});

it('deletes a bot while one of its rooms is being deleted', async () => {
  const { admin, bot } = await createBotFixture(server);
  deleteNextWrittenRoom(server);

  expect((await admin.delete(`/bots/${bot.id}`)).statusCode).toBe(204);
});

it('audits creating, changing and deleting a bot', async () => {
  const { admin, bot } = await createBotFixture(server);

  await admin.patch(`/bots/${bot.id}`, { status: 'paused' });
  await admin.delete(`/bots/${bot.id}`);

  const { items } = (await admin.get('/audit-events')).json();
  expect(items.map((event) => event.action)).toEqual(['bot.deleted', 'bot.updated', 'bot.created']);
});

describe('a test run', () => {
  it('renders each action for the sample and posts nothing', async () => {
    const { admin, room } = await createBotFixture(server);

    const response = await admin.post('/bots/test-run', { ...ECHO_BOT, sampleText: '/echo Monitor' });

    expect(response.json()).toMatchObject({ isTriggered: true, actionTexts: ['Monitor'] });
    expect(await fetchBotTexts(admin, room)).toEqual([]);
  });

  it('reports a sample that does not match', async () => {
    const admin = await createAdmin(server);

    const response = await admin.post('/bots/test-run', { ...ECHO_BOT, sampleText: 'hello' });

    expect(response.json().isTriggered).toBe(false);
  });

  it('finds recent matches only in the rooms that the admin can see', async () => {
    const { admin, member, room } = await createBotRoomFixture(server);
    const privateRoom = await createRoomFixture(server);
    await sendTestMessage(member, room, '/echo visible');
    await sendTestMessage(privateRoom.owner, privateRoom.room, '/echo private');

    const response = await admin.post('/bots/test-run', ECHO_BOT);

    expect(response.json().recentMatches).toMatchObject({
      matchCount: 1,
      scannedCount: 1,
      isComplete: true,
      messages: [{ text: '/echo visible' }],
    });
  });

  it("reads a webhook's sample as its payload", async () => {
    const admin = await createAdmin(server);

    const response = await admin.post('/bots/test-run', {
      trigger: { kind: 'webhookReceived' },
      actions: [{ kind: 'postMessage', text: '{{payload.status}}' }],
      sampleText: '{"status": "firing"}',
    });

    expect(response.json().actionTexts).toEqual(['firing']);
  });
});
