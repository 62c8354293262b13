import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createBoard, createTask } from '../../../../test/fixtures/tasks';
import { pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';

const server = setUpServer();

async function waitForRows(expectedNumbers: number[]) {
  await waitFor(() => {
    const titles = screen.queryAllByText(/^Step \d+$/).map((title) => title.props.children);
    expect(titles).toEqual(expectedNumbers.map((number) => `Step ${number}`));
  });
}

async function renderTable() {
  const board = await createBoard(server);
  const { ada, ben, list, route } = board;
  await createTask(ada, list, { title: 'Step 10', priority: 'high', assigneeIds: [ben.id], dueAt: '2020-03-01' });
  await createTask(ada, list, { title: 'Step 2', priority: 'low', stage: 'In progress', assigneeIds: [ada.id] });
  await createTask(ada, list, { title: 'Step 3', priority: 'urgent', stage: 'Done', dueAt: '2020-01-01' });
  const app = await renderApp({ user: ada, route });
  fireEvent.press(await screen.findByRole('tab', { name: 'Table' }));
  await waitForRows([10, 2, 3]);
  return { ...board, app };
}

async function chooseFilter(label: string, option: string) {
  await pressButton(`${label} filter`);
  fireEvent.press(await within(await screen.findByLabelText(label)).findByRole('button', { name: option }));
}

it.each([
  ['title', [2, 3, 10]],
  ['priority', [3, 10, 2]],
  ['due', [3, 10, 2]],
  ['assignee', [2, 10, 3]],
  ['stage, now ascending', [3, 2, 10]],
])('sorts by %s', async (column, expectedNumbers) => {
  await renderTable();

  await pressButton(`Sort by ${column}`);

  await waitForRows(expectedNumbers);
});

it('keeps empty cells last in descending order', async () => {
  await renderTable();

  await pressButton('Sort by due');
  await pressButton('Sort by due, now ascending');

  await waitForRows([10, 3, 2]);
});

it.each([
  ['Assignee', 'Ben Okri', 10],
  ['Assignee', 'Unassigned', 3],
  ['Priority', 'Low', 2],
  ['Due', 'Overdue', 10],
])('filters by %s %s', async (label, option, expectedNumber) => {
  await renderTable();

  await chooseFilter(label, option);

  await waitForRows([expectedNumber]);
});

it('remembers the view and its filter after a restart', async () => {
  const { app, route } = await renderTable();
  await chooseFilter('Stage', 'Done');
  await waitForRows([3]);

  await app.restart(route);

  expect(await screen.findByText('1 of 3 tasks')).toBeVisible();
});

it('offers to clear filters that match nothing', async () => {
  await renderTable();
  await chooseFilter('Priority', 'Medium');

  await pressButton('Clear filters');

  await waitForRows([10, 2, 3]);
});

it('drops the filter of a stage that was renamed', async () => {
  const { ben, list } = await renderTable();
  await chooseFilter('Stage', 'Done');
  await waitForRows([3]);

  await ben.api.patch(`/lists/${list.id}`, { renamedStages: { Done: 'Shipped' } });

  expect(await screen.findByText('3 tasks')).toBeVisible();
});
