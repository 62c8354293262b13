const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    // Names the cache directory. The default is a hash of the checkout's path.
    id: `roomstead-${displayName}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    transform: { '\\.m?[jt]sx?$': ['<rootDir>/test/jest/transformer.js', { platform }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

function createDeviceProject(platform, testMatch) {
  return {
    ...createProject(platform, platform, testMatch),
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/jest/environment.ts',
    setupFilesAfterEnv: ['<rootDir>/test/jest/register-mocks.ts', '<rootDir>/test/jest/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // React reads these for every element, and a global lookup is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    // The React Native build of axios needs XMLHttpRequest, which Node lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject('unit', 'ios', ['**/*.test.ts']),
    createDeviceProject('ios', ['**/*.test.tsx', '!**/*.android.test.tsx']),
    createDeviceProject('android', ['**/*.android.test.tsx']),
  ],
  // With an empty cache, the first test also transforms the routes that it opens.
  testTimeout: 60_000,
  // Each worker's server holds 13 of PostgreSQL's 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1500MB',
};
