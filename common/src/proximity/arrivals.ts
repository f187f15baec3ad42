import { z } from 'zod';
import { GUIDE_COOLDOWN_MS } from '../limits.ts';
import { getSampleTimeMs, reduceDwell } from './dwell.ts';
import { locationSampleSchema, type LocationSample } from './locationSample.schema.ts';
import { sortByWatchPriority, type WatchedPlace } from './watchedPlaces.ts';

/** Both records are keyed by place id. */
export const arrivalStateSchema = z.object({
  startSamples: z.record(z.string(), locationSampleSchema),
  arrivalTimesMs: z.record(z.string(), z.number()),
});
type ArrivalState = z.infer<typeof arrivalStateSchema>;

export const INITIAL_ARRIVAL_STATE: ArrivalState = { startSamples: {}, arrivalTimesMs: {} };

export interface Arrival extends WatchedPlace {
  /** The first and the last sample of the dwell. */
  samples: [LocationSample, LocationSample];
}

interface ArrivalResult {
  state: ArrivalState;
  /** By time, then by watch priority. */
  arrivals: Arrival[];
}

function isInCooldown(arrivalTimeMs: number | undefined, timeMs: number): boolean {
  return arrivalTimeMs !== undefined && Math.abs(timeMs - arrivalTimeMs) < GUIDE_COOLDOWN_MS;
}

export function excludePlacesInCooldown(
  watchedPlaces: WatchedPlace[],
  { arrivalTimesMs }: ArrivalState,
  timeMs: number,
): WatchedPlace[] {
  return watchedPlaces.filter(({ place }) => !isInCooldown(arrivalTimesMs[place.id], timeMs));
}

function reduceSample(
  state: ArrivalState,
  sample: LocationSample,
  watchedPlaces: WatchedPlace[],
  radiusM: number,
): ArrivalResult {
  const timeMs = getSampleTimeMs(sample);
  const arrivals: Arrival[] = [];
  const startSamples: ArrivalState['startSamples'] = {};
  const arrivalTimesMs = Object.fromEntries(
    Object.entries(state.arrivalTimesMs).filter(([, value]) => isInCooldown(value, timeMs)),
  );

  for (const { place, reason } of excludePlacesInCooldown(watchedPlaces, state, timeMs)) {
    const dwell = reduceDwell(state.startSamples[place.id] ?? null, sample, place, radiusM);
    if (!dwell.startSample) continue;
    if (dwell.isComplete) {
      arrivals.push({ place, reason, samples: [dwell.startSample, sample] });
      arrivalTimesMs[place.id] = timeMs;
    } else {
      startSamples[place.id] = dwell.startSample;
    }
  }
  return {
    state: { startSamples, arrivalTimesMs },
    arrivals: sortByWatchPriority(arrivals, sample),
  };
}

/** Applies the dwell rule and the cooldown to every watched place. `samples` are in time order. */
export function reduceArrivals(
  initialState: ArrivalState,
  samples: LocationSample[],
  watchedPlaces: WatchedPlace[],
  radiusM: number,
): ArrivalResult {
  let state = initialState;
  const arrivals: Arrival[] = [];
  for (const sample of samples) {
    const result = reduceSample(state, sample, watchedPlaces, radiusM);
    state = result.state;
    arrivals.push(...result.arrivals);
  }
  return { state, arrivals };
}
