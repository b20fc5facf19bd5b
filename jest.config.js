/** Packages that ship ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@maplibre',
  '@mapbox',
  '@notifee',
  '@shopify/flash-list',
  'kdbush',
  'pbf',
  'supercluster',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro bundles this library's source. The worklets of its CommonJS build capture whole modules.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 30_000,
  // Every test runs as iOS. A *.phone.test file also runs as Android.
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    createProject('android', ['**/*.phone.test.ts?(x)']),
  ],
};
