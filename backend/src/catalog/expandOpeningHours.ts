import { MINUTES_PER_DAY, type OpeningInterval, type OpeningRange } from '@wayfinch/common';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { getISODay } from 'date-fns/getISODay';
import OpeningHours, { type opening_hours_warning_type as WarningType } from 'opening_hours';

/** Non-leap years that start on seven different weekdays, so each date falls on every weekday. */
const REFERENCE_YEARS = [2027, 2029, 2030, 2031, 2033, 2034, 2037];

/** Selectors whose dates or times change from year to year, which OpeningInterval cannot hold. */
const VARIABLE_SELECTOR_PATTERN = /\b(PH|SH|easter|week|sunrise|sunset|dawn|dusk|\d{4})\b/;

/** A comment, an open end or an unknown state leaves the hours uncertain. */
const UNCERTAINTY_PATTERN = /["+]|\bunknown\b/;

/** Every other warning means that the parser may read the value differently than its author. */
const COSMETIC_WARNING_TYPES: WarningType[] = [
  'additional_rule_which_evaluates_to_closed',
  'hour_min_separator',
  'no_colon_after',
  'please_use_ok_for_ko',
  'separator_for_readability',
  'switched',
  'value_ends_with_token',
  'without_minutes',
  'word_error_correction',
];

function formatMonthDay(day: Date): string {
  return [day.getMonth() + 1, day.getDate()].map((part) => String(part).padStart(2, '0')).join('-');
}

const MONTH_DAYS = eachDayOfInterval({
  start: new Date(2027, 0, 1),
  end: new Date(2027, 11, 31),
}).map(formatMonthDay);

interface DatedRange extends OpeningRange {
  day: Date;
}

/** Minutes since 1970 as a wall clock shows them, so a daylight saving change adds none. */
function getWallClockMinutes(date: Date): number {
  return date.getTime() / 60_000 - date.getTimezoneOffset();
}

/** A period shorter than a day stays one range, even across midnight. A longer one is split. */
function splitIntoDays(start: Date, end: Date): DatedRange[] {
  const openMinute = start.getHours() * 60 + start.getMinutes();
  const closeMinute = openMinute + getWallClockMinutes(end) - getWallClockMinutes(start);
  if (closeMinute - openMinute < MINUTES_PER_DAY) return [{ day: start, openMinute, closeMinute }];

  return eachDayOfInterval({ start, end })
    .map((day, dayIndex) => ({
      day,
      openMinute: dayIndex === 0 ? openMinute : 0,
      closeMinute: Math.min(MINUTES_PER_DAY, closeMinute - dayIndex * MINUTES_PER_DAY),
    }))
    .filter((range) => range.closeMinute > range.openMinute);
}

function listRanges(openingHours: OpeningHours, year: number, dayCount: number): DatedRange[] {
  const start = new Date(year, 0, 1);
  const end = new Date(year, 0, 1 + dayCount);
  // The margin of one day keeps a range that crosses midnight whole at both ends.
  return openingHours
    .getOpenIntervals(new Date(year, 0, 0), new Date(year, 0, 2 + dayCount))
    .flatMap(([from, to]) => splitIntoDays(from, to))
    .filter(({ day }) => day >= start && day < end);
}

function groupDaysByRange(datedRanges: DatedRange[]): (OpeningRange & { days: Date[] })[] {
  const groups = new Map<string, OpeningRange & { days: Date[] }>();
  for (const { day, openMinute, closeMinute } of datedRanges) {
    const key = `${openMinute}-${closeMinute}`;
    const group = groups.get(key) ?? { openMinute, closeMinute, days: [] };
    group.days.push(day);
    groups.set(key, group);
  }
  return [...groups.values()];
}

type ValidityPeriod = Omit<OpeningInterval, keyof OpeningRange>;

/** Joins consecutive dates of the year on which a range applies to the same weekdays. */
function listValidityPeriods(days: Date[]): ValidityPeriod[] {
  const weekdaysByMonthDay = new Map(
    MONTH_DAYS.map((monthDay): [string, number[]] => [monthDay, []]),
  );
  for (const day of days) weekdaysByMonthDay.get(formatMonthDay(day))?.push(getISODay(day));

  const periods: ValidityPeriod[] = [];
  for (const [monthDay, unsortedWeekdays] of weekdaysByMonthDay) {
    const weekdays = unsortedWeekdays.toSorted();
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.weekdays.join() === weekdays.join()) lastPeriod.validTo = monthDay;
    else periods.push({ weekdays, validFrom: monthDay, validTo: monthDay });
  }
  return periods.filter(({ weekdays }) => weekdays.length > 0);
}

function parseOpeningHours(osmValue: string): OpeningHours | undefined {
  try {
    return new OpeningHours(osmValue);
  } catch {
    // The parser reports invalid syntax only by throwing.
    return undefined;
  }
}

function isExpandable(openingHours: OpeningHours): boolean {
  const canonicalValue = openingHours.prettifyValue();
  return (
    !VARIABLE_SELECTOR_PATTERN.test(canonicalValue) &&
    !UNCERTAINTY_PATTERN.test(canonicalValue) &&
    openingHours.getStructuredWarnings().every(({ type }) => COSMETIC_WARNING_TYPES.includes(type))
  );
}

/**
 * Expands an OSM `opening_hours` value. Returns null, which means unknown hours, when the value
 * does not parse or the intervals would be wrong on some date.
 */
export function expandOpeningHours(osmValue: string): OpeningInterval[] | null {
  const openingHours = parseOpeningHours(osmValue);
  if (!openingHours || !isExpandable(openingHours)) return null;

  if (openingHours.isWeekStable()) {
    return groupDaysByRange(listRanges(openingHours, 2027, 7)).map(({ days, ...range }) => ({
      ...range,
      weekdays: days.map((day) => getISODay(day)).toSorted(),
      validFrom: '01-01',
      validTo: '12-31',
    }));
  }

  const datedRanges = REFERENCE_YEARS.flatMap((year) =>
    listRanges(openingHours, year, MONTH_DAYS.length),
  );
  return groupDaysByRange(datedRanges).flatMap(({ days, ...range }) =>
    listValidityPeriods(days).map((period) => ({ ...range, ...period })),
  );
}
