import { describe, expect, it } from 'vitest';

import { isQuietTime } from '../../src/modules/notifications/preferences.js';
import { updateWorkspace } from '../../src/modules/workspace/update-workspace.js';
import { sendTestMessage } from '../support/messages.js';
import {
  createDirectRoomFixture,
  createMentionFixture,
  fetchAlerts,
  savePreferences,
} from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();
const NIGHT_IN_BERLIN = { start: '22:00', end: '08:00', timeZone: 'Europe/Berlin' };

describe('alerts', () => {
  it.each([
    ['all', ['message', 'mention']],
    ['mentions', ['mention']],
    ['none', []],
  ] as const)('at the level %s lists %j', async (level, expectedKinds) => {
    const { room, owner, member } = await createMentionFixture(server);
    server.clock.advanceTime(1);
    await sendTestMessage(owner, room);

    await savePreferences(member, { level });

    expect(await fetchAlerts(member)).toMatchObject({ items: expectedKinds.map((kind) => ({ kind })), unreadCount: 1 });
  });

  it("lists a direct room's latest unread message", async () => {
    const { room, owner, member } = await createDirectRoomFixture(server);
    await sendTestMessage(owner, room);
    const latestMessage = await sendTestMessage(owner, room);

    expect((await fetchAlerts(member)).items).toMatchObject([{ kind: 'message', messageId: latestMessage.id }]);
    expect((await fetchAlerts(owner)).items).toEqual([]);
  });

  it('lists a direct message with a mention once', async () => {
    const { room, owner, member } = await createDirectRoomFixture(server);
    await sendTestMessage(owner, room, `@${member.username}`);

    expect((await fetchAlerts(member)).items).toMatchObject([{ kind: 'mention' }]);
  });

  it('leaves out a message that was read', async () => {
    const { room, owner, member } = await createDirectRoomFixture(server);
    const { sequence } = await sendTestMessage(owner, room);

    await member.put(`/rooms/${room.id}/read-marker`, { sequence });

    expect((await fetchAlerts(member)).items).toEqual([]);
  });

  it('leaves out a muted room', async () => {
    const { room, owner, member } = await createDirectRoomFixture(server);
    await member.put(`/rooms/${room.id}/preferences`, { muted: true });

    await sendTestMessage(owner, room);

    expect((await fetchAlerts(member)).items).toEqual([]);
  });

  it('names no sender, room or text by default', async () => {
    const { member } = await createMentionFixture(server);

    expect((await fetchAlerts(member)).items).toMatchObject([{ title: 'Roomstead', body: 'Someone mentioned you' }]);
  });

  it('names the sender, room and text when pushPreviews is on', async () => {
    const { owner, member } = await createMentionFixture(server);

    await updateWorkspace(server.context, owner, { pushPreviews: true });

    expect((await fetchAlerts(member)).items).toMatchObject([
      { title: 'Maya Lind in # design', body: '@Jonas Weber check the icons' },
    ]);
  });

  it('reports quiet hours', async () => {
    const user = await createUser(server);
    await savePreferences(user, { quietHours: NIGHT_IN_BERLIN });

    server.clock.setTime(new Date('2020-01-15T23:00:00+01:00'));

    expect(await fetchAlerts(user)).toMatchObject({ isQuietTime: true });
  });
});

describe('preferences', () => {
  it('keeps the fields that an update omits', async () => {
    const user = await createUser(server);
    await savePreferences(user, { quietHours: NIGHT_IN_BERLIN });

    const response = await savePreferences(user, { mailEnabled: false });

    expect(response.json()).toEqual({
      level: 'mentions',
      quietHours: NIGHT_IN_BERLIN,
      mailEnabled: false,
      isMailAvailable: true,
    });
  });

  it.each([
    ['timeZone', 'Mars/Olympus'],
    ['start', '24:00'],
    ['end', NIGHT_IN_BERLIN.start],
  ])('rejects quiet hours whose %s is %s', async (field, value) => {
    const user = await createUser(server);

    const response = await savePreferences(user, { quietHours: { ...NIGHT_IN_BERLIN, [field]: value } });

    expect(response.json()).toMatchObject({ status: 400, errors: [{ field: `quietHours.${field}` }] });
  });
});

describe('isQuietTime', () => {
  it.each([
    ['2027-01-15T20:59:00Z', false],
    ['2027-01-15T21:00:00Z', true],
    ['2027-01-15T23:30:00Z', true],
    ['2027-01-16T07:00:00Z', false],
    ['2027-07-15T20:00:00Z', true],
  ])('for a night in Berlin at %s is %s', (timestamp, expected) => {
    expect(isQuietTime(NIGHT_IN_BERLIN, new Date(timestamp))).toBe(expected);
  });

  it.each([
    ['2027-01-15T07:00:00Z', true],
    ['2027-01-15T12:30:00Z', false],
  ])('for a lunch hour in Kolkata at %s is %s', (timestamp, expected) => {
    expect(isQuietTime({ start: '12:00', end: '13:00', timeZone: 'Asia/Kolkata' }, new Date(timestamp))).toBe(expected);
  });
});
