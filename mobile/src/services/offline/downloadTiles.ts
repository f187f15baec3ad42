import { fetchImage, fetchTileSource } from '../offline.api';
import type { DownloadContext } from './downloadContext';
import { runInBatches, type DownloadJob } from './downloadJob';
import { ESTIMATED_TILE_BYTES } from './estimateDownloadBytes';
import { formatTileUrl, listPlanTilePaths } from './planTiles';

/** The tiles requested at once, and the most that an interruption makes the app fetch again. */
export const TILE_BATCH_SIZE = 32;

export async function downloadTiles(context: DownloadContext, job: DownloadJob): Promise<void> {
  const { apiClient, httpClient, quota } = context;
  const { plan, files, isStale, signal } = job;
  const source = isStale ? await fetchTileSource(apiClient, signal) : files.tiles.getSource();
  const paths = source ? listPlanTilePaths(plan) : [];
  await files.tiles.retainTiles(source, paths);
  const missingItems = paths.filter((path) => !files.tiles.isIndexed(path));
  if (!source || missingItems.length === 0) return;

  await quota.assertSpace(missingItems.length * ESTIMATED_TILE_BYTES);
  const batches = { missingItems, totalCount: paths.length, batchSize: TILE_BATCH_SIZE };
  await runInBatches(job, batches, async (batch) => {
    const requests = batch.map(async (path) => {
      const url = formatTileUrl(source.urlTemplate, path);
      return { path, bytes: await fetchImage(httpClient, url, signal) };
    });
    await files.tiles.saveFiles(await Promise.all(requests));
  });
}
