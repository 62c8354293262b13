import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';

import { jobRunners } from '../../src/db/schema/job-runners.js';
import { createJobHandler } from '../../src/jobs/handlers.js';
import { HEARTBEAT_INTERVAL_MS } from '../../src/jobs/heartbeat.js';
import { defineJob, enqueueJob } from '../../src/jobs/queue.js';
import { startJobRunner } from '../../src/jobs/runner.js';
import { MINUTE_MS } from '../../src/lib/clock.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { expireJobLocks } from '../support/jobs.js';
import { fetchMessagePage, sendTestMessage } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { connectSocket, useFakeIntervals } from '../support/sockets.js';

useFakeIntervals();
const directServer = useTestServer();

async function startProxiedServer() {
  const proxy = await startDatabaseProxy();
  const server = await startTestServer({ environment: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' } });
  onTestFinished(server.stop);
  return { proxy, server };
}

describe('a database connection that closes', () => {
  it('is released from the pool if it was beginning a transaction', async () => {
    const { proxy, server } = await startProxiedServer();
    proxy.closeOnResponse('BEGIN');

    await expect(server.database.transaction(async () => {})).rejects.toThrow();

    const { totalCount, idleCount } = server.database.$client;
    expect(totalCount - idleCount).toBe(0);
  });

  it('leaves one message, delivered once, if it was committing a send that is then retried', async () => {
    const { proxy, server } = await startProxiedServer();
    const { room, owner, member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    const sendRed = () => owner.post(`/rooms/${room.id}/messages`, { clientTempId: 'red', text: 'red' });
    proxy.closeOnResponse('COMMIT');

    const statusCodes = [(await sendRed()).statusCode, (await sendRed()).statusCode];
    await sendTestMessage(owner, room, 'blue');

    await socket.waitForMessage('blue');
    expect(statusCodes).toEqual([500, 200]);
    expect(socket.listMessageTexts()).toEqual(['red', 'blue']);
    expect((await fetchMessagePage(member, room)).items).toHaveLength(2);
  });

  it('does not strand the job that it was fetching', async () => {
    const { proxy, server } = await startProxiedServer();
    const job = defineJob({ name: 'example', payloadSchema: z.object({ id: z.uuid() }), maxAttempts: 2 });
    const payload = { id: crypto.randomUUID() };
    const run = vi.fn();
    onTestFinished(startJobRunner(server.context, [createJobHandler(job, run)]).stop);
    await expect.poll(() => directServer.database.$count(jobRunners)).toBe(1);
    proxy.closeOnResponse(payload.id);

    await enqueueJob(directServer.database, job, payload);

    await vi.waitUntil(
      async () => {
        await expireJobLocks(directServer);
        vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
        return run.mock.calls.length > 0;
      },
      { timeout: 20_000, interval: 200 },
    );

    expect(run).toHaveBeenCalledWith(payload, expect.objectContaining({ attemptNumber: 2 }));
  });
});

describe('a database connection that stalls', () => {
  it('closes every socket if it is the LISTEN connection', async () => {
    const { proxy, server } = await startProxiedServer();
    const { member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    proxy.stallOnResponse('pg_notify');

    vi.useFakeTimers({ toFake: ['setTimeout'] });
    server.context.realtime.publishToUser(member.id, { type: 'notification.changed', data: {} });
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    vi.useRealTimers();

    expect(await socket.closeCode).toBe(1013);
  });

  it("has a timeout after which PostgreSQL releases its transaction's locks", async () => {
    const { rows } = await directServer.database.execute(sql`show idle_in_transaction_session_timeout`);

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
  });
});
