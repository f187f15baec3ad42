import type { ChatMessage, Suggestion } from '@wayfinch/common';
import { isItineraryReply, type ItineraryReply } from './scheduleItinerary';

type DayStop = Pick<Suggestion, 'placeId' | 'dayNumber'>;

function joinPlaceIds(stops: DayStop[], dayNumber: number): string {
  return stops
    .filter((stop) => stop.dayNumber === dayNumber)
    .map((stop) => stop.placeId)
    .join();
}

/** Returns the first day whose stops `reply` changed, or else its first day with stops. */
export function findChangedDay(
  { itinerary, suggestions }: ItineraryReply,
  messages: ChatMessage[],
): number {
  const previousReply = messages
    .filter(isItineraryReply)
    .find(({ id }) => id === itinerary.previousMessageId);
  // `previousStops` also lists the places that earlier revisions removed, so it is the fallback.
  const previousStops = previousReply?.suggestions ?? itinerary.previousStops;
  const changedStop = suggestions.find(
    ({ dayNumber }) =>
      joinPlaceIds(suggestions, dayNumber) !== joinPlaceIds(previousStops, dayNumber),
  );
  return (changedStop ?? suggestions[0])?.dayNumber ?? 1;
}
