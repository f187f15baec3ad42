import { isDeepStrictEqual } from 'node:util';
import { groupBy, partition, uniq } from 'es-toolkit';
import type { Translator } from '../../../locales/getTranslator.ts';
import type { CurrentTrip } from '../conversation.ts';
import { getTripPlace, type ScheduledTrip } from '../trips/scheduledTrip.ts';
import { describeDates } from './describeItinerary.ts';

const MAX_LISTED_NAME_COUNT = 3;

type NamedStop = Pick<CurrentTrip['stops'][number], 'placeId' | 'name' | 'dayNumber'>;

function describeStops(
  translate: Translator,
  changeKey: string,
  stops: NamedStop[],
): string | null {
  if (stops.length === 0) return null;

  const form = stops.length <= MAX_LISTED_NAME_COUNT ? 'named' : 'counted';
  return translate(`assistant.revision.${changeKey}.${form}`, {
    names: stops.map(({ name }) => name),
    count: stops.length,
    dayNumber: stops[0]?.dayNumber,
  });
}

function describeMoves(
  translate: Translator,
  movedStops: NamedStop[],
  keptStops: NamedStop[],
): string | null {
  const dayNumbers = uniq(movedStops.map(({ dayNumber }) => dayNumber));
  const isDaySwap =
    dayNumbers.length === 2 && !keptStops.some(({ dayNumber }) => dayNumbers.includes(dayNumber));
  if (isDaySwap) {
    return translate('assistant.revision.swappedDays', { dayNumbers: dayNumbers.map(String) });
  }
  if (movedStops.length > MAX_LISTED_NAME_COUNT)
    return describeStops(translate, 'moved', movedStops);

  return Object.values(groupBy(movedStops, ({ dayNumber }) => dayNumber))
    .map((dayStops) => describeStops(translate, 'moved', dayStops))
    .join(' ');
}

function describeStopChanges(
  translate: Translator,
  previousTrip: CurrentTrip,
  trip: ScheduledTrip,
): (string | null)[] {
  const { days } = trip.itinerary;
  const stops = days.flatMap((day) =>
    day.stops.map(({ placeId }) => ({
      placeId,
      name: getTripPlace(trip, placeId).name,
      dayNumber: day.dayNumber,
    })),
  );
  const placeIds = new Set(stops.map(({ placeId }) => placeId));
  const previousDayNumbers = new Map(
    previousTrip.stops.map(({ placeId, dayNumber }) => [placeId, dayNumber]),
  );
  // Adding or removing a day renumbers the later ones, which does not move their stops.
  const isRenumbered = days.length !== previousTrip.itinerary.days.length;
  const [earlierStops, addedStops] = partition(stops, ({ placeId }) =>
    previousDayNumbers.has(placeId),
  );
  const [keptStops, movedStops] = partition(
    earlierStops,
    ({ placeId, dayNumber }) => previousDayNumbers.get(placeId) === dayNumber,
  );
  return [
    describeStops(translate, 'added', addedStops),
    describeStops(
      translate,
      'removed',
      previousTrip.stops.filter(({ placeId }) => !placeIds.has(placeId)),
    ),
    isRenumbered ? null : describeMoves(translate, movedStops, keptStops),
  ];
}

function describeUnchangedDays(
  translate: Translator,
  previousTrip: CurrentTrip,
  { itinerary }: ScheduledTrip,
): string | null {
  const dayNumbers = itinerary.days
    .filter((day, index) => isDeepStrictEqual(day, previousTrip.itinerary.days[index]))
    .map(({ dayNumber }) => String(dayNumber));
  const isEveryDay = dayNumbers.length === previousTrip.itinerary.days.length;
  const hasSameLength = itinerary.days.length === previousTrip.itinerary.days.length;
  if (dayNumbers.length === 0 || (isEveryDay && hasSameLength)) return null;
  return translate('assistant.revision.unchangedDays', { dayNumbers, count: dayNumbers.length });
}

/** Describes the difference between the two schedules, whatever the operations were. */
export function describeRevision(
  translate: Translator,
  previousTrip: CurrentTrip,
  trip: ScheduledTrip,
): string {
  const { request, itinerary } = trip;
  const hasNewLength = itinerary.days.length !== previousTrip.itinerary.days.length;
  const hasNewDates =
    itinerary.preferences.startDate !== previousTrip.itinerary.preferences.startDate;
  const hasNewPartySize = request.partySize !== previousTrip.request.partySize;
  const changes = [
    hasNewLength ? translate('assistant.revision.length', { count: itinerary.days.length }) : null,
    hasNewDates ? describeDates(translate, itinerary) : null,
    hasNewPartySize
      ? translate('assistant.revision.partySize', { count: request.partySize })
      : null,
    ...describeStopChanges(translate, previousTrip, trip),
  ].filter((sentence) => sentence !== null);

  const isRetimed = itinerary.days.some(({ startTime, stops }, index) => {
    const previousDay = previousTrip.itinerary.days[index];
    return startTime !== previousDay?.startTime || !isDeepStrictEqual(stops, previousDay.stops);
  });
  const summary =
    changes.join(' ') || translate(`assistant.revision.${isRetimed ? 'retimed' : 'sameStops'}`);
  const unchangedDays = describeUnchangedDays(translate, previousTrip, trip);
  return unchangedDays ? `${summary} ${unchangedDays}` : summary;
}
