import { normalizeText } from '@wayfinch/common';
import { listCitiesByNames, type WeightedCity } from '../../models/city.model.ts';
import { findCountryCode } from '../../search/countries.ts';
import { findUsStateCode } from '../../search/usStates.ts';
import {
  chooseCity,
  listNameCorrections,
  MIN_SUGGESTED_CITY_WEIGHT,
  resolveCatalogName,
  resolveCountryName,
  type DestinationResolution,
  type Gazetteer,
} from './destinationResolution.ts';

const MIN_MAJOR_CITY_WEIGHT = 200_000;

/** Below this weight, an exact name such as "Pari" is more likely a typo of a destination. */
const MIN_TRUSTED_CITY_WEIGHT = 5000;

/** True for Luxembourg and Washington, which mean the city. False for Mexico, Missouri. */
function isRegionNamesake(city: WeightedCity, name: string): boolean {
  const isMajor =
    city.countryCode === findCountryCode(name) || city.weight >= MIN_MAJOR_CITY_WEIGHT;
  return isMajor && normalizeText(city.name) === name;
}

export async function resolveExactName(
  gazetteer: Gazetteer,
  name: string,
): Promise<DestinationResolution | undefined> {
  const catalogResolution = resolveCatalogName(gazetteer, [name]);
  if (catalogResolution) return catalogResolution;

  const cities = await listCitiesByNames(gazetteer.database, [name]);
  if (cities.some((city) => isRegionNamesake(city, name))) return chooseCity(gazetteer, cities);
  if (findCountryCode(name)) return resolveCountryName(gazetteer, [name]);
  if (findUsStateCode(name)) return { kind: 'region', areas: [] };

  const isVillage = cities[0] !== undefined && cities[0].weight < MIN_TRUSTED_CITY_WEIGHT;
  const correctedResolution = isVillage
    ? resolveCatalogName(gazetteer, listNameCorrections(name))
    : undefined;
  return correctedResolution ?? chooseCity(gazetteer, cities);
}

export async function resolveMisspelledName(
  gazetteer: Gazetteer,
  name: string,
): Promise<DestinationResolution | undefined> {
  const names = listNameCorrections(name);
  const resolution = resolveCatalogName(gazetteer, names) ?? resolveCountryName(gazetteer, names);
  if (resolution || names.length === 0) return resolution;

  // Among 200,000 cities, a changed first letter finds another name: Narnia is not Sarnia.
  const likelyNames = names.filter((correction) => correction[0] === name[0]);
  const cities = await listCitiesByNames(gazetteer.database, likelyNames);
  const largeCities = cities.filter(({ weight }) => weight >= MIN_SUGGESTED_CITY_WEIGHT);
  return chooseCity(gazetteer, largeCities);
}
