import { ApiError, type Coordinates } from '@wayfinch/common';
import type { AppAdapters } from '@wayfinch/mobile/src/adapters/appAdapters';
import { createAppRuntime, type AppRuntime } from '@wayfinch/mobile/src/runtime/createAppRuntime';
import { NetworkError } from '@wayfinch/mobile/src/services/apiClient';
import { registerBackgroundTasks } from '@wayfinch/mobile/src/tasks/registerBackgroundTasks';
import { APPROACH_TASK_NAME, GEOFENCE_TASK_NAME } from '@wayfinch/mobile/src/tasks/taskNames';
import type { GeofencingEventType } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { IN_MEMORY_SIGN_IN_CODE } from '../../inMemoryServer/user.routes.ts';
import { createFakeClock } from '../../support/fakeClock.ts';
import { createTestAdapters } from './createTestAdapters';
import { createFakeBackgroundLocation } from './fakeBackgroundAdapters';
import { createServerWithPlan } from './planFixtures';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

let runtime: AppRuntime;

/** Returns the runtime of the simulated process, which a restart replaces. */
export function getRuntime(): AppRuntime {
  return runtime;
}

/** Every fake settles in microtasks, which all run before the next macrotask. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

async function stopRuntime(): Promise<void> {
  runtime.sessionStore.setState({ session: null });
  await flushPromises();
}

export function startHeadless(adapters: AppAdapters): void {
  AppState.currentState = 'background';
  runtime = createAppRuntime(adapters);
  registerBackgroundTasks(runtime);
}

async function runTask(taskName: string, data: object): Promise<void> {
  const executeTask = new Map(jest.mocked(defineTask).mock.calls).get(taskName);
  if (!executeTask) throw new Error(`Task ${taskName} is not defined`);
  await executeTask({ data, error: null, executionInfo: { taskName, eventId: '1' } });
}

export function runGeofenceTask(eventType: GeofencingEventType, identifier: string): Promise<void> {
  return runTask(GEOFENCE_TASK_NAME, { eventType, region: { identifier } });
}

/** Signs in with the app open in central Lisbon. Mounts no component. */
export async function openApp(
  server = createServerWithPlan(),
  overrides: Partial<AppAdapters> = {},
) {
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

export async function startInBackground(...options: Parameters<typeof openApp>) {
  const app = await openApp(...options);
  await app.restartHeadless();
  return app;
}

export async function tearDownRuntime(): Promise<void> {
  await stopRuntime();
  // A task logs its failure, which would let a test of an absent effect pass.
  const errors = jest.mocked(runtime.adapters.logError).mock.calls.flat();
  const isRequestError = (error: unknown) =>
    error instanceof ApiError || error instanceof NetworkError;
  expect(errors.filter((error) => !isRequestError(error))).toEqual([]);
}
