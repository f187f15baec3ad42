import { WEEKDAYS } from '../time/calendar.ts';
import {
  getValidIntervals,
  getWeekdayRanges,
  mergeAdjacentDays,
  type OpeningInterval,
  type OpeningRange,
} from './openingHours.ts';

/** The 18th of each month: no common holiday falls on it, so it stands for the month. */
const SAMPLE_MONTH_DAYS = Array.from(
  { length: 12 },
  (_, monthIndex) => `${String(monthIndex + 1).padStart(2, '0')}-18`,
);

function countOpenWeekdays(intervals: OpeningInterval[]): number {
  return new Set(intervals.flatMap(({ weekdays }) => weekdays)).size;
}

function sumWeeklyOpenMinutes(intervals: OpeningInterval[]): number {
  return intervals.reduce(
    (sum, { weekdays, openMinute, closeMinute }) =>
      sum + weekdays.length * (closeMinute - openMinute),
    0,
  );
}

/** Of the months with the most open weekdays, takes the one with the shortest hours. */
function getUsualIntervals(intervals: OpeningInterval[]): OpeningInterval[] {
  if (intervals.every(({ validFrom, validTo }) => validFrom === '01-01' && validTo === '12-31')) {
    return intervals;
  }
  const [usualIntervals = []] = SAMPLE_MONTH_DAYS.map((monthDay) =>
    getValidIntervals(intervals, monthDay),
  ).sort(
    (first, second) =>
      countOpenWeekdays(second) - countOpenWeekdays(first) ||
      sumWeeklyOpenMinutes(first) - sumWeeklyOpenMinutes(second),
  );
  return usualIntervals;
}

function getUsualWeek(intervals: OpeningInterval[]): { weekday: number; ranges: OpeningRange[] }[] {
  const usualIntervals = getUsualIntervals(intervals);
  const rangesByDay = WEEKDAYS.map((weekday) => getWeekdayRanges(usualIntervals, weekday));
  return WEEKDAYS.map((weekday, dayIndex) => ({
    weekday,
    ranges: mergeAdjacentDays(
      (dayOffset) => rangesByDay.at((dayIndex + dayOffset) % WEEKDAYS.length) ?? [],
    ),
  }));
}

/** Returns the hours for a day with no date: those that most open weekdays share. */
export function getUsualRanges(intervals: OpeningInterval[]): OpeningRange[] {
  const openDays = getUsualWeek(intervals)
    .filter(({ ranges }) => ranges.length > 0)
    .map(({ ranges }) => ({ ranges, key: JSON.stringify(ranges) }));
  const countDays = (key: string) => openDays.filter((day) => day.key === key).length;
  const [usualDay] = [...openDays].sort(
    (first, second) => countDays(second.key) - countDays(first.key),
  );
  return usualDay?.ranges ?? [];
}

/** What could prevent a visit on a day with no date. */
export interface UsualClosures {
  /** ISO weekdays on which the place does not open: "Closed Mondays". */
  closedWeekdays: number[];
  /** ISO weekdays on which it opens, but not for the whole visit. */
  limitedWeekdays: number[];
  /** True when it is closed for a month or more each year. */
  isSeasonal: boolean;
}

export function getUsualClosures(
  intervals: OpeningInterval[],
  startMinute: number,
  endMinute: number,
): UsualClosures {
  const openWeekdays = getUsualIntervals(intervals).flatMap(({ weekdays }) => weekdays);
  const coversVisit = ({ openMinute, closeMinute }: OpeningRange) =>
    openMinute <= startMinute && endMinute <= closeMinute;
  return {
    closedWeekdays: WEEKDAYS.filter((weekday) => !openWeekdays.includes(weekday)),
    limitedWeekdays: getUsualWeek(intervals)
      .filter(({ weekday, ranges }) => openWeekdays.includes(weekday) && !ranges.some(coversVisit))
      .map(({ weekday }) => weekday),
    isSeasonal: SAMPLE_MONTH_DAYS.some(
      (monthDay) => getValidIntervals(intervals, monthDay).length === 0,
    ),
  };
}
