import { describe, expect, it } from 'vitest';

import { sendTestMessage, sendTestReply } from '../support/messages.js';
import { createRoomFixture, fetchRoomEntry } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('a mention', () => {
  it('resolves "Ask @kit.v." to kit.v and not to kit', async () => {
    const { room, owner } = await createRoomFixture(server);
    await createUser(server, { username: 'kit' });
    const expectedUser = await createUser(server, { username: 'kit.v' });

    expect((await sendTestMessage(owner, room, 'Ask @kit.v.')).mentions).toEqual([expectedUser.id]);
  });

  it('is ignored in inline code and in a code block', async () => {
    const { room, owner } = await createRoomFixture(server);
    await createUser(server, { username: 'kit' });

    expect((await sendTestMessage(owner, room, '`@kit`\n```\n@kit\n```')).mentions).toEqual([]);
  });

  it('badges the room for the mentioned member', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await sendTestMessage(owner, room, `hi @${member.username.toUpperCase()}`);

    expect(await fetchRoomEntry(member, room)).toMatchObject({ mentionCount: 1, threadMentionCount: 0 });
  });

  it('of @all badges the room for everyone but the sender', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    await sendTestMessage(owner, room, '@all lunch');

    expect((await fetchRoomEntry(member, room)).mentionCount).toBe(1);
    expect((await fetchRoomEntry(owner, room)).mentionCount).toBe(0);
  });

  it('is cleared by reading the room', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const { sequence } = await sendTestMessage(owner, room, `@${member.username}`);

    await member.put(`/rooms/${room.id}/read-marker`, { sequence });

    expect((await fetchRoomEntry(member, room)).mentionCount).toBe(0);
  });

  it.each([
    ['Hello', '@all', 1],
    ['@all', 'Hello', 0],
  ])('follows an edit from "%s" to "%s"', async (text, editedText, expectedCount) => {
    const { room, owner, member } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room, text);

    await owner.patch(`/messages/${message.id}`, { text: editedText });

    expect((await fetchRoomEntry(member, room)).mentionCount).toBe(expectedCount);
  });
});

describe('a mention in a thread', () => {
  async function createThreadMentionFixture() {
    const { room, owner, member } = await createRoomFixture(server);
    const reply = await sendTestReply(owner, await sendTestMessage(member, room), `@${member.username}`);
    const readThread = () =>
      member.put(`/rooms/${room.id}/read-marker`, { sequence: reply.sequence, threadParentId: reply.threadParentId });
    return { room, owner, member, reply, readThread };
  }

  it('is not cleared by reading the room', async () => {
    const { room, member, reply } = await createThreadMentionFixture();

    await member.put(`/rooms/${room.id}/read-marker`, { sequence: reply.sequence });

    expect(await fetchRoomEntry(member, room)).toMatchObject({ mentionCount: 1, threadMentionCount: 1 });
  });

  it('is cleared by reading the thread', async () => {
    const { room, member, readThread } = await createThreadMentionFixture();

    await readThread();

    expect((await fetchRoomEntry(member, room)).mentionCount).toBe(0);
  });

  it('returns when the reply is marked unread', async () => {
    const { room, member, reply, readThread } = await createThreadMentionFixture();
    await readThread();

    await member.post(`/messages/${reply.id}/mark-unread`);

    expect((await fetchRoomEntry(member, room)).mentionCount).toBe(1);
  });

  it('does not count after its user leaves and rejoins the room', async () => {
    const { room, owner, member } = await createThreadMentionFixture();
    await member.delete(`/rooms/${room.id}/members/${member.id}`);

    await owner.put(`/rooms/${room.id}/members/${member.id}`, {});

    expect(await fetchRoomEntry(member, room)).toMatchObject({ mentionCount: 0, threadMentionCount: 0 });
  });

  it('leaves no count when it is deleted unread', async () => {
    const { room, owner, member, reply } = await createThreadMentionFixture();

    await owner.delete(`/messages/${reply.id}`);

    expect(await fetchRoomEntry(member, room)).toMatchObject({ unreadCount: 0, mentionCount: 0 });
  });
});
