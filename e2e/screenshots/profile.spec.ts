import { PASSWORD } from '../../test/fixtures/accounts';
import { createUser } from '../../test/fixtures/users';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/test';

test('Drawer and Profile', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya });
  await page.getByRole('button', { name: 'Open menu' }).tap();
  await expect(page.getByRole('button', { name: 'Admin Console' })).toBeVisible();
  await captureScreen(page, 'drawer');

  await page.getByRole('button', { name: 'Profile', exact: true }).tap();
  await expect(page.getByRole('heading', { name: 'Maya Lind' })).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
  await captureScreen(page, 'profile-sign-out');
});

test('Name and username', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/profile/edit' });
  await expect(page.getByLabel('Your name')).toHaveValue('Maya Lind');
  await captureScreen(page, 'profile-edit');
});

test('Password', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/profile/password' });
  await page.getByLabel('New password').fill('too short');
  await page.getByRole('button', { name: 'Change password' }).tap();
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();
  await captureScreen(page, 'profile-password-invalid');
});

test('Devices', async ({ server, openApp }) => {
  const maya = await createUser(server, 'Maya Lind', { password: PASSWORD });
  const signIn = (deviceName: string) =>
    maya.api.post<{ token: string }>('/auth/login', { email: maya.email, password: PASSWORD, deviceName });
  await signIn('Pixel 9');
  const { token } = await signIn('iPhone 17');
  const page = await openApp({ user: { ...maya, token }, route: '/profile/devices' });
  await expect(page.getByText('This device')).toBeVisible();
  await captureScreen(page, 'profile-devices');
});
