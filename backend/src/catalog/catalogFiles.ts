import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { v5 as uuidV5 } from 'uuid';
import { resolveBackendPath } from '../resolveBackendPath.ts';
import { destinationFileSchema, type DestinationFile } from './destinationFile.schema.ts';

const CATALOG_DIRECTORY = resolveBackendPath('data/destinations');
const PLACE_ID_NAMESPACE = '6f1d0c52-8a43-4b7e-9d15-3c2e7a90b4f8';

export interface CatalogFile {
  destination: DestinationFile;
  fileHash: string;
}

/** A catalog place has the same id in every database. */
export function getCatalogPlaceId(destinationSlug: string, placeSlug: string): string {
  return uuidV5(`${destinationSlug}/${placeSlug}`, PLACE_ID_NAMESPACE);
}

/** Validates and returns the files, except those with a hash in `excludedFileHashes`. */
export async function readCatalogFiles(excludedFileHashes: string[] = []): Promise<CatalogFile[]> {
  const fileNames = (await readdir(CATALOG_DIRECTORY)).filter((name) => name.endsWith('.json'));
  const texts = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(CATALOG_DIRECTORY, fileName), 'utf8')),
  );
  return texts
    .map((text) => ({ text, fileHash: hash('sha256', text) }))
    .filter(({ fileHash }) => !excludedFileHashes.includes(fileHash))
    .map(({ text, fileHash }) => ({
      destination: destinationFileSchema.parse(JSON.parse(text)),
      fileHash,
    }));
}
