import type { Place, PlanDay, TravelLeg } from '@wayfinch/common';

export interface RouteLeg extends TravelLeg {
  origin: Place;
  destination: Place;
  /** The number of the stop at which the leg arrives. Null for the return of a round trip. */
  stopNumber: number | null;
}

export function listRouteLegs({ schedule, path }: PlanDay): RouteLeg[] {
  const legs = [
    ...schedule.steps.map(({ leg }, index) => leg && { ...leg, stopNumber: index + 1 }),
    schedule.returnLeg && { ...schedule.returnLeg, stopNumber: null },
  ].filter((leg) => leg !== null);

  return legs.flatMap((leg, index) => {
    const [origin, destination] = path.slice(index, index + 2);
    return origin && destination ? { ...leg, origin, destination } : [];
  });
}
