// The system stores these names, so a renamed task loses its registration.
export const GEOFENCE_TASK_NAME = 'wayfinch-geofences';
export const APPROACH_TASK_NAME = 'wayfinch-approach-location';
export const TRIP_TASK_NAME = 'wayfinch-trip-location';
