import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNativeGuideNotifier } from '@wayfinch/mobile/src/native/createNativeGuideNotifier';
import { nativeBackgroundLocation } from '@wayfinch/mobile/src/native/nativeBackgroundLocation';
import { nativeLocationSource } from '@wayfinch/mobile/src/native/nativeLocationSource';
import { nativeSpeechSynthesizer } from '@wayfinch/mobile/src/native/nativeSpeechSynthesizer';
import { APPROACH_TASK_NAME, GEOFENCE_TASK_NAME } from '@wayfinch/mobile/src/tasks/taskNames';
import * as Location from 'expo-location';
import { speak } from 'expo-speech';
import { isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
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

afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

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

describe('createNativeGuideNotifier', () => {
  const GUIDE = { placeId: 'castle', title: 'Fish & <b>Chips', body: 'Old', channelName: 'Guides' };
  const notification = { data: { placeId: 'castle' } };

  it('displays a pressable notification in its channel', async () => {
    await createNativeGuideNotifier().displayNotification(GUIDE);

    expect(jest.mocked(notifee).displayNotification.mock.lastCall?.[0].android).toMatchObject({
      channelId: jest.mocked(notifee).createChannel.mock.lastCall?.[0].id,
      pressAction: { id: 'default' },
    });
  });

  it.each([
    ['ios', 'Fish & <b>Chips'],
    ['android', 'Fish &amp; &lt;b>Chips'],
  ] as const)('keeps a title as text on %s', async (platform, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createNativeGuideNotifier().displayNotification(GUIDE);

    expect(jest.mocked(notifee).displayNotification.mock.lastCall?.[0].title).toBe(expectedTitle);
  });

  it.each([
    ['ios', '18', 'blocked'],
    ['android', 32, 'blocked'],
    ['android', 33, 'denied'],
  ] as const)(
    'reads DENIED before a prompt on %s %s as %s',
    async (platform, version, expectedState) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      const settings = await notifee.getNotificationSettings();
      jest.mocked(notifee).getNotificationSettings.mockResolvedValueOnce({
        ...settings,
        authorizationStatus: AuthorizationStatus.DENIED,
      });

      expect(await createNativeGuideNotifier().getPermission()).toBe(expectedState);
    },
  );

  it('does not read the initial notification on iOS, where it is also an event', async () => {
    await createNativeGuideNotifier().subscribeToPresses(jest.fn());

    expect(jest.mocked(notifee).getInitialNotification.mock.calls).toHaveLength(0);
  });

  it('discards the last press when Android moves the app to the background', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await createNativeGuideNotifier().subscribeToPresses(jest.fn());
    jest.mocked(notifee).getInitialNotification.mockClear();

    jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('background');

    expect(jest.mocked(notifee).getInitialNotification.mock.calls).toHaveLength(1);
  });

  it('reports the press that started the app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const listener = jest.fn();
    jest.mocked(notifee).getInitialNotification.mockResolvedValueOnce({
      notification,
      pressAction: { id: 'default' },
    });

    await createNativeGuideNotifier().subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([['castle']]);
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports only presses from %s',
    async (methodName) => {
      const listener = jest.fn();
      await createNativeGuideNotifier().subscribeToPresses(listener);
      const emitEvent = jest.mocked(notifee)[methodName].mock.lastCall?.[0];

      await emitEvent?.({ type: EventType.DISMISSED, detail: { notification } });
      await emitEvent?.({ type: EventType.PRESS, detail: { notification } });

      expect(listener.mock.calls).toEqual([['castle']]);
    },
  );
});

describe('nativeSpeechSynthesizer', () => {
  const UTTERANCE = { text: 'Look up.', language: 'en', onWordStart: jest.fn() } as const;

  it('rejects an utterance that has not started after 10 s', async () => {
    const result = nativeSpeechSynthesizer.speakUtterance(UTTERANCE);

    jest.advanceTimersByTime(10_000);

    await expect(result).rejects.toThrow('Speech did not start');
  });

  it('lets a started utterance run for longer than 10 s', async () => {
    const result = nativeSpeechSynthesizer.speakUtterance(UTTERANCE);
    const options = jest.mocked(speak).mock.lastCall?.[1];

    options?.onStart?.();
    jest.advanceTimersByTime(20_000);
    options?.onDone?.();

    await expect(result).resolves.toBe('finished');
  });
});
