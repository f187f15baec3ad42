import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Jest has no layout. These sizes make a list render 40 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 4000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 4000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

configure({ asyncUtilTimeout: 20_000 });

/** Warnings that libraries print in every test, because Jest has no native views. */
const LIBRARY_WARNING_PATTERN = /scrollable node handle|InteractionManager has been deprecated/;
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (!LIBRARY_WARNING_PATTERN.test(String(values[0]))) printWarning(...values);
};
