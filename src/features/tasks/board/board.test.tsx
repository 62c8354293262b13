import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBoard, createNumberedTasks, createTask, listTaskTitles } from '../../../../test/fixtures/tasks';
import { dragCard, findColumn, getCardPoint, startDrag, waitForColumnOrder } from '../../../../test/jest/board';
import { pressButton } from '../../../../test/jest/interactions';
import { renderApp } from '../../../../test/jest/render-app';
import { setUpServer } from '../../../../test/jest/set-up-server';
import * as pressableModule from '../../../ui/pressable';

const server = setUpServer();

async function renderBoard() {
  const board = await createBoard(server, [...'PQR']);
  const app = await renderApp({ user: board.ada, route: board.route });
  await waitForColumnOrder('To do', 'PQR');
  return { ...board, app };
}

it('moves a card to the column that it is dropped on', async () => {
  const { ada, list } = await renderBoard();

  await dragCard(getCardPoint(0, 1), getCardPoint(1, 0));

  await waitFor(async () => expect(await listTaskTitles(ada, list, 'In progress')).toEqual(['Q']));
});

it('returns a card to its index when the system cancels the touch', async () => {
  await renderBoard();
  const drag = await startDrag(getCardPoint(0, 0));
  await drag.moveTo(getCardPoint(1, 0));

  await drag.cancel();

  await waitForColumnOrder('To do', 'PQR');
});

it('drops a card after the one that a colleague added during the drag', async () => {
  const { ben, list } = await renderBoard();
  const drag = await startDrag(getCardPoint(0, 0));
  await createTask(ben, list, { title: 'S', stage: 'In progress' });
  await waitForColumnOrder('In progress', 'S');

  await drag.moveTo(getCardPoint(1, 1));
  await drag.release();

  await waitForColumnOrder('In progress', 'SP');
});

it('reorders a card through its accessibility action', async () => {
  await renderBoard();

  fireEvent(screen.getByText('R'), 'accessibilityAction');
  await pressButton('Move to top');

  await waitForColumnOrder('To do', 'RPQ');
});

it('keeps an offline move through a restart, and sends it on reconnecting', async () => {
  const { ada, list, route, app } = await renderBoard();
  await app.network.setOnline(false);
  await dragCard(getCardPoint(0, 0), getCardPoint(0, 2));

  await app.restart(route);
  await waitForColumnOrder('To do', 'QRP');
  expect(screen.getByLabelText('Waiting to sync')).toBeVisible();
  await app.network.setOnline(true);

  await waitFor(async () => expect(await listTaskTitles(ada, list)).toEqual([...'QRP']));
});

it('rolls back a move that the server refuses, and says why', async () => {
  const { ben, list, app } = await renderBoard();
  await app.network.setOnline(false);
  await dragCard(getCardPoint(0, 0), getCardPoint(1, 0));
  await ben.api.patch(`/lists/${list.id}`, { stages: ['To do', 'Done'] });

  await app.network.setOnline(true);

  expect(await screen.findByText("The task wasn't moved. That stage was renamed or deleted")).toBeOnTheScreen();
  await waitForColumnOrder('To do', 'PQR');
});

describe('with 2,000 tasks', () => {
  async function renderLongBoard() {
    const { ada, room, route } = await createBoard(server);
    await createNumberedTasks(ada, room, 2000);
    await renderApp({ user: ada, route });
    return findColumn('To do');
  }

  it('mounts only the cards near the screen', async () => {
    const column = await renderLongBoard();

    expect(column.getByText('2000')).toBeVisible();
    expect(column.getAllByText(/^Task \d+$/).length).toBeLessThan(30);
  });

  it('renders no card between the lift and the drop', async () => {
    // Each render of a card renders its Pressable, the only one on the board with an accessibility action.
    const pressableSpy = jest.spyOn(pressableModule, 'Pressable');
    const countCardRenders = () => pressableSpy.mock.calls.filter(([props]) => props.onAccessibilityAction).length;
    await renderLongBoard();
    const drag = await startDrag(getCardPoint(0, 0));
    const renderCountAtLift = countCardRenders();

    for (let frame = 1; frame <= 60; frame++) await drag.moveTo(getCardPoint(frame / 60, frame / 6));

    expect(countCardRenders()).toBe(renderCountAtLift);
    await drag.release();
    expect(countCardRenders()).toBeGreaterThan(renderCountAtLift);
    expect((await findColumn('In progress')).getByText('Task 1')).toBeVisible();
  });
});
