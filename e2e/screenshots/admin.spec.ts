import { createAdmin, createUser } from '../../test/fixtures/users';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { setOnline, tapButton } from '../support/device';
import { expect, test } from '../support/test';

test('Admin Console', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/admin' });
  await expect(page.getByRole('button', { name: 'Invitations 1' })).toBeVisible();
  await captureScreen(page, 'admin-console');

  await setOnline(page, false);
  await expect(page.getByText('Changes need a connection')).toBeVisible();
  await captureScreen(page, 'admin-console-offline');

  await page.getByRole('button', { name: 'Name Fernhill Studio' }).tap();
  await expect(page.getByLabel('Workspace name')).toBeVisible();
  await captureScreen(page, 'admin-rename-workspace');
});

test('Admin Console opened by a member', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.jonas, route: '/admin' });
  await expect(page.getByText("You don't have access")).toBeVisible();
  await captureScreen(page, 'admin-refused');
});

test('Users', async ({ sampleUsers, openApp }) => {
  await sampleUsers.maya.api.patch(`/users/${sampleUsers.kenji.id}`, { active: false });
  const page = await openApp({ user: sampleUsers.maya, route: '/admin/users' });
  await expect(page.getByRole('button', { name: 'Jonas Weber' })).toBeVisible();
  await captureScreen(page, 'admin-users');

  await page.getByRole('button', { name: 'Jonas Weber' }).tap();
  await expect(page.getByRole('button', { name: 'Make admin' })).toBeInViewport();
  await captureScreen(page, 'admin-user-actions');

  await page.getByRole('button', { name: 'Make admin' }).tap();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreen(page, 'admin-users-undo');

  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'admin-users-no-matches');
});

test('Invitations', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/admin/invitations' });
  await page.getByRole('button', { name: 'Invite people' }).tap();
  await page.getByLabel('Email addresses').fill('kit@fernhill.example\nana@fernhill.example\ntom@fernhill.example');
  await captureScreen(page, 'admin-invite');

  await page.getByRole('button', { name: 'Invite', exact: true }).tap();
  await expect(page.getByText('already has an account')).toBeVisible();
  await captureScreen(page, 'admin-invite-results');

  await page.getByLabel('Email addresses').clear();
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByRole('button', { name: /kit@fernhill.example Expires/ })).toBeVisible();
  await captureScreen(page, 'admin-invitations');
});

test('Teams', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/admin/teams' });
  await expect(page.getByRole('button', { name: 'Design' })).toBeVisible();
  await captureScreen(page, 'admin-teams');

  await page.getByRole('button', { name: 'Design' }).tap();
  await expect(page.getByLabel('Team name')).toHaveValue('Design');
  await captureScreen(page, 'admin-team');
});

test('Teams and Invitations of a new workspace', async ({ server, openApp }) => {
  const page = await openApp({ user: await createAdmin(server, 'Maya Lind'), route: '/admin/teams' });
  await expect(page.getByText('No teams yet')).toBeVisible();
  await captureScreen(page, 'admin-teams-empty');

  await page.goto('/admin/invitations');
  await expect(page.getByText('No open invitations')).toBeVisible();
  await captureScreen(page, 'admin-invitations-empty');
});

test('Audit log', async ({ sampleUsers, openApp }) => {
  await sampleUsers.maya.api.patch(`/users/${sampleUsers.jonas.id}`, { role: 'admin' });
  await sampleUsers.maya.api.patch(`/users/${sampleUsers.kenji.id}`, { active: false });
  const page = await openApp({ user: sampleUsers.maya, route: '/admin/audit-log' });
  await captureWithText(page, 'Maya Lind deactivated Kenji Mori', 'admin-audit-log');
});

test.describe('on a server without mail', () => {
  test.use({ workspaceOptions: { hasMailer: false } });

  test('Invitations for a new and an imported user', async ({ server, openApp }) => {
    await createUser(server, 'Ben Okri', { claimed: false });
    const page = await openApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/invite' });
    await page.getByLabel('Email addresses').fill('ben.work.test');
    await tapButton(page, 'Invite');
    await captureWithText(page, "isn't an email address", 'admin-invite-invalid');

    await page.getByLabel('Email addresses').fill('ben@work.test katharina.vale-hohenberg@customer-success.work.test');
    await tapButton(page, 'Invite');
    await captureWithText(page, 'Ask whoever runs your server', 'admin-invite-not-mailed');

    await tapButton(page, /Ask whoever runs your server/);
    await captureWithText(page, "Couldn't email this invitation", 'admin-invite-imported-user');
  });
});
