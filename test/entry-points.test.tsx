// Every other test passes fakes to createApp. These load the real entry modules, where no browser global exists.
import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as ExpoLinking from 'expo-linking';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'roomstead', hostUri: '192.0.2.7:8081' } },
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-webview', () => ({}));
// These two connect to Metro and to the developer menu.
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({ default: { addMenuItem() {} } }));
jest.mock('@expo/metro-runtime', () => ({}));

async function launchEntryModule(modulePath: string) {
  jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValue('roomstead:///');
  jest.requireActual(modulePath);
  const [App] = jest.mocked(registerRootComponent).mock.lastCall ?? [];
  if (!App) throw new Error(`${modulePath} did not call registerRootComponent`);
  await renderAsync(<App />);
}

it('starts the production entry on Server Connect with no address', async () => {
  await launchEntryModule('../index');

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('');
});

it("starts the development entry with the address of the bundler's host", async () => {
  await launchEntryModule('../dev/index');

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('http://192.0.2.7:3000');
});
