import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { systemClock } from '@wayfinch/common';
import axios from 'axios';
import { getLocales } from 'expo-localization';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import type { AppAdapters } from '../adapters/appAdapters';
import type { NetworkMonitor } from '../adapters/networkMonitor';
import { colors } from '../config/theme';

function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any answer from the API proves the connection, whatever its status.
    reachabilityTest: (response) => Promise.resolve(!response.redirected),
    useNativeReachability: false,
  });
  // A check that the system suspended fails, and iOS reports no network change to a suspended app.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    // Both fields are null while unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}

/** The adapters whose libraries run on every platform that Expo supports. */
export function createPortableAdapters(apiUrl: string) {
  return {
    apiUrl,
    httpClient: axios.create({ baseURL: apiUrl }),
    socket: io(apiUrl, { autoConnect: false, transports: ['websocket'] }),
    networkMonitor: createNetworkMonitor(apiUrl),
    clock: systemClock,
    deviceLanguageTags: getLocales().map((locale) => locale.languageTag),
    storage: AsyncStorage,
    openInAppBrowser: async (url) => {
      await openBrowserAsync(url, { toolbarColor: colors.background, controlsColor: colors.link });
    },
    logError: (error) => console.warn(String(error)),
  } satisfies Partial<AppAdapters>;
}
