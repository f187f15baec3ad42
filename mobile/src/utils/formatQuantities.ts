import type { Units } from '@wayfinch/common';
import { minutesInHour } from 'date-fns/constants';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MAX_SMALL_UNIT_VALUE = 990;
const MIN_VALUE_WITHOUT_FRACTION = 100;

const unitSystems = {
  metric: { smallUnit: 'm', smallUnitM: 1, largeUnit: 'km', largeUnitM: METERS_PER_KILOMETER },
  imperial: {
    smallUnit: 'ft',
    smallUnitM: METERS_PER_FOOT,
    largeUnit: 'mi',
    largeUnitM: METERS_PER_MILE,
  },
};

/** `toLocaleString` would construct a format, and load its locale data, on every call. */
const numberFormatsByKey = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: string, fractionDigits = 0): string {
  const key = `${language}:${fractionDigits}`;
  const numberFormat =
    numberFormatsByKey.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormatsByKey.set(key, numberFormat);
  return numberFormat.format(value);
}

/** "490 m", "3.9 km", "320 ft", "2.4 mi". */
export function formatDistance(distanceM: number, units: Units, language: string): string {
  const { smallUnit, smallUnitM, largeUnit, largeUnitM } = unitSystems[units];
  const smallUnitValue = Math.round(distanceM / smallUnitM / 10) * 10;
  if (smallUnitValue <= MAX_SMALL_UNIT_VALUE) return `${smallUnitValue} ${smallUnit}`;

  const largeUnitValue = distanceM / largeUnitM;
  const fractionDigits = largeUnitValue < MIN_VALUE_WITHOUT_FRACTION ? 1 : 0;
  return `${formatNumber(largeUnitValue, language, fractionDigits)} ${largeUnit}`;
}

/** "45 min", "1 h", "1 h 05". The symbols are the same in every supported language. */
export function formatMinutes(durationMinutes: number): string {
  const roundedMinutes = durationMinutes > 0 ? Math.max(1, Math.round(durationMinutes)) : 0;
  const hours = Math.floor(roundedMinutes / minutesInHour);
  const minutes = roundedMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  if (minutes === 0) return `${hours} h`;
  return `${hours} h ${String(minutes).padStart(2, '0')}`;
}
