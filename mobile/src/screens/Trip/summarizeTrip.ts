import { computePlanDay, getDayStops, sumTravelTotals } from '@wayfinch/common';
import type { TripDay } from '../../services/activeTrip';

/** Covers the days from the start of the trip until today. */
export function summarizeTrip({ trip, plan, dayNumber }: TripDay, currentXp: number) {
  const dayCount = dayNumber - trip.startDayNumber + 1;
  const dayNumbers = Array.from({ length: dayCount }, (_, index) => trip.startDayNumber + index);
  // The app records no track, so the distance is that of the legs between the visited stops.
  const visitedDays = dayNumbers.map((number) => {
    const visitedStops = getDayStops(plan, number).filter((stop) => stop.visited);
    return computePlanDay({ ...plan, isRoundTrip: false }, number, visitedStops);
  });

  return {
    stopCount: dayNumbers.flatMap((number) => getDayStops(plan, number)).length,
    visitedStops: visitedDays.flatMap((day) => day.stops),
    distanceM: sumTravelTotals(visitedDays).distanceM,
    earnedXp: Math.max(0, currentXp - trip.startXp),
  };
}
