import { ApiError, type PlaceDetail } from '@wayfinch/common';
import { generatePlaceDescription } from '../place.api';
import type { DownloadContext } from './downloadContext';
import { runInBatches, type DownloadJob } from './downloadJob';

const DESCRIPTION_BATCH_SIZE = 4;

/** Places with no description come first, because the daily quota may not cover the translations. */
function listDetailsToDescribe(details: PlaceDetail[], language: string): PlaceDetail[] {
  return [
    ...details.filter(({ description }) => !description),
    ...details.filter((detail) => detail.description && detail.descriptionLang !== language),
  ];
}

/**
 * Has the model write or translate the descriptions that are missing in the app's language. An API
 * error, such as a used-up quota, ends this step without failing the download.
 */
export async function downloadDescriptions(
  { apiClient, getLanguage, hasAiConsent, logError }: DownloadContext,
  job: DownloadJob,
): Promise<void> {
  if (!hasAiConsent()) return;

  const { files, requestedPlaceIds, signal } = job;
  const details = files.listPlaceDetails();
  const missingItems = listDetailsToDescribe(details, getLanguage())
    .map(({ id }) => id)
    .filter((placeId) => !requestedPlaceIds.has(placeId));

  async function saveDescriptions(placeIds: string[]): Promise<void> {
    const results = await Promise.allSettled(
      placeIds.map((placeId) => generatePlaceDescription(apiClient, placeId, signal)),
    );
    const newDetails = results.flatMap((result) => ('value' in result ? result.value : []));
    const selectDetail = (detail: PlaceDetail) =>
      newDetails.find(({ id }) => id === detail.id) ?? detail;
    await files.places.saveValue(files.listPlaceDetails().map(selectDetail));
    for (const { id } of newDetails) requestedPlaceIds.add(id);

    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  try {
    const batches = { missingItems, totalCount: details.length, batchSize: DESCRIPTION_BATCH_SIZE };
    await runInBatches(job, batches, saveDescriptions);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    logError(error);
    for (const placeId of missingItems) requestedPlaceIds.add(placeId);
  }
}
