import {
  addCalendarDays,
  getCalendarDayDifference,
  MAX_PLAN_DAY_COUNT,
  type CalendarDate,
} from '@wayfinch/common';

/** Includes both dates. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function createDateRange(startDate: CalendarDate, dayCount: number): DateRange {
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) };
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return getCalendarDayDifference(endDate, startDate) + 1;
}

export function findDateRangeIssue(
  range: DateRange | null,
): 'endBeforeStart' | 'tooManyDays' | null {
  if (!range) return null;
  if (range.endDate < range.startDate) return 'endBeforeStart';
  return countRangeDays(range) > MAX_PLAN_DAY_COUNT ? 'tooManyDays' : null;
}
