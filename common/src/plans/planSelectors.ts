import type { LocalTime } from '../time/calendar.ts';
import type { Plan, PlanSummary, StopsOverview } from './plan.schema.ts';
import type { Stop } from './stop.schema.ts';

const DEFAULT_DAY_START_TIME = '09:30';
const MAX_COVER_TYPE_COUNT = 3;

/** A `dayNumber` of null selects Ideas. */
export function getDayStops({ stops }: Pick<Plan, 'stops'>, dayNumber: number | null): Stop[] {
  return stops.filter((stop) => stop.dayNumber === dayNumber);
}

export function getDayStartTime(plan: Pick<Plan, 'dayStartTimes'>, dayNumber: number): LocalTime {
  return plan.dayStartTimes[dayNumber] ?? DEFAULT_DAY_START_TIME;
}

export function getStopIds(stops: Stop[]): string[] {
  return stops.map((stop) => stop.id);
}

export function indexStopsById(stops: Stop[]): Map<string, Stop> {
  return new Map(stops.map((stop) => [stop.id, stop]));
}

export function hasStopOrder(stops: Stop[], stopIds: string[]): boolean {
  return stops.length === stopIds.length && stops.every(({ id }, index) => id === stopIds[index]);
}

export function summarizeStops(stops: Stop[]): StopsOverview {
  const places = stops.map((stop) => stop.place);
  const typesByRating = [...places]
    .sort((first, second) => (second.rating ?? 0) - (first.rating ?? 0))
    .map((place) => place.type);
  return {
    stopCount: stops.length,
    coverTypes: [...new Set(typesByRating)].slice(0, MAX_COVER_TYPE_COUNT),
    destinationId: places.find((place) => place.destinationId)?.destinationId ?? null,
    countryCode: places.find((place) => place.countryCode)?.countryCode ?? null,
  };
}

export function summarizePlan(plan: Plan): PlanSummary {
  const {
    travelMode,
    isRoundTrip,
    accommodation,
    credit,
    dayStartTimes,
    routeResults,
    stops,
    ...header
  } = plan;
  return { ...header, ...summarizeStops(stops) };
}
