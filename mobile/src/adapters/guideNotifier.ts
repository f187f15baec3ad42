import type { PermissionState } from './locationSource';

export interface GuideNotification {
  placeId: string;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface GuideNotifier {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<void>;
  /** Replaces the previous notification. */
  displayNotification: (notification: GuideNotification) => Promise<void>;
  cancelNotification: () => Promise<void>;
  /** Called once per process. Also reports the press that started the app. */
  subscribeToPresses: (listener: (placeId: string) => void) => Promise<void>;
}
