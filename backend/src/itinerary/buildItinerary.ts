import { groupBy, sortBy, sum, sumBy } from 'es-toolkit';
import { createItineraryDay } from './day/createItineraryDay.ts';
import { createDayContexts, type DayContext } from './day/dayContext.ts';
import { DEFAULT_PREFERENCES } from './defaultPreferences.ts';
import type { BuildItineraryInput, Itinerary, ItineraryNotice, Stay } from './itinerary.types.ts';
import { listDayNotices, listPlaceIds, listPlaceNotices } from './notices.ts';
import { createRegionLookup } from './region.ts';
import { outlineStay } from './trip/outlineStay.ts';
import type { DayDraft } from './trip/planDays.ts';
import { planRegionDays } from './trip/planRegionDays.ts';
import { getReducedDayCount, resizeStays } from './trip/resizeStays.ts';
import type { SchedulingRequest } from './trip/schedulingRequest.ts';

interface TripDraft {
  stays: Stay[];
  contexts: DayContext[];
  /** The days that are not locked. */
  drafts: DayDraft[];
}

function countDays(stays: Stay[]): number {
  return sumBy(stays, ({ dayCount }) => dayCount);
}

function getFirstDayNumber(stays: Stay[], stayIndex: number): number {
  return 1 + countDays(stays.slice(0, stayIndex));
}

function planUnlockedDays(contexts: DayContext[], { lockedDays, getRegion }: SchedulingRequest) {
  const usedIds = new Set(listPlaceIds(lockedDays));
  const unlockedContexts = contexts.filter(({ dayNumber }) =>
    lockedDays.every((day) => day.dayNumber !== dayNumber),
  );
  const contextsByRegionId = groupBy(unlockedContexts, ({ region }) => region.id);
  return Object.entries(contextsByRegionId).flatMap(([regionId, regionContexts]) => {
    const candidates = getRegion(regionId).candidates.filter(({ id }) => !usedIds.has(id));
    const drafts = planRegionDays(candidates, regionContexts);
    for (const visit of drafts.flatMap(({ route }) => route)) usedIds.add(visit.candidate.id);
    return drafts;
  });
}

/** Plans the trip, and plans it again with resized stays for as long as a day is underfilled. */
function draftTrip(request: SchedulingRequest): TripDraft {
  const { stays, preferences, getRegion } = request;
  const outlines = stays.flatMap((stay, stayIndex) =>
    outlineStay(stay, getFirstDayNumber(stays, stayIndex), request),
  );
  const contexts = createDayContexts(outlines, preferences, getRegion);
  const drafts = planUnlockedDays(contexts, request);

  // Removing a day before a locked day would change the number and date of the locked day.
  const lastLockedDayNumber = Math.max(0, ...request.lockedDays.map((day) => day.dayNumber));
  const dayCounts = stays.map((stay, stayIndex) => {
    const firstDayNumber = getFirstDayNumber(stays, stayIndex);
    const removableDrafts = drafts.filter(
      ({ context: { dayNumber } }) =>
        dayNumber > lastLockedDayNumber &&
        dayNumber >= firstDayNumber &&
        dayNumber < firstDayNumber + stay.dayCount,
    );
    return getReducedDayCount(stay, removableDrafts);
  });
  if (sum(dayCounts) === outlines.length) return { stays, contexts, drafts };
  return draftTrip({ ...request, stays: resizeStays(stays, dayCounts) });
}

/** A stay that only handed days to another is not reported: the trip has the requested length. */
function listStayNotices(requestedStays: Stay[], plannedStays: Stay[]): ItineraryNotice[] {
  const isShortened = countDays(plannedStays) < countDays(requestedStays);
  return requestedStays.flatMap(({ destinationId, dayCount: requestedDayCount }, stayIndex) => {
    const dayCount = plannedStays[stayIndex]?.dayCount ?? 0;
    if (!isShortened || dayCount >= requestedDayCount) return [];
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
