import type { PlaceCategory } from '../places/placeTaxonomy.ts';
import type { Badge, BadgeCode, BadgeKey, Stamp } from './passport.schema.ts';

const EXPLORER_STAMP_COUNT = 10;
const GLOBETROTTER_COUNTRY_COUNT = 5;
const CATEGORY_BADGE_STAMP_COUNT = 5;
const CITY_BADGE_STAMP_COUNT = 15;

/** The fields of a stamp that XP and badges depend on. */
export type StampFacts = Pick<Stamp, 'placeId' | 'category' | 'city' | 'countryCode' | 'timeZone'>;
type BadgeProgress = Omit<Badge, 'earnedAt'>;

export function collectCountryCodes(stamps: StampFacts[]): Set<string> {
  return new Set(stamps.flatMap((stamp) => stamp.countryCode ?? []));
}

export function countCountries(stamps: StampFacts[]): number {
  return collectCountryCodes(stamps).size;
}

export function isSameBadge(first: BadgeKey, second: BadgeKey): boolean {
  return first.code === second.code && first.city === second.city;
}

function createProgress(code: BadgeCode, count: number, targetCount: number): BadgeProgress {
  return { code, city: null, currentCount: Math.min(count, targetCount), targetCount };
}

/**
 * Cities of the same name count separately, and the badge shows the higher count. `timeZone` tells
 * them apart, because one city can have two values of `countryCode`: Rome includes the Vatican.
 */
function computeCityProgress(stamps: StampFacts[]): BadgeProgress[] {
  const stampCountsByCityAndTimeZone = new Map<string, number>();
  const stampCountsByCity = new Map<string, number>();
  for (const { city, timeZone } of stamps) {
    if (!city) continue;
    const key = `${city}, ${timeZone}`;
    const stampCount = (stampCountsByCityAndTimeZone.get(key) ?? 0) + 1;
    stampCountsByCityAndTimeZone.set(key, stampCount);
    stampCountsByCity.set(city, Math.max(stampCount, stampCountsByCity.get(city) ?? 0));
  }
  return Array.from(stampCountsByCity, ([city, stampCount]) => ({
    ...createProgress('city', stampCount, CITY_BADGE_STAMP_COUNT),
    city,
  })).sort((first, second) => second.currentCount - first.currentCount);
}

/** Returns every badge, with one `city` badge for each city of `stamps`. */
export function computeBadgeProgress(stamps: StampFacts[]): BadgeProgress[] {
  function createCategoryProgress(code: BadgeCode, category: PlaceCategory): BadgeProgress {
    const stampCount = stamps.filter((stamp) => stamp.category === category).length;
    return createProgress(code, stampCount, CATEGORY_BADGE_STAMP_COUNT);
  }

  return [
    createProgress('firstStamp', stamps.length, 1),
    createProgress('explorer', stamps.length, EXPLORER_STAMP_COUNT),
    createProgress('globetrotter', countCountries(stamps), GLOBETROTTER_COUNTRY_COUNT),
    createCategoryProgress('monuments', 'monument'),
    createCategoryProgress('museums', 'museum'),
    createCategoryProgress('nature', 'nature'),
    createCategoryProgress('food', 'food'),
    createCategoryProgress('viewpoints', 'viewpoint'),
    ...computeCityProgress(stamps),
  ];
}
