import type { TripRequest } from '@wayfinch/backend/src/clients/aiRequest.schema.ts';
import { isOuting } from '@wayfinch/backend/src/services/assistant/trips/allocateDays.ts';
import type { Message } from '../message/readMessage.ts';
import { locateDestinations } from '../trip/parseNames.ts';
import { mergeTrips } from '../trip/parseTrip.ts';
import { startsWithPhrase } from '../vocabulary/phrases.ts';
import { FIRST_STAY_PHRASES } from '../vocabulary/revisions.ts';

/** Reads the changes that need a new itinerary: "make it a full day" and "Porto first". */
export function findReplannedTrip(
  message: Message,
  statedTrip: TripRequest,
  currentTrip: TripRequest,
): TripRequest | null {
  if (statedTrip.dayCount !== null && isOuting(currentTrip)) {
    return mergeTrips(currentTrip, statedTrip);
  }

  const firstName = locateDestinations(message).find(({ textAfter }) =>
    startsWithPhrase(textAfter, FIRST_STAY_PHRASES),
  )?.mention.name;
  const firstStay = currentTrip.destinations.find(({ name }) => name === firstName);
  if (!firstStay) return null;

  const laterStays = currentTrip.destinations.filter((stay) => stay !== firstStay);
  return { ...currentTrip, destinations: [firstStay, ...laterStays] };
}
