import * as Location from 'expo-location';
import type { LocationReading, LocationSource, PermissionState } from '../adapters/locationSource';

const UPDATE_INTERVAL_MS = 5000;
/** Assigned to a reading with no accuracy, so that it fails every accuracy check. */
const UNKNOWN_ACCURACY_M = 10_000;

function toPermissionState({ status, canAskAgain }: Location.PermissionResponse): PermissionState {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

function toLocationReading({
  coords,
  mocked,
  timestamp,
}: Location.LocationObject): LocationReading {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    isMocked: mocked ?? false,
    recordedAt: new Date(timestamp).toISOString(),
  };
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
  getCurrentReading: async () => toLocationReading(await Location.getCurrentPositionAsync()),
  watchReadings: async (listener) => {
    const subscription = await Location.watchPositionAsync(
      // The default distance filter yields no readings while the device stands still.
      { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: UPDATE_INTERVAL_MS },
      (location) => listener(toLocationReading(location)),
    );
    return () => subscription.remove();
  },
};
