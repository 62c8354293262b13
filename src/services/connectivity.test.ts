import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { deviceConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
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
