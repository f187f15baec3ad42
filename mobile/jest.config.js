/** Prefixes of the packages that ship untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'jest-expo',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  '@formatjs',
  '@lobehub',
  'circle-flags',
  'uuid',
  'supercluster',
  'kdbush',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/../test/screens'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/../test/screens/support/mockNativeLibraries.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-reorderable-list$': 'react-native-reorderable-list/src',
  },
  testTimeout: 120_000,
};
