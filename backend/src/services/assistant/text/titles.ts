import { MAX_PLAN_TITLE_LENGTH } from '@wayfinch/common';
import { truncateText } from '../../../clients/sanitizeModelText.ts';
import type { ItineraryDay } from '../../../itinerary/itinerary.types.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import { isOuting } from '../trips/allocateDays.ts';
import { getShortDistrictName } from '../trips/districtPlaces.ts';
import {
  getTripDestination,
  listStayDestinations,
  type ScheduledTrip,
} from '../trips/scheduledTrip.ts';

export function getTripTitle(translate: Translator, trip: ScheduledTrip): string {
  const names = listStayDestinations(trip).map(({ area }) => area.name);
  const isPartOfDay = isOuting(trip.request) && trip.itinerary.preferences.dayEndTime !== null;
  const title = translate(isPartOfDay ? 'assistant.titles.outing' : 'assistant.titles.trip', {
    names,
    count: trip.itinerary.days.length,
  });
  return truncateText(title, MAX_PLAN_TITLE_LENGTH);
}

/** Names the destination too when the trip visits more than one. */
export function getDayTitle(translate: Translator, trip: ScheduledTrip, day: ItineraryDay): string {
  const { name } = getTripDestination(trip, day.destinationId).area;
  if (day.isDayTrip) return translate('assistant.titles.dayTrip', { name });

  const [from, to] = day.districts.map(getShortDistrictName);
  if (!from) return name;

  const districts = to ? translate('assistant.titles.districtRange', { from, to }) : from;
  const hasOneDestination = listStayDestinations(trip).length === 1;
  return hasOneDestination
    ? districts
    : translate('assistant.titles.dayInDestination', { name, districts });
}
