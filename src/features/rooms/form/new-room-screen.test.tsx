import { fireEvent, screen } from '@testing-library/react-native';

import { createRoom, listRooms } from '../../../../test/fixtures/rooms';
import { createTeam } from '../../../../test/fixtures/teams';
import { createAdmin, createUser } from '../../../../test/fixtures/users';
import { fillField, pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function openForm(name: string) {
  const ada = await createAdmin(server, 'Ada Byron');
  const ben = await createUser(server, 'Ben Okri');
  const app = await renderApp({ user: ada, route: '/rooms/new' });
  await fillField('Name', name);
  return { ada, ben, app };
}

async function selectOption(text: string) {
  fireEvent.press(await screen.findByText(text));
}

it('creates a private group with the chosen people and opens it', async () => {
  const { ben } = await openForm('  Hiring panel ');
  await selectOption('Private group');
  await pressButton('Add people');
  await selectOption('Ben Okri');
  await pressButton('Done');
  await screen.findByText('1 person chosen');

  await pressButton('Create room');

  expect(await screen.findByLabelText('Message Hiring panel')).toBeVisible();
  expect(await listRooms(ben)).toMatchObject([{ type: 'group', name: 'Hiring panel' }]);
});

it('creates a cross-team room with the members of its teams', async () => {
  const { ada, ben } = await openForm('Launch');
  await createTeam(ada, 'Design', [ada]);
  await createTeam(ada, 'Support', [ben]);
  for (const option of ['Cross-team room', 'Design', 'Support']) await selectOption(option);

  await pressButton('Create room');

  await screen.findByLabelText('Message Launch');
  expect(await listRooms(ben)).toMatchObject([{ type: 'crossTeam', name: 'Launch' }]);
});

it('asks for two teams for a cross-team room', async () => {
  await openForm('Launch');
  await selectOption('Cross-team room');

  await pressButton('Create room');

  expect(await screen.findByText('Choose at least two teams')).toBeVisible();
});

it.each([
  ['Enter a name', '   '],
  ['Use at most 80 characters', 'x'.repeat(81)],
])('shows "%s" for an invalid name', async (expectedMessage, name) => {
  await openForm(name);

  await pressButton('Create room');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('keeps the name when a channel already has it', async () => {
  const { ben } = await openForm('Design');
  await createRoom(ben, { name: 'design' });

  await pressButton('Create room');

  expect(await screen.findByText('A channel already has that name')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Design');
});

it('says that it needs a connection', async () => {
  const { app } = await openForm('design');
  await app.network.setOnline(false);

  await pressButton('Create room');

  expect(await screen.findByText("You're offline. Connect and try again.")).toBeVisible();
});

it('asks before discarding what was typed', async () => {
  await openForm('design');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('lets an admin add a missing team without leaving the form', async () => {
  await openForm('Launch');
  await selectOption('Cross-team room');
  await pressButton(/New team/);
  await fillField('Team name', 'Support');

  await pressButton('Create team');

  expect(await screen.findByRole('checkbox', { name: /Support/ })).toBeVisible();
});
