import type { Place } from '../places/place.schema.ts';
import {
  addCalendarDays,
  getLocalDateTime,
  getWeekday,
  MINUTES_PER_DAY,
  WEEKDAYS,
  type CalendarDate,
} from '../time/calendar.ts';
import {
  getOpeningRanges,
  getOverlappingRanges,
  type OpeningInterval,
  type OpeningRange,
} from './openingHours.ts';

type PlaceHours = Pick<Place, 'openingIntervals' | 'timeZone'>;

interface NextOpening {
  /** 1 is tomorrow in the time zone of the place. */
  dayOffset: number;
  weekday: number;
  openMinute: number;
}

type OpenStatus =
  | { type: 'unknown' }
  | { type: 'open24Hours' }
  | { type: 'open'; closeMinute: number }
  | { type: 'opensLater'; openMinute: number }
  /** Closed for the rest of the day. `nextOpening` is null when it stays closed for a week. */
  | { type: 'closed'; nextOpening: NextOpening | null };

export interface DayHours {
  date: CalendarDate;
  weekday: number;
  /** Empty when the place is closed. */
  ranges: OpeningRange[];
  isOpen24Hours: boolean;
}

function coversWholeDay({ openMinute, closeMinute }: OpeningRange): boolean {
  return openMinute <= 0 && closeMinute >= MINUTES_PER_DAY;
}

function findNextOpening(intervals: OpeningInterval[], today: CalendarDate): NextOpening | null {
  for (let dayOffset = 1; dayOffset <= WEEKDAYS.length; dayOffset++) {
    const date = addCalendarDays(today, dayOffset);
    const [range] = getOpeningRanges(intervals, date);
    if (range) return { dayOffset, weekday: getWeekday(date), openMinute: range.openMinute };
  }
  return null;
}

export function getOpenStatus({ openingIntervals, timeZone }: PlaceHours, now: Date): OpenStatus {
  if (!openingIntervals || !timeZone) return { type: 'unknown' };

  const { date, minuteOfDay } = getLocalDateTime(now, timeZone);
  const range = getOverlappingRanges(openingIntervals, date).find(
    ({ closeMinute }) => closeMinute > minuteOfDay,
  );
  if (!range) return { type: 'closed', nextOpening: findNextOpening(openingIntervals, date) };
  if (range.openMinute > minuteOfDay) return { type: 'opensLater', openMinute: range.openMinute };
  if (coversWholeDay(range)) return { type: 'open24Hours' };
  return { type: 'open', closeMinute: range.closeMinute };
}

/** Returns seven days, starting with today in the time zone of the place; null when unknown. */
export function getWeekHours(
  { openingIntervals, timeZone }: PlaceHours,
  now: Date,
): DayHours[] | null {
  if (!openingIntervals || !timeZone) return null;

  const today = getLocalDateTime(now, timeZone).date;
  return WEEKDAYS.map((_, dayOffset) => {
    const date = addCalendarDays(today, dayOffset);
    const ranges = getOpeningRanges(openingIntervals, date);
    return { date, weekday: getWeekday(date), ranges, isOpen24Hours: ranges.some(coversWholeDay) };
  });
}
