import { describe, expect, it } from 'vitest';

import { fetchMessagePage, sendTestMessage } from '../support/messages.js';
import { createRoomFixture, fetchRoomEntry } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('sending a message', () => {
  it('stores the text as typed together with its parsed forms', async () => {
    const { room, owner, member } = await createRoomFixture(server);

    const message = await sendTestMessage(owner, room, 'The **flow** is ready');

    expect(message).toMatchObject({
      senderId: owner.id,
      senderKind: 'user',
      text: 'The **flow** is ready',
      plainText: 'The flow is ready',
    });
    expect((await fetchMessagePage(member, room)).items).toEqual([message]);
  });

  it('gives concurrent messages consecutive sequences', async () => {
    const { room, owner } = await createRoomFixture(server);

    const messages = await Promise.all(Array.from({ length: 5 }, () => sendTestMessage(owner, room)));

    expect(messages.map((message) => message.sequence).sort()).toEqual([1, 2, 3, 4, 5]);
  });

  it('counts the length limit in code points', async () => {
    const { room, owner } = await createRoomFixture(server);
    const text = '😀'.repeat(10_000);

    expect((await sendTestMessage(owner, room, text)).text).toBe(text);
  });

  it('accepts text with a NUL and a lone surrogate', async () => {
    const { room, owner } = await createRoomFixture(server);

    expect((await sendTestMessage(owner, room, 'a\0b\uD800')).text).toBe('ab\uFFFD');
  });

  it.each([
    ['an empty text', { text: ' \n ' }, 'text'],
    ['a text of 10,001 characters', { text: 'a'.repeat(10_001) }, 'text'],
    ['a missing clientTempId', { clientTempId: undefined }, 'clientTempId'],
    ['a malformed threadParentId', { threadParentId: '7' }, 'threadParentId'],
  ])('names the field for %s', async (_description, fields, field) => {
    const { room, owner } = await createRoomFixture(server);

    const response = await owner.post(`/rooms/${room.id}/messages`, { clientTempId: 'a', text: 'Hello', ...fields });

    expect(response.json()).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it('requires joining a channel first', async () => {
    const { room, outsider } = await createRoomFixture(server, { type: 'channel' });

    const response = await outsider.post(`/rooms/${room.id}/messages`, { clientTempId: 'a', text: 'Hello' });

    expect(response.statusCode).toBe(403);
  });
});

describe('repeating a clientTempId', () => {
  const body = { clientTempId: 'temp-1', text: 'Hello' };

  it('posts one message for four concurrent requests', async () => {
    const { room, owner } = await createRoomFixture(server);

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => owner.post(`/rooms/${room.id}/messages`, body)),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 200, 200, 201]);
    expect((await fetchMessagePage(owner, room)).items).toEqual([responses[0].json()]);
  });

  it('leaves no gap in the sequence', async () => {
    const { room, owner } = await createRoomFixture(server);
    await owner.post(`/rooms/${room.id}/messages`, body);

    await owner.post(`/rooms/${room.id}/messages`, body);

    expect((await fetchRoomEntry(owner, room)).lastSequence).toBe(1);
  });

  it('does not restore a deleted message', async () => {
    const { room, owner } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room, body.text, body);
    await owner.delete(`/messages/${message.id}`);

    const response = await owner.post(`/rooms/${room.id}/messages`, body);

    expect(response.json()).toMatchObject({ id: message.id, text: '', deletedAt: expect.any(String) });
  });

  it('returns the original after the room was archived', async () => {
    const { room, owner } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room, body.text, body);
    await owner.patch(`/rooms/${room.id}`, { archived: true });

    const response = await owner.post(`/rooms/${room.id}/messages`, body);

    expect(response.json()).toEqual(message);
  });

  it("does not collide with another sender's", async () => {
    const { room, owner, member } = await createRoomFixture(server);
    await owner.post(`/rooms/${room.id}/messages`, body);

    const response = await member.post(`/rooms/${room.id}/messages`, body);

    expect(response.statusCode).toBe(201);
  });
});
