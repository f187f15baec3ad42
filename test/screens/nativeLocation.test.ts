import { nativeBackgroundLocation } from '@wayfinch/mobile/src/native/nativeBackgroundLocation';
import { nativeLocationSource } from '@wayfinch/mobile/src/native/nativeLocationSource';
import { APPROACH_TASK_NAME, GEOFENCE_TASK_NAME } from '@wayfinch/mobile/src/tasks/taskNames';
import * as Location from 'expo-location';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';

jest.mock('expo-task-manager', () => ({
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

describe('nativeLocationSource', () => {
  const GRANT = {
    status: Location.PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: 'never',
  } as const;

  it.each([
    { ios: { scope: 'always', accuracy: 'reduced' } },
    { android: { accuracy: 'coarse' } },
  ] as const)('reads %j as an approximate grant', async (details) => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ ...GRANT, ...details });
    jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(GRANT);

    const permissions = await nativeLocationSource.getPermissions();

    expect(permissions).toMatchObject({ foreground: 'granted', isPrecise: false });
  });

  it.each([null, -1])('treats accuracy %s as inaccurate', async (accuracy) => {
    const motion = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
    const coords = { ...motion, latitude: 1, longitude: 2, accuracy };
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords, timestamp: 0 });

    expect((await nativeLocationSource.getCurrentReading()).accuracyM).toBeGreaterThan(50);
  });
});

describe('nativeBackgroundLocation', () => {
  it('registers geofences as regions', async () => {
    await nativeBackgroundLocation.setGeofences([{ id: 'castle', lat: 1, lng: 2, radiusM: 120 }]);

    expect(Location.startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME, [
      { identifier: 'castle', latitude: 1, longitude: 2, radius: 120 },
    ]);
  });

  it.each([
    { isRegistered: true, expectedCalls: [[GEOFENCE_TASK_NAME]] },
    { isRegistered: false, expectedCalls: [] },
  ])(
    'unregisters for an empty list only a registered task: $isRegistered',
    async ({ isRegistered, expectedCalls }) => {
      jest.mocked(isTaskRegisteredAsync).mockResolvedValue(isRegistered);

      await nativeBackgroundLocation.setGeofences([]);

      expect(jest.mocked(unregisterTaskAsync).mock.calls).toEqual(expectedCalls);
    },
  );

  it('requests approach updates at a standstill, with no foreground service', async () => {
    await nativeBackgroundLocation.startApproachUpdates();

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(APPROACH_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      timeInterval: 5000,
      pausesUpdatesAutomatically: false,
    });
  });

  it('runs trip updates in a foreground service', async () => {
    await nativeBackgroundLocation.startTripUpdates({ title: 'Lisbon', body: 'Running' });

    expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
      foregroundService: { notificationTitle: 'Lisbon', notificationBody: 'Running' },
    });
  });
});
