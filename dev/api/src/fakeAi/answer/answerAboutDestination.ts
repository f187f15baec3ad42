import type { DestinationFacts, PlaceFacts } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { Answer } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import { isTypeNamed, sortByRelevance } from '../rankPlaces.ts';
import type { Sentences } from '../sentences/index.ts';
import { parseConditions, parseInterests } from '../trip/parsePreferences.ts';
import { findNumber, listValues } from '../vocabulary/phrases.ts';
import {
  GUIDE_TOPIC_PHRASES,
  OVERVIEW_PHRASES,
  PLACE_COUNT_PHRASES,
  SIGHTS_PHRASES,
  type GuideTopic,
} from '../vocabulary/questions.ts';

const DEFAULT_PLACE_COUNT = 5;
const MAX_PLACE_COUNT = 10;
const MAX_TOPIC_COUNT = 2;
const MAX_LOW_BUDGET_PRICE_LEVEL = 1;

type Guide = NonNullable<DestinationFacts['guide']>;

function readTopic(guide: Guide, topic: GuideTopic): string {
  if (topic === 'history') return guide.history;
  if (topic === 'stayAreas')
    return guide.stayAreas.map(({ name, description }) => `${name}: ${description}`).join('\n');
  return guide.facts[topic];
}

function listMatchingPlaces(text: string, places: PlaceFacts[]): PlaceFacts[] {
  const { interests, excludedInterests } = parseInterests(text);
  const { hasChildren, isRainy, isLowBudget } = parseConditions(text);
  const isOfInterest = (place: PlaceFacts) =>
    interests.length > 0
      ? place.interests.some((interest) => interests.includes(interest))
      : place.category !== 'food';
  const matchingPlaces = places
    .filter((place) => isOfInterest(place) || isTypeNamed(text, place))
    .filter((place) => !place.interests.some((interest) => excludedInterests.includes(interest)))
    .filter((place) => !hasChildren || place.isChildFriendly)
    .filter((place) => !isRainy || place.isIndoor)
    .filter(
      (place) => !isLowBudget || (place.priceLevel ?? Infinity) <= MAX_LOW_BUDGET_PRICE_LEVEL,
    );
  return sortByRelevance(matchingPlaces, text, interests);
}

function recommendPlaces(
  sentences: Sentences,
  text: string,
  { name, places }: DestinationFacts,
  destinationCount: number,
): Answer {
  const totalCount = Math.min(
    findNumber(text, PLACE_COUNT_PHRASES) || DEFAULT_PLACE_COUNT,
    MAX_PLACE_COUNT,
  );
  const placeNames = listMatchingPlaces(text, places)
    .slice(0, Math.ceil(totalCount / destinationCount))
    .map((place) => place.name);
  return {
    text:
      placeNames.length > 0 ? sentences.places(name, placeNames) : sentences.noMatchingPlaces(name),
    mentionedPlaceNames: placeNames,
  };
}

function asksForPlaces(text: string): boolean {
  const hasFilter =
    parseInterests(text).interests.length > 0 ||
    Object.values(parseConditions(text)).includes(true);
  return hasFilter || SIGHTS_PHRASES.test(text);
}

/** Returns null when the destination's facts do not cover the question. */
export function answerAboutDestination(
  sentences: Sentences,
  text: string,
  destination: DestinationFacts,
  destinationCount: number,
): Answer | null {
  const { name, guide } = destination;
  const topics = listValues(text, GUIDE_TOPIC_PHRASES).slice(0, MAX_TOPIC_COUNT);
  const recommendation = recommendPlaces(sentences, text, destination, destinationCount);
  if (topics.length > 0) {
    if (!guide) return null;

    const facts = sentences.catalogText(
      topics.map((topic) => readTopic(guide, topic)).join('\n\n'),
    );
    const factText = destinationCount > 1 ? `${name}: ${facts}` : facts;
    if (!topics.includes('dishes')) return { text: factText, mentionedPlaceNames: [] };
    return { ...recommendation, text: `${factText}\n\n${recommendation.text}` };
  }
  if (guide && OVERVIEW_PHRASES.test(text)) {
    return {
      ...recommendation,
      text: `${sentences.catalogText(guide.tagline)}.\n\n${recommendation.text}`,
    };
  }
  return asksForPlaces(text) ? recommendation : null;
}
