import type { Plan } from '@wayfinch/common';
import { downloadContent, hasAllContent } from './downloadContent';
import type { DownloadContext } from './downloadContext';
import { createDownloadFiles } from './downloadFiles';
import type { DownloadRecords, PlanDownload } from './downloadRecords';
import { StorageLimitError, type StorageLimit } from './storageQuota';

interface UpdaterOptions {
  planId: string;
  records: DownloadRecords;
  /** Called when a download that has never completed reaches a storage limit. */
  onRefused: (limit: StorageLimit) => void;
}

/** Brings the files of one download up to date with its plan, and records the outcome. */
export function createDownloadUpdater(
  context: DownloadContext,
  { planId, records, onRefused }: UpdaterOptions,
) {
  const { planSync, getPlans, isOnline, logError } = context;
  const files = createDownloadFiles(context, planId);
  const getRecord = () => records.getRecord(planId);
  let requestedPlaceIds = new Set<string>();
  let isStale = true;

  function updateRecord(signal: AbortSignal, changes: Partial<PlanDownload>): void {
    if (signal.aborted) return;
    records.upsertRecord(planId, {
      ...changes,
      hasTiles: files.tiles.getSource() !== null,
      missingGuideCount: files.listPlaceDetails().filter(({ description }) => !description).length,
      sizeBytes: files.getSizeBytes(),
    });
  }

  /** A download that lacks nothing stays complete when it cannot be refreshed. */
  function recordInterruption(signal: AbortSignal): void {
    const plan = getPlans()[planId];
    const isComplete = plan && getRecord()?.isAvailable && hasAllContent(plan, files);
    updateRecord(signal, { status: isComplete ? 'complete' : 'interrupted' });
  }

  function recordFailure(signal: AbortSignal, error: unknown): void {
    logError(error);
    if (!(error instanceof StorageLimitError)) recordInterruption(signal);
    else if (getRecord()?.isAvailable) updateRecord(signal, { status: error.limit });
    else onRefused(error.limit);
  }

  async function updateFiles(signal: AbortSignal, plan: Plan): Promise<void> {
    // A plan whose creation is still queued has no server copy. The queue restores it.
    const serverPlan = planSync.getServerPlan(planId);
    if (serverPlan) await files.plan.saveValue(serverPlan);
    if (getRecord()?.status === 'paused') return updateRecord(signal, {});
    if (!isOnline()) return recordInterruption(signal);

    const onProgress = (progress: number) =>
      updateRecord(signal, { status: 'downloading', progress });
    await downloadContent(context, { plan, files, isStale, requestedPlaceIds, signal, onProgress });
    if (!signal.aborted) isStale = false;
    updateRecord(signal, { status: 'complete', isAvailable: true, progress: 1 });
  }

  async function runUpdate(signal: AbortSignal): Promise<void> {
    try {
      const plan = await planSync.loadPlan(planId);
      if (plan && !signal.aborted) await updateFiles(signal, plan);
    } catch (error) {
      if (!signal.aborted) recordFailure(signal, error);
    }
  }

  function markStale(): void {
    isStale = true;
    requestedPlaceIds = new Set();
  }

  return { files, runUpdate, markStale };
}

export type DownloadUpdater = ReturnType<typeof createDownloadUpdater>;
