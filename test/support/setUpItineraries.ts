import { buildItinerary } from '@wayfinch/backend/src/itinerary/buildItinerary.ts';
import type {
  ItineraryDay,
  ItineraryPreferences,
} from '@wayfinch/backend/src/itinerary/itinerary.types.ts';
import { scheduleDay } from '@wayfinch/backend/src/itinerary/revision/restoreRoute.ts';
import { readCatalogDestinations } from './catalogDestinations.ts';

/** Returns helpers that build and inspect itineraries over the given catalog destinations. */
export async function setUpItineraries(slugs: string[]) {
  const destinations = await readCatalogDestinations(slugs);
  const listSteps = (days: ItineraryDay[]) =>
    days.flatMap((day) => scheduleDay({ destinations }, day).steps);
  return {
    destinations,
    listSteps,
    listPlaces: (days: ItineraryDay[]) => listSteps(days).map(({ stop }) => stop.place),
    buildTrip: (
      destinationId: string,
      dayCount: number,
      preferences: Partial<ItineraryPreferences> = {},
    ) => buildItinerary({ stays: [{ destinationId, dayCount }], destinations, preferences }),
  };
}
