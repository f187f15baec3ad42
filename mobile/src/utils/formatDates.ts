import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { pt } from 'date-fns/locale/pt';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const localesByLanguage: Partial<Record<string, Locale>> = { en: enUS, es, pt };

const datePatterns = {
  day: 'd',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  monthYear: 'MMM yyyy',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  weekdayDayMonth: 'EEE, d MMM',
};

export type DateStyle = keyof typeof datePatterns;

/**
 * `isoDate` is a calendar date or a timestamp. `parseISO` reads a calendar date as local midnight,
 * so it never shifts with the time zone.
 */
export function formatDate(
  isoDate: string,
  language: string,
  style: DateStyle = 'dayMonth',
): string {
  return format(parseISO(isoDate), datePatterns[style], { locale: localesByLanguage[language] });
}

/** "21–22 May", "30 May – 2 Jun". The year appears when it is not the year of `now`. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  language: string,
  now: Date,
): string {
  const start = parseISO(startDate);
  const end = parseISO(endDate);
  const isCurrentYear = isSameYear(start, now) && isSameYear(end, now);
  const endText = formatDate(endDate, language, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
  if (startDate === endDate) return endText;
  if (isSameMonth(start, end)) return `${formatDate(startDate, language, 'day')}–${endText}`;

  const startStyle = isSameYear(start, end) ? 'dayMonth' : 'dayMonthYear';
  return `${formatDate(startDate, language, startStyle)} – ${endText}`;
}

/** "5 min ago", "Yesterday", then the date. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelativeTime(
  timestamp: string,
  language: string,
  now: Date,
  t: TFunction<'common'>,
): string {
  const date = parseISO(timestamp);
  const elapsedMinutes = differenceInMinutes(now, date);
  if (elapsedMinutes < 1) return t('relativeTime.now');
  if (elapsedMinutes < minutesInHour) return t('relativeTime.minutes', { value: elapsedMinutes });
  if (elapsedMinutes < minutesInDay) {
    return t('relativeTime.hours', { value: Math.floor(elapsedMinutes / minutesInHour) });
  }

  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays <= 1) return t('relativeTime.yesterday');
  if (elapsedDays < daysInWeek) return t('relativeTime.days', { value: elapsedDays });
  return formatDate(timestamp, language, isSameYear(date, now) ? 'dayMonth' : 'dayMonthYear');
}
