import { screen } from '@testing-library/react-native';

import { createConversation } from '../../../../test/fixtures/conversations';
import { sendMessage } from '../../../../test/fixtures/messages';
import { pressButton } from '../../../../test/jest/interactions';
import { findInFeed, selectMessageAction } from '../../../../test/jest/message-interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function createMessage() {
  const conversation = await createConversation(server);
  const { id } = await sendMessage(conversation.ben, conversation.room, 'Review on Thursday');
  return { ...conversation, messagePath: `/messages/${id}` };
}

async function renderSavedMessage() {
  const fixture = await createMessage();
  await fixture.ada.api.put(`${fixture.messagePath}/saved`);
  await renderApp({ user: fixture.ada, route: '/saved' });
  await screen.findByText('Review on Thursday');
  return fixture;
}

describe('Saved', () => {
  it('marks a message that the user saves', async () => {
    const { ada, route } = await createMessage();
    await renderApp({ user: ada, route });

    await selectMessageAction('Review on Thursday', 'Save');

    expect(await findInFeed('saved')).toBeVisible();
  });

  it('opens a message in its room', async () => {
    await renderSavedMessage();

    await pressButton('Review on Thursday');

    expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Review on Thursday/);
  });

  it('restores a removed message on Undo', async () => {
    await renderSavedMessage();
    await pressButton('Remove from Saved');
    await screen.findByText('Nothing saved yet');

    await pressButton('Undo');

    expect(await screen.findByText('Review on Thursday')).toBeVisible();
  });

  it('drops a message that its sender deletes', async () => {
    const { ben, messagePath } = await renderSavedMessage();

    await ben.api.delete(messagePath);

    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  });
});

describe('Pinned messages', () => {
  it('lists a message that the user pins', async () => {
    const { ada, route } = await createMessage();
    await renderApp({ user: ada, route });
    await selectMessageAction('Review on Thursday', 'Pin to room');
    await findInFeed('pinned');

    await pressButton('# design, Room settings');
    await pressButton('Pinned messages');

    expect(await screen.findByRole('button', { name: 'Review on Thursday' })).toBeVisible();
  });

  it("follows another member's pin and unpin", async () => {
    const { ada, ben, route, messagePath } = await createMessage();
    await renderApp({ user: ada, route: `${route}/pinned` });
    await screen.findByText('Nothing pinned yet');

    await ben.api.put(`${messagePath}/pin`);
    await screen.findByText('Review on Thursday');
    await ben.api.delete(`${messagePath}/pin`);

    expect(await screen.findByText('Nothing pinned yet')).toBeVisible();
  });
});
