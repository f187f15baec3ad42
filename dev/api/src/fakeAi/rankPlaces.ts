import type { PlaceSummary, SuggestPlacesInput } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { PlaceRanking } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import type { Interest, Language } from '@wayfinch/common';
import { isAffirmedIn } from './message/clauses.ts';
import { translateText } from './message/translateTokens.ts';
import { definePhrases } from './vocabulary/phrases.ts';

const DEFAULT_RATING = 4;
const NAMED_TYPE_BONUS = 2;
const INTEREST_BONUS = 1;
const TOP_SIGHT_BONUS = 0.5;

/** True when `text` asks for the place's type by name: "castles", "street food". */
export function isTypeNamed(text: string, { type }: PlaceSummary): boolean {
  const typeName = type.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return isAffirmedIn(text, definePhrases(`${typeName}(?:s|es)?`));
}

export function sortByRelevance<Summary extends PlaceSummary>(
  places: Summary[],
  text: string,
  interests: Interest[],
): Summary[] {
  const scoredPlaces = places.map((place) => {
    let score = place.rating ?? DEFAULT_RATING;
    if (isTypeNamed(text, place)) score += NAMED_TYPE_BONUS;
    if (place.interests.some((interest) => interests.includes(interest))) score += INTEREST_BONUS;
    if (place.isTopSight) score += TOP_SIGHT_BONUS;
    return { place, score };
  });
  return scoredPlaces.sort((first, second) => second.score - first.score).map(({ place }) => place);
}

/** Ranks the candidates, with their stored texts. The fake names no place of its own. */
export function rankPlaces(
  { message, trip, candidates, placeCount }: SuggestPlacesInput,
  language: Language,
): PlaceRanking {
  const places = sortByRelevance(candidates, translateText(message, language), trip.interests)
    .slice(0, placeCount)
    .map(({ name, reason, localTip }) => ({
      name,
      reason: reason ?? '',
      localTip,
      category: null,
      lat: null,
      lng: null,
    }));
  return { places };
}
