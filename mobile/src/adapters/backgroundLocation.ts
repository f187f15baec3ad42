import type { Geofence, LocationSample } from '@wayfinch/common';

/** The text of Android's foreground-service notification. */
export interface TripNotice {
  title: string;
  body: string;
}

export type LocationEvent =
  { type: 'samples'; samples: LocationSample[] } | { type: 'enter' | 'exit'; geofenceId: string };

/** Registrations outlive the process. Their events arrive through `registerBackgroundTasks`. */
export interface BackgroundLocation {
  /** Replaces the set. An empty list stops monitoring. */
  setGeofences: (geofences: Geofence[]) => Promise<void>;
  startApproachUpdates: () => Promise<void>;
  stopApproachUpdates: () => Promise<void>;
  /** Rejects on Android while the app is in the background. */
  startTripUpdates: (notice: TripNotice) => Promise<void>;
  stopTripUpdates: () => Promise<void>;
}
