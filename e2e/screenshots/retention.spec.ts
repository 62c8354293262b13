import { sendOldMessages } from '../../test/fixtures/retention';
import { getRoomByName } from '../../test/fixtures/rooms';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { expect, test } from '../support/test';

test.beforeEach(async ({ sampleUsers }) => {
  await sampleUsers.maya.api.patch('/workspace', { retentionDefaults: { channel: 365, group: 365, direct: 90 } });
  await sendOldMessages(sampleUsers.maya, await getRoomByName(sampleUsers.maya, 'design'), ['Old', 'Older']);
});

test('Retention in the Admin Console', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/admin' });
  await captureWithText(page, "Hasn't run yet", 'retention-admin');

  await page.getByRole('button', { name: 'Channels 365 days' }).tap();
  await captureWithText(page, /^Custom$/, 'retention-periods');

  await page.getByRole('radio', { name: 'Custom' }).tap();
  await page.getByLabel('Number of days').fill('0');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await captureScreen(page, 'retention-custom-error');

  await page.getByLabel('Number of days').fill('1');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByText('messages will be deleted')).toBeVisible();
  await captureScreen(page, 'retention-confirm');

  await page.getByRole('button', { name: 'Shorten' }).tap();
  await expect(page.getByRole('button', { name: 'Channels 1 day' })).toBeVisible();
  await page.getByRole('button', { name: 'Run now' }).tap();
  await page.getByLabel('Run the cleanup now?').getByRole('button', { name: 'Run now' }).tap();
  await captureWithText(page, /^Today .* messages deleted/, 'retention-result');
});

test('A failed retention run', async ({ server, sampleUsers, openApp }) => {
  await server.runCommand('insertFailedRetentionRun', {});
  const page = await openApp({ user: sampleUsers.maya, route: '/admin' });
  await captureWithText(page, "Didn't finish", 'retention-failed');
});

test('Retention in Room Settings', async ({ sampleUsers, openApp }) => {
  const room = await getRoomByName(sampleUsers.maya, 'design');
  const page = await openApp({ user: sampleUsers.maya, route: `/rooms/${room.id}/settings` });
  await page.getByRole('button', { name: 'Keep messages' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'retention-room');

  await page.getByRole('button', { name: 'Keep messages' }).tap();
  await captureWithText(page, /^Custom$/, 'retention-room-periods');
});
