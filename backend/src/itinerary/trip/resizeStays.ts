import { minBy, partition, sumBy } from 'es-toolkit';
import { isMainSight } from '../candidateRules.ts';
import { getSightMinutes } from '../day/insertVisit.ts';
import type { Stay } from '../itinerary.types.ts';
import type { DayDraft } from './planDays.ts';

const MIN_DAY_SIGHT_MINUTES = 135;
/** A day with a short window needs sights for only this share of it. */
const MIN_WINDOW_SHARE = 0.25;

export interface DraftStay extends Stay {
  /** True once the stay has run out of places. */
  isExhausted?: boolean;
}

export function hasTooFewSights({ route, context }: DayDraft): boolean {
  const windowMinutes = context.endMinute - context.startMinute;
  return getSightMinutes(route) < Math.min(MIN_DAY_SIGHT_MINUTES, windowMinutes * MIN_WINDOW_SHARE);
}

/** The day of an arrival or a departure stays, even when it is empty, to keep the dates. */
function isUnderfilled(draft: DayDraft): boolean {
  const { route, context } = draft;
  if (context.isTravelDay) return false;
  if (route.some(({ candidate }) => isMainSight(candidate, context.preferences))) return false;
  return hasTooFewSights(draft);
}

/** Removes the empty days, and half of the sparse ones, whose sights may then fill the others. */
export function getReducedDayCount({ dayCount }: Stay, stayDrafts: DayDraft[]): number {
  const [emptyDrafts, sparseDrafts] = partition(
    stayDrafts.filter(isUnderfilled),
    ({ route }) => getSightMinutes(route) === 0,
  );
  const nonEmptyDayCount = dayCount - emptyDrafts.length;
  if (nonEmptyDayCount === 0) return 0;
  return Math.max(1, nonEmptyDayCount - Math.ceil(sparseDrafts.length / 2));
}

function sumFlexibleDays(stays: Stay[]): number {
  return sumBy(stays, ({ isFlexible, dayCount }) => (isFlexible ? dayCount : 0));
}

/**
 * Shortens `stays` to `dayCounts`. Each day that a flexible stay loses goes to the shortest
 * flexible one that has not run out of places.
 */
export function resizeStays(stays: DraftStay[], dayCounts: number[]): DraftStay[] {
  const resizedStays = stays.map((stay, stayIndex) => {
    const dayCount = dayCounts[stayIndex] ?? stay.dayCount;
    return { ...stay, dayCount, isExhausted: stay.isExhausted || dayCount < stay.dayCount };
  });
  const receivers = resizedStays.filter(
    ({ isFlexible, isExhausted }) => isFlexible && !isExhausted,
  );
  const freedDayCount = sumFlexibleDays(stays) - sumFlexibleDays(resizedStays);
  for (let index = 0; index < freedDayCount; index++) {
    const receiver = minBy(receivers, ({ dayCount }) => dayCount);
    if (receiver) receiver.dayCount++;
  }
  return resizedStays;
}
