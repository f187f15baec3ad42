import type { LocationSample } from '@wayfinch/common';

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationPermissions {
  foreground: PermissionState;
  background: PermissionState;
  /** False when only the approximate location is granted. */
  isPrecise: boolean;
}

export interface LocationSource {
  getPermissions: () => Promise<LocationPermissions>;
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
  getCurrentReading: () => Promise<LocationSample>;
  /** Resolves to a function that stops the updates. */
  watchReadings: (listener: (reading: LocationSample) => void) => Promise<() => void>;
  /** Like `watchReadings`, at low power: accurate to about 100 m, and only after movement. */
  watchCoarseReadings: (listener: (reading: LocationSample) => void) => Promise<() => void>;
}
