import { screen } from '@testing-library/react-native';

import { createBot, createBotFixture, createBotRoom } from '../../../test/fixtures/bots';
import { sendMessage, sendMessages } from '../../../test/fixtures/messages';
import { createRoom } from '../../../test/fixtures/rooms';
import { fillField, findHeading, pressButton, pressDialogButton } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

async function renderBots() {
  const fixture = await createBotFixture(server);
  await renderApp({ user: fixture.ada, route: '/bots' });
  return fixture;
}

async function selectBotAction(label: string) {
  await pressButton('Actions for Purchases');
  await pressButton(label);
}

it('lists a bot with its trigger and status', async () => {
  await renderBots();

  expect(await screen.findByRole('button', { name: /^Purchases/ })).toHaveTextContent(/Command \/purchase.*Active/);
});

it('pauses a bot', async () => {
  await renderBots();

  await selectBotAction('Pause');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it('resumes a paused bot', async () => {
  await renderBots();

  await selectBotAction('Pause');
  await screen.findByText('Paused');
  await selectBotAction('Resume');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('renames a bot', async () => {
  await renderBots();
  await selectBotAction('Rename');

  await fillField('Name', 'Expenses');
  await pressDialogButton('Rename bot', 'Rename');

  expect(await screen.findByRole('button', { name: 'Actions for Expenses' })).toBeOnTheScreen();
});

it('deletes a bot after a confirmation', async () => {
  await renderBots();

  await selectBotAction('Delete bot');
  await pressDialogButton('Delete “Purchases”?', 'Delete');

  expect(await findHeading('No bots yet')).toBeOnTheScreen();
});

it('shows who triggered each run, and where', async () => {
  const { ben, room } = await renderBots();
  await sendMessage(ben, room, '/purchase Monitor');

  await selectBotAction('Run history');

  expect(await screen.findByText('Ben Okri in # design')).toBeOnTheScreen();
});

it('explains why a bot has stopped', async () => {
  const { ada, ben, room } = await createBotRoom(server);
  const destination = await createRoom(ada, { name: 'finance' });
  const bot = await createBot(ada, [room], { actions: [{ kind: 'routeToRoom', roomId: destination.id }] });
  await renderApp({ user: ada, route: `/bots/${bot.id}` });
  await sendMessages(ben, room, Array(5).fill('/purchase Monitor'));

  await pressButton('See why');

  expect(await screen.findAllByText("The bot isn't in the other room")).not.toHaveLength(0);
});

it('refuses a member', async () => {
  const { ben } = await createBotRoom(server);

  await renderApp({ user: ben, route: '/bots/new' });

  expect(await findHeading("You don't have access")).toBeOnTheScreen();
});
