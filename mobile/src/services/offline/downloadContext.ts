import type { AxiosInstance } from 'axios';
import type { FileStorage } from '../../adapters/fileStorage';
import type { PlanSync, SyncState } from '../planSync/startPlanSync';
import type { SyncContext } from '../planSync/syncContext';
import type { StorageQuota } from './storageQuota';

export interface DownloadDependencies extends SyncContext {
  fileStorage: FileStorage;
  httpClient: AxiosInstance;
  planSync: PlanSync;
  /** With queued edits applied. */
  getPlans: () => SyncState['plans'];
  isOnline: () => boolean;
  getLanguage: () => string;
  hasAiConsent: () => boolean;
}

/** What the download modules of one session share. They also run in Node, without React Native. */
export interface DownloadContext extends DownloadDependencies {
  quota: StorageQuota;
}
