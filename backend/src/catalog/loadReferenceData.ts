import type { Database } from '../database/database.ts';
import { listCatalogFileHashes, upsertDestination } from '../models/destination.model.ts';
import { upsertPlace, type NewPlaceRow } from '../models/place.model.ts';
import { getCatalogPlaceId, readCatalogFiles, type CatalogFile } from './catalogFiles.ts';
import type { CatalogPlace, DestinationFile } from './destinationFile.schema.ts';
import { expandOpeningHours } from './expandOpeningHours.ts';

function createPlaceRow(
  destination: DestinationFile,
  { slug, ...place }: CatalogPlace,
): NewPlaceRow {
  return {
    ...place,
    id: getCatalogPlaceId(destination.slug, slug),
    origin: 'catalog',
    destinationId: destination.slug,
    city: destination.name,
    countryCode: destination.countryCode,
    timeZone: destination.timeZone,
    openingIntervals: place.openingHours && JSON.stringify(expandOpeningHours(place.openingHours)),
  };
}

async function loadCatalogFile(
  database: Database,
  { destination, fileHash }: CatalogFile,
): Promise<void> {
  const { slug, places, facts, stayAreas, ...columns } = destination;
  await database.transaction().execute(async (transaction) => {
    await upsertDestination(transaction, {
      ...columns,
      id: slug,
      facts: JSON.stringify(facts),
      stayAreas: JSON.stringify(stayAreas),
      fileHash,
    });
    for (const place of places) await upsertPlace(transaction, createPlaceRow(destination, place));
  });
}

/** Loads the catalog files that changed since the last load. */
export async function loadReferenceData(database: Database): Promise<void> {
  const loadedFileHashes = await listCatalogFileHashes(database);
  for (const file of await readCatalogFiles()) {
    if (!loadedFileHashes.includes(file.fileHash)) await loadCatalogFile(database, file);
  }
}
