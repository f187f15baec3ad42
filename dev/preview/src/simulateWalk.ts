import { computeDistanceM, MIN_DWELL_MS, type Coordinates } from '@wayfinch/common';
import { simulatedLocationStore } from './previewLocationSource';

const STEP_INTERVAL_MS = 100;
const MIN_DURATION_MS = 1500;
const MAX_DURATION_MS = 90_000;
/** Below the speed at which the API refuses a visit as impossible travel. */
const MAX_SPEED_M_PER_MS = 0.095;

let lastArrivalTimeMs = 0;

function waitForNextStep(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
}

/** Readings are backdated by MIN_DWELL_MS on the way, so that the dwell completes on arrival. */
export async function simulateWalk(destination: Coordinates): Promise<void> {
  const origin = simulatedLocationStore.getState().coordinates;
  const startTimeMs = Date.now();
  const minTravelTimeMs = computeDistanceM(origin, destination) / MAX_SPEED_M_PER_MS;
  const plausibleDurationMs = lastArrivalTimeMs + minTravelTimeMs - startTimeMs;
  const durationMs = Math.min(MAX_DURATION_MS, Math.max(MIN_DURATION_MS, plausibleDurationMs));

  let fraction = 0;
  while (fraction < 1) {
    fraction = Math.min(1, (Date.now() - startTimeMs) / durationMs);
    const coordinates = {
      lat: origin.lat + (destination.lat - origin.lat) * fraction,
      lng: origin.lng + (destination.lng - origin.lng) * fraction,
    };
    simulatedLocationStore.setState({ coordinates, readingAgeMs: MIN_DWELL_MS });
    await waitForNextStep();
  }
  simulatedLocationStore.setState({ readingAgeMs: 0 });
  lastArrivalTimeMs = Date.now();
}
