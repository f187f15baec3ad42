import type { Plan } from '@wayfinch/common';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import type { DownloadFiles } from './downloadFiles';

/** One update of the files of a download. */
export interface DownloadJob {
  plan: Plan;
  files: DownloadFiles;
  /** True to fetch the tile source and the stored place details again. */
  isStale: boolean;
  /** The places whose description needs no further request. Shared with later jobs. */
  requestedPlaceIds: Set<string>;
  signal: AbortSignal;
  /** Receives a value from 0 to 1. Not called when nothing is missing. */
  onProgress: (progress: number) => void;
}

interface Batches<Item> {
  missingItems: Item[];
  /** Includes the stored items, so that a resumed job continues at its earlier progress. */
  totalCount: number;
  batchSize: number;
}

export async function runInBatches<Item>(
  { onProgress }: DownloadJob,
  { missingItems, totalCount, batchSize }: Batches<Item>,
  runBatch: (items: Item[]) => Promise<void>,
): Promise<void> {
  let storedCount = totalCount - missingItems.length;
  for (const batch of splitIntoBatches(missingItems, batchSize)) {
    onProgress(storedCount / totalCount);
    await runBatch(batch);
    storedCount += batch.length;
  }
}
