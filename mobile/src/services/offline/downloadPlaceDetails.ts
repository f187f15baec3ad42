import type { Plan } from '@wayfinch/common';
import { fetchPlaceDetails } from '../offline.api';
import type { DownloadContext } from './downloadContext';
import type { DownloadFiles } from './downloadFiles';
import type { DownloadJob } from './downloadJob';

/** Only a catalog place has a detail. */
function listCatalogPlaceIds({ stops, accommodation }: Plan): string[] {
  const places = [accommodation, ...stops.map((stop) => stop.place)];
  return [...new Set(places.flatMap((place) => (place?.origin === 'catalog' ? place.id : [])))];
}

export function listMissingPlaceIds(plan: Plan, files: DownloadFiles): string[] {
  const storedIds = new Set(files.listPlaceDetails().map(({ id }) => id));
  return listCatalogPlaceIds(plan).filter((placeId) => !storedIds.has(placeId));
}

export async function downloadPlaceDetails(
  { apiClient }: DownloadContext,
  { plan, files, isStale, signal }: DownloadJob,
): Promise<void> {
  const placeIds = listCatalogPlaceIds(plan);
  if (isStale) return files.places.saveValue(await fetchPlaceDetails(apiClient, placeIds, signal));

  const retainedDetails = files.listPlaceDetails().filter(({ id }) => placeIds.includes(id));
  const newDetails = await fetchPlaceDetails(apiClient, listMissingPlaceIds(plan, files), signal);
  await files.places.saveValue([...retainedDetails, ...newDetails]);
}
