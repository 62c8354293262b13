import type { Page } from '@playwright/test';

import { getRoomByName } from '../test/fixtures/rooms';
import { expectAccessibleScreen } from './support/accessibility';
import { longPress, tapButton } from './support/device';
import { test } from './support/test';

// Each test analyzes up to 14 screens twice.
test.slow();

/** Taps a button, and checks the screen that it opens once that shows `text`. */
async function checkButtonTarget(page: Page, buttonName: string | RegExp, text: string) {
  await tapButton(page, buttonName);
  await expectAccessibleScreen(page, text);
}

/** As `checkButtonTarget`, then returns to the current screen. */
async function checkChildScreen(page: Page, buttonName: string | RegExp, text: string) {
  await checkButtonTarget(page, buttonName, text);
  await tapButton(page, /^(Back|Close)$/);
}

async function checkRoute(page: Page, route: string, text: string) {
  await page.goto(route);
  await expectAccessibleScreen(page, text);
}

test('the screens before sign-in have no accessibility violations', async ({ server, openApp }) => {
  const page = await openApp();

  await page.getByLabel('Server address').fill(server.url);
  await checkButtonTarget(page, 'Connect', 'Continue');
  await tapButton(page, 'Continue');
  await checkButtonTarget(page, 'Sign in', 'Enter your password');
  await checkButtonTarget(page, 'I have an invitation', 'Join your team');
});

test("a room's screens have no accessibility violations", async ({ sampleUsers: { maya }, openApp }) => {
  const room = await getRoomByName(maya, 'design');
  const page = await openApp({ user: maya });

  await expectAccessibleScreen(page, 'Hiring panel');
  await checkButtonTarget(page, /^design/, 'before noon');
  await checkChildScreen(page, /11 replies/, 'Add 2 tasks to Launch');
  await checkChildScreen(page, 'Ask an agent', 'Copywriter');
  await longPress(page.getByText('Looks great'));
  await expectAccessibleScreen(page, 'Copy link');
  await checkButtonTarget(page, 'More reactions', '😀');

  await checkRoute(page, `/rooms/${room.id}/lists`, 'Check contrast on buttons');
  await checkChildScreen(page, /^Rewrite the welcome text/, 'Linked message');
  await page.getByRole('tab', { name: 'Table' }).tap();
  await expectAccessibleScreen(page, 'Title');
  await checkButtonTarget(page, /^Assignee filter/, 'Unassigned');

  await checkRoute(page, `/rooms/${room.id}/files`, 'walkthrough.mp4');
  await tapButton(page, /^Launch/);
  await checkButtonTarget(page, /^hero-banner/, 'Version history');

  await checkRoute(page, `/rooms/${room.id}/settings`, 'Maya Lind (you)');
  await checkButtonTarget(page, 'Delete room', "Type the room's name");
});

test("a member's own screens have no accessibility violations", async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/search' });

  await page.getByRole('searchbox').fill('contrast');
  await expectAccessibleScreen(page, 'Amara Okafor');
  await checkRoute(page, '/activity', 'Needs you');
  await checkButtonTarget(page, 'Open menu', 'Admin Console');
  await checkButtonTarget(page, /^My tasks/, 'Overdue');
  await checkRoute(page, '/saved', 'ready for review');
  await checkRoute(page, '/channels', 'random');
  await checkRoute(page, '/profile', 'Name and username');
  await checkChildScreen(page, /^Notifications/, 'Quiet hours');
  await checkChildScreen(page, 'Personal tokens', 'MCP address');
});

test('the admin screens have no accessibility violations', async ({ sampleUsers: { maya }, openApp }) => {
  const page = await openApp({ user: maya, route: '/admin' });

  await expectAccessibleScreen(page, 'Last cleanup');
  await checkChildScreen(page, /^Users/, 'Amara Okafor');
  await checkChildScreen(page, /^Teams/, 'Marketing');
  await checkChildScreen(page, /^Model/, 'Context size');
  await checkChildScreen(page, 'Audit log', 'Maya Lind invited');
  await checkRoute(page, '/bots', 'Purchases');
  await checkButtonTarget(page, /^Purchases/, 'Maya Lind or Lena Roth');
  await checkButtonTarget(page, /^A message matches/, 'Needs text after the command');
  await checkRoute(page, '/integrations', 'Status page');
  await checkButtonTarget(page, /^Status page/, 'Recent deliveries');
});
