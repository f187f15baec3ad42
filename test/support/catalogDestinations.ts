import { readCatalogFiles } from '@wayfinch/backend/src/catalog/catalogFiles.ts';
import type { CatalogPlace } from '@wayfinch/backend/src/catalog/destinationFile.schema.ts';
import { expandOpeningHours } from '@wayfinch/backend/src/catalog/expandOpeningHours.ts';
import type {
  Candidate,
  ItineraryDestination,
} from '@wayfinch/backend/src/itinerary/itinerary.types.ts';

export interface CatalogDestination extends ItineraryDestination {
  candidates: (Candidate & CatalogPlace)[];
}

/** Reads the catalog as scheduler input, with ids such as `lisbon/belem-tower`. */
export async function readCatalogDestinations(slugs?: string[]): Promise<CatalogDestination[]> {
  const files = await readCatalogFiles();
  return files
    .map(({ destination }) => destination)
    .filter(({ slug }) => slugs?.includes(slug) ?? true)
    .map(({ slug, lat, lng, timeZone, longLegTravelMode, places }) => ({
      id: slug,
      lat,
      lng,
      timeZone,
      longLegTravelMode,
      candidates: places.map((place) => ({
        ...place,
        id: `${slug}/${place.slug}`,
        openingIntervals: place.openingHours ? expandOpeningHours(place.openingHours) : null,
      })),
    }));
}
