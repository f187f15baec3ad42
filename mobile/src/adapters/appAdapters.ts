import type {
  BillingService,
  ClientEvents,
  Clock,
  PushReceiver,
  ServerEvents,
} from '@wayfinch/common';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Socket } from 'socket.io-client';
import type { BackgroundLocation } from './backgroundLocation';
import type { DateTimePickerProps } from './dateTimePicker';
import type { ExternalApps } from './externalApps';
import type { FileSharing } from './fileSharing';
import type { FileStorage } from './fileStorage';
import type { GuideNotifier } from './guideNotifier';
import type { ImagePicker } from './imagePicker';
import type { LocationSource } from './locationSource';
import type { MapViewProps } from './mapView';
import type { NetworkMonitor } from './networkMonitor';
import type { ShareReceiver } from './shareReceiver';
import type { SpeechSynthesizer } from './speechSynthesizer';
import type { KeyValueStorage, TokenStorage } from './storage';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

/** Everything that touches the outside. An entry point creates these. */
export interface AppAdapters {
  apiUrl: string;
  httpClient: AxiosInstance;
  socket: AppSocket;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  /** The language tags of the device, most preferred first. */
  deviceLanguageTags: string[];
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  fileSharing: FileSharing;
  locationSource: LocationSource;
  backgroundLocation: BackgroundLocation;
  guideNotifier: GuideNotifier;
  speechSynthesizer: SpeechSynthesizer;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  externalApps: ExternalApps;
  imagePicker: ImagePicker;
  shareReceiver: ShareReceiver;
  /** Without one, the device receives no push messages. */
  pushService?: PushReceiver;
  /** The production entry passes none, because the app has no paid tier. */
  billingService?: BillingService;
  openSystemSettings: () => Promise<void>;
  openInAppBrowser: (url: string) => Promise<void>;
  /** Receives failures of background work that no screen shows. */
  logError: (error: unknown) => void;
}
