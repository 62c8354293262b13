import { focusManager, onlineManager } from '@tanstack/react-query';

import type { SocketOptions } from '../../services/socket';
import { useConnectionStore } from '../../store/connection-store';
import { startConnection } from './connection';

let sockets: (SocketOptions & { openedAt: number })[];
let stopConnection: () => void;
const onReady = jest.fn();

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  onlineManager.setOnline(true);
  onReady.mockResolvedValue(undefined);
  sockets = [];
  stopConnection = startConnection({
    session: { serverUrl: 'https://work.test/Crew', token: 'token' },
    createSocket(options) {
      sockets.push({ ...options, openedAt: Date.now() });
      return { close: options.onClose };
    },
    onReady,
    onEvent: jest.fn(),
    onDrop: jest.fn(),
  });
});

afterEach(() => stopConnection());

const getStatus = () => useConnectionStore.getState().status;
const dropSocket = () => sockets.at(-1)?.onClose();

async function receiveEvent(type: string) {
  sockets.at(-1)?.onMessage(JSON.stringify({ type, data: {} }));
  await jest.advanceTimersByTimeAsync(0);
}

/** Drops the socket and returns the seconds until the next one opens. */
function measureReconnectDelay() {
  const droppedAt = Date.now();
  dropSocket();
  jest.advanceTimersToNextTimer();
  return (Number(sockets.at(-1)?.openedAt) - droppedAt) / 1000;
}

it("keeps the server's sub-path in the socket URL", () => {
  expect(sockets).toMatchObject([{ url: 'wss://work.test/Crew/realtime', token: 'token' }]);
});

it('reconnects after 2, 4, 8… up to 60 seconds', () => {
  expect(Array.from({ length: 7 }, measureReconnectDelay)).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

it('resets the backoff after a successful connection', async () => {
  measureReconnectDelay();
  await receiveEvent('connection.ready');

  expect(measureReconnectDelay()).toBe(2);
});

it('keeps a socket that receives heartbeats', async () => {
  for (let count = 0; count < 5; count += 1) {
    await receiveEvent('heartbeat');
    jest.advanceTimersByTime(25_000);
  }

  expect(sockets).toHaveLength(1);
});

it('replaces a socket that misses a heartbeat', async () => {
  await receiveEvent('connection.ready');

  jest.advanceTimersByTime(40_000);

  expect(sockets).toHaveLength(2);
});

it('makes no attempt without a network', () => {
  onlineManager.setOnline(false);

  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});

it('reconnects at once when the network returns', () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(2);
});

it('reconnects at once on entering the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(sockets).toHaveLength(2);
});

it('reports the server as unreachable only after a reconnection fails', async () => {
  await receiveEvent('connection.ready');

  measureReconnectDelay();
  expect(getStatus()).toBe('connecting');

  dropSocket();
  expect(getStatus()).toBe('unreachable');
});

it('reconnects when the resync fails', async () => {
  onReady.mockRejectedValue(new Error('GET /rooms failed'));

  await receiveEvent('connection.ready');
  jest.advanceTimersByTime(2_000);

  expect(sockets).toHaveLength(2);
});
