import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, DeviceEventEmitter, Linking, type AppStateStatus } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(0);

function addEventListener(eventName: string, listener: (event: unknown) => void) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

/** Connects the AppState and Linking mocks, which by default never call a listener, to the functions below. */
export function resetSystemEvents(): void {
  Object.assign(AppState, { currentState: 'active', addEventListener });
  Object.assign(Linking, { addEventListener });
  emitter.emit('change', 'active');
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => emitter.emit('change', state));
}

/** Opens a `roomstead://` URL in the running app. */
export async function openLink(url: string): Promise<void> {
  await act(async () => emitter.emit('url', { url }));
}

/** Has an effect only in `*.android.test.tsx`. */
export async function pressHardwareBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
