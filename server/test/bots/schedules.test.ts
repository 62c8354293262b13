import { expect, it } from 'vitest';

import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/lib/clock.js';
import { startScheduledRuns } from '../../src/modules/bots/start-scheduled-runs.js';
import { createBotFixture, fetchBotRuns, fetchBotTexts } from '../support/bots.js';
import { runCronJob } from '../support/jobs.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function createScheduleFixture(startTime: string, cron = '30 9 * * *') {
  server.clock.setTime(new Date(startTime));
  return createBotFixture(server, {
    trigger: { kind: 'schedule', cron, timeZone: 'Europe/Berlin' },
    actions: [{ kind: 'postMessage', text: 'Stand-up on {{date}}' }],
  });
}

async function runSchedulerAt(time: string) {
  server.clock.setTime(new Date(time));
  await runCronJob(server, 'start_scheduled_bot_runs');
}

it('runs once in each of its rooms at the local time', async () => {
  const { admin, room, bot } = await createScheduleFixture('2027-01-11T06:00:00Z');
  const otherRoom = await createTestRoom(server, admin);
  await admin.put(`/rooms/${otherRoom.id}/bots/${bot.id}`);

  await runSchedulerAt('2027-01-11T08:30:00Z');
  await runSchedulerAt('2027-01-11T08:31:00Z');

  expect(await fetchBotTexts(admin, room)).toEqual(['Stand-up on Monday 11 January']);
  expect(await fetchBotTexts(admin, otherRoom)).toEqual(['Stand-up on Monday 11 January']);
});

it('does not run before its time', async () => {
  const { admin, bot } = await createScheduleFixture('2027-01-11T06:00:00Z');

  await runSchedulerAt('2027-01-11T08:29:00Z');

  expect(await fetchBotRuns(admin, bot)).toEqual([]);
});

it.each(['2027-03-28T00:00:00+01:00', '2027-10-31T00:00:00+02:00'])(
  'runs 15 2 * * * once on the day of a clock change that starts at %s',
  async (dayStart) => {
    const { admin, bot } = await createScheduleFixture(dayStart, '15 2 * * *');

    for (let elapsedMs = 0; elapsedMs < DAY_MS; elapsedMs += 15 * MINUTE_MS) {
      server.clock.setTime(addMilliseconds(new Date(dayStart), elapsedMs));
      await startScheduledRuns(server.context);
    }

    expect(await fetchBotRuns(admin, bot)).toHaveLength(1);
  },
);

it('makes up for several days of downtime with one run', async () => {
  const { admin, bot } = await createScheduleFixture('2027-01-11T06:00:00Z');

  await runSchedulerAt('2027-01-14T12:00:00Z');
  await runSchedulerAt('2027-01-14T12:01:00Z');

  expect(await fetchBotRuns(admin, bot)).toHaveLength(1);
});

it('starts one run when two processes check the schedule at once', async () => {
  const { admin, bot } = await createScheduleFixture('2027-01-11T06:00:00Z');
  server.clock.setTime(new Date('2027-01-11T08:30:00Z'));

  await Promise.all([startScheduledRuns(server.context), startScheduledRuns(server.context)]);

  expect(await fetchBotRuns(admin, bot)).toHaveLength(1);
});

it('skips the times that passed while it was paused', async () => {
  const { admin, bot } = await createScheduleFixture('2027-01-11T06:00:00Z');
  await admin.patch(`/bots/${bot.id}`, { status: 'paused' });
  await runSchedulerAt('2027-01-11T08:30:00Z');

  await admin.patch(`/bots/${bot.id}`, { status: 'active' });
  await runSchedulerAt('2027-01-11T08:31:00Z');

  expect(await fetchBotRuns(admin, bot)).toEqual([]);
});

it('skips an archived room', async () => {
  const { admin, room, bot } = await createScheduleFixture('2027-01-11T06:00:00Z');
  await admin.patch(`/rooms/${room.id}`, { archived: true });

  await runSchedulerAt('2027-01-11T08:30:00Z');

  expect(await fetchBotRuns(admin, bot)).toEqual([]);
});

it('previews the next three runs', async () => {
  const { admin } = await createScheduleFixture('2027-01-14T12:00:00Z');
  const trigger = { kind: 'schedule', cron: '30 9 * * 1-5', timeZone: 'Europe/Berlin' };

  const response = await admin.post('/bots/trigger-preview', { trigger });

  expect(response.json().nextRunTimes).toEqual(['15', '18', '19'].map((day) => `2027-01-${day}T08:30:00.000Z`));
});
