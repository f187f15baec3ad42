import { normalizeText, type Area, type Coordinates } from '@wayfinch/common';
import type { Database } from '../../database/database.ts';
import { findEnclosingCircle } from '../../geo/circles.ts';
import { findCitiesAt, listCitiesByNames, type WeightedCity } from '../../models/city.model.ts';
import {
  listDestinationOutlines,
  type DestinationOutline,
} from '../../models/destination.model.ts';
import { findCountryCode } from '../../search/countries.ts';
import {
  isInRegion,
  isRegionName,
  listQualifiedNames,
  type QualifiedName,
} from '../../search/qualifiers.ts';
import { MIN_TYPO_TEXT_LENGTH } from '../../search/scoreMatch.ts';
import { listOneEditVariants } from '../../search/typos.ts';
import { findUsStateCode } from '../../search/usStates.ts';
import {
  createCityArea,
  createDestinationArea,
  createWeightedAreas,
  listDestinationNames,
  rankAreas,
} from './areaMapping.ts';

/** A city is the clear meaning of a name when its weight is this many times that of any other. */
const DOMINANCE_FACTOR = 5;
const MAX_AMBIGUOUS_AREA_COUNT = 4;

/** A typo is corrected only to a city of at least this weight. */
const MIN_CORRECTED_CITY_WEIGHT = 30_000;

const MIN_MAJOR_CITY_WEIGHT = 200_000;

/** Below this weight, an exact name such as "Pari" is more likely a typo of a destination. */
const MIN_TRUSTED_CITY_WEIGHT = 5000;

const CITY_NAME_BY_NICKNAME = new Map([
  ['la', 'los angeles'],
  ['dc', 'washington'],
  ['vegas', 'las vegas'],
]);

export type DestinationResolution =
  | { kind: 'destination'; area: Area }
  | { kind: 'city'; area: Area }
  | { kind: 'ambiguous'; areas: Area[] }
  | { kind: 'country'; countryCode: string; destinations: Area[] }
  | { kind: 'unknown' };

interface Gazetteer {
  database: Database;
  destinations: DestinationOutline[];
}

function findDestinationByNames({ destinations }: Gazetteer, names: string[]) {
  const nameSet = new Set(names);
  return destinations.find((destination) =>
    listDestinationNames(destination).some((name) => nameSet.has(name)),
  );
}

function resolveCatalogName(
  gazetteer: Gazetteer,
  names: string[],
): DestinationResolution | undefined {
  const destination = findDestinationByNames(gazetteer, names);
  return destination && { kind: 'destination', area: createDestinationArea(destination) };
}

