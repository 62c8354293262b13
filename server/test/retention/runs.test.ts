import { describe, expect, it } from 'vitest';

import { createLogger } from '../../src/lib/logger.js';
import { RETENTION_BATCH_SIZE, runRetention } from '../../src/modules/retention/run-retention.js';
import { runDueJobs } from '../support/jobs.js';
import { createMessageFixture, sendTestMessage } from '../support/messages.js';
import { runCli } from '../support/processes.js';
import { advanceDays, createRetentionFixture } from '../support/retention.js';
import { useTestServer } from '../support/server.js';
import { createImportFixture, createSlackMessage, createTs } from '../support/slack-export.js';
import { createAdmin } from '../support/users.js';

const server = useTestServer();

async function createExpiredFixture() {
  advanceDays(server, -2);
  const fixture = await createRetentionFixture(server);
  advanceDays(server, 2);
  return fixture;
}

describe('a retention run', () => {
  it('reports its result to admins', async () => {
    await createExpiredFixture();
    const admin = await createAdmin(server);

    await admin.post('/retention/runs');
    await runDueJobs(server);

    const { lastRun } = (await admin.get('/retention')).json();
    expect(lastRun).toMatchObject({ status: 'succeeded', messageCount: 1, roomCount: 1 });
  });

  it('deletes a thread that is longer than a batch', async () => {
    const { ada, importMessages, fetchMessages } = await createImportFixture(server);
    const messageCount = RETENTION_BATCH_SIZE + 1;
    const createReply = (_: unknown, index: number) => createSlackMessage(index, 'Hello', { thread_ts: createTs(0) });
    await importMessages(...Array.from({ length: messageCount }, createReply));
    await ada.patch('/workspace', { retentionDefaults: { channel: 1 } });

    expect(await runRetention(server.context)).toMatchObject({ messageCount, roomCount: 1 });
    expect(await fetchMessages()).toEqual([]);
  });

  it('is continued by the next one after a shutdown', async () => {
    await createExpiredFixture();
    const startedAt = server.clock.getCurrentTime().toISOString();
    await expect(runRetention(server.context, AbortSignal.abort())).rejects.toThrow('aborted');
    advanceDays(server, 1);

    expect(await runRetention(server.context)).toMatchObject({ status: 'succeeded', messageCount: 1, startedAt });
  });

  it('continues with the other rooms when one fails', async () => {
    const { room } = await createExpiredFixture();
    await createExpiredFixture();
    async function failInRoom(transaction) {
      if (transaction.room.id === room.id) throw new Error('Injected failure');
    }

    const run = await runRetention({
      ...server.context,
      logger: createLogger('silent'),
      roomEventListeners: [failInRoom],
    });

    expect(run).toMatchObject({ status: 'failed', messageCount: 1 });
  });

  it('prints its counts when run-retention starts it', async () => {
    await createExpiredFixture();

    expect(await runCli(['run-retention'])).toEqual({
      exitCode: 0,
      output: 'Messages deleted: 1\nRooms affected: 1\n',
    });
  });
});

describe('a retention preview', () => {
  it("counts a room's messages that are older than the period, without notices", async () => {
    const { room, owner } = await createExpiredFixture();
    await sendTestMessage(owner, room, 'Recent');

    const response = await owner.get(`/rooms/${room.id}/retention/preview`, { retentionDays: '1' });

    expect(response.json()).toEqual({ messageCount: 1 });
  });

  it('leaves rooms that override the default out of its count', async () => {
    await createMessageFixture(server);
    await createRetentionFixture(server);
    advanceDays(server, 2);

    const admin = await createAdmin(server);
    const response = await admin.get('/retention/preview', { roomType: 'group', retentionDays: '1' });

    expect(response.json()).toEqual({ messageCount: 1 });
  });
});
