import { expect, it } from 'vitest';
import { getLocalDateTime, parseLocalTime } from './calendar.ts';

it.each([
  ['2027-05-31T17:30:00Z', 'Europe/Lisbon', '2027-05-31', '18:30'],
  ['2027-03-28T00:59:00Z', 'Europe/Lisbon', '2027-03-28', '00:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Lisbon', '2027-03-28', '02:00'],
  ['2027-12-31T15:00:00Z', 'Asia/Tokyo', '2028-01-01', '00:00'],
  ['2027-01-01T07:59:00Z', 'America/Los_Angeles', '2026-12-31', '23:59'],
  ['2027-02-03T06:15:00Z', 'Asia/Kathmandu', '2027-02-03', '12:00'],
])('converts %s in %s to %s %s', (instant, timeZone, expectedDate, expectedTime) => {
  expect(getLocalDateTime(new Date(instant), timeZone)).toEqual({
    date: expectedDate,
    minuteOfDay: parseLocalTime(expectedTime),
  });
});
