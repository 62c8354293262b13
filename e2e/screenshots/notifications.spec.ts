import { createUser } from '../../test/fixtures/users';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/test';

test('Activity', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya });

  await page.getByRole('button', { name: 'New activity' }).tap();
  await expect(page.getByText('Priya Nair in # design')).toBeVisible();
  await captureScreen(page, 'activity');

  await page.getByRole('button', { name: 'Open menu' }).tap();
  await expect(page.getByRole('button', { name: 'Saved' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'activity-drawer');
});

test('Activity with no entries and permission denied', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ada Byron') });
  await page.evaluate('fakePushService.store.setState({ hasPermission: false })');

  await page.getByRole('button', { name: 'Activity' }).tap();
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await expect(page.getByText(/Notifications are off/)).toBeVisible();
  await captureScreen(page, 'activity-empty');
});

test('Activity without matches and offline', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ada Byron'), route: '/activity' });

  await page.getByRole('radio', { name: 'Threads' }).tap();
  await captureWithText(page, 'Nothing here yet', 'activity-no-matches');

  await setOnline(page, false);
  await page.getByRole('radio', { name: 'Mentions' }).tap();
  await captureWithText(page, 'Not available offline', 'activity-offline');
});

test('Notification settings', async ({ server, openApp }) => {
  const page = await openApp({ user: await createUser(server, 'Ada Byron'), route: '/profile' });

  await page.getByRole('button', { name: /Notifications/ }).tap();
  await page.getByRole('switch', { name: 'Quiet hours' }).tap();
  await expect(page.getByText('22:00')).toBeVisible();
  await captureScreen(page, 'notification-settings');

  await page.getByRole('button', { name: /From/ }).tap();
  await captureWithText(page, '23:00', 'notification-quiet-hours');
});
