const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer imports only from the layers after it.
const LAYERS = [
  'app',
  'shell',
  'features',
  'components',
  'sync',
  'api',
  'store',
  'ui',
  'services',
  'theme',
  'lib',
  'types',
];
const FEATURES = [
  'auth',
  'rooms',
  'messages',
  'search',
  'notifications',
  'tasks',
  'files',
  'agents',
  'bots',
  'integrations',
  'admin',
  'profile',
];
// The feed and Room Settings render cards and sections of these features.
const EMBEDDED_FEATURES = ['files', 'tasks', 'agents', 'bots', 'integrations'];
const ALLOWED_FEATURE_IMPORTS = { messages: EMBEDDED_FEATURES, rooms: EMBEDDED_FEATURES };

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));
const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [feature, ...(ALLOWED_FEATURE_IMPORTS[feature] ?? [])].map((name) => `./${name}`),
}));
const productionZone = { target: ['./index.ts', './src'], from: ['./dev', './e2e', './test', './server'] };

// Each of these works in the browser preview and in Jest, and fails only on a phone.
const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'location', 'navigator', 'crypto'];
const PHONE_FAULTS = [
  {
    selector: "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
    message: 'Hermes lacks this Intl member.',
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  { selector: "MemberExpression[property.name='throwIfAborted']", message: "React Native's AbortSignal lacks this." },
  {
    selector: 'Property[key.name=/^font(Weight|Style)$/]',
    message: 'Android replaces Nunito with the system font: use getFontFamily.',
  },
  {
    selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
    message: 'iOS has no live regions: use useAnnouncement.',
  },
];
const REPLACED_COMPONENTS = {
  name: 'react-native',
  importNames: ['Alert', 'KeyboardAvoidingView', 'Modal', 'SafeAreaView'],
  message: 'Use src/ui, react-native-keyboard-controller or react-native-safe-area-context. See docs/phones.md.',
};

module.exports = defineConfig(
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'src/types/api.generated.ts']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, productionZone] }],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, '__DEV__'],
      'no-restricted-imports': ['error', REPLACED_COMPONENTS],
      'no-restricted-syntax': ['error', ...PHONE_FAULTS],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', '@expo-google-fonts/nunito'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro does not tree-shake: import the subpath.',
          })),
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, which is empty when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
