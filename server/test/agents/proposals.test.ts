import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import type { FakeToolCall } from '../../dev/fake-model/compose-tool-calls.js';
import { messages } from '../../src/db/schema/messages.js';
import { createAgentFixture } from '../support/agents.js';
import { sendTestMessage } from '../support/messages.js';
import { createTestRoom } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { createTestTask, fetchTaskLists, fetchTasks, fetchTaskTitles } from '../support/tasks.js';

const server = useTestServer();

const CREATE_CALL = {
  name: 'create_task',
  input: { title: 'Book the venue', assignee: 'Maya Lind', dueDate: '2027-05-10', source: 1 },
};
const ASSIGN_CALL = { name: 'assign_task', input: { task: 'T1', assignee: 'Jonas Weber' } };
const MOVE_CALL = { name: 'move_task', input: { task: 'T1', stage: 'done' } };

/** The room has one message and the open task "Write the brief". */
async function createProposalFixture(toolCalls: FakeToolCall[] = [CREATE_CALL, ASSIGN_CALL, MOVE_CALL]) {
  const fixture = await createAgentFixture(server, { toolCalls });
  const { room, owner, member } = fixture;
  const [list] = await fetchTaskLists(owner, room);
  const task = await createTestTask(owner, list);
  const sourceMessage = await sendTestMessage(owner, room);
  const answer = await fixture.requestAnswer();
  const applyChanges = (changeIndexes: number[], { client = member, listId = undefined } = {}) =>
    client.post(`/messages/${answer.id}/proposal/apply`, { changeIndexes, listId });
  return { ...fixture, list, task, sourceMessage, answer, proposal: answer.agentAnswer.proposal, applyChanges };
}

describe('a proposal', () => {
  it('changes nothing by itself', async () => {
    const { owner, list, task, proposal } = await createProposalFixture();

    expect(proposal.changes).toHaveLength(3);
    expect(await fetchTasks(owner, list)).toEqual([task]);
  });

  it.each<[string, FakeToolCall]>([
    ['an unknown tool', { name: 'delete_task', input: { task: 'T1' } }],
    ['malformed JSON', { name: 'create_task', input: '{"title": ' }],
    ['a blank title', { name: 'create_task', input: { title: ' ' } }],
    ['a title of 201 characters', { name: 'create_task', input: { title: 'a'.repeat(201) } }],
    ['a task that is already open', { name: 'create_task', input: { title: 'write the brief' } }],
    ['an invented task', { name: 'move_task', input: { task: 'T2', stage: 'Done' } }],
    ['an invented stage', { name: 'move_task', input: { task: 'T1', stage: 'Shipped' } }],
    ['an assignee outside the room', { name: 'assign_task', input: { task: 'T1', assignee: 'Priya Nair' } }],
    ['a repeated call', MOVE_CALL],
  ])('leaves out %s', async (_name, invalidCall) => {
    const { proposal } = await createProposalFixture([invalidCall, MOVE_CALL]);

    expect(proposal.changes).toMatchObject([{ kind: 'moveTask', stage: 'Done' }]);
  });

  it('keeps a new task without its invalid assignee, date and source', async () => {
    const input = { title: 'Book the venue', assignee: 'nobody', dueDate: '2027-02-30', source: 9 };
    const { proposal } = await createProposalFixture([{ name: 'create_task', input }]);

    expect(proposal.changes).toMatchObject([{ assigneeId: null, dueAt: null, sourceMessageId: null }]);
  });

  it('is not made by an agent without the automate capability', async () => {
    const { requestAnswer } = await createAgentFixture(
      server,
      { toolCalls: [CREATE_CALL] },
      { capabilities: ['summarise'] },
    );

    expect((await requestAnswer()).agentAnswer.proposal).toBeNull();
  });
});

describe('applying a proposal', () => {
  it('creates a task as the requester, linked to its source message', async () => {
    const { owner, member, list, sourceMessage, applyChanges } = await createProposalFixture();

    await applyChanges([0]);

    expect((await fetchTasks(owner, list))[1]).toMatchObject({
      title: 'Book the venue',
      assigneeIds: [owner.id],
      dueAt: '2027-05-10',
      sourceMessageId: sourceMessage.id,
      createdBy: member.id,
    });
  });

  it('links a task without a source to the answer', async () => {
    const { owner, list, answer, applyChanges } = await createProposalFixture([
      { name: 'create_task', input: { title: 'Rest' } },
    ]);

    await applyChanges([0]);

    expect((await fetchTasks(owner, list))[1].sourceMessageId).toBe(answer.id);
  });

  it('links a task to the answer if retention has deleted its source', async () => {
    const { owner, list, answer, sourceMessage, applyChanges } = await createProposalFixture();
    await server.database.delete(messages).where(eq(messages.id, sourceMessage.id));

    await applyChanges([0]);

    expect((await fetchTasks(owner, list))[1]).toMatchObject({ sourceMessageId: answer.id });
  });

  it('makes only the chosen changes', async () => {
    const { member, list, applyChanges } = await createProposalFixture();

    await applyChanges([1, 2]);

    expect(await fetchTasks(member, list)).toMatchObject([{ assigneeIds: [member.id], stage: 'Done' }]);
  });

  it('succeeds once', async () => {
    const { applyChanges } = await createProposalFixture();

    const responses = await Promise.all([applyChanges([0]), applyChanges([1])]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('makes no change if one is outdated, and names that one', async () => {
    const { owner, list, task, applyChanges } = await createProposalFixture();
    await owner.delete(`/tasks/${task.id}`);

    const response = await applyChanges([0, 2]);

    expect(response.json()).toMatchObject({ code: 'change_outdated', errors: [{ field: 'changes.2' }] });
    expect(await fetchTaskTitles(owner, list)).toEqual([]);
  });

  it("returns 403 to anyone but the requester, the room's owner included", async () => {
    const { owner, applyChanges } = await createProposalFixture();

    expect((await applyChanges([0], { client: owner })).statusCode).toBe(403);
  });

  it('returns 400 for an index past the last change', async () => {
    const { applyChanges } = await createProposalFixture();

    expect((await applyChanges([3])).json().code).toBe('unknown_change');
  });

  it("returns 404 for another room's list", async () => {
    const { member, applyChanges } = await createProposalFixture();
    const [otherList] = await fetchTaskLists(member, await createTestRoom(server, member));

    expect((await applyChanges([0], { listId: otherList.id })).statusCode).toBe(404);
  });
});
