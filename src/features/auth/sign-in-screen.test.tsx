import { screen } from '@testing-library/react-native';

import { PASSWORD } from '../../../test/fixtures/accounts';
import { createUser } from '../../../test/fixtures/users';
import { findHeading, pressButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';
import { submitSignIn } from '../../../test/jest/sign-in';

describe('on a server that sends mail', () => {
  const server = setUpServer();

  it('signs in with an email in any letter case', async () => {
    await createUser(server, 'Kit Vale', { password: PASSWORD });
    await renderApp({ server });

    await submitSignIn(' Kit@Work.test ');

    expect(await findHeading('Create your first room')).toBeOnTheScreen();
  });

  it('stays signed in after a restart', async () => {
    const kit = await createUser(server, 'Kit Vale', { password: PASSWORD });
    const app = await renderApp({ server });
    await submitSignIn(kit.email);
    await findHeading('Create your first room');

    await app.restart();

    expect(await findHeading('Create your first room')).toBeOnTheScreen();
  });

  it('reports a wrong password and keeps the input', async () => {
    const kit = await createUser(server, 'Kit Vale', { password: PASSWORD });
    await renderApp({ server });

    await submitSignIn(kit.email, 'wrong password');

    expect(await screen.findByText('That email or password is wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(kit.email);
  });

  it('names each empty field', async () => {
    await renderApp({ server });

    await pressButton('Sign in');

    expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('signs in on a second attempt after the server was unreachable', async () => {
    const kit = await createUser(server, 'Kit Vale', { password: PASSWORD });
    const { network } = await renderApp({ server });
    await network.setServerReachable(false);
    await submitSignIn(kit.email);
    await screen.findByText("Can't reach server");
    await network.setServerReachable(true);

    await pressButton('Sign in');

    expect(await findHeading('Create your first room')).toBeOnTheScreen();
  });

  it('says when the workspace has no admin yet', async () => {
    await renderApp({ server });

    expect(await screen.findByText(/This workspace has no admin yet/)).toBeOnTheScreen();
  });

  it('opens Server Connect with the current address from "Change"', async () => {
    await renderApp({ server });

    await pressButton('Change server');

    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
  });

  it('returns from Server Connect without changing the server', async () => {
    await renderApp({ server });
    await pressButton('Change server');

    await pressButton('Back');

    expect(await findHeading('Welcome back')).toBeOnTheScreen();
  });
});

describe('on a server without mail', () => {
  const server = setUpServer({ hasMailer: false });

  it('offers no magic link', async () => {
    await renderApp({ server });
    // This banner comes from the same health response as the sign-in methods.
    await screen.findByText(/no admin yet/);

    expect(screen.queryByText('Email me a sign-in link')).not.toBeOnTheScreen();
  });
});
