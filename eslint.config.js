const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**'],
  message: 'src/ must not import dev/, test/ or scripts/.',
};

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@maplibre/maplibre-react-native',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/geolocation',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-permissions',
    'react-native-restart',
  ],
  message: 'Only src/services/ may import a device library.',
};

const NON_DOMAIN_IMPORTS = {
  regex:
    '^(react|zustand|i18next)|^(\\.\\./)+(components|config|context|data|hooks|i18n|map|navigation|screens|services|stores|theme)(/|$)',
  message: 'src/domain/ must not import React or another directory of src/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'coverage', 'screenshots', 'test-results', 'playwright-report'] },
  ...reactNativeConfig,
  { files: ['**/*.mts'], plugins: { '@typescript-eslint': typescriptEslint.plugin } },
  {
    files: ['**/*.{ts,mts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-duplicate-imports': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  restrictImports(['src/**'], [DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS]),
  restrictImports(['src/services/**'], [DEV_IMPORTS]),
  restrictImports(['src/domain/**'], [DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS, NON_DOMAIN_IMPORTS]),
];
