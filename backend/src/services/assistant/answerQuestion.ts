import type { Area, Coordinates, MentionedPlace } from '@wayfinch/common';
import type { DestinationFacts } from '../../clients/aiClient.ts';
import type { QuestionRequest } from '../../clients/aiRequest.schema.ts';
import { sanitizeModelText } from '../../clients/sanitizeModelText.ts';
import type { Database } from '../../database/database.ts';
import { sortByDistance } from '../../geo/circles.ts';
import { findAreaAt } from '../places/area.service.ts';
import { getItineraryOutline, type Conversation } from './conversation.ts';
import { toPlaceSummary } from './placeSummary.ts';
import type { ReplyContext, ReplyDraft } from './replyContext.ts';
import { listAnswerChips } from './text/chips.ts';
import { askForLocation } from './trips/clarifications.ts';
import { matchPlaceNames } from './trips/matchPlaceNames.ts';
import { resolveDestinationName } from './trips/resolveDestinationName.ts';
import {
  loadTripDestinations,
  removeDuplicateAreas,
  type TripDestination,
} from './trips/tripDestinations.ts';

const MAX_ANSWER_LENGTH = 2000;
const MAX_AREA_COUNT = 4;
const MAX_MENTIONED_PLACE_COUNT = 10;
/** Shared between the destinations of one question. Bounds the size of the prompt. */
const MAX_GROUNDING_PLACE_COUNT = 60;
const NEARBY_GROUNDING_PLACE_COUNT = 12;

async function listAreasNamed(database: Database, name: string): Promise<Area[]> {
  const resolution = await resolveDestinationName(database, name);
  if (resolution.kind === 'country') return resolution.destinations;
  if (resolution.kind === 'region') return resolution.areas;
  return 'area' in resolution ? [resolution.area] : [];
}

/** A borough has no guide of its own, so the catalog destination around it answers for it. */
async function findGuidedArea(database: Database, area: Area): Promise<Area> {
  if (area.destinationId !== null) return area;
  const enclosingArea = await findAreaAt(database, area);
  return enclosingArea?.destinationId ? enclosingArea : area;
}

async function listQuestionAreas(
  database: Database,
  conversation: Conversation,
  names: string[],
  origin: Coordinates | null,
): Promise<Area[]> {
  if (origin) {
    const area = await findAreaAt(database, origin);
    return area ? [area] : [];
  }
  if (names.length === 0) {
    const areas = await Promise.all(
      conversation.areas.map((area) => findGuidedArea(database, area)),
    );
    return removeDuplicateAreas(areas);
  }

  const areasByName = await Promise.all(
    names.slice(0, MAX_AREA_COUNT).map((name) => listAreasNamed(database, name)),
  );
  return removeDuplicateAreas(areasByName.flat());
}

function keepNearestCandidates(destination: TripDestination, origin: Coordinates): TripDestination {
  const candidates = sortByDistance(destination.candidates, origin).slice(
    0,
    NEARBY_GROUNDING_PLACE_COUNT,
  );
  return { ...destination, candidates };
}

function toDestinationFacts(
  { area, guide, candidates }: TripDestination,
  placeCount: number,
): DestinationFacts {
  return {
    name: area.name,
    guide,
    places: candidates.slice(0, placeCount).map((place) => ({
      ...toPlaceSummary(place),
      openingHours: place.openingHours,
      durationMinutes: place.durationMinutes,
      isReservationRecommended: place.isReservationRecommended,
      description: place.description,
    })),
  };
}

async function listMentionedPlaces(
  database: Database,
  destinations: TripDestination[],
  names: string[],
): Promise<MentionedPlace[]> {
  const matches = await matchPlaceNames(
    database,
    destinations,
    names.slice(0, MAX_MENTIONED_PLACE_COUNT),
  );
  const placeById = new Map(
    matches.filter((place) => place !== undefined).map((place) => [place.id, place]),
  );
  return [...placeById.values()].map((place) => ({ place, reason: place.reason ?? '' }));
}

export async function answerQuestion(
  context: ReplyContext,
  conversation: Conversation,
  request: QuestionRequest,
): Promise<ReplyDraft> {
  const { aiClient, database, language, signal, translate } = context;
  const origin = request.isNearUser ? context.location : null;
  if (request.isNearUser && !origin) return askForLocation(context);

  await context.reportStage('answering');
  const namedAreas = await listQuestionAreas(
    database,
    conversation,
    request.destinationNames,
    origin,
  );
  const areas = namedAreas.slice(0, MAX_AREA_COUNT);
  const destinations = await loadTripDestinations(database, areas);
  const { history, currentTrip } = conversation;
  const input = {
    question: request.question,
    history,
    destinations: destinations
      .map((destination) => (origin ? keepNearestCandidates(destination, origin) : destination))
      .map((destination) =>
        toDestinationFacts(destination, MAX_GROUNDING_PLACE_COUNT / areas.length),
      ),
    itinerary: currentTrip && getItineraryOutline(currentTrip),
  };
  const answer = await aiClient.answerQuestion(input, { language, signal });

  return {
    kind: 'answer',
    text: sanitizeModelText(answer.text, MAX_ANSWER_LENGTH) || translate('assistant.noAnswer'),
    mentionedPlaces: await listMentionedPlaces(database, destinations, answer.mentionedPlaceNames),
    chips: listAnswerChips(context, conversation, destinations),
    areas,
  };
}
