import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createApiClient } from '../../../../test/fixtures/api-client';
import { addReaction, createConversation } from '../../../../test/fixtures/conversations';
import { createAdminRoom, createServiceAccount } from '../../../../test/fixtures/integrations';
import { listMessages, sendMessage } from '../../../../test/fixtures/messages';
import { findHeading, pressButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import {
  findComposer,
  findInFeed,
  selectMessageAction,
  sendFromComposer,
  typeInComposer,
} from '../../../../test/jest/message-interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function renderSentMessage() {
  const conversation = await createConversation(server);
  const message = await sendMessage(conversation.ada, conversation.room, 'Lunch at **noon**');
  await renderApp({ user: conversation.ada, route: conversation.route });
  return { ...conversation, message };
}

/** Has the server refuse a queued message, then lets the room accept messages again. */
async function renderFailedMessage() {
  const { ada, room, route } = await createConversation(server);
  const { network } = await renderApp({ user: ada, route });
  await network.setOnline(false);
  await sendFromComposer('Lunch at noon');
  await screen.findByRole('img', { name: 'Waiting to send' });
  await ada.api.patch(`/rooms/${room.id}`, { archived: true });
  await network.setOnline(true);
  await screen.findByText('Not sent – tap to retry');
  await pressButton('Restore room');
  await findComposer();
  return { ada, room };
}

describe('a delivered message', () => {
  it('is edited in the composer', async () => {
    await renderSentMessage();

    await selectMessageAction('Lunch at noon', 'Edit');
    await screen.findByDisplayValue('Lunch at **noon**');
    await typeInComposer('Lunch at **one**');
    await pressButton('Save changes');

    expect(await findInFeed('Lunch at one')).toBeVisible();
    expect(await findInFeed('edited')).toBeVisible();
  });

  it('leaves the draft intact when its edit is cancelled', async () => {
    await renderSentMessage();
    await typeInComposer('Unfinished');

    await selectMessageAction('Lunch at noon', 'Edit');
    await pressButton('Cancel editing');

    expect(await findComposer()).toHaveDisplayValue('Unfinished');
  });

  it('is deleted after a confirmation that quotes it', async () => {
    const { ada, room } = await renderSentMessage();

    await selectMessageAction('Lunch at noon', 'Delete');
    await screen.findByText(/“Lunch at noon” will be deleted/);
    await pressButton('Delete');

    expect(await findInFeed('Message deleted')).toBeVisible();
    await waitFor(async () => expect(await listMessages(ada, room)).toMatchObject([{ text: '' }]));
  });

  it('is copied without its Markdown', async () => {
    await renderSentMessage();

    await selectMessageAction('Lunch at noon', 'Copy text');

    await screen.findByText('Copied');
    expect(await getStringAsync()).toBe('Lunch at noon');
  });

  it('has a link on its own server', async () => {
    const { message } = await renderSentMessage();

    await selectMessageAction('Lunch at noon', 'Copy link');

    await screen.findByText('Link copied');
    expect(await getStringAsync()).toBe(`${server.url}/links/messages/${message.id}`);
  });
});

describe('reactions', () => {
  it("adds the user's reaction to another's when its chip is pressed", async () => {
    const { ben, message } = await renderSentMessage();
    await addReaction(ben, message, '🎉');

    await pressButton('🎉 1 reaction');

    expect(await screen.findByRole('button', { name: '🎉 2 reactions, including yours' })).toBeVisible();
  });

  it('removes a reaction when its chip is pressed again', async () => {
    await renderSentMessage();
    await selectMessageAction('Lunch at noon', 'React with 👍');

    await pressButton('👍 1 reaction, including yours');

    await waitUntilTextIsGone('👍 1');
  });

  it('lists who reacted', async () => {
    const { ben, message } = await renderSentMessage();
    await addReaction(ben, message, '🎉');

    fireEvent(await findInFeed('🎉 1'), 'longPress');

    expect(await screen.findByLabelText('Reactions')).toHaveTextContent(/Ben Okri🎉/);
  });

  it('names an app that reacted', async () => {
    const { ada, room } = await createAdminRoom(server);
    const message = await sendMessage(ada, room, 'Lunch at noon');
    const { token } = await createServiceAccount(ada, [room]);
    await addReaction({ api: createApiClient(server.url, token) }, message, '🎉');
    await renderApp({ user: ada, route: `/rooms/${room.id}` });

    fireEvent(await findInFeed('🎉 1'), 'longPress');

    expect(await within(await screen.findByLabelText('Reactions')).findByText('Alerts')).toBeVisible();
  });
});

it('does not send a queued message twice when it is delivered during its edit', async () => {
  const { ada, room, route } = await createConversation(server);
  const { network } = await renderApp({ user: ada, route });
  await findHeading('No messages yet');
  await network.setOnline(false);
  await sendFromComposer('Lunch at noon');
  await selectMessageAction('Lunch at noon', 'Edit');
  await screen.findByDisplayValue('Lunch at noon');
  await typeInComposer('Lunch at one');
  await network.setOnline(true);
  await screen.findByRole('img', { name: 'Sent' });

  await pressButton('Save changes');

  await waitFor(async () => expect(await listMessages(ada, room)).toMatchObject([{ text: 'Lunch at one' }]));
});

describe('a failed message', () => {
  it('shows why the server refused it', async () => {
    await renderFailedMessage();

    expect(await findInFeed('This room is archived')).toBeVisible();
  });

  it('is delivered by a tap', async () => {
    const { ada, room } = await renderFailedMessage();

    await pressButton('Not sent – tap to retry');

    await screen.findByRole('img', { name: 'Sent' });
    expect(await listMessages(ada, room)).toMatchObject([{ text: 'Lunch at noon' }]);
  });

  it('is replaced by its edited text', async () => {
    const { ada, room } = await renderFailedMessage();

    await selectMessageAction('Lunch at noon', 'Edit');
    await screen.findByDisplayValue('Lunch at noon');
    await typeInComposer('Lunch at one');
    await pressButton('Save changes');

    await screen.findByRole('img', { name: 'Sent' });
    expect(await listMessages(ada, room)).toMatchObject([{ text: 'Lunch at one' }]);
    expect(screen.queryByText('Lunch at noon')).toBeNull();
  });

  it('is deleted from the outbox', async () => {
    await renderFailedMessage();

    await selectMessageAction('Lunch at noon', 'Delete');
    await screen.findByText('Delete this message?');
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryAllByText('Lunch at noon', { includeHiddenElements: true }).length).toBe(0));
  });
});
