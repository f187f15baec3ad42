import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { DownloadManager } from '../services/offline/startDownloadManager';
import type { OfflineState } from '../stores/offline.store';

export function useOfflineStore<Selection>(
  selector: (state: OfflineState) => Selection,
): Selection {
  return useStore(useRuntime().offlineStore, selector);
}

/** For signed-in screens only. */
export function useDownloadManager(): DownloadManager {
  const downloadManager = useOfflineStore((state) => state.downloadManager);
  if (!downloadManager) throw new Error('useDownloadManager requires a session');
  return downloadManager;
}
