import { sendMessage } from '../test/fixtures/messages';
import { createBoard, createTask, getTask } from '../test/fixtures/tasks';
import { getCard, getStageChip } from './support/board';
import { dragTo, longPress, restartApp, setOnline } from './support/device';
import { expect, test } from './support/test';

test('an offline edit loses only the field that a colleague changed later', async ({ server, openApp }) => {
  const { ada, ben, route } = await createBoard(server, ['Write the brief']);
  const adaPage = await openApp({ user: ada, route });
  const benPage = await openApp({ user: ben, route });
  await getCard(adaPage, 'Write the brief').waitFor();

  await setOnline(adaPage, false);
  await getCard(adaPage, 'Write the brief').tap();
  await adaPage.getByLabel('Title').fill("Ada's title");
  await adaPage.getByRole('button', { name: 'Save' }).tap();
  await dragTo(getCard(adaPage, "Ada's title"), getStageChip(adaPage, 'In progress'));
  await expect(adaPage.getByText('Moved to In progress')).toBeVisible();
  await restartApp(adaPage);
  await expect(getCard(adaPage, "Ada's title", 'In progress').getByLabel('Waiting to sync')).toBeAttached();

  await getCard(benPage, 'Write the brief').tap();
  await benPage.getByLabel('Title').fill("Ben's title");
  await Promise.all([
    benPage.waitForResponse((response) => response.request().method() === 'PATCH'),
    benPage.getByRole('button', { name: 'Save' }).tap(),
  ]);
  await setOnline(adaPage, true);

  await expect(adaPage.getByText('replaced your change to its title')).toBeVisible();
  await expect(getCard(adaPage, "Ben's title", 'In progress')).toBeVisible();
  await expect(getCard(benPage, "Ben's title", 'In progress')).toBeVisible();
});

test("a message becomes a task in its assignee's My tasks, which links back to it", async ({ server, openApp }) => {
  const { ada, ben, room } = await createBoard(server);
  await sendMessage(ben, room, 'We need a **venue**');
  const adaPage = await openApp({ user: ada, route: `/rooms/${room.id}` });
  const benPage = await openApp({ user: ben, route: '/my-tasks' });

  await longPress(adaPage.getByText('We need a venue').last());
  await adaPage.getByRole('button', { name: 'Create task' }).tap();
  await adaPage.getByRole('button', { name: 'Assignees' }).tap();
  await adaPage.getByRole('checkbox', { name: 'Ben Okri' }).tap();
  await adaPage.getByRole('button', { name: 'Done' }).tap();
  await expect(adaPage.getByLabel('Assigned to Ben Okri')).toBeVisible();
  await adaPage.getByRole('button', { name: 'Save' }).tap();

  await benPage.getByText('We need a venue', { exact: true }).tap();
  await benPage.getByRole('button', { name: 'Open linked message' }).tap();
  await expect(benPage.getByRole('tab', { name: 'Chat' })).toBeVisible();
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a due date is saved and shown as the calendar day that was picked', async ({ server, openApp }) => {
      const { ada, list, route } = await createBoard(server);
      const task = await createTask(ada, list);
      const page = await openApp({ user: ada, route });

      await getCard(page, task.title).tap();
      await page.getByRole('button', { name: 'Due date' }).tap();
      await page.getByRole('button', { name: 'Pick a date' }).tap();
      await page.getByLabel('Date', { exact: true }).fill('2027-05-10');
      await page.getByRole('button', { name: 'Set date' }).tap();
      await expect(page.getByText('Mon 10 May')).toBeVisible();
      await page.getByRole('button', { name: 'Save' }).tap();

      await expect.poll(() => getTask(ada, task)).toMatchObject({ dueAt: '2027-05-10' });
      await expect(getCard(page, task.title)).toContainText('10 May');
    });
  });
}
