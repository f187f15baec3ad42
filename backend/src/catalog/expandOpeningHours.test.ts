import { formatLocalTime, getOpeningRanges } from '@wayfinch/common';
import { describe, expect, it } from 'vitest';
import { expandOpeningHours } from './expandOpeningHours.ts';

const MONDAY = '2027-05-10';
const TUESDAY = '2027-05-11';

function formatHoursOnDate(osmValue: string, date: string): string | undefined {
  const intervals = expandOpeningHours(osmValue);
  if (!intervals) return undefined;
  const ranges = getOpeningRanges(intervals, date).map(
    ({ openMinute, closeMinute }) =>
      `${formatLocalTime(openMinute)}-${formatLocalTime(closeMinute)}`,
  );
  return ranges.join() || 'closed';
}

describe('expandOpeningHours', () => {
  it.each([
    ['Tu-Su 10:00-18:00', TUESDAY, '10:00-18:00'],
    ['Tu-Su 10:00-18:00', MONDAY, 'closed'],
    ['Mo-Sa 12:00-15:00,19:00-23:00', MONDAY, '12:00-15:00,19:00-23:00'],
    ['Mar-Oct 09:00-21:00; Nov-Feb 09:00-18:00', '2027-10-31', '09:00-21:00'],
    ['Mar-Oct 09:00-21:00; Nov-Feb 09:00-18:00', '2027-11-01', '09:00-18:00'],
    ['Mar-Oct 09:00-21:00; Nov-Feb 09:00-18:00', '2028-02-29', '09:00-18:00'],
    ['10:00-18:00; Dec 25 off', '2027-12-25', 'closed'],
    ['Su[1] 10:00-14:00', '2028-06-04', '10:00-14:00'],
    ['Su[1] 10:00-14:00', '2028-06-11', 'closed'],
    ['Martes a domingo 10:00-15:00', TUESDAY, '10:00-15:00'],
  ])('reads %j on %s as %s', (osmValue, date, expected) => {
    expect(formatHoursOnDate(osmValue, date)).toBe(expected);
  });

  it('keeps a range that crosses midnight on the day that it starts', () => {
    expect(expandOpeningHours('Su 20:00-02:00')).toEqual([
      { weekdays: [7], openMinute: 1200, closeMinute: 1560, validFrom: '01-01', validTo: '12-31' },
    ]);
  });

  it('expands 24/7 to whole days', () => {
    expect(expandOpeningHours('24/7')).toMatchObject([
      { weekdays: [1, 2, 3, 4, 5, 6, 7], openMinute: 0, closeMinute: 1440 },
    ]);
  });

  it.each([
    ['public holidays', 'Tu-Su 10:00-18:00; PH off'],
    ['school holidays', 'Mo-Fr 10:00-16:00; SH 10:00-18:00'],
    ['Easter', '10:00-18:00; easter off'],
    ['sun times', 'sunrise-sunset'],
    ['an offset from a sun time', '08:00-(sunset-01:00)'],
    ['a past year', '2019 Apr-Oct 10:00-18:00'],
    ['a future year', '10:00-18:00; 2090 Jan 01-2090 Mar 31 off'],
    ['week numbers', 'week 01-53/2 Sa 09:00-13:00'],
    ['an open end', 'Mo-Su 18:00+'],
    ['a comment', 'Mo-Fr 09:00-17:00 "by appointment"'],
    ['an unknown state', 'Sa 10:00-12:00 unknown'],
    ['days without times', 'Tu-Su; Mo off'],
    ['a rule that overrides its first half', '11:00-13:00; 14:00-18:00'],
    ['prose', 'Bajo cita previa'],
    ['no text', ''],
  ])('returns unknown hours for %s', (_kind, osmValue) => {
    expect(expandOpeningHours(osmValue)).toBeNull();
  });
});
