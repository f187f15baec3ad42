import type { Database } from '../database/database.ts';
import {
  unlistCuratedPlaces,
  upsertPublicPlaces,
  type PublicPlace,
} from '../models/catalogPlace.model.ts';
import { upsertDestination } from '../models/destination.model.ts';
import { findCountryCodeAt } from '../search/countries.ts';
import { createSearchColumns } from '../search/searchColumns.ts';
import { getCatalogPlaceId, type CatalogFile } from './catalogFiles.ts';
import type { CatalogPlace, DestinationFile } from './destinationFile.schema.ts';
import { expandOpeningHours } from './expandOpeningHours.ts';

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

export async function loadCatalogFile(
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
