import { fireEvent, screen } from '@testing-library/react-native';

import { sendOldMessages } from '../../../../test/fixtures/retention';
import { createRoom } from '../../../../test/fixtures/rooms';
import { createAdmin } from '../../../../test/fixtures/users';
import { fillField, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

/** The workspace has a channel with two old messages. */
async function openAdminConsole(channelDays: number | null = null) {
  const ada = await createAdmin(server, 'Ada Byron');
  await sendOldMessages(ada, await createRoom(ada), ['First', 'Second']);
  await ada.api.patch('/workspace', { retentionDefaults: { channel: channelDays } });
  return { ada, ...(await renderApp({ user: ada, route: '/admin' })) };
}

async function selectChannelPeriod(name: string) {
  await pressButton(/^Channels/);
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it('says how many messages a shorter period deletes before saving it', async () => {
  const { ada } = await openAdminConsole();

  await selectChannelPeriod('1 day');

  expect(await screen.findByText(/^2 messages will be deleted/)).toBeOnTheScreen();
  expect(await ada.api.get('/workspace')).toMatchObject({ retentionDefaults: { channel: null } });
});

it('saves a longer period without a confirmation', async () => {
  await openAdminConsole(30);

  await selectChannelPeriod('365 days');

  expect(await screen.findByRole('button', { name: /365 days$/ })).toBeOnTheScreen();
});

it('saves a custom number of days', async () => {
  await openAdminConsole();
  await selectChannelPeriod('Custom');

  await fillField('Number of days', ' 45 ');
  await pressButton('Continue');
  await pressButton('Shorten');

  expect(await screen.findByRole('button', { name: /45 days$/ })).toBeOnTheScreen();
});

it('rejects zero days', async () => {
  await openAdminConsole();
  await selectChannelPeriod('Custom');

  await fillField('Number of days', '0');
  await pressButton('Continue');

  expect(await screen.findByText('Enter a whole number from 1 to 36500')).toBeOnTheScreen();
});

it('shows the result of "Run now"', async () => {
  await openAdminConsole(1);

  await pressButton('Run now');
  await pressDialogButton('Run the cleanup now?', 'Run now');

  expect(await screen.findByText(/^Today .* 2 messages deleted$/)).toBeOnTheScreen();
});
