import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { ApiError } from '@wayfinch/common';
import { AppState } from 'react-native';
import type { AppAdapters } from '../adapters/appAdapters';
import { createI18n, selectLanguage } from '../config/i18n';
import { createApiClient, type ApiClient, type TokenRejection } from '../services/apiClient';
import { manageSocketConnection } from '../services/socketConnection';
import { createLocationStore } from '../stores/location.store';
import { createNetworkStore } from '../stores/network.store';
import { createSessionStore, subscribeToSession } from '../stores/session.store';
import { createToastStore } from '../stores/toast.store';

const QUERY_STALE_TIME_MS = 60_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: QUERY_STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !(error instanceof ApiError),
        // The default mode pauses while offline, which would leave a screen on its skeleton.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Creates the services and stores that every feature uses. */
export function createCoreRuntime(adapters: AppAdapters) {
  const deviceLanguage = selectLanguage(adapters.deviceLanguageTags);
  const i18n = createI18n(deviceLanguage);
  const apiClient: ApiClient = createApiClient(adapters.httpClient, {
    getToken: () => sessionStore.getState().session?.token,
    getLanguage: () => i18n.language,
    onTokenRejected: endRejectedSession,
  });
  const sessionStore = createSessionStore(adapters, apiClient);
  const networkStore = createNetworkStore(adapters.networkMonitor);
  const locationStore = createLocationStore(adapters);
  const toastStore = createToastStore();
  const queryClient = createQueryClient();
  const setSocketToken = manageSocketConnection(adapters.socket, endRejectedSession);

  function endRejectedSession(rejection: TokenRejection): void {
    const { expireSession, clearUserData } = sessionStore.getState();
    if (rejection === 'UNAUTHENTICATED') return expireSession();
    clearUserData().catch(adapters.logError);
    toastStore.getState().showToast({ message: i18n.t('errors:ACCOUNT_DELETED') });
  }

  const { syncUser } = sessionStore.getState();
  const refreshPermissions = () =>
    void locationStore.getState().refreshPermissions().catch(adapters.logError);

  sessionStore.subscribe(({ session }) => {
    const language = session?.user.language ?? deviceLanguage;
    if (language === i18n.language) return;
    void i18n.changeLanguage(language).then(() => queryClient.invalidateQueries());
  });

  subscribeToSession(sessionStore, (session) => {
    queryClient.clear();
    // The text and the actions of a toast refer to the data of the previous session.
    toastStore.getState().dismissToast();
    setSocketToken(session?.token);
    void syncUser();
  });

  networkStore.subscribe(({ isOnline }) => {
    onlineManager.setOnline(isOnline);
    if (isOnline) void syncUser();
  });

  AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    refreshPermissions();
    void syncUser();
  });
  refreshPermissions();

  return {
    adapters,
    i18n,
    apiClient,
    queryClient,
    sessionStore,
    networkStore,
    locationStore,
    toastStore,
  };
}

export type CoreRuntime = ReturnType<typeof createCoreRuntime>;
