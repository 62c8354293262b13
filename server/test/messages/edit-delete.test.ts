import { describe, expect, it } from 'vitest';

import { messages } from '../../src/db/schema/messages.js';
import { roomEvents } from '../../src/db/schema/rooms.js';
import { DAY_MS } from '../../src/lib/clock.js';
import { realtimeEventSchema } from '../../src/modules/events.js';
import { createMessageFixture, fetchMessage, fetchMessagePage } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = useTestServer();

describe('editing a message', () => {
  it('publishes the new text, marked as edited', async () => {
    const { owner, member, message } = await createMessageFixture(server);
    const socket = await connectSocket(server, owner);

    await member.patch(`/messages/${message.id}`, { text: '*Edited*' });

    expect((await socket.waitForEvent('message.updated')).data).toMatchObject({
      plainText: 'Edited',
      editedAt: expect.any(String),
    });
  });

  it.each([
    [DAY_MS, 200],
    [DAY_MS + 1, 409],
  ])('after %i ms is answered with %i', async (elapsedMs, expectedStatus) => {
    const { member, message } = await createMessageFixture(server);
    server.clock.advanceTime(elapsedMs);

    const response = await member.patch(`/messages/${message.id}`, { text: 'Edited' });

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('can be retried after the time limit', async () => {
    const { member, message } = await createMessageFixture(server);
    const firstResponse = await member.patch(`/messages/${message.id}`, { text: 'Edited' });
    server.clock.advanceTime(2 * DAY_MS);

    const response = await member.patch(`/messages/${message.id}`, { text: 'Edited' });

    expect(response.json()).toEqual(firstResponse.json());
  });

  it("is refused to anyone but its sender, including the room's owner", async () => {
    const { owner, message } = await createMessageFixture(server);

    expect((await owner.patch(`/messages/${message.id}`, { text: 'Edited' })).statusCode).toBe(403);
  });

  it('cannot restore a deleted one', async () => {
    const { member, message } = await createMessageFixture(server);
    await member.delete(`/messages/${message.id}`);

    const response = await member.patch(`/messages/${message.id}`, { text: 'Edited' });

    expect(response.json()).toMatchObject({ status: 409, code: 'message_deleted' });
  });
});

describe('deleting a message', () => {
  it('publishes a tombstone with no text, mention, reaction or pin', async () => {
    const { owner, member, message } = await createMessageFixture(server, '@all secret');
    await owner.put(`/messages/${message.id}/reactions/👍`);
    await owner.put(`/messages/${message.id}/pin`);
    const socket = await connectSocket(server, owner);

    await member.delete(`/messages/${message.id}`);

    expect((await socket.waitForEvent('message.deleted')).data).toMatchObject({
      text: '',
      plainText: '',
      body: { blocks: [] },
      mentionsAll: false,
      reactions: [],
      pinnedAt: null,
      deletedAt: expect.any(String),
    });
  });

  it('leaves no version of its text in the table or the event log', async () => {
    const { member, message } = await createMessageFixture(server, 'first secret');
    await member.patch(`/messages/${message.id}`, { text: 'second secret' });

    await member.delete(`/messages/${message.id}`);

    const rows = [await server.database.select().from(messages), await server.database.select().from(roomEvents)];
    expect(JSON.stringify(rows)).not.toContain('secret');
  });

  it('leaves a valid event in the log for a process that is behind', async () => {
    const { member, message } = await createMessageFixture(server);

    await member.delete(`/messages/${message.id}`);

    const [{ frame }] = await server.database.select().from(roomEvents).orderBy(roomEvents.sequence);
    expect(realtimeEventSchema.parse(JSON.parse(frame))).toMatchObject({
      type: 'message.created',
      data: { id: message.id, text: '' },
    });
  });

  it('changes nothing when repeated', async () => {
    const { member, message } = await createMessageFixture(server);
    await member.delete(`/messages/${message.id}`);
    const tombstone = await fetchMessage(member, message);

    const response = await member.delete(`/messages/${message.id}`);

    expect(response.statusCode).toBe(204);
    expect(await fetchMessage(member, message)).toEqual(tombstone);
  });

  it("is allowed to the room's owner", async () => {
    const { owner, message } = await createMessageFixture(server);

    expect((await owner.delete(`/messages/${message.id}`)).statusCode).toBe(204);
  });

  it('is refused to another ordinary member', async () => {
    const { room, owner, outsider, message } = await createMessageFixture(server);
    await owner.put(`/rooms/${room.id}/members/${outsider.id}`);

    expect((await outsider.delete(`/messages/${message.id}`)).statusCode).toBe(403);
  });
});

describe('a notice', () => {
  it('cannot be edited or deleted by the member who caused it', async () => {
    const { room, outsider } = await createRoomFixture(server, { type: 'channel' });
    await outsider.put(`/rooms/${room.id}/members/${outsider.id}`);
    const [notice] = (await fetchMessagePage(outsider, room)).items;

    const responses = [
      await outsider.patch(`/messages/${notice.id}`, { text: 'Forged' }),
      await outsider.delete(`/messages/${notice.id}`),
    ];

    expect(responses.map((response) => response.statusCode)).toEqual([403, 403]);
  });
});
