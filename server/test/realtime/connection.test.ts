import { once } from 'node:events';

import { describe, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';

import { roomEvents } from '../../src/db/schema/rooms.js';
import { DAY_MS } from '../../src/lib/clock.js';
import { EVENT_BUS_APPLICATION_NAME } from '../../src/realtime/event-bus.js';
import { HEARTBEAT_INTERVAL_MS, RECONCILE_INTERVAL_MS } from '../../src/realtime/realtime-hub.js';
import { sendTestMessage } from '../support/messages.js';
import { createRoomFixture } from '../support/rooms.js';
import { startTestServer, useTestServer } from '../support/server.js';
import { connectSocket, useFakeIntervals } from '../support/sockets.js';
import { createUser } from '../support/users.js';

useFakeIntervals();
const server = useTestServer();

/** The next room transaction commits but is not published, as if its process had died. */
function dropNextPublication() {
  vi.spyOn(server.context.realtime, 'publishLogEntries').mockImplementationOnce(() => {});
}

async function terminateEventBusConnection() {
  await server.database.$client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
    [EVENT_BUS_APPLICATION_NAME],
  );
}

describe('a socket', () => {
  it('is refused without a valid token', async () => {
    const webSocket = new WebSocket(`${server.url}/realtime`, { headers: { authorization: 'Bearer unknown' } });

    await expect(once(webSocket, 'open')).rejects.toThrow('401');
  });

  it('receives a heartbeat in each interval', async () => {
    const socket = await connectSocket(server, await createUser(server));

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await socket.waitForEvent('heartbeat')).toEqual({ type: 'heartbeat', data: {} });
  });

  it('is closed after its session expires', async () => {
    const socket = await connectSocket(server, await createUser(server));

    server.clock.advanceTime(31 * DAY_MS);
    vi.advanceTimersByTime(RECONCILE_INTERVAL_MS);

    expect(await socket.closeCode).toBe(4401);
  });

  it('is dropped when its client stops reading', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    socket.webSocket.pause();

    while (server.app.websocketServer.clients.size > 0) await sendTestMessage(owner, room, '😀'.repeat(10_000));

    socket.webSocket.resume();
    expect(await socket.closeCode).toBe(1006);
  });

  it('does not block shutdown when its client ignores the close frame', async () => {
    const stoppingServer = await startTestServer();
    const socket = await connectSocket(stoppingServer, await createUser(server));
    socket.webSocket.pause();

    await stoppingServer.stop();

    expect(stoppingServer.app.server.listening).toBe(false);
  });
});

describe('a commit that was never published', () => {
  it('is delivered before the next one', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    dropNextPublication();
    await sendTestMessage(owner, room, 'red');

    await sendTestMessage(owner, room, 'blue');

    await socket.waitForMessage('blue');
    expect(socket.listMessageTexts()).toEqual(['red', 'blue']);
  });

  it('is delivered by the periodic reconciliation', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    dropNextPublication();
    const message = await sendTestMessage(owner, room);

    vi.advanceTimersByTime(RECONCILE_INTERVAL_MS);

    expect((await socket.waitForEvent('message.created')).data).toEqual(message);
  });

  it('closes the socket instead of being skipped if its log entry is gone', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    dropNextPublication();
    await sendTestMessage(owner, room, 'red');
    await server.database.delete(roomEvents);

    await sendTestMessage(owner, room, 'blue');

    expect(await socket.closeCode).toBe(1013);
    expect(socket.listMessageTexts()).toEqual([]);
  });
});

describe('a membership change that was never published', () => {
  function dropNextAccessChange() {
    vi.spyOn(server.context.realtime, 'reconcileUsers').mockResolvedValueOnce();
  }

  it('subscribes an added user at the periodic reconciliation', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);
    dropNextAccessChange();
    const { room } = await createRoomFixture(server, { memberIds: [user.id] });

    vi.advanceTimersByTime(RECONCILE_INTERVAL_MS);

    expect(await socket.waitForEvent('room.joined')).toMatchObject({ roomId: room.id });
  });

  it('unsubscribes a removed user at the periodic reconciliation', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    dropNextAccessChange();
    await owner.delete(`/rooms/${room.id}/members/${member.id}`);

    vi.advanceTimersByTime(RECONCILE_INTERVAL_MS);

    expect(await socket.waitForEvent('room.left')).toMatchObject({ roomId: room.id });
  });

  it('does not keep a user who rejoins from being subscribed again', async () => {
    const { room, owner, member } = await createRoomFixture(server);
    const socket = await connectSocket(server, member);
    dropNextPublication();
    dropNextAccessChange();
    await owner.delete(`/rooms/${room.id}/members/${member.id}`);

    dropNextPublication();
    await owner.put(`/rooms/${room.id}/members/${member.id}`);
    await sendTestMessage(owner, room, 'after');

    expect(await socket.waitForMessage('after')).toMatchObject({ roomId: room.id });
  });
});

describe('losing the LISTEN connection', () => {
  it('closes every socket', async () => {
    const socket = await connectSocket(server, await createUser(server));

    await terminateEventBusConnection();

    expect(await socket.closeCode).toBe(1013);
  });

  describe('with a second process', () => {
    const otherServer = useTestServer();

    it("lets a reconnected socket receive that process's events", async () => {
      const user = await createUser(server);
      const interruptedSocket = await connectSocket(server, user);
      await terminateEventBusConnection();
      await interruptedSocket.closeCode;

      const socket = await connectSocket(server, user);
      const { room } = await createRoomFixture(otherServer, { memberIds: [user.id] });

      expect(await socket.waitForEvent('room.joined')).toMatchObject({ roomId: room.id });
    });
  });
});
