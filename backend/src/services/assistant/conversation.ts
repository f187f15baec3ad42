import type { Area, Itinerary, Plan, ReplyChip, Suggestion } from '@wayfinch/common';
import type { ConversationTurn, ItineraryOutline } from '../../clients/aiClient.ts';
import { EMPTY_TRIP_REQUEST, type TripRequest } from '../../clients/aiRequest.schema.ts';
import type { TripState } from '../../database/tables/assistant.tables.ts';
import { DEFAULT_PREFERENCES } from '../../itinerary/defaultPreferences.ts';
import {
  findLatestItineraryTurn,
  findTurnByReplyId,
  listTurnSummaries,
  type Turn,
  type TurnSummary,
} from '../../models/turn.model.ts';
import type { ReplyContext } from './replyContext.ts';
import { createTripFromPlan, findThreadPlan } from './trips/threadPlan.ts';

const HISTORY_TURN_COUNT = 6;

/** The itinerary that a revision changes: the latest one in the thread, or else the thread's plan. */
export interface CurrentTrip extends TripState {
  /** Null when the trip was read from the plan. */
  messageId: string | null;
  /** The reply that this one revised, if any. */
  previousMessageId: string | null;
  chips: ReplyChip[];
  stops: Pick<Suggestion, 'placeId' | 'name' | 'dayNumber' | 'mealType' | 'reason' | 'localTip'>[];
  previousStops: Itinerary['previousStops'];
}

export interface Conversation {
  history: ConversationTurn[];
  plan: Plan | null;
  currentTrip: CurrentTrip | null;
  pendingTrip: TripRequest | null;
  offeredAnswers: ReplyChip[];
  /** The destinations that were talked about last. */
  areas: Area[];
}

export function getItineraryOutline({ itinerary, stops }: CurrentTrip): ItineraryOutline {
  return itinerary.days.map(({ dayNumber }) => {
    const dayStops = stops.filter((stop) => stop.dayNumber === dayNumber);
    return {
      dayNumber,
      placeNames: dayStops.map(({ name }) => name),
      mealPlaceNames: {
        lunch: dayStops.find(({ mealType }) => mealType === 'lunch')?.name ?? null,
        dinner: dayStops.find(({ mealType }) => mealType === 'dinner')?.name ?? null,
      },
    };
  });
}

function readStoredTrip(turn: Turn | undefined): CurrentTrip | null {
  if (!turn?.state?.trip || !turn.content?.itinerary) return null;
  // A state that an earlier version stored lacks the newer fields.
  const { request, areas, itinerary } = turn.state.trip;
  return {
    request: { ...EMPTY_TRIP_REQUEST, ...request },
    areas,
    itinerary: { ...itinerary, preferences: { ...DEFAULT_PREFERENCES, ...itinerary.preferences } },
    messageId: turn.replyId,
    previousMessageId: turn.content.itinerary.previousMessageId,
    chips: turn.content.chips,
    stops: turn.content.suggestions,
    previousStops: turn.content.itinerary.previousStops,
  };
}

export async function findPreviousTrip(
  { database, thread }: ReplyContext,
  { previousMessageId: replyId }: CurrentTrip,
): Promise<CurrentTrip | null> {
  if (replyId === null) return null;
  return readStoredTrip(await findTurnByReplyId(database, { threadId: thread.id, replyId }));
}

function readOpenQuestion(
  lastTurn: TurnSummary | undefined,
): Pick<Conversation, 'pendingTrip' | 'offeredAnswers'> {
  const isQuestion =
    lastTurn?.replyKind === 'clarification' || lastTurn?.replyKind === 'locationRequest';
  if (!isQuestion) return { pendingTrip: null, offeredAnswers: [] };

  const request = lastTurn.state?.request;
  return {
    pendingTrip: request?.kind === 'itinerary' ? { ...EMPTY_TRIP_REQUEST, ...request.trip } : null,
    offeredAnswers: lastTurn.replyChips,
  };
}

export async function loadConversation(context: ReplyContext): Promise<Conversation> {
  const { database, thread } = context;
  const [turns, itineraryTurn, plan] = await Promise.all([
    listTurnSummaries(database, thread.id, HISTORY_TURN_COUNT),
    findLatestItineraryTurn(database, thread.id),
    findThreadPlan(context),
  ]);
  const currentTrip =
    readStoredTrip(itineraryTurn) ?? (plan && (await createTripFromPlan(context, plan)));
  const latestAreas = turns
    .map((turn) => turn.state?.areas ?? [])
    .find((areas) => areas.length > 0);
  return {
    history: turns.toReversed().flatMap(({ userText, replyText }): ConversationTurn[] => [
      { role: 'user', text: userText },
      { role: 'assistant', text: replyText },
    ]),
    plan,
    currentTrip,
    ...readOpenQuestion(turns[0]),
    areas: latestAreas ?? currentTrip?.areas ?? [],
  };
}
