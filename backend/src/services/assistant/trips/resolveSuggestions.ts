import { normalizeText, type Suggestion } from '@wayfinch/common';
import type { RankedPlace } from '../../../clients/aiOutput.schema.ts';
import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import { sanitizeModelText } from '../../../clients/sanitizeModelText.ts';
import type { Stay } from '../../../itinerary/itinerary.types.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import { toPlaceSummary } from '../placeSummary.ts';
import type { ReplyContext } from '../replyContext.ts';
import { createApproximatePlaces } from './approximatePlaces.ts';
import { matchPlaceNames } from './matchPlaceNames.ts';
import type { TripDestination } from './tripDestinations.ts';

const SUGGESTED_PLACES_PER_DAY = 8;
/** Keeps the model's output short enough to finish before the deadline. */
const MAX_SUGGESTED_PLACE_COUNT = 48;
const MAX_NAME_LENGTH = 80;
const MAX_REASON_LENGTH = 90;
const MAX_LOCAL_TIP_LENGTH = 200;

export type SuggestionTexts = Pick<Suggestion, 'placeId' | 'reason' | 'localTip'>;

export interface UnresolvedName {
  name: string;
  reason: string;
  /** Null when the name could belong to any destination of the trip. */
  destinationId: string | null;
}

export interface ResolvedSuggestions {
  /** Best first. */
  rankedPlaces: (SuggestionTexts & { place: CandidatePlace })[];
  unresolvedNames: UnresolvedName[];
}

export interface DestinationStay extends Omit<Stay, 'destinationId'> {
  destination: TripDestination;
}

export function sanitizeName(name: string): string {
  return sanitizeModelText(name, MAX_NAME_LENGTH);
}

function sanitizeRankedPlace(rankedPlace: RankedPlace): RankedPlace {
  return {
    ...rankedPlace,
    name: sanitizeName(rankedPlace.name),
    reason: sanitizeModelText(rankedPlace.reason, MAX_REASON_LENGTH),
    localTip: sanitizeModelText(rankedPlace.localTip ?? '', MAX_LOCAL_TIP_LENGTH) || null,
  };
}

/** A name becomes a database place, else an approximate place, else an unresolved name. */
async function resolveSuggestions(
  context: ReplyContext,
  destination: TripDestination,
  modelPlaces: RankedPlace[],
): Promise<ResolvedSuggestions> {
  const matches = await matchPlaceNames(
    context.database,
    [destination],
    modelPlaces.map(({ name }) => name),
  );
  const unmatchedPlaces = modelPlaces.filter((_place, index) => matches[index] === undefined);
  const approximatePlaces = await createApproximatePlaces(
    context,
    destination.area,
    unmatchedPlaces,
  );
  const approximatePlaceByName = new Map(
    approximatePlaces.map((place) => [normalizeText(place.name), place]),
  );

  const suggestions: ResolvedSuggestions = { rankedPlaces: [], unresolvedNames: [] };
  for (const [index, { name, reason, localTip }] of modelPlaces.entries()) {
    const place = matches[index] ?? approximatePlaceByName.get(normalizeText(name));
    if (place) suggestions.rankedPlaces.push({ place, placeId: place.id, reason, localTip });
    else suggestions.unresolvedNames.push({ name, reason, destinationId: destination.id });
  }
  return suggestions;
}

async function suggestPlacesForStay(
  context: ReplyContext,
  trip: TripRequest,
  { destination, dayCount }: DestinationStay,
): Promise<ResolvedSuggestions> {
  const { aiClient, messageText, language, signal } = context;
  const { name, region, countryCode } = destination.area;
  const input = {
    message: messageText,
    trip,
    destination: { name, region, countryCode },
    candidates: destination.candidates.map(toPlaceSummary),
    placeCount: Math.min(dayCount * SUGGESTED_PLACES_PER_DAY, MAX_SUGGESTED_PLACE_COUNT),
  };
  const { places } = await aiClient.suggestPlaces(input, { language, signal });
  const modelPlaces = places
    .slice(0, MAX_SUGGESTED_PLACE_COUNT)
    .map(sanitizeRankedPlace)
    .filter((place) => normalizeText(place.name) !== '');
  return resolveSuggestions(context, destination, modelPlaces);
}

/** Asks the model about each stay in parallel. A reply that is not AI-generated gets no ranking. */
export async function suggestPlaces(
  context: ReplyContext,
  trip: TripRequest,
  stays: DestinationStay[],
): Promise<ResolvedSuggestions> {
  if (!context.isAiGenerated || stays.length === 0)
    return { rankedPlaces: [], unresolvedNames: [] };

  await context.reportStage('ranking');
  const results = await Promise.all(stays.map((stay) => suggestPlacesForStay(context, trip, stay)));
  return {
    rankedPlaces: results.flatMap((result) => result.rankedPlaces),
    unresolvedNames: results.flatMap((result) => result.unresolvedNames),
  };
}
