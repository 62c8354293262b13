import { focusManager, onlineManager } from '@tanstack/react-query';

import { calculateBackoffMs } from '../../lib/backoff';
import type { Socket, SocketFactory } from '../../services/socket';
import { type ConnectionStatus, useConnectionStore } from '../../store/connection-store';
import type { EventOfType, RealtimeEvent } from '../../types/events';
import type { Session } from '../../types/session';

const HANDSHAKE_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 25 seconds.
const HEARTBEAT_TIMEOUT_MS = 35_000;

interface ConnectionOptions {
  createSocket: SocketFactory;
  session: Pick<Session, 'serverUrl' | 'token'>;
  /** Called on `connection.ready`. A rejection counts as a failed connection attempt. */
  onReady(event: EventOfType<'connection.ready'>): Promise<void>;
  onEvent(event: RealtimeEvent): void;
  onDrop(): void;
}

function setStatus(status: ConnectionStatus): void {
  useConnectionStore.setState({ status });
}

/** Keeps one socket open while the device has a network. Returns the function that closes it for good. */
export function startConnection({ createSocket, session, onReady, onEvent, onDrop }: ConnectionOptions): () => void {
  let currentSocket: Socket | undefined;
  // The deadline for the next frame while a socket exists, and otherwise the reconnection delay.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    const socket = currentSocket;
    currentSocket = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function handleDrop() {
    closeSocket();
    failureCount += 1;
    // One drop of a working socket is routine, so the banner waits until reconnecting fails.
    setStatus(useConnectionStore.getState().status === 'connected' ? 'connecting' : 'unreachable');
    restartTimer(openSocket, calculateBackoffMs(failureCount));
    onDrop();
  }

  async function handleReady(socket: Socket, event: EventOfType<'connection.ready'>) {
    try {
      await onReady(event);
      if (socket !== currentSocket) return;
      failureCount = 0;
      setStatus('connected');
    } catch {
      if (socket === currentSocket) handleDrop();
    }
  }

  function openSocket() {
    closeSocket();
    if (!onlineManager.isOnline()) return setStatus('offline');
    if (useConnectionStore.getState().status !== 'unreachable') setStatus('connecting');

    restartTimer(handleDrop, HANDSHAKE_TIMEOUT_MS);
    const socket = createSocket({
      url: `${session.serverUrl.replace(/^http/, 'ws')}/realtime`,
      token: session.token,
      onMessage(data) {
        if (socket !== currentSocket) return;
        restartTimer(handleDrop, HEARTBEAT_TIMEOUT_MS);
        const event: RealtimeEvent = JSON.parse(data);
        if (event.type === 'connection.ready') void handleReady(socket, event);
        else onEvent(event);
      },
      onClose() {
        if (socket === currentSocket) handleDrop();
      },
    });
    currentSocket = socket;
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(openSocket);
  // Timers pause in the background, where a socket can die and still read as open.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => isFocused && openSocket());
  openSocket();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    closeSocket();
    setStatus('connecting');
  };
}
