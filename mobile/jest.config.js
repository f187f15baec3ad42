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
  '@lobehub',
  'circle-flags',
  'uuid',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/../test/screens'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/../test/screens/support/mockNativeLibraries.ts',
    '<rootDir>/../test/screens/support/setUpTestEnvironment.ts',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/.+/lib/commonjs/.+\\.js$',
  ],
  moduleNameMapper: { '^react-native-reorderable-list$': 'react-native-reorderable-list/src' },
  // `findBy` and `waitFor` advance the timers, so no test waits for a debounce, a poll or a retry.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  // The default leaves one core unused, which on two cores is half of them.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
