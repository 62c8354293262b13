import { fireEvent, screen } from '@testing-library/react-native';

import { createAdmin, createUser } from '../../../../test/fixtures/users';
import { fillField, findHeading, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import type { Team } from '../../../types/users';

const server = setUpServer();

async function renderTeams(route = '/admin/teams') {
  const ada = await createAdmin(server, 'Ada Byron');
  const team = await ada.api.post<Team>('/teams', { name: 'Design', memberIds: [ada.id] });
  await createUser(server, 'Kit Vale');
  await renderApp({ user: ada, route });
  return { ada, team };
}

async function addMembers(...names: RegExp[]) {
  await pressButton('Add people');
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
  await pressButton('Add');
}

it('creates a team with members', async () => {
  await renderTeams();
  await pressButton('New team');
  await fillField('Team name', 'Support');
  await addMembers(/Ada Byron/, /Kit Vale/);

  await pressButton('Create team');

  expect(await screen.findByRole('button', { name: /Support/ })).toHaveTextContent(/2 members/);
});

it('reports a team name that is taken', async () => {
  await renderTeams('/admin/teams/new');
  await fillField('Team name', 'design');

  await pressButton('Create team');

  expect(await screen.findByText('A team already has that name')).toBeOnTheScreen();
});

it('saves an added member beside the changes that were saved since the form opened', async () => {
  const { ada, team } = await renderTeams();
  await pressButton(/Design/);
  await addMembers(/Kit Vale/);
  const ben = await createUser(server, 'Ben Okri');
  await ada.api.patch(`/teams/${team.id}`, { name: 'Brand', addedMemberIds: [ben.id] });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Brand/ })).toHaveTextContent(/3 members/);
});

it("warns that a removed member leaves the team's rooms", async () => {
  await renderTeams();
  await pressButton(/Design/);

  await pressButton('Remove Ada Byron');

  expect(await screen.findByText("People you remove also leave this team's rooms.")).toBeOnTheScreen();
});

it('deletes a team after confirmation', async () => {
  await renderTeams();
  await pressButton(/Design/);

  await pressButton('Delete team');
  await pressDialogButton('Delete “Design”?', 'Delete');

  expect(await findHeading('No teams yet')).toBeOnTheScreen();
});

it('says that an unknown team was deleted', async () => {
  await renderTeams('/admin/teams/unknown');

  expect(await findHeading('This team was deleted')).toBeOnTheScreen();
});
