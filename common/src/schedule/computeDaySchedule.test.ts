import { describe, expect, it } from 'vitest';
import { formatLocalTime, WEEKDAYS } from '../time/calendar.ts';
import {
  computeDaySchedule,
  type DayScheduleInput,
  type ScheduleStop,
} from './computeDaySchedule.ts';
import type { OpeningInterval } from './openingHours.ts';

const MONDAY = '2027-05-17';
const TUESDAY = '2027-05-18';
const TUESDAY_TO_SUNDAY = [2, 3, 4, 5, 6, 7];
/** 578 m of street, or 7 minutes on foot, from latitude 0. */
const NEARBY = { lat: 0.004, lng: 0 };

function createInterval(overrides: Partial<OpeningInterval> = {}): OpeningInterval {
  return {
    weekdays: WEEKDAYS,
    openMinute: 600,
    closeMinute: 1080,
    validFrom: '01-01',
    validTo: '12-31',
    ...overrides,
  };
}

function createStop(
  openingIntervals: OpeningInterval[] | null = null,
  overrides: Partial<ScheduleStop> = {},
): ScheduleStop {
  return { place: { lat: 0, lng: 0, openingIntervals }, durationMinutes: 60, ...overrides };
}

const NEARBY_STOP = createStop(null, { place: { ...NEARBY, openingIntervals: null } });

function scheduleStops(
  stops: ScheduleStop[],
  overrides: Partial<DayScheduleInput<ScheduleStop>> = {},
) {
  return computeDaySchedule({
    stops,
    startTime: '09:00',
    date: TUESDAY,
    travelMode: 'walk',
    ...overrides,
  });
}

describe('start times', () => {
  it.each([
    ['rounds an arrival up to 5 minutes', NEARBY_STOP, '10:10'],
    ['uses the leg mode of the stop', { ...NEARBY_STOP, legTravelMode: 'drive' }, '10:05'],
    ['waits for the opening', createStop([createInterval({ openMinute: 660 })]), '11:00'],
    ['waits for lunch time', createStop(null, { mealType: 'lunch' }), '12:00'],
    ['waits for dinner time', createStop(null, { mealType: 'dinner' }), '19:00'],
    ['keeps a fixed time to the minute', createStop(null, { fixedStartTime: '10:42' }), '10:42'],
    [
      'prefers a fixed time to the meal time',
      createStop(null, { mealType: 'lunch', fixedStartTime: '11:30' }),
      '11:30',
    ],
  ] satisfies [string, ScheduleStop, string][])('%s', (_title, stop, expectedTime) => {
    const { steps } = scheduleStops([createStop(), stop]);

    expect(steps.map(({ startMinute }) => formatLocalTime(startMinute))).toEqual([
      '09:00',
      expectedTime,
    ]);
  });
});

describe('conflicts', () => {
  const museum = createStop([createInterval({ weekdays: TUESDAY_TO_SUNDAY })]);
  const sundayBar = createStop([
    createInterval({ weekdays: [7], openMinute: 1200, closeMinute: 1560 }),
  ]);

  it.each([
    [null, museum, TUESDAY, '17:00'],
    [{ type: 'closedAllDay' }, museum, MONDAY, '11:00'],
    [{ type: 'closesDuringVisit', closeMinute: 1080 }, museum, TUESDAY, '17:05'],
    [{ type: 'alreadyClosed', closeMinute: 1080 }, museum, TUESDAY, '18:00'],
    [
      { type: 'notYetOpen', openMinute: 600 },
      { ...museum, fixedStartTime: '09:30' },
      TUESDAY,
      '09:00',
    ],
    [
      { type: 'fixedTimeMissed', lateMinutes: 20 },
      { ...museum, fixedStartTime: '11:00' },
      TUESDAY,
      '11:20',
    ],
    [{ type: 'pastMidnight' }, createStop(), TUESDAY, '23:30'],
    [null, sundayBar, MONDAY, '00:30'],
    [{ type: 'closedAllDay' }, sundayBar, MONDAY, '21:00'],
  ])('reports %j in case %#', (expectedConflict, stop, date, startTime) => {
    expect(scheduleStops([stop], { date, startTime }).steps[0]?.conflict).toEqual(expectedConflict);
  });
});

describe('a day with no date', () => {
  it.each([
    [{ conflict: null, closedWeekdays: [1] }, [createInterval({ weekdays: TUESDAY_TO_SUNDAY })]],
    [
      { startMinute: 600, limitedWeekdays: [1] },
      [
        createInterval({ weekdays: TUESDAY_TO_SUNDAY }),
        createInterval({ weekdays: [1], openMinute: 780 }),
      ],
    ],
    [
      { conflict: null, isSeasonal: true },
      [createInterval({ validFrom: '06-01', validTo: '09-30' })],
    ],
    [
      { startMinute: 660, isSeasonal: false },
      [
        createInterval({ validTo: '10-31' }),
        createInterval({ validFrom: '11-01', openMinute: 660 }),
      ],
    ],
  ])('reports %j', (expectedStep, intervals) => {
    expect(scheduleStops([createStop(intervals)], { date: null }).steps[0]).toMatchObject(
      expectedStep,
    );
  });
});

describe('totals', () => {
  it.each([
    ['one way', {}, 578],
    ['back to the first stop', { isRoundTrip: true }, 2 * 578],
    ['from the origin', { origin: NEARBY }, 2 * 578],
    ['back to the origin', { origin: { lat: 0, lng: 0 }, isRoundTrip: true }, 2 * 578],
  ])('sums the distance %s', (_title, overrides, expectedDistanceM) => {
    expect(scheduleStops([createStop(), NEARBY_STOP], overrides).distanceM).toBe(expectedDistanceM);
  });

  it('counts only walked legs as walking distance', () => {
    expect(
      scheduleStops([createStop(), NEARBY_STOP], { travelMode: 'transit' }).walkingDistanceM,
    ).toBe(0);
  });

  it('ends an empty day at its start time', () => {
    expect(scheduleStops([], { origin: NEARBY, isRoundTrip: true }).endMinute).toBe(540);
  });
});
