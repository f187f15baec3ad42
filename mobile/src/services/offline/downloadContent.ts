import type { Plan } from '@wayfinch/common';
import type { DownloadContext } from './downloadContext';
import { downloadDescriptions } from './downloadDescriptions';
import type { DownloadFiles } from './downloadFiles';
import type { DownloadJob } from './downloadJob';
import { downloadPhotos, listMissingPhotos } from './downloadPhotos';
import { downloadPlaceDetails, listMissingPlaceIds } from './downloadPlaceDetails';
import { downloadTiles } from './downloadTiles';
import { listPlanTilePaths } from './planTiles';

/** The progress of the whole job at which each of these steps starts. Tiles start at 0. */
const PHOTOS_START_PROGRESS = 0.75;
const DESCRIPTIONS_START_PROGRESS = 0.85;

/** Descriptions are not required, because the model may be unable to write them. */
export function hasAllContent(plan: Plan, files: DownloadFiles): boolean {
  if (listMissingPlaceIds(plan, files).length > 0) return false;
  if (listMissingPhotos(files).length > 0) return false;
  return !files.tiles.getSource() || listPlanTilePaths(plan).every(files.tiles.isIndexed);
}

function scaleProgress(job: DownloadJob, start: number, end: number): DownloadJob {
  return { ...job, onProgress: (progress) => job.onProgress(start + progress * (end - start)) };
}

/** Fetches what `job.files` lacks for `job.plan`, and deletes what the plan no longer needs. */
export async function downloadContent(context: DownloadContext, job: DownloadJob): Promise<void> {
  await downloadPlaceDetails(context, job);
  await downloadTiles(context, scaleProgress(job, 0, PHOTOS_START_PROGRESS));
  await downloadPhotos(
    context,
    scaleProgress(job, PHOTOS_START_PROGRESS, DESCRIPTIONS_START_PROGRESS),
  );
  // Runs last, so that a download that a storage limit refuses uses none of the AI quota.
  await downloadDescriptions(context, scaleProgress(job, DESCRIPTIONS_START_PROGRESS, 1));
}
