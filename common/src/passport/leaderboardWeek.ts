import { addCalendarDays, getUtcDate, getWeekday, type CalendarDate } from '../time/calendar.ts';

/** Returns the Monday of the week of `instant`. Weeks start at 00:00 UTC. */
export function getWeekStartDate(instant: Date): CalendarDate {
  const utcDate = getUtcDate(instant);
  return addCalendarDays(utcDate, 1 - getWeekday(utcDate));
}
