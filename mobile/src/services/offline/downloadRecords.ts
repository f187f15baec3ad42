import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import type { DownloadDependencies } from './downloadContext';

const DOWNLOADS_KEY = 'planDownloads';

const planDownloadSchema = z.object({
  status: z.enum(['downloading', 'paused', 'interrupted', 'capExceeded', 'diskFull', 'complete']),
  /** True from the first completion on, also while a later update is unfinished. */
  isAvailable: z.boolean(),
  hasTiles: z.boolean(),
  /** The stored places with no description. A record of version 1.0.0 lacks the field. */
  missingGuideCount: z.int().default(0),
  /** From 0 to 1. */
  progress: z.number(),
  sizeBytes: z.int(),
});
export type PlanDownload = z.infer<typeof planDownloadSchema>;
export type DownloadsByPlanId = Record<string, PlanDownload>;

const NEW_DOWNLOAD: PlanDownload = {
  status: 'downloading',
  isAvailable: false,
  hasTiles: false,
  missingGuideCount: 0,
  progress: 0,
  sizeBytes: 0,
};

/** The plans that are marked offline on this device, kept in one storage row. */
export function createDownloadRecords(
  { userStorage, logError }: DownloadDependencies,
  onChange: (downloads: DownloadsByPlanId) => void,
) {
  let downloads: DownloadsByPlanId = {};

  function setDownloads(nextDownloads: DownloadsByPlanId): void {
    const previousDownloads = downloads;
    downloads = replaceEqualDeep(previousDownloads, nextDownloads);
    if (downloads === previousDownloads) return;
    userStorage.write(DOWNLOADS_KEY, downloads).catch(logError);
    onChange(downloads);
  }

  async function readStoredRecords(): Promise<DownloadsByPlanId> {
    return (await userStorage.read(DOWNLOADS_KEY, z.record(z.string(), planDownloadSchema))) ?? {};
  }

  function upsertRecord(planId: string, changes: Partial<PlanDownload>): void {
    setDownloads({ ...downloads, [planId]: { ...NEW_DOWNLOAD, ...downloads[planId], ...changes } });
  }

  function removeRecord(planId: string): void {
    const { [planId]: removedDownload, ...otherDownloads } = downloads;
    setDownloads(otherDownloads);
  }

  return {
    readStoredRecords,
    setDownloads,
    upsertRecord,
    removeRecord,
    getRecord: (planId: string) => downloads[planId],
  };
}

export type DownloadRecords = ReturnType<typeof createDownloadRecords>;
