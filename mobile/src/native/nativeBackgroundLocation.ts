import type { Geofence } from '@wayfinch/common';
import * as Location from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import type { BackgroundLocation } from '../adapters/backgroundLocation';
import { colors } from '../config/theme';
import { APPROACH_TASK_NAME, GEOFENCE_TASK_NAME, TRIP_TASK_NAME } from '../tasks/taskNames';
import { PRECISE_LOCATION_OPTIONS } from './nativeLocationSource';

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  ...PRECISE_LOCATION_OPTIONS,
  // By default, iOS pauses updates when the device stands still, which is when a dwell happens.
  pausesUpdatesAutomatically: false,
};

function toRegion({ id, lat, lng, radiusM }: Geofence): Location.LocationRegion {
  return { identifier: id, latitude: lat, longitude: lng, radius: radiusM };
}

/** Unlike `stopGeofencingAsync` on Android, this needs no background permission. */
async function stopTask(taskName: string): Promise<void> {
  if (await isTaskRegisteredAsync(taskName)) await unregisterTaskAsync(taskName);
}

export const nativeBackgroundLocation: BackgroundLocation = {
  setGeofences: (geofences) =>
    geofences.length > 0
      ? Location.startGeofencingAsync(GEOFENCE_TASK_NAME, geofences.map(toRegion))
      : stopTask(GEOFENCE_TASK_NAME),
  // Starts from the background, where Android refuses a foreground service.
  startApproachUpdates: () =>
    Location.startLocationUpdatesAsync(APPROACH_TASK_NAME, UPDATE_OPTIONS),
  stopApproachUpdates: () => stopTask(APPROACH_TASK_NAME),
  startTripUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TRIP_TASK_NAME, {
      ...UPDATE_OPTIONS,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: colors.primary,
      },
    }),
  stopTripUpdates: () => stopTask(TRIP_TASK_NAME),
};
