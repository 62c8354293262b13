import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createConversation, sendNumberedMessages } from '../../../test/fixtures/conversations';
import { sendMessage } from '../../../test/fixtures/messages';
import { createUser } from '../../../test/fixtures/users';
import { pressButton } from '../../../test/jest/interactions';
import { findInFeed } from '../../../test/jest/message-interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';
import { openLink } from '../../../test/jest/system-events';

const server = setUpServer();

describe('a message link', () => {
  it('opens the room at an old message, highlighted', async () => {
    const { ada, room } = await createConversation(server);
    const messages = await sendNumberedMessages(ada, room, 120);
    await renderApp({ user: ada });

    await openLink(`roomstead://messages/${messages[39].id}`);

    expect(await screen.findByTestId('highlighted-message')).toHaveTextContent('note 40');
  });

  it('opens a reply in its thread', async () => {
    const { ada, room } = await createConversation(server);
    const parent = await sendMessage(ada, room, 'Which icons?');
    const reply = await sendMessage(ada, room, 'Outline', { threadParentId: parent.id });

    await renderApp({ user: ada, route: `/messages/${reply.id}` });

    expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Outline/);
    expect(screen.getByText('Thread')).toBeVisible();
  });

  it('refuses a non-member of a private room', async () => {
    const { ada, room } = await createConversation(server, 'group');
    const message = await sendMessage(ada, room, 'Confidential');

    await renderApp({ user: await createUser(server, 'Cal Reed'), route: `/messages/${message.id}` });

    await waitFor(() => expect(screen.getByText("You don't have access")).toBeVisible());
  });

  it('says when it belongs to another server', async () => {
    const ada = await createUser(server, 'Ada Byron');

    await renderApp({
      user: ada,
      route: `/messages/${randomUUID()}?server=${encodeURIComponent(`${server.url}/other`)}`,
    });

    expect(await screen.findByText('This message is in another workspace')).toBeVisible();
  });
});

describe('a link inside a message', () => {
  beforeEach(() => jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true));

  it('opens another message without leaving the app', async () => {
    const { ada, room, route } = await createConversation(server);
    const target = await sendMessage(ada, room, 'The decision');
    await sendMessage(ada, room, `[See above](${server.url}/links/messages/${target.id})`);
    await renderApp({ user: ada, route });

    fireEvent.press(await findInFeed('See above'));

    expect(await screen.findByTestId('highlighted-message')).toHaveTextContent('The decision');
  });

  it('shows the address behind a label before opening it', async () => {
    const { ada, room, route } = await createConversation(server);
    await sendMessage(ada, room, '[docs.test](https://other.test/page)');
    await renderApp({ user: ada, route });

    fireEvent.press(await findInFeed('docs.test'));
    await screen.findByText('https://other.test/page');
    expect(Linking.openURL).not.toHaveBeenCalled();
    await pressButton('Open');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://other.test/page'));
  });
});
