import { screen } from '@testing-library/react-native';

import { createAgent, createAgentFixture, createThreadFixture, setModelBehavior } from '../../../test/fixtures/agents';
import { pressButton, waitUntilTextIsGone } from '../../../test/jest/interactions';
import { findComposer, findInFeed, sendFromComposer, typeInComposer } from '../../../test/jest/message-interactions';
import { renderApp } from '../../../test/jest/render-app';
import { holdResponses } from '../../../test/jest/request-faults';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

describe('the composer', () => {
  it.each([
    ['/ask Who books the venue?', /This is what people said/],
    ['/summarise', 'Decided:'],
  ])('posts the answer to %s', async (command, expectedText) => {
    const { ben, room } = await createAgentFixture(server);
    await renderApp({ user: ben, route: `/rooms/${room.id}` });

    await sendFromComposer(command);

    expect(await findInFeed(expectedText)).toBeOnTheScreen();
  });

  it('keeps what the user types while a question is being sent', async () => {
    const { ben, room } = await createAgentFixture(server);
    await renderApp({ user: ben, route: `/rooms/${room.id}` });
    const runRequest = holdResponses(/^POST .*\/runs$/);
    await sendFromComposer('/ask Who?');
    await runRequest.firstResponse;

    await typeInComposer('/ask Who? Lunch is here');
    runRequest.release();

    expect(await screen.findByDisplayValue('Lunch is here')).toBeOnTheScreen();
  });

  it('keeps the question when no model is connected, and says who can connect one', async () => {
    const { ben, room } = await createThreadFixture(server);
    await renderApp({ user: ben, route: `/rooms/${room.id}` });

    await sendFromComposer('/ask Who?');

    await screen.findByText('A workspace admin can connect one in the Admin Console.');
    await pressButton('Dismiss');
    expect(await findComposer()).toHaveDisplayValue('/ask Who?');
  });
});

describe('Summarise', () => {
  it('tells a member who can add an agent', async () => {
    const { ada, ben, threadRoute } = await createThreadFixture(server);
    await createAgent(ada);
    await renderApp({ user: ben, route: threadRoute });

    await pressButton('Summarise');

    expect(await screen.findByText('A room owner can add one in Room settings.')).toBeOnTheScreen();
  });

  it('continues once an owner has added the offered agent', async () => {
    const { ada, threadRoute } = await createThreadFixture(server);
    await createAgent(ada);
    await renderApp({ user: ada, route: threadRoute });
    await pressButton('Summarise');

    await pressButton('Add Assistant');

    expect(await findInFeed('Decided:')).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    const { ben, threadRoute } = await createAgentFixture(server);
    const app = await renderApp({ user: ben, route: threadRoute });
    await findComposer();
    await app.network.setOnline(false);

    await pressButton('Summarise');

    expect(await screen.findByText('Agents need a connection')).toBeOnTheScreen();
  });

  it('shows a failure from before the app started, until it is dismissed', async () => {
    const { ben, threadRoute, requestSummary } = await createAgentFixture(server);
    await setModelBehavior(server, { errors: [{ status: 500 }] });
    await requestSummary(ben);
    await renderApp({ user: ben, route: threadRoute });
    expect(await screen.findByText("Agent didn't respond")).toBeOnTheScreen();

    await pressButton('Dismiss');

    await waitUntilTextIsGone("Agent didn't respond");
  });
});

it('removes an agent in Room Settings', async () => {
  const { ada, room, agent } = await createAgentFixture(server);
  await renderApp({ user: ada, route: `/rooms/${room.id}/settings` });
  await pressButton('Assistant');

  await pressButton('Remove from room');

  await screen.findByText('Removed Assistant');
  expect(await ada.api.get(`/agents/${agent.id}`)).toMatchObject({ roomIds: [] });
});
