import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNativeGuideNotifier } from '@wayfinch/mobile/src/native/createNativeGuideNotifier';
import { AppState, Platform } from 'react-native';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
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
