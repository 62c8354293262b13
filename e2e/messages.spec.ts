import type { Page, Route } from '@playwright/test';

import { createConversation, sendNumberedMessages } from '../test/fixtures/conversations';
import { sendMessage } from '../test/fixtures/messages';
import { getRoomByName } from '../test/fixtures/rooms';
import type { TestServer } from '../test/test-server';
import { longPress } from './support/device';
import { expect, test } from './support/test';

function getNote(page: Page, number: number) {
  return page.getByText(`note ${number}`, { exact: true });
}

function scrollFeed(page: Page, distance: number) {
  return page.getByTestId('message-feed').evaluate((feed, top) => feed.scrollBy({ top }), distance);
}

async function scrollToNote(page: Page, number: number, stepDistance: number) {
  await expect(async () => {
    await scrollFeed(page, stepDistance);
    expect(await getNote(page, number).count()).toBe(1);
  }).toPass({ intervals: [300] });
  await getNote(page, number).scrollIntoViewIfNeeded();
  await expect(getNote(page, number)).toBeInViewport();
}

/** Creates a room of 150 messages, of which Ada has read the first 70. */
async function createPartlyReadRoom(server: TestServer) {
  const { ada, ben, room, route } = await createConversation(server);
  const messages = await sendNumberedMessages(ben, room, 150);
  await ada.api.put(`/rooms/${room.id}/read-marker`, { sequence: messages[69]?.sequence });
  return { ada, route, getUnreadCount: async () => (await getRoomByName(ada, 'design')).unreadCount };
}

test('Acceptance check 3: Real-time message', async ({ server, openApp }) => {
  const { ada, ben, route } = await createConversation(server);
  const adaPage = await openApp({ user: ada, route });
  const benPage = await openApp({ user: ben });
  await expect(benPage.getByRole('button', { name: 'design' })).toBeVisible();

  await adaPage.getByLabel('Message #design').fill('hi @ben');
  await adaPage.getByRole('button', { name: 'Send' }).tap();

  await benPage.getByRole('button', { name: /design.*1 mention/ }).tap();
  await expect(benPage.getByTestId('message-feed').getByText('hi @Ben Okri')).toBeInViewport();
});

test('Acceptance check 5: Thread and reaction', async ({ server, openApp }) => {
  const { ada, ben, room, route } = await createConversation(server);
  await sendMessage(ben, room, 'Ready for review');
  const page = await openApp({ user: ada, route });
  const message = page.getByTestId('message-feed').getByText('Ready for review');

  await longPress(message);
  await page.getByRole('button', { name: 'Reply in thread' }).tap();
  await page.getByRole('textbox', { name: 'Reply in thread' }).fill('On it');
  await page.getByRole('button', { name: 'Send' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: '1 reply' })).toBeVisible();

  await longPress(message);
  await page.getByRole('button', { name: 'React with 👍' }).tap();
  const reaction = page.getByRole('button', { name: '👍 1 reaction' });
  await reaction.tap();
  await expect(reaction).toBeHidden();
});

test('a link opens a message 5,000 back, highlighted, and the feed pages both ways', async ({ server, openApp }) => {
  test.slow();
  const { ada, room } = await createConversation(server);
  const messages = await sendNumberedMessages(ada, room, 5100);
  const page = await openApp({ user: ada, route: `/messages/${messages[99]?.id}` });

  await expect(page.getByTestId('highlighted-message')).toHaveText('note 100');
  await expect(getNote(page, 100)).toBeInViewport();
  await scrollToNote(page, 50, -400);
  await scrollToNote(page, 190, 400);

  await page.getByRole('button', { name: 'Jump to latest' }).tap();
  await expect(getNote(page, 5100)).toBeInViewport();
});

test('loading an older page does not move the messages on screen', async ({ server, openApp }) => {
  const { ada, room, route } = await createConversation(server);
  await sendNumberedMessages(ada, room, 150);
  const page = await openApp({ user: ada, route });
  await expect(getNote(page, 150)).toBeInViewport();
  const heldRequest = new Promise<Route>((resolve) => void page.route(/cursor=before/, resolve, { times: 1 }));
  await scrollToNote(page, 102, -400);
  const expectedBox = await getNote(page, 105).boundingBox();

  await (await heldRequest).continue();

  await expect(getNote(page, 100)).toBeAttached();
  await expect.poll(() => getNote(page, 105).boundingBox()).toEqual(expectedBox);
});

test('a room opens at its first unread message and marks only what was seen as read', async ({ server, openApp }) => {
  const { ada, route, getUnreadCount } = await createPartlyReadRoom(server);
  const page = await openApp({ user: ada, route });

  await expect(page.getByText('New', { exact: true })).toBeInViewport();
  await expect(getNote(page, 71)).toBeInViewport();
  await expect.poll(getUnreadCount).toBeLessThan(80);
  expect(await getUnreadCount()).toBeGreaterThan(60);
});

test('jumping to the latest message marks the room as read', async ({ server, openApp }) => {
  const { ada, route, getUnreadCount } = await createPartlyReadRoom(server);
  const page = await openApp({ user: ada, route });
  await expect(getNote(page, 71)).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).tap();

  await expect.poll(getUnreadCount).toBe(0);
});

test('the feed follows new messages only while it is at the end', async ({ server, openApp }) => {
  const { ada, ben, room, route } = await createConversation(server);
  await sendNumberedMessages(ada, room, 40);
  const page = await openApp({ user: ada, route });
  await expect(getNote(page, 40)).toBeInViewport();

  await sendMessage(ben, room, `${'line\n'.repeat(12)}\nnote 41`);
  await expect(getNote(page, 41)).toBeInViewport({ ratio: 1 });

  await scrollToNote(page, 10, -400);
  await sendMessage(ben, room, 'note 42');
  await expect(page.getByRole('img', { name: /unread below/ })).toBeVisible();
  await expect(getNote(page, 10)).toBeInViewport();
});
