import { waitFor } from '@testing-library/react-native';

import * as fixtures from '../../../test/fixtures/tasks';
import { startHeadlessApp, waitUntilIdle } from '../../../test/jest/headless-app';
import { dropRequests, dropResponses, holdResponses } from '../../../test/jest/request-faults';
import { setUpServer } from '../../../test/jest/set-up-server';
import { getTaskListsQuery, getTasksQuery } from '../../api/tasks/task-queries';
import { useOutboxStore } from '../../store/outbox-store';
import { showToast } from '../../ui/toast';
import { flushOutbox } from '../outbox/outbox-processor';
import type { NewTask } from './task-outbox';
import { overlayTasks } from './task-overlay';
import { createTask, deleteTask, retryTaskChanges, updateTask } from './task-writes';

jest.mock('../../ui/toast', () => ({ showToast: jest.fn() }));

const server = setUpServer();

async function startWithTask() {
  const { ada, ben, room, list } = await fixtures.createBoard(server);
  const task = await fixtures.createTask(ada, list, { title: 'P' });
  const app = await startHeadlessApp(ada);
  await app.queryClient.query(getTaskListsQuery(room.id));
  await app.queryClient.query(getTasksQuery(task));

  const { listId, description, assigneeIds, priority, stage, dueAt, sourceMessageId } = task;
  const newTask: NewTask = { title: 'Q', listId, description, assigneeIds, priority, stage, dueAt, sourceMessageId };
  const getShownTasks = () =>
    overlayTasks(
      app.queryClient.getQueryData(getTasksQuery(task).queryKey)?.items ?? [],
      useOutboxStore.getState().items,
      ada.id,
    );
  async function reconnect() {
    await app.network.setOnline(true);
    await waitUntilIdle(app);
  }
  return { ada, ben, room, list, task, newTask, app, getShownTasks, reconnect };
}

it('creates a task once although its first response is lost', async () => {
  const { ada, room, list, newTask, app } = await startWithTask();
  const restoreResponses = dropResponses(/^POST \/lists/);
  await createTask(room.id, newTask);
  await waitFor(() => expect(useOutboxStore.getState().items).toMatchObject([{ attempts: 1 }]));

  restoreResponses();
  await app.restart();
  await waitUntilIdle(app);

  expect(await fixtures.listTaskTitles(ada, list)).toEqual(['P', 'Q']);
});

it('does not restore a deleted task from a late response', async () => {
  const { ben, task, app, getShownTasks } = await startWithTask();
  const { firstResponse, release } = holdResponses(/^PATCH \/tasks/);
  await updateTask(task, { title: 'Edited' });
  await firstResponse;
  await ben.api.delete(`/tasks/${task.id}`);
  await waitFor(() => expect(getShownTasks()).toEqual([]));

  release();
  await waitUntilIdle(app);

  expect(getShownTasks()).toEqual([]);
});

it("lets an offline deletion win over a colleague's later edit", async () => {
  const { ben, list, task, app, reconnect } = await startWithTask();
  await app.network.setOnline(false);
  await deleteTask(task);
  await app.restart();
  await fixtures.updateTask(ben, task, { title: 'Edited' });

  await reconnect();

  expect(await fixtures.listTasks(ben, list)).toEqual([]);
});

it('saves the rest of an offline task whose stage and assignee have gone', async () => {
  const { ada, ben, room, list, newTask, app, reconnect } = await startWithTask();
  await app.network.setOnline(false);
  await createTask(room.id, { ...newTask, stage: 'In progress', assigneeIds: [ben.id] });
  await ada.api.patch(`/lists/${list.id}`, { stages: ['To do', 'Done'] });
  await ada.api.delete(`/rooms/${room.id}/members/${ben.id}`);

  await reconnect();

  expect((await fixtures.listTasks(ada, list)).at(-1)).toMatchObject({ title: 'Q', stage: 'To do', assigneeIds: [] });
  expect(showToast).toHaveBeenLastCalledWith("Part of your task wasn't saved. That stage was renamed or deleted");
});

it('keeps a change after 5 failed attempts, until the user retries', async () => {
  const { ada, task, app, getShownTasks } = await startWithTask();
  const restoreRequests = dropRequests(/^PATCH \/tasks/);
  await updateTask(task, { title: 'Edited' });
  await waitFor(() => {
    flushOutbox();
    expect(getShownTasks()).toMatchObject([{ title: 'Edited', syncStatus: 'failed' }]);
  });

  restoreRequests();
  retryTaskChanges(task.id);
  await waitUntilIdle(app);

  expect((await fixtures.getTask(ada, task)).title).toBe('Edited');
});

it('keeps a list that is not on screen up to date, so that it opens offline', async () => {
  const { ben, list, app, getShownTasks, reconnect } = await startWithTask();
  await app.network.setOnline(false);
  await fixtures.createTask(ben, list, { title: 'Q' });

  await reconnect();

  await waitFor(() => expect(getShownTasks()).toMatchObject([{ title: 'P' }, { title: 'Q' }]));
});

describe('on a device whose clock is an hour fast', () => {
  beforeEach(() => void jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 3_600_000));
  afterEach(() => jest.mocked(Date.now).mockRestore());

  it("loses an offline edit to a colleague's later one, and offers the text back", async () => {
    const { ben, task, app, getShownTasks, reconnect } = await startWithTask();
    await app.network.setOnline(false);
    await updateTask(task, { description: "Ada's text" });
    await app.restart();
    await fixtures.updateTask(ben, task, { description: "Ben's text" });

    await reconnect();

    expect(getShownTasks()).toMatchObject([{ description: "Ben's text" }]);
    expect(showToast).toHaveBeenLastCalledWith(
      'A later edit to “P” replaced your change to its description',
      expect.objectContaining({ label: 'Copy mine' }),
    );
  });
});
