import { fireEvent, screen } from '@testing-library/react-native';

import { sendMessage } from '../../../../test/fixtures/messages';
import { createSharedRoom } from '../../../../test/fixtures/shared-room';
import { fillField, pressButton } from '../../../../test/jest/interactions';
import { findInFeed, selectMessageAction } from '../../../../test/jest/message-interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

beforeEach(async () => {
  const { ada, ben, room } = await createSharedRoom(server);
  await sendMessage(ben, room, 'Lunch at noon');
  await renderApp({ user: ada, route: `/rooms/${room.id}` });
  await selectMessageAction('Lunch at noon', 'More reactions');
});

it('reacts with an emoji of the chosen category', async () => {
  fireEvent.press(await screen.findByRole('radio', { name: 'Food' }));

  await pressButton('grapes');

  expect(await findInFeed('🍇 1')).toBeVisible();
});

it('finds an emoji by a keyword', async () => {
  await fillField('Search emoji', 'launch');

  expect(await screen.findByRole('button', { name: 'rocket' })).toBeVisible();
});

it('says when no emoji matches', async () => {
  await fillField('Search emoji', 'xyzzy');

  expect(await screen.findByText('No matches')).toBeVisible();
});

it('offers skin tones on a long press', async () => {
  await fillField('Search emoji', 'thumbs up');
  fireEvent(await screen.findByRole('button', { name: 'thumbs up' }), 'longPress');

  await pressButton('thumbs up: medium skin tone');

  expect(await findInFeed('👍🏽 1')).toBeVisible();
});
