import { screen } from '@testing-library/react-native';

import { createRoom, listRooms } from '../../../../test/fixtures/rooms';
import { createUser } from '../../../../test/fixtures/users';
import { fillField, findHeading, pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { dropRequests } from '../../../../test/jest/request-faults';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

/** Starts on Ben's empty Room List, in a workspace with one channel. */
async function startFixture() {
  await createRoom(await createUser(server, 'Ada Byron'), { name: 'design' });
  const ben = await createUser(server, 'Ben Okri');
  return { ben, app: await renderApp({ user: ben }) };
}

it('joins a channel', async () => {
  const { ben } = await startFixture();
  await pressButton('Browse channels');

  await pressButton('Join design');

  expect(await screen.findByText('Joined')).toBeVisible();
  expect(await listRooms(ben)).toMatchObject([{ name: 'design' }]);
});

it('offers to clear a search without matches', async () => {
  await startFixture();
  await pressButton('Browse channels');
  await fillField('Search channels', 'payroll');

  await pressButton('Clear search');

  expect(await screen.findByText('design')).toBeVisible();
});

it('says when the workspace has no channel', async () => {
  await renderApp({ user: await createUser(server, 'Ada Byron'), route: '/channels' });

  expect(await findHeading('No channels yet')).toBeVisible();
});

it('loads the channels on Retry after a failure', async () => {
  await startFixture();
  const stopDropping = dropRequests(/^GET \/channels/);
  await pressButton('Browse channels');
  await screen.findByText("Can't reach server");
  stopDropping();

  await pressButton('Retry');

  expect(await screen.findByText('design')).toBeVisible();
});

it('loads the channels by itself when the network returns', async () => {
  const { app } = await startFixture();
  await app.network.setOnline(false);
  await pressButton('Browse channels');
  await findHeading('Not available offline');

  await app.network.setOnline(true);

  expect(await screen.findByText('design')).toBeVisible();
});
