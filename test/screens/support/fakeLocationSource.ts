import type { LocationSample } from '@wayfinch/common';
import type {
  LocationPermissions,
  LocationSource,
  PermissionState,
} from '@wayfinch/mobile/src/adapters/locationSource';
import { TEST_START_TIME } from '../../support/fakeClock.ts';

const LISBON_READING: LocationSample = {
  lat: 38.7114,
  lng: -9.1368,
  accuracyM: 10,
  isMocked: false,
  recordedAt: TEST_START_TIME,
};

interface Watcher {
  precision: 'coarse' | 'precise';
  listener: (reading: LocationSample) => void;
}

interface FakeLocationSource extends LocationSource {
  emitReading: (reading: LocationSample) => void;
  listWatcherPrecisions: () => Watcher['precision'][];
}

export function createFakeLocationSource(
  initialState: PermissionState | LocationPermissions = 'granted',
  promptResult: PermissionState = 'granted',
): FakeLocationSource {
  const watchers = new Set<Watcher>();
  let lastReading = LISBON_READING;
  let permissions =
    typeof initialState === 'string'
      ? { foreground: initialState, background: initialState, isPrecise: true }
      : initialState;

  function answerPrompt(scope: 'foreground' | 'background'): Promise<void> {
    permissions = { ...permissions, [scope]: promptResult };
    return Promise.resolve();
  }

  function addWatcher(watcher: Watcher): Promise<() => void> {
    watchers.add(watcher);
    watcher.listener(lastReading);
    return Promise.resolve(() => void watchers.delete(watcher));
  }

  return {
    getPermissions: () => Promise.resolve(permissions),
    requestForegroundPermission: () => answerPrompt('foreground'),
    requestBackgroundPermission: () => answerPrompt('background'),
    getCurrentReading: () => Promise.resolve(lastReading),
    watchReadings: (listener) => addWatcher({ precision: 'precise', listener }),
    watchCoarseReadings: (listener) => addWatcher({ precision: 'coarse', listener }),
    emitReading: (reading) => {
      lastReading = reading;
      for (const { listener } of watchers) listener(reading);
    },
    listWatcherPrecisions: () => [...watchers].map(({ precision }) => precision),
  };
}
