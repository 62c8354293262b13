import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/lib/clock.js';
import { sendNumberedMessages, sendTestMessage, sendTestReply } from '../support/messages.js';
import { createRoomFixture, createTestRoom, fetchRoomEntry } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('the room list', () => {
  it('puts the most recently active room first', async () => {
    const { room: olderRoom, owner } = await createRoomFixture(server);
    server.clock.advanceTime(MINUTE_MS);
    const newerRoom = await createTestRoom(server, owner);
    server.clock.advanceTime(MINUTE_MS);

    await sendTestMessage(owner, olderRoom);

    expect((await owner.get('/rooms')).json().items).toMatchObject([
      { id: olderRoom.id },
      { id: newerRoom.id, lastMessage: null },
    ]);
  });

  it('previews the newest message that is not a reply, a notice or deleted', async () => {
    const { room, owner } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room, '**Shown**');
    await sendTestReply(owner, message);
    await owner.patch(`/rooms/${room.id}`, { name: 'Renamed' });
    await owner.delete(`/messages/${(await sendTestMessage(owner, room)).id}`);

    expect((await fetchRoomEntry(owner, room)).lastMessage).toMatchObject({ id: message.id, plainText: 'Shown' });
  });

  it('cuts a long preview between code points', async () => {
    const { room, owner } = await createRoomFixture(server);

    await sendTestMessage(owner, room, '😀'.repeat(300));

    expect((await fetchRoomEntry(owner, room)).lastMessage?.plainText).toBe('😀'.repeat(200));
  });
});

describe('unreadCount', () => {
  it("counts only other people's undeleted top-level messages", async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const countedMessage = await sendTestMessage(owner, room);
    await sendTestMessage(member, room);
    await sendTestReply(owner, countedMessage);
    await owner.patch(`/rooms/${room.id}`, { name: 'Renamed' });
    await owner.delete(`/messages/${(await sendTestMessage(owner, room)).id}`);

    expect((await fetchRoomEntry(member, room)).unreadCount).toBe(1);
  });

  it('stops at 100', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await sendNumberedMessages(owner, room, 101);

    expect((await fetchRoomEntry(member, room)).unreadCount).toBe(100);
  });
});

describe('the read marker', () => {
  it('leaves the later messages unread', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const [, second] = await sendNumberedMessages(owner, room, 3);

    await member.put(`/rooms/${room.id}/read-marker`, { sequence: second.sequence });

    expect((await fetchRoomEntry(member, room)).unreadCount).toBe(1);
  });

  it('ignores a late request for an earlier sequence', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const [first, second] = await sendNumberedMessages(owner, room, 2);
    await member.put(`/rooms/${room.id}/read-marker`, { sequence: second.sequence });

    const response = await member.put(`/rooms/${room.id}/read-marker`, { sequence: first.sequence });

    expect(response.json().sequence).toBe(second.sequence);
  });

  it('cannot cover messages that are not sent yet', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    await member.put(`/rooms/${room.id}/read-marker`, { sequence: Number.MAX_SAFE_INTEGER });

    await sendTestMessage(owner, room);

    expect((await fetchRoomEntry(member, room)).unreadCount).toBe(1);
  });

  it('moves back when a message is marked unread', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const [, second, third] = await sendNumberedMessages(owner, room, 3);
    await member.put(`/rooms/${room.id}/read-marker`, { sequence: third.sequence });

    await member.post(`/messages/${second.id}/mark-unread`);

    expect((await fetchRoomEntry(member, room)).unreadCount).toBe(2);
  });
});
