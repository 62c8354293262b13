import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRoom } from '../../../../test/fixtures/rooms';
import { createBoard, createTask, listTaskLists } from '../../../../test/fixtures/tasks';
import { createUser } from '../../../../test/fixtures/users';
import { findColumn, waitForColumnOrder } from '../../../../test/jest/board';
import { fillField, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { dropRequests } from '../../../../test/jest/request-faults';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function renderLists(titles: string[] = []) {
  const board = await createBoard(server, titles);
  await renderApp({ user: board.ada, route: board.route });
  await screen.findByText(titles[0] ?? 'No tasks yet – add one');
  return board;
}

async function pressMenuItem(name: string) {
  await pressButton(/choose or edit list/);
  await pressButton(name);
}

describe('states', () => {
  it('adds the first task from the empty state', async () => {
    await renderLists();

    await pressButton('Add task');
    await fillField('Title', 'P');
    await pressButton('Save');

    await waitForColumnOrder('To do', 'P');
  });

  it("shows a colleague's new task", async () => {
    const { ben, list } = await renderLists(['P']);

    await createTask(ben, list, { title: 'Q' });

    await waitForColumnOrder('To do', 'PQ');
  });

  it('keeps the cards of a stage that a colleague renames', async () => {
    const { ben, list } = await renderLists(['P', 'Q']);

    await ben.api.patch(`/lists/${list.id}`, { renamedStages: { 'To do': 'Backlog' } });

    await waitForColumnOrder('Backlog', 'PQ');
  });

  it('removes a task that a colleague deletes', async () => {
    const { ben, list } = await renderLists(['P']);
    const task = await createTask(ben, list, { title: 'Q' });
    await waitForColumnOrder('To do', 'PQ');

    await ben.api.delete(`/tasks/${task.id}`);

    await waitForColumnOrder('To do', 'P');
  });

  it('loads the tasks on Retry after a failure', async () => {
    const { ada, room } = await createBoard(server, ['P']);
    await renderApp({ user: ada, route: `/rooms/${room.id}` });
    const restoreRequests = dropRequests(/^GET \/lists/);
    fireEvent.press(await screen.findByRole('tab', { name: 'Lists' }));
    await screen.findByText("Couldn't load this");

    restoreRequests();
    await pressButton('Retry');

    await waitForColumnOrder('To do', 'P');
  });

  it('offers no changes until the user joins the channel', async () => {
    const { route } = await createBoard(server, ['P']);
    await renderApp({ user: await createUser(server, 'Cy Twombly'), route });
    await findColumn('To do');
    expect(screen.queryByRole('button', { name: 'New task' })).toBeNull();

    await pressButton('Join');

    expect(await screen.findByRole('button', { name: 'New task' })).toBeVisible();
  });

  it("refuses a private room's lists to a non-member", async () => {
    const { ada, ben } = await createBoard(server);
    const group = await createRoom(ben, { type: 'group', name: 'Hiring' });

    await renderApp({ user: ada, route: `/rooms/${group.id}/lists` });

    await waitFor(() => expect(screen.getByText("You don't have access")).toBeVisible());
  });
});

describe('lists', () => {
  it('opens a new list, and returns to the first one when it is deleted', async () => {
    await renderLists(['P']);

    await pressMenuItem('New list');
    await fillField('Name', 'Bugs');
    await pressButton('Create');
    await screen.findByText('No tasks yet – add one');
    await pressMenuItem('Delete list');
    await pressDialogButton('Delete “Bugs”?', 'Delete');

    await waitForColumnOrder('To do', 'P');
  });

  it('renames a list', async () => {
    await renderLists();

    await pressMenuItem('Rename list');
    await fillField('Name', 'Launch');
    await pressButton('Rename');

    expect(await screen.findByRole('button', { name: 'Launch, choose or edit list' })).toBeVisible();
  });
});

describe('stage editor', () => {
  it('saves added, renamed, reordered and deleted stages together', async () => {
    const { ada, room } = await renderLists(['P']);
    await pressMenuItem('Edit stages');

    await fillField('Stage 1', 'Planned');
    await pressButton('Delete In progress');
    await pressButton('Add stage');
    await fillField('Stage 2', 'Ideas');
    await pressButton('Move Ideas up');
    await pressButton('Save');

    await waitForColumnOrder('Planned', 'P');
    expect(await listTaskLists(ada, room)).toMatchObject([{ stages: ['Ideas', 'Planned', 'Done'] }]);
  });

  it("keeps a colleague's concurrent change, and saves both after a refusal", async () => {
    const { ada, ben, room, list } = await renderLists(['P']);
    await pressMenuItem('Edit stages');
    await fillField('Stage 1', 'Planned');
    await ben.api.patch(`/lists/${list.id}`, { stages: ['To do', 'In progress', 'Review', 'Done'] });
    await pressButton('Save');
    await screen.findByText(/Someone else changed these stages/);

    await pressButton('Save');

    await waitForColumnOrder('Planned', 'P');
    expect(await listTaskLists(ada, room)).toMatchObject([{ stages: ['Planned', 'In progress', 'Review', 'Done'] }]);
  });

  it('keeps a stage that has tasks', async () => {
    await renderLists(['P']);
    await pressMenuItem('Edit stages');

    await pressButton('Delete To do');

    expect(await screen.findByText("Move this stage's tasks first")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('To do')).toBeVisible();
  });

  it('shows a repeated name under its field', async () => {
    await renderLists();
    await pressMenuItem('Edit stages');

    await fillField('Stage 2', ' to  DO');
    await pressButton('Save');

    expect(await screen.findByText('Another stage has this name')).toBeVisible();
  });
});
