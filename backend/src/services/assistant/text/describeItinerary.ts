import type { Interest, InterestsMessage } from '@wayfinch/common';
import type { Itinerary } from '../../../itinerary/itinerary.types.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import { isOuting } from '../trips/allocateDays.ts';
import {
  listScheduledPlaces,
  listStayDestinations,
  type ScheduledTrip,
} from '../trips/scheduledTrip.ts';
import { describeRoute } from './describeRoute.ts';

// Every sentence is derived from the built schedule, which the model never sees.

export function listInterestNames(translate: Translator, interests: Interest[]): string[] {
  return interests.map((interest) => translate(`assistant.interests.${interest}`));
}

function describeOutline(translate: Translator, trip: ScheduledTrip): string {
  const { request, itinerary } = trip;
  const names = listStayDestinations(trip).map(({ area }) => area.name);
  const outingKey = request.isNearUser ? 'nearUser' : 'outing';
  const lengthKey = isOuting(request) ? outingKey : itinerary.preferences.pace;
  const count = itinerary.days.length;
  const length = translate(`assistant.opening.${lengthKey}`, {
    names,
    count,
    numeral: translate(`assistant.numerals.${count}`),
  });
  const route = describeRoute(translate, trip);
  return translate(`assistant.opening.${route ? 'withRoute' : 'withoutRoute'}`, { length, route });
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
    describeOutline(translate, trip),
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
