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

export function getUtcDate(instant: Date): CalendarDate {
  return instant.toISOString().slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(new Date(Date.parse(date) + dayCount * MS_PER_DAY));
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

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Formats as "05/31/2027, 18:30". Cached, because creating a formatter is slow. */
function getDateTimeFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Avoids @date-fns/tz, which needs a polyfill of Intl.DateTimeFormat on Hermes. */
export function getLocalDateTime(
  instant: Date,
  timeZone: string,
): { date: CalendarDate; minuteOfDay: number } {
  const formattedText = getDateTimeFormatter(timeZone).format(instant);
  const [month, day, year, hours, minutes] = formattedText.split(/\D+/);
  return {
    date: `${year}-${month}-${day}`,
    // Some engines format the hour after midnight as 24.
    minuteOfDay: (Number(hours) % 24) * 60 + Number(minutes),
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
