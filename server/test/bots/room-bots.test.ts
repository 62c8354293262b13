import { describe, expect, it, vi } from 'vitest';

import { triggerBots } from '../../src/modules/bots/trigger-bots.js';
import { changeRoom } from '../../src/modules/rooms/change-room.js';
import { createBotFixture, createTestBot, ECHO_BOT } from '../support/bots.js';
import type { TestClient } from '../support/client.js';
import { fetchNotifications } from '../support/notifications.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

/** Creates a bot that is in no room, and a room in which its admin is an ordinary member. */
async function createUnattachedBotFixture(type: 'channel' | 'group' | 'direct') {
  const admin = await createAdmin(server, { displayName: 'Ada Byron' });
  const name = type === 'direct' ? undefined : 'Design';
  const fixture = await createRoomFixture(server, { type, name, memberIds: [admin.id] });
  const bot = await createTestBot(admin, []);
  return { ...fixture, admin, bot, roomBotPath: `/rooms/${fixture.room.id}/bots/${bot.id}` };
}

async function fetchRoomBots(client: TestClient, room: { id: string }) {
  return (await client.get(`/rooms/${room.id}/bots`)).json().items;
}

it.each([
  ['channel', 'owner', 204],
  ['channel', 'admin', 204],
  ['channel', 'member', 403],
  ['group', 'owner', 204],
  ['group', 'admin', 403],
  ['direct', 'owner', 403],
] as const)('answers adding a bot to a %s as its %s with %i', async (type, callerName, statusCode) => {
  const fixture = await createUnattachedBotFixture(type);

  expect((await fixture[callerName].put(fixture.roomBotPath)).statusCode).toBe(statusCode);
});

it('shows a member the bots of the room and their commands', async () => {
  const { member, room } = await createBotFixture(server);

  expect(await fetchRoomBots(member, room)).toMatchObject([{ name: 'Echo', command: 'echo', isAttached: true }]);
});

it('runs no query for a message once the last bot has left the room', async () => {
  const { admin, room, bot, sendAndRunJobs } = await createBotFixture(server);
  await admin.delete(`/rooms/${room.id}/bots/${bot.id}`);
  const message = await sendAndRunJobs('/echo x');
  const readDatabaseProperty = vi.fn();

  await changeRoom(server.context, room.id, (transaction) => {
    const database = new Proxy(transaction.database, { get: readDatabaseProperty });
    const event = { type: 'message.created', roomId: room.id, sequence: message.sequence, data: message } as const;
    return triggerBots({ ...transaction, database }, event);
  });

  expect(readDatabaseProperty).not.toHaveBeenCalled();
});

describe('editing a bot', () => {
  const NEW_ACTIONS = { actions: [{ kind: 'postMessage', text: 'Changed' }] };

  async function editAttachedBot(type: 'channel' | 'group', changes: object) {
    const fixture = await createUnattachedBotFixture(type);
    await fixture.owner.put(fixture.roomBotPath);
    await fixture.admin.patch(`/bots/${fixture.bot.id}`, changes);
    const [{ isAttached }] = await fetchRoomBots(fixture.owner, fixture.room);
    return { ...fixture, isAttached };
  }

  it.each([NEW_ACTIONS, { trigger: { kind: 'messageMatched', pattern: '(.*)' } }])(
    'removes it from a private room of another owner after the change %j',
    async (changes) => {
      expect((await editAttachedBot('group', changes)).isAttached).toBe(false);
    },
  );

  it('tells the owners of a room that it is removed from', async () => {
    const { owner } = await editAttachedBot('group', NEW_ACTIONS);

    expect(await fetchNotifications(owner)).toMatchObject([{ title: 'Echo was removed from Design' }]);
  });

  it('keeps it in a private room if only its name changes', async () => {
    expect((await editAttachedBot('group', { ...ECHO_BOT, name: 'Renamed' })).isAttached).toBe(true);
  });

  it('keeps it in a channel', async () => {
    expect((await editAttachedBot('channel', NEW_ACTIONS)).isAttached).toBe(true);
  });

  it('keeps it in a private room that the editor owns', async () => {
    const { admin, room, bot } = await createBotFixture(server);

    const response = await admin.patch(`/bots/${bot.id}`, NEW_ACTIONS);

    expect(response.json().roomIds).toEqual([room.id]);
  });
});
