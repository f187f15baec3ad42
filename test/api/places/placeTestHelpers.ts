import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importPlaces } from '@wayfinch/backend/src/catalog/import/importPlaces.ts';
import { formatImportReport } from '@wayfinch/backend/src/catalog/import/importReport.ts';
import { insertPrivatePlaces } from '@wayfinch/backend/src/models/place.model.ts';
import { createPrivatePlace, type Place } from '@wayfinch/common';
import type { TestApi } from '../../support/createTestServer.ts';

export const LISBON = { lat: 38.7138, lng: -9.1394, radiusM: 12_000 };
export const PRIVATE_ORIGINS = ['approximate', 'custom'] as const;

/** Runs `action` on a temporary directory that holds `contentByFileName`. */
export async function runWithFiles<Result>(
  contentByFileName: Record<string, string | Buffer>,
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'wayfinch-test-'));
  try {
    for (const [fileName, content] of Object.entries(contentByFileName)) {
      await writeFile(path.join(directory, fileName), content);
    }
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns the summary that the command prints. */
export function importPlaceFile(
  { dependencies }: TestApi,
  content: string | Buffer,
  fileName = 'places.csv',
): Promise<string> {
  return runWithFiles({ [fileName]: content }, async (directory) => {
    const filePath = path.join(directory, fileName);
    return formatImportReport(await importPlaces(dependencies.database, { filePath }));
  });
}

export async function insertPrivatePlaceInLisbon(
  { dependencies }: TestApi,
  origin: (typeof PRIVATE_ORIGINS)[number],
): Promise<Place> {
  const place = createPrivatePlace({ ...LISBON, id: randomUUID(), origin, name: 'Hideaway Loft' });
  await insertPrivatePlaces(dependencies.database, [place]);
  return place;
}

export function listNames(items: { name: string }[]): string[] {
  return items.map((item) => item.name);
}
