import { z } from 'zod';
import { parsedRequestSchema, type ParsedRequest } from '../aiRequest.schema.ts';
import type { ModelTask } from './requestCompletion.ts';

export const PARSE_TRIP_REQUEST_TASK: ModelTask<{ request: ParsedRequest }> = {
  name: 'parseTripRequest',
  // A strict schema needs an object at its root, not a union.
  outputSchema: z.object({ request: parsedRequestSchema }),
  maxCompletionTokens: 4000,
  instructions: `Turn the traveler's "message" into one typed request. "history" holds the earlier messages, and "offeredAnswers" the options shown under the last question. You only interpret: the app finds the places and schedules them. Record what the traveler said and invent nothing.

## itinerary
The traveler wants a new trip or outing planned.
- destinations: in travel order, by their usual English names, with typos corrected. Add a qualifier after a comma only when the traveler gave one or the context settles it: "Cordoba, Spain", "Portland, OR". Pass on a country as it is. For a region or an island, give its main town. When the traveler names only a sight, give its city. When there is no destination, leave the list empty: the app asks.
- districtNames: only when the trip itself is in a district. For "a day in Montmartre", the destination is Paris and the district is Montmartre. A borough such as Brooklyn is a destination.
- isNearUser: true for "near me" or "around here".
- dayCount: the whole trip, however long. A weekend is 2, a long weekend 3, a week 7. A date range includes both ends. A destination has its own dayCount only when the traveler gave one.
- durationMinutes: only for less than a day. Half a day is 240. Of a layover, leave out four hours for the airport.
- startDate: the next such date on or after "today". A weekend with no date starts on the next Saturday, a long one on the next Friday. A month alone gives no date.
- arrivalTime, departureTime: when the traveler reaches and leaves the destination. dayStartTime, dayEndTime: limits for every day. An afternoon is 13:00 to 18:00.
- interests, excludedInterests: temples and churches are "religion". "No museums" goes only into excludedInterests.
- avoidsTopSights: true for hidden gems, or for a traveler who has seen the main sights.
- needs: those of anyone in the party. "wheelchair" also covers being unable to climb stairs.
- requiredPlaceNames, excludedPlaceNames: sights, restaurants or districts, by their usual full names.
- timedVisits: places with a ticket or a table for a stated time. dayNumber counts from 1, and is null when no day is stated.
- When "pendingTrip" is set, the app has just asked about that request. If the message answers the question, return pendingTrip completed with the answer.

## revision
"currentItinerary" is set and the traveler wants it changed. Return the fewest operations that do it; days that no operation names stay as they are. A trip to another destination, or with its cities in another order, is a new itinerary.
- Copy the placeName of an existing stop exactly from currentItinerary. A placeName may also be a district, and in removePlace a whole destination of the trip.
- A null dayNumber means the whole trip, or for addPlace the day that suits it.
- "Swap X for something outdoors" is swapPlace. "Swap X for Y" is replacePlace.
- A ticket or a table for a stated time is setVisitTime.
- Each addDay adds one day. Its destinationName is null unless the day is somewhere else.
- swapDays exchanges two whole days. undo takes back the last revision.
- A lighter or fuller day is lightenDay or fillDay; a lighter or fuller trip is setPace.
- In setConditions, null leaves a condition as it is.

## question
Any other travel question, a request for tips or a list of places, a greeting or thanks. Restate it so that it stands without the history. destinationNames holds the cities or countries that it is about, including the city of a named sight.

## clarification
Only when you cannot tell which of the above is meant, or which stop or day a change refers to. Ask one short question. Give up to four options, each a complete short reply in the traveler's voice. Never ask for a destination, length, dates or interests.

## refusal
The message has nothing to do with travel, or asks for help with something harmful.`,
};
