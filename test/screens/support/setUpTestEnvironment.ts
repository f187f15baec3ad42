import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { version } from 'react-native/package.json';

// Measured on the fake timers, so the load of the machine does not affect it.
configure({ asyncUtilTimeout: 5000 });

// React captures a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The preset reports version 1000.0, for which React Navigation uses a deprecated API.
const [major = 0, minor = 0, patch = 0] = version.split('.').map(Number);
Platform.constants.reactNativeVersion = { major, minor, patch };

afterEach(() => jest.clearAllTimers());
