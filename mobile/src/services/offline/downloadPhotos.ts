import type { PlacePhoto } from '@wayfinch/common';
import { fetchImage } from '../offline.api';
import type { DownloadContext } from './downloadContext';
import type { DownloadFiles } from './downloadFiles';
import { runInBatches, type DownloadJob } from './downloadJob';

/** One photo is as large as many tiles, and a place can have twelve. */
export const MAX_DOWNLOADED_PHOTOS_PER_PLACE = 3;
const PHOTO_BATCH_SIZE = 4;

export function getPhotoFileName({ imageId }: PlacePhoto): string {
  return `${imageId}.jpg`;
}

function listRequiredPhotos(files: DownloadFiles): PlacePhoto[] {
  return files
    .listPlaceDetails()
    .flatMap(({ photos }) => photos.slice(0, MAX_DOWNLOADED_PHOTOS_PER_PLACE));
}

export function listMissingPhotos(files: DownloadFiles): PlacePhoto[] {
  return listRequiredPhotos(files).filter(
    (photo) => !files.photos.isIndexed(getPhotoFileName(photo)),
  );
}

/** Follows the stored place details, so it also deletes a photo that moderation has hidden. */
export async function downloadPhotos(
  { httpClient }: DownloadContext,
  job: DownloadJob,
): Promise<void> {
  const { files, signal } = job;
  const photos = listRequiredPhotos(files);
  await files.photos.retainFiles(photos.map(getPhotoFileName));

  const missingItems = listMissingPhotos(files);
  const batches = { missingItems, totalCount: photos.length, batchSize: PHOTO_BATCH_SIZE };
  await runInBatches(job, batches, async (batch) => {
    const requests = batch.map(async (photo) => ({
      path: getPhotoFileName(photo),
      bytes: await fetchImage(httpClient, photo.url, signal),
    }));
    await files.photos.saveFiles(await Promise.all(requests));
  });
}
