import type { Coordinates } from '@wayfinch/common';
import type {
  LocationPermissions,
  LocationReading,
  LocationSource,
} from '@wayfinch/mobile/src/adapters/locationSource';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const UPDATE_INTERVAL_MS = 5000;
const LISBON_BAIXA: Coordinates = { lat: 38.7114, lng: -9.1368 };

export interface SimulatedLocation {
  permissions: LocationPermissions;
  coordinates: Coordinates;
}

export const simulatedLocationStore = createStore<SimulatedLocation>()(
  persist(
    (): SimulatedLocation => ({
      permissions: { foreground: 'undetermined', background: 'undetermined', isPrecise: true },
      coordinates: LISBON_BAIXA,
    }),
    { name: 'preview:location' },
  ),
);

export function grantSimulatedPermission(scope: 'foreground' | 'background'): Promise<void> {
  simulatedLocationStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [scope]: 'granted' },
  }));
  return Promise.resolve();
}

function createReading(): LocationReading {
  const { coordinates } = simulatedLocationStore.getState();
  return { ...coordinates, accuracyM: 10, isMocked: false, recordedAt: new Date().toISOString() };
}

export const previewLocationSource: LocationSource = {
  getPermissions: () => Promise.resolve(simulatedLocationStore.getState().permissions),
  requestForegroundPermission: () => grantSimulatedPermission('foreground'),
  requestBackgroundPermission: () => grantSimulatedPermission('background'),
  getCurrentReading: () => Promise.resolve(createReading()),
  watchReadings: (listener) => {
    listener(createReading());
    const timer = setInterval(() => listener(createReading()), UPDATE_INTERVAL_MS);
    return Promise.resolve(() => clearInterval(timer));
  },
};
