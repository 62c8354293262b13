import { fireEvent, screen, within } from '@testing-library/react-native';

import { sendMessage, sendMessages } from '../../../test/fixtures/messages';
import { createRoom } from '../../../test/fixtures/rooms';
import { createSharedRoom } from '../../../test/fixtures/shared-room';
import type { TestUser } from '../../../test/fixtures/users';
import {
  findHeading,
  pressButton,
  pressDialogButton,
  waitUntilTextIsGone,
  waitUntilVisible,
} from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

async function typeQuery(query: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

async function renderSearch(user: TestUser, query: string, route = '/search') {
  const app = await renderApp({ user, route });
  await typeQuery(query);
  return app;
}

it('shows a result with its sender, its room and the match marked', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await sendMessage(ben, room, 'The crème brûlée is here');

  await renderSearch(ada, 'creme');

  const result = within(await screen.findByRole('button', { name: /The crème brûlée is here/ }));
  for (const text of ['Ben Okri', '# design', 'crème']) expect(result.getByText(text)).toBeVisible();
});

it('opens a reply in its thread, highlighted', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  const parent = await sendMessage(ada, room, 'Which icons?');
  await sendMessage(ben, room, 'The outline ones', { threadParentId: parent.id });
  await renderSearch(ada, 'outline');

  await pressButton(/The outline ones/);

  await waitUntilVisible(() => findHeading('Thread'));
  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/The outline ones/);
});

it.each([
  ['Room', 'design'],
  ['Sender', 'Ben Okri'],
  ['Date', 'Past month'],
  ['Date', 'On a date…'],
])('narrows the results by %s: %s', async (filterName, optionName) => {
  const { ada, ben, room } = await createSharedRoom(server);
  await sendMessages(ada, await createRoom(ada, { name: 'finance' }), ['old budget'], {
    createdAt: new Date('2020-01-01'),
  });
  await sendMessage(ben, room, 'new budget');
  await renderSearch(ada, 'budget');
  await screen.findByText('old budget');

  await pressButton(`${filterName} filter`);
  await pressDialogButton(filterName, optionName);

  await waitUntilTextIsGone('old budget');
  expect(await screen.findByText('new budget')).toBeVisible();
});

it('offers to clear the filters when nothing matches', async () => {
  const { ada, room } = await createSharedRoom(server);
  await sendMessage(ada, await createRoom(ada, { name: 'finance' }), 'new budget');
  await renderSearch(ada, 'budget', `/search?roomId=${room.id}`);

  await pressButton('Clear filters');

  expect(await screen.findByText('new budget')).toBeVisible();
});

it('removes a result when its message is deleted', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  const message = await sendMessage(ben, room, 'new budget');
  await renderSearch(ada, 'budget');
  await screen.findByText('new budget');

  await ben.api.delete(`/messages/${message.id}`);

  expect(await findHeading('No matches')).toBeVisible();
});

it('holds a search while offline and runs it on reconnecting', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await sendMessages(ben, room, ['red icons', 'blue icons']);
  const { network } = await renderSearch(ada, 'red');
  await screen.findByText('red icons');

  await network.setOnline(false);
  await typeQuery('blue');
  expect(await screen.findByText('Not available offline')).toBeVisible();

  await network.setOnline(true);
  expect(await screen.findByText('blue icons')).toBeVisible();
});

it('repeats a recent search after a restart', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await sendMessage(ben, room, 'new budget');
  const app = await renderSearch(ada, 'budget');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await app.restart('/search');

  await pressButton('budget');

  expect(await screen.findByText('new budget')).toBeVisible();
});
