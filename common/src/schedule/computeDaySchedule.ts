import type { Coordinates } from '../geo/coordinates.ts';
import { estimateTravelLeg, type TravelLeg, type TravelMode } from '../geo/travel.ts';
import type { Place } from '../places/place.schema.ts';
import type { MealType } from '../places/placeTaxonomy.ts';
import { parseLocalTime, type CalendarDate, type LocalTime } from '../time/calendar.ts';
import {
  createOverlappingRangeLookup,
  type OpeningInterval,
  type OpeningRange,
} from './openingHours.ts';
import { getUsualClosures, getUsualRanges, type UsualClosures } from './usualHours.ts';
import {
  findVisitConflict,
  getVisitStartMinute,
  roundUpToTimeStep,
  type ScheduleConflict,
  type VisitConstraints,
} from './visitTime.ts';

const NO_CLOSURES: UsualClosures = { closedWeekdays: [], limitedWeekdays: [], isSeasonal: false };

export interface ScheduleStop {
  place: Pick<Place, 'lat' | 'lng' | 'openingIntervals'>;
  durationMinutes: number;
  mealType?: MealType | null;
  /** The mode of the leg that arrives at this stop. Defaults to the day's `travelMode`. */
  legTravelMode?: TravelMode | null;
  fixedStartTime?: LocalTime | null;
}

export interface DayScheduleInput<Stop extends ScheduleStop> {
  stops: Stop[];
  /** The departure from `origin`, or the arrival at the first stop when there is no origin. */
  startTime: LocalTime;
  date: CalendarDate | null;
  travelMode: TravelMode;
  origin?: Coordinates | null;
  /** Adds a leg from the last stop to `origin`, or to the first stop when there is no origin. */
  isRoundTrip?: boolean;
}

/** Minutes count from the day's midnight. The closures are empty when the day has a date. */
export interface ScheduleStep<Stop extends ScheduleStop = ScheduleStop> extends UsualClosures {
  stop: Stop;
  /** The leg that arrives at the stop; null for the first stop of a day with no origin. */
  leg: TravelLeg | null;
  /** The free time between the arrival and `startMinute`. */
  waitMinutes: number;
  startMinute: number;
  endMinute: number;
  conflict: ScheduleConflict | null;
}

/** The totals include `returnLeg`. */
export interface DaySchedule<Stop extends ScheduleStop = ScheduleStop> {
  steps: ScheduleStep<Stop>[];
  returnLeg: TravelLeg | null;
  startMinute: number;
  endMinute: number;
  distanceM: number;
  walkingDistanceM: number;
  travelDurationS: number;
}

/** Returns a lookup of the hours that a schedule applies: those of `date`, or the usual ones. */
export function createScheduleRangeLookup(date: CalendarDate | null) {
  const getRanges = date ? createOverlappingRangeLookup(date) : getUsualRanges;
  return (intervals: OpeningInterval[] | null): OpeningRange[] | null =>
    intervals && getRanges(intervals);
}

export function getLegMinutes(leg: TravelLeg | null): number {
  return leg ? Math.round(leg.durationS / 60) : 0;
}

function createStep<Stop extends ScheduleStop>(
  stop: Stop,
  leg: TravelLeg | null,
  departureMinute: number,
  date: CalendarDate | null,
): ScheduleStep<Stop> {
  const { openingIntervals } = stop.place;
  const getRanges = createScheduleRangeLookup(date);
  const visit: VisitConstraints = {
    openingRanges: getRanges(openingIntervals),
    durationMinutes: stop.durationMinutes,
    mealType: stop.mealType ?? null,
    fixedStartMinute: stop.fixedStartTime ? parseLocalTime(stop.fixedStartTime) : null,
  };
  const arrivalMinute = departureMinute + getLegMinutes(leg);
  const startMinute = getVisitStartMinute(visit, arrivalMinute);
  const endMinute = startMinute + stop.durationMinutes;
  const closures =
    openingIntervals && !date
      ? getUsualClosures(openingIntervals, startMinute, endMinute)
      : NO_CLOSURES;
  return {
    stop,
    leg,
    waitMinutes: Math.max(0, startMinute - roundUpToTimeStep(arrivalMinute)),
    startMinute,
    endMinute,
    conflict: findVisitConflict(visit, startMinute),
    ...closures,
  };
}

/** The return uses the mode of the day's first leg. */
function getReturnLeg({
  stops,
  travelMode,
  origin,
  isRoundTrip,
}: DayScheduleInput<ScheduleStop>): TravelLeg | null {
  const [firstStop] = stops;
  const lastStop = stops.at(-1);
  if (!isRoundTrip || !firstStop || !lastStop) return null;
  if (!origin && stops.length === 1) return null;
  return estimateTravelLeg(
    lastStop.place,
    origin ?? firstStop.place,
    firstStop.legTravelMode ?? travelMode,
  );
}

function sumDistanceM(legs: TravelLeg[]): number {
  return legs.reduce((sum, leg) => sum + leg.distanceM, 0);
}

/** Derives the times of one day. The chat and the plan both use it, so their times are equal. */
export function computeDaySchedule<Stop extends ScheduleStop>(
  input: DayScheduleInput<Stop>,
): DaySchedule<Stop> {
  const startMinute = parseLocalTime(input.startTime);
  const steps: ScheduleStep<Stop>[] = [];
  for (const stop of input.stops) {
    const previousStep = steps.at(-1);
    const from = previousStep?.stop.place ?? input.origin;
    const travelMode = stop.legTravelMode ?? input.travelMode;
    const leg = from ? estimateTravelLeg(from, stop.place, travelMode) : null;
    steps.push(createStep(stop, leg, previousStep?.endMinute ?? startMinute, input.date));
  }

  const returnLeg = getReturnLeg(input);
  const legs = [...steps.map((step) => step.leg), returnLeg].filter((leg) => leg !== null);
  const lastEndMinute = steps.at(-1)?.endMinute ?? startMinute;
  return {
    steps,
    returnLeg,
    startMinute,
    endMinute: lastEndMinute + roundUpToTimeStep(getLegMinutes(returnLeg)),
    distanceM: sumDistanceM(legs),
    walkingDistanceM: sumDistanceM(legs.filter((leg) => leg.travelMode === 'walk')),
    travelDurationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
  };
}
