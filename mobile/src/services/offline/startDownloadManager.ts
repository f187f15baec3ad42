import type { Coordinates, PlacePhoto } from '@wayfinch/common';
import type { SyncState } from '../planSync/startPlanSync';
import type { DownloadDependencies } from './downloadContext';
import { getUserDirectory, type DownloadFiles } from './downloadFiles';
import { getPhotoFileName } from './downloadPhotos';
import { createDownloadRecords, type DownloadsByPlanId } from './downloadRecords';
import { createDownloadUpdater, type DownloadUpdater } from './downloadUpdater';
import { createPlanTasks } from './planTasks';
import { selectTileCache } from './selectTileCache';
import { createStorageQuota, type StorageLimit } from './storageQuota';

export interface DownloadState {
  downloads: DownloadsByPlanId;
  /** The last new download that a storage limit prevented. Nothing of it is stored. */
  refusal: { planId: string; limit: StorageLimit } | null;
}

export const INITIAL_DOWNLOAD_STATE: DownloadState = { downloads: {}, refusal: null };

/** Keeps the plans that are marked offline in files until `dependencies.sessionSignal` aborts. */
export function startDownloadManager(
  dependencies: DownloadDependencies,
  onStateChange: (changes: Partial<DownloadState>) => void,
) {
  const { userId, fileStorage, planSync, getPlans, sessionSignal, logError } = dependencies;
  const updaters = new Map<string, DownloadUpdater>();
  const listFiles = (): DownloadFiles[] => [...updaters.values()].map(({ files }) => files);
  const getUsedBytes = () => listFiles().reduce((total, files) => total + files.getSizeBytes(), 0);
  const context = { ...dependencies, quota: createStorageQuota(fileStorage, getUsedBytes) };
  const records = createDownloadRecords(dependencies, (downloads) => setState({ downloads }));
  const tasks = createPlanTasks(logError);

  sessionSignal.addEventListener('abort', () => {
    tasks.abortTasks();
    updaters.clear();
  });

  function setState(changes: Partial<DownloadState>): void {
    if (!sessionSignal.aborted) onStateChange(changes);
  }

  function createUpdater(planId: string): DownloadUpdater {
    function handleRefusal(limit: StorageLimit): void {
      removeDownload(planId);
      setState({ refusal: { planId, limit } });
    }
    return createDownloadUpdater(context, { planId, records, onRefused: handleRefusal });
  }

  function requestUpdate(planId: string): void {
    const updater = updaters.get(planId);
    if (updater && !sessionSignal.aborted) tasks.replaceTask(planId, updater.runUpdate);
  }

  function removeDownload(planId: string): void {
    const updater = updaters.get(planId);
    if (!updater) return;
    updaters.delete(planId);
    tasks.replaceTask(planId, updater.files.deleteFiles);
    records.removeRecord(planId);
  }

  /** Also resumes a paused download and retries a failed one. */
  async function startDownload(planId: string): Promise<void> {
    await restored;
    if (!updaters.has(planId)) updaters.set(planId, createUpdater(planId));
    setState({ refusal: null });
    records.upsertRecord(planId, { status: 'downloading' });
    requestUpdate(planId);
  }

  function pauseDownload(planId: string): void {
    if (records.getRecord(planId)?.status !== 'downloading') return;
    records.upsertRecord(planId, { status: 'paused' });
    requestUpdate(planId);
  }

  /** Requests the plan, place details, tile source and missing descriptions of each download again. */
  function refreshDownloads(): void {
    for (const [planId, updater] of updaters) {
      updater.markStale();
      planSync.refetchPlan(planId).catch(logError);
      requestUpdate(planId);
    }
  }

  function handlePlansChange(previousPlans: SyncState['plans']): void {
    for (const planId of updaters.keys()) {
      const plan = getPlans()[planId];
      if (plan === null) removeDownload(planId);
      else if (plan !== previousPlans[planId]) requestUpdate(planId);
    }
  }

  async function restoreUpdater(planId: string): Promise<[string, DownloadUpdater]> {
    const updater = createUpdater(planId);
    await updater.files.restoreFiles();
    // The cached copy is the newer one when a storage limit has blocked an update.
    await planSync.loadCachedPlan(planId);
    const storedPlan = updater.files.plan.getValue();
    if (storedPlan) planSync.adoptStoredPlan(storedPlan);
    return [planId, updater];
  }

  async function restoreDownloads(): Promise<void> {
    const downloads = await records.readStoredRecords();
    const planIds = Object.keys(downloads);
    // An iOS backup restores the files of a download without its record.
    if (planIds.length === 0) await fileStorage.deleteDirectory(getUserDirectory(userId));
    const entries = await Promise.all(planIds.map(restoreUpdater));
    if (sessionSignal.aborted) return;
    for (const [planId, updater] of entries) updaters.set(planId, updater);
    records.setDownloads(downloads);
    handlePlansChange({});
    refreshDownloads();
  }

  const restored = restoreDownloads().catch(logError);

  return {
    restored,
    startDownload,
    pauseDownload,
    removeDownload,
    refreshDownloads,
    handlePlansChange,
    waitUntilIdle: tasks.waitUntilIdle,
    retryDownloads: () => [...updaters.keys()].forEach(requestUpdate),
    dismissRefusal: () => setState({ refusal: null }),

    removeAllDownloads: () => {
      [...updaters.keys()].forEach(removeDownload);
      return tasks.waitUntilIdle();
    },

    findPlaceDetail: (placeId: string) =>
      listFiles()
        .flatMap((files) => files.listPlaceDetails())
        .find(({ id }) => id === placeId),

    /** Returns the path in `fileStorage` of the downloaded copy of `photo`. */
    findPhotoPath: (photo: PlacePhoto) => {
      const fileName = getPhotoFileName(photo);
      const files = listFiles().find(({ photos }) => photos.hasFile(fileName));
      return files && `${files.photos.directory}/${fileName}`;
    },

    findTileCache: (points: Coordinates[]) => {
      const caches = listFiles().map(({ tiles }) => tiles);
      return selectTileCache(caches, points);
    },
  };
}

export type DownloadManager = ReturnType<typeof startDownloadManager>;
