import { describe, expect, it } from 'vitest';

import type { MessagePage } from '../../src/modules/messages/schemas.js';
import { fetchMessagePage, sendNumberedMessages, sendTestMessage, sendTestReply } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

function listNumbers(...pages: MessagePage[]) {
  return pages.flatMap((page) => page.items.map((message) => Number(message.text)));
}

function createDescendingRange(first: number, last: number) {
  return Array.from({ length: first - last + 1 }, (_, index) => first - index);
}

async function createHistoryFixture(messageCount: number) {
  const { room, owner } = await createRoomFixture(server);
  const messages = await sendNumberedMessages(owner, room, messageCount);
  return { room, owner, messages, fetchPage: (query?: Record<string, string>) => fetchMessagePage(owner, room, query) };
}

describe("a room's messages", () => {
  it('start with the newest 50', async () => {
    const { fetchPage } = await createHistoryFixture(51);

    const page = await fetchPage();

    expect(listNumbers(page)).toEqual(createDescendingRange(51, 2));
    expect(page.previousCursor).toBeNull();
  });

  it('have no next page when there are exactly 50', async () => {
    const { fetchPage } = await createHistoryFixture(50);

    expect((await fetchPage()).nextCursor).toBeNull();
  });

  it('continue at the cursor although a message arrived in between', async () => {
    const { room, owner, fetchPage } = await createHistoryFixture(52);
    const { nextCursor } = await fetchPage();
    await sendTestMessage(owner, room);

    expect(listNumbers(await fetchPage({ cursor: String(nextCursor) }))).toEqual([2, 1]);
  });

  it('refuse a malformed cursor', async () => {
    const { fetchPage } = await createHistoryFixture(0);

    expect(await fetchPage({ cursor: 'before-1e99' })).toMatchObject({ status: 400, errors: [{ field: 'cursor' }] });
  });
});

describe('a page around a message', () => {
  it('has that message in the middle', async () => {
    const { messages, fetchPage } = await createHistoryFixture(60);

    const page = await fetchPage({ aroundMessageId: messages[29].id });

    expect(listNumbers(page)).toEqual(createDescendingRange(55, 6));
  });

  it('pages to both ends with no gap or overlap', async () => {
    const { messages, fetchPage } = await createHistoryFixture(60);
    const page = await fetchPage({ aroundMessageId: messages[29].id });

    const newerPage = await fetchPage({ cursor: String(page.previousCursor) });
    const olderPage = await fetchPage({ cursor: String(page.nextCursor) });

    expect(listNumbers(newerPage, page, olderPage)).toEqual(createDescendingRange(60, 1));
    expect([newerPage.previousCursor, olderPage.nextCursor]).toEqual([null, null]);
  });

  it("is centered on a reply's parent", async () => {
    const { owner, messages, fetchPage } = await createHistoryFixture(30);
    const reply = await sendTestReply(owner, messages[0]);

    expect(listNumbers(await fetchPage({ aroundMessageId: reply.id }))).toEqual(createDescendingRange(26, 1));
  });

  it('can be addressed by a read marker of 0', async () => {
    const { fetchPage } = await createHistoryFixture(30);

    expect(listNumbers(await fetchPage({ aroundSequence: '0' }))).toEqual(createDescendingRange(25, 1));
  });

  it('is 404 for a message of another room', async () => {
    const { fetchPage } = await createHistoryFixture(0);
    const { messages } = await createHistoryFixture(1);

    expect(await fetchPage({ aroundMessageId: messages[0].id })).toMatchObject({ status: 404 });
  });
});

describe("a thread's replies", () => {
  it('page like messages', async () => {
    const { room, owner, messages } = await createHistoryFixture(1);
    const repliesPath = `/messages/${messages[0].id}/replies`;
    await sendNumberedMessages(owner, room, 51, { threadParentId: messages[0].id });

    const page = (await owner.get(repliesPath)).json();
    const olderPage = (await owner.get(repliesPath, { cursor: page.nextCursor })).json();

    expect(listNumbers(page, olderPage)).toEqual(createDescendingRange(51, 1));
  });
});
