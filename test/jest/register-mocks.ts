// Replaces the native modules that jest-expo does not. The app's own services are faked in fake-services.ts.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-svg', () => jest.requireActual('./mocks/svg'));
jest.mock('expo-crypto', () => jest.requireActual('./mocks/crypto'));
jest.mock('expo-clipboard', () => jest.requireActual('./mocks/clipboard'));
jest.mock('../../src/shell/route-context', () => jest.requireActual('./mocks/route-context'));
