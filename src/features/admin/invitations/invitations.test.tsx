import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createInvitation } from '../../../../test/fixtures/accounts';
import { createAdmin, createUser } from '../../../../test/fixtures/users';
import { fillField, findHeading, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

async function submitInvitations(emails: string) {
  await fillField('Email addresses', emails);
  await pressButton('Invite');
}

async function renderWithImportedUser(server: ReturnType<typeof setUpServer>, route: string, email = 'ben@work.test') {
  await createUser(server, 'Ben Okri', { email, claimed: false });
  await renderApp({ user: await createAdmin(server, 'Ada Byron'), route });
}

describe('on a server that sends mail', () => {
  const server = setUpServer();

  async function openInvitationActions() {
    const ada = await createAdmin(server, 'Ada Byron');
    await createInvitation(ada, 'kit@work.test');
    await renderApp({ user: ada, route: '/admin/invitations' });
    await pressButton(/kit@work.test/);
  }

  it('mails an invitation to each pasted address', async () => {
    await renderApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/invite' });

    await submitInvitations('Kit Vale <kit@work.test>, ana@work.test');

    expect(await screen.findAllByText('Email sent')).toHaveLength(2);
  });

  it("does not offer to share an imported user's invitation", async () => {
    await renderWithImportedUser(server, '/admin/invite');

    await submitInvitations('ben@work.test');
    await screen.findByText('Email sent');

    expect(screen.queryByText('Share')).not.toBeOnTheScreen();
  });

  it('explains that an imported user has a placeholder address', async () => {
    await renderWithImportedUser(server, '/admin/users', 'uben@slack.invalid');

    await pressButton(/Not joined$/);
    await pressButton(/Slack history$/);

    expect(await screen.findByText(/Slack had no email address for them/)).toBeOnTheScreen();
  });

  it('keeps only the address that failed in the field, with its reason', async () => {
    await renderApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/invite' });

    await submitInvitations('ada@work.test kit@work.test');

    expect(await screen.findByText('ada@work.test: This email already has an account')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('ada@work.test');
  });

  it('lists a new invitation after the form closes', async () => {
    await renderApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/invitations' });
    fireEvent.press(await screen.findByText('Invite people'));
    await submitInvitations('kit@work.test');

    await pressButton('Done');

    expect(await screen.findByText('Expires in 7 days')).toBeOnTheScreen();
  });

  it('resends an invitation', async () => {
    await openInvitationActions();

    await pressButton(/Resend/);

    expect(await screen.findByText('Invitation sent again')).toBeOnTheScreen();
  });

  it('revokes an invitation', async () => {
    await openInvitationActions();

    await pressButton('Revoke');
    await pressDialogButton('Revoke this invitation?', 'Revoke');

    expect(await findHeading('No open invitations')).toBeOnTheScreen();
  });
});

describe('on a server without mail', () => {
  const server = setUpServer({ hasMailer: false });

  it("offers a request to the operator in place of an imported user's link", async () => {
    await renderWithImportedUser(server, '/admin/invite');
    await submitInvitations('ben@work.test');

    await pressButton(/Ask whoever runs your server/);
    await pressDialogButton("Couldn't email this invitation", 'Copy request');
    await screen.findByText('Request copied');

    expect(await getStringAsync()).toContain('invite-imported-user --email ben@work.test');
  });

  it('offers the link to copy', async () => {
    await renderApp({ user: await createAdmin(server, 'Ada Byron'), route: '/admin/invite' });
    await submitInvitations('kit@work.test');

    await pressButton('Share invitation for kit@work.test');
    await pressButton('Copy link');
    await screen.findByText('Link copied');

    expect(await getStringAsync()).toContain(`${server.url}/links/invitation#code=`);
  });
});
