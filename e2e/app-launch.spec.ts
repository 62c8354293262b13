import { sendMessage } from '../test/fixtures/messages';
import { createRoom } from '../test/fixtures/rooms';
import { createUser } from '../test/fixtures/users';
import { setOnline } from './support/device';
import { expect, test } from './support/test';

test('each device opens on the rooms of its own user', async ({ server, openApp }) => {
  const ada = await createUser(server, 'Ada Byron');
  const ben = await createUser(server, 'Ben Okri');
  await createRoom(ada, { name: 'design' });

  const adaPage = await openApp({ user: ada });
  const benPage = await openApp({ user: ben });

  await expect(adaPage.getByRole('button', { name: 'design' })).toBeVisible();
  await expect(benPage.getByText('Create your first room')).toBeVisible();
});

test('a message sent during airplane mode arrives when it ends', async ({ server, openApp }) => {
  const ada = await createUser(server, 'Ada Byron');
  const ben = await createUser(server, 'Ben Okri');
  const room = await createRoom(ada, { name: 'design', members: [ben] });
  const page = await openApp({ user: ada });
  await expect(page.getByRole('button', { name: 'design' })).toBeVisible();
  await setOnline(page, false);
  await expect(page.getByText("You're offline")).toBeVisible();
  await sendMessage(ben, room, 'red');

  await setOnline(page, true);

  await expect(page.getByRole('button', { name: /design.*1 unread/ })).toBeVisible();
});