function resolveCountryName(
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

function chooseCity(
  gazetteer: Gazetteer,
  cities: WeightedCity[],
): DestinationResolution | undefined {
  const [best, ...others] = rankAreas(createWeightedAreas(cities, gazetteer.destinations));
  if (!best) return undefined;
  if (best.area.destinationId) return { kind: 'destination', area: best.area };

  const alternatives = others.filter(({ weight }) => weight * DOMINANCE_FACTOR > best.weight);
  if (alternatives.length === 0) return { kind: 'city', area: best.area };

  const areas = [best, ...alternatives].slice(0, MAX_AMBIGUOUS_AREA_COUNT).map(({ area }) => area);
  return { kind: 'ambiguous', areas };
}

function listCorrections(name: string): string[] {
  return name.length >= MIN_TYPO_TEXT_LENGTH ? listOneEditVariants(name) : [];
}

/** True for Luxembourg and Washington, which mean the city. False for Mexico, Missouri. */
function isRegionNamesake(city: WeightedCity, name: string): boolean {
  const isMajor =
    city.countryCode === findCountryCode(name) || city.weight >= MIN_MAJOR_CITY_WEIGHT;
  return isMajor && normalizeText(city.name) === name;
}

async function resolveExactName(
  gazetteer: Gazetteer,
  name: string,
): Promise<DestinationResolution | undefined> {
  const catalogResolution = resolveCatalogName(gazetteer, [name]);
  if (catalogResolution) return catalogResolution;

  const cities = await listCitiesByNames(gazetteer.database, [name]);
  if (cities.some((city) => isRegionNamesake(city, name))) return chooseCity(gazetteer, cities);
  if (findCountryCode(name)) return resolveCountryName(gazetteer, [name]);
  if (findUsStateCode(name)) return { kind: 'unknown' };

  const isVillage = cities[0] !== undefined && cities[0].weight < MIN_TRUSTED_CITY_WEIGHT;
  const correctedResolution = isVillage
    ? resolveCatalogName(gazetteer, listCorrections(name))
    : undefined;
  return correctedResolution ?? chooseCity(gazetteer, cities);
}

/** Resolves "Cordoba, Spain" and "Portland OR". */
async function resolveInRegion(
  gazetteer: Gazetteer,
  names: string[],
  qualifier: string,
): Promise<DestinationResolution | undefined> {
  const destination = findDestinationByNames(gazetteer, names);
  const area = destination && createDestinationArea(destination);
  if (area && isInRegion(area, qualifier)) return { kind: 'destination', area };

  const cities = await listCitiesByNames(gazetteer.database, names);
  const regionCities = cities.filter((city) => isInRegion(city, qualifier));
  if (regionCities.length > 0) return chooseCity(gazetteer, regionCities);

  // A destination has no state, and Yosemite has no gazetteer row that would supply one.
  const isUsDestination = area?.countryCode === 'US' && findUsStateCode(qualifier);
  return isUsDestination ? { kind: 'destination', area } : undefined;
}

/** Resolves "Alfama, Lisbon" and "London, Ontario", whose qualifier is no country or US state. */
async function resolveUnverifiedName(
  gazetteer: Gazetteer,
  { name, qualifier }: QualifiedName,
): Promise<DestinationResolution | undefined> {
  const catalogResolution = resolveCatalogName(gazetteer, [qualifier]);
  if (catalogResolution) return resolveCatalogName(gazetteer, [name]) ?? catalogResolution;

  const cities = await listCitiesByNames(gazetteer.database, [name]);
  const areas = rankAreas(createWeightedAreas(cities, gazetteer.destinations))
    .filter(({ area, weight }) => area.region === null && weight >= MIN_CORRECTED_CITY_WEIGHT)
    .slice(0, MAX_AMBIGUOUS_AREA_COUNT)
    .map(({ area }) => area);
  return areas.length > 1 ? { kind: 'ambiguous', areas } : resolveExactName(gazetteer, name);
}

async function resolveQualifiedText(
  gazetteer: Gazetteer,
  text: string,
): Promise<DestinationResolution | undefined> {
  const qualifiedNames = listQualifiedNames(text);
  const regionalNames = qualifiedNames.filter(({ qualifier }) => isRegionName(qualifier));
  for (const { name, qualifier } of regionalNames) {
    const resolution =
      (await resolveInRegion(gazetteer, [name], qualifier)) ??
      (await resolveInRegion(gazetteer, listCorrections(name), qualifier));
    if (resolution) return resolution;
  }

  const [firstName] = qualifiedNames;
  if (!firstName || regionalNames.length > 0 || !text.includes(',')) return undefined;
  return resolveUnverifiedName(gazetteer, firstName);
}

async function resolveMisspelledName(
  gazetteer: Gazetteer,
  name: string,
): Promise<DestinationResolution | undefined> {
  const names = listCorrections(name);
  const resolution = resolveCatalogName(gazetteer, names) ?? resolveCountryName(gazetteer, names);
  if (resolution || names.length === 0) return resolution;

  // Among 200,000 cities, a changed first letter finds another name: Narnia is not Sarnia.
  const likelyNames = names.filter((correction) => correction[0] === name[0]);
  const cities = await listCitiesByNames(gazetteer.database, likelyNames);
  const largeCities = cities.filter(({ weight }) => weight >= MIN_CORRECTED_CITY_WEIGHT);
  return chooseCity(gazetteer, largeCities);
}

/** Resolves a destination as a traveler types it: in any spelling, with a qualifier or one typo. */
export async function resolveDestination(
  database: Database,
  text: string,
): Promise<DestinationResolution> {
  const gazetteer = { database, destinations: await listDestinationOutlines(database) };
  const name = CITY_NAME_BY_NICKNAME.get(normalizeText(text)) ?? normalizeText(text);
  const resolution =
    (await resolveExactName(gazetteer, name)) ??
    (await resolveQualifiedText(gazetteer, text)) ??
    (await resolveMisspelledName(gazetteer, name));
  return resolution ?? { kind: 'unknown' };
}

/** Returns the catalog destination around `position`, or else the city. */
export async function findAreaAt(
  database: Database,
  position: Coordinates,
): Promise<Area | undefined> {
  const destination = findEnclosingCircle(await listDestinationOutlines(database), position);
  if (destination) return createDestinationArea(destination);

  const [city] = await findCitiesAt(database, [position]);
  return city && createCityArea(city);
}
