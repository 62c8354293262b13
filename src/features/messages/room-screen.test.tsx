import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createConversation, postAutomatedMessage, sendNumberedMessages } from '../../../test/fixtures/conversations';
import { sendMessage } from '../../../test/fixtures/messages';
import { getRoomByName } from '../../../test/fixtures/rooms';
import { createUser, type TestUser } from '../../../test/fixtures/users';
import { pressButton, waitUntilVisible } from '../../../test/jest/interactions';
import {
  findComposer,
  findInFeed,
  selectMessageAction,
  sendFromComposer,
} from '../../../test/jest/message-interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';
import { openLink, setAppState } from '../../../test/jest/system-events';

const server = setUpServer();

function waitForUnreadCount(user: TestUser, unreadCount: number) {
  return waitFor(async () => expect(await getRoomByName(user, 'design')).toMatchObject({ unreadCount }));
}

describe('feed', () => {
  it('shows a message as it arrives, under its sender', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    await renderApp({ user: ada, route });

    await sendMessage(ben, room, 'The **flow** is ready');

    expect(await findInFeed('The flow is ready')).toBeVisible();
    expect(await findInFeed('Ben Okri')).toBeVisible();
  });

  it('shows a notice when someone joins', async () => {
    const { ada, room, route } = await createConversation(server);
    const cal = await createUser(server, 'Cal Reed');
    await renderApp({ user: ada, route });

    await cal.api.put(`/rooms/${room.id}/members/${cal.id}`, {});

    expect(await findInFeed(/^Cal Reed joined/)).toBeVisible();
  });

  it.each([
    ['agent', 'Agent'],
    ['bot', 'Bot'],
  ] as const)('labels a message whose senderKind is %s', async (kind, expectedLabel) => {
    const { ada, room, route } = await createConversation(server);
    await postAutomatedMessage(server, room, { kind, name: 'Ben Okri', text: 'Done' });

    await renderApp({ user: ada, route });

    expect(await findInFeed(expectedLabel)).toBeVisible();
  });

  it('shows who is typing until their message arrives', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    await renderApp({ user: ada, route });

    await ben.api.post(`/rooms/${room.id}/typing`, {});
    await screen.findByText('Ben Okri is typing…');
    await sendMessage(ben, room, 'Hello');

    await findInFeed('Hello');
    expect(screen.queryByText('Ben Okri is typing…')).toBeNull();
  });

  it('returns from an old message to the latest when the user sends', async () => {
    const { ada, room, route } = await createConversation(server);
    const [firstMessage] = await sendNumberedMessages(ada, room, 200);
    await renderApp({ user: ada, route: `${route}?messageId=${firstMessage.id}` });
    await findInFeed('note 1');

    await sendFromComposer('Back to today');

    expect(await findInFeed('note 200')).toBeVisible();
    await waitUntilVisible(() => findInFeed('Back to today'));
  });
});

describe('read marker', () => {
  it('marks the visible messages as read and keeps the New line', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    await sendNumberedMessages(ben, room, 2);

    await renderApp({ user: ada, route });

    await waitForUnreadCount(ada, 0);
    expect(await findInFeed('New · Today')).toBeVisible();
  });

  it('advances after the app is remounted in the same process', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    await sendMessage(ben, room, 'Hello');
    const app = await renderApp({ user: ada });

    await app.restart(route);

    await waitForUnreadCount(ada, 0);
  });

  it('puts a message that arrives in the background under the New line', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    await renderApp({ user: ada, route });
    await findComposer();
    await setAppState('background');

    await sendMessage(ben, room, 'Hello');
    await setAppState('active');

    expect(await findInFeed('New · Today')).toBeVisible();
  });

  it('opens offline on the cached messages when many are unread', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    const app = await renderApp({ user: ada, route });
    await screen.findByText('No messages yet');
    await pressButton('Back');
    await sendNumberedMessages(ben, room, 40);
    await screen.findByLabelText(/40 unread/);
    await app.network.setOnline(false);

    await pressButton(/design/);

    expect(await findInFeed('note 1')).toBeVisible();
  });

  it('moves back to the message that the user marks unread', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    await sendNumberedMessages(ben, room, 3);
    await renderApp({ user: ada, route });
    await waitForUnreadCount(ada, 0);

    await selectMessageAction('note 2', 'Mark unread');

    await waitForUnreadCount(ada, 2);
  });
});

describe('states', () => {
  it('invites the first message in an empty room', async () => {
    const { ada, route } = await createConversation(server, 'direct');

    await renderApp({ user: ada, route });

    expect(await screen.findByRole('heading', { name: 'No messages yet' })).toBeVisible();
  });

  it('lets a non-member read a channel and join it to write', async () => {
    const { ada, room, route } = await createConversation(server);
    await sendMessage(ada, room, 'Open to all');
    await renderApp({ user: await createUser(server, 'Cal Reed'), route });
    await findInFeed('Open to all');

    await pressButton('Join channel');

    expect(await findComposer()).toBeVisible();
  });

  it('removes the composer when the room is archived', async () => {
    const { ada, ben, room, route } = await createConversation(server);
    await renderApp({ user: ben, route });

    await ada.api.patch(`/rooms/${room.id}`, { archived: true });

    await screen.findByText(/This room is archived/);
    expect(screen.queryByRole('button', { name: /Send|Restore room/ })).toBeNull();
  });

  it('lets an owner restore an archived room', async () => {
    const { ada, room, route } = await createConversation(server);
    await ada.api.patch(`/rooms/${room.id}`, { archived: true });
    await renderApp({ user: ada, route });

    await pressButton('Restore room');

    expect(await findComposer()).toBeVisible();
  });

  it('replaces the messages with a refusal when the user is removed from a private room', async () => {
    const { ada, ben, room, route } = await createConversation(server, 'group');
    await sendMessage(ada, room, 'Confidential');
    await renderApp({ user: ben, route });
    await findInFeed('Confidential');

    await ada.api.delete(`/rooms/${room.id}/members/${ben.id}`);

    await screen.findByText("You don't have access");
    expect(screen.queryByText('Confidential')).toBeNull();
  });

  it('offers Retry when the messages cannot be loaded', async () => {
    const { ada, room, route } = await createConversation(server);
    const [firstMessage] = await sendNumberedMessages(ada, room, 60);
    const app = await renderApp({ user: ada });
    await app.network.setServerReachable(false);
    await openLink(`roomstead://${route}?messageId=${firstMessage.id}`);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    await app.network.setServerReachable(true);
    fireEvent.press(retryButton);

    expect(await findInFeed('note 1')).toBeVisible();
  });
});
