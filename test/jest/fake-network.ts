import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import NodeWebSocket from 'ws';

import type { Services } from '../../src/services/services';

export interface FakeNetwork extends Pick<Services, 'connectivity' | 'createSocket'> {
  /** `false` is airplane mode: the app is told, its socket closes and its requests fail. */
  setOnline(isOnline: boolean): Promise<void>;
  /** `false` closes the socket and fails requests while the device still reports a network. */
  setServerReachable(isReachable: boolean): Promise<void>;
  /** Closes the socket and nothing else. The app reconnects after its backoff. */
  dropSocket(): void;
}

/** Controls the app's connection. The fixtures have their own HTTP client, so they keep working. */
export function createFakeNetwork(): FakeNetwork {
  const state = { isOnline: true, isServerReachable: true };
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const webSockets = new Set<NodeWebSocket>();
  const canConnect = () => state.isOnline && state.isServerReachable;
  const dropSocket = () => webSockets.forEach((webSocket) => webSocket.terminate());

  axios.defaults.adapter = async (config) => {
    if (!canConnect()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return axios.getAdapter('http')(config);
  };

  return {
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(state.isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    createSocket({ url, token, onMessage, onClose }) {
      const webSocket = new NodeWebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
      webSockets.add(webSocket);
      webSocket.on('message', (data) => onMessage(String(data)));
      webSocket.on('close', onClose);
      // An error is always followed by `close`, and would throw without a listener.
      webSocket.on('error', () => {});
      if (!canConnect()) webSocket.terminate();
      return { close: () => webSocket.terminate() };
    },
    async setOnline(isOnline) {
      state.isOnline = isOnline;
      if (!isOnline) dropSocket();
      await act(async () => connectivityListeners.forEach((listener) => listener(isOnline)));
    },
    async setServerReachable(isReachable) {
      state.isServerReachable = isReachable;
      if (!isReachable) await act(async () => dropSocket());
    },
    dropSocket,
  };
}
