import { captureScreen, captureWithText } from '../support/capture-screen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/test';

test('Search', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/search' });
  const searchField = page.getByRole('searchbox', { name: 'Search', exact: true });
  await expect(page.getByText('What are you looking for?')).toBeVisible();
  await captureScreen(page, 'search-start');

  await searchField.fill('contrast');
  await searchField.press('Enter');
  await page.getByRole('button', { name: 'Date filter' }).tap();
  await expect(page.getByText('After a date…')).toBeInViewport();
  await captureScreen(page, 'search-date-filter');

  await page.getByText('Past month').tap();
  await expect(page.getByRole('button', { name: /Clear Date filter/ })).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toBeHidden();
  await captureScreen(page, 'search-results');

  await page.getByRole('button', { name: 'Room filter' }).tap();
  await expect(page.getByRole('button', { name: 'engineering' })).toBeInViewport();
  await captureScreen(page, 'search-room-filter');

  await page.getByRole('button', { name: 'engineering' }).tap();
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
  await captureScreen(page, 'search-no-matches');

  await page.getByRole('button', { name: 'Clear filters' }).tap();
  await page.getByRole('button', { name: 'Clear text' }).tap();
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await captureScreen(page, 'search-recent');

  await page.route(/\/search\/.*launch/, () => {});
  await searchField.fill('launch');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'search-loading');

  await page.route(/\/search\/.*budget/, (route) => route.abort());
  await searchField.fill('budget');
  await captureWithText(page, 'Retry', 'search-failed');

  await setOnline(page, false);
  await searchField.fill('release');
  await expect(page.getByText('Not available offline')).toBeVisible();
  await captureScreen(page, 'search-offline');
});
