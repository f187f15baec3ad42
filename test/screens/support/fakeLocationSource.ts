import type {
  LocationPermissions,
  LocationReading,
  LocationSource,
  PermissionState,
} from '@wayfinch/mobile/src/adapters/locationSource';
import { TEST_START_TIME } from '../../support/fakeClock.ts';

const LISBON_READING: LocationReading = {
  lat: 38.7114,
  lng: -9.1368,
  accuracyM: 10,
  isMocked: false,
  recordedAt: TEST_START_TIME,
};

export function createFakeLocationSource(
  initialState: PermissionState = 'granted',
  promptResult: PermissionState = 'granted',
): LocationSource {
  let permissions: LocationPermissions = {
    foreground: initialState,
    background: initialState,
    isPrecise: true,
  };

  function answerPrompt(scope: 'foreground' | 'background'): Promise<void> {
    permissions = { ...permissions, [scope]: promptResult };
    return Promise.resolve();
  }

  return {
    getPermissions: () => Promise.resolve(permissions),
    requestForegroundPermission: () => answerPrompt('foreground'),
    requestBackgroundPermission: () => answerPrompt('background'),
    getCurrentReading: () => Promise.resolve(LISBON_READING),
    watchReadings: (listener) => {
      listener(LISBON_READING);
      return Promise.resolve(() => undefined);
    },
  };
}
