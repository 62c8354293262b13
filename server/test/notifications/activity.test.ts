import { describe, expect, it } from 'vitest';

import { SECOND_MS } from '../../src/lib/clock.js';
import { notifyUsers, resolveNotifications } from '../../src/modules/notifications/write-notifications.js';
import { changeRoom } from '../../src/modules/rooms/change-room.js';
import { sendTestMessage, sendTestReply } from '../support/messages.js';
import { createMentionFixture, fetchNotifications, fetchUnreadNotificationCount } from '../support/notifications.js';
import { createRoomFixture } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';

const server = useTestServer();

describe('the list', () => {
  it('pages newest first', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const texts = Array.from({ length: 52 }, (_, index) => `@all ${index}`);
    for (const text of texts) await sendTestMessage(member, room, text);

    const { items, nextCursor } = (await owner.get('/notifications')).json();
    const secondPage = await fetchNotifications(owner, { cursor: nextCursor });

    expect([...items, ...secondPage].map(({ body }) => body)).toEqual(texts.toReversed());
  });

  it('has one entry for a thread, with its latest reply', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const parent = await sendTestMessage(owner, room);

    await sendTestReply(member, parent, 'red');
    await sendTestReply(member, parent, 'blue');

    expect(await fetchNotifications(owner)).toMatchObject([{ body: 'blue' }]);
    expect(await fetchUnreadNotificationCount(owner)).toBe(1);
  });

  it("shows the previous reply when a thread's latest is deleted", async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const parent = await sendTestMessage(owner, room);
    await sendTestReply(member, parent, 'red');
    const latestReply = await sendTestReply(member, parent, 'blue');

    await member.delete(`/messages/${latestReply.id}`);

    expect(await fetchNotifications(owner)).toMatchObject([{ body: 'red', isRead: false }]);
  });

  it('filters by kind', async () => {
    const { owner, member, message } = await createMentionFixture(server);
    await sendTestReply(owner, message);

    expect(await fetchNotifications(member, { kind: 'mention' })).toMatchObject([{ messageId: message.id }]);
  });
});

describe('a notification that needs action', () => {
  async function createPendingActionFixture() {
    const fixture = await createRoomFixture(server);
    const subjectId = crypto.randomUUID();
    await changeRoom(server.context, fixture.room.id, (transaction) =>
      notifyUsers(transaction, [fixture.member.id], {
        kind: 'taskAssigned',
        subjectId,
        title: 'Licence',
        body: 'Waiting',
        needsAction: true,
      }),
    );
    return { ...fixture, subjectId };
  }

  it('is listed before newer ones', async () => {
    const { room, owner, member } = await createPendingActionFixture();

    await sendTestMessage(owner, room, '@all lunch');

    expect(await fetchNotifications(member)).toMatchObject([{ title: 'Licence' }, { kind: 'mention' }]);
  });

  it('is read and states the outcome once resolved', async () => {
    const { room, member, subjectId } = await createPendingActionFixture();

    await changeRoom(server.context, room.id, (transaction) => resolveNotifications(transaction, subjectId, 'Done'));

    expect(await fetchNotifications(member)).toMatchObject([{ body: 'Done', needsAction: false, isRead: true }]);
  });
});

describe('read state', () => {
  it("follows the room's read marker", async () => {
    const { room, owner, member, message } = await createMentionFixture(server);
    await sendTestMessage(owner, room, '@all lunch');

    await member.put(`/rooms/${room.id}/read-marker`, { sequence: message.sequence });

    expect(await fetchNotifications(member)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it('keeps a reply unread until its thread is read', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const { sequence, threadParentId } = await sendTestReply(member, await sendTestMessage(owner, room));

    await owner.put(`/rooms/${room.id}/read-marker`, { sequence });
    expect(await fetchUnreadNotificationCount(owner)).toBe(1);

    await owner.put(`/rooms/${room.id}/read-marker`, { sequence, threadParentId });
    expect(await fetchUnreadNotificationCount(owner)).toBe(0);
  });

  it('marks one notification as read', async () => {
    const { member } = await createMentionFixture(server);
    const [{ id }] = await fetchNotifications(member);

    await member.patch(`/notifications/${id}`, { isRead: true });
    expect(await fetchUnreadNotificationCount(member)).toBe(0);
  });

  it('marks a read notification as unread', async () => {
    const { member } = await createMentionFixture(server);
    const [{ id }] = await fetchNotifications(member);
    await member.patch(`/notifications/${id}`, { isRead: true });

    await member.patch(`/notifications/${id}`, { isRead: false });

    expect(await fetchUnreadNotificationCount(member)).toBe(1);
  });

  it("refuses to change another member's notification", async () => {
    const { owner, member } = await createMentionFixture(server);
    const [{ id }] = await fetchNotifications(member);

    const response = await owner.patch(`/notifications/${id}`, { isRead: true });

    expect(response.statusCode).toBe(403);
    expect(await fetchUnreadNotificationCount(member)).toBe(1);
  });

  it('marks all as read, except what arrived after createdUntil', async () => {
    const { room, owner, member, message } = await createMentionFixture(server);
    server.clock.advanceTime(SECOND_MS);
    await sendTestMessage(owner, room, '@all lunch');

    await member.post('/notifications/mark-read', { createdUntil: message.createdAt });

    expect(await fetchNotifications(member)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it('marks all of one kind as read', async () => {
    const { owner, member, message } = await createMentionFixture(server);
    const reply = await sendTestReply(owner, message);

    await member.post('/notifications/mark-read', { kind: 'threadReply', createdUntil: reply.createdAt });

    expect(await fetchNotifications(member)).toMatchObject([{ isRead: true }, { kind: 'mention', isRead: false }]);
  });
});
