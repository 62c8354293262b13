import { fireEvent, screen } from '@testing-library/react-native';

import { createBotFixture, createBotRoom, listBots } from '../../../../test/fixtures/bots';
import { sendMessage } from '../../../../test/fixtures/messages';
import { createRoom } from '../../../../test/fixtures/rooms';
import type { TestUser } from '../../../../test/fixtures/users';
import { fillField, pressButton, pressDialogButton, waitUntilTextIsGone } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { dropRequests } from '../../../../test/jest/request-faults';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { deviceDatePicker } from '../../../services/date-picker';
import { BOT_PRESETS } from '../definition/bot-presets';

const server = setUpServer();

async function renderBot() {
  const fixture = await createBotFixture(server);
  const finance = await createRoom(fixture.ada, { name: 'finance' });
  await renderApp({ user: fixture.ada, route: `/bots/${fixture.bot.id}` });
  return { ...fixture, finance };
}

async function renderNewBot(presetId = '') {
  const fixture = await createBotRoom(server);
  await renderApp({
    user: fixture.ada,
    route: `/bots/new?presetId=${presetId}`,
    services: { datePicker: deviceDatePicker },
  });
  return fixture;
}

async function pressOption(role: 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function closeSheet() {
  await pressButton('Done');
  await waitUntilTextIsGone('Done');
}

async function saveBot(admin: TestUser) {
  await pressButton('Save');
  await screen.findByText(/is active$/);
  return listBots(admin);
}

describe('a new bot', () => {
  it.each(BOT_PRESETS)('saves the preset $name unchanged as an active bot', async ({ id, name }) => {
    const { ada } = await renderNewBot(id);

    await pressButton('Save');
    await pressDialogButton('Save without a room?', 'Save anyway');

    await screen.findByText(`${name} is active`);
    expect(await listBots(ada)).toMatchObject([{ name, status: 'active' }]);
  });

  it('names everything that is missing', async () => {
    await renderNewBot();

    await pressButton('Save');

    for (const message of ['Enter a name', 'Enter what to look for', 'Add at least one action']) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  it('is not created twice when adding it to a room fails at first', async () => {
    const { ada, room } = await renderNewBot('purchase');
    await pressButton(/Choose rooms/);
    await pressOption('checkbox', 'design');
    await closeSheet();
    const restoreRequests = dropRequests(/^PUT .*\/bots\//);
    await pressButton('Save');
    await screen.findByText("Can't reach server");
    restoreRequests();

    expect(await saveBot(ada)).toMatchObject([{ roomIds: [room.id] }]);
  });
});

describe('the trigger', () => {
  async function enterInvalidPattern() {
    await renderBot();
    await pressButton(/A message matches/);
    await pressOption('radio', 'Pattern');
    await fillField('Regular expression', '(unclosed');
  }

  it('reports a bad pattern while it is typed', async () => {
    await enterInvalidPattern();

    expect(await screen.findByText(/That pattern isn't valid/)).toBeOnTheScreen();
  });

  it('reports a bad pattern under its row when saved', async () => {
    await enterInvalidPattern();
    await pressButton('Dismiss');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /That pattern isn't valid/ })).toHaveTextContent(
      /A message matches/,
    );
  });

  it('saves the days and the time of a schedule', async () => {
    const { ada } = await renderNewBot('stand-up');
    await pressButton(/On a schedule/);
    await pressOption('checkbox', 'Friday');
    await pressButton(/Time/);
    const timestamp = new Date(2027, 0, 11, 8, 45).getTime();
    fireEvent(await screen.findByTestId('calendar'), 'change', { nativeEvent: { timestamp } });
    await pressButton('Set time');
    await screen.findByText('8:45');
    await closeSheet();

    await pressButton('Save');
    await pressDialogButton('Save without a room?', 'Save anyway');

    await screen.findByText(/is active$/);
    expect(await listBots(ada)).toMatchObject([{ trigger: { cron: '45 8 * * 1,2,3,4' } }]);
  });

  it('reports a schedule that never runs', async () => {
    await renderNewBot('stand-up');
    await pressButton(/On a schedule/);
    await pressOption('radio', 'Custom');

    await fillField('Cron expression', '0 9 30 2 *');

    expect(await screen.findByText(/That date never comes/)).toBeOnTheScreen();
  });
});

describe('the actions', () => {
  it('adds the bot to the room that it routes to', async () => {
    const { ada, finance } = await renderBot();
    await pressButton('Add action');
    await pressButton(/Route to room/);
    await pressOption('radio', 'finance');
    await closeSheet();

    const [bot] = await saveBot(ada);

    expect(bot?.actions.at(-1)).toEqual({ kind: 'routeToRoom', roomId: finance.id });
    expect(bot?.roomIds).toContain(finance.id);
  });

  it('moves an action up', async () => {
    await renderBot();
    await pressButton(/2\. Create task/);

    await pressButton('Move up');

    expect(await screen.findByText('1. Create task')).toBeOnTheScreen();
  });

  it('restores a removed action on Undo', async () => {
    await renderBot();
    await pressButton(/1\. Request approval/);
    await pressButton('Remove');
    await screen.findByText('1. Create task');

    await pressButton('Undo');

    expect(await screen.findByText('1. Request approval')).toBeOnTheScreen();
  });

  it('keeps what was typed when its sheet is dismissed, and asks before discarding it', async () => {
    await renderBot();
    await pressButton(/2\. Create task/);
    await fillField('Title', 'Buy it');
    await pressButton('Dismiss');
    await screen.findByText('Buy it');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a test run', () => {
  it('shows what each action would do, and the recent matches', async () => {
    const { ben, room } = await renderBot();
    await sendMessage(ben, room, '/purchase Icons');
    await fillField('Sample message', '/purchase Desk');

    await pressButton('Test run');

    expect(await screen.findByText('Would ask Ada Byron to approve “Desk”')).toBeOnTheScreen();
    expect(screen.getByText('Would create “Order Desk”')).toBeOnTheScreen();
    expect(screen.getByText('Matches 1 message from the past 30 days. Nothing was posted.')).toBeOnTheScreen();
  });

  it('says when the sample does not match', async () => {
    await renderBot();
    await fillField('Sample message', 'hello');

    await pressButton('Test run');

    expect(await screen.findByText(/This sample doesn't match/)).toBeOnTheScreen();
  });
});
