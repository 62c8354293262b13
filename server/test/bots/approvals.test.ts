import { describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/lib/clock.js';
import {
  createApprovalFixture,
  createBotRoomFixture,
  createTestBot,
  fetchApprovals,
  fetchBotMessages,
  fetchBotRuns,
  fetchBotTexts,
  fetchRoomTasks,
  postDecision,
} from '../support/bots.js';
import { runDueJobs, runJobsAfter } from '../support/jobs.js';
import { fetchNotifications } from '../support/notifications.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

const server = useTestServer();

describe('requesting', () => {
  it('posts a card and suspends the run', async () => {
    const { admin, member, room, approval } = await createApprovalFixture(server);

    expect(approval).toMatchObject({ state: 'pending', requestedBy: member.id });
    expect(await fetchBotMessages(admin, room)).toMatchObject([{ text: 'Monitor', approvalId: approval.id }]);
    expect(await fetchRoomTasks(admin, room)).toEqual([]);
  });

  it('notifies the approvers other than the requester', async () => {
    const { approver, member } = await createApprovalFixture(server);

    expect(await fetchNotifications(approver)).toMatchObject([
      { kind: 'approval', title: 'Monitor', body: 'Jonas Weber asks for approval', needsAction: true },
    ]);
    expect(await fetchNotifications(member)).toEqual([]);
  });

  it('fails if no approver is in the room', async () => {
    const { admin, room, sendAndRunJobs } = await createBotRoomFixture(server);
    const approverIds = [(await createUser(server)).id];
    const bot = await createTestBot(admin, [room], {
      actions: [{ kind: 'requestApproval', text: 'OK?', approverIds }],
    });

    await sendAndRunJobs('/echo x');

    expect(await fetchBotRuns(admin, bot)).toMatchObject([{ status: 'failed', errorCode: 'no_approver_in_room' }]);
  });
});

describe('deciding', () => {
  it('runs the remaining actions on approval', async () => {
    const { approver, room, approval } = await createApprovalFixture(server);

    await postDecision(approver, approval);
    await runDueJobs(server);

    expect(await fetchRoomTasks(approver, room)).toMatchObject([{ title: 'Order Monitor (Lena Roth)' }]);
  });

  it('ends the run on rejection', async () => {
    const { admin, room, bot, approval } = await createApprovalFixture(server);

    await postDecision(admin, approval, 'rejected');
    await runDueJobs(server);

    expect(await fetchRoomTasks(admin, room)).toEqual([]);
    expect(await fetchBotRuns(admin, bot)).toMatchObject([{ status: 'rejected' }]);
  });

  it('uses the message and the actions as they were when it was requested', async () => {
    const { admin, member, room, bot, request, approval } = await createApprovalFixture(server);
    await member.patch(`/messages/${request.id}`, { text: '/echo Yacht' });
    await admin.patch(`/bots/${bot.id}`, { actions: [bot.actions[0], { kind: 'createTask', title: 'Changed' }] });

    await postDecision(admin, approval);
    await runDueJobs(server);

    expect(await fetchRoomTasks(admin, room)).toMatchObject([{ title: 'Order Monitor (Maya Lind)' }]);
  });

  it('accepts only the first of two concurrent decisions', async () => {
    const { admin, approver, approval } = await createApprovalFixture(server);

    const responses = await Promise.all([postDecision(admin, approval), postDecision(approver, approval, 'rejected')]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('accepts a repeated decision without repeating its actions', async () => {
    const { admin, room, approval } = await createApprovalFixture(server);
    await postDecision(admin, approval);
    await runDueJobs(server);

    const response = await postDecision(admin, approval);
    await runDueJobs(server);

    expect(response.statusCode).toBe(200);
    expect(await fetchRoomTasks(admin, room)).toHaveLength(1);
  });

  it('returns 403 to the requester, even if they are an approver', async () => {
    const { member, approval } = await createApprovalFixture(server);

    expect((await postDecision(member, approval)).statusCode).toBe(403);
  });

  it('returns 403 to a member who is not an approver yet', async () => {
    const { approver, approval } = await createApprovalFixture(server, { escalatesToApprover: true });

    expect((await postDecision(approver, approval)).statusCode).toBe(403);
  });

  it("resolves the other approvers' notifications", async () => {
    const { admin, approver, approval } = await createApprovalFixture(server);

    await postDecision(admin, approval);

    expect(await fetchNotifications(approver)).toMatchObject([{ body: 'Approved by Maya Lind', needsAction: false }]);
  });

  it('tells the requester the outcome', async () => {
    const { admin, member, approval } = await createApprovalFixture(server);

    await postDecision(admin, approval, 'rejected');

    expect(await fetchNotifications(member)).toMatchObject([
      { title: 'Monitor', body: 'Rejected by Maya Lind', needsAction: false, isRead: false },
    ]);
  });

  it('sends approval.changed to the room', async () => {
    const { admin, member, approval } = await createApprovalFixture(server);
    const socket = await connectSocket(server, member);

    await postDecision(admin, approval);

    expect((await socket.waitForEvent('approval.changed')).data).toMatchObject({
      state: 'approved',
      decidedBy: admin.id,
    });
  });
});

describe('a request by the only approver', () => {
  async function createSoleApproverFixture({ escalatesToAdmin = false } = {}) {
    const fixture = await createBotRoomFixture(server);
    const { admin, member, room } = fixture;
    const escalation = escalatesToAdmin ? { afterMinutes: 30, approverIds: [admin.id] } : undefined;
    const bot = await createTestBot(admin, [room], {
      actions: [
        { kind: 'requestApproval', text: 'OK?', approverIds: [member.id], escalation },
        { kind: 'postMessage', text: 'Approved' },
      ],
    });
    await fixture.sendAndRunJobs('/echo x');
    return { ...fixture, bot };
  }

  it('is answered with the reason instead of a card', async () => {
    const { member, room } = await createSoleApproverFixture();

    expect(await fetchBotTexts(member, room)).toEqual([expect.stringContaining('Jonas Weber is my only approver')]);
  });

  it('cancels the run instead of failing it', async () => {
    const { admin, bot } = await createSoleApproverFixture();

    expect(await fetchBotRuns(admin, bot)).toMatchObject([
      { status: 'cancelled', errorCode: 'requester_is_only_approver', completedActionCount: 0 },
    ]);
  });

  it('escalates without the delay', async () => {
    const { admin } = await createSoleApproverFixture({ escalatesToAdmin: true });

    expect(await fetchNotifications(admin)).toMatchObject([{ title: 'OK?', needsAction: true }]);
  });
});

describe('escalation', () => {
  it('adds and notifies further approvers after the delay', async () => {
    const { approver, approval } = await createApprovalFixture(server, { escalatesToApprover: true });

    await runJobsAfter(server, 30 * MINUTE_MS);

    expect(await fetchNotifications(approver)).toMatchObject([{ title: 'Monitor', needsAction: true }]);
    expect((await postDecision(approver, approval)).statusCode).toBe(200);
  });

  it('does not happen after a decision', async () => {
    const { admin, approver, approval } = await createApprovalFixture(server, { escalatesToApprover: true });
    await postDecision(admin, approval);

    await runJobsAfter(server, 30 * MINUTE_MS);

    expect(await fetchNotifications(approver)).toEqual([]);
  });
});

describe('expiry', () => {
  it.each([
    [71, 'pending', 'waiting'],
    [72, 'expired', 'expired'],
  ])('after %i hours leaves the approval %s and its run %s', async (hourCount, state, status) => {
    const { admin, room, bot } = await createApprovalFixture(server);

    await runJobsAfter(server, hourCount * HOUR_MS);

    expect(await fetchApprovals(admin, room)).toMatchObject([{ state }]);
    expect(await fetchBotRuns(admin, bot)).toMatchObject([{ status }]);
  });

  it('refuses a late decision before the job has run', async () => {
    const { admin, approval } = await createApprovalFixture(server);

    server.clock.advanceTime(72 * HOUR_MS);

    expect((await postDecision(admin, approval)).json()).toMatchObject({ status: 409, code: 'approval_expired' });
  });
});

describe('withdrawal', () => {
  it.each([
    ['the request', ({ request }) => `/messages/${request.id}`],
    ['the card', ({ approval }) => `/messages/${approval.messageId}`],
    ['the bot from the room', ({ room, bot }) => `/rooms/${room.id}/bots/${bot.id}`],
    ['the bot', ({ bot }) => `/bots/${bot.id}`],
  ])('follows from deleting %s', async (_name, getPath) => {
    const fixture = await createApprovalFixture(server);
    const { admin, approver, room } = fixture;

    await admin.delete(getPath(fixture));
    await runDueJobs(server);

    expect(await fetchApprovals(admin, room)).toMatchObject([{ state: 'expired', withdrawnAt: expect.any(String) }]);
    expect((await fetchNotifications(approver)).filter((notification) => notification.needsAction)).toEqual([]);
  });
});
