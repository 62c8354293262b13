import { getMockContext } from 'expo-router/testing-library';
import path from 'node:path';

// Importing expo-router/testing-library mocks these two, and the real ones work.
jest.dontMock('expo-linking');
jest.dontMock('react-native-reanimated');

export const routeContext = getMockContext(path.join(__dirname, '../../../src/app'));
