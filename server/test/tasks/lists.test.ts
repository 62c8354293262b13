import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/server.js';
import { createTaskFixture, createTestTask, fetchTaskLists, fetchTaskTitles } from '../support/tasks.js';

const server = useTestServer();

describe('lists', () => {
  it('starts a room with one list of three stages', async () => {
    const { owner, room } = await createTaskFixture(server);

    expect(await fetchTaskLists(owner, room)).toMatchObject([{ stages: ['To do', 'In progress', 'Done'] }]);
  });

  it('keeps lists in order of creation after a rename', async () => {
    const { member, room, list } = await createTaskFixture(server);
    await member.post(`/rooms/${room.id}/lists`, { name: 'Bugs' });

    await member.patch(`/lists/${list.id}`, { name: 'Launch' });

    expect(await fetchTaskLists(member, room)).toMatchObject([{ name: 'Launch' }, { name: 'Bugs' }]);
  });

  it('deletes an empty list', async () => {
    const { member, room, list } = await createTaskFixture(server);
    await member.post(`/rooms/${room.id}/lists`, { name: 'Bugs' });

    await member.delete(`/lists/${list.id}`);

    expect(await fetchTaskLists(member, room)).toMatchObject([{ name: 'Bugs' }]);
  });

  it('refuses to delete a list that has tasks', async () => {
    const { owner, room, list } = await createTaskFixture(server, ['First']);
    await owner.post(`/rooms/${room.id}/lists`, { name: 'Bugs' });

    expect((await owner.delete(`/lists/${list.id}`)).json()).toMatchObject({
      status: 409,
      code: 'task_list_not_empty',
    });
  });

  it("refuses to delete a room's only list", async () => {
    const { owner, list } = await createTaskFixture(server);

    expect((await owner.delete(`/lists/${list.id}`)).json().code).toBe('last_task_list');
  });

  it('refuses a 51st list', async () => {
    const { owner, room } = await createTaskFixture(server);
    await Promise.all(Array.from({ length: 49 }, () => owner.post(`/rooms/${room.id}/lists`, {})));

    expect((await owner.post(`/rooms/${room.id}/lists`, {})).json().code).toBe('too_many_task_lists');
  });
});

describe('stages', () => {
  it('adds, reorders and deletes stages in one request', async () => {
    const { owner, list } = await createTaskFixture(server, ['First']);

    const response = await owner.patch(`/lists/${list.id}`, { stages: ['Done', 'Review', 'To do'] });

    expect(response.json().stages).toEqual(['Done', 'Review', 'To do']);
  });

  it('accepts only the first of two changes with the same expectedStages', async () => {
    const { owner, member, list } = await createTaskFixture(server);
    const expectedStages = list.stages;
    await owner.patch(`/lists/${list.id}`, { expectedStages, stages: ['Ideas', ...expectedStages] });

    const response = await member.patch(`/lists/${list.id}`, { expectedStages, stages: ['Inbox', ...expectedStages] });

    expect(response.json()).toMatchObject({ status: 409, code: 'stages_changed' });
  });

  it('refuses to delete a stage that has tasks', async () => {
    const { owner, list } = await createTaskFixture(server, ['First']);

    const response = await owner.patch(`/lists/${list.id}`, { stages: ['In progress', 'Done'] });

    expect(response.json()).toMatchObject({ status: 409, code: 'stage_not_empty' });
  });

  it.each(['Backlog', 'TO DO', 'constructor', `"it's" {a,b}`])('moves tasks to a stage renamed %s', async (name) => {
    const { owner, list } = await createTaskFixture(server, ['First', 'Second']);

    await owner.patch(`/lists/${list.id}`, { renamedStages: { 'To do': name } });

    expect(await fetchTaskTitles(owner, list, name)).toEqual(['First', 'Second']);
  });

  it('swaps the names of two stages', async () => {
    const { owner, list } = await createTaskFixture(server, ['First']);
    await createTestTask(owner, list, { title: 'Second', stage: 'Done' });

    await owner.patch(`/lists/${list.id}`, { renamedStages: { 'To do': 'Done', Done: 'To do' } });

    expect(await fetchTaskTitles(owner, list, 'Done')).toEqual(['First']);
    expect(await fetchTaskTitles(owner, list, 'To do')).toEqual(['Second']);
  });

  it('refuses too many renamed stages without validating each one', async () => {
    const { owner, list } = await createTaskFixture(server);
    const renamedStages = Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [index, null]));

    const response = await owner.patch(`/lists/${list.id}`, { renamedStages });

    expect(response.json().errors).toMatchObject([{ field: 'renamedStages' }]);
  });

  it.each([
    { body: { stages: [] }, code: 'invalid_input' },
    { body: { stages: ['To do', 'to do '] }, code: 'invalid_input' },
    { body: { renamedStages: { 'To do': 'Done' } }, code: 'stage_name_taken' },
    { body: { renamedStages: { Blocked: 'Waiting' } }, code: 'unknown_stage' },
    { body: { stages: ['Done'], renamedStages: { 'To do': 'Backlog' } }, code: 'unknown_stage' },
  ])('returns $code for $body', async ({ body, code }) => {
    const { owner, list } = await createTaskFixture(server, ['First']);

    expect((await owner.patch(`/lists/${list.id}`, body)).json()).toMatchObject({ status: 400, code });
  });
});
