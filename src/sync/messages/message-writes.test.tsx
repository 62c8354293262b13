import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listMessages, sendMessage } from '../../../test/fixtures/messages';
import { createSharedRoom } from '../../../test/fixtures/shared-room';
import { fillField } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { holdResponses } from '../../../test/jest/request-faults';
import { setUpServer } from '../../../test/jest/set-up-server';
import { useOutboxStore } from '../../store/outbox-store';
import { deleteMessage } from './message-writes';

const server = setUpServer();

it('sends one message when Send is tapped four times before the response', async () => {
  const { ada, room } = await createSharedRoom(server);
  await renderApp({ user: ada, route: `/rooms/${room.id}` });
  const send = holdResponses(/^POST .*\/messages$/);
  await fillField('Message #design', 'hello');

  for (let tapCount = 0; tapCount < 4; tapCount++) fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await send.firstResponse;
  send.release();

  await waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
  expect(await listMessages(ada, room)).toMatchObject([{ text: 'hello' }]);
});

it('rolls back a refused delete and gives the reason', async () => {
  const { ada, room } = await createSharedRoom(server);
  const message = await sendMessage(ada, room, 'hello');
  const app = await renderApp({ user: ada, route: `/rooms/${room.id}` });
  await screen.findByText('hello');
  await app.network.setOnline(false);
  await deleteMessage(message);
  await screen.findByText('Message deleted');
  await ada.api.patch(`/rooms/${room.id}`, { archived: true });

  await app.network.setOnline(true);

  expect(await screen.findByText("The message wasn't deleted. This room is archived")).toBeOnTheScreen();
  expect(screen.getByText('hello')).toBeVisible();
});
