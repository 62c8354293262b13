import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

// isInternetReachable is false on a LAN without internet access, where a self-hosted server still answers. Android
// reports a network of a type that expo-network does not know, such as USB, as disconnected.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false || state.type === NetworkStateType.UNKNOWN;
}

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    let isAwaitingRead = false;

    async function readState(): Promise<void> {
      isAwaitingRead = true;
      const state = await getNetworkStateAsync();
      if (isAwaitingRead) listener(isConnected(state));
    }

    const subscriptions = [
      addNetworkStateListener((state) => {
        isAwaitingRead = false;
        listener(isConnected(state));
      }),
      // Android reports no network while it blocks a background app's traffic, and no change when it stops blocking.
      AppState.addEventListener('change', (appState) => appState === 'active' && void readState()),
    ];
    void readState();
    return () => {
      isAwaitingRead = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
