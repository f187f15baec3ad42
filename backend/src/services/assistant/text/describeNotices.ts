import { MAX_ITINERARY_DAY_COUNT, mealTypeSchema } from '@wayfinch/common';
import type { ItineraryNotice } from '../../../itinerary/itinerary.types.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import { isOuting } from '../trips/allocateDays.ts';
import { getTripDestination, getTripPlace, type ScheduledTrip } from '../trips/scheduledTrip.ts';

type MealNotice = Extract<ItineraryNotice, { type: 'mealNotScheduled' }>;
type SingleNotice = Exclude<ItineraryNotice, { type: 'mealNotScheduled' | 'topSightClosed' }>;

function describeNotice(translate: Translator, trip: ScheduledTrip, notice: SingleNotice): string {
  const key = `assistant.notices.${notice.type}`;
  switch (notice.type) {
    case 'fewerDays': {
      const { name } = getTripDestination(trip, notice.destinationId).area;
      return translate(key, {
        name,
        count: notice.dayCount,
        requestedDayCount: notice.requestedDayCount,
      });
    }
    case 'dayTrip': {
      const { name } = getTripDestination(trip, notice.destinationId).area;
      return translate(key, { name, dayNumber: notice.dayNumber });
    }
    case 'emptyDay':
      return translate(key, { dayNumber: notice.dayNumber });
    case 'placeNotScheduled':
      return translate(`${key}.${notice.cause}`, { name: getTripPlace(trip, notice.placeId).name });
    case 'revisionNotApplied': {
      const { operation, cause } = notice;
      const name = 'placeId' in operation ? getTripPlace(trip, operation.placeId).name : null;
      return translate(`${key}.${cause}`, {
        name,
        count: trip.itinerary.days.length,
        limit: MAX_ITINERARY_DAY_COUNT,
      });
    }
  }
}

/** One sentence per meal, however many days lack it. */
function describeMealNotices(translate: Translator, notices: MealNotice[]): string[] {
  return mealTypeSchema.options.flatMap((mealType) => {
    const dayNumbers = notices
      .filter((notice) => notice.mealType === mealType)
      .map(({ dayNumber }) => String(dayNumber));
    if (dayNumbers.length === 0) return [];
    return translate(`assistant.notices.mealNotScheduled.${mealType}`, {
      dayNumbers,
      count: dayNumbers.length,
    });
  });
}

function describeClosedSights(translate: Translator, trip: ScheduledTrip): string[] {
  const names = trip.itinerary.notices
    .filter((notice) => notice.type === 'topSightClosed')
    .map(({ placeId }) => getTripPlace(trip, placeId).name);
  if (names.length === 0 || isOuting(trip.request)) return [];
  return [translate('assistant.notices.topSightClosed', { names, count: names.length })];
}

export function describeNotices(translate: Translator, trip: ScheduledTrip): string[] {
  const { notices } = trip.itinerary;
  const mealNotices = notices.filter((notice) => notice.type === 'mealNotScheduled');
  const sentences = notices
    .filter((notice) => notice.type !== 'mealNotScheduled' && notice.type !== 'topSightClosed')
    .map((notice) => describeNotice(translate, trip, notice));
  return [
    ...new Set(sentences),
    ...describeClosedSights(translate, trip),
    ...describeMealNotices(translate, mealNotices),
  ];
}
