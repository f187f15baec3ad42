import { computeDistanceM, type Coordinates } from '../geo/coordinates.ts';
import { MAX_LOCATION_ACCURACY_M, MIN_DWELL_MS } from '../limits.ts';
import type { LocationSample } from './locationSample.schema.ts';

/** Two samples further apart do not show that the device stayed inside the radius between them. */
export const MAX_SAMPLE_GAP_MS = 120_000;

interface Dwell {
  /** The first accurate sample inside the radius. Null while the device is outside. */
  startSample: LocationSample | null;
  /** True when the latest sample is inside the radius, at least MIN_DWELL_MS after `startSample`. */
  isComplete: boolean;
}

export function getSampleTimeMs({ recordedAt }: LocationSample): number {
  return Date.parse(recordedAt);
}

export function sortSamplesByTime(samples: LocationSample[]): LocationSample[] {
  return [...samples].sort((first, second) => getSampleTimeMs(first) - getSampleTimeMs(second));
}

/** The dwell rule for one place. It reads sample timestamps only, so it needs no timer. */
export function reduceDwell(
  startSample: LocationSample | null,
  sample: LocationSample,
  center: Coordinates,
  radiusM: number,
): Dwell {
  if (sample.isMocked) return { startSample: null, isComplete: false };
  // An inaccurate sample proves neither presence nor absence.
  if (sample.accuracyM > MAX_LOCATION_ACCURACY_M) return { startSample, isComplete: false };
  if (computeDistanceM(sample, center) > radiusM) return { startSample: null, isComplete: false };
  if (!startSample) return { startSample: sample, isComplete: false };

  const elapsedMs = getSampleTimeMs(sample) - getSampleTimeMs(startSample);
  // `elapsedMs` is negative after the device clock was set back.
  if (Math.abs(elapsedMs) > MAX_SAMPLE_GAP_MS) return { startSample: sample, isComplete: false };
  return { startSample, isComplete: elapsedMs >= MIN_DWELL_MS };
}

/** Returns the sample that completes a dwell, or null. One mocked sample invalidates all. */
export function findDwellEnd(
  samples: LocationSample[],
  center: Coordinates,
  radiusM: number,
): LocationSample | null {
  if (samples.some((sample) => sample.isMocked)) return null;

  let dwell: Dwell = { startSample: null, isComplete: false };
  for (const sample of sortSamplesByTime(samples)) {
    dwell = reduceDwell(dwell.startSample, sample, center, radiusM);
    if (dwell.isComplete) return sample;
  }
  return null;
}
