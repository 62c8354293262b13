import { describe, expect, it } from 'vitest';

import { createMessageFixture, sendNumberedMessages, sendTestMessage } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('a pinned message', () => {
  it('is listed for every member', async () => {
    const { room, owner, member, message } = await createMessageFixture(server);
    await sendTestMessage(owner, room);

    await member.put(`/messages/${message.id}/pin`);

    expect((await owner.get(`/rooms/${room.id}/pinned-messages`)).json().items).toMatchObject([
      { id: message.id, pinnedBy: member.id },
    ]);
  });

  it('leaves the list when unpinned', async () => {
    const { room, owner, member, message } = await createMessageFixture(server);
    await owner.put(`/messages/${message.id}/pin`);

    await member.delete(`/messages/${message.id}/pin`);

    expect((await owner.get(`/rooms/${room.id}/pinned-messages`)).json().items).toEqual([]);
  });
});

describe('saved messages', () => {
  it('belong to the user who saved them', async () => {
    const { owner, member, message } = await createMessageFixture(server);

    await owner.put(`/messages/${message.id}/saved`);

    expect((await owner.get('/me/saved-message-ids')).json().items).toEqual([message.id]);
    expect((await member.get('/me/saved-message-ids')).json().items).toEqual([]);
  });

  it('are paged with the most recently saved first', async () => {
    const { room, owner } = await createRoomFixture(server);
    const messages = await sendNumberedMessages(owner, room, 51);
    for (const message of messages.toReversed()) await owner.put(`/messages/${message.id}/saved`);

    const page = (await owner.get('/me/saved-messages')).json();
    const nextPage = (await owner.get('/me/saved-messages', { cursor: page.nextCursor })).json();

    expect([...page.items, ...nextPage.items]).toEqual(messages);
  });

  it('lose a message that is unsaved', async () => {
    const { owner, message } = await createMessageFixture(server);
    await owner.put(`/messages/${message.id}/saved`);

    await owner.delete(`/messages/${message.id}/saved`);

    expect((await owner.get('/me/saved-messages')).json().items).toEqual([]);
  });

  it.each([
    ['group', 0],
    ['channel', 1],
  ] as const)('of a %s that the user left number %i', async (type, expectedCount) => {
    const { room, member } = await createRoomFixture(server, { type });
    await member.put(`/messages/${(await sendTestMessage(member, room)).id}/saved`);

    await member.delete(`/rooms/${room.id}/members/${member.id}`);

    expect((await member.get('/me/saved-messages')).json().items).toHaveLength(expectedCount);
  });
});
