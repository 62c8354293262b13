import { describe, expect, it } from 'vitest';

import { messages } from '../../src/db/schema/messages.js';
import { fetchNoticeTexts, sendTestMessage, sendTestReply } from '../support/messages.js';
import { createRoomFixture, createTestRoom, fetchRoomEntry } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = useTestServer();

describe('editing a room', () => {
  it('shows the change to its members live', async () => {
    const { room, owner, member } = await createRoomFixture(server, { topic: 'Spring launch' });
    const socket = await connectSocket(server, member);

    await owner.patch(`/rooms/${room.id}`, { name: 'Launch' });

    expect((await socket.waitForEvent('room.updated')).data).toMatchObject({ name: 'Launch', topic: 'Spring launch' });
  });

  it('clears the topic when it is blank', async () => {
    const { room, owner } = await createRoomFixture(server, { topic: 'Spring launch' });

    const response = await owner.patch(`/rooms/${room.id}`, { topic: ' ' });

    expect(response.json().topic).toBeNull();
  });

  it("refuses another channel's name", async () => {
    const { room, owner } = await createRoomFixture(server, { type: 'channel' });
    await createTestRoom(server, owner, { type: 'channel', name: 'design' });

    const response = await owner.patch(`/rooms/${room.id}`, { name: 'Design' });

    expect(response.json()).toMatchObject({ status: 409, code: 'channel_name_taken' });
  });

  it('is refused to an ordinary member', async () => {
    const { room, member } = await createRoomFixture(server);

    expect((await member.patch(`/rooms/${room.id}`, { name: 'Mine' })).statusCode).toBe(403);
  });
});

describe("a room's retention", () => {
  it.each([
    [{ retentionDays: null }, { inheritsRetention: false, retentionDays: null }],
    [{ inheritsRetention: true }, { inheritsRetention: true, retentionDays: null }],
    [{ topic: 'Unrelated' }, { inheritsRetention: false, retentionDays: 90 }],
  ])('changes from 90 days with %o to %o', async (body, expectedRetention) => {
    const { room, owner } = await createRoomFixture(server);
    await owner.patch(`/rooms/${room.id}`, { retentionDays: 90 });

    const response = await owner.patch(`/rooms/${room.id}`, body);

    expect(response.json()).toMatchObject(expectedRetention);
  });

  it('is announced in a notice', async () => {
    const { room, owner } = await createRoomFixture(server);

    await owner.patch(`/rooms/${room.id}`, { retentionDays: 90 });

    expect(await fetchNoticeTexts(owner, room)).toEqual(['Maya Lind set messages to be kept for 90 days']);
  });
});

describe('muting a room', () => {
  it('affects only the caller', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await member.put(`/rooms/${room.id}/preferences`, { muted: true });

    expect((await fetchRoomEntry(member, room)).muted).toBe(true);
    expect((await fetchRoomEntry(owner, room)).muted).toBe(false);
  });
});

describe('an archived room', () => {
  async function createArchivedRoomFixture() {
    const { room, owner } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room);
    await owner.patch(`/rooms/${room.id}`, { archived: true });
    return { room, owner, message };
  }

  it('is read-only', async () => {
    const { room, owner, message } = await createArchivedRoomFixture();

    const responses = [
      await owner.post(`/rooms/${room.id}/messages`, { clientTempId: 'a', text: 'Hello' }),
      await owner.patch(`/messages/${message.id}`, { text: 'Edited' }),
      await owner.delete(`/messages/${message.id}`),
      await owner.put(`/messages/${message.id}/reactions/👍`),
      await owner.patch(`/rooms/${room.id}`, { name: 'Renamed' }),
    ];

    expect(new Set(responses.map((response) => response.json().code))).toEqual(new Set(['room_archived']));
  });

  it('stays readable', async () => {
    const { owner, message } = await createArchivedRoomFixture();

    expect((await owner.get(`/messages/${message.id}`)).json()).toEqual(message);
  });

  it('accepts messages again once restored', async () => {
    const { room, owner } = await createArchivedRoomFixture();

    await owner.patch(`/rooms/${room.id}`, { archived: false });

    expect((await sendTestMessage(owner, room, 'Back')).text).toBe('Back');
  });
});

describe('deleting a room', () => {
  it('removes it with its messages', async () => {
    const { room, owner } = await createRoomFixture(server);
    await sendTestReply(owner, await sendTestMessage(owner, room), '@all');

    await owner.delete(`/rooms/${room.id}`);

    expect((await owner.get(`/rooms/${room.id}`)).statusCode).toBe(404);
    expect(await server.database.$count(messages)).toBe(0);
  });

  it('is refused to an ordinary member', async () => {
    const { room, member } = await createRoomFixture(server);

    expect((await member.delete(`/rooms/${room.id}`)).statusCode).toBe(403);
  });
});
