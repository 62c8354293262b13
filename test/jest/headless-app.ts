import { focusManager, InfiniteQueryObserver, noop, onlineManager, type QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { listMessagesOldestFirst } from '../../src/api/messages/message-pages';
import { getFeedQuery } from '../../src/api/messages/message-queries';
import { createQueryClient } from '../../src/api/query-client';
import type { Services } from '../../src/services/services';
import { useConnectionStore } from '../../src/store/connection-store';
import { useOutboxStore } from '../../src/store/outbox-store';
import { saveServer } from '../../src/store/server-store';
import { restoreSession, startSession } from '../../src/store/session-store';
import { restoreData, watchSession } from '../../src/sync/data-lifecycle';
import { selectNextItems } from '../../src/sync/outbox/outbox-rules';
import type { TestUser } from '../fixtures/users';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeServices } from './fake-services';

/** The app's real stores, cache, socket and outbox, without its screens. */
export interface HeadlessApp {
  /** Replaced by `restart`. */
  queryClient: QueryClient;
  network: FakeNetwork;
  services: Services;
  /** While true, the socket stays open and its frames are discarded. */
  isDroppingEvents: boolean;
  droppedEventCount: number;
  restart(): Promise<void>;
}

let stopApp: () => void = noop;
afterEach(() => stopApp());

/** Resolves when the app is connected and has no request in flight and no write to send. */
export async function waitUntilIdle({ queryClient }: HeadlessApp): Promise<void> {
  await waitFor(
    () => {
      expect(useConnectionStore.getState().status).toBe('connected');
      expect(selectNextItems(useOutboxStore.getState().items)).toEqual([]);
      expect(queryClient.isFetching()).toBe(0);
    },
    { interval: 10 },
  );
}

export async function startHeadlessApp(user: TestUser): Promise<HeadlessApp> {
  const network = createFakeNetwork();
  const services: Services = {
    ...createFakeServices(network),
    createSocket: (options) =>
      network.createSocket({
        ...options,
        onMessage: (data) => (app.isDroppingEvents ? app.droppedEventCount++ : options.onMessage(data)),
      }),
  };

  async function restart() {
    focusManager.setFocused(false);
    stopApp();
    const queryClient = createQueryClient();
    app.queryClient = queryClient;
    queryClient.mount();
    focusManager.setFocused(true);
    await restoreData(queryClient, services);
    const stopWatching = watchSession(queryClient, services);
    stopApp = () => {
      stopWatching();
      // A mounted client would refetch its open queries whenever a later test goes online.
      queryClient.unmount();
      stopApp = noop;
    };
  }

  const app: HeadlessApp = {
    queryClient: createQueryClient(),
    network,
    services,
    isDroppingEvents: false,
    droppedEventCount: 0,
    restart,
  };
  onlineManager.setEventListener((setOnline) => network.connectivity.subscribe(setOnline));
  await restoreSession(services.secureStorage);
  await saveServer({ url: user.server.url, name: 'Roomstead' });
  await startSession(user.server.url, { token: user.token, user });
  await restart();
  await waitUntilIdle(app);
  return app;
}

/** Observes a room's feed, as the Room screen does. Returns the function that closes it. */
export function openFeed({ queryClient }: HeadlessApp, roomId: string): () => void {
  return new InfiniteQueryObserver(queryClient, getFeedQuery(roomId)).subscribe(noop);
}

/** Returns the texts in a room's cached feed, oldest first, without notices. */
export function getFeedTexts({ queryClient }: HeadlessApp, roomId: string): string[] {
  return listMessagesOldestFirst(queryClient.getQueryData(getFeedQuery(roomId).queryKey)?.pages ?? [])
    .filter((message) => message.senderKind !== 'system')
    .map((message) => message.text);
}
