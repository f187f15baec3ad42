import type { PlaceType } from '@wayfinch/common';
import {
  EXPENSIVE_PRICE_LEVEL,
  getInterests,
  hasMuseumInterest,
  isInFocus,
  isRequired,
  isSnackStop,
  matchesKind,
} from './candidateRules.ts';
import type { Candidate, ItineraryPreferences } from './itinerary.types.ts';

const REQUIRED_SCORE = 100;
const MIN_RATING_SCORE = 0.2;
const RATING_BASELINE = 3.5;
const DEFAULT_RATING = 4.1;
const TOP_SIGHT_FACTOR = 2.6;
const MIN_TOP_SIGHT_SCORE = 2.3;
const PRIMARY_INTEREST_BONUS = 2.5;
const SECONDARY_INTEREST_BONUS = 1.6;
/** Smaller, so that one matching top sight does not outweigh a whole district. */
const TOP_SIGHT_PREFERENCE_BONUS = 0.9;
const FIRST_RANK_BONUS = 1.5;
const FOCUS_BONUS = 3;
const CHILD_ATTRACTION_BONUS = 1.5;
const RAIN_OUTDOOR_FACTOR = 0.2;
const LOW_BUDGET_FACTORS = { lowCost: 1.4, expensive: 0.4 };
const REPEATED_TYPE_FACTOR = 0.75;
const MAX_MUSEUM_COUNT = { usual: 2, preferred: 3 };
const MAX_SNACK_STOP_COUNT = { usual: 1, preferred: 2 };

const CHILD_ATTRACTION_TYPES: PlaceType[] = [
  'zoo',
  'aquarium',
  'amusementPark',
  'scienceMuseum',
  'naturalHistoryMuseum',
  'transportMuseum',
  'cableCar',
  'tram',
  'beach',
  'park',
];

function getInterestBonus(candidate: Candidate, { interests }: ItineraryPreferences): number {
  const matchIndex = getInterests(candidate).findIndex((interest) => interests.includes(interest));
  if (matchIndex === -1) return 0;
  if (candidate.isTopSight) return TOP_SIGHT_PREFERENCE_BONUS;
  return matchIndex === 0 ? PRIMARY_INTEREST_BONUS : SECONDARY_INTEREST_BONUS;
}

function getRankBonus({ id }: Candidate, { rankedPlaceIds }: ItineraryPreferences): number {
  const rankIndex = rankedPlaceIds.indexOf(id);
  return rankIndex === -1 ? 0 : FIRST_RANK_BONUS * (1 - rankIndex / rankedPlaceIds.length);
}

function getBudgetFactor(candidate: Candidate): number {
  if (matchesKind(candidate, 'lowCost')) return LOW_BUDGET_FACTORS.lowCost;
  return candidate.priceLevel === EXPENSIVE_PRICE_LEVEL ? LOW_BUDGET_FACTORS.expensive : 1;
}

/** Returns how much the traveler would value the place: about 1 for an ordinary sight. */
export function scoreCandidate(candidate: Candidate, preferences: ItineraryPreferences): number {
  if (isRequired(candidate, preferences)) return REQUIRED_SCORE;

  let score = Math.max(MIN_RATING_SCORE, (candidate.rating ?? DEFAULT_RATING) - RATING_BASELINE);
  if (candidate.isTopSight) score = Math.max(MIN_TOP_SIGHT_SCORE, score * TOP_SIGHT_FACTOR);
  score += getInterestBonus(candidate, preferences) + getRankBonus(candidate, preferences);
  if (isInFocus(candidate, preferences)) score += FOCUS_BONUS;
  if (preferences.hasChildren && CHILD_ATTRACTION_TYPES.includes(candidate.type)) {
    score += candidate.isTopSight ? TOP_SIGHT_PREFERENCE_BONUS : CHILD_ATTRACTION_BONUS;
  }
  if (preferences.isRainy && matchesKind(candidate, 'outdoors')) score *= RAIN_OUTDOOR_FACTOR;
  return preferences.isLowBudget ? score * getBudgetFactor(candidate) : score;
}

function getCategoryLimit(candidate: Candidate, preferences: ItineraryPreferences): number {
  if (isSnackStop(candidate)) {
    return MAX_SNACK_STOP_COUNT[preferences.interests.includes('food') ? 'preferred' : 'usual'];
  }
  if (candidate.category !== 'museum') return Infinity;
  const isPreferred = preferences.isRainy || hasMuseumInterest(preferences);
  return isPreferred ? MAX_MUSEUM_COUNT.preferred : MAX_MUSEUM_COUNT.usual;
}

/** Returns the share of its score, from 0 to 1, that `candidate` keeps beside `daySights`. */
export function getVarietyFactor(
  candidate: Candidate,
  daySights: Candidate[],
  preferences: ItineraryPreferences,
): number {
  if (isRequired(candidate, preferences)) return 1;

  const categoryCount = daySights.filter(({ category }) => category === candidate.category).length;
  if (categoryCount >= getCategoryLimit(candidate, preferences)) return 0;
  return REPEATED_TYPE_FACTOR ** daySights.filter(({ type }) => type === candidate.type).length;
}
