import { listMessages, sendMessage } from '../test/fixtures/messages';
import { sendOldMessages } from '../test/fixtures/retention';
import { createRoom } from '../test/fixtures/rooms';
import { createAdmin, createUser } from '../test/fixtures/users';
import { setOnline } from './support/device';
import { expect, test } from './support/test';

test('Acceptance check 11: Retention', async ({ server, openApp }) => {
  const admin = await createAdmin(server, 'Ada Byron');
  const owner = await createUser(server, 'Ben Okri');
  const room = await createRoom(owner);
  await sendOldMessages(owner, room, ['Project kingfisher starts', 'Project kingfisher is late']);
  await sendMessage(owner, room, 'Sent today');
  const ownerPage = await openApp({ user: owner, route: `/rooms/${room.id}` });
  const readDeviceStorage = () => ownerPage.evaluate(() => JSON.stringify(localStorage));

  await ownerPage.getByRole('button', { name: 'Room settings' }).tap();
  await ownerPage.getByRole('button', { name: 'Keep messages' }).tap();
  await ownerPage.getByRole('radio', { name: '1 day' }).tap();
  await expect(ownerPage.getByText('2 messages will be deleted')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Shorten' }).tap();
  await expect(ownerPage.getByText('Set for this room')).toBeVisible();
  await ownerPage.getByRole('button', { name: 'Back' }).tap();
  await expect.poll(readDeviceStorage).toContain('kingfisher');
  await setOnline(ownerPage, false);

  const adminPage = await openApp({ user: admin, route: '/admin' });
  await adminPage.getByRole('button', { name: 'Run now' }).tap();
  await adminPage.getByLabel('Run the cleanup now?').getByRole('button', { name: 'Run now' }).tap();
  await expect(adminPage.getByText('2 messages deleted')).toBeVisible();
  expect(await listMessages(owner, room)).toMatchObject([{ text: 'Sent today' }]);

  await setOnline(ownerPage, true);

  await expect(ownerPage.getByText('kingfisher')).toHaveCount(0);
  await expect(ownerPage.getByText('Sent today', { exact: true })).toBeVisible();
  await expect.poll(readDeviceStorage).not.toContain('kingfisher');
});
