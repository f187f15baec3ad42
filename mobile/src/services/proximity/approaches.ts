import {
  computeDistanceM,
  getGeofenceRadiusM,
  hasDeparted,
  REFRESH_GEOFENCE_ID,
  type LocationSample,
  type WatchedPlace,
} from '@wayfinch/common';
import { z } from 'zod';
import type { ProximityContext } from './proximityContext';
import { createStoredValue } from './storedValue';

/** Bounds battery use where no dwell completes, such as indoors next to a watched place. */
export const APPROACH_TIMEOUT_MS = 10 * 60_000;

/**
 * An approach is a period that needs precise samples. It lasts from entering the geofence of a
 * place until the visit or the departure, or from leaving the refresh geofence until one sample.
 */
export function createApproaches(context: ProximityContext) {
  const startTimesMs = createStoredValue(
    context,
    'approachStartTimes',
    z.record(z.string(), z.number()),
    {},
  );
  const getTimeMs = () => context.clock.now().getTime();

  function applyGeofenceEvent(type: 'enter' | 'exit', geofenceId: string): Promise<void> {
    // Each registration reports every geofence again, which must not extend the timeout.
    const { [geofenceId]: startTimeMs = getTimeMs(), ...otherTimesMs } = startTimesMs.get();
    const startEventType = geofenceId === REFRESH_GEOFENCE_ID ? 'exit' : 'enter';
    return startTimesMs.set(
      type === startEventType ? { ...otherTimesMs, [geofenceId]: startTimeMs } : otherTimesMs,
    );
  }

  function applySample(sample: LocationSample, watchedPlaces: WatchedPlace[]): Promise<void> {
    const alertRadiusM = context.getAlertRadiusM();
    const previousTimesMs = startTimesMs.get();
    const isApproaching = ({ place }: WatchedPlace) =>
      place.id in previousTimesMs
        ? !hasDeparted(sample, place, alertRadiusM)
        : computeDistanceM(sample, place) <= getGeofenceRadiusM(alertRadiusM);

    const nextTimesMs: Record<string, number> = {};
    for (const { place } of watchedPlaces.filter(isApproaching)) {
      nextTimesMs[place.id] = previousTimesMs[place.id] ?? getTimeMs();
    }
    return startTimesMs.set(nextTimesMs);
  }

  return {
    restoreState: startTimesMs.restoreState,
    applyGeofenceEvent,
    applySample,
    hasLeftRefreshGeofence: () => REFRESH_GEOFENCE_ID in startTimesMs.get(),
    isAnyActive: () =>
      Object.values(startTimesMs.get()).some(
        (startTimeMs) => getTimeMs() - startTimeMs < APPROACH_TIMEOUT_MS,
      ),
  };
}
