import { z } from 'zod';
import { coordinatesSchema, type Coordinates } from '../geo/coordinates.ts';
import { estimateTravelLeg, travelModeSchema, type TravelMode } from '../geo/travel.ts';
import { MAX_OPTIMIZE_STOP_COUNT } from '../limits.ts';

/** The stops of one day, plus the accommodation. */
const MAX_MATRIX_POINT_COUNT = MAX_OPTIMIZE_STOP_COUNT + 1;

/** `matrix[fromIndex][toIndex]` is a travel time in seconds. */
export type DurationMatrix = number[][];

export const travelMatrixRequestSchema = z.object({
  points: z.array(coordinatesSchema).min(2).max(MAX_MATRIX_POINT_COUNT),
  travelMode: travelModeSchema,
});
export type TravelMatrixRequest = z.infer<typeof travelMatrixRequestSchema>;

export const travelMatrixSchema = z.object({
  durationsS: z.array(z.array(z.number().nonnegative())),
});

export function computeDurationMatrix(
  points: Coordinates[],
  travelMode: TravelMode,
): DurationMatrix {
  return points.map((from) =>
    points.map((to) => estimateTravelLeg(from, to, travelMode).durationS),
  );
}

export function getLegDuration(matrix: DurationMatrix, fromIndex: number, toIndex: number): number {
  return matrix[fromIndex]?.[toIndex] ?? Infinity;
}

/** `path` lists stop indexes in visiting order. A round trip repeats its first index at the end. */
export function computePathDuration(matrix: DurationMatrix, path: number[]): number {
  let durationS = 0;
  for (let position = 1; position < path.length; position++) {
    durationS += getLegDuration(matrix, path[position - 1] ?? 0, path[position] ?? 0);
  }
  return durationS;
}
