import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../src/lib/clock.js';
import { MAX_RARE_MATCH_COUNT } from '../../src/modules/search/rare-terms.js';
import type { TestClient } from '../support/client.js';
import { sendTestMessage, sendTestReply } from '../support/messages.js';
import { createRoomFixture, createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

async function searchTexts(client: TestClient, query: string, filters?: Record<string, string>) {
  const response = await client.get('/search/messages', { query, ...filters });
  return response.json().items.map((result) => result.text);
}

async function sendMessageAt(timestamp: string | number, ...parameters: Parameters<typeof sendTestMessage>) {
  server.clock.setTime(new Date(timestamp));
  return sendTestMessage(...parameters);
}

describe('results', () => {
  it('returns the message with a snippet of its plain text', async () => {
    const { room, owner } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room, 'The **crème** brûlée');

    const response = await owner.get('/search/messages', { query: 'creme' });

    expect(response.json()).toEqual({
      items: [{ ...message, snippet: 'The crème brûlée', highlights: [{ start: 4, end: 9 }] }],
      nextCursor: null,
    });
  });

  it('finds a word inside Chinese text', async () => {
    const { room, owner } = await createRoomFixture(server);
    await sendTestMessage(owner, room, '明天下午讨论预算问题');

    expect(await searchTexts(owner, '预算')).toEqual(['明天下午讨论预算问题']);
  });

  it('finds a reply', async () => {
    const { room, owner } = await createRoomFixture(server);
    await sendTestReply(owner, await sendTestMessage(owner, room), 'budget');

    expect(await searchTexts(owner, 'budget')).toEqual(['budget']);
  });

  it('finds an edited message by its new text only', async () => {
    const { room, owner } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room, 'red');

    await owner.patch(`/messages/${message.id}`, { text: 'blue' });

    expect(await searchTexts(owner, 'red')).toEqual([]);
    expect(await searchTexts(owner, 'blue')).toEqual(['blue']);
  });

  it('leaves out a deleted message', async () => {
    const { room, owner } = await createRoomFixture(server);
    const message = await sendTestMessage(owner, room, 'budget');

    await owner.delete(`/messages/${message.id}`);

    expect(await searchTexts(owner, 'budget')).toEqual([]);
  });

  it('leaves out notices', async () => {
    const { room, outsider } = await createRoomFixture(server, { type: 'channel' });
    await outsider.put(`/rooms/${room.id}/members/${outsider.id}`, {});
    await sendTestMessage(outsider, room, 'I joined');

    expect(await searchTexts(outsider, 'joined')).toEqual(['I joined']);
  });

  it('returns nothing for a query of punctuation', async () => {
    const { room, owner } = await createRoomFixture(server);
    await sendTestMessage(owner, room, 'Really?!');

    expect(await searchTexts(owner, '?!')).toEqual([]);
  });

  it('returns 400 for a query over 200 characters', async () => {
    const { owner } = await createRoomFixture(server);

    expect((await owner.get('/search/messages', { query: 'a'.repeat(201) })).statusCode).toBe(400);
  });

  it('requires both a word and a one-letter prefix', async () => {
    const { room, owner } = await createRoomFixture(server);
    for (const text of ['budget review', 'budget plan', 'design review']) await sendTestMessage(owner, room, text);

    expect(await searchTexts(owner, 'budget r')).toEqual(['budget review']);
  });

  it('requires a common word that it leaves out of the index lookup', async () => {
    const { room, owner } = await createRoomFixture(server);
    for (let index = 0; index <= MAX_RARE_MATCH_COUNT; index++)
      await sendMessageAt('2020-01-01', owner, room, 'the plan');
    for (const text of ['the budget', 'a budget']) await sendMessageAt('2020-01-08', owner, room, text);

    expect(await searchTexts(owner, 'the budget')).toEqual(['the budget']);
  });

  it.each([
    ['within one millisecond', 0],
    ['across weeks', 2 * DAY_MS],
  ])('pages newest first through matches %s', async (_description, intervalMs) => {
    const { room, owner } = await createRoomFixture(server);
    const texts = Array.from({ length: 45 }, (_, index) => `budget ${index}`);
    for (const [index, text] of texts.entries())
      await sendMessageAt(Date.UTC(2020, 0) + index * intervalMs, owner, room, text);

    const { items, nextCursor } = (await owner.get('/search/messages', { query: 'budget' })).json();
    const secondPageTexts = await searchTexts(owner, 'budget', { cursor: nextCursor });

    expect([...items.map((result) => result.text), ...secondPageTexts]).toEqual(texts.toReversed());
  });
});

describe('visibility', () => {
  it('finds a message in a channel that the user has not joined', async () => {
    const { room, owner, outsider } = await createRoomFixture(server, { type: 'channel' });
    await sendTestMessage(owner, room, 'budget');

    expect(await searchTexts(outsider, 'budget')).toEqual(['budget']);
  });

  it('finds a message in an archived room', async () => {
    const { room, owner } = await createRoomFixture(server);
    await sendTestMessage(owner, room, 'budget');
    await owner.patch(`/rooms/${room.id}`, { archived: true });

    expect(await searchTexts(owner, 'budget')).toEqual(['budget']);
  });

  it('returns nothing to an outsider who names the private room', async () => {
    const { room, owner, outsider } = await createRoomFixture(server);
    await sendTestMessage(owner, room, 'budget');

    expect(await searchTexts(outsider, 'budget', { roomId: room.id })).toEqual([]);
  });

  it('hides a private room from a user who sees too many rooms for an index lookup', async () => {
    const { room, owner, outsider } = await createRoomFixture(server);
    await sendTestMessage(owner, room, 'budget');
    for (let index = 0; index < 40; index++) await createTestRoom(server, owner, { type: 'channel' });

    expect(await searchTexts(owner, 'budget')).toEqual(['budget']);
    expect(await searchTexts(outsider, 'budget')).toEqual([]);
  });
});

describe('filters', () => {
  it('limits results to one room', async () => {
    const { room, owner } = await createRoomFixture(server);
    await sendTestMessage(owner, room, 'budget here');
    await sendTestMessage(owner, await createTestRoom(server, owner), 'budget elsewhere');

    expect(await searchTexts(owner, 'budget', { roomId: room.id })).toEqual(['budget here']);
  });

  it('limits results to one sender', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    await sendTestMessage(owner, room, 'budget from the owner');
    await sendTestMessage(member, room, 'budget from the member');

    expect(await searchTexts(owner, 'budget', { senderId: member.id })).toEqual(['budget from the member']);
  });

  it('includes createdAfter and excludes createdBefore', async () => {
    const { room, owner } = await createRoomFixture(server);
    for (const date of ['2020-03-09', '2020-03-10', '2020-03-11'])
      await sendMessageAt(date, owner, room, `budget ${date}`);

    const texts = await searchTexts(owner, 'budget', {
      createdAfter: '2020-03-10',
      createdBefore: '2020-03-11T01:00:00+01:00',
    });

    expect(texts).toEqual(['budget 2020-03-10']);
  });

  it('returns nothing when the period ends before it starts', async () => {
    const { room, owner } = await createRoomFixture(server);
    await sendMessageAt('2020-06-01', owner, room, 'budget');

    expect(await searchTexts(owner, 'budget', { createdAfter: '2021-01-01', createdBefore: '2020-01-01' })).toEqual([]);
  });
});
