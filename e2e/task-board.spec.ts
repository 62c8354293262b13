import { createBoard, createNumberedTasks, listTaskTitles } from '../test/fixtures/tasks';
import { chooseFilter, getCard, getStageChip, sortTitlesByPosition } from './support/board';
import { dragTo, longPress, restartApp, startTouch } from './support/device';
import { expect, test } from './support/test';

test('Acceptance check 6: Board move', async ({ server, openApp }) => {
  const { ada, route } = await createBoard(server, ['Write the brief', 'Book the venue']);
  const page = await openApp({ user: ada, route });

  await dragTo(getCard(page, 'Write the brief', 'To do'), getStageChip(page, 'Done'));
  await expect(page.getByText('Moved to Done')).toBeVisible();
  await restartApp(page);
  await expect(getCard(page, 'Write the brief', 'Done')).toBeVisible();

  await page.getByRole('tab', { name: 'Table' }).tap();
  await chooseFilter(page, 'Stage', 'Done');
  await expect(page.getByText('Write the brief')).toBeVisible();
  await expect(page.getByText('Book the venue')).toBeHidden();
});

test('neighbours make room for a dragged card, and a colleague sees where it lands', async ({ server, openApp }) => {
  const { ada, ben, route } = await createBoard(server, ['P', 'Q', 'R']);
  const adaPage = await openApp({ user: ada, route });
  const benPage = await openApp({ user: ben, route });
  const lastSlot = await getCard(adaPage, 'R').boundingBox();

  const touch = await startTouch(getCard(adaPage, 'R'));
  await touch.moveTo(getCard(adaPage, 'Q'));
  await expect.poll(() => getCard(adaPage, 'Q').boundingBox()).toEqual(lastSlot);
  await touch.release();

  await expect.poll(() => sortTitlesByPosition(benPage, ['P', 'Q', 'R'])).toEqual(['P', 'R', 'Q']);
});

test('a card dropped between two filtered cards stays between them after a restart', async ({ server, openApp }) => {
  const newTasks = [...'PQRST'].map((title) => ({ title, priority: 'PRT'.includes(title) ? 'high' : 'low' }) as const);
  const { ada, list, route } = await createBoard(server, newTasks);
  const page = await openApp({ user: ada, route });
  await page.getByRole('button', { name: 'choose or edit list' }).tap();
  await page.getByRole('button', { name: 'Filter cards' }).tap();
  await chooseFilter(page, 'Priority', 'High');

  await dragTo(getCard(page, 'T'), getCard(page, 'R'));
  await expect.poll(() => listTaskTitles(ada, list)).toEqual([...'PTQRS']);
  await restartApp(page);

  await expect.poll(() => sortTitlesByPosition(page, [...'PRT'])).toEqual([...'PTR']);
  await expect(getCard(page, 'Q')).toBeHidden();
});

test('holding a card at the side scrolls to an off-screen column, and back', async ({ server, openApp }) => {
  const { ada, list, route } = await createBoard(server, ['Write the brief']);
  const page = await openApp({ user: ada, route });

  for (const { x, stage } of [
    { x: 385, stage: 'Done' },
    { x: 5, stage: 'To do' },
  ]) {
    const touch = await startTouch(getCard(page, 'Write the brief'));
    await touch.moveTo({ x, y: 400 });
    await expect(page.getByRole('group', { name: stage })).toBeInViewport({ ratio: 1 });
    await touch.release();
    await expect.poll(() => listTaskTitles(ada, list, stage)).toEqual(['Write the brief']);
  }
});

test('holding a card at the bottom of 2,000 scrolls past the cards that were mounted', async ({ server, openApp }) => {
  const { ada, room, list, route } = await createBoard(server);
  await createNumberedTasks(ada, room, 2000);
  const page = await openApp({ user: ada, route });

  const touch = await startTouch(getCard(page, 'Task 1'));
  await touch.moveTo({ x: 150, y: 745 });
  await expect(getCard(page, 'Task 10')).toHaveCount(0);
  await touch.release();

  await expect.poll(async () => (await listTaskTitles(ada, list)).indexOf('Task 1')).toBeGreaterThan(15);
  expect(await page.getByText(/^Task \d+$/).count()).toBeLessThan(30);
});

test('a swipe that starts on a card scrolls the board and moves nothing', async ({ server, openApp }) => {
  const { ada, list, route } = await createBoard(server, ['Write the brief']);
  const page = await openApp({ user: ada, route });

  await dragTo(getCard(page, 'Write the brief'), { x: 0, y: 310 }, 0);

  await expect(page.getByRole('heading', { name: 'In progress' })).toBeInViewport({ ratio: 1 });
  expect(await listTaskTitles(ada, list)).toEqual(['Write the brief']);
});

test('a long press without a drag offers "Move to…"', async ({ server, openApp }) => {
  const { ada, route } = await createBoard(server, ['Write the brief']);
  const page = await openApp({ user: ada, route });

  await longPress(getCard(page, 'Write the brief'));
  await page.getByRole('button', { name: 'Move to…' }).tap();
  await page.getByRole('radio', { name: 'In progress' }).tap();

  await expect(getCard(page, 'Write the brief', 'In progress')).toBeVisible();
});
