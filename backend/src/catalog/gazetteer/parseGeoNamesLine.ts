import { normalizeText } from '@wayfinch/common';
import { MAX_CITY_RADIUS_M, type CityNameRow, type CityRow } from '../../models/city.model.ts';

/** The columns of the GeoNames dump, which is tab-separated and has no quoting. */
const COLUMN_INDEXES = {
  id: 0,
  name: 1,
  alternateNames: 3,
  lat: 4,
  lng: 5,
  featureCode: 7,
  countryCode: 8,
  admin1Code: 10,
  population: 14,
  timeZone: 17,
};

const DISTRICT_FEATURE_CODE = 'PPLX';
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 15_000;

const FAMOUS_CITY_NAME_COUNT = 60;
const MIN_FAME_FACTOR = 0.2;

/** A name with another first letter is often historic: GeoNames lists "Venice" for Dayton, Ohio. */
const UNRELATED_NAME_WEIGHT_FACTOR = 0.05;

/** Airport codes, and machine transliterations, which are the names in lower-case ASCII. */
const IGNORED_ALTERNATE_NAME_PATTERN = /^([A-Z]{3}|[a-z][ -~]*)$/;

const MIN_CITY_RADIUS_M = 2000;
const RADIUS_M_PER_SQRT_POPULATION = 10;

export interface GazetteerEntry {
  city: CityRow;
  cityNames: CityNameRow[];
}

function estimateRadiusM(population: number): number {
  const radiusM = MIN_CITY_RADIUS_M + RADIUS_M_PER_SQRT_POPULATION * Math.sqrt(population);
  return Math.min(MAX_CITY_RADIUS_M, Math.round(radiusM));
}

/** A well-known city has names in many languages: Venice outweighs a larger town of that name. */
function computeCityWeight(population: number, alternateNameCount: number): number {
  const fame = Math.min(1, alternateNameCount / FAMOUS_CITY_NAME_COUNT);
  return Math.round(population * Math.max(MIN_FAME_FACTOR, fame));
}

function weighNames(
  name: string,
  alternateNames: string[],
  population: number,
): Map<string, number> {
  const mainName = normalizeText(name);
  const weight = computeCityWeight(population, alternateNames.length);
  const weightByName = new Map([[mainName, weight]]);
  if (population < MIN_POPULATION_FOR_ALTERNATE_NAMES) return weightByName;

  const usableNames = alternateNames.filter((other) => !IGNORED_ALTERNATE_NAME_PATTERN.test(other));
  for (const alternateName of usableNames.map(normalizeText).filter(Boolean)) {
    const factor = alternateName[0] === mainName[0] ? 1 : UNRELATED_NAME_WEIGHT_FACTOR;
    weightByName.set(alternateName, Math.round(weight * factor));
  }
  return weightByName;
}

export function parseGeoNamesLine(line: string): GazetteerEntry {
  const fields = line.split('\t');
  const getField = (column: keyof typeof COLUMN_INDEXES) => fields[COLUMN_INDEXES[column]] ?? '';
  const cityId = Number(getField('id'));
  const population = Number(getField('population'));
  const alternateNames = getField('alternateNames').split(',');
  const weightByName = weighNames(getField('name'), alternateNames, population);

  return {
    city: {
      id: cityId,
      name: getField('name'),
      // Other countries have numeric codes, and the package has no table of their names.
      region: getField('countryCode') === 'US' ? getField('admin1Code') : null,
      countryCode: getField('countryCode'),
      timeZone: getField('timeZone'),
      lat: Number(getField('lat')),
      lng: Number(getField('lng')),
      radiusM: estimateRadiusM(population),
      isDistrict: getField('featureCode') === DISTRICT_FEATURE_CODE,
    },
    cityNames: [...weightByName].map(([name, weight]) => ({ cityId, name, weight })),
  };
}
