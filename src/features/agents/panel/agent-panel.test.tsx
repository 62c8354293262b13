import { fireEvent, screen } from '@testing-library/react-native';

import { createAgent, createAgentFixture, setModelBehavior } from '../../../../test/fixtures/agents';
import { createUser } from '../../../../test/fixtures/users';
import { fillField, pressButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function renderPanel(behavior: Parameters<typeof setModelBehavior>[1] = {}) {
  const { ben, room, panelRoute } = await createAgentFixture(server);
  await setModelBehavior(server, behavior);
  const app = await renderApp({ user: ben, route: panelRoute });
  await fillField('Ask Assistant', 'When is the launch?');
  return { app, ben, room };
}

it("names the model's host", async () => {
  await renderPanel();

  expect(screen.getByText(/model at 127\.0\.0\.1$/)).toBeOnTheScreen();
});

it('shows the answer as it streams', async () => {
  await renderPanel({ text: 'On **Friday** at noon', pauseAfterWordCount: 2 });

  await pressButton('Send');

  expect(await screen.findByText('On Friday')).toBeOnTheScreen();
});

it('cancels a run', async () => {
  const { ben, room } = await renderPanel({ pauseAfterWordCount: 1 });
  await pressButton('Send');

  await pressButton('Cancel');

  await waitUntilTextIsGone('Cancel');
  expect(await ben.api.get(`/rooms/${room.id}/latest-agent-run`)).toMatchObject({ run: { status: 'cancelled' } });
});

it('retries a failed run with the same prompt', async () => {
  await renderPanel({ errors: [{ status: 500 }] });
  await pressButton('Send');

  await pressButton('Retry');

  await screen.findByText('Assistant answered');
  expect(screen.getByText('When is the launch?')).toBeOnTheScreen();
});

it('shows an answer that was finished while the device was offline', async () => {
  const { app } = await renderPanel({ pauseAfterWordCount: 1 });
  await pressButton('Send');
  await screen.findByText('Assistant is writing…');

  await app.network.setOnline(false);
  await setModelBehavior(server, {});
  await app.network.setOnline(true);

  expect(await screen.findByText('Assistant answered')).toBeOnTheScreen();
});

it('keeps a prompt that could not be sent', async () => {
  const { app } = await renderPanel();
  await app.network.setOnline(false);

  await pressButton('Send');

  await screen.findByText("You're offline. Connect and try again.");
  expect(screen.getByLabelText('Ask Assistant')).toHaveDisplayValue('When is the launch?');
});

it('sends a suggested prompt to the selected agent', async () => {
  const { ada, room, panelRoute } = await createAgentFixture(server);
  const copywriter = await createAgent(ada, { name: 'Copywriter', capabilities: ['generate'] });
  await ada.api.put(`/rooms/${room.id}/agents/${copywriter.id}`);
  await renderApp({ user: ada, route: panelRoute });

  fireEvent.press(await screen.findByRole('radio', { name: /Copywriter/ }));
  await pressButton('Draft a weekly update');

  expect(await screen.findByText('Copywriter answered')).toBeOnTheScreen();
});

it('asks a reader of a channel to join it', async () => {
  const { panelRoute } = await createAgentFixture(server);

  await renderApp({ user: await createUser(server, 'Cleo Marsh'), route: panelRoute });

  expect(await screen.findByText('Join this channel first')).toBeOnTheScreen();
});
