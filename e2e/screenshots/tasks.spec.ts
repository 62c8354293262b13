import { getRoomByName } from '../../test/fixtures/rooms';
import { createBoard, createTask } from '../../test/fixtures/tasks';
import type { TestUser } from '../../test/fixtures/users';
import { chooseFilter, getCard, getStageChip, showTable } from '../support/board';
import { captureLoadStates, captureScreen, captureWithText } from '../support/capture-screen';
import { longPress, setOnline, startTouch, tapButton } from '../support/device';
import { expect, test } from '../support/test';

async function createLaunchOptions(user: TestUser, roomName = 'design') {
  return { user, route: `/rooms/${(await getRoomByName(user, roomName)).id}/lists` };
}

test('Board', async ({ sampleUsers, openApp }) => {
  const page = await openApp(await createLaunchOptions(sampleUsers.maya));
  const card = getCard(page, 'Check contrast on buttons');
  await card.waitFor();
  await captureScreen(page, 'board');

  await setOnline(page, false);
  await longPress(card);
  await page.getByRole('button', { name: 'Move to…' }).waitFor();
  await captureScreen(page, 'board-card-actions');
  await page.getByRole('button', { name: 'Move down' }).tap();
  await page.getByLabel('Waiting to sync').waitFor();
  await captureScreen(page, 'board-offline');
});

test('Board during a drag', async ({ sampleUsers, openApp }) => {
  const page = await openApp(await createLaunchOptions(sampleUsers.maya));
  const touch = await startTouch(getCard(page, 'Check contrast on buttons'));
  await touch.moveTo({ x: 220, y: 420 });
  await captureScreen(page, 'board-drag');

  await touch.moveTo(getStageChip(page, 'Done'));
  await captureScreen(page, 'board-drag-chip');
});

test('Table', async ({ sampleUsers, openApp }) => {
  const page = await openApp(await createLaunchOptions(sampleUsers.maya));
  await showTable(page);
  await chooseFilter(page, 'Stage', 'To do');
  await page.getByRole('button', { name: 'Sort by priority' }).tap();
  await captureScreen(page, 'table');

  await page.getByRole('button', { name: 'Assignee filter' }).tap();
  await page.getByText('Unassigned').waitFor();
  await captureScreen(page, 'table-filter');
  await page.getByText('Unassigned').tap();
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'table-no-matches');
});

test('Task Detail', async ({ sampleUsers, openApp }) => {
  const page = await openApp(await createLaunchOptions(sampleUsers.maya));
  await getCard(page, 'Rewrite the welcome text').tap();
  await page.getByRole('button', { name: 'Open linked message' }).waitFor();
  await captureScreen(page, 'task-detail');

  await page.getByRole('button', { name: 'Due date' }).tap();
  await page.getByText('Pick a date').waitFor();
  await captureScreen(page, 'task-due-date');
});

test('List menu and stage editor', async ({ sampleUsers, openApp }) => {
  const page = await openApp(await createLaunchOptions(sampleUsers.maya));
  await getCard(page, 'Icon review').waitFor();
  await page.getByRole('button', { name: 'choose or edit list' }).tap();
  await page.getByText('New list').waitFor();
  await captureScreen(page, 'list-menu');

  await page.getByRole('button', { name: 'Edit stages' }).tap();
  await page.getByRole('button', { name: 'Add stage' }).tap();
  await page.getByLabel('Stage 3').fill('In review');
  await captureScreen(page, 'stage-editor');
});

test('Empty list and new task', async ({ server, openApp }) => {
  const { ada, route } = await createBoard(server);
  const page = await openApp({ user: ada, route });
  await page.getByText('No tasks yet – add one').waitFor();
  await captureScreen(page, 'lists-empty');

  await page.getByRole('button', { name: 'Add task' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await page.getByText('Give the task a title').waitFor();
  await captureScreen(page, 'task-new-invalid');

  await page.getByLabel('Title').fill('Book the venue');
  await tapButton(page, 'Close');
  await captureWithText(page, 'Discard changes?', 'task-unsaved');
});

test('Archived board with long content', async ({ server, openApp }) => {
  const { ada, ben, room, list, route } = await createBoard(server);
  const stages = ['Waiting for the legal department to reply', 'Planned', 'Building', 'In review', 'Shipped'];
  const name = 'Everything that has to happen before the launch';
  await ada.api.patch(`/lists/${list.id}`, { name, stages: stages.map((stage) => stage.slice(0, 40)) });
  const title = 'Agree on the wording of the terms with every regional office '.repeat(3);
  await createTask(ada, list, { title, assigneeIds: [ada.id, ben.id], dueAt: '2031-11-28' });
  await createTask(ada, list, { title: '明天下午讨论预算问题并确认发布日期和新闻稿' });
  await ada.api.patch(`/rooms/${room.id}`, { archived: true });
  const page = await openApp({ user: ada, route });
  await page.getByText('28 Nov 2031').waitFor();
  await captureScreen(page, 'board-archived');
});

test('Board whose tasks are loading and have failed', async ({ server, openApp }) => {
  const { ada, route } = await createBoard(server);
  const page = await openApp({ user: ada, route: '/profile' });
  await captureLoadStates(page, route, '**/lists/*/tasks', 'board');
});

test('My tasks', async ({ sampleUsers, openApp }) => {
  const page = await openApp({ user: sampleUsers.maya, route: '/my-tasks' });
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await captureScreen(page, 'my-tasks');
  await setOnline(page, false);
  await page
    .getByRole('button', { name: /as done$/ })
    .first()
    .tap();
  await captureWithText(page, 'Undo', 'my-tasks-offline-undo');

  const emptyPage = await openApp({ user: sampleUsers.noor, route: '/my-tasks' });
  await emptyPage.getByText('Nothing on your plate').waitFor();
  await captureScreen(emptyPage, 'my-tasks-empty');
});

test('Commands and task search', async ({ sampleUsers, openApp }) => {
  const page = await openApp(await createLaunchOptions(sampleUsers.maya));
  await page.getByRole('tab', { name: 'Chat' }).tap();
  await page.getByLabel('Message #design').fill('/');
  await page.getByText('/task').waitFor();
  await captureScreen(page, 'composer-commands');

  await page.getByRole('button', { name: 'Search this room' }).tap();
  await page.getByRole('tab', { name: 'Tasks' }).tap();
  await page.getByRole('searchbox').fill('tour');
  await page.getByText('Remove the product tour', { exact: true }).waitFor();
  await captureScreen(page, 'search-tasks');
});
