import type { Database } from '@wayfinch/backend/src/database/database.ts';
import { listDayTripDestinations } from '@wayfinch/backend/src/itinerary/dayTrips.ts';
import { listDestinationOutlines } from '@wayfinch/backend/src/models/destination.model.ts';
import { listCandidatePlaces } from '@wayfinch/backend/src/models/place.model.ts';
import { listDistrictNames } from '@wayfinch/backend/src/services/assistant/trips/districtPlaces.ts';
import {
  createDestinationArea,
  listDestinationNames,
} from '@wayfinch/backend/src/services/places/areaMapping.ts';
import { normalizeText } from '@wayfinch/common';

export interface IndexedPlace {
  name: string;
  district: string | null;
  destinationName: string;
  isTopSight: boolean;
}

/** What the fake knows in place of a model's training. Aliases are in `normalizeText` form. */
export interface CatalogIndex {
  destinationNameByAlias: Map<string, string>;
  /** By the name of the destination that the day trip starts from. */
  dayTripNames: Map<string, string>;
  placesByAlias: Map<string, IndexedPlace[]>;
  placesByDistrict: Map<string, IndexedPlace[]>;
}

function addPlace(
  placesByKey: Map<string, IndexedPlace[]>,
  names: (string | null)[],
  place: IndexedPlace,
): void {
  const keys = new Set(names.filter((name) => name !== null).map(normalizeText));
  for (const key of keys) placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
}

export async function loadCatalogIndex(database: Database): Promise<CatalogIndex> {
  const index: CatalogIndex = {
    destinationNameByAlias: new Map(),
    dayTripNames: new Map(),
    placesByAlias: new Map(),
    placesByDistrict: new Map(),
  };
  const destinations = await listDestinationOutlines(database);
  for (const destination of destinations) {
    const [dayTrip] = listDayTripDestinations(destination, destinations);
    if (dayTrip) index.dayTripNames.set(destination.name, dayTrip.name);
    for (const alias of listDestinationNames(destination)) {
      index.destinationNameByAlias.set(alias, destination.name);
    }
    const candidates = await listCandidatePlaces(database, createDestinationArea(destination));
    for (const { name, localName, alternateNames, district, isTopSight } of candidates) {
      const place = { name, district, isTopSight, destinationName: destination.name };
      addPlace(index.placesByAlias, [name, localName, ...alternateNames], place);
      addPlace(index.placesByDistrict, listDistrictNames(district), place);
    }
  }
  return index;
}
