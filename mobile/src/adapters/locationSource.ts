import type { Coordinates } from '@wayfinch/common';

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationPermissions {
  foreground: PermissionState;
  background: PermissionState;
  /** False when only the approximate location is granted. */
  isPrecise: boolean;
}

export interface LocationReading extends Coordinates {
  accuracyM: number;
  isMocked: boolean;
  recordedAt: string;
}

export interface LocationSource {
  getPermissions: () => Promise<LocationPermissions>;
  requestForegroundPermission: () => Promise<void>;
  requestBackgroundPermission: () => Promise<void>;
  getCurrentReading: () => Promise<LocationReading>;
  /** Resolves to a function that stops the updates. */
  watchReadings: (listener: (reading: LocationReading) => void) => Promise<() => void>;
}
