import { ApiError, REFRESH_GEOFENCE_ID, type Coordinates } from '@wayfinch/common';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import { createAppRuntime, type AppRuntime } from '@wayfinch/mobile/src/runtime/createAppRuntime';
import { NetworkError } from '@wayfinch/mobile/src/services/apiClient';
import { APPROACH_TIMEOUT_MS } from '@wayfinch/mobile/src/services/proximity/approaches';
import { registerBackgroundTasks } from '@wayfinch/mobile/src/tasks/registerBackgroundTasks';
import { APPROACH_TASK_NAME, GEOFENCE_TASK_NAME } from '@wayfinch/mobile/src/tasks/taskNames';
import { GeofencingEventType } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import {
  BELEM_TOWER,
  CARMO_MUSEUM,
  createPlace,
  SAO_JORGE_CASTLE as CASTLE,
} from '../inMemoryServer/placeFixtures.ts';
import { IN_MEMORY_SIGN_IN_CODE } from '../inMemoryServer/user.routes.ts';
import { createFakeClock } from '../support/fakeClock.ts';
import { createTestAdapters } from './support/createTestAdapters';
import {
  createFakeBackgroundLocation,
  createFakeGuideNotifier,
  NO_REGISTRATIONS,
} from './support/fakeBackgroundAdapters';
import { createFakeLocationSource } from './support/fakeLocationSource';
import {
  createServerWithPlan,
  createStop,
  listVisitedNames,
  PLAN_ID,
} from './support/planFixtures';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const { Enter, Exit } = GeofencingEventType;

let runtime: AppRuntime;

/** Every fake settles in microtasks, which all run before the next macrotask. */
function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

async function stopRuntime(): Promise<void> {
  runtime.sessionStore.setState({ session: null });
  await flushPromises();
}

function startHeadless(adapters: AppAdapters): void {
  AppState.currentState = 'background';
  runtime = createAppRuntime(adapters);
  registerBackgroundTasks(runtime);
}

async function runTask(taskName: string, data: object): Promise<void> {
  const executeTask = new Map(jest.mocked(defineTask).mock.calls).get(taskName);
  if (!executeTask) throw new Error(`Task ${taskName} is not defined`);
  await executeTask({ data, error: null, executionInfo: { taskName, eventId: '1' } });
}

function runGeofenceTask(eventType: GeofencingEventType, identifier: string): Promise<void> {
  return runTask(GEOFENCE_TASK_NAME, { eventType, region: { identifier } });
}

/** Signs in with the app open in central Lisbon. No test in this file mounts a component. */
async function openApp(server = createServerWithPlan(), overrides: Partial<AppAdapters> = {}) {
  const clock = createFakeClock();
  const backgroundLocation = createFakeBackgroundLocation();
  const adapters = { ...createTestAdapters(server), clock, backgroundLocation, ...overrides };
  AppState.currentState = 'active';
  runtime = createAppRuntime(adapters);
  await runtime.sessionRestored;
  const { email } = server.account.user;
  await runtime.sessionStore.getState().signIn({ email, code: IN_MEMORY_SIGN_IN_CODE });
  await flushPromises();

  async function restartHeadless(): Promise<void> {
    await stopRuntime();
    startHeadless(adapters);
  }

  function sendSample({ lat, lng }: Coordinates, mocked = false): Promise<void> {
    const coords = { latitude: lat, longitude: lng, accuracy: 10 };
    const locations = [{ coords, mocked, timestamp: clock.now().getTime() }];
    return runTask(APPROACH_TASK_NAME, { locations });
  }

  async function sendDwell(position: Coordinates, mocked = false): Promise<void> {
    await sendSample(position, mocked);
    clock.advanceTime(20_000);
    await sendSample(position, mocked);
    await flushPromises();
  }

  const { registrations } = backgroundLocation;
  const { displayNotification } = adapters.guideNotifier;
  return {
    server,
    clock,
    registrations,
    displayNotification,
    restartHeadless,
    sendSample,
    sendDwell,
  };
}

async function startInBackground(...options: Parameters<typeof openApp>) {
  const app = await openApp(...options);
  await app.restartHeadless();
  return app;
}

afterEach(async () => {
  await stopRuntime();
  // A task logs its failure, which would let a test of an absent effect pass.
  const errors = jest.mocked(runtime.adapters.logError).mock.calls.flat();
  const isRequestError = (error: unknown) =>
    error instanceof ApiError || error instanceof NetworkError;
  expect(errors.filter((error) => !isRequestError(error))).toEqual([]);
});

