import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// In both lists, a directory imports only from the directories before it.
const LAYERS = ['lib', 'db', 'jobs', 'mail', 'storage', 'plugins', 'realtime', 'modules', 'cli'];
const MODULES = [
  'audit',
  'workspace',
  'users',
  'auth',
  'teams',
  'rooms',
  'notifications',
  'files',
  'messages',
  'tasks',
  'membership',
  'search',
  'automations',
  'agents',
  'bots',
  'integrations',
  'retention',
  'slack-import',
  'admin',
];

function createOrderZones(parentDirectory, names) {
  return names.slice(0, -1).map((name, index) => ({
    target: `${parentDirectory}/${name}`,
    from: names.slice(index + 1).map((laterName) => `${parentDirectory}/${laterName}`),
  }));
}

const zones = [
  ...createOrderZones('./src', LAYERS),
  ...createOrderZones('./src/modules', MODULES),
  { target: './src', from: ['./dev', './test', './bench'] },
];

// The viewer page runs in a WebView.
const viewerGlobals = Object.fromEntries(
  [
    'clearTimeout',
    'devicePixelRatio',
    'document',
    'fetch',
    'IntersectionObserver',
    'location',
    'setTimeout',
    'TextDecoder',
    'URL',
    'URLSearchParams',
    'visualViewport',
  ].map((name) => [name, 'readonly']),
);

export default defineConfig(
  globalIgnores(['dist', 'data']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { tsconfigRootDir: import.meta.dirname } },
    settings: { 'import-x/extensions': ['.ts'], 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    // Node would otherwise resolve a missing package from the app's node_modules.
    rules: { 'import-x/no-extraneous-dependencies': ['error', { packageDir: import.meta.dirname }] },
  },
  { files: ['viewer/*.js'], languageOptions: { globals: viewerGlobals } },
  {
    files: ['{src,dev,bench,scripts}/**/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': ['error', { packageDir: import.meta.dirname, devDependencies: false }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['src/config.ts'],
    rules: {
      'no-restricted-properties': ['error', { object: 'process', property: 'env', message: 'Read it from Config.' }],
    },
  },
);
