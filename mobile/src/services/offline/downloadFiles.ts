import { placeDetailSchema, planSchema } from '@wayfinch/common';
import { z } from 'zod';
import type { DownloadContext } from './downloadContext';
import { createFileCache, fileIndexSchema } from './fileCache';
import { createJsonFile } from './jsonFile';
import { createTileCache } from './tileCache';

/** Part of every path. A release that changes a stored shape migrates to the next version. */
const FILE_FORMAT_VERSION = 1;

export function getUserDirectory(userId: string): string {
  return `downloads/v${FILE_FORMAT_VERSION}/${userId}`;
}

/** The files of one downloaded plan. */
export function createDownloadFiles(context: DownloadContext, planId: string) {
  const directory = `${getUserDirectory(context.userId)}/${planId}`;
  const plan = createJsonFile(context, `${directory}/plan.json`, planSchema);
  const places = createJsonFile(context, `${directory}/places.json`, z.array(placeDetailSchema));
  const tiles = createTileCache(context, `${directory}/tiles`);
  const photos = createFileCache(context, `${directory}/photos`, fileIndexSchema, {
    sizeBytesByPath: {},
  });

  /** An unreadable file counts as missing, so the next update downloads it again. */
  async function restoreFiles(): Promise<void> {
    const reads = [
      plan.restoreValue(),
      places.restoreValue(),
      tiles.restoreIndex(),
      photos.restoreIndex(),
    ];
    await Promise.all(reads.map((read) => read.catch(context.logError)));
  }

  return {
    plan,
    places,
    tiles,
    photos,
    restoreFiles,
    listPlaceDetails: () => places.getValue() ?? [],
    deleteFiles: () => context.fileStorage.deleteDirectory(directory),
    getSizeBytes: () =>
      [plan, places, tiles, photos].reduce((total, part) => total + part.getSizeBytes(), 0),
  };
}

export type DownloadFiles = ReturnType<typeof createDownloadFiles>;
