import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sendMessage } from '../../../../test/fixtures/messages';
import { createBoard, createTask, getTask, listTasks, updateTask } from '../../../../test/fixtures/tasks';
import { fillField, pressButton, pressDialogButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import { deviceDatePicker } from '../../../services/date-picker';

const server = setUpServer();

async function renderTask() {
  const board = await createBoard(server);
  const message = await sendMessage(board.ben, board.room, 'We need a brief');
  const task = await createTask(board.ada, board.list, { sourceMessageId: message.id, dueAt: '2031-01-14' });
  const app = await renderApp({ user: board.ada, route: board.route, services: { datePicker: deviceDatePicker } });
  fireEvent.press(await screen.findByText(task.title));
  await screen.findByText(message.text);

  const waitForSavedFields = (fields: object) =>
    waitFor(async () => expect(await getTask(board.ada, task)).toMatchObject(fields));
  return { ...board, app, message, task, waitForSavedFields };
}

async function chooseOption(rowName: RegExp, option: string) {
  await pressButton(rowName);
  fireEvent.press(await screen.findByRole('radio', { name: option }));
}

async function assignBen() {
  await pressButton(/^Assignees/);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Ben Okri/ }));
  await pressDialogButton('Assignees', 'Done');
  await screen.findByLabelText('Assigned to Ben Okri');
}

it('saves every field', async () => {
  const { ben, waitForSavedFields } = await renderTask();

  await fillField('Title', '  Write the\nplan ');
  await fillField('Description', 'One page');
  await chooseOption(/^Stage/, 'Done');
  await chooseOption(/^Priority/, 'Urgent');
  await assignBen();
  await pressButton(/^Due date/);
  await pressButton('Remove due date');
  await screen.findByText('None');
  await pressButton('Save');

  await waitForSavedFields({
    title: 'Write the plan',
    description: 'One page',
    stage: 'Done',
    priority: 'urgent',
    assigneeIds: [ben.id],
    dueAt: null,
  });
});

it('takes the local calendar day from the iOS calendar, whatever the time', async () => {
  const { waitForSavedFields } = await renderTask();
  await pressButton(/^Due date/);
  await pressButton('Pick a date');

  const timestamp = new Date(2031, 4, 10, 23, 59).getTime();
  fireEvent(await screen.findByTestId('calendar'), 'change', { nativeEvent: { timestamp } });
  await pressButton('Set date');
  await screen.findByText(/10 May/);
  await pressButton('Save');

  await waitForSavedFields({ dueAt: '2031-05-10' });
});

it.each([
  [' ', 'Give the task a title'],
  ['x'.repeat(201), 'Use at most 200 characters'],
])('keeps invalid title %# and says what is wrong', async (title, expectedMessage) => {
  await renderTask();

  await fillField('Title', title);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Title').props.value).toBe(title);
});

it("shows a colleague's edit without losing what the user is typing", async () => {
  const { ben, task, waitForSavedFields } = await renderTask();
  await fillField('Title', "Ada's title");

  await updateTask(ben, task, { description: "Ben's description" });
  await screen.findByDisplayValue("Ben's description");
  await pressButton('Save');

  await waitForSavedFields({ title: "Ada's title", description: "Ben's description" });
});

it("keeps the user's choice of assignees when a colleague's edit arrives", async () => {
  const { ben, task, waitForSavedFields } = await renderTask();
  await assignBen();

  await updateTask(ben, task, { title: "Ben's title" });
  await screen.findByDisplayValue("Ben's title");
  await pressButton('Save');

  await waitForSavedFields({ title: "Ben's title", assigneeIds: [ben.id] });
});

it('closes without asking when only a colleague has changed the task', async () => {
  const { ben, task } = await renderTask();
  await updateTask(ben, task, { title: "Ben's title", assigneeIds: [ben.id] });
  await screen.findByDisplayValue("Ben's title");

  await pressButton('Close');

  expect(await screen.findByRole('tab', { name: 'Board' })).toBeVisible();
});

it('asks before closing with unsaved changes', async () => {
  await renderTask();
  await fillField('Description', 'One page');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('deletes the task after a confirmation', async () => {
  const { ada, list } = await renderTask();

  await pressButton('Delete task');
  await pressDialogButton('Delete “Write the brief”?', 'Delete');

  expect(await screen.findByText('No tasks yet – add one')).toBeVisible();
  await waitFor(async () => expect(await listTasks(ada, list)).toEqual([]));
});

it('says so when a colleague deletes the task', async () => {
  const { ben, task } = await renderTask();

  await ben.api.delete(`/tasks/${task.id}`);

  await waitFor(() => expect(screen.getByText('This task was deleted')).toBeVisible());
});

it('says so when the linked message is deleted', async () => {
  const { ben, message } = await renderTask();

  await ben.api.delete(`/messages/${message.id}`);

  expect(await screen.findByText('Message deleted')).toBeVisible();
});

it('keeps the form of a task created offline when that task reaches the server', async () => {
  const { ada, list, route } = await createBoard(server, ['P']);
  const { network } = await renderApp({ user: ada, route });
  await pressButton('Add task to Done');
  await network.setOnline(false);
  await fillField('Title', 'Q');
  await pressButton('Save');
  await pressButton('Open');
  await fillField('Description', 'Typed offline');

  await network.setOnline(true);
  await waitFor(async () => expect(await listTasks(ada, list)).toHaveLength(2));
  await pressButton('Save');

  const expectedTask = { title: 'Q', stage: 'Done', description: 'Typed offline' };
  await waitFor(async () => expect(await listTasks(ada, list)).toMatchObject([{ title: 'P' }, expectedTask]));
});
