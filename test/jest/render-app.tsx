import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { Linking } from 'react-native';

import type { Services } from '../../src/services/services';
import { createApp } from '../../src/shell/create-app';
import { useConnectionStore } from '../../src/store/connection-store';
import { saveServer } from '../../src/store/server-store';
import { restoreSession, startSession, useSessionStore } from '../../src/store/session-store';
import type { TestUser } from '../fixtures/users';
import type { TestServer } from '../test-server';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeServices } from './fake-services';
import { resetSystemEvents, setAppState } from './system-events';

/** With neither `user` nor `server`, the app starts as a new install. */
interface RenderAppOptions {
  /** Starts signed in with this user's token. */
  user?: TestUser;
  /** Starts signed out, with this server already chosen. */
  server?: Pick<TestServer, 'url'>;
  route?: string;
  services?: Partial<Services>;
}

export interface RenderedApp {
  network: FakeNetwork;
  services: Services;
  /** Moves the app to the background, unmounts it, and launches it again on the same storage and network state. */
  restart(route?: string): Promise<void>;
}

function assertAppStarted(): void {
  const isConnecting = useSessionStore.getState().session && useConnectionStore.getState().status === 'connecting';
  if (isConnecting) throw new Error('The connection status is still "connecting"');
}

async function launchApp(services: Services, route = '/'): Promise<void> {
  // expo-router reads the first on iOS and the second on Android.
  const launchUrl = `roomstead://${route}`;
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue(launchUrl);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);

  const App = createApp(services);
  await renderAsync(<App />);
  await waitFor(assertAppStarted, { interval: 10 });
}

/** Renders the whole app on its real routes. When signed in, resolves after the socket has connected and synced. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { user, server = user?.server } = options;
  const network = createFakeNetwork();
  const services = { ...createFakeServices(network), ...options.services };

  await restoreSession(services.secureStorage);
  if (server) await saveServer({ url: server.url, name: 'Roomstead' });
  if (user) await startSession(user.server.url, { token: user.token, user });
  await launchApp(services, options.route);

  async function restart(route?: string) {
    await setAppState('background');
    await screen.unmountAsync();
    resetSystemEvents();
    await launchApp(services, route);
  }

  return { network, services, restart };
}
