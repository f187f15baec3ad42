import { findNumber, findValue } from '../vocabulary/phrases.ts';
import {
  DAY_COUNT_BY_PHRASE,
  HALF_DAY_PHRASES,
  HOUR_COUNT_PHRASES,
  LAYOVER_PHRASES,
  LENGTH_UNITS,
  MINUTE_COUNT_PHRASES,
  NON_LENGTH_PHRASES,
} from '../vocabulary/time.ts';

const HALF_DAY_MINUTES = 240;
/** Immigration, the ride to town and back, and boarding. */
const LAYOVER_AIRPORT_MINUTES = 240;
/** More hours than this count as days: "48 hours in Rome". */
const MAX_OUTING_HOURS = 14;

export function parseDurationMinutes(text: string): number | null {
  if (HALF_DAY_PHRASES.test(text)) return HALF_DAY_MINUTES;

  const hourCount = findNumber(text, HOUR_COUNT_PHRASES);
  if (!hourCount) return findNumber(text, MINUTE_COUNT_PHRASES) || null;
  if (hourCount > MAX_OUTING_HOURS) return null;

  const minutes = Math.ceil(hourCount * 60);
  return LAYOVER_PHRASES.test(text) ? Math.max(60, minutes - LAYOVER_AIRPORT_MINUTES) : minutes;
}

export function parseDayCount(messageText: string): number | null {
  const text = messageText.replace(new RegExp(NON_LENGTH_PHRASES, 'g'), '');
  for (const { phrases, daysPerUnit, extraDayCount } of LENGTH_UNITS) {
    const unitCount = findNumber(text, phrases);
    if (unitCount) return unitCount * daysPerUnit + extraDayCount;
  }

  const hourCount = findNumber(text, HOUR_COUNT_PHRASES) ?? 0;
  return hourCount > MAX_OUTING_HOURS
    ? Math.ceil(hourCount / 24)
    : findValue(text, DAY_COUNT_BY_PHRASE);
}
