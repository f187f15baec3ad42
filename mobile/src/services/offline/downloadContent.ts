import type { Plan } from '@wayfinch/common';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { fetchPlaceDetails, fetchTile, fetchTileSource } from '../offline.api';
import type { DownloadContext } from './downloadContext';
import type { DownloadFiles } from './downloadFiles';
import { ESTIMATED_TILE_BYTES } from './estimateDownloadBytes';
import { formatTileUrl, listPlanTilePaths } from './planTiles';

/** The tiles requested at once, and the most that an interruption makes the app fetch again. */
export const TILE_BATCH_SIZE = 32;

interface DownloadJob {
  plan: Plan;
  files: DownloadFiles;
  /** True to fetch the tile source and the stored place details again. */
  isStale: boolean;
  signal: AbortSignal;
  /** Receives a value from 0 to 1. Not called when no tile is missing. */
  onProgress: (progress: number) => void;
}

/** Only a catalog place has a detail. */
function listCatalogPlaceIds({ stops, accommodation }: Plan): string[] {
  const places = [accommodation, ...stops.map((stop) => stop.place)];
  return [...new Set(places.flatMap((place) => (place?.origin === 'catalog' ? place.id : [])))];
}

function listMissingPlaceIds(plan: Plan, files: DownloadFiles): string[] {
  const storedIds = new Set(files.places.getValue()?.map(({ id }) => id));
  return listCatalogPlaceIds(plan).filter((placeId) => !storedIds.has(placeId));
}

export function hasAllContent(plan: Plan, files: DownloadFiles): boolean {
  if (listMissingPlaceIds(plan, files).length > 0) return false;
  return !files.tiles.getSource() || listPlanTilePaths(plan).every(files.tiles.isIndexed);
}

async function downloadPlaceDetails(
  { apiClient }: DownloadContext,
  { plan, files, isStale, signal }: DownloadJob,
): Promise<void> {
  const placeIds = listCatalogPlaceIds(plan);
  if (isStale) return files.places.saveValue(await fetchPlaceDetails(apiClient, placeIds, signal));

  const retainedDetails = files.places.getValue()?.filter(({ id }) => placeIds.includes(id)) ?? [];
  const newDetails = await fetchPlaceDetails(apiClient, listMissingPlaceIds(plan, files), signal);
  await files.places.saveValue([...retainedDetails, ...newDetails]);
}

async function downloadTiles(
  { apiClient, httpClient, quota }: DownloadContext,
  { plan, files: { tiles }, isStale, signal, onProgress }: DownloadJob,
): Promise<void> {
  const source = isStale ? await fetchTileSource(apiClient, signal) : tiles.getSource();
  const paths = source ? listPlanTilePaths(plan) : [];
  await tiles.retainTiles(source, paths);
  const missingPaths = paths.filter((path) => !tiles.isIndexed(path));
  if (!source || missingPaths.length === 0) return;

  await quota.assertSpace(missingPaths.length * ESTIMATED_TILE_BYTES);
  let storedCount = paths.length - missingPaths.length;
  for (const batch of splitIntoBatches(missingPaths, TILE_BATCH_SIZE)) {
    onProgress(storedCount / paths.length);
    const requests = batch.map(async (path) => {
      const url = formatTileUrl(source.urlTemplate, path);
      return { path, bytes: await fetchTile(httpClient, url, signal) };
    });
    await tiles.saveTiles(await Promise.all(requests));
    storedCount += batch.length;
  }
}

/** Fetches what `job.files` lacks for `job.plan`, and deletes what the plan no longer needs. */
export async function downloadContent(context: DownloadContext, job: DownloadJob): Promise<void> {
  await downloadPlaceDetails(context, job);
  await downloadTiles(context, job);
}
