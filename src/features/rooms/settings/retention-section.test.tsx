import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function createRoomWithRetention() {
  const fixture = await createSharedRoom(server);
  await fixture.ada.api.patch(`/rooms/${fixture.room.id}`, { retentionDays: 30 });
  return fixture;
}

it("lets an owner return a room to the workspace's default", async () => {
  const { ada, room } = await createRoomWithRetention();
  await renderApp({ user: ada, route: `/rooms/${room.id}/settings` });

  await pressButton(/^Keep messages/);
  fireEvent.press(await screen.findByRole('radio', { name: /^Workspace default/ }));

  await waitFor(async () => expect(await ada.api.get(`/rooms/${room.id}`)).toMatchObject({ inheritsRetention: true }));
});

it('shows a member the period without a control to change it', async () => {
  const { ben, room } = await createRoomWithRetention();

  await renderApp({ user: ben, route: `/rooms/${room.id}/settings` });

  expect(await screen.findByText('30 days')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Keep messages/ })).toBeNull();
});
