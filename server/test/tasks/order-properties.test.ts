import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import type { MoveTaskInput } from '../../src/modules/tasks/schemas.js';
import { createClient } from '../support/client.js';
import { sendTestMessage } from '../support/messages.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createTaskFixture, fetchTasks, moveTestTask } from '../support/tasks.js';

const server = useTestServer();

const SEED = 20270109;
const STAGES = ['To do', 'In progress', 'Done'];
const TITLES = [...'ABCDEF'];

interface Move {
  taskIndex: number;
  stage: string;
  previousIndex?: number;
  nextIndex?: number;
}

const taskIndex = fc.nat(TITLES.length - 1);
const neighborIndex = fc.option(taskIndex, { nil: undefined });
const stage = fc.constantFrom(...STAGES);
/** The neighbors are arbitrary, as those of an out-of-date device are. */
const randomMoves = fc.array(fc.record({ taskIndex, stage, previousIndex: neighborIndex, nextIndex: neighborIndex }));
/** Moves the other tasks behind one anchor again and again, which halves the gap until the column is renumbered. */
const gapExhaustingBatches = fc.record({ anchorIndex: taskIndex, stage }).map(({ anchorIndex, stage }): Move[][] => [
  [{ taskIndex: anchorIndex, stage }],
  Array.from({ length: 36 }, (_, index) => ({
    taskIndex: index % TITLES.length,
    stage,
    previousIndex: anchorIndex,
  })).filter((move) => move.taskIndex !== anchorIndex),
]);
const moveBatches = fc
  .array(fc.oneof(fc.tuple(randomMoves), fc.tuple(randomMoves), gapExhaustingBatches), { minLength: 1, maxLength: 4 })
  .map((groups) => groups.flat());

/** The expected behavior, on arrays of ids and without positions. */
function applyMoveToModel(columns: Map<string, string[]>, taskId: string, move: Partial<MoveTaskInput>) {
  for (const [stage, ids] of columns)
    columns.set(
      stage,
      ids.filter((id) => id !== taskId),
    );
  const column = columns.get(move.stage);
  if (column.includes(move.previousTaskId)) column.splice(column.indexOf(move.previousTaskId) + 1, 0, taskId);
  else if (column.includes(move.nextTaskId)) column.splice(column.indexOf(move.nextTaskId), 0, taskId);
  else column.push(taskId);
}

it('leaves every task present once in a strict order after concurrent moves through two processes', async () => {
  const secondServer = await startTestServer({ overrides: { clock: server.clock } });
  onTestFinished(secondServer.stop);
  let renumberingCount = 0;

  const property = fc.asyncProperty(moveBatches, async (batches) => {
    const { owner, member, room, list, tasks } = await createTaskFixture(server, TITLES);
    const clients = [owner, createClient(secondServer.app, member.token)];
    const socket = await connectSocket(server, owner);
    const expectedColumns = new Map(STAGES.map((stage) => [stage, stage === 'To do' ? tasks.map(({ id }) => id) : []]));

    async function sendMove({ taskIndex, stage, previousIndex, nextIndex }: Move, requestIndex: number) {
      const move = { stage, previousTaskId: tasks[previousIndex]?.id, nextTaskId: tasks[nextIndex]?.id };
      const response = await moveTestTask(clients[requestIndex % clients.length], tasks[taskIndex], move);
      expect(response.statusCode, response.body).toBe(200);
      return { move, task: response.json() };
    }

    for (const batch of batches) {
      const results = await Promise.all(batch.map(sendMove));
      results.sort((first, second) => first.task.updatedSequence - second.task.updatedSequence);
      for (const { move, task } of results) applyMoveToModel(expectedColumns, task.id, move);

      const storedTasks = await fetchTasks(owner, list);
      for (const [stage, expectedIds] of expectedColumns) {
        const column = storedTasks.filter((task) => task.stage === stage);
        expect(column.map((task) => task.id)).toEqual(expectedIds);
        expect(new Set(column.map((task) => task.position)).size).toBe(column.length);
      }
    }

    await sendTestMessage(owner, room, 'End');
    await socket.waitForMessage('End');
    renumberingCount += socket.listEvents('task.stage.renumbered').length;
  });
  await fc.assert(property, { seed: SEED, numRuns: 25 });

  expect(renumberingCount).toBeGreaterThan(0);
}, 120_000);
