import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

export const MINUTES_PER_DAY = 24 * 60;
const MS_PER_DAY = MINUTES_PER_DAY * 60_000;

/** ISO weekday numbers: 1 is Monday, 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `YYYY-MM-DD`, with no time zone. `new Date` reads this form as UTC on every device. */
export const calendarDateSchema = z.iso.date().regex(/^(19|20)/, 'year must be from 1900 to 2099');
export type CalendarDate = string;

/** `HH:MM` in the time zone of the place. */
export const localTimeSchema = z.iso.time({ precision: -1 });
export type LocalTime = string;

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `laterDate` minus `earlierDate` in days. */
export function getCalendarDayDifference(
  laterDate: CalendarDate,
  earlierDate: CalendarDate,
): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / MS_PER_DAY;
}

export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function getLocalDateTime(
  instant: Date,
  timeZone: string,
): { date: CalendarDate; minuteOfDay: number } {
  const zonedDate = new TZDate(instant, timeZone);
  return {
    date: lightFormat(zonedDate, 'yyyy-MM-dd'),
    minuteOfDay: zonedDate.getHours() * 60 + zonedDate.getMinutes(),
  };
}

export function parseLocalTime(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** A `minuteOfDay` past midnight wraps: 1500 is "01:00". */
export function formatLocalTime(minuteOfDay: number): LocalTime {
  const hours = String(Math.floor(minuteOfDay / 60) % 24).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}
