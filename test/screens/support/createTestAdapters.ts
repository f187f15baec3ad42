import type { AppAdapters, AppSocket } from '@wayfinch/mobile/src/adapters/appAdapters';
import { io } from 'socket.io-client';
import type { InMemoryServer } from '../../inMemoryServer/createInMemoryServer.ts';
import { createFakeClock } from '../../support/fakeClock.ts';
import { createMemoryFileStorage } from '../../support/memoryFileStorage.ts';
import { createMemoryStorage, createMemoryTokenStorage } from '../../support/memoryStorage.ts';
import { createFakeBackgroundLocation, createFakeGuideNotifier } from './fakeBackgroundAdapters';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeLocationSource } from './fakeLocationSource';
import { FakeMapView } from './FakeMapView';
import { createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer';

const API_URL = 'http://localhost';

/** Never connects. A test delivers an event by calling `socket.listeners(eventName)`. */
function createDisconnectedSocket(): AppSocket {
  const socket: AppSocket = io(API_URL, { autoConnect: false, forceNew: true });
  socket.connect = () => socket;
  return socket;
}

export function createTestAdapters(server: InMemoryServer): AppAdapters {
  return {
    apiUrl: API_URL,
    httpClient: server.httpClient,
    socket: createDisconnectedSocket(),
    networkMonitor: {
      subscribe: (listener) => {
        listener(server.network.isReachable);
        return () => undefined;
      },
    },
    clock: createFakeClock(),
    deviceLanguageTags: ['en-GB'],
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    fileStorage: createMemoryFileStorage(),
    fileSharing: {
      shareJsonFile: jest.fn(() => Promise.resolve()),
      deleteSharedFiles: jest.fn(() => Promise.resolve()),
    },
    locationSource: createFakeLocationSource(),
    backgroundLocation: createFakeBackgroundLocation(),
    guideNotifier: createFakeGuideNotifier(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    externalApps: {
      shareText: jest.fn(() => Promise.resolve()),
      openDirections: jest.fn(() => Promise.resolve()),
    },
    imagePicker: createFakeImagePicker(),
    shareReceiver: { takeSharedContent: () => Promise.resolve(null) },
    openSystemSettings: jest.fn(() => Promise.resolve()),
    openInAppBrowser: jest.fn(() => Promise.resolve()),
    logError: jest.fn(),
  };
}
