import { buildLinkRoute, createInvitation, OUTDATED_HEALTH, PASSWORD } from '../../test/fixtures/accounts';
import { captureScreen } from '../support/capture-screen';
import { setOnline } from '../support/device';
import { expect, test } from '../support/test';

test('Server Connect', async ({ sampleUsers, openApp }) => {
  const page = await openApp();
  await page.getByLabel('Server address').fill('Fernhill Studio');
  await page.getByRole('button', { name: 'Connect' }).tap();
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await captureScreen(page, 'connect-invalid');

  await page.getByLabel('Server address').fill(sampleUsers.maya.server.url);
  await setOnline(page, false);
  await page.getByRole('button', { name: 'Connect' }).tap();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await captureScreen(page, 'connect-unreachable');

  await setOnline(page, true);
  await page.getByRole('button', { name: 'Connect' }).tap();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureScreen(page, 'connect');
});

test('Sign In and the sign-in code', async ({ server, sampleUsers, openApp }) => {
  const page = await openApp({ server });
  await page.getByRole('textbox', { name: 'Email' }).fill(sampleUsers.maya.email);
  await page.getByLabel('Password').fill('wrong password');
  await expect(page.getByText('Fernhill Studio')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'Sign in' }).tap();
  await expect(page.getByText('That email or password is wrong')).toBeVisible();
  await captureScreen(page, 'sign-in-failed');

  await page.getByRole('button', { name: 'Email me a sign-in link' }).tap();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'magic-link');
});

test('Sign In after the session ended', async ({ sampleUsers, openApp }) => {
  await sampleUsers.maya.api.post('/auth/logout');
  const page = await openApp({ user: sampleUsers.maya });
  await expect(page.getByText('Email me a sign-in link')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('Invitation', async ({ server, sampleUsers, openApp }) => {
  const { code } = await createInvitation(sampleUsers.maya, 'kit@fernhill.example');
  const page = await openApp({ server, route: '/invitation' });
  await page.getByLabel('Invitation code').fill(code);
  await captureScreen(page, 'invitation-code');

  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByLabel('Your name').fill('Kit Vale');
  await page.getByLabel('Choose a password').fill(PASSWORD);
  await captureScreen(page, 'invitation');

  await page.goto(buildLinkRoute('/invitation', { server: server.url, code: 'AAAA' }));
  await expect(page.getByText('This invitation no longer works')).toBeVisible();
  await captureScreen(page, 'invitation-expired');
});

test('Outdated server', async ({ server, openApp }) => {
  const page = await openApp({ server });
  await page.route(`${server.url}/health`, (route) => route.fulfill({ json: OUTDATED_HEALTH }));
  await page.reload();
  await expect(page.getByText('This server needs an update')).toBeVisible();
  await captureScreen(page, 'server-outdated');
});

test('Unknown link', async ({ openApp }) => {
  const page = await openApp({ route: '/unknown' });
  await expect(page.getByText("This link doesn't open anything")).toBeVisible();
  await captureScreen(page, 'not-found');
});
