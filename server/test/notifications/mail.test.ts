import { expect, it, vi } from 'vitest';

import { MINUTE_MS } from '../../src/lib/clock.js';
import { updateWorkspace } from '../../src/modules/workspace/update-workspace.js';
import { runCronJob } from '../support/jobs.js';
import { sendTestMessage, sendTestReply } from '../support/messages.js';
import { createDirectRoomFixture, createMentionFixture, savePreferences } from '../support/notifications.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

/** Advances the clock, runs the mail job, and returns the mails that this run sent. */
async function runMailJobAfter(minuteCount: number) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await runCronJob(server, 'enqueue_unread_mails');
  return server.mailer.sentMails.splice(0);
}

it('mails a link to a mention once it has been unread for 10 minutes', async () => {
  const { member, message } = await createMentionFixture(server);

  expect(await runMailJobAfter(9)).toEqual([]);
  expect(await runMailJobAfter(1)).toMatchObject([
    { to: member.email, text: expect.stringContaining(`https://work.test/links/messages/${message.id}`) },
  ]);
});

it('mails a mention only once', async () => {
  await createMentionFixture(server);
  await runMailJobAfter(10);

  expect(await runMailJobAfter(30)).toEqual([]);
});

it('mails an unread direct message even while newer ones arrive', async () => {
  const { room, owner, member } = await createDirectRoomFixture(server);
  await sendTestMessage(owner, room);
  server.clock.advanceTime(5 * MINUTE_MS);
  await sendTestMessage(owner, room);

  expect(await runMailJobAfter(5)).toMatchObject([{ to: member.email }]);
});

it('waits 10 minutes between two mails to one user', async () => {
  const { room, owner } = await createMentionFixture(server);
  server.clock.advanceTime(MINUTE_MS);
  await sendTestMessage(owner, room, '@all lunch');
  await runMailJobAfter(9);

  expect(await runMailJobAfter(1)).toHaveLength(0);
  expect(await runMailJobAfter(9)).toHaveLength(1);
});

it('mails nothing that was read in time', async () => {
  const { room, member, message } = await createMentionFixture(server);

  await member.put(`/rooms/${room.id}/read-marker`, { sequence: message.sequence });

  expect(await runMailJobAfter(10)).toEqual([]);
});

it('mails neither ordinary messages nor thread replies', async () => {
  const { room, owner, member } = await createRoomFixture(server);

  await sendTestReply(member, await sendTestMessage(owner, room));

  expect(await runMailJobAfter(10)).toEqual([]);
});

it('mails nothing to a user who turned mail off', async () => {
  const { member } = await createMentionFixture(server);

  await savePreferences(member, { mailEnabled: false });

  expect(await runMailJobAfter(10)).toEqual([]);
});

it('mails nothing to a deactivated user', async () => {
  const { member } = await createMentionFixture(server);
  const admin = await createAdmin(server);

  await admin.patch(`/users/${member.id}`, { active: false });

  expect(await runMailJobAfter(10)).toEqual([]);
});

it('postpones the mail until quiet hours end', async () => {
  server.clock.setTime(new Date('2020-01-15T07:00:00Z'));
  const { member } = await createMentionFixture(server);
  await savePreferences(member, { quietHours: { start: '22:00', end: '08:00', timeZone: 'UTC' } });

  expect(await runMailJobAfter(59)).toHaveLength(0);
  expect(await runMailJobAfter(1)).toHaveLength(1);
});

it('sends the mail on a later run when the mail server fails', async () => {
  await createMentionFixture(server);
  vi.spyOn(server.context.logger, 'error').mockReturnValueOnce();
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));

  expect(await runMailJobAfter(10)).toHaveLength(0);
  expect(await runMailJobAfter(1)).toHaveLength(1);
});

it('names no sender, room or text by default', async () => {
  await createMentionFixture(server);

  const [{ subject, text, html }] = await runMailJobAfter(10);

  expect(`${subject}${text}${html}`).not.toMatch(/Maya|design|icons/);
});

it('lists everything due in one mail, as text, when pushPreviews is on', async () => {
  const { room, owner } = await createMentionFixture(server);
  await sendTestMessage(owner, room, '@all <script>');
  await updateWorkspace(server.context, owner, { pushPreviews: true });

  const [{ html }] = await runMailJobAfter(10);

  expect(html).toContain('Maya Lind in # design: @Jonas Weber check the icons');
  expect(html).toContain('@all &lt;script&gt;');
});
