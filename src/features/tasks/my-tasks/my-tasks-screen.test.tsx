import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createBoard, createTask, getTask, updateTask } from '../../../../test/fixtures/tasks';
import { pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { formatIsoDate } from '../../../lib/format-date';

const server = setUpServer();

const EMPTY_TITLE = 'Nothing on your plate';

/** Ben assigns a task to Ada while `route` is open on her device. */
async function renderAssignment(route = '/my-tasks') {
  const { ada, ben, list } = await createBoard(server);
  const app = await renderApp({ user: ada, route });
  const task = await createTask(ben, list, { assigneeIds: [ada.id] });
  await screen.findByText(task.title);
  return { ada, ben, task, app };
}

it('groups tasks by due date', async () => {
  const { ada, list } = await createBoard(server);
  for (const dayCount of [8, null, 7, 0, -1]) {
    const dueAt = dayCount === null ? null : formatIsoDate(addDays(new Date(), dayCount));
    await createTask(ada, list, { assigneeIds: [ada.id], dueAt });
  }

  await renderApp({ user: ada, route: '/my-tasks' });

  await screen.findByText('No due date');
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['My tasks', 'Overdue', 'Today', 'Next 7 days', 'Later', 'No due date']);
});

it('removes a task when a colleague unassigns the user', async () => {
  const { ben, task } = await renderAssignment();

  await updateTask(ben, task, { assigneeIds: [] });

  expect(await screen.findByText(EMPTY_TITLE)).toBeVisible();
});

it('marks a task as done, and reopens it on Undo', async () => {
  const { ada, task } = await renderAssignment();

  await pressButton(`Mark “${task.title}” as done`);
  await screen.findByText(EMPTY_TITLE);
  await waitFor(async () => expect((await getTask(ada, task)).stage).toBe('Done'));
  await pressButton('Undo');

  await waitFor(async () => expect((await getTask(ada, task)).stage).toBe('To do'));
  expect(screen.getByText(task.title)).toBeVisible();
});

it('opens a task offline although its room was never opened', async () => {
  const { app, task } = await renderAssignment();
  await app.network.setOnline(false);
  await app.restart('/my-tasks');

  fireEvent.press(await screen.findByText(task.title));

  expect(await screen.findByDisplayValue(task.title)).toBeVisible();
});

it('opens a task from its entry in Activity', async () => {
  const { task } = await renderAssignment('/activity');

  fireEvent.press(screen.getByText('Ben Okri assigned you a task'));

  expect(await screen.findByDisplayValue(task.title)).toBeVisible();
});
