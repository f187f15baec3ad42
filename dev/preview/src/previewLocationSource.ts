import type { Coordinates, LocationSample } from '@wayfinch/common';
import type { BackgroundLocation } from '@wayfinch/mobile/src/adapters/backgroundLocation';
import type { GuideNotifier } from '@wayfinch/mobile/src/adapters/guideNotifier';
import type {
  LocationPermissions,
  LocationSource,
  PermissionState,
} from '@wayfinch/mobile/src/adapters/locationSource';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const UPDATE_INTERVAL_MS = 5000;
/** No notable place is within the default alert radius. */
const LISBON_BAIXA: Coordinates = { lat: 38.7114, lng: -9.1368 };

export interface SimulatedPermissions {
  permissions: LocationPermissions;
  notificationPermission: PermissionState;
}

interface SimulatedLocation extends SimulatedPermissions {
  coordinates: Coordinates;
  /** How far the timestamp of a reading lies in the past. */
  readingAgeMs: number;
}

export const GRANTED_PERMISSIONS: SimulatedPermissions = {
  permissions: { foreground: 'granted', background: 'granted', isPrecise: true },
  notificationPermission: 'granted',
};

export const simulatedLocationStore = createStore<SimulatedLocation>()(
  persist(
    (): SimulatedLocation => ({
      permissions: { foreground: 'undetermined', background: 'undetermined', isPrecise: true },
      notificationPermission: 'granted',
      coordinates: LISBON_BAIXA,
      readingAgeMs: 0,
    }),
    { name: 'preview:location' },
  ),
);

/** Simulates a change in the system settings, followed by the return to the app. */
export function setSimulatedPermissions({
  permissions,
  notificationPermission,
}: SimulatedPermissions) {
  simulatedLocationStore.setState({ permissions, notificationPermission });
  document.dispatchEvent(new Event('visibilitychange'));
}

function grantSimulatedPermission(scope: 'foreground' | 'background'): Promise<void> {
  simulatedLocationStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [scope]: 'granted' },
  }));
  return Promise.resolve();
}

function createReading(): LocationSample {
  const { coordinates, readingAgeMs, permissions } = simulatedLocationStore.getState();
  return {
    ...coordinates,
    accuracyM: permissions.isPrecise ? 10 : 2000,
    isMocked: false,
    recordedAt: new Date(Date.now() - readingAgeMs).toISOString(),
  };
}

function watchReadings(listener: (reading: LocationSample) => void): Promise<() => void> {
  const reportReading = () => listener(createReading());
  reportReading();
  const timer = setInterval(reportReading, UPDATE_INTERVAL_MS);
  const unsubscribe = simulatedLocationStore.subscribe(reportReading);
  return Promise.resolve(() => {
    clearInterval(timer);
    unsubscribe();
  });
}

export const previewLocationSource: LocationSource = {
  getPermissions: () => Promise.resolve(simulatedLocationStore.getState().permissions),
  requestForegroundPermission: () => grantSimulatedPermission('foreground'),
  requestBackgroundPermission: () => grantSimulatedPermission('background'),
  getCurrentReading: () => Promise.resolve(createReading()),
  watchReadings,
  watchCoarseReadings: watchReadings,
};

// A browser page has no background tasks, and therefore never displays a guide notification.
const resolveImmediately = () => Promise.resolve();

export const previewBackgroundLocation: BackgroundLocation = {
  setGeofences: resolveImmediately,
  startApproachUpdates: resolveImmediately,
  stopApproachUpdates: resolveImmediately,
  startTripUpdates: resolveImmediately,
  stopTripUpdates: resolveImmediately,
};

export const previewGuideNotifier: GuideNotifier = {
  getPermission: () => Promise.resolve(simulatedLocationStore.getState().notificationPermission),
  requestPermission: resolveImmediately,
  displayNotification: resolveImmediately,
  cancelNotification: resolveImmediately,
  subscribeToPresses: resolveImmediately,
};
