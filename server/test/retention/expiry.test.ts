import { describe, expect, it } from 'vitest';

import { deleteExpiredMessages } from '../../src/modules/retention/delete-expired-messages.js';
import { changeRoom } from '../../src/modules/rooms/change-room.js';
import { createJpeg, fetchFiles, listStoredObjects, uploadTestFile } from '../support/files.js';
import { createMessageFixture, sendTestMessage, sendTestReply } from '../support/messages.js';
import { advanceDays, createRetentionFixture, runNightlyRetention } from '../support/retention.js';
import { fetchRoomEntry } from '../support/rooms.js';
import { useTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { fetchTaskLists, fetchTasks } from '../support/tasks.js';
import { createAdmin } from '../support/users.js';
import { createTask } from '../../src/modules/tasks/create-task.js';

const server = useTestServer();

async function runRetentionAfterDays(dayCount: number) {
  advanceDays(server, dayCount);
  await runNightlyRetention(server);
}

describe('retention', () => {
  it.each([
    { defaults: {}, settings: {}, expectedStatus: 200 },
    { defaults: { group: 1 }, settings: {}, expectedStatus: 404 },
    { defaults: { channel: 1 }, settings: {}, expectedStatus: 200 },
    { defaults: { group: 1 }, settings: { retentionDays: null }, expectedStatus: 200 },
    { defaults: { group: 1 }, settings: { retentionDays: 2 }, expectedStatus: 200 },
    { defaults: { group: 30 }, settings: { retentionDays: 1 }, expectedStatus: 404 },
    { defaults: { group: 1 }, settings: { archived: true }, expectedStatus: 404 },
  ])(
    'leaves a two-day-old message at $expectedStatus with defaults $defaults and room settings $settings',
    async ({ defaults, settings, expectedStatus }) => {
      const { room, owner, message } = await createMessageFixture(server);
      await (await createAdmin(server)).patch('/workspace', { retentionDefaults: defaults });
      await owner.patch(`/rooms/${room.id}`, settings);

      await runRetentionAfterDays(2);

      expect((await owner.get(`/messages/${message.id}`)).statusCode).toBe(expectedStatus);
    },
  );

  it("deletes a photo message's row, bytes, thumbnail and search entry", async () => {
    const { room, member } = await createRetentionFixture(server);
    const upload = { name: 'heron.jpg', content: await createJpeg(), purpose: 'attachment' } as const;
    const photo = await uploadTestFile(member, room, upload);
    const message = await sendTestMessage(member, room, 'A heron', { attachmentIds: [photo.id] });
    expect(await listStoredObjects()).toHaveLength(2);

    await runRetentionAfterDays(2);

    expect((await member.get(`/messages/${message.id}`)).statusCode).toBe(404);
    expect(await listStoredObjects()).toEqual([]);
    expect((await member.get('/search/messages', { query: 'heron' })).json().items).toEqual([]);
  });

  it('keeps a file of the Files tab that an expired message shared', async () => {
    const { room, member } = await createRetentionFixture(server);
    const file = await uploadTestFile(member, room);
    await sendTestMessage(member, room, 'The notes', { attachmentIds: [file.id] });

    await runRetentionAfterDays(2);

    expect(await fetchFiles(member, room)).toMatchObject([{ id: file.id }]);
  });

  it('keeps a task that was made from an expired message', async () => {
    const { room, member, message } = await createRetentionFixture(server);
    const [list] = await fetchTaskLists(member, room);
    await createTask(server.context, member, { listId: list.id, title: 'Plan', sourceMessageId: message.id });

    await runRetentionAfterDays(2);

    expect(await fetchTasks(member, list)).toMatchObject([{ title: 'Plan' }]);
  });

  it('tells connected members that messages expired', async () => {
    const { room, member } = await createRetentionFixture(server);
    const socket = await connectSocket(server, member);

    await runRetentionAfterDays(2);

    expect(await socket.waitForEvent('messages.expired')).toMatchObject({ roomId: room.id });
  });

  it('spares a batch that was read before the period was lengthened', async () => {
    const { room, owner, message, fetchMessages } = await createRetentionFixture(server);
    advanceDays(server, 2);
    await owner.patch(`/rooms/${room.id}`, { retentionDays: 30 });

    await changeRoom(server.context, room.id, (transaction) => deleteExpiredMessages(transaction, [message.id]));

    expect(await fetchMessages()).toMatchObject([{ text: message.text }]);
  });
});

describe('an expired parent with an expired reply and a reply from an hour ago', () => {
  async function createThreadFixture() {
    const fixture = await createRetentionFixture(server);
    await sendTestReply(fixture.owner, fixture.message, 'Expired');
    advanceDays(server, 2);
    await sendTestReply(fixture.owner, fixture.message, 'Recent');
    await runRetentionAfterDays(1 / 24);
    return fixture;
  }

  it('loses its text', async () => {
    const { fetchMessages } = await createThreadFixture();

    expect(await fetchMessages()).toMatchObject([{ text: '', deletedAt: expect.any(String), replyCount: 1 }]);
  });

  it('still opens the recent reply', async () => {
    const { member, message } = await createThreadFixture();

    expect((await member.get(`/messages/${message.id}/replies`)).json().items).toMatchObject([{ text: 'Recent' }]);
  });

  it('causes no event in a later run', async () => {
    const { room, member } = await createThreadFixture();
    const { lastSequence } = await fetchRoomEntry(member, room);

    await runNightlyRetention(server);

    expect(await fetchRoomEntry(member, room)).toMatchObject({ lastSequence });
  });

  it('is deleted with its last reply', async () => {
    const { fetchMessages } = await createThreadFixture();

    await runRetentionAfterDays(1);

    expect(await fetchMessages()).toEqual([]);
  });
});
