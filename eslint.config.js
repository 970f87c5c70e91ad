const js = require('@eslint/js');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const perfectionist = require('eslint-plugin-perfectionist');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-incall-manager',
  'react-native-keyboard-controller',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
  'react-native-webrtc',
];

// A directory imports only from its own layer and the layers after it. Route names are available to every layer.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'forms'],
  ['call', 'sync', 'realtime', 'notifications', 'session'],
  ['store'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  except: ['./routes.js'],
  from: [...LAYERS.slice(0, index + 1).flat(), 'services'].map((directory) => `./src/${directory}`),
  target: layer.map((directory) => `./src/${directory}`),
}));

const PORTABLE_GLOBALS = Object.fromEntries(
  'AbortController clearInterval clearTimeout console setInterval setTimeout URL URLSearchParams'
    .split(' ')
    .map((name) => [name, 'readonly']),
);

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', '**/build/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: PORTABLE_GLOBALS, parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX, perfectionist, react, 'react-hooks': reactHooks },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': ['error', { packageDir: __dirname }],
      'import-x/no-unresolved': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-imports': 'error',
      'perfectionist/sort-named-imports': 'error',
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
      'react/jsx-no-undef': 'error',
      'react/jsx-sort-props': [
        'error',
        { callbacksLast: true, ignoreCase: true, reservedFirst: true, shorthandFirst: true },
      ],
      'react/jsx-uses-vars': 'error',
    },
    settings: {
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ mainFields: ['module', 'main', 'react-native'] })],
      react: { version: 'detect' },
    },
  },
  {
    files: ['index.js', 'src/**/*.js', 'web/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { from: ['./dev', './e2e', './server'], target: ['./index.js', './src', './web'] }] },
      ],
    },
  },
  {
    files: ['src/**/*.js', 'web/**/*.js'],
    ignores: ['src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: NATIVE_ONLY_LIBRARIES }] },
  },
  {
    files: ['index.js', 'src/services/native/**'],
    languageOptions: { globals: { fetch: 'readonly', process: 'readonly', WebSocket: 'readonly' } },
  },
  { files: ['src/services/web/**', 'web/**', 'dev/**', 'e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['*.config.js', '**/*.mjs', 'dev/**', 'e2e/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'dev/testing/**'], languageOptions: { globals: globals.jest } },
  // Playwright fixtures call a parameter named `use` and destructure no dependencies as `{}`.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
];
