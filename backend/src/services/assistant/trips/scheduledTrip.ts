import type { TripRequest } from '../../../clients/aiRequest.schema.ts';
import type { Itinerary } from '../../../itinerary/itinerary.types.ts';
import type { CandidatePlace } from '../../../models/place.model.ts';
import type { SuggestionTexts, UnresolvedName } from './resolveSuggestions.ts';
import type { TripDestination } from './tripDestinations.ts';

/** The scheduler's result, with everything that is needed to present it. */
export interface ScheduledTrip {
  request: TripRequest;
  itinerary: Itinerary;
  destinations: TripDestination[];
  /** Takes precedence over the reason and the tip that are stored with a place. */
  suggestionTexts: SuggestionTexts[];
  unresolvedNames: UnresolvedName[];
}

export function getTripPlace({ destinations }: ScheduledTrip, placeId: string): CandidatePlace {
  for (const { candidates } of destinations) {
    const place = candidates.find(({ id }) => id === placeId);
    if (place) return place;
  }
  throw new Error(`placeId ${placeId} is not a candidate of the trip`);
}

export function getTripDestination(
  { destinations }: ScheduledTrip,
  destinationId: string,
): TripDestination {
  const destination = destinations.find(({ id }) => id === destinationId);
  if (!destination) throw new Error(`destinationId ${destinationId} is not part of the trip`);
  return destination;
}

export function listScheduledPlaces(
  trip: ScheduledTrip,
  days = trip.itinerary.days,
): CandidatePlace[] {
  return days.flatMap(({ stops }) => stops.map(({ placeId }) => getTripPlace(trip, placeId)));
}

/** Returns the destinations that the traveler stays in, in travel order and without day trips. */
export function listStayDestinations(trip: ScheduledTrip): TripDestination[] {
  const destinationIds = trip.itinerary.days
    .filter((day) => !day.isDayTrip)
    .map((day) => day.destinationId);
  return [...new Set(destinationIds)].map((id) => getTripDestination(trip, id));
}
