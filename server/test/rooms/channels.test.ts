import { describe, expect, it } from 'vitest';

import { fetchMessagePage, fetchNoticeTexts, sendTestMessage } from '../support/messages.js';
import { createRoomFixture, createTestRoom, fetchRoomEntry } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('the channel directory', () => {
  it("lists channels by name with the caller's membership, and no private room", async () => {
    const [creator, viewer] = [await createUser(server), await createUser(server)];
    await createTestRoom(server, creator, { type: 'channel', name: 'Research' });
    await createTestRoom(server, creator, { type: 'channel', name: 'design', memberIds: [viewer.id] });
    await createTestRoom(server, creator, { type: 'group', name: 'hiring', memberIds: [viewer.id] });

    const response = await viewer.get('/channels');

    expect(response.json().items).toMatchObject([
      { name: 'design', isMember: true, memberCount: 2 },
      { name: 'Research', isMember: false, memberCount: 1 },
    ]);
  });
});

describe('a user outside a channel', () => {
  it('reads its messages', async () => {
    const { room, owner, outsider } = await createRoomFixture(server, { type: 'channel' });
    const message = await sendTestMessage(owner, room);

    expect((await fetchMessagePage(outsider, room)).items).toEqual([message]);
  });

  it('joins it with nothing unread', async () => {
    const { room, owner, outsider } = await createRoomFixture(server, { type: 'channel' });
    await sendTestMessage(owner, room, `@${outsider.username}`);

    await outsider.put(`/rooms/${room.id}/members/${outsider.id}`);

    expect(await fetchRoomEntry(outsider, room)).toMatchObject({ role: 'member', unreadCount: 0, mentionCount: 0 });
  });

  it('causes one notice by joining twice', async () => {
    const { room, outsider } = await createRoomFixture(server, { type: 'channel' });

    await outsider.put(`/rooms/${room.id}/members/${outsider.id}`);
    await outsider.put(`/rooms/${room.id}/members/${outsider.id}`);

    expect(await fetchNoticeTexts(outsider, room)).toEqual(['Priya Nair joined']);
  });

  it('cannot join as an owner', async () => {
    const { room, outsider } = await createRoomFixture(server, { type: 'channel' });

    const response = await outsider.put(`/rooms/${room.id}/members/${outsider.id}`, { role: 'owner' });

    expect(response.statusCode).toBe(403);
  });

  it('cannot join it once it is archived', async () => {
    const { room, owner, outsider } = await createRoomFixture(server, { type: 'channel' });
    await owner.patch(`/rooms/${room.id}`, { archived: true });

    const response = await outsider.put(`/rooms/${room.id}/members/${outsider.id}`);

    expect(response.json()).toMatchObject({ status: 409, code: 'room_archived' });
  });
});
