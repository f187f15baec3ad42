import { randomUUID } from 'node:crypto';
import {
  normalizeText,
  type Itinerary,
  type Suggestion,
  type UnresolvedSuggestion,
} from '@wayfinch/common';
import { uniqBy } from 'es-toolkit';
import type { TripState } from '../../../database/tables/assistant.tables.ts';
import { groupIntoStays } from '../../../itinerary/revision/calendarOperations.ts';
import type { CurrentTrip } from '../conversation.ts';
import type { ReplyContext, ReplyDraft } from '../replyContext.ts';
import { listItineraryChips } from '../text/itineraryChips.ts';
import { getDayTitle, getTripTitle } from '../text/titles.ts';
import {
  getTripDestination,
  getTripPlace,
  listScheduledPlaces,
  listStayDestinations,
  type ScheduledTrip,
} from './scheduledTrip.ts';
import { listTripBookingLinks } from './tripBookingLinks.ts';
import { removeDuplicateAreas } from './tripDestinations.ts';

const MAX_UNRESOLVED_SUGGESTION_COUNT = 5;

interface ItineraryReplyOptions {
  text: string;
  notices: string[];
  previousTrip: CurrentTrip | null;
}

function listSuggestions(trip: ScheduledTrip): Suggestion[] {
  return trip.itinerary.days.flatMap(({ dayNumber, stops }) =>
    stops.map((stop) => {
      const place = getTripPlace(trip, stop.placeId);
      const texts = trip.suggestionTexts.find(({ placeId }) => placeId === place.id);
      return {
        ...stop,
        id: randomUUID(),
        name: place.name,
        lat: place.lat,
        lng: place.lng,
        place,
        reason: texts?.reason || (place.reason ?? ''),
        localTip: texts?.localTip ?? place.localTip,
        dayNumber,
      };
    }),
  );
}

/** Each name is listed once, under the last day in its destination. */
function listUnresolvedSuggestions(trip: ScheduledTrip): UnresolvedSuggestion[] {
  const { days } = trip.itinerary;
  return uniqBy(trip.unresolvedNames, ({ name }) => normalizeText(name))
    .slice(0, MAX_UNRESOLVED_SUGGESTION_COUNT)
    .flatMap(({ name, reason, destinationId }) => {
      const searchDestinationId = destinationId ?? days[0]?.destinationId;
      const lastDay = days.findLast((day) => day.destinationId === searchDestinationId);
      if (!lastDay) return [];

      const { lat, lng } = getTripDestination(trip, lastDay.destinationId);
      return [
        {
          id: randomUUID(),
          name,
          reason,
          dayNumber: lastDay.dayNumber,
          searchCenter: { lat, lng },
        },
      ];
    });
}

function listPreviousStops({ previousStops, stops }: CurrentTrip): Itinerary['previousStops'] {
  const dayNumberByPlaceId = new Map(
    [...previousStops, ...stops].map(({ placeId, dayNumber }) => [placeId, dayNumber]),
  );
  return [...dayNumberByPlaceId].map(([placeId, dayNumber]) => ({ placeId, dayNumber }));
}

/** The first stop replaces the user's position, which is never stored. */
function toTripState(trip: ScheduledTrip): TripState {
  const { request, itinerary } = trip;
  const [firstPlace] = listScheduledPlaces(trip);
  const origin =
    itinerary.preferences.origin && firstPlace
      ? { lat: firstPlace.lat, lng: firstPlace.lng }
      : null;
  const stayAreas = listStayDestinations(trip).map(({ area }) => area);
  // A revision finds the day trips to catalog destinations by itself.
  const dayTripAreas = itinerary.days
    .map(({ destinationId }) => getTripDestination(trip, destinationId).area)
    .filter(({ destinationId }) => destinationId === null);
  const areas = removeDuplicateAreas([...stayAreas, ...dayTripAreas]);
  return {
    request: {
      ...request,
      destinations: groupIntoStays(itinerary.days).map(({ destinationId, dayCount }) => ({
        name: getTripDestination(trip, destinationId).area.name,
        dayCount: stayAreas.length > 1 ? dayCount : null,
      })),
      dayCount: itinerary.days.length,
      startDate: itinerary.preferences.startDate,
      pace: itinerary.preferences.pace,
    },
    areas,
    itinerary: { ...itinerary, preferences: { ...itinerary.preferences, origin } },
  };
}

export async function createItineraryReply(
  context: ReplyContext,
  trip: ScheduledTrip,
  { text, notices, previousTrip }: ItineraryReplyOptions,
): Promise<ReplyDraft> {
  const { translate } = context;
  const { days } = trip.itinerary;
  const tripState = toTripState(trip);
  return {
    kind: 'itinerary',
    text,
    notices,
    itinerary: {
      title: getTripTitle(translate, trip),
      startDate: days[0]?.date ?? null,
      endDate: days.at(-1)?.date ?? null,
      travelMode: 'walk',
      days: days.map((day) => ({
        dayNumber: day.dayNumber,
        title: getDayTitle(translate, trip, day),
        startTime: day.startTime,
      })),
      previousMessageId: previousTrip?.messageId ?? null,
      previousStops: previousTrip ? listPreviousStops(previousTrip) : [],
    },
    suggestions: listSuggestions(trip),
    unresolvedSuggestions: listUnresolvedSuggestions(trip),
    chips: listItineraryChips(translate, trip),
    bookingLinks: await listTripBookingLinks(context, trip),
    areas: tripState.areas,
    trip: tripState,
  };
}
