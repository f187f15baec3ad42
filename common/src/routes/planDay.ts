import type { Place } from '../places/place.schema.ts';
import type { Plan } from '../plans/plan.schema.ts';
import { getDayStartTime, getDayStops } from '../plans/planSelectors.ts';
import type { Stop } from '../plans/stop.schema.ts';
import { computeDaySchedule, type DaySchedule } from '../schedule/computeDaySchedule.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar.ts';

export interface PlanDay {
  /** Null means Ideas, for which only the legs of `schedule` apply, not its times. */
  dayNumber: number | null;
  date: CalendarDate | null;
  /** The accommodation. Ideas has none. */
  origin: Place | null;
  stops: Stop[];
  schedule: DaySchedule<Stop>;
  /** The origin and the stops in order, then the first of them again on a round trip. */
  path: Place[];
}

/** `stops` replaces the day's current order. */
export function computePlanDay(
  plan: Plan,
  dayNumber: number | null,
  stops = getDayStops(plan, dayNumber),
): PlanDay {
  const { startDate, travelMode, isRoundTrip } = plan;
  const date = startDate && dayNumber ? addCalendarDays(startDate, dayNumber - 1) : null;
  const origin = dayNumber ? plan.accommodation : null;
  const startTime = getDayStartTime(plan, dayNumber ?? 1);
  const schedule = computeDaySchedule({ stops, startTime, date, travelMode, origin, isRoundTrip });
  const places = [origin, ...stops.map((stop) => stop.place)].filter((place) => place !== null);
  const path = schedule.returnLeg ? places.concat(places.slice(0, 1)) : places;
  return { dayNumber, date, origin, stops, schedule, path };
}

/** Returns the numbered days, without Ideas. */
export function computePlanDays(plan: Plan): PlanDay[] {
  return Array.from({ length: plan.dayCount }, (_, index) => computePlanDay(plan, index + 1));
}

export function sumTravelTotals(
  days: PlanDay[],
): Pick<DaySchedule, 'distanceM' | 'travelDurationS'> {
  return {
    distanceM: days.reduce((sum, { schedule }) => sum + schedule.distanceM, 0),
    travelDurationS: days.reduce((sum, { schedule }) => sum + schedule.travelDurationS, 0),
  };
}
