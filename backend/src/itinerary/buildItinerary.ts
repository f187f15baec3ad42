import { groupBy, partition, sortBy, sumBy } from 'es-toolkit';
import { isMainSight } from './candidateRules.ts';
import { createItineraryDay } from './day/createItineraryDay.ts';
import { createDayContexts, type DayContext } from './day/dayContext.ts';
import { getSightMinutes } from './day/insertVisit.ts';
import { DEFAULT_PREFERENCES } from './defaultPreferences.ts';
import type { BuildItineraryInput, Itinerary, ItineraryNotice, Stay } from './itinerary.types.ts';
import { listDayNotices, listPlaceIds, listPlaceNotices } from './notices.ts';
import { createRegionLookup } from './region.ts';
import { outlineStay } from './trip/outlineStay.ts';
import { planDays, type DayDraft } from './trip/planDays.ts';
import type { SchedulingRequest } from './trip/schedulingRequest.ts';

const MIN_DAY_SIGHT_MINUTES = 135;
/** A day with a short window needs sights for only this share of it. */
const MIN_WINDOW_SHARE = 0.25;

interface TripDraft {
  stays: Stay[];
  contexts: DayContext[];
  /** The days that are not locked. */
  drafts: DayDraft[];
}

function getFirstDayNumber(stays: Stay[], stayIndex: number): number {
  return 1 + sumBy(stays.slice(0, stayIndex), ({ dayCount }) => dayCount);
}

function planUnlockedDays(contexts: DayContext[], { lockedDays, getRegion }: SchedulingRequest) {
  const usedIds = new Set(listPlaceIds(lockedDays));
  const unlockedContexts = contexts.filter(({ dayNumber }) =>
    lockedDays.every((day) => day.dayNumber !== dayNumber),
  );
  const contextsByRegionId = groupBy(unlockedContexts, ({ region }) => region.id);
  return Object.entries(contextsByRegionId).flatMap(([regionId, regionContexts]) => {
    const candidates = getRegion(regionId).candidates.filter(({ id }) => !usedIds.has(id));
    const drafts = planDays(candidates, regionContexts);
    for (const visit of drafts.flatMap(({ route }) => route)) usedIds.add(visit.candidate.id);
    return drafts;
  });
}

/** The day of an arrival or a departure stays, even when it is empty, to keep the dates. */
function isUnderfilled({ route, context }: DayDraft): boolean {
  if (context.isTravelDay) return false;
  if (route.some(({ candidate }) => isMainSight(candidate, context.preferences))) return false;
  const windowMinutes = context.endMinute - context.startMinute;
  return getSightMinutes(route) < Math.min(MIN_DAY_SIGHT_MINUTES, windowMinutes * MIN_WINDOW_SHARE);
}

/** Removes the empty days, and half of the sparse ones, whose sights may then fill the others. */
function getReducedDayCount({ dayCount }: Stay, stayDrafts: DayDraft[]): number {
  const [emptyDrafts, sparseDrafts] = partition(
    stayDrafts.filter(isUnderfilled),
    ({ route }) => getSightMinutes(route) === 0,
  );
  const nonEmptyDayCount = dayCount - emptyDrafts.length;
  if (nonEmptyDayCount === 0) return 0;
  return Math.max(1, nonEmptyDayCount - Math.ceil(sparseDrafts.length / 2));
}

/** Plans the trip, and plans it again with shorter stays for as long as a day is underfilled. */
function draftTrip(request: SchedulingRequest): TripDraft {
  const { stays, preferences, getRegion } = request;
  const outlines = stays.flatMap((stay, stayIndex) =>
    outlineStay(stay, getFirstDayNumber(stays, stayIndex), request),
  );
  const contexts = createDayContexts(outlines, preferences, getRegion);
  const drafts = planUnlockedDays(contexts, request);

  // Removing a day before a locked day would change the number and date of the locked day.
  const lastLockedDayNumber = Math.max(0, ...request.lockedDays.map((day) => day.dayNumber));
  const reducedStays = stays.map((stay, stayIndex) => {
    const firstDayNumber = getFirstDayNumber(stays, stayIndex);
    const removableDrafts = drafts.filter(
      ({ context: { dayNumber } }) =>
        dayNumber > lastLockedDayNumber &&
        dayNumber >= firstDayNumber &&
        dayNumber < firstDayNumber + stay.dayCount,
    );
    return { ...stay, dayCount: getReducedDayCount(stay, removableDrafts) };
  });
  const isReduced = sumBy(reducedStays, ({ dayCount }) => dayCount) < outlines.length;
  return isReduced ? draftTrip({ ...request, stays: reducedStays }) : { stays, contexts, drafts };
}

function listStayNotices(requestedStays: Stay[], plannedStays: Stay[]): ItineraryNotice[] {
  return requestedStays.flatMap(({ destinationId, dayCount: requestedDayCount }, stayIndex) => {
    const dayCount = plannedStays[stayIndex]?.dayCount ?? 0;
    if (dayCount === requestedDayCount) return [];
    return [{ type: 'fewerDays', destinationId, requestedDayCount, dayCount }];
  });
}

/** Groups the candidates by area into days, and orders each day around hours, meals and pace. */
export function buildItinerary(input: BuildItineraryInput): Itinerary {
  const preferences = { ...DEFAULT_PREFERENCES, ...input.preferences };
  const lockedDays = input.lockedDays ?? [];
  const getRegion = createRegionLookup(input.destinations);
  const { stays, contexts, drafts } = draftTrip({ ...input, preferences, lockedDays, getRegion });

  const plannedDays = sortBy(drafts, [({ context }) => context.dayNumber]).map(
    ({ route, context }) => ({ day: createItineraryDay(route, context), context }),
  );
  const days = sortBy([...lockedDays, ...plannedDays.map(({ day }) => day)], ['dayNumber']);
  return {
    preferences,
    days,
    notices: [
      ...listStayNotices(input.stays, stays),
      ...listPlaceNotices(days, contexts, preferences),
      ...plannedDays.flatMap(({ day, context }) => listDayNotices(day, context)),
    ],
  };
}
