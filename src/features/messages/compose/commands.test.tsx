import { screen, waitFor } from '@testing-library/react-native';

import { listMessages } from '../../../../test/fixtures/messages';
import { createBoard, listTaskTitles } from '../../../../test/fixtures/tasks';
import { fillField, findHeading, pressButton, waitUntilVisible } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

const COMPOSER_LABEL = 'Message #design';

async function renderDraft(text: string) {
  const board = await createBoard(server);
  await renderApp({ user: board.ada, route: `/rooms/${board.room.id}` });
  await fillField(COMPOSER_LABEL, text);
  const waitForMessage = () =>
    waitFor(async () => expect(await listMessages(board.ada, board.room)).toMatchObject([{ text }]));
  return { ...board, waitForMessage };
}

it('completes a command from the start of its name', async () => {
  await renderDraft('/Ta');

  await pressButton('/task, Add a task');

  expect(screen.getByLabelText(COMPOSER_LABEL).props.value).toBe('/task ');
});

it('suggests no command in the middle of a message', async () => {
  await renderDraft('See /ta');

  expect(screen.queryByText('/task')).toBeNull();
});

it('adds a task with /task and sends no message', async () => {
  const { ada, room, list } = await renderDraft('/task Book the venue');

  await pressButton('Send');

  await waitFor(async () => expect(await listTaskTitles(ada, list)).toEqual(['Book the venue']));
  expect(screen.getByLabelText(COMPOSER_LABEL).props.value).toBe('');
  expect(await listMessages(ada, room)).toEqual([]);
});

it('opens the form for /task without a title', async () => {
  await renderDraft('/task');

  await pressButton('Send');

  await waitUntilVisible(() => findHeading('New task'));
});

it('offers to send an unknown command as text', async () => {
  const { waitForMessage } = await renderDraft('/shrug fine');

  await pressButton('Send');
  await pressButton('Send as text');

  await waitForMessage();
});

it('keeps an unknown command that the user does not send', async () => {
  await renderDraft('/tsak Book the venue');

  await pressButton('Send');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('/tsak Book the venue')).toBeVisible();
});

it('sends a path as a message without asking', async () => {
  const { waitForMessage } = await renderDraft('/usr/bin is missing');

  await pressButton('Send');

  await waitForMessage();
});
