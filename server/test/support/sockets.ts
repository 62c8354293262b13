import { once } from 'node:events';

import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import type { RealtimeEvent } from '../../src/modules/events.js';
import type { TestServer } from './server.js';

type EventOfType<Type> = Extract<RealtimeEvent, { type: Type }>;

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Call before `useTestServer`. Heartbeats and the periodic reconciliation then run only when a test advances time. */
export function useFakeIntervals() {
  beforeAll(() => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  });
  afterAll(() => {
    vi.useRealTimers();
  });
}

/** Opens a real WebSocket that records its events, and waits for `connection.ready`. It closes with the test. */
export async function connectSocket(server: TestServer, { token }: { token: string }) {
  const webSocket = new WebSocket(`${server.url}/realtime`, { headers: { authorization: `Bearer ${token}` } });
  onTestFinished(() => webSocket.terminate());

  const events: RealtimeEvent[] = [];
  webSocket.on('message', (frame) => events.push(JSON.parse(frame.toString())));
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));

  function listEvents<Type extends RealtimeEvent['type']>(type: Type) {
    return events.filter((event): event is EventOfType<Type> => event.type === type);
  }

  /** Resolves with the first matching event, even if it has already arrived. */
  async function waitForEvent<Type extends RealtimeEvent['type']>(
    type: Type,
    isMatch: (event: EventOfType<Type>) => boolean = () => true,
  ) {
    for (;;) {
      const event = listEvents(type).find(isMatch);
      if (event) return event;
      await once(webSocket, 'message');
    }
  }

  await waitForEvent('connection.ready');
  return {
    webSocket,
    events,
    closeCode,
    listEvents,
    waitForEvent,
    waitForMessage: (text: string) => waitForEvent('message.created', (event) => event.data.text === text),
    listSequences: () => events.flatMap((event) => ('sequence' in event ? event.sequence : [])),
    /** Leaves out notices. */
    listMessageTexts: () =>
      listEvents('message.created').flatMap(({ data }) => (data.senderKind === 'system' ? [] : data.text)),
  };
}
