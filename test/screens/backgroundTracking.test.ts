import { REFRESH_GEOFENCE_ID } from '@wayfinch/common';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import { APPROACH_TIMEOUT_MS } from '@wayfinch/mobile/src/services/proximity/approaches';
import { GeofencingEventType } from 'expo-location';
import { BELEM_TOWER, SAO_JORGE_CASTLE as CASTLE } from '../inMemoryServer/placeFixtures.ts';
import {
  flushPromises,
  getRuntime,
  openApp,
  runGeofenceTask,
  startHeadless,
  startInBackground,
  tearDownRuntime,
} from './support/backgroundApp';
import { createTestAdapters } from './support/createTestAdapters';
import { createFakeBackgroundLocation, NO_REGISTRATIONS } from './support/fakeBackgroundAdapters';
import { createFakeLocationSource } from './support/fakeLocationSource';
import { createServerWithPlan, PLAN_ID } from './support/planFixtures';

const { Enter, Exit } = GeofencingEventType;

afterEach(tearDownRuntime);

describe('geofences', () => {
  it('start precise updates on entry', async () => {
    const { registrations } = await startInBackground();
    await runGeofenceTask(Enter, CASTLE.id);
    expect(registrations.hasApproachUpdates).toBe(true);
  });

  it('start no precise updates for the initial states of a registration', async () => {
    const { registrations } = await startInBackground();
    await runGeofenceTask(Enter, REFRESH_GEOFENCE_ID);
    await runGeofenceTask(Exit, CASTLE.id);
    expect(registrations.hasApproachUpdates).toBe(false);
  });

  it('stop precise updates on exit', async () => {
    const { registrations } = await startInBackground();
    await runGeofenceTask(Enter, CASTLE.id);
    await runGeofenceTask(Exit, CASTLE.id);
    expect(registrations.hasApproachUpdates).toBe(false);
  });

  it('stop precise updates after the visit', async () => {
    const { registrations, sendDwell } = await startInBackground();
    await runGeofenceTask(Enter, CASTLE.id);
    await sendDwell(CASTLE);
    expect(registrations.hasApproachUpdates).toBe(false);
  });

  it('stop precise updates after a timeout just outside the radius', async () => {
    const { clock, registrations, sendSample } = await startInBackground();
    await runGeofenceTask(Enter, CASTLE.id);
    clock.advanceTime(APPROACH_TIMEOUT_MS);

    await sendSample({ lat: CASTLE.lat + 0.0013, lng: CASTLE.lng });

    expect(registrations.hasApproachUpdates).toBe(false);
  });

  it('are replaced after leaving the refresh geofence', async () => {
    const { registrations, sendSample } = await startInBackground();
    await runGeofenceTask(Exit, REFRESH_GEOFENCE_ID);

    await sendSample(BELEM_TOWER);

    const geofenceIds = registrations.geofences.map(({ id }) => id);
    expect(geofenceIds).toContain(BELEM_TOWER.id);
    expect(geofenceIds).not.toContain(CASTLE.id);
  });
});

describe('tracking during a trip', () => {
  async function startTrip(overrides: Partial<AppAdapters> = {}) {
    const app = await openApp(createServerWithPlan(), overrides);
    getRuntime().tripStore.getState().startTrip(PLAN_ID, 1);
    await flushPromises();
    return app;
  }

  it('runs background updates', async () => {
    const { registrations } = await startTrip();
    expect(registrations.hasTripUpdates).toBe(true);
  });

  it('returns to low power when the trip ends', async () => {
    const locationSource = createFakeLocationSource();
    const { registrations } = await startTrip({ locationSource });

    getRuntime().tripStore.getState().endTrip();
    await flushPromises();

    expect(registrations.hasTripUpdates).toBe(false);
    expect(locationSource.listWatcherPrecisions()).toEqual(['coarse']);
  });

  it.each([
    { foreground: 'granted', background: 'denied', isPrecise: true, expected: ['precise'] },
    { foreground: 'granted', background: 'granted', isPrecise: false, expected: [] },
    { foreground: 'blocked', background: 'blocked', isPrecise: true, expected: [] },
  ] as const)(
    'is limited to the foreground watchers $expected with foreground $foreground, background $background, isPrecise $isPrecise',
    async ({ expected, ...permissions }) => {
      const locationSource = createFakeLocationSource(permissions);
      const { registrations } = await startTrip({ locationSource });

      expect(locationSource.listWatcherPrecisions()).toEqual(expected);
      expect(registrations).toEqual(NO_REGISTRATIONS);
    },
  );

  it('stops completely after sign-out', async () => {
    const locationSource = createFakeLocationSource();
    const { registrations } = await startTrip({ locationSource });

    await getRuntime().sessionStore.getState().signOut();
    await flushPromises();

    expect(locationSource.listWatcherPrecisions()).toEqual([]);
    expect(registrations).toEqual(NO_REGISTRATIONS);
  });

  it('ends in the background when alerts are switched off', async () => {
    const { registrations } = await startTrip();

    getRuntime().sessionStore.getState().changeSettings({ proximityAlerts: false });
    await flushPromises();

    expect(registrations).toEqual(NO_REGISTRATIONS);
  });
});

it('unregisters a task that fires with no session', async () => {
  const backgroundLocation = createFakeBackgroundLocation();
  await backgroundLocation.startApproachUpdates();
  startHeadless({ ...createTestAdapters(createServerWithPlan()), backgroundLocation });

  await runGeofenceTask(Enter, CASTLE.id);

  expect(backgroundLocation.registrations).toEqual(NO_REGISTRATIONS);
});
