import findTimeZone from '@photostructure/tz-lookup';

import type { MealType, PlaceCategory, PlaceType } from '@wayfinch/common';
import { findEnclosingCircle } from '../../geo/circles.ts';
import type { PublicPlace } from '../../models/catalogPlace.model.ts';
import type { CityRow } from '../../models/city.model.ts';
import type { DestinationOutline } from '../../models/destination.model.ts';
import { findCountryCodeAt } from '../../search/countries.ts';
import { getCatalogPlaceId } from '../catalogFiles.ts';
import { expandOpeningHours } from '../expandOpeningHours.ts';
import type { PlaceRecord } from './placeRecord.ts';

/** Not a valid slug, so the id of an imported place never equals that of a curated one. */
const IMPORTED_ID_SCOPE = '_imported';

const IS_INDOOR_BY_CATEGORY: Record<PlaceCategory, boolean | null> = {
  museum: true,
  food: true,
  nature: false,
  viewpoint: false,
  monument: null,
};

const SNACK_TYPES: PlaceType[] = ['cafe', 'bakery', 'dessert', 'teaHouse', 'pub', 'wineBar'];

function listMealTypes({ category, type }: PlaceRecord['kind']): MealType[] {
  if (category !== 'food' || SNACK_TYPES.includes(type)) return [];
  return type === 'market' ? ['lunch'] : ['lunch', 'dinner'];
}

/** Completes a record with what its position gives: destination, city, country and time zone. */
export function createImportedPlace(
  record: PlaceRecord,
  { destinations, city }: { destinations: DestinationOutline[]; city: CityRow | undefined },
): PublicPlace {
  const { externalId, kind, source, lat, lng, openingHours } = record;
  const destination = findEnclosingCircle(destinations, record);
  const countryCode = record.countryCode ?? findCountryCodeAt(record);
  const cityName = city?.countryCode === countryCode ? city.name : null;
  return {
    id: getCatalogPlaceId(IMPORTED_ID_SCOPE, externalId),
    origin: 'catalog',
    name: record.name,
    localName: record.localName,
    alternateNames: [...new Set(record.alternateNames)],
    wikidataId: record.wikidataId,
    address: record.address,
    rating: record.rating,
    reason: record.reason,
    description: record.description,
    isListed: record.isListed,
    prominence: record.prominence,
    category: kind.category,
    type: kind.type,
    interests: kind.interests,
    durationMinutes: kind.durationMinutes,
    lat,
    lng,
    openingHours,
    destinationId: destination?.id ?? null,
    city: record.city ?? destination?.name ?? cityName,
    district: null,
    countryCode,
    timeZone: destination?.timeZone ?? findTimeZone(lat, lng),
    openingIntervals: openingHours ? expandOpeningHours(openingHours) : null,
    priceLevel: null,
    isIndoor: IS_INDOOR_BY_CATEGORY[kind.category],
    isChildFriendly: null,
    isReservationRecommended: false,
    isTopSight: false,
    mealTypes: listMealTypes(kind),
    bestTimeOfDay: null,
    localTip: null,
    isCurated: false,
    sources: [source],
  };
}
