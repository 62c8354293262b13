import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../../src/lib/clock.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createTaskFixture, fetchTasks, fetchTaskTitles, moveTestTask, updateTestTask } from '../support/tasks.js';

const server = useTestServer();

async function createColumnFixture() {
  const fixture = await createTaskFixture(server, [...'PQRST']);
  const getTask = (title: string) => fixture.tasks.find((task) => task.title === title);
  const fetchOrder = async (stage?: string) => (await fetchTaskTitles(fixture.owner, fixture.list, stage)).join('');
  return { ...fixture, getTask, fetchOrder };
}

it("sets the position to the average of the neighbors'", async () => {
  const { owner, getTask } = await createColumnFixture();

  const neighbors = { previousTaskId: getTask('P').id, nextTaskId: getTask('Q').id };
  const response = await moveTestTask(owner, getTask('T'), neighbors);

  expect(response.json().position).toBe(1.5);
});

it.each([
  { description: 'between the neighbors of a filtered view', previous: 'P', next: 'R', expected: 'PTQRS' },
  { description: 'first', next: 'P', expected: 'TPQRS' },
  { description: 'directly before the next task', next: 'R', expected: 'PQTRS' },
  { description: 'by the next task if the previous one is itself', previous: 'T', next: 'Q', expected: 'PTQRS' },
])('puts a task $description', async ({ previous, next, expected }) => {
  const { owner, getTask, fetchOrder } = await createColumnFixture();

  await moveTestTask(owner, getTask('T'), { previousTaskId: getTask(previous)?.id, nextTaskId: getTask(next).id });

  expect(await fetchOrder()).toBe(expected);
});

it('puts a task last if both neighbors have left the stage', async () => {
  const { owner, getTask, fetchOrder } = await createColumnFixture();
  await moveTestTask(owner, getTask('Q'), { stage: 'Done' });
  await owner.delete(`/tasks/${getTask('R').id}`);

  await moveTestTask(owner, getTask('P'), { previousTaskId: getTask('Q').id, nextTaskId: getTask('R').id });

  expect(await fetchOrder()).toBe('STP');
});

it('puts a task last in the stage that an edit gives it', async () => {
  const { owner, getTask, fetchOrder } = await createColumnFixture();
  await moveTestTask(owner, getTask('T'), { stage: 'Done' });

  await updateTestTask(owner, getTask('P'), { stage: 'Done' });

  expect(await fetchOrder('Done')).toBe('TP');
});

it('names the previous stage in task.moved', async () => {
  const { owner, member, getTask } = await createColumnFixture();
  const socket = await connectSocket(server, member);

  await moveTestTask(owner, getTask('P'), { stage: 'Done' });

  expect((await socket.waitForEvent('task.moved')).data).toMatchObject({ previousStage: 'To do', stage: 'Done' });
});

describe('when the gap falls below 1e-6', () => {
  /** Halves the gap after P 20 times, by moving S and T there in turn. 2^-20 is the first power below 1e-6. */
  async function exhaustGap() {
    const fixture = await createColumnFixture();
    const { owner, member, getTask } = fixture;
    const socket = await connectSocket(server, member);
    server.clock.advanceTime(HOUR_MS);
    for (const title of 'ST'.repeat(10)) await moveTestTask(owner, getTask(title), { previousTaskId: getTask('P').id });
    return { ...fixture, socket, column: await fetchTasks(owner, fixture.list) };
  }

  it('renumbers the column 1…n', async () => {
    const { column } = await exhaustGap();

    expect(column.map(({ title, position }) => `${title}${position}`)).toEqual(['P1', 'T2', 'S3', 'Q4', 'R5']);
  });

  it('changes no updatedAt', async () => {
    const { column, getTask } = await exhaustGap();

    expect(column.find((task) => task.title === 'Q').updatedAt).toBe(getTask('Q').updatedAt);
  });

  it('sends the order as one event and no additional task.moved', async () => {
    const { column, socket } = await exhaustGap();

    const { data } = await socket.waitForEvent('task.stage.renumbered');

    expect(data.taskIds).toEqual(column.map((task) => task.id));
    expect(socket.listEvents('task.moved')).toHaveLength(20);
  });
});
