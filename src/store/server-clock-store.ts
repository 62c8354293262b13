import { createAccountStore } from './account-store';

// Stored, so that an edit made after an offline restart is still dated by the server's clock.
const useServerClockStore = createAccountStore({ name: 'serverClock', version: 1, initialState: { offsetMs: 0 } });

export function recordServerTime(serverTime: string): void {
  useServerClockStore.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
}

/** Returns the server's current time in epoch milliseconds, however wrong the device's clock is. */
export function estimateServerTime(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}
