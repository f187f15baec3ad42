import { z } from 'zod';
import { getWeekday, type CalendarDate } from '../time/calendar.ts';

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

/** Returns the ranges that start on `date`, earliest first. */
export function getOpeningRanges(intervals: OpeningInterval[], date: CalendarDate): OpeningRange[] {
  const weekday = getWeekday(date);
  const monthDay = date.slice(5).replace('02-29', '02-28');
  return intervals
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .filter(({ validFrom, validTo }) => validFrom <= monthDay && monthDay <= validTo)
    .map(({ openMinute, closeMinute }) => ({ openMinute, closeMinute }))
    .sort((first, second) => first.openMinute - second.openMinute);
}
