const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const OFFLINE = 'Counts stay on the device: the app makes no network calls.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_METHODS = [
  'sendBeacon',
  'openURL',
  'downloadFileAsync',
  'downloadAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'uploadAsync',
];
const NETWORK_MODULES = ['expo/fetch', 'expo-file-system/legacy', 'expo-updates', 'axios'];

const NOT_SHIPPED = ['**/__tests__/**', 'src/testing/**'];
const layers = (...names) => names.flatMap((name) => [`@/${name}`, `@/${name}/*`]);
const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', '@react-native*/*'];

/** What each layer may not import. Imports run from routes down to core, never back. */
const BARRED_IMPORTS = {
  app: layers('db', 'repositories'),
  'src/hooks': layers('db'),
  'src/providers': layers('hooks'),
  'src/ui': ['expo-router', ...layers('hooks', 'providers', 'services', 'repositories', 'db')],
  'src/services': layers('hooks', 'providers', 'ui'),
  'src/repositories': [...FRAMEWORKS, ...layers('hooks', 'providers', 'ui', 'services')],
  'src/db': layers('hooks', 'providers', 'ui', 'services', 'repositories'),
  'src/db/migrations': ['@/*', '!@/db'],
  'src/i18n': layers('hooks', 'providers', 'ui', 'services', 'repositories', 'db'),
  'src/core': [...FRAMEWORKS, '@/*', '!@/core'],
};

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.expo/', 'test-results/'] },
  expo,
  { files: ['*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**', 'src/**'],
    ignores: NOT_SHIPPED,
    rules: {
      // A log line could carry a barcode or a location.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: OFFLINE,
        })),
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  ...Object.entries(BARRED_IMPORTS).map(([folder, barred]) => ({
    files: [`${folder}/**`],
    ignores: NOT_SHIPPED,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: NETWORK_MODULES.map((name) => ({ name, message: OFFLINE })),
          patterns: [
            { group: [...barred, '../*', ...layers('testing')], message: 'Imports run one way.' },
          ],
        },
      ],
    },
  })),
]);
