import iosConfig from './jest.config.js';

// Jest shares no transform cache between platforms, so only the production entry runs under both.
export default {
  ...iosConfig,
  preset: 'jest-expo/android',
  testMatch: ['**/productionEntry.test.tsx'],
};
