import { describe, expect, it } from 'vitest';
import { WEEKDAYS } from '../time/calendar.ts';
import { getOpenStatus, getWeekHours } from './openStatus.ts';

function createSeoulPlace(
  weekdays: number[],
  openMinute: number,
  closeMinute: number,
  validTo = '12-31',
) {
  return {
    timeZone: 'Asia/Seoul',
    openingIntervals: [{ weekdays, openMinute, closeMinute, validFrom: '01-01', validTo }],
  };
}

const MUSEUM = createSeoulPlace([2, 3, 4, 5, 6, 7], 600, 1080);
const FRIDAY_BAR = createSeoulPlace([5], 1200, 1560);
const SQUARE = createSeoulPlace(WEEKDAYS, 0, 1440);
const WINTER_RINK = createSeoulPlace(WEEKDAYS, 600, 1080, '02-28');
const UNKNOWN = { timeZone: 'Asia/Seoul', openingIntervals: null };

describe('getOpenStatus', () => {
  it.each([
    ['2027-05-18T17:30+09:00', { type: 'open', closeMinute: 1080 }, MUSEUM],
    ['2027-05-18T08:00+09:00', { type: 'opensLater', openMinute: 600 }, MUSEUM],
    [
      '2027-05-16T18:00+09:00',
      { type: 'closed', nextOpening: { dayOffset: 2, weekday: 2, openMinute: 600 } },
      MUSEUM,
    ],
    ['2027-05-22T01:00+09:00', { type: 'open', closeMinute: 120 }, FRIDAY_BAR],
    ['2027-05-18T23:59+09:00', { type: 'open24Hours' }, SQUARE],
    ['2027-05-18T12:00+09:00', { type: 'closed', nextOpening: null }, WINTER_RINK],
    ['2028-02-29T12:00+09:00', { type: 'open', closeMinute: 1080 }, WINTER_RINK],
    ['2027-05-18T12:00+09:00', { type: 'unknown' }, UNKNOWN],
  ])('at %s returns %j', (instant, expectedStatus, place) => {
    expect(getOpenStatus(place, new Date(instant))).toEqual(expectedStatus);
  });

  it('is closed in Seoul when a phone in Singapore reads 17:30', () => {
    expect(getOpenStatus(MUSEUM, new Date('2027-05-18T17:30+08:00')).type).toBe('closed');
  });
});

describe('getWeekHours', () => {
  const mondayInSeoul = new Date('2027-05-16T20:00Z');

  it('starts with today in the time zone of the place', () => {
    expect(getWeekHours(MUSEUM, mondayInSeoul)?.map(({ weekday }) => weekday)).toEqual(WEEKDAYS);
  });

  it('has no ranges on a closing day', () => {
    expect(getWeekHours(MUSEUM, mondayInSeoul)?.[0]?.ranges).toEqual([]);
  });

  it('marks a day that is open for 24 hours', () => {
    expect(getWeekHours(SQUARE, mondayInSeoul)?.[0]?.isOpen24Hours).toBe(true);
  });

  it('returns null for unknown hours', () => {
    expect(getWeekHours(UNKNOWN, mondayInSeoul)).toBeNull();
  });
});
