import { describe, expect, it } from 'vitest';

import { botRuns } from '../../src/db/schema/bots.js';
import { DAY_MS } from '../../src/lib/clock.js';
import { executeBotRun } from '../../src/modules/bots/execute-run.js';
import type { RoomEventListener } from '../../src/modules/rooms/change-room.js';
import { createBotFixture, createRoutingFixture, fetchBot, fetchBotRuns, fetchBotTexts } from '../support/bots.js';
import { runCronJob, runDueJobs } from '../support/jobs.js';
import { sendTestMessage } from '../support/messages.js';
import { fetchNotifications } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

describe('an interrupted run', () => {
  const TEXTS = ['one', 'two', 'three'];

  function throwInterruption() {
    throw new Error('Simulated interruption');
  }

  /** Triggers a bot that posts `TEXTS`, and returns a function that executes its run outside the job queue. */
  async function createPendingRunFixture() {
    const fixture = await createBotFixture(server, { actions: TEXTS.map((text) => ({ kind: 'postMessage', text })) });
    await sendTestMessage(fixture.member, fixture.room, '/echo x');
    const [run] = await fetchBotRuns(fixture.admin, fixture.bot);

    function executePendingRun(onSecondMessage?: (transaction) => void, isLastAttempt = false) {
      const listener: RoomEventListener = async (transaction, { type, data }) => {
        if (type === 'message.created' && data.text === 'two') onSecondMessage?.(transaction);
      };
      return executeBotRun({ ...server.context, roomEventListeners: [listener] }, run.id, { isLastAttempt });
    }
    return { ...fixture, executePendingRun };
  }

  it.each([
    ['during an action', throwInterruption],
    ['between two actions', (transaction) => transaction.runAfterCommit(throwInterruption)],
  ])('repeats no action after an interruption %s', async (_name, interruptRun) => {
    const { admin, room, executePendingRun } = await createPendingRunFixture();
    await expect(executePendingRun(interruptRun)).rejects.toThrow('Simulated interruption');

    await runDueJobs(server);

    expect(await fetchBotTexts(admin, room)).toEqual(TEXTS);
  });

  it('repeats no action when two workers execute it at once', async () => {
    const { admin, room, executePendingRun } = await createPendingRunFixture();

    await Promise.all([executePendingRun(), executePendingRun()]);

    expect(await fetchBotTexts(admin, room)).toEqual(TEXTS);
  });

  it('fails on its last attempt', async () => {
    const { admin, bot, executePendingRun } = await createPendingRunFixture();

    await expect(executePendingRun(throwInterruption, true)).rejects.toThrow('Simulated interruption');

    expect(await fetchBotRuns(admin, bot)).toMatchObject([
      { status: 'failed', errorCode: 'internal_error', completedActionCount: 1 },
    ]);
  });
});

describe('a failed run', () => {
  it('answers the command that started it', async () => {
    const { admin, member, room, destination, sendAndRunJobs } = await createRoutingFixture(server);
    await admin.patch(`/rooms/${destination.id}`, { archived: true });

    await sendAndRunJobs('/echo x');

    expect(await fetchBotTexts(member, room)).toEqual([
      "I couldn't finish /echo. Ask a workspace admin to check this bot.",
    ]);
  });

  it('posts nothing when ordinary words started it', async () => {
    const { admin, member, room, bot, destination, sendAndRunJobs } = await createRoutingFixture(server);
    await admin.patch(`/bots/${bot.id}`, { trigger: { kind: 'messageMatched', pattern: 'invoice' } });
    await admin.patch(`/rooms/${destination.id}`, { archived: true });

    await sendAndRunJobs('The invoice is here');

    expect(await fetchBotRuns(admin, bot)).toMatchObject([{ status: 'failed' }]);
    expect(await fetchBotTexts(member, room)).toEqual([]);
  });
});

describe('consecutive failures', () => {
  /** Returns a function that runs the bot `runCount` times. It fails while its destination is archived. */
  async function createFailureFixture() {
    const fixture = await createRoutingFixture(server);
    async function runBot(runCount: number, { fails }: { fails: boolean }) {
      await fixture.admin.patch(`/rooms/${fixture.destination.id}`, { archived: fails });
      for (let index = 0; index < runCount; index++) await sendTestMessage(fixture.member, fixture.room, '/echo x');
      await runDueJobs(server);
    }
    return { ...fixture, runBot };
  }

  it('move the bot to error at five and notify the owners', async () => {
    const { admin, member, room, bot, runBot } = await createFailureFixture();

    await runBot(5, { fails: true });

    expect((await fetchBot(admin, bot)).status).toBe('error');
    expect(await fetchNotifications(admin)).toMatchObject([
      { title: 'Echo stopped', roomId: room.id, needsAction: true },
    ]);
    expect(await fetchNotifications(member)).toEqual([]);
  });

  it('stop further runs', async () => {
    const { admin, bot, runBot } = await createFailureFixture();
    await runBot(5, { fails: true });

    await runBot(1, { fails: false });

    expect(await fetchBotRuns(admin, bot)).toHaveLength(5);
  });

  it('are reset by a success', async () => {
    const { admin, bot, runBot } = await createFailureFixture();

    await runBot(4, { fails: true });
    await runBot(1, { fails: false });
    await runBot(4, { fails: true });

    expect((await fetchBot(admin, bot)).status).toBe('active');
  });

  it('no longer need the owners once the bot is resumed', async () => {
    const { admin, bot, runBot } = await createFailureFixture();
    await runBot(5, { fails: true });

    await admin.patch(`/bots/${bot.id}`, { status: 'active' });
    await runBot(1, { fails: true });

    expect(await fetchNotifications(admin)).toMatchObject([{ needsAction: false }]);
  });
});

describe('the history', () => {
  it('hides a private room from an admin who is not in it', async () => {
    const { bot, sendAndRunJobs } = await createBotFixture(server);
    const otherAdmin = await createAdmin(server);

    await sendAndRunJobs('/echo x');

    expect(await fetchBotRuns(otherAdmin, bot)).toEqual([]);
    expect(await fetchBot(otherAdmin, bot)).toMatchObject({ roomIds: [], lastRunAt: null });
  });

  it("shows a member the room and the run's time", async () => {
    const { admin, room, bot, sendAndRunJobs } = await createBotFixture(server);

    const message = await sendAndRunJobs('/echo x');

    expect(await fetchBot(admin, bot)).toMatchObject({ roomIds: [room.id], lastRunAt: message.createdAt });
  });

  it('keeps no text of a finished run', async () => {
    const { sendAndRunJobs } = await createBotFixture(server);

    await sendAndRunJobs('/echo confidential');

    expect(JSON.stringify(await server.database.select().from(botRuns))).not.toContain('confidential');
  });

  it('drops a run after 90 days', async () => {
    const { sendAndRunJobs } = await createBotFixture(server);
    await sendAndRunJobs('/echo x');

    server.clock.advanceTime(91 * DAY_MS);
    await runCronJob(server, 'delete_old_bot_runs');

    expect(await server.database.$count(botRuns)).toBe(0);
  });
});
