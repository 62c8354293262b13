import { screen } from '@testing-library/react-native';

import { OUTDATED_HEALTH, PASSWORD } from '../../../test/fixtures/accounts';
import { startJsonServer, startSubPathProxy, stopLoopbackServers } from '../../../test/fixtures/loopback-servers';
import { createRoom } from '../../../test/fixtures/rooms';
import { createUser } from '../../../test/fixtures/users';
import { fillField, findHeading } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';
import { checkServerAddress, connectToServer, submitSignIn } from '../../../test/jest/sign-in';

const server = setUpServer();
afterEach(stopLoopbackServers);

it("shows the server's version and whether the connection is encrypted", async () => {
  await renderApp();

  await checkServerAddress(server.url);

  expect(await screen.findByText(/^Roomstead [\d.]+ · Not encrypted$/)).toBeOnTheScreen();
});

it('continues to Sign In with an address typed with spaces, capitals and a trailing slash', async () => {
  await renderApp();

  await connectToServer(` ${server.url.toUpperCase()}/ `);

  expect(await findHeading('Welcome back')).toBeOnTheScreen();
  expect(screen.getByText(server.url)).toBeOnTheScreen();
});

it('keeps a sub-path in requests and in the socket URL', async () => {
  const kit = await createUser(server, 'Kit Vale', { password: PASSWORD });
  await renderApp();
  await connectToServer(`${await startSubPathProxy(server.url, '/Crew')}/`);
  await submitSignIn(kit.email);
  await findHeading('Create your first room');

  await createRoom(kit, { name: 'design' });

  expect(await screen.findByText('design')).toBeOnTheScreen();
});

it('refuses http unless the entry point allows it', async () => {
  await renderApp({ services: { connectOptions: { defaultServerAddress: '', allowsPlainHttp: false } } });

  await checkServerAddress(server.url);

  expect(await screen.findByText(/needs a secure address/)).toBeOnTheScreen();
});

it('shows "Can\'t reach server" when nothing answers', async () => {
  const { network } = await renderApp();
  await network.setServerReachable(false);

  await checkServerAddress(server.url);

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
});

it('names being offline as the cause', async () => {
  const { network } = await renderApp();
  await network.setOnline(false);

  await checkServerAddress(server.url);

  expect(await screen.findByText(/Your phone is offline/)).toBeOnTheScreen();
});

it("rejects another service's health response", async () => {
  await renderApp();

  await checkServerAddress(await startJsonServer({ status: 'ok' }));

  expect(await screen.findByText(/isn't a running Roomstead server/)).toBeOnTheScreen();
});

it('requires a new check after the address changes', async () => {
  await renderApp();
  await checkServerAddress(server.url);
  await screen.findByRole('button', { name: 'Continue' });

  await fillField('Server address', `${server.url}/other`);

  expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

it('says that an outdated server needs an update', async () => {
  await renderApp();

  await connectToServer(await startJsonServer(OUTDATED_HEALTH));

  expect(await findHeading('This server needs an update')).toBeOnTheScreen();
});
