import type { MealType } from '../places/placeTaxonomy.ts';
import { MINUTES_PER_DAY } from '../time/calendar.ts';
import type { OpeningRange } from './openingHours.ts';

const TIME_STEP_MINUTES = 5;

export const EARLIEST_MEAL_MINUTE: Record<MealType, number> = {
  lunch: 12 * 60,
  dinner: 19 * 60,
};

export type ScheduleConflict =
  | { type: 'closedAllDay' }
  | { type: 'alreadyClosed'; closeMinute: number }
  | { type: 'closesDuringVisit'; closeMinute: number }
  /** Only with a fixed start time: any other visit waits for the opening. */
  | { type: 'notYetOpen'; openMinute: number }
  | { type: 'fixedTimeMissed'; lateMinutes: number }
  | { type: 'pastMidnight' };

export interface VisitConstraints {
  /** Null means that the hours are unknown. */
  openingRanges: OpeningRange[] | null;
  durationMinutes: number;
  mealType: MealType | null;
  fixedStartMinute: number | null;
}

export function roundUpToTimeStep(minutes: number): number {
  return Math.ceil(minutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
}

/** A fixed start time overrides both the meal time and the opening time. */
export function getVisitStartMinute(visit: VisitConstraints, arrivalMinute: number): number {
  if (visit.fixedStartMinute !== null) {
    const isOnTime = arrivalMinute <= visit.fixedStartMinute;
    return isOnTime ? visit.fixedStartMinute : roundUpToTimeStep(arrivalMinute);
  }
  const mealMinute = visit.mealType ? EARLIEST_MEAL_MINUTE[visit.mealType] : 0;
  const readyMinute = roundUpToTimeStep(Math.max(arrivalMinute, mealMinute));
  const range = visit.openingRanges?.find(({ closeMinute }) => closeMinute > readyMinute);
  return range ? Math.max(readyMinute, roundUpToTimeStep(range.openMinute)) : readyMinute;
}

function findOpeningConflict(
  { openingRanges, durationMinutes }: VisitConstraints,
  startMinute: number,
): ScheduleConflict | null {
  if (!openingRanges) return null;

  const range = openingRanges.find(({ closeMinute }) => closeMinute > startMinute);
  if (!range) {
    const lastRange = openingRanges.at(-1);
    // A negative openMinute belongs to the evening before.
    if (!lastRange || lastRange.openMinute < 0) return { type: 'closedAllDay' };
    return { type: 'alreadyClosed', closeMinute: lastRange.closeMinute };
  }
  if (startMinute < range.openMinute) return { type: 'notYetOpen', openMinute: range.openMinute };
  if (startMinute + durationMinutes > range.closeMinute) {
    return { type: 'closesDuringVisit', closeMinute: range.closeMinute };
  }
  return null;
}

/** Returns the most serious conflict of a visit that starts at `startMinute`. */
export function findVisitConflict(
  visit: VisitConstraints,
  startMinute: number,
): ScheduleConflict | null {
  const openingConflict = findOpeningConflict(visit, startMinute);
  if (openingConflict) return openingConflict;
  if (visit.fixedStartMinute !== null && startMinute > visit.fixedStartMinute) {
    return { type: 'fixedTimeMissed', lateMinutes: startMinute - visit.fixedStartMinute };
  }
  return startMinute + visit.durationMinutes > MINUTES_PER_DAY ? { type: 'pastMidnight' } : null;
}
