import { z } from 'zod';
import {
  addCalendarDays,
  getWeekday,
  MINUTES_PER_DAY,
  type CalendarDate,
} from '../time/calendar.ts';

/** A weekly opening time that applies every year from `validFrom` through `validTo` (`MM-DD`). */
export const openingIntervalSchema = z.object({
  weekdays: z.array(z.int()),
  openMinute: z.int(),
  /** Above MINUTES_PER_DAY when the place closes after midnight. */
  closeMinute: z.int(),
  validFrom: z.string(),
  validTo: z.string(),
});
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;

export type OpeningRange = Pick<OpeningInterval, 'openMinute' | 'closeMinute'>;

export function getValidIntervals(
  intervals: OpeningInterval[],
  monthDay: string,
): OpeningInterval[] {
  return intervals.filter(({ validFrom, validTo }) => validFrom <= monthDay && monthDay <= validTo);
}

export function getWeekdayRanges(intervals: OpeningInterval[], weekday: number): OpeningRange[] {
  return intervals
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .map(({ openMinute, closeMinute }) => ({ openMinute, closeMinute }))
    .sort((first, second) => first.openMinute - second.openMinute);
}

/** Returns the ranges that start on `date`, earliest first. */
export function getOpeningRanges(intervals: OpeningInterval[], date: CalendarDate): OpeningRange[] {
  const monthDay = date.slice(5).replace('02-29', '02-28');
  return getWeekdayRanges(getValidIntervals(intervals, monthDay), getWeekday(date));
}

/**
 * Returns the ranges that overlap the day at dayOffset 0, in minutes from its midnight. Ranges
 * that touch are merged, so a place that stays open through midnight has one range.
 */
export function mergeAdjacentDays(
  getRanges: (dayOffset: number) => OpeningRange[],
): OpeningRange[] {
  const mergedRanges: OpeningRange[] = [];
  for (const dayOffset of [-1, 0, 1]) {
    for (const range of getRanges(dayOffset)) {
      const openMinute = range.openMinute + dayOffset * MINUTES_PER_DAY;
      const closeMinute = range.closeMinute + dayOffset * MINUTES_PER_DAY;
      const lastRange = mergedRanges.at(-1);
      if (lastRange && openMinute <= lastRange.closeMinute) {
        lastRange.closeMinute = Math.max(lastRange.closeMinute, closeMinute);
      } else {
        mergedRanges.push({ openMinute, closeMinute });
      }
    }
  }
  return mergedRanges.filter(
    ({ openMinute, closeMinute }) => closeMinute > 0 && openMinute < MINUTES_PER_DAY,
  );
}

/** Returns the ranges that overlap `date`, including one that started the evening before. */
export function getOverlappingRanges(
  intervals: OpeningInterval[],
  date: CalendarDate,
): OpeningRange[] {
  return mergeAdjacentDays((dayOffset) =>
    getOpeningRanges(intervals, addCalendarDays(date, dayOffset)),
  );
}
