import type { Geofence } from '@wayfinch/common';
import type { BackgroundLocation, TripNotice } from '../../adapters/backgroundLocation';
import { coalesceCalls } from '../../utils/coalesceCalls';

type Precision = 'coarse' | 'precise';

export interface TrackingRequest {
  /** Null while the app is in the background, and while it cannot detect visits. */
  foregroundPrecision: Precision | null;
  geofences: Geofence[];
  hasApproachUpdates: boolean;
  /** Null stops the background updates of a trip. */
  tripNotice: TripNotice | null;
}

export const NO_TRACKING: TrackingRequest = {
  foregroundPrecision: null,
  geofences: [],
  hasApproachUpdates: false,
  tripNotice: null,
};

interface TrackingDependencies {
  backgroundLocation: BackgroundLocation;
  /** Resolves to a function that stops the updates. */
  watchInForeground: (precision: Precision) => Promise<() => void>;
  logError: (error: unknown) => void;
}

/** Returns a function that makes the location registrations match a request. It never rejects. */
export function createTrackingController({
  backgroundLocation,
  watchInForeground,
  logError,
}: TrackingDependencies): (request: TrackingRequest) => Promise<void> {
  const appliedJsonByName = new Map<string, string>();
  let latestRequest = NO_TRACKING;
  let stopForegroundUpdates: (() => void) | null = null;

  /** After a failure, the next request applies `value` again. */
  async function applyIfChanged(name: string, value: unknown, apply: () => Promise<void>) {
    const json = JSON.stringify(value);
    if (appliedJsonByName.get(name) === json) return;
    appliedJsonByName.delete(name);
    await apply().then(() => appliedJsonByName.set(name, json), logError);
  }

  const applyLatestRequest = coalesceCalls(async () => {
    const { foregroundPrecision, geofences, hasApproachUpdates, tripNotice } = latestRequest;
    const isInForeground = foregroundPrecision !== null;

    await applyIfChanged('foreground', foregroundPrecision, async () => {
      stopForegroundUpdates?.();
      stopForegroundUpdates = null;
      if (isInForeground) stopForegroundUpdates = await watchInForeground(foregroundPrecision);
    });
    await applyIfChanged('geofences', geofences, () => backgroundLocation.setGeofences(geofences));
    await applyIfChanged('approach', hasApproachUpdates, async () => {
      if (hasApproachUpdates) await backgroundLocation.startApproachUpdates();
      else await backgroundLocation.stopApproachUpdates();
    });
    // A foreground service starts only in the foreground. Each resume restarts a killed one.
    await applyIfChanged('trip', [tripNotice, isInForeground], async () => {
      if (!tripNotice) await backgroundLocation.stopTripUpdates();
      else if (isInForeground) await backgroundLocation.startTripUpdates(tripNotice);
    });
  });

  return (request) => {
    latestRequest = request;
    return applyLatestRequest();
  };
}
