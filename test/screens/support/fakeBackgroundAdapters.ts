import type { Geofence } from '@wayfinch/common';
import type { BackgroundLocation } from '@wayfinch/mobile/src/adapters/backgroundLocation';
import type { GuideNotifier } from '@wayfinch/mobile/src/adapters/guideNotifier';
import type { PermissionState } from '@wayfinch/mobile/src/adapters/locationSource';

interface Registrations {
  geofences: Geofence[];
  hasApproachUpdates: boolean;
  hasTripUpdates: boolean;
}

export const NO_REGISTRATIONS: Registrations = {
  geofences: [],
  hasApproachUpdates: false,
  hasTripUpdates: false,
};

export function createFakeBackgroundLocation(): BackgroundLocation & {
  registrations: Registrations;
} {
  const registrations = { ...NO_REGISTRATIONS };

  function updateRegistrations(changes: Partial<Registrations>): Promise<void> {
    Object.assign(registrations, changes);
    return Promise.resolve();
  }

  return {
    registrations,
    setGeofences: (geofences) => updateRegistrations({ geofences }),
    startApproachUpdates: () => updateRegistrations({ hasApproachUpdates: true }),
    stopApproachUpdates: () => updateRegistrations({ hasApproachUpdates: false }),
    startTripUpdates: () => updateRegistrations({ hasTripUpdates: true }),
    stopTripUpdates: () => updateRegistrations({ hasTripUpdates: false }),
  };
}

export function createFakeGuideNotifier(permission: PermissionState = 'granted'): GuideNotifier {
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: jest.fn(() => Promise.resolve()),
    displayNotification: jest.fn(() => Promise.resolve()),
    cancelNotification: jest.fn(() => Promise.resolve()),
    subscribeToPresses: () => Promise.resolve(),
  };
}
