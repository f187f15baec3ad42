import type { LocationSample } from '@wayfinch/common';
import * as Location from 'expo-location';
import type { LocationSource, PermissionState } from '../adapters/locationSource';
import { toLocationSample } from '../tasks/toLocationSample';

export const PRECISE_LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // The default distance filter yields no readings while the device stands still.
  distanceInterval: 0,
  timeInterval: 5000,
};

const COARSE_LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 25,
  timeInterval: 15_000,
};

function toPermissionState({ status, canAskAgain }: Location.PermissionResponse): PermissionState {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

async function watchPosition(
  options: Location.LocationOptions,
  listener: (reading: LocationSample) => void,
): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(
    // Android's settings dialog pauses the app, and each resume starts a watch again.
    { ...options, mayShowUserSettingsDialog: false },
    (location) => listener(toLocationSample(location)),
  );
  return () => subscription.remove();
}

export const nativeLocationSource: LocationSource = {
  getPermissions: async () => {
    const foreground = await Location.getForegroundPermissionsAsync();
    const background = await Location.getBackgroundPermissionsAsync();
    return {
      foreground: toPermissionState(foreground),
      background: toPermissionState(background),
      isPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
    };
  },
  requestForegroundPermission: async () => {
    await Location.requestForegroundPermissionsAsync();
  },
  requestBackgroundPermission: async () => {
    await Location.requestBackgroundPermissionsAsync();
  },
  getCurrentReading: async () => toLocationSample(await Location.getCurrentPositionAsync()),
  watchReadings: (listener) => watchPosition(PRECISE_LOCATION_OPTIONS, listener),
  watchCoarseReadings: (listener) => watchPosition(COARSE_LOCATION_OPTIONS, listener),
};
