import {
  addCalendarDays,
  computeDaySchedule,
  type CalendarDate,
  type ChatMessage,
  type DaySchedule,
  type Itinerary,
  type ItineraryDay,
  type Place,
  type Reply,
  type Suggestion,
  type UnresolvedSuggestion,
} from '@wayfinch/common';

export type ItineraryReply = Reply & { itinerary: Itinerary };

export interface ScheduledDay extends ItineraryDay {
  date: CalendarDate | null;
  schedule: DaySchedule<Suggestion>;
  unresolvedSuggestions: UnresolvedSuggestion[];
}

export function isItineraryReply(message: ChatMessage): message is ItineraryReply {
  return message.role === 'assistant' && message.itinerary !== null;
}

function createSuggestion(
  { id, reason, dayNumber }: UnresolvedSuggestion,
  place: Place,
): Suggestion {
  return {
    id,
    reason,
    dayNumber,
    place,
    placeId: place.id,
    name: place.name,
    lat: place.lat,
    lng: place.lng,
    durationMinutes: place.durationMinutes,
    localTip: null,
    mealType: null,
    legTravelMode: null,
    fixedStartTime: null,
  };
}

/** Turns each unresolved suggestion that the user has located into the last step of its day. */
export function applyResolvedPlaces(
  reply: ItineraryReply,
  placesByUnresolvedId: Record<string, Place>,
): ItineraryReply {
  const suggestions = [...reply.suggestions];
  const unresolvedSuggestions: UnresolvedSuggestion[] = [];
  for (const unresolved of reply.unresolvedSuggestions) {
    const place = placesByUnresolvedId[unresolved.id];
    if (!place) unresolvedSuggestions.push(unresolved);
    else if (!suggestions.some(({ placeId }) => placeId === place.id)) {
      suggestions.push(createSuggestion(unresolved, place));
    }
  }
  return { ...reply, suggestions, unresolvedSuggestions };
}

export function scheduleItinerary(reply: ItineraryReply): ScheduledDay[] {
  const { days, startDate, travelMode } = reply.itinerary;
  return days.map((day) => {
    const isOnDay = ({ dayNumber }: { dayNumber: number }) => dayNumber === day.dayNumber;
    const date = startDate && addCalendarDays(startDate, day.dayNumber - 1);
    const stops = reply.suggestions.filter(isOnDay);
    return {
      ...day,
      date,
      schedule: computeDaySchedule({ stops, startTime: day.startTime, date, travelMode }),
      unresolvedSuggestions: reply.unresolvedSuggestions.filter(isOnDay),
    };
  });
}
