import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/test';

test('Room List', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya });
  await expect(page.getByRole('heading', { name: 'Channels' })).toBeVisible();

  await captureScreen(page, 'room-list');
});
