import { computeDistanceM, type Coordinates, type Stop } from '@wayfinch/common';

const MAX_NEIGHBOR_DISTANCE_M = 800;
const MAX_USER_DISTANCE_M = 50_000;

/** `target` with the stops around it and the user. Without a target, the whole day. */
export function selectCameraPoints(
  stops: Stop[],
  target: Coordinates | undefined,
  userPosition: Coordinates | null,
): Coordinates[] {
  const stopPoints = stops.map((stop) => stop.place);
  const userPoints = userPosition ? [userPosition] : [];
  if (!target) return stopPoints.length > 0 ? stopPoints : userPoints;

  return [
    target,
    ...stopPoints.filter((point) => computeDistanceM(target, point) <= MAX_NEIGHBOR_DISTANCE_M),
    ...userPoints.filter((point) => computeDistanceM(target, point) <= MAX_USER_DISTANCE_M),
  ];
}
