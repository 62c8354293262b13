import { waitFor } from '@testing-library/react-native';

import { runRetention, sendOldMessages } from '../../../test/fixtures/retention';
import { createSharedRoom } from '../../../test/fixtures/shared-room';
import { startHeadlessApp } from '../../../test/jest/headless-app';
import { readStorage } from '../../../test/jest/read-storage';
import { dropRequests } from '../../../test/jest/request-faults';
import { setUpServer } from '../../../test/jest/set-up-server';
import { getSyncedSequences } from '../../api/rooms/synced-sequences';

const server = setUpServer();

/** The app has saved an expired message of a room that was never opened. */
async function startAppWithExpiredMessage() {
  const { ada, ben, room } = await createSharedRoom(server);
  await sendOldMessages(ada, room, ['Project kingfisher']);
  await ada.api.patch(`/rooms/${room.id}`, { retentionDays: 1 });
  const app = await startHeadlessApp(ben);
  await waitFor(async () => expect(await readStorage()).toContain('kingfisher'));
  return app;
}

it('drops the saved copy of an expired message while connected', async () => {
  await startAppWithExpiredMessage();

  await runRetention(server);

  await waitFor(async () => expect(await readStorage()).not.toContain('kingfisher'));
});

it('drops the saved copy of a message that expired while the device was offline', async () => {
  const app = await startAppWithExpiredMessage();
  await app.network.setOnline(false);
  await runRetention(server);
  await app.restart();

  await app.network.setOnline(true);

  await waitFor(async () => expect(await readStorage()).not.toContain('kingfisher'));
});

it('marks the room as behind if its resync fails', async () => {
  const app = await startAppWithExpiredMessage();
  dropRequests(/^GET .*\/messages/);

  await runRetention(server);

  await waitFor(() => expect(getSyncedSequences(app.queryClient)).toEqual({}));
});
