import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

// isInternetReachable is false on a LAN without internet access, where a self-hosted server still answers.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(isConnected(state));
    });
    void getNetworkStateAsync().then((state) => {
      if (needsInitialState) listener(isConnected(state));
    });
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
