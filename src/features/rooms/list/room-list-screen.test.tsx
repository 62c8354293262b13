import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listMessages, sendMessage, sendMessages } from '../../../../test/fixtures/messages';
import { createRoom, getRoomByName } from '../../../../test/fixtures/rooms';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { createUser } from '../../../../test/fixtures/users';
import { fillField, findHeading, pressButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import { readStorage } from '../../../../test/jest/read-storage';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { useOutboxStore } from '../../../store/outbox-store';
import { editMessage, sendMessage as queueMessage } from '../../../sync/messages/message-writes';

const server = setUpServer();

it('offers to create a room when there is none', async () => {
  await renderApp({ user: await createUser(server, 'Ada Byron') });

  expect(await findHeading('Create your first room')).toBeVisible();
});

it('shows a new message with its unread and mention counts', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await renderApp({ user: ada });

  await sendMessages(ben, room, ['Morning', 'hi @ada']);

  expect(await screen.findByText('Ben: hi @Ada Byron')).toBeVisible();
  expect(screen.getByLabelText('2 unread')).toBeVisible();
  expect(screen.getByLabelText('1 mention')).toBeVisible();
});

it('shows only mentions for a muted room', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await ada.api.put(`/rooms/${room.id}/preferences`, { muted: true });
  await sendMessages(ben, room, ['Morning', 'hi @ada']);

  await renderApp({ user: ada });

  expect(await screen.findByLabelText('1 mention')).toBeVisible();
  expect(screen.queryByLabelText('2 unread')).toBeNull();
});

describe('a long press on a room', () => {
  async function openRoomActions() {
    const { ada, ben, room } = await createSharedRoom(server);
    await sendMessage(ben, room, 'Morning');
    await renderApp({ user: ada });
    fireEvent(await screen.findByText('Ben: Morning'), 'longPress');
    return ada;
  }

  it('marks it as read', async () => {
    const ada = await openRoomActions();

    await pressButton('Mark as read');

    await waitFor(async () => expect(await getRoomByName(ada, 'design')).toMatchObject({ unreadCount: 0 }));
  });

  it('mutes it', async () => {
    await openRoomActions();

    await pressButton('Mute');

    expect(await screen.findByLabelText('Muted')).toBeVisible();
  });
});

it('names a direct room after the person who starts it', async () => {
  const { ada, ben } = await createSharedRoom(server);
  await renderApp({ user: ada });

  await createRoom(ben, { type: 'direct', members: [ada] });

  expect(await screen.findByText('Ben Okri')).toBeVisible();
});

it('marks a draft, also after a restart', async () => {
  const { ada, room } = await createSharedRoom(server);
  const app = await renderApp({ user: ada, route: `/rooms/${room.id}` });
  await fillField('Message #design', 'Lunch on Friday is');

  await app.restart();

  expect(await screen.findByText('Draft: Lunch on Friday is')).toBeVisible();
});

it('reads a room offline that was never opened', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await sendMessage(ben, room, 'See you at two');
  const app = await renderApp({ user: ada });
  await waitFor(async () => expect(await readStorage()).toContain('previousCursor'));
  await app.network.setOnline(false);
  await app.restart();

  await pressButton(/design/);

  expect(await screen.findByText('See you at two')).toBeVisible();
});

it('shows a banner while the server does not answer', async () => {
  const { ada } = await createSharedRoom(server);
  const app = await renderApp({ user: ada });

  await app.network.setServerReachable(false);

  expect(await screen.findByText("Can't reach server. Messages will send later.")).toBeVisible();
});

it('retries a message that was not sent', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await ada.api.patch(`/rooms/${room.id}`, { archived: true });
  await renderApp({ user: ben });
  await queueMessage({ roomId: room.id, text: 'hello' });
  await waitFor(() => expect(useOutboxStore.getState().items).toMatchObject([{ errorCode: 'room_archived' }]));
  await ada.api.patch(`/rooms/${room.id}`, { archived: false });

  await pressButton(/Not sent – tap to retry/);

  await waitUntilTextIsGone('Not sent – tap to retry');
  await waitFor(async () => expect(await listMessages(ada, room)).toMatchObject([{ text: 'hello' }]));
});

it('keeps unsent text after its room is deleted', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  const app = await renderApp({ user: ben });
  await app.network.setOnline(false);
  await queueMessage({ roomId: room.id, text: 'Written on the train' });
  await ada.api.delete(`/rooms/${room.id}`);

  await app.network.setOnline(true);

  expect(await screen.findByText("You're no longer in that room")).toBeVisible();
  expect(screen.getByText('Written on the train')).toBeVisible();
});

it('discards an unsent edit of a message that was deleted', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  const message = await sendMessage(ben, room, 'hello');
  await ada.api.delete(`/messages/${message.id}`);
  await renderApp({ user: ben });
  await editMessage(message, 'hello again');
  await pressButton(/The original message was deleted/);

  await pressButton('Delete');

  await waitUntilTextIsGone(/Not sent/);
  expect(useOutboxStore.getState().items).toEqual([]);
});
