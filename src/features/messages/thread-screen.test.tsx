import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { createConversation } from '../../../test/fixtures/conversations';
import { sendMessage } from '../../../test/fixtures/messages';
import { getRoomByName } from '../../../test/fixtures/rooms';
import { pressButton } from '../../../test/jest/interactions';
import {
  findComposer,
  findInFeed,
  selectMessageAction,
  sendFromComposer,
  typeInComposer,
} from '../../../test/jest/message-interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

async function createThread() {
  const conversation = await createConversation(server);
  const parent = await sendMessage(conversation.ben, conversation.room, 'Which icons?');
  await sendMessage(conversation.ben, conversation.room, 'Your call, @ada', { threadParentId: parent.id });
  return { ...conversation, parent, threadRoute: `/threads/${parent.id}` };
}

describe('Thread', () => {
  it('counts a reply in the room without showing it there', async () => {
    const { ada, route } = await createThread();
    await renderApp({ user: ada, route });

    await pressButton('1 reply');
    await sendFromComposer('Outline');
    await findInFeed('Outline');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '2 replies' })).toBeVisible();
    expect(screen.queryByText('Outline')).toBeNull();
  });

  it("keeps its draft separate from the room's", async () => {
    const { ada, route } = await createThread();
    await renderApp({ user: ada, route });
    await pressButton('1 reply');
    await typeInComposer('For the thread');

    await pressButton('Back');
    expect(await findComposer()).toHaveDisplayValue('');

    await pressButton('1 reply');
    expect(await findComposer()).toHaveDisplayValue('For the thread');
  });

  it("clears the room's mention badge once it is read", async () => {
    const { ada, threadRoute } = await createThread();
    expect(await getRoomByName(ada, 'design')).toMatchObject({ mentionCount: 1 });

    await renderApp({ user: ada, route: threadRoute });

    await waitFor(async () => expect(await getRoomByName(ada, 'design')).toMatchObject({ mentionCount: 0 }));
  });

  it('keeps its replies when the parent is deleted', async () => {
    const { ada, ben, parent, threadRoute } = await createThread();
    await renderApp({ user: ada, route: threadRoute });
    await findInFeed('Which icons?');

    await ben.api.delete(`/messages/${parent.id}`);

    expect(await findInFeed('Message deleted')).toBeVisible();
    expect(await findInFeed(/Your call/)).toBeVisible();
  });

  it('queues a reply offline when its replies are not cached', async () => {
    const { ada, route } = await createThread();
    const { network } = await renderApp({ user: ada, route });
    await findInFeed('Which icons?');
    await network.setOnline(false);

    await selectMessageAction('Which icons?', 'Reply in thread');
    await screen.findByText("Other messages will load when you're online.");
    await sendFromComposer('Outline');

    expect(await screen.findByRole('img', { name: 'Waiting to send' })).toBeVisible();
  });

  it('says so when the parent does not exist', async () => {
    const { ada } = await createConversation(server);

    await renderApp({ user: ada, route: `/threads/${randomUUID()}` });

    expect(await screen.findByText('This thread no longer exists')).toBeVisible();
  });
});
