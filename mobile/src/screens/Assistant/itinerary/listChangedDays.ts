import type { ChatMessage, Suggestion } from '@wayfinch/common';
import { isItineraryReply, type ItineraryReply } from './scheduleItinerary';

type DayStop = Pick<Suggestion, 'placeId' | 'dayNumber'>;

function joinPlaceIds(stops: DayStop[], dayNumber: number): string {
  return stops
    .filter((stop) => stop.dayNumber === dayNumber)
    .map((stop) => stop.placeId)
    .join();
}

/** Returns the numbers of the days whose stops `reply` changed, or of all days if it changed none. */
export function listChangedDays(
  { itinerary, suggestions }: ItineraryReply,
  messages: ChatMessage[],
): number[] {
  const previousReply = messages
    .filter(isItineraryReply)
    .find(({ id }) => id === itinerary.previousMessageId);
  // `previousStops` also lists the places that earlier revisions removed, so it is the fallback.
  const previousStops = previousReply?.suggestions ?? itinerary.previousStops;
  const dayNumbers = itinerary.days.map((day) => day.dayNumber);
  const changedDayNumbers = dayNumbers.filter(
    (dayNumber) => joinPlaceIds(suggestions, dayNumber) !== joinPlaceIds(previousStops, dayNumber),
  );
  return previousStops.length > 0 && changedDayNumbers.length > 0 ? changedDayNumbers : dayNumbers;
}
