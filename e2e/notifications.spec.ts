import { sendMessage } from '../test/fixtures/messages';
import { createSharedRoom } from '../test/fixtures/shared-room';
import { expect, test } from './support/test';

test('a reply notifies, a tap opens it, and reading it clears the badge', async ({ server, openApp }) => {
  const { ada, ben, room } = await createSharedRoom(server);
  const parent = await sendMessage(ada, room, 'Which icons?');
  const page = await openApp({ user: ada });
  await expect(page.getByRole('heading', { name: 'Channels' })).toBeVisible();

  await sendMessage(ben, room, 'The outline ones', { threadParentId: parent.id });
  await expect(page.getByRole('button', { name: 'New activity' })).toBeVisible();
  await page.getByRole('button', { name: 'System notification' }).tap();
  await expect(page.getByTestId('highlighted-message')).toContainText('The outline ones');
  await expect.poll(() => ada.api.get('/notifications/unread-count')).toEqual({ unreadCount: 0 });
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('button', { name: 'Activity', exact: true })).toBeVisible();
});
