import {
  arrivalStateSchema,
  excludePlacesInCooldown,
  getSampleTimeMs,
  INITIAL_ARRIVAL_STATE,
  MAX_SAMPLE_GAP_MS,
  reduceArrivals,
  selectGeofences,
  sortSamplesByTime,
  type Geofence,
  type LocationSample,
  type WatchedPlace,
} from '@wayfinch/common';
import type { LocationEvent } from '../../adapters/backgroundLocation';
import { createApproaches } from './approaches';
import { createArrivalHandler, type ArrivalListener } from './arrivalHandler';
import type { ProximityContext } from './proximityContext';
import { createStoredValue } from './storedValue';
import { createWatchList } from './watchList';

export interface WatchStatus {
  /** Without the places in their cooldown. */
  watchedPlaces: WatchedPlace[];
  geofences: Geofence[];
  needsPreciseSamples: boolean;
}

const DISABLED_STATUS: WatchStatus = {
  watchedPlaces: [],
  geofences: [],
  needsPreciseSamples: false,
};

interface ProximityListener extends ArrivalListener {
  onWatchStatus: (status: WatchStatus) => Promise<void>;
}

/** Detects arrivals until `context.sessionSignal` aborts. It needs no mounted component. */
export function startProximityService(context: ProximityContext, listener: ProximityListener) {
  const state = createStoredValue(context, 'arrivals', arrivalStateSchema, INITIAL_ARRIVAL_STATE);
  const watchList = createWatchList(context);
  const approaches = createApproaches(context);
  const arrivalHandler = createArrivalHandler(context, listener);
  const restored = Promise.all([
    context.dependenciesRestored,
    state.restoreState(),
    watchList.restoreState(),
    approaches.restoreState(),
    arrivalHandler.restoreState(),
  ]);

  const getTimeMs = () => context.clock.now().getTime();
  const listActivePlaces = () =>
    excludePlacesInCooldown(watchList.listPlaces(), state.get(), getTimeMs());

  function computeWatchStatus(): WatchStatus {
    if (!context.canDetectVisits()) return DISABLED_STATUS;
    const watchedPlaces = listActivePlaces();
    const center = watchList.getCenter();
    const hasOpenDwell = Object.values(state.get().startSamples).some(
      (sample) => getTimeMs() - getSampleTimeMs(sample) <= MAX_SAMPLE_GAP_MS,
    );
    return {
      watchedPlaces,
      geofences: center ? selectGeofences(watchedPlaces, center, context.getAlertRadiusM()) : [],
      needsPreciseSamples: hasOpenDwell || approaches.isAnyActive(),
    };
  }

  async function publishWatchStatus(): Promise<void> {
    if (!context.sessionSignal.aborted) await listener.onWatchStatus(computeWatchStatus());
  }

  async function refreshArea(center: LocationSample): Promise<void> {
    await watchList.moveCenter(center);
    await watchList.fetchMissingPlaces();
    await publishWatchStatus();
  }

  async function handleSamples(samples: LocationSample[]): Promise<void> {
    const latestSample = samples.at(-1);
    if (!latestSample || !context.canDetectVisits()) return;

    const hasLeftArea =
      approaches.hasLeftRefreshGeofence() || watchList.isOutsideArea(latestSample);
    const radiusM = context.getAlertRadiusM();
    const result = reduceArrivals(state.get(), samples, watchList.listPlaces(), radiusM);
    await Promise.all([
      state.set(result.state),
      approaches.applySample(latestSample, listActivePlaces()),
      arrivalHandler.handleArrivals(result.arrivals, latestSample),
      hasLeftArea && refreshArea(latestSample),
    ]);
  }

  async function handleLocationEvent(event: LocationEvent): Promise<void> {
    await restored;
    // Both handlers change their state before their first await, so concurrent events see it.
    const handled =
      event.type === 'samples'
        ? handleSamples(sortSamplesByTime(event.samples))
        : approaches.applyGeofenceEvent(event.type, event.geofenceId);
    await Promise.all([handled, publishWatchStatus()]);
  }

  /** Applies a change of anything that `context` reads, and retries failed requests. */
  async function handleContextChange(): Promise<void> {
    await restored;
    arrivalHandler.removeObsoleteCards();
    await Promise.all([
      publishWatchStatus(),
      arrivalHandler.sendPendingRequests(),
      watchList.fetchMissingPlaces().then(publishWatchStatus),
    ]);
  }

  return { handleLocationEvent, handleContextChange, removeCard: arrivalHandler.removeCard };
}

export type ProximityService = ReturnType<typeof startProximityService>;
