import type { Database } from '../database/database.ts';
import {
  unlistCuratedPlaces,
  upsertPublicPlaces,
  vacuumPlaces,
  type PublicPlace,
} from '../models/catalogPlace.model.ts';
import { listCatalogFileHashes, upsertDestination } from '../models/destination.model.ts';
import { findCountryCodeAt } from '../search/countries.ts';
import { createSearchColumns } from '../search/searchColumns.ts';
import { getCatalogPlaceId, readCatalogFiles, type CatalogFile } from './catalogFiles.ts';
import type { CatalogPlace, DestinationFile } from './destinationFile.schema.ts';
import { expandOpeningHours } from './expandOpeningHours.ts';
import { loadGazetteer } from './gazetteer/loadGazetteer.ts';

const PROMINENCE_PER_RATING_POINT = 0.18;
const TOP_SIGHT_PROMINENCE_BONUS = 0.1;

function createCuratedPlace(
  destination: DestinationFile,
  { slug, ...place }: CatalogPlace,
): PublicPlace {
  const prominenceBonus = place.isTopSight ? TOP_SIGHT_PROMINENCE_BONUS : 0;
  return {
    ...place,
    id: getCatalogPlaceId(destination.slug, slug),
    origin: 'catalog',
    destinationId: destination.slug,
    city: destination.name,
    // The country of the position, because some places of Rome lie in the Vatican.
    countryCode: findCountryCodeAt(place) ?? destination.countryCode,
    timeZone: destination.timeZone,
    openingIntervals: place.openingHours ? expandOpeningHours(place.openingHours) : null,
    isCurated: true,
    isListed: true,
    prominence: place.rating * PROMINENCE_PER_RATING_POINT + prominenceBonus,
    sources: [],
  };
}

async function loadCatalogFile(
  database: Database,
  { destination, fileHash }: CatalogFile,
): Promise<void> {
  const { slug, places, facts, stayAreas, ...columns } = destination;
  const placeRows = places
    .map((place) => createCuratedPlace(destination, place))
    .map((place) => ({
      place,
      searchColumns: createSearchColumns(place, destination.alternateNames),
    }));

  await database.transaction().execute(async (transaction) => {
    await upsertDestination(transaction, {
      ...columns,
      id: slug,
      facts: JSON.stringify(facts),
      stayAreas: JSON.stringify(stayAreas),
      fileHash,
    });
    await unlistCuratedPlaces(transaction, slug);
    await upsertPublicPlaces(transaction, placeRows);
  });
}

async function loadChangedCatalogFiles(database: Database): Promise<void> {
  const loadedFileHashes = await listCatalogFileHashes(database);
  const files = await readCatalogFiles();
  const changedFiles = files.filter((file) => !loadedFileHashes.includes(file.fileHash));
  for (const file of changedFiles) await loadCatalogFile(database, file);
  if (changedFiles.length > 0) await vacuumPlaces(database);
}

/** Loads the gazetteer once, and the catalog files that changed since the last load. */
export async function loadReferenceData(database: Database): Promise<void> {
  await Promise.all([loadGazetteer(database), loadChangedCatalogFiles(database)]);
}
