import type { LocationSample } from '@wayfinch/common';
import type { LocationObject } from 'expo-location';

/** Fails every accuracy check. */
const UNKNOWN_ACCURACY_M = 10_000;

export function toLocationSample({ coords, mocked, timestamp }: LocationObject): LocationSample {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    // iOS reports a negative accuracy for an invalid position.
    accuracyM: accuracy === null || accuracy < 0 ? UNKNOWN_ACCURACY_M : accuracy,
    // Only Android reports `mocked`.
    isMocked: mocked ?? false,
    recordedAt: new Date(timestamp).toISOString(),
  };
}
