import { describe, expect, it } from 'vitest';

import type { TestClient } from '../support/client.js';
import { createServiceAccountFixture } from '../support/integrations.js';
import { fetchNotifications } from '../support/notifications.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createTaskFixture, createTestTask, fetchTaskLists, fetchTasks, updateTestTask } from '../support/tasks.js';
import { deactivateUser } from '../support/users.js';

const server = useTestServer();

/** Creates a task that the owner assigned to the member. */
async function createAssignmentFixture() {
  const fixture = await createTaskFixture(server);
  return { ...fixture, task: await createTestTask(fixture.owner, fixture.list, { assigneeIds: [fixture.member.id] }) };
}

async function fetchAssignedTasks(client: TestClient) {
  return (await client.get('/me/tasks')).json().items;
}

describe('assignees', () => {
  it('refuses a user who is not in the room', async () => {
    const { owner, outsider, task } = await createAssignmentFixture();

    const response = await updateTestTask(owner, task, { assigneeIds: [outsider.id] });

    expect(response.json()).toMatchObject({ status: 400, code: 'unknown_assignee' });
  });

  it('refuses a deactivated member', async () => {
    const { owner, member, tasks } = await createTaskFixture(server, ['First']);
    await deactivateUser(server, member);

    const response = await updateTestTask(owner, tasks[0], { assigneeIds: [member.id] });

    expect(response.json()).toMatchObject({ status: 400, code: 'unknown_assignee' });
  });

  it('adds a member beside an assignee who has since been deactivated', async () => {
    const { owner, member, task } = await createAssignmentFixture();
    await deactivateUser(server, member);

    const response = await updateTestTask(owner, task, { assigneeIds: [member.id, owner.id] });

    expect(response.json().assigneeIds).toEqual([member.id, owner.id]);
  });

  it('unassigns a member who leaves the room', async () => {
    const { owner, member, room, list } = await createAssignmentFixture();

    await member.delete(`/rooms/${room.id}/members/${member.id}`);

    expect(await fetchTasks(owner, list)).toMatchObject([{ assigneeIds: [] }]);
  });
});

describe('notifications', () => {
  it('notifies an assignee once, however often the task is edited', async () => {
    const { owner, member, task } = await createAssignmentFixture();

    await updateTestTask(owner, task, { priority: 'high', assigneeIds: [member.id, owner.id] });

    expect(await fetchNotifications(member)).toMatchObject([
      { kind: 'taskAssigned', subjectId: task.id, title: 'Maya Lind assigned you a task', body: task.title },
    ]);
  });

  it('names the app that assigned the task', async () => {
    const { account, member, room } = await createServiceAccountFixture(server);
    const [list] = await fetchTaskLists(account, room);

    await createTestTask(account, list, { assigneeIds: [member.id] });

    expect(await fetchNotifications(member)).toMatchObject([{ title: 'Alerts assigned you a task' }]);
  });

  it('does not notify users who assign themselves', async () => {
    const { owner, task } = await createAssignmentFixture();

    await updateTestTask(owner, task, { assigneeIds: [owner.id] });

    expect(await fetchNotifications(owner)).toEqual([]);
  });

  it('withdraws the notification of a user who is unassigned', async () => {
    const { owner, member, task } = await createAssignmentFixture();

    await updateTestTask(owner, task, { assigneeIds: [] });

    expect(await fetchNotifications(member)).toEqual([]);
  });

  it('withdraws the notification of a deleted task', async () => {
    const { owner, member, task } = await createAssignmentFixture();

    await owner.delete(`/tasks/${task.id}`);

    expect(await fetchNotifications(member)).toEqual([]);
  });
});

describe('GET /me/tasks', () => {
  it("lists the caller's tasks across rooms, with undated ones last", async () => {
    const { member, task } = await createAssignmentFixture();
    const [otherList] = await fetchTaskLists(member, await createTestRoom(server, member));
    const datedTask = await createTestTask(member, otherList, { assigneeIds: [member.id], dueAt: '2027-05-10' });
    await createTestTask(member, otherList, { title: 'Unassigned' });

    expect(await fetchAssignedTasks(member)).toEqual([datedTask, task]);
  });

  it('leaves out the tasks of the last stage, whatever its name', async () => {
    const { member, list } = await createAssignmentFixture();

    await member.patch(`/lists/${list.id}`, { stages: ['Done', 'To do'] });

    expect(await fetchAssignedTasks(member)).toEqual([]);
  });

  it('leaves out the tasks of an archived room', async () => {
    const { owner, member, room } = await createAssignmentFixture();

    await owner.patch(`/rooms/${room.id}`, { archived: true });

    expect(await fetchAssignedTasks(member)).toEqual([]);
  });
});
