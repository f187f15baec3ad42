import { computeDistanceM, normalizeText, type Area, type Coordinates } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { listCitiesByPrefix } from '../../models/city.model.ts';
import { listDestinationOutlines } from '../../models/destination.model.ts';
import { findCountryCode } from '../../search/countries.ts';
import { findRegionTowns } from '../../search/travelRegions.ts';
import { resolveDestination } from './area.service.ts';
import {
  createDestinationArea,
  createWeightedAreas,
  listDestinationNames,
  rankAreas,
  type WeightedArea,
} from './areaMapping.ts';
import type { DestinationResolution } from './destinationResolution.ts';

const MAX_AREA_COUNT = 4;
const MIN_PREFIX_LENGTH = 2;

/** Weights are populations. A catalog destination outranks every city that is only a prefix match. */
const DESTINATION_WEIGHT = 50_000_000;
const EXACT_NAME_FACTOR = 30;
const NEARBY_FACTOR = 30;
const NEARBY_DISTANCE_M = 150_000;

/** Hides the villages that share the name of a large city. */
const MIN_SHARE_OF_BEST_WEIGHT = 1 / 2500;

async function listAreasByPrefix(database: Database, prefix: string): Promise<WeightedArea[]> {
  const [destinations, matchedCities] = await Promise.all([
    listDestinationOutlines(database),
    listCitiesByPrefix(database, prefix),
  ]);
  const destinationAreas = destinations.flatMap((destination) =>
    listDestinationNames(destination)
      .filter((name) => name.startsWith(prefix))
      .map((name) => ({
        area: createDestinationArea(destination),
        weight: DESTINATION_WEIGHT * (name === prefix ? EXACT_NAME_FACTOR : 1),
      })),
  );
  const cities = matchedCities.map((city) =>
    city.isExactMatch ? { ...city, weight: city.weight * EXACT_NAME_FACTOR } : city,
  );
  return [...destinationAreas, ...createWeightedAreas(cities, destinations)];
}

function selectBestAreas(matches: WeightedArea[], position: Coordinates | undefined): Area[] {
  const rankedAreas = rankAreas(
    matches.map(({ area, weight }) => {
      const isNearby = position && computeDistanceM(position, area) <= NEARBY_DISTANCE_M;
      return { area, weight: isNearby ? weight * NEARBY_FACTOR : weight };
    }),
  );
  const minWeight = (rankedAreas[0]?.weight ?? 0) * MIN_SHARE_OF_BEST_WEIGHT;
  return rankedAreas.filter(({ weight }) => weight >= minWeight).map(({ area }) => area);
}

function listResolvedAreas(resolution: DestinationResolution): Area[] {
  switch (resolution.kind) {
    case 'destination':
    case 'city':
      return [resolution.area];
    case 'ambiguous':
    case 'region':
      return resolution.areas;
    case 'country':
      return resolution.destinations;
    case 'unknown':
      return [];
  }
}

/** Returns the areas for a misspelled or qualified name, or the towns of a country or a region. */
export async function resolveAreas(database: Database, text: string): Promise<Area[]> {
  return listResolvedAreas(await resolveDestination(database, text)).slice(0, MAX_AREA_COUNT);
}

/** Returns the destinations and cities for text that is still being typed, best first. */
export async function searchAreas(
  database: Database,
  text: string,
  position: Coordinates | undefined,
): Promise<Area[]> {
  const prefix = normalizeText(text);
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  if (findCountryCode(prefix) || findRegionTowns(prefix)) return resolveAreas(database, text);

  const matches = await listAreasByPrefix(database, prefix);
  return selectBestAreas(matches, position).slice(0, MAX_AREA_COUNT);
}
