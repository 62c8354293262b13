import { createFolder } from '../../../../test/fixtures/files';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { findHeading, pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { pressHardwareBack } from '../../../../test/jest/system-events';

const server = setUpServer();

it('opens the parent folder with the back button', async () => {
  const { ada, room } = await createSharedRoom(server);
  await createFolder(ada, room, 'Brand', (await createFolder(ada, room, 'Launch')).id);
  await renderApp({ user: ada, route: `/rooms/${room.id}/files` });
  await pressButton(/^Launch/);
  await pressButton(/^Brand/);
  await findHeading('Brand');

  await pressHardwareBack();

  expect(await findHeading('Launch')).toBeOnTheScreen();
});
