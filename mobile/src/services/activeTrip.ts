import {
  calendarDateSchema,
  dayNumberSchema,
  getCalendarDayDifference,
  getDayStops,
  idSchema,
  type CalendarDate,
  type Plan,
  type Stop,
} from '@wayfinch/common';
import { lightFormat } from 'date-fns/lightFormat';
import { subHours } from 'date-fns/subHours';
import { z } from 'zod';

/** An evening that runs past midnight still belongs to its day. */
const TRIP_DAY_START_HOUR = 4;

export const activeTripSchema = z.object({
  planId: idSchema,
  startDayNumber: dayNumberSchema,
  /** The result of `getTripDate` at the start. */
  startDate: calendarDateSchema,
  startXp: z.int(),
  skippedStopIds: z.array(idSchema),
});
export type ActiveTrip = z.infer<typeof activeTripSchema>;

export interface TripDay {
  trip: ActiveTrip;
  plan: Plan;
  dayNumber: number;
  stops: Stop[];
  visitedStops: Stop[];
  /** Neither visited nor skipped, in visiting order. */
  remainingStops: Stop[];
}

/** In the time zone of the device. */
export function getTripDate(now: Date): CalendarDate {
  return lightFormat(subHours(now, TRIP_DAY_START_HOUR), 'yyyy-MM-dd');
}

/** Returns null for an undated plan, and outside the dates of a dated one. */
export function findDatedDayNumber({ startDate, dayCount }: Plan, now: Date): number | null {
  if (!startDate) return null;
  const dayNumber = getCalendarDayDifference(getTripDate(now), startDate) + 1;
  return dayNumber >= 1 && dayNumber <= dayCount ? dayNumber : null;
}

/** A trip advances one day with each date. Returns null after the last day of `plan`. */
export function computeTripDay(trip: ActiveTrip, plan: Plan, now: Date): TripDay | null {
  // Flying west can put the device on a date before `startDate`.
  const elapsedDayCount = Math.max(0, getCalendarDayDifference(getTripDate(now), trip.startDate));
  const dayNumber = trip.startDayNumber + elapsedDayCount;
  if (dayNumber > plan.dayCount) return null;

  const stops = getDayStops(plan, dayNumber);
  const visitedStops = stops.filter((stop) => stop.visited);
  const remainingStops = stops.filter(
    (stop) => !stop.visited && !trip.skippedStopIds.includes(stop.id),
  );
  return { trip, plan, dayNumber, stops, visitedStops, remainingStops };
}

/** The day of a running trip takes precedence over the dates of its plan. */
export function listTodayStops(plan: Plan, tripDay: TripDay | null, now: Date): Stop[] {
  if (tripDay?.plan.id === plan.id) return tripDay.stops;
  const dayNumber = findDatedDayNumber(plan, now);
  return dayNumber ? getDayStops(plan, dayNumber) : [];
}
