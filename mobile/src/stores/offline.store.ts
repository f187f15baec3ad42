import { focusManager } from '@tanstack/react-query';
import type { PlaceDetail } from '@wayfinch/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreRuntime } from '../runtime/createCoreRuntime';
import type { DownloadDependencies } from '../services/offline/downloadContext';
import { getUserDirectory } from '../services/offline/downloadFiles';
import {
  INITIAL_DOWNLOAD_STATE,
  startDownloadManager,
  type DownloadManager,
  type DownloadState,
} from '../services/offline/startDownloadManager';
import type { PlanSync } from '../services/planSync/startPlanSync';
import type { PlanStore } from './plan.store';

export interface OfflineState extends DownloadState {
  /** The operations of the current session. Null until the first session starts. */
  downloadManager: DownloadManager | null;
  /** Sends no request. Resolves to null for a place that no download contains. */
  readPlaceDetail: (placeId: string) => Promise<PlaceDetail | null>;
}

export type OfflineStore = StoreApi<OfflineState>;

export function createOfflineStore(core: CoreRuntime, planStore: PlanStore): OfflineStore {
  const { adapters, i18n, sessionStore, networkStore } = core;
  const { fileStorage, httpClient } = adapters;
  const offlineStore = createStore<OfflineState>((_set, get) => ({
    ...INITIAL_DOWNLOAD_STATE,
    downloadManager: null,
    readPlaceDetail: async (placeId) => {
      const { downloadManager } = get();
      await downloadManager?.restored;
      return downloadManager?.findPlaceDetail(placeId) ?? null;
    },
  }));

  function startSession(planSync: PlanSync): void {
    const dependencies: DownloadDependencies = {
      ...planSync.context,
      planSync,
      fileStorage,
      httpClient,
      getPlans: () => planStore.getState().plans,
      isOnline: () => networkStore.getState().isOnline,
      getLanguage: () => i18n.language,
      hasAiConsent: () => sessionStore.getState().session?.user.hasAiConsent ?? false,
    };
    const downloadManager = startDownloadManager(dependencies, offlineStore.setState);
    offlineStore.setState({ downloadManager });

    const { handlePlansChange, retryDownloads, refreshDownloads } = downloadManager;
    i18n.on('languageChanged', refreshDownloads);
    const unsubscribers = [
      planStore.subscribe((_state, previousState) => handlePlansChange(previousState.plans)),
      networkStore.subscribe(retryDownloads),
      // The system suspends requests while the app is in the background.
      focusManager.subscribe((isFocused) => {
        if (isFocused) retryDownloads();
      }),
    ];

    planSync.context.sessionSignal.addEventListener('abort', () => {
      i18n.off('languageChanged', refreshDownloads);
      for (const unsubscribe of unsubscribers) unsubscribe();
      offlineStore.setState(INITIAL_DOWNLOAD_STATE);
    });
  }

  planStore.subscribe(({ planSync }, previousState) => {
    if (planSync && planSync !== previousState.planSync) startSession(planSync);
  });

  sessionStore.getState().addSignOutHandler(async (userId) => {
    await offlineStore.getState().downloadManager?.waitUntilIdle();
    await fileStorage.deleteDirectory(getUserDirectory(userId));
  });

  return offlineStore;
}
