import { computeDistanceM, type Coordinates } from '../geo/coordinates.ts';
import { GEOFENCE_REFRESH_DISTANCE_M, MAX_GEOFENCE_COUNT } from '../limits.ts';
import type { LocationSample } from './locationSample.schema.ts';
import { sortByWatchPriority, type WatchedPlace } from './watchedPlaces.ts';

/** Leaving this geofence replaces the set. Every other geofence has the id of its place. */
export const REFRESH_GEOFENCE_ID = 'refresh';

/** Both systems monitor regions by Wi-Fi and cell towers, which cannot resolve a smaller one. */
const MIN_GEOFENCE_RADIUS_M = 100;

/** Keeps position noise at the edge of a geofence from counting as a departure. */
const DEPARTURE_MARGIN_M = 100;

export interface Geofence extends Coordinates {
  id: string;
  radiusM: number;
}

export function getGeofenceRadiusM(alertRadiusM: number): number {
  return Math.max(alertRadiusM, MIN_GEOFENCE_RADIUS_M);
}

export function hasDeparted(
  sample: LocationSample,
  center: Coordinates,
  alertRadiusM: number,
): boolean {
  const minDistanceM = computeDistanceM(sample, center) - sample.accuracyM;
  return minDistanceM > getGeofenceRadiusM(alertRadiusM) + DEPARTURE_MARGIN_M;
}

/** A place that cannot be reached before the next refresh takes no geofence from a nearer one. */
export function selectGeofences(
  watchedPlaces: WatchedPlace[],
  center: Coordinates,
  alertRadiusM: number,
): Geofence[] {
  const radiusM = getGeofenceRadiusM(alertRadiusM);
  const reachablePlaces = watchedPlaces.filter(
    ({ place }) => computeDistanceM(center, place) <= GEOFENCE_REFRESH_DISTANCE_M + radiusM,
  );
  const placeGeofences = sortByWatchPriority(reachablePlaces, center)
    .slice(0, MAX_GEOFENCE_COUNT - 1)
    .map(({ place: { id, lat, lng } }) => ({ id, lat, lng, radiusM }));
  const { lat, lng } = center;
  return [
    ...placeGeofences,
    { id: REFRESH_GEOFENCE_ID, lat, lng, radiusM: GEOFENCE_REFRESH_DISTANCE_M },
  ];
}
