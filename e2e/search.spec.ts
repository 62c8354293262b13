import type { Page } from '@playwright/test';

import { sendMessage, sendMessages } from '../test/fixtures/messages';
import { createRoom } from '../test/fixtures/rooms';
import { createSharedRoom } from '../test/fixtures/shared-room';
import { createUser } from '../test/fixtures/users';
import { expect, test } from './support/test';

async function searchFromRoomList(page: Page, query: string) {
  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  await page.getByRole('searchbox').fill(query);
}

function createNumberedTexts(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
}

/** Counts the row after each step, because an assertion with a short timeout could expire and scroll past it. */
async function scrollToText(page: Page, text: string, deltaY: number) {
  const row = page.getByText(text, { exact: true });
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [200] });
  await row.scrollIntoViewIfNeeded();
  await expect(row).toBeInViewport();
}

test('Acceptance check 12: Search privacy', async ({ server, openApp }) => {
  const ada = await createUser(server, 'Ada Byron');
  const cleo = await createUser(server, 'Cleo Laine');
  await sendMessage(ada, await createRoom(ada, { type: 'group', name: 'Board' }), 'The codename is zeppelin');
  const memberPage = await openApp({ user: ada });
  const outsiderPage = await openApp({ user: cleo });

  await searchFromRoomList(memberPage, 'zeppelin');
  await searchFromRoomList(outsiderPage, 'zeppelin');

  await expect(memberPage.getByRole('button', { name: /Ada Byron.*The codename is zeppelin/ })).toBeVisible();
  await expect(outsiderPage.getByRole('heading', { name: 'No matches' })).toBeVisible();
});

test('opens a result 5,000 messages back and pages both ways from it', async ({ server, openApp }) => {
  test.slow();
  const { ada, ben, room } = await createSharedRoom(server);
  await sendMessages(ben, room, [
    ...createNumberedTexts('Earlier', 100),
    'The codename is zeppelin',
    ...createNumberedTexts('Later', 5000),
  ]);
  const page = await openApp({ user: ada });

  await searchFromRoomList(page, 'zeppelin');
  await page.getByRole('button', { name: /The codename is zeppelin/ }).tap();

  await expect(page.getByTestId('highlighted-message').getByText('The codename is zeppelin')).toBeInViewport();
  await scrollToText(page, 'Later 60', 300);
  await scrollToText(page, 'Earlier 40', -300);
});

test("searches only the room from a room's header", async ({ server, openApp }) => {
  const { ada, room } = await createSharedRoom(server);
  await sendMessage(ada, room, 'Icon budget');
  await sendMessage(ada, await createRoom(ada, { name: 'finance' }), 'Travel budget');
  const page = await openApp({ user: ada, route: `/rooms/${room.id}` });

  await page.getByRole('button', { name: 'Search this room' }).tap();
  await page.getByRole('searchbox').fill('budget');

  await expect(page.getByRole('button', { name: /# design.*Icon budget/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Travel budget/ })).toBeHidden();
});
