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

const DAY_OFFSETS = [-1, 0, 1];

interface CalendarDay {
  monthDay: string;
  weekday: number;
}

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

function getCalendarDay(date: CalendarDate): CalendarDay {
  return { monthDay: date.slice(5).replace('02-29', '02-28'), weekday: getWeekday(date) };
}

function getDayRanges(intervals: OpeningInterval[], day: CalendarDay): OpeningRange[] {
  return getWeekdayRanges(getValidIntervals(intervals, day.monthDay), day.weekday);
}

/** Returns the ranges that start on `date`, earliest first. */
export function getOpeningRanges(intervals: OpeningInterval[], date: CalendarDate): OpeningRange[] {
  return getDayRanges(intervals, getCalendarDay(date));
}

/**
 * Returns the ranges that overlap the day at dayOffset 0, in minutes from its midnight. Ranges
 * that touch are merged, so a place that stays open through midnight has one range.
 */
export function mergeAdjacentDays(
  getRanges: (dayOffset: number) => OpeningRange[],
): OpeningRange[] {
  const mergedRanges: OpeningRange[] = [];
  for (const dayOffset of DAY_OFFSETS) {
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

/** Returns `getOverlappingRanges` for one date, with the date arithmetic done once. */
export function createOverlappingRangeLookup(date: CalendarDate) {
  const adjacentDays = DAY_OFFSETS.map((dayOffset) =>
    getCalendarDay(addCalendarDays(date, dayOffset)),
  );
  return (intervals: OpeningInterval[]): OpeningRange[] => {
    const rangesByDay = adjacentDays.map((day) => getDayRanges(intervals, day));
    return mergeAdjacentDays((dayOffset) => rangesByDay[DAY_OFFSETS.indexOf(dayOffset)] ?? []);
  };
}

/** Returns the ranges that overlap `date`, including one that started the evening before. */
export function getOverlappingRanges(
  intervals: OpeningInterval[],
  date: CalendarDate,
): OpeningRange[] {
  return createOverlappingRangeLookup(date)(intervals);
}
