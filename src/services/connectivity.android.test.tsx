import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';

import { setAppState } from '../../test/jest/system-events';
import { deviceConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: jest.fn(),
}));

function subscribeWithInitialState(initialState: NetworkState) {
  const initialRead = Promise.resolve(initialState);
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialRead);
  const reportedStates: boolean[] = [];
  const unsubscribe = deviceConnectivity.subscribe((isConnected) => reportedStates.push(isConnected));
  const [emitChange] = jest.mocked(addNetworkStateListener).mock.lastCall ?? [];
  return { initialRead, reportedStates, unsubscribe, emitChange };
}

it('reports a LAN without internet access as connected', async () => {
  const { initialRead, reportedStates } = subscribeWithInitialState({ isConnected: true, isInternetReachable: false });

  await initialRead;

  expect(reportedStates).toEqual([true]);
});

it('reports a network of an unknown type as connected', async () => {
  const { initialRead, reportedStates } = subscribeWithInitialState({
    isConnected: false,
    type: NetworkStateType.UNKNOWN,
  });

  await initialRead;

  expect(reportedStates).toEqual([true]);
});

it('reads the state again on returning to the foreground', async () => {
  const { initialRead, reportedStates } = subscribeWithInitialState({ isConnected: false });
  await initialRead;
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  await setAppState('active');

  expect(reportedStates).toEqual([false, true]);
});

it('ignores an initial state that resolves after a change', async () => {
  const { initialRead, reportedStates, emitChange } = subscribeWithInitialState({ isConnected: true });

  emitChange?.({ isConnected: false });
  await initialRead;

  expect(reportedStates).toEqual([false]);
});

it('reports nothing after unsubscribing', async () => {
  const { initialRead, reportedStates, unsubscribe } = subscribeWithInitialState({ isConnected: true });

  unsubscribe();
  await initialRead;

  expect(reportedStates).toEqual([]);
});
