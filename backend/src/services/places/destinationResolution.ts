import type { Area } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { isInsideCircle } from '../../geo/circles.ts';
import type { WeightedCity } from '../../models/city.model.ts';
import type { DestinationOutline } from '../../models/destination.model.ts';
import { findCountryCode } from '../../search/countries.ts';
import { listOneEditVariants, MIN_TYPO_TEXT_LENGTH } from '../../search/typos.ts';
import {
  createDestinationArea,
  createWeightedAreas,
  listDestinationNames,
  rankAreas,
} from './areaMapping.ts';

/** A city is the clear meaning of a name when its weight is this many times that of any other. */
const DOMINANCE_FACTOR = 5;
export const MAX_AMBIGUOUS_AREA_COUNT = 4;

/** A lighter city is never offered for a text that does not name it exactly. */
export const MIN_SUGGESTED_CITY_WEIGHT = 30_000;

export type DestinationResolution =
  | { kind: 'destination'; area: Area }
  | { kind: 'city'; area: Area }
  | { kind: 'ambiguous'; areas: Area[] }
  | { kind: 'country'; countryCode: string; destinations: Area[] }
  /** `areas` are the main towns of the region, and may be empty. */
  | { kind: 'region'; areas: Area[] }
  | { kind: 'unknown' };

export interface Gazetteer {
  database: Database;
  destinations: DestinationOutline[];
}

export function findDestinationByNames({ destinations }: Gazetteer, names: string[]) {
  const nameSet = new Set(names);
  return destinations.find((destination) =>
    listDestinationNames(destination).some((name) => nameSet.has(name)),
  );
}

export function resolveCatalogName(
  gazetteer: Gazetteer,
  names: string[],
): DestinationResolution | undefined {
  const destination = findDestinationByNames(gazetteer, names);
  return destination && { kind: 'destination', area: createDestinationArea(destination) };
}

export function resolveCountryName(
  gazetteer: Gazetteer,
  names: string[],
): DestinationResolution | undefined {
  const countryCode = names.map(findCountryCode).find(Boolean);
  if (!countryCode) return undefined;

  const destinations = gazetteer.destinations
    .filter((destination) => destination.countryCode === countryCode)
    .map(createDestinationArea);
  return { kind: 'country', countryCode, destinations };
}

export function chooseCity(
  gazetteer: Gazetteer,
  cities: WeightedCity[],
): DestinationResolution | undefined {
  const [best, ...others] = rankAreas(createWeightedAreas(cities, gazetteer.destinations));
  if (!best) return undefined;
  if (best.area.destinationId) return { kind: 'destination', area: best.area };

  // A namesake inside the best city is no alternative to it: New Delhi lies in Delhi.
  const alternatives = others.filter(
    ({ area, weight }) =>
      weight * DOMINANCE_FACTOR > best.weight && !isInsideCircle(area, best.area),
  );
  if (alternatives.length === 0) return { kind: 'city', area: best.area };

  const areas = [best, ...alternatives].slice(0, MAX_AMBIGUOUS_AREA_COUNT).map(({ area }) => area);
  return { kind: 'ambiguous', areas };
}

export function listNameCorrections(name: string): string[] {
  return name.length >= MIN_TYPO_TEXT_LENGTH ? listOneEditVariants(name) : [];
}
