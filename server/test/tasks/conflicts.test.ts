import { expect, it } from 'vitest';

import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/lib/clock.js';
import { useTestServer } from '../support/server.js';
import { createTaskFixture, createTestTask, fetchTaskTitles, moveTestTask, updateTestTask } from '../support/tasks.js';

const server = useTestServer();

function formatMinutesAgo(minuteCount: number) {
  return addMilliseconds(server.clock.getCurrentTime(), -minuteCount * MINUTE_MS).toISOString();
}

/** Creates the tasks "First" and "Second", an hour ago. */
async function createConflictFixture() {
  const fixture = await createTaskFixture(server, ['First', 'Second']);
  server.clock.advanceTime(HOUR_MS);
  return { ...fixture, task: fixture.tasks[0] };
}

it('keeps the later edit of a field, although it arrived first', async () => {
  const { owner, member, task } = await createConflictFixture();
  await updateTestTask(owner, task, { title: 'Later', updatedAt: formatMinutesAgo(1) });

  const response = await updateTestTask(member, task, { title: 'Earlier', updatedAt: formatMinutesAgo(5) });

  expect(response.json()).toMatchObject({ title: 'Later', updatedAt: formatMinutesAgo(1), rejectedFields: ['title'] });
});

it('applies the other fields of an edit that loses one', async () => {
  const { owner, member, task } = await createConflictFixture();
  await updateTestTask(owner, task, { title: 'Later' });

  const fields = { title: 'Earlier', priority: 'high', updatedAt: formatMinutesAgo(5) } as const;
  const response = await updateTestTask(member, task, fields);

  expect(response.json()).toMatchObject({ title: 'Later', priority: 'high', rejectedFields: ['title'] });
});

it("applies an earlier move without erasing a colleague's description", async () => {
  const { owner, member, task } = await createConflictFixture();
  await updateTestTask(owner, task, { description: 'Details' });

  const response = await moveTestTask(member, task, { stage: 'Done', updatedAt: formatMinutesAgo(5) });

  expect(response.json()).toMatchObject({ stage: 'Done', description: 'Details', rejectedFields: [] });
});

it('treats stage and position as one field', async () => {
  const { owner, member, list, task, tasks } = await createConflictFixture();
  await moveTestTask(owner, task, { previousTaskId: tasks[1].id });

  const response = await updateTestTask(member, task, { stage: 'Done', updatedAt: formatMinutesAgo(5) });

  expect(response.json().rejectedFields).toEqual(['stage']);
  expect(await fetchTaskTitles(owner, list)).toEqual(['Second', 'First']);
});

it('reports a reorder that loses to a later one', async () => {
  const { owner, member, list, task, tasks } = await createConflictFixture();
  await moveTestTask(owner, task, { previousTaskId: tasks[1].id });

  const response = await moveTestTask(member, task, { nextTaskId: tasks[1].id, updatedAt: formatMinutesAgo(5) });

  expect(response.json().rejectedFields).toEqual(['stage']);
  expect(await fetchTaskTitles(owner, list)).toEqual(['Second', 'First']);
});

it('clamps a future time, so that it does not lock the field', async () => {
  const { owner, member, task } = await createConflictFixture();
  await updateTestTask(owner, task, { title: 'Fast clock', updatedAt: formatMinutesAgo(-600) });
  server.clock.advanceTime(MINUTE_MS);

  const response = await updateTestTask(member, task, { title: 'Later', updatedAt: formatMinutesAgo(0) });

  expect(response.json().title).toBe('Later');
});

it('lets a later edit that repeats the stored value win over an earlier one', async () => {
  const { owner, member, task } = await createConflictFixture();
  await updateTestTask(owner, task, { title: 'First' });

  const response = await updateTestTask(member, task, { title: 'Earlier', updatedAt: formatMinutesAgo(5) });

  expect(response.json().title).toBe('First');
});

it('changes nothing when an edit is retried', async () => {
  const { owner, task } = await createConflictFixture();
  const fields = { title: 'Edited', updatedAt: formatMinutesAgo(5) };
  const firstResponse = await updateTestTask(owner, task, fields);

  const secondResponse = await updateTestTask(owner, task, fields);

  expect(secondResponse.json()).toEqual(firstResponse.json());
});

it('applies an edit that was queued behind the creation of its task', async () => {
  const { owner, list } = await createConflictFixture();
  const task = await createTestTask(owner, list, { updatedAt: formatMinutesAgo(10) });

  const response = await updateTestTask(owner, task, { title: 'Edited', updatedAt: formatMinutesAgo(5) });

  expect(response.json().title).toBe('Edited');
});
