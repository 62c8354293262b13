import { create } from 'zustand';

/** `offline`: the device has no network. `unreachable`: it has one, and the last attempt to reach the server failed. */
export type ConnectionStatus = 'connecting' | 'connected' | 'unreachable' | 'offline';

export const useConnectionStore = create<{ status: ConnectionStatus }>(() => ({ status: 'connecting' }));

/** Returns whether a control that needs a connection should say so. */
export function useIsOffline(): boolean {
  return useConnectionStore(({ status }) => status === 'offline' || status === 'unreachable');
}
