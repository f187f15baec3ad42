import { getLegDuration, type DurationMatrix } from './durationMatrix.ts';

/** Returns a path from stop 0 to `endIndex` that always continues to the nearest unvisited stop. */
export function buildNearestNeighborPath(matrix: DurationMatrix, endIndex: number): number[] {
  const path = [0];
  let unvisitedIndexes = [...matrix.keys()].filter((index) => index !== 0 && index !== endIndex);

  while (unvisitedIndexes.length > 0) {
    const currentIndex = path.at(-1) ?? 0;
    const getDuration = (index: number) => getLegDuration(matrix, currentIndex, index);
    const nearestIndex = unvisitedIndexes.reduce((bestIndex, index) =>
      getDuration(index) < getDuration(bestIndex) ? index : bestIndex,
    );
    path.push(nearestIndex);
    unvisitedIndexes = unvisitedIndexes.filter((index) => index !== nearestIndex);
  }
  return [...path, endIndex];
}
