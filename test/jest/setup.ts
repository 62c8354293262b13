import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { resetSystemEvents } from './system-events';

// With an empty cache, Jest transforms a route's modules while the test is waiting for its screen.
configure({ asyncUtilTimeout: 30_000 });

// In development React captures a stack for every element, and Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;
// The preset wraps Date.now in jest.fn, which would record each of the scheduler's calls.
performance.now = Date.now;

// expo-router's drawer uses the first and react-native-dropdown-picker the second.
const LIBRARY_WARNING_PATTERN = /^(InteractionManager|SafeAreaView) has been deprecated/;
const logWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(values[0]))) logWarning(...values);
};

beforeEach(async () => {
  // Responses and socket events of the real server arrive outside act(), which React would report on each one.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  resetSystemEvents();
  await AsyncStorage.clear();
});
