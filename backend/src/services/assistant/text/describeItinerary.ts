import type { Interest, InterestsMessage } from '@wayfinch/common';
import type { Itinerary } from '../../../itinerary/itinerary.types.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import { isOuting } from '../trips/allocateDays.ts';
import {
  getTripDestination,
  listScheduledPlaces,
  listStayDestinations,
  type ScheduledTrip,
} from '../trips/scheduledTrip.ts';

// Every sentence is derived from the built schedule, which the model never sees.

const MAX_NAMED_DISTRICT_COUNT = 5;

export function listInterestNames(translate: Translator, interests: Interest[]): string[] {
  return interests.map((interest) => translate(`assistant.interests.${interest}`));
}

function describeLength(translate: Translator, trip: ScheduledTrip): string {
  const { request, itinerary } = trip;
  const names = listStayDestinations(trip).map(({ area }) => area.name);
  if (!isOuting(request)) {
    return translate(`assistant.opening.${itinerary.preferences.pace}`, {
      names,
      count: itinerary.days.length,
    });
  }
  const key = request.isNearUser ? 'assistant.opening.nearUser' : 'assistant.opening.outing';
  return translate(key, { names, count: listScheduledPlaces(trip).length });
}

function describeRoute(translate: Translator, trip: ScheduledTrip): string | null {
  if (listStayDestinations(trip).length > 1) return null;

  const areaNames = trip.itinerary.days.flatMap((day) =>
    day.isDayTrip ? [getTripDestination(trip, day.destinationId).area.name] : day.districts,
  );
  const names = [...new Set(areaNames)].slice(0, MAX_NAMED_DISTRICT_COUNT);
  return names.length > 0 ? translate('assistant.opening.route', { names }) : null;
}

export function describeDates(translate: Translator, { days }: Itinerary): string | null {
  const startDate = days[0]?.date;
  const endDate = days.at(-1)?.date;
  if (!startDate || !endDate) return null;
  return translate('assistant.opening.dates', {
    count: days.length,
    startDate: new Date(startDate),
    endDate: new Date(endDate),
  });
}

function describeInterests(translate: Translator, trip: ScheduledTrip): string | null {
  const { interests } = trip.itinerary.preferences;
  const matchingPlaces = listScheduledPlaces(trip).filter((place) =>
    place.interests.some((interest) => interests.includes(interest)),
  );
  if (matchingPlaces.length === 0) return null;

  const coveredInterests = interests.filter((interest) =>
    matchingPlaces.some((place) => place.interests.includes(interest)),
  );
  return translate('assistant.opening.interests', {
    count: matchingPlaces.length,
    interests: listInterestNames(translate, coveredInterests),
  });
}

function describeConditions(translate: Translator, trip: ScheduledTrip): string[] {
  const { hasChildren, isRainy, isLowBudget } = trip.itinerary.preferences;
  const places = listScheduledPlaces(trip);
  const conditions = [
    {
      key: 'childFriendly',
      isRequested: hasChildren,
      matches: places.filter((place) => place.isChildFriendly),
    },
    { key: 'indoors', isRequested: isRainy, matches: places.filter((place) => place.isIndoor) },
    {
      key: 'free',
      isRequested: isLowBudget,
      matches: places.filter((place) => place.priceLevel === 0),
    },
  ];
  return conditions
    .filter(({ isRequested, matches }) => isRequested && matches.length > 0)
    .map(({ key, matches }) => {
      const share = matches.length === places.length ? 'all' : 'some';
      return translate(`assistant.opening.${key}.${share}`, { count: matches.length });
    });
}

export function describeItinerary(translate: Translator, trip: ScheduledTrip): string {
  const sentences = [
    describeLength(translate, trip),
    describeRoute(translate, trip),
    describeInterests(translate, trip),
    ...describeConditions(translate, trip),
    describeDates(translate, trip.itinerary),
  ];
  return sentences.filter((sentence) => sentence !== null).join(' ');
}

/** Words the form "Plan from my interests" as the user's message. */
export function describeInterestsMessage(
  translate: Translator,
  name: string,
  { dayCount, startDate, interests, pace }: InterestsMessage,
): string {
  const parts = [
    translate('assistant.titles.trip', { names: [name], count: dayCount }),
    ...(startDate
      ? [translate('assistant.form.startDate', { startDate: new Date(startDate) })]
      : []),
    ...listInterestNames(translate, interests),
    translate(`assistant.form.pace.${pace}`),
  ];
  return parts.join(', ');
}
