import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { MAX_TASKS_PER_LIST } from '../../src/modules/tasks/create-task.js';
import { sendTestMessage } from '../support/messages.js';
import { createRoomFixture, createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createTaskFixture, createTestTask, fetchTaskLists, fetchTasks, updateTestTask } from '../support/tasks.js';

const server = useTestServer();

describe('creating a task', () => {
  it('defaults to medium priority at the end of the first stage', async () => {
    const { owner, list } = await createTaskFixture(server, ['First']);

    const task = await createTestTask(owner, list);

    expect(task).toMatchObject({ stage: 'To do', position: 2, priority: 'medium', assigneeIds: [], dueAt: null });
  });

  it("sends the task to the room's members", async () => {
    const { owner, member, list } = await createTaskFixture(server);
    const socket = await connectSocket(server, member);

    const task = await createTestTask(owner, list);

    expect((await socket.waitForEvent('task.created')).data).toEqual(task);
  });

  it('returns the original with 200 for a repeated id', async () => {
    const { owner, list } = await createTaskFixture(server);
    const task = await createTestTask(owner, list);

    const response = await owner.post(`/lists/${list.id}/tasks`, { id: task.id, title: 'Again' });

    expect([response.statusCode, response.json()]).toEqual([200, task]);
  });

  it("returns 409 and no content for the id of another room's task", async () => {
    const { outsider, tasks } = await createTaskFixture(server, ['Secret']);
    const [ownList] = await fetchTaskLists(outsider, await createTestRoom(server, outsider));

    const response = await outsider.post(`/lists/${ownList.id}/tasks`, { id: tasks[0].id, title: 'Mine' });

    expect(response.json()).toMatchObject({ status: 409, code: 'task_id_taken' });
    expect(response.body).not.toContain('Secret');
  });

  it('keeps a due date as a calendar date', async () => {
    const { owner, list } = await createTaskFixture(server);

    await createTestTask(owner, list, { dueAt: '2027-05-10' });

    expect(await fetchTasks(owner, list)).toMatchObject([{ dueAt: '2027-05-10' }]);
  });

  it("counts the title's length in code points", async () => {
    const { owner, list } = await createTaskFixture(server);

    expect((await createTestTask(owner, list, { title: '🎉'.repeat(200) })).title).toHaveLength(400);
  });

  it.each([
    ['title', ' \n '],
    ['title', 'x'.repeat(201)],
    ['dueAt', '2027-02-30'],
    ['priority', 'highest'],
    ['stage', 'Blocked'],
  ])('returns 400 for an invalid %s', async (field, value) => {
    const { owner, list } = await createTaskFixture(server);

    const response = await owner.post(`/lists/${list.id}/tasks`, { title: 'Valid', [field]: value });

    expect(response.json()).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it('refuses a task past the limit of its list', async () => {
    const { owner, list } = await createTaskFixture(server, ['First']);
    await server.database.execute(sql`
      insert into tasks
      select copy.* from tasks, generate_series(2, ${MAX_TASKS_PER_LIST}::int) as number,
        jsonb_populate_record(tasks, jsonb_build_object('id', gen_random_uuid(), 'position', number)) as copy
    `);

    const response = await owner.post(`/lists/${list.id}/tasks`, { title: 'One too many' });

    expect(response.json()).toMatchObject({ status: 409, code: 'task_list_full' });
  });

  it('refuses a source message from another room', async () => {
    const { owner, list } = await createTaskFixture(server);
    const message = await sendTestMessage(owner, await createTestRoom(server, owner));

    const response = await owner.post(`/lists/${list.id}/tasks`, { title: 'Linked', sourceMessageId: message.id });

    expect(response.json().code).toBe('invalid_source_message');
  });
});

describe('deleting a task', () => {
  it('wins over a later edit', async () => {
    const { owner, member, tasks } = await createTaskFixture(server, ['First']);
    await member.delete(`/tasks/${tasks[0].id}`);

    const response = await updateTestTask(owner, tasks[0], { title: 'Edited' });

    expect(response.statusCode).toBe(404);
  });

  it('keeps a retried create request from restoring it', async () => {
    const { owner, list, tasks } = await createTaskFixture(server, ['First']);
    await owner.delete(`/tasks/${tasks[0].id}`);

    const response = await owner.post(`/lists/${list.id}/tasks`, { id: tasks[0].id, title: 'First' });

    expect(response.json().code).toBe('task_deleted');
    expect(await fetchTasks(owner, list)).toEqual([]);
  });
});

describe('permissions', () => {
  async function createChannelTaskFixture() {
    const { owner, outsider, room } = await createRoomFixture(server, { type: 'channel' });
    const [list] = await fetchTaskLists(outsider, room);
    return { outsider, list, task: await createTestTask(owner, list) };
  }

  it("lets a non-member read a channel's tasks", async () => {
    const { outsider, list, task } = await createChannelTaskFixture();

    expect(await fetchTasks(outsider, list)).toEqual([task]);
  });

  it("refuses a non-member's change to a channel's task", async () => {
    const { outsider, task } = await createChannelTaskFixture();

    expect((await updateTestTask(outsider, task, { title: 'Edited' })).statusCode).toBe(403);
  });

  it('refuses changes in an archived room', async () => {
    const { owner, room, list, tasks } = await createTaskFixture(server, ['First']);
    await owner.patch(`/rooms/${room.id}`, { archived: true });

    expect((await owner.post(`/lists/${list.id}/tasks`, { title: 'New' })).json().code).toBe('room_archived');
    expect((await updateTestTask(owner, tasks[0], { title: 'Edited' })).json().code).toBe('room_archived');
    expect((await owner.delete(`/tasks/${tasks[0].id}`)).json().code).toBe('room_archived');
  });
});
