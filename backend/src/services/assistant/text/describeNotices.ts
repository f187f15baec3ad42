import { MAX_ITINERARY_DAY_COUNT } from '@wayfinch/common';
import { groupBy, uniq } from 'es-toolkit';
import type { ItineraryNotice } from '../../../itinerary/itinerary.types.ts';
import type { Translator } from '../../../locales/getTranslator.ts';
import { isOuting } from '../trips/allocateDays.ts';
import { getTripDestination, getTripPlace, type ScheduledTrip } from '../trips/scheduledTrip.ts';

interface NoticeText {
  key: string;
  values?: Record<string, unknown>;
  /** The place or the day that the sentence lists among its `items`. */
  item?: string;
}

function toNoticeText(trip: ScheduledTrip, notice: ItineraryNotice): NoticeText {
  const key = notice.type;
  switch (notice.type) {
    case 'fewerDays': {
      const { destinationId, dayCount, requestedDayCount } = notice;
      const { name } = getTripDestination(trip, destinationId).area;
      return { key, values: { name, count: dayCount, requestedDayCount } };
    }
    case 'dayTrip': {
      const { name } = getTripDestination(trip, notice.destinationId).area;
      return { key, values: { name, dayNumber: notice.dayNumber } };
    }
    case 'emptyDay':
    case 'dayNotRefilled':
      return { key, item: String(notice.dayNumber) };
    case 'outsideFocus':
      return { key, values: { names: notice.names }, item: String(notice.dayNumber) };
    case 'mealNotScheduled':
      return { key: `${key}.${notice.mealType}`, item: String(notice.dayNumber) };
    case 'topSightClosed':
      return { key, item: getTripPlace(trip, notice.placeId).name };
    case 'placeNotScheduled':
      return { key: `${key}.${notice.cause}`, item: getTripPlace(trip, notice.placeId).name };
    case 'visitTimeNotSet':
      return {
        key,
        values: { name: getTripPlace(trip, notice.placeId).name, time: notice.startTime },
      };
    case 'revisionNotApplied': {
      const { operation, cause } = notice;
      const name = 'placeId' in operation ? getTripPlace(trip, operation.placeId).name : null;
      const count = trip.itinerary.days.length;
      return { key: `${key}.${cause}`, values: { name, count, limit: MAX_ITINERARY_DAY_COUNT } };
    }
  }
}

/** Notices that differ only in their place or day share one sentence. */
export function describeNotices(translate: Translator, trip: ScheduledTrip): string[] {
  const texts = trip.itinerary.notices
    .filter(({ type }) => type !== 'topSightClosed' || !isOuting(trip.request))
    .map((notice) => toNoticeText(trip, notice));
  const groups = groupBy(texts, ({ key, values }) => JSON.stringify([key, values]));
  return Object.values(groups).flatMap((group) => {
    const items = uniq(group.flatMap(({ item }) => item ?? []));
    return group
      .slice(0, 1)
      .map(({ key, values }) =>
        translate(`assistant.notices.${key}`, { items, count: items.length, ...values }),
      );
  });
}
