import {
  addCalendarDays,
  calendarDateSchema,
  getCalendarDayDifference,
  getWeekday,
  normalizeText,
  type CalendarDate,
  type Language,
} from '@wayfinch/common';
import type { ParsedComponents, ParsedResult } from 'chrono-node';
import * as en from 'chrono-node/en';
import * as es from 'chrono-node/es';
import * as pt from 'chrono-node/pt';
import type { Message } from '../message/readMessage.ts';
import { findNumber, findValue, startsWithPhrase } from '../vocabulary/phrases.ts';
import {
  DATE_REWRITES,
  DAY_OF_MONTH_PHRASES,
  FALSE_DATE_PATTERN,
  RELATIVE_DATE_PHRASES,
  START_WEEKDAY_BY_PHRASE,
  TODAY_PHRASES,
  UNIT_WORDS,
  VAGUE_DATE_PHRASES,
} from '../vocabulary/time.ts';

const DATE_PARSERS = { en: en.casual, es: es.casual, pt: pt.casual };
const DAYS_PER_WEEK = 7;
const DAY_OF_MONTH_SEARCH_DAY_COUNT = 62;

interface TripDates {
  startDate: CalendarDate | null;
  /** Set when the message also gives an end date. */
  dayCount: number | null;
}

function toCalendarDate(components: ParsedComponents): CalendarDate {
  return components.date().toISOString().slice(0, 10);
}

function namesDay(result: ParsedResult, source: string): boolean {
  if (result.tags().has('result/relativeDate'))
    return RELATIVE_DATE_PHRASES.test(normalizeText(result.text));

  // In "in June 3 days", the number belongs to the unit.
  const isCount =
    /\d$/.test(result.text) &&
    startsWithPhrase(normalizeText(source.slice(result.index + result.text.length)), UNIT_WORDS);
  const hasDay = result.start.isCertain('day') || result.start.isCertain('weekday');
  return hasDay && !isCount && !FALSE_DATE_PATTERN.test(result.text);
}

function getNextWeekdayDate(earliestDate: CalendarDate, weekday: number): CalendarDate {
  return addCalendarDays(
    earliestDate,
    (weekday - getWeekday(earliestDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
}

/** An end given as a weekday is the next such day after the start, whatever today is. */
function countDays(startDate: CalendarDate, end: ParsedComponents): number | null {
  const parsedDate = toCalendarDate(end);
  const endDate = end.isCertain('day')
    ? parsedDate
    : getNextWeekdayDate(startDate, getWeekday(parsedDate));
  const dayCount = getCalendarDayDifference(endDate, startDate) + 1;
  return dayCount >= 1 ? dayCount : null;
}

function findNextDayOfMonth(today: CalendarDate, dayOfMonth: number): CalendarDate | null {
  const dates = Array.from({ length: DAY_OF_MONTH_SEARCH_DAY_COUNT }, (_date, dayOffset) =>
    addCalendarDays(today, dayOffset),
  );
  return dates.find((date) => Number(date.slice(-2)) === dayOfMonth) ?? null;
}

/** Reads the start dates that chrono-node does not. */
function inferStartDate(
  text: string,
  results: ParsedResult[],
  today: CalendarDate,
): CalendarDate | null {
  const dayOfMonth = findNumber(text, DAY_OF_MONTH_PHRASES);
  if (dayOfMonth) return findNextDayOfMonth(today, dayOfMonth);

  const weekday = findValue(text, START_WEEKDAY_BY_PHRASE);
  if (weekday === null) return TODAY_PHRASES.test(text) ? today : null;
  if (VAGUE_DATE_PHRASES.test(text)) return null;

  // A weekend with no date is the next one, or the first one of the named month.
  const monthResult = results.find(
    ({ start }) => start.isCertain('month') && !start.isCertain('day'),
  );
  const earliestDate = monthResult ? toCalendarDate(monthResult.start) : addCalendarDays(today, 1);
  return getNextWeekdayDate(earliestDate, weekday);
}

function runDateParser(text: string, language: Language, today: CalendarDate) {
  const source = DATE_REWRITES[language].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  const reference = { instant: new Date(today), timezone: 0 };
  const results = DATE_PARSERS[language].parse(source, reference, { forwardDate: true });
  return { results, dayResults: results.filter((result) => namesDay(result, source)) };
}

/** Only the English parser knows "next week" and bare months, so it gets the translation. */
function findDateResults({ source, sourceLanguage, text }: Message, today: CalendarDate) {
  const sourceResults = runDateParser(source, sourceLanguage, today);
  if (sourceLanguage === 'en' || sourceResults.dayResults.length > 0) return sourceResults;
  return runDateParser(text, 'en', today);
}

export function parseDates(message: Message, today: CalendarDate): TripDates {
  const { results, dayResults } = findDateResults(message, today);
  const [firstResult, ...laterResults] = dayResults;
  const { data: startDate } = calendarDateSchema.safeParse(
    firstResult ? toCalendarDate(firstResult.start) : inferStartDate(message.text, results, today),
  );
  if (!startDate) return { startDate: null, dayCount: null };

  const end = laterResults.at(-1)?.start ?? firstResult?.end;
  return { startDate, dayCount: end ? countDays(startDate, end) : null };
}
