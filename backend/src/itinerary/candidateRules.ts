import type { Interest, PlaceType } from '@wayfinch/common';
import { sumBy } from 'es-toolkit';
import type { Candidate, ItineraryPreferences, PlaceKind } from './itinerary.types.ts';

export const EXPENSIVE_PRICE_LEVEL = 3;
const MAX_LOW_COST_PRICE_LEVEL = 1;
const MUSEUM_INTERESTS: Interest[] = ['museums', 'art', 'science'];
const MARKET_TYPES: PlaceType[] = ['market', 'streetFood'];
const DRY_WEATHER_TYPES: PlaceType[] = ['beach', 'trail', 'mountain', 'volcano'];

export function sumVisitMinutes(candidates: Candidate[]): number {
  return sumBy(candidates, ({ durationMinutes }) => durationMinutes);
}

/** A cafe, bakery, bar or market that is visited between meals. */
export function isSnackStop({ category }: Candidate): boolean {
  return category === 'food';
}

export function isRequired({ id }: Candidate, preferences: ItineraryPreferences): boolean {
  return preferences.requiredPlaceIds.includes(id);
}

export function isInFocus({ id }: Candidate, { focusAreas }: ItineraryPreferences): boolean {
  return focusAreas.some(({ placeIds }) => placeIds.includes(id));
}

export function isMainSight(candidate: Candidate, preferences: ItineraryPreferences): boolean {
  return candidate.isTopSight || isRequired(candidate, preferences);
}

/** False for a restaurant, which is scheduled only as a lunch or a dinner. */
export function canVisitWithoutMeal({ mealTypes, type }: Candidate): boolean {
  return mealTypes.length === 0 || MARKET_TYPES.includes(type);
}

/** True for a place that a day is planned around; other eateries are chosen by the route. */
export function isAttraction(candidate: Candidate, preferences: ItineraryPreferences): boolean {
  if (isMainSight(candidate, preferences)) return true;
  if (preferences.interests.includes('food')) return canVisitWithoutMeal(candidate);
  return candidate.mealTypes.length === 0;
}

export function matchesKind(candidate: Candidate, kind: PlaceKind): boolean {
  switch (kind) {
    case 'outdoors':
      return (
        candidate.isIndoor === false || (!candidate.isIndoor && candidate.category === 'nature')
      );
    case 'indoors':
      return candidate.isIndoor ?? candidate.category === 'museum';
    case 'childFriendly':
      return candidate.isChildFriendly === true;
    case 'lowCost':
      return candidate.priceLevel !== null && candidate.priceLevel <= MAX_LOW_COST_PRICE_LEVEL;
    default:
      return getInterests(candidate).includes(kind);
  }
}

const CATEGORY_INTERESTS: Record<Candidate['category'], Interest[]> = {
  monument: ['history', 'architecture'],
  nature: ['nature'],
  museum: ['museums'],
  food: ['food'],
  viewpoint: ['views'],
};

/** An imported place may have no interests: its category stands in for them. */
export function getInterests({ interests, category }: Candidate): Interest[] {
  return interests.length > 0 ? interests : CATEGORY_INTERESTS[category];
}

export function matchesInterests(
  candidate: Candidate,
  { interests }: ItineraryPreferences,
): boolean {
  return interests.some((interest) => matchesKind(candidate, interest));
}

export function hasMuseumInterest({ interests }: ItineraryPreferences): boolean {
  return interests.some((interest) => MUSEUM_INTERESTS.includes(interest));
}

function hasExcludedInterest(candidate: Candidate, preferences: ItineraryPreferences): boolean {
  // A traveler who excludes food stops still has lunch and dinner.
  const isEatery = candidate.mealTypes.length > 0;
  return preferences.excludedInterests.some(
    (interest) => matchesKind(candidate, interest) && !(isEatery && interest === 'food'),
  );
}

export function isEligible(candidate: Candidate, preferences: ItineraryPreferences): boolean {
  if (preferences.excludedPlaceIds.includes(candidate.id)) return false;
  if (isRequired(candidate, preferences)) return true;
  if (candidate.type === 'hotel' || hasExcludedInterest(candidate, preferences)) return false;
  if (preferences.hasChildren && candidate.isChildFriendly === false) return false;
  if (preferences.isRainy && DRY_WEATHER_TYPES.includes(candidate.type)) return false;

  const isExpensiveFood =
    candidate.category === 'food' && candidate.priceLevel === EXPENSIVE_PRICE_LEVEL;
  return !(preferences.isLowBudget && isExpensiveFood);
}
