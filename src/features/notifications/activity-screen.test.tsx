import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sendMessage } from '../../../test/fixtures/messages';
import { createSharedRoom } from '../../../test/fixtures/shared-room';
import { DRAWER_QUERY_OPTIONS, findHeading, pressButton, waitUntilTextIsGone } from '../../../test/jest/interactions';
import { renderApp } from '../../../test/jest/render-app';
import { setUpServer } from '../../../test/jest/set-up-server';

const server = setUpServer();

/** Ada has an unread mention and an unread reply. */
async function renderWithActivity(route = '/activity') {
  const { ada, ben, room } = await createSharedRoom(server);
  const parent = await sendMessage(ada, room, 'Which icons?');
  await sendMessage(ben, room, 'The outline ones', { threadParentId: parent.id });
  await sendMessage(ben, room, '@ada lunch?');
  return renderApp({ user: ada, route });
}

function expectUnreadRowCount(expectedCount: number) {
  return waitFor(() => expect(screen.queryAllByLabelText(/^Unread, /).length).toBe(expectedCount));
}

it('replaces its empty state with a mention as it arrives', async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await renderApp({ user: ada, route: '/activity' });
  await findHeading("You're all caught up");

  await sendMessage(ben, room, '@ada lunch?');

  expect(await screen.findByText('Ben Okri in # design')).toBeVisible();
});

it('shows badges in the header and the drawer', async () => {
  await renderWithActivity('/');

  expect(await screen.findByRole('button', { name: 'New activity' })).toBeVisible();
  expect(screen.getByLabelText('New: 2', DRAWER_QUERY_OPTIONS)).toBeOnTheScreen();
});

it('filters by kind', async () => {
  await renderWithActivity();
  await screen.findByText('Ben Okri in # design');

  fireEvent.press(screen.getByRole('radio', { name: 'Threads' }));

  await waitUntilTextIsGone('Ben Okri in # design');
  expect(await screen.findByText('Ben Okri replied')).toBeVisible();
});

it("opens an entry's message", async () => {
  await renderWithActivity();

  await pressButton(/Ben Okri replied/);

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/The outline ones/);
});

it('marks one entry as read from its long-press menu', async () => {
  await renderWithActivity();

  fireEvent(await screen.findByRole('button', { name: /Ben Okri replied/ }), 'longPress');
  await pressButton('Mark as read');

  await expectUnreadRowCount(1);
});

it('marks all entries as read', async () => {
  await renderWithActivity();
  await expectUnreadRowCount(2);

  await pressButton('Mark all as read');

  await expectUnreadRowCount(0);
});

it('shows its cached entries after an offline restart', async () => {
  const app = await renderWithActivity();
  await screen.findByText('Ben Okri replied');
  await app.network.setOnline(false);

  await app.restart('/activity');

  expect(await screen.findByText('Ben Okri replied')).toBeVisible();
});