describe('an arrival in the background', () => {
  it('displays a notification before the task ends, across a process restart', async () => {
    const { clock, displayNotification, restartHeadless, sendSample } = await startInBackground();
    await sendSample(CASTLE);
    await restartHeadless();
    clock.advanceTime(20_000);

    await sendSample(CASTLE);

    expect(displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'You are at São Jorge Castle',
        body: '+250 XP · This is São Jorge Castle.',
      }),
    );
  });

  it('is detected at a notable place that is in no plan', async () => {
    const { server, sendDwell } = await startInBackground();
    await sendDwell(CARMO_MUSEUM);
    expect(server.passport.visits).toMatchObject([{ placeId: CARMO_MUSEUM.id }]);
  });

  it('is not repeated after a process restart', async () => {
    const { displayNotification, restartHeadless, sendDwell } = await startInBackground();
    await sendDwell(CASTLE);
    await restartHeadless();

    await sendDwell(CASTLE);

    expect(displayNotification).toHaveBeenCalledTimes(1);
  });

  it('is not detected from mocked locations', async () => {
    const { sendDwell } = await startInBackground();
    await sendDwell(CASTLE, true);
    expect(runtime.proximityStore.getState().cards).toEqual([]);
  });

  it('yields only an in-app card when notifications are denied', async () => {
    const guideNotifier = createFakeGuideNotifier('blocked');
    const { sendDwell } = await startInBackground(createServerWithPlan(), { guideNotifier });

    await sendDwell(CASTLE);

    expect(runtime.proximityStore.getState().cards).toHaveLength(1);
    expect(guideNotifier.displayNotification).not.toHaveBeenCalled();
  });

  it("yields a card without a visit at a traveler's own pin", async () => {
    const pin = createPlace({ origin: 'custom', rating: null });
    const { sendDwell } = await startInBackground(
      createServerWithPlan({ stops: [createStop(pin)] }, [pin]),
    );

    await sendDwell(pin);

    expect(runtime.proximityStore.getState().cards).toMatchObject([{ visitStatus: 'none' }]);
  });

  it('loses its card once the traveler has left', async () => {
    const { sendDwell, sendSample } = await startInBackground();
    await sendDwell(CASTLE);

    await sendSample(CARMO_MUSEUM);

    expect(runtime.proximityStore.getState().cards).toEqual([]);
  });

  it.each([
    { startDate: '2027-05-10', expectedNames: [CASTLE.name] },
    { startDate: '2027-05-12', expectedNames: [] },
    { startDate: null, expectedNames: [] },
  ])(
    'on 10 May completes $expectedNames in a plan that starts $startDate',
    async ({ startDate, expectedNames }) => {
      const { server, clock, sendDwell } = await startInBackground(
        createServerWithPlan({ startDate }),
      );
      clock.setTime('2027-05-10T12:00:00');

      await sendDwell(CASTLE);

      expect(listVisitedNames(server)).toEqual(expectedNames);
    },
  );
});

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

describe('the visit queue', () => {
  it('sends an offline visit after a restart, with its own time', async () => {
    const { server, clock, restartHeadless, sendDwell } = await startInBackground();
    server.network.isReachable = false;
    await sendDwell(CASTLE);
    clock.setTime('2027-05-12T09:00:00Z');
    server.network.isReachable = true;

    await restartHeadless();
    await flushPromises();

    expect(server.passport.visits).toMatchObject([{ visitedAt: '2027-05-10T09:00:20.000Z' }]);
  });

  it.each([
    { code: 'IMPOSSIBLE_TRAVEL', expectedCount: 0 },
    { code: 'RATE_LIMITED', expectedCount: 1 },
  ] as const)('holds $expectedCount visits after $code', async ({ code, expectedCount }) => {
    const { server, sendDwell } = await startInBackground();
    server.routes['POST /visits'] = () => Promise.reject(new ApiError(code, code));

    await sendDwell(CASTLE);

    expect(runtime.proximityStore.getState().unsentVisitCount).toBe(expectedCount);
  });
});

describe('tracking during a trip', () => {
  async function startTrip(overrides: Partial<AppAdapters> = {}) {
    const app = await openApp(createServerWithPlan(), overrides);
    runtime.tripStore.getState().startTrip(PLAN_ID, 1);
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

    runtime.tripStore.getState().endTrip();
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

  it.each<{ cause: string; act: () => Promise<void> | void }>([
    { cause: 'sign-out', act: () => runtime.sessionStore.getState().signOut() },
    {
      cause: 'switching alerts off',
      act: () => runtime.sessionStore.getState().changeSettings({ proximityAlerts: false }),
    },
  ])('stops completely after $cause', async ({ act }) => {
    const locationSource = createFakeLocationSource();
    const { registrations } = await startTrip({ locationSource });

    await act();
    await flushPromises();

    expect(locationSource.listWatcherPrecisions()).toEqual([]);
    expect(registrations).toEqual(NO_REGISTRATIONS);
  });

  it('yields no further card after alerts are switched off', async () => {
    const { restartHeadless, sendDwell } = await startTrip();
    runtime.sessionStore.getState().changeSettings({ proximityAlerts: false });
    await restartHeadless();

    await sendDwell(CASTLE);

    expect(runtime.proximityStore.getState().cards).toEqual([]);
  });
});

it('shows the guide of a downloaded plan after an offline start', async () => {
  const { server, restartHeadless, sendDwell } = await openApp();
  await runtime.offlineStore.getState().downloadManager?.startDownload(PLAN_ID);
  await flushPromises();
  server.network.isReachable = false;
  await restartHeadless();

  await sendDwell(CASTLE);

  const [card] = runtime.proximityStore.getState().cards;
  expect(card?.audioGuide?.text).toBe('This is São Jorge Castle. It is very old.');
});

it('unregisters a task that fires with no session', async () => {
  const backgroundLocation = createFakeBackgroundLocation();
  await backgroundLocation.startApproachUpdates();
  startHeadless({ ...createTestAdapters(createServerWithPlan()), backgroundLocation });

  await runGeofenceTask(Enter, CASTLE.id);

  expect(backgroundLocation.registrations).toEqual(NO_REGISTRATIONS);
});
