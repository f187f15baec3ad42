import { listCitiesByNames } from '../../models/city.model.ts';
import { findCountryCode } from '../../search/countries.ts';
import {
  isInRegion,
  isRegionName,
  listQualifiedNames,
  type QualifiedName,
} from '../../search/qualifiers.ts';
import { findUsStateCode } from '../../search/usStates.ts';
import { createDestinationArea, createWeightedAreas, rankAreas } from './areaMapping.ts';
import {
  chooseCity,
  findDestinationByNames,
  listNameCorrections,
  MAX_AMBIGUOUS_AREA_COUNT,
  MIN_SUGGESTED_CITY_WEIGHT,
  resolveCatalogName,
  type DestinationResolution,
  type Gazetteer,
} from './destinationResolution.ts';
import { resolveExactName } from './resolveName.ts';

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
    .filter(({ area, weight }) => area.region === null && weight >= MIN_SUGGESTED_CITY_WEIGHT)
    .slice(0, MAX_AMBIGUOUS_AREA_COUNT)
    .map(({ area }) => area);
  return areas.length > 1 ? { kind: 'ambiguous', areas } : resolveExactName(gazetteer, name);
}

export async function resolveQualifiedText(
  gazetteer: Gazetteer,
  text: string,
): Promise<DestinationResolution | undefined> {
  const qualifiedNames = listQualifiedNames(text);
  const regionalNames = qualifiedNames.filter(({ qualifier }) => isRegionName(qualifier));
  for (const { name, qualifier } of regionalNames) {
    const resolution =
      (await resolveInRegion(gazetteer, [name], qualifier)) ??
      (await resolveInRegion(gazetteer, listNameCorrections(name), qualifier));
    if (resolution) return resolution;
  }

  const [firstName] = qualifiedNames;
  if (!firstName) return undefined;
  // A territory has its own country code, so "Hong Kong, China" matches no region.
  if (regionalNames.length > 0 && findCountryCode(firstName.name))
    return resolveExactName(gazetteer, firstName.name);
  if (regionalNames.length > 0 || !text.includes(',')) return undefined;
  return resolveUnverifiedName(gazetteer, firstName);
}
