import { createEmptyPlan } from '@wayfinch/common';
import { expect, it } from 'vitest';
import { computeTripDay, type ActiveTrip } from './activeTrip';

const PLAN = {
  ...createEmptyPlan({ planId: 'plan', authorId: 'ana', createdAt: '2027-05-01T00:00:00Z' }),
  dayCount: 3,
};

const TRIP: ActiveTrip = {
  planId: PLAN.id,
  startDayNumber: 2,
  startDate: '2027-05-10',
  startXp: 0,
  skippedStopIds: [],
};

it.each([
  ['2027-05-09T23:00', 2],
  ['2027-05-11T03:59', 2],
  ['2027-05-11T04:00', 3],
  ['2027-05-12T04:00', undefined],
])('at local time %s, a trip that began day 2 on 10 May is on day %s', (time, expected) => {
  expect(computeTripDay(TRIP, PLAN, new Date(time))?.dayNumber).toBe(expected);
});
