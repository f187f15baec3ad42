import type { ItineraryOutline, PlaceFacts } from '@wayfinch/backend/src/clients/aiClient.ts';
import type { Answer } from '@wayfinch/backend/src/clients/aiOutput.schema.ts';
import type { Message } from '../message/readMessage.ts';
import { findNumber, findValue, listValues } from '../vocabulary/phrases.ts';
import { PLACE_TOPIC_PHRASES, WHICH_DAY_PHRASES } from '../vocabulary/questions.ts';
import { DAY_NUMBER_PHRASES, MEAL_PHRASES } from '../vocabulary/revisions.ts';

/** Answers "Which day is the Louvre on?". */
function findStopDay({ text, mentions, sentences }: Message, itinerary: ItineraryOutline) {
  const name = mentions.find(({ kind }) => kind === 'place')?.name;
  const day = itinerary.find(({ placeNames }) => name && placeNames.includes(name));
  if (!name || !day || !WHICH_DAY_PHRASES.test(text)) return null;
  return { text: sentences.stopDay(name, day.dayNumber), mentionedPlaceNames: [name] };
}

/** Answers "Do I need to book anything?". */
function listBookings(message: Message, days: ItineraryOutline, places: PlaceFacts[]) {
  const { text, mentions, sentences } = message;
  const asksAboutBooking = listValues(text, PLACE_TOPIC_PHRASES).includes('reservation');
  if (!asksAboutBooking || mentions.length > 0) return null;

  const names = days
    .flatMap(({ placeNames }) => placeNames)
    .filter((name) =>
      places.some((place) => place.name === name && place.isReservationRecommended),
    );
  return {
    text: names.length > 0 ? sentences.bookings(names) : sentences.noBookings,
    mentionedPlaceNames: names,
  };
}

/** Answers "Where is dinner on day 2?". */
function listMeals({ text, sentences }: Message, day: ItineraryOutline[number]) {
  const mealType = findValue(text, MEAL_PHRASES);
  if (!mealType) return null;

  const name = day.mealPlaceNames[mealType];
  return {
    text: name ? sentences.stopDay(name, day.dayNumber) : sentences.openMeal(day.dayNumber),
    mentionedPlaceNames: name ? [name] : [],
  };
}

function findAskedDay({ text }: Message, itinerary: ItineraryOutline) {
  return itinerary.find(({ dayNumber }) => dayNumber === findNumber(text, DAY_NUMBER_PHRASES));
}

/** Returns null unless the question is about the stops of the itinerary. */
export function answerAboutItinerary(
  message: Message,
  itinerary: ItineraryOutline,
  places: PlaceFacts[],
): Answer | null {
  const day = findAskedDay(message, itinerary);
  return (
    findStopDay(message, itinerary) ??
    listBookings(message, day ? [day] : itinerary, places) ??
    (day ? listMeals(message, day) : null)
  );
}

export function describeDay(message: Message, itinerary: ItineraryOutline): Answer | null {
  const day = findAskedDay(message, itinerary);
  if (!day || day.placeNames.length === 0) return null;
  return {
    text: message.sentences.day(day.dayNumber, day.placeNames),
    mentionedPlaceNames: day.placeNames,
  };
}
