import type { Page } from '@playwright/test';

import { createUser } from '../test/fixtures/users';
import { expect, test } from './support/test';

test('Acceptance check 2: Create a channel', async ({ server, openApp }) => {
  const ada = await createUser(server, 'Ada Byron');
  const ben = await createUser(server, 'Ben Okri');
  const adaPage = await openApp({ user: ada });
  const benPage = await openApp({ user: ben });
  await benPage.getByRole('button', { name: 'Browse channels' }).tap();

  await adaPage.getByRole('button', { name: 'New room' }).tap();
  await adaPage.getByRole('textbox', { name: 'Name' }).fill('design');
  await adaPage.getByRole('button', { name: 'Create room' }).tap();
  await adaPage.getByRole('button', { name: 'Back' }).tap();

  await expect(adaPage.getByRole('heading', { name: 'Channels' })).toBeVisible();
  await expect(adaPage.getByRole('button', { name: /^design/ })).toBeVisible();

  await benPage.getByRole('button', { name: 'Join design' }).tap();

  await expect(benPage.getByRole('button', { name: 'design 2 members Joined' })).toBeVisible();
});

test('a direct message reaches the other person, and the same pair reopens it', async ({ server, openApp }) => {
  const ada = await createUser(server, 'Ada Byron');
  const ben = await createUser(server, 'Ben Okri');
  const adaPage = await openApp({ user: ada });
  const benPage = await openApp({ user: ben });

  await openDirectMessage(adaPage, 'Ben Okri');
  await adaPage.getByRole('textbox', { name: 'Message Ben Okri' }).fill('Lunch?');
  await adaPage.getByRole('button', { name: 'Send' }).tap();

  await expect(benPage.getByRole('button', { name: /^Ada Byron Lunch\?.*1 unread/ })).toBeVisible();

  await openDirectMessage(benPage, 'Ada Byron');

  await expect(benPage.getByText('Lunch?').filter({ visible: true })).toBeVisible();
});

async function openDirectMessage(page: Page, displayName: string) {
  await page.getByRole('button', { name: 'Start a conversation' }).tap();
  await page.getByRole('button', { name: 'New direct message' }).tap();
  await page.getByRole('checkbox', { name: displayName }).tap();
  await page.getByRole('button', { name: 'Open conversation' }).tap();
}
