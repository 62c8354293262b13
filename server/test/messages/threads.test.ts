import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../src/lib/clock.js';
import { createMessageFixture, fetchMessage, fetchMessagePage, sendTestReply } from '../support/messages.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = useTestServer();

describe('a reply', () => {
  it("stays out of the room's feed", async () => {
    const { room, owner, message } = await createMessageFixture(server);

    await sendTestReply(owner, message);

    expect((await fetchMessagePage(owner, room)).items).toMatchObject([{ id: message.id }]);
  });

  it("updates its parent's summary", async () => {
    const { owner, member, message } = await createMessageFixture(server);
    await sendTestReply(owner, message);
    await sendTestReply(member, message);
    server.clock.advanceTime(MINUTE_MS);

    const lastReply = await sendTestReply(owner, message);

    expect(await fetchMessage(owner, message)).toMatchObject({
      replyCount: 3,
      replierIds: [owner.id, member.id],
      lastReplyAt: lastReply.createdAt,
    });
  });

  it('publishes its parent with a higher updatedSequence', async () => {
    const { owner, member, message } = await createMessageFixture(server);
    const socket = await connectSocket(server, member);

    const reply = await sendTestReply(owner, message);

    expect((await socket.waitForEvent('message.updated')).data).toMatchObject({
      id: message.id,
      updatedSequence: reply.sequence + 1,
    });
  });

  it("leaves its parent's summary when deleted", async () => {
    const { owner, message } = await createMessageFixture(server);
    const reply = await sendTestReply(owner, message);

    await owner.delete(`/messages/${reply.id}`);

    expect(await fetchMessage(owner, message)).toMatchObject({ replyCount: 0, replierIds: [], lastReplyAt: null });
  });

  it('stays readable when its parent is deleted', async () => {
    const { owner, message } = await createMessageFixture(server);
    const reply = await sendTestReply(owner, message);

    await owner.delete(`/messages/${message.id}`);

    expect((await owner.get(`/messages/${message.id}/replies`)).json().items).toEqual([reply]);
  });

  it('cannot have replies of its own', async () => {
    const { room, owner, message } = await createMessageFixture(server);
    const reply = await sendTestReply(owner, message);

    const response = await owner.post(`/rooms/${room.id}/messages`, {
      clientTempId: 'a',
      text: 'Hello',
      threadParentId: reply.id,
    });

    expect(response.json()).toMatchObject({ status: 400, code: 'invalid_thread_parent' });
  });

  it('cannot have a parent in another room', async () => {
    const { outsider, message } = await createMessageFixture(server);
    const otherRoom = await createTestRoom(server, outsider);

    const response = await outsider.post(`/rooms/${otherRoom.id}/messages`, {
      clientTempId: 'a',
      text: 'Hello',
      threadParentId: message.id,
    });

    expect(response.json()).toMatchObject({ status: 400, code: 'invalid_thread_parent' });
  });
});
