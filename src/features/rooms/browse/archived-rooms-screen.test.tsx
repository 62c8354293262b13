import { screen } from '@testing-library/react-native';

import { listRooms } from '../../../../test/fixtures/rooms';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { findHeading, pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function openArchivedRooms(username: 'ada' | 'ben') {
  const fixture = await createSharedRoom(server);
  await fixture.ada.api.patch(`/rooms/${fixture.room.id}`, { archived: true });
  await renderApp({ user: fixture[username] });
  await pressButton(/Archived rooms/);
  return fixture;
}

it('lets an owner restore a room', async () => {
  const { ada } = await openArchivedRooms('ada');

  await pressButton('Restore design');

  expect(await findHeading('No archived rooms')).toBeVisible();
  expect(await listRooms(ada)).toMatchObject([{ archived: false }]);
});

it('offers a member no Restore button', async () => {
  await openArchivedRooms('ben');

  expect(await screen.findByText('design')).toBeVisible();
  expect(screen.queryByText('Restore')).toBeNull();
});
