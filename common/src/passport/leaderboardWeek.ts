import { addCalendarDays, getWeekday, type CalendarDate } from '../time/calendar.ts';

/** Returns the Monday of the week of `instant`. Weeks start at 00:00 UTC. */
export function getWeekStartDate(instant: Date): CalendarDate {
  const utcDate = instant.toISOString().slice(0, 10);
  return addCalendarDays(utcDate, 1 - getWeekday(utcDate));
}
