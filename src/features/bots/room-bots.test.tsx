import { screen } from '@testing-library/react-native';

import { createBot, createBotFixture, createBotRoom, listBots } from '../../../test/fixtures/bots';
import { pressButton } from '../../../test/jest/interactions';
import { findComposer, sendFromComposer, typeInComposer } from '../../../test/jest/message-interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

describe('Room Settings', () => {
  it('adds a bot after showing what it does', async () => {
    const { ada, room, route } = await createBotRoom(server);
    await createBot(ada, []);
    await renderApp({ user: ada, route: `${route}/settings` });
    await pressButton('Add agents and bots');
    await pressButton(/Purchases/);
    await screen.findByText('1. Request approval');

    await pressButton('Add to room');

    await screen.findByText('Added Purchases');
    expect(await listBots(ada)).toMatchObject([{ roomIds: [room.id] }]);
  });

  it('removes a bot', async () => {
    const { ada, route } = await createBotFixture(server);
    await renderApp({ user: ada, route: `${route}/settings` });
    await pressButton('Purchases');

    await pressButton('Remove from room');

    await screen.findByText('Removed Purchases');
    expect(await listBots(ada)).toMatchObject([{ roomIds: [] }]);
  });

  it('lets a member read what a bot does, but not remove it', async () => {
    const { ben, route } = await createBotFixture(server);
    await renderApp({ user: ben, route: `${route}/settings` });

    await pressButton('Purchases');

    expect(await screen.findByText('2. Create task')).toBeOnTheScreen();
    expect(screen.queryByText('Remove from room')).toBeNull();
  });
});

describe('the composer', () => {
  async function renderComposer() {
    const { ben, route } = await createBotFixture(server);
    await renderApp({ user: ben, route });
    await typeInComposer('/pu');
    await screen.findByRole('button', { name: /\/purchase/ });
  }

  it("completes a bot's command", async () => {
    await renderComposer();

    await pressButton(/\/purchase/);

    expect(await findComposer()).toHaveDisplayValue('/purchase ');
  });

  it('keeps a command that lacks the text it needs', async () => {
    await renderComposer();

    await sendFromComposer('/purchase');

    expect(await screen.findByText('Add the details after /purchase')).toBeOnTheScreen();
    expect(await findComposer()).toHaveDisplayValue('/purchase');
  });
});
