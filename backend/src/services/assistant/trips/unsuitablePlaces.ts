import { normalizeText, type PlaceType } from '@wayfinch/common';
import type { TravelerNeed } from '../../../clients/aiRequest.schema.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import type { TripDestination } from './tripDestinations.ts';

// The catalog records neither access nor menus. These rules only recognize places whose type, name
// or one-line reason plainly conflicts with a need, and the reply says that the rest is unchecked.

const PORK_WORDS = 'pork|ham|bacon|sausages?|currywurst|tonkatsu|francesinhas?|knuckle|al pastor';
const SHELLFISH_WORDS = 'oysters?|crab|squid|octopus';
const MEAT_WORDS = [
  PORK_WORDS,
  SHELLFISH_WORDS,
  'meats?|beef|steak|chicken|duck|goat|camel|ox|ribs?|burgers?|cutlets?|schnitzel|pastrami',
  'goulash|feijoada|cassoulet|bourguignon|yakitori|satay',
  'fish|cod|trout|tuna|sturgeon|herring|anchovy|anchovies|seafood',
].join('|');

interface NeedRule {
  types: PlaceType[];
  words: RegExp | null;
}

function createRule(types: PlaceType[], words: string): NeedRule {
  return { types, words: new RegExp(`\\b(${words})\\b`) };
}

const MEAT_FREE_RULE = createRule(['grill', 'seafood', 'sushi'], MEAT_WORDS);
const NEED_RULES: Record<TravelerNeed, NeedRule> = {
  wheelchair: createRule(
    ['trail', 'mountain', 'volcano', 'cave', 'tram'],
    'steps|stairs?|staircase|steep|climb|cobbles',
  ),
  vegetarian: MEAT_FREE_RULE,
  vegan: MEAT_FREE_RULE,
  halal: createRule(['pub', 'wineBar'], PORK_WORDS),
  kosher: createRule(['seafood'], `${PORK_WORDS}|${SHELLFISH_WORDS}`),
  glutenFree: createRule(
    ['pizza', 'pasta', 'noodles', 'dumplings', 'sandwiches', 'bakery'],
    'pancakes|tempura|cutlets?|schnitzel|sandwiches|pies?|cakes?|pastry|pastries',
  ),
  foodAllergy: { types: [], words: null },
};

function isUnsuitable(place: CandidatePlace, need: TravelerNeed): boolean {
  if (need === 'wheelchair' && place.interests.slice(0, 2).includes('hiking')) return true;
  if (need !== 'wheelchair' && place.category !== 'food') return false;

  const { types, words } = NEED_RULES[need];
  const text = normalizeText(`${place.name} ${place.reason ?? ''}`);
  return types.includes(place.type) || words?.test(text) === true;
}

/** Leaves out `requiredPlaceIds`: a traveler who names a place knows best. */
export function listUnsuitablePlaceIds(
  destinations: TripDestination[],
  needs: TravelerNeed[],
  requiredPlaceIds: string[],
): string[] {
  return destinations
    .flatMap(({ candidates }) => candidates)
    .filter((place) => needs.some((need) => isUnsuitable(place, need)))
    .map(({ id }) => id)
    .filter((id) => !requiredPlaceIds.includes(id));
}
