import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { GuideNotification, GuideNotifier } from '../adapters/guideNotifier';
import { colors } from '../config/theme';

const ANDROID_13_API_LEVEL = 33;
const CHANNEL_ID = 'guides';
const NOTIFICATION_ID = 'guide';
/** The drawable that the config plugin of expo-location generates. */
const SMALL_ICON_NAME = 'location_foreground_service_icon';

/** On Android, notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function displayNotification(notification: GuideNotification): Promise<void> {
  const body = escapeText(notification.body);
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: notification.channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeText(notification.title),
    body,
    data: { placeId: notification.placeId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      color: colors.primary,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  });
}

async function subscribeToPresses(listener: (placeId: string) => void): Promise<void> {
  function reportPress(notification: Notification | undefined): void {
    const placeId = notification?.data?.placeId;
    if (typeof placeId === 'string') listener(placeId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
  // On iOS, the press that started the app also arrives as an event.
  if (Platform.OS !== 'android') return;

  // Android keeps the last press until it is read, so a reloaded app would open it a second time.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') void notifee.getInitialNotification();
  });
  reportPress((await notifee.getInitialNotification())?.notification);
}

/** Before Android 13, only the system settings can turn notifications on. */
function hasAndroidPrompt(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL;
}

export function createNativeGuideNotifier(): GuideNotifier {
  let hasRequestedPermission = false;

  return {
    getPermission: async () => {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
      if (authorizationStatus === AuthorizationStatus.DENIED) {
        // Android also reports DENIED before the first prompt.
        return hasAndroidPrompt() && !hasRequestedPermission ? 'denied' : 'blocked';
      }
      return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'blocked' : 'granted';
    },
    requestPermission: async () => {
      await notifee.requestPermission();
      hasRequestedPermission = true;
    },
    displayNotification,
    cancelNotification: () => notifee.cancelDisplayedNotification(NOTIFICATION_ID),
    subscribeToPresses,
  };
}
