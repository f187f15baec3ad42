interface StopDay<Stop> {
  dayNumber: number | null;
  stops: Stop[];
  /** Empty for Ideas, which the map joins with no line. */
  path?: [];
}

export function groupStopsByDay<Stop extends { dayNumber: number | null }>(
  stops: Stop[],
): StopDay<Stop>[] {
  const dayNumbers = new Set(stops.map((stop) => stop.dayNumber));
  return [...dayNumbers].map((dayNumber) => ({
    dayNumber,
    stops: stops.filter((stop) => stop.dayNumber === dayNumber),
    path: dayNumber === null ? [] : undefined,
  }));
}
