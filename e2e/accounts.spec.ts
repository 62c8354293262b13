import type { Page } from '@playwright/test';

import { PASSWORD } from '../test/fixtures/accounts';
import { waitForMail } from '../test/fixtures/mail';
import { createAdmin, createUser } from '../test/fixtures/users';
import type { TestServer } from '../test/test-server';
import { expect, test } from './support/test';

/** Opens the link of the newest mail to `recipient`, then follows that page's `roomstead://` link in the preview. */
async function openMailedLink(page: Page, server: TestServer, recipient: string) {
  const { text } = await waitForMail(server, recipient);
  const browserPage = await page.context().newPage();
  // The page never finishes loading, because it navigates to a scheme that the browser cannot open.
  await browserPage.goto(String(/http\S+\/links\/\S+/.exec(text)), { waitUntil: 'commit' });
  const appUrl = await browserPage.locator('a[href^="roomstead://"][href*="code="]').getAttribute('href');
  await page.goto(String(appUrl).replace('roomstead://', '/'));
}

test('Acceptance check 1: Connect and sign in', async ({ server, openApp }) => {
  const ada = await createAdmin(server, 'Ada Byron', { password: PASSWORD });
  await ada.api.patch('/workspace', { name: 'Fernhill Studio' });
  const page = await openApp();

  await page.getByLabel('Server address').fill(server.url);
  await page.getByRole('button', { name: 'Connect' }).tap();
  await expect(page.getByRole('alert')).toHaveText(/Fernhill Studio.*Roomstead \d+\.\d+\.\d+/);
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('textbox', { name: 'Email' }).fill(ada.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).tap();

  await expect(page.getByText('Create your first room')).toBeVisible();
});

test('a person whom an admin invites joins from the mailed link', async ({ server, openApp }) => {
  const adminPage = await openApp({ user: await createAdmin(server, 'Ada Byron') });
  await adminPage.getByRole('button', { name: 'Open menu' }).tap();
  await adminPage.getByRole('button', { name: 'Admin Console' }).tap();
  await adminPage.getByRole('button', { name: 'Invite', exact: true }).tap();
  await adminPage.getByLabel('Email addresses').fill('Kit@Work.test');
  await adminPage.getByRole('button', { name: 'Invite', exact: true }).tap();
  const page = await openApp();

  await openMailedLink(page, server, 'kit@work.test');
  await page.getByLabel('Your name').fill('Kit Vale');
  await page.getByLabel('Choose a password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Join workspace' }).tap();

  await expect(page.getByText('Create your first room')).toBeVisible();
});

test('a user signs in by opening the mailed magic link', async ({ server, openApp }) => {
  const kit = await createUser(server, 'Kit Vale');
  const page = await openApp({ server });
  await page.getByRole('textbox', { name: 'Email' }).fill(kit.email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).tap();

  await openMailedLink(page, server, kit.email);

  await expect(page.getByText('Create your first room')).toBeVisible();
});

test('a connected user returns to Sign In when an admin deactivates them', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Kit Vale') });
  const adminPage = await openApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/users' });
  await expect(page.getByText('Create your first room')).toBeVisible();

  await adminPage.getByRole('button', { name: 'Kit Vale' }).tap();
  await adminPage.getByRole('button', { name: 'Deactivate' }).tap();
  await adminPage
    .getByRole('dialog', { name: 'Deactivate Kit Vale?' })
    .getByRole('button', { name: 'Deactivate' })
    .tap();

  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
});
