import { uniq } from 'es-toolkit';
import { isEligible } from './candidateRules.ts';
import type { DayContext } from './day/dayContext.ts';
import { listSights } from './day/visits.ts';
import type {
  Candidate,
  ItineraryDay,
  ItineraryNotice,
  ItineraryPreferences,
  UnscheduledCause,
} from './itinerary.types.ts';

export function listPlaceIds(days: ItineraryDay[]): string[] {
  return days.flatMap(({ stops }) => stops.map(({ placeId }) => placeId));
}

function isClosedAllDay(candidate: Candidate, { region, date }: DayContext): boolean {
  return region.getOpeningRanges(candidate, date)?.length === 0;
}

/** Returns why none of the days of `contexts` holds the place. */
export function getUnscheduledCause(placeId: string, contexts: DayContext[]): UnscheduledCause {
  const closures = contexts.flatMap((context) => {
    const candidate = context.region.candidates.find(({ id }) => id === placeId);
    return candidate ? [isClosedAllDay(candidate, context)] : [];
  });
  if (closures.length === 0) return 'tooFar';
  return closures.includes(false) ? 'noTime' : 'closed';
}

/** Reports the required places and the closed top sights that `days` leave out. */
export function listPlaceNotices(
  days: ItineraryDay[],
  contexts: DayContext[],
  preferences: ItineraryPreferences,
): ItineraryNotice[] {
  const { requiredPlaceIds, excludedPlaceIds } = preferences;
  const handledIds = [...listPlaceIds(days), ...excludedPlaceIds];
  const topSightIds = uniq(contexts.map(({ region }) => region))
    .flatMap(({ candidates }) => candidates)
    .filter((candidate) => candidate.isTopSight && isEligible(candidate, preferences))
    .map(({ id }) => id);

  return uniq([...requiredPlaceIds, ...topSightIds])
    .filter((placeId) => !handledIds.includes(placeId))
    .flatMap((placeId): ItineraryNotice[] => {
      const cause = getUnscheduledCause(placeId, contexts);
      if (requiredPlaceIds.includes(placeId))
        return [{ type: 'placeNotScheduled', placeId, cause }];
      return cause === 'closed' ? [{ type: 'topSightClosed', placeId }] : [];
    });
}

function listFocusNotices(day: ItineraryDay, { preferences }: DayContext): ItineraryNotice[] {
  const areas = preferences.focusAreas.filter((area) => area.destinationId === day.destinationId);
  const expectedIds = [
    ...areas.flatMap(({ placeIds }) => placeIds),
    ...preferences.requiredPlaceIds,
  ];
  const isOutside = listSights(day.stops).some(({ placeId }) => !expectedIds.includes(placeId));
  if (areas.length === 0 || !isOutside) return [];
  return [{ type: 'outsideFocus', dayNumber: day.dayNumber, names: areas.map(({ name }) => name) }];
}

export function listDayNotices(day: ItineraryDay, context: DayContext): ItineraryNotice[] {
  const { dayNumber, destinationId, stops } = day;
  if (stops.length === 0) return [{ type: 'emptyDay', dayNumber }];

  const mealNotices = context.mealTypes
    .filter((mealType) => stops.every((stop) => stop.mealType !== mealType))
    .map((mealType): ItineraryNotice => ({ type: 'mealNotScheduled', dayNumber, mealType }));
  const areaNotices: ItineraryNotice[] = day.isDayTrip
    ? [{ type: 'dayTrip', dayNumber, destinationId }]
    : listFocusNotices(day, context);
  return [...areaNotices, ...mealNotices];
}
