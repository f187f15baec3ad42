import type { DurationMatrix } from './durationMatrix.ts';

function reverseSegment(path: number[], start: number, end: number): void {
  const segment = path.slice(start, end + 1).reverse();
  path.splice(start, segment.length, ...segment);
}

/**
 * Returns the `end` for which reversing `path[start..end]` saves the most, or null if none saves.
 * The loop indexes rows directly, because Hermes has no JIT to inline a helper call.
 */
function findBestSegmentEnd(matrix: DurationMatrix, path: number[], start: number): number | null {
  const firstIndex = path[start] ?? 0;
  const durationsFromPrevious = matrix[path[start - 1] ?? 0] ?? [];
  const durationsFromFirst = matrix[firstIndex] ?? [];
  const entryDuration = durationsFromPrevious[firstIndex] ?? 0;
  const maxEnd = path.length - 2;
  let bestEnd = null;
  let bestSaving = 0;

  for (let end = start + 1; end <= maxEnd; end++) {
    const lastIndex = path[end] ?? 0;
    const nextIndex = path[end + 1] ?? 0;
    const removedDuration = entryDuration + (matrix[lastIndex]?.[nextIndex] ?? 0);
    const addedDuration =
      (durationsFromPrevious[lastIndex] ?? 0) + (durationsFromFirst[nextIndex] ?? 0);
    if (removedDuration - addedDuration > bestSaving) {
      bestSaving = removedDuration - addedDuration;
      bestEnd = end;
    }
  }
  return bestEnd;
}

/** Reverses inner segments until none shortens the path. `matrix` must be symmetric. */
export function improveWithTwoOpt(matrix: DurationMatrix, initialPath: number[]): number[] {
  const path = [...initialPath];
  const maxStart = path.length - 3;
  let unimprovedStartCount = 0;

  // Cycles through the start positions until all of them in a row yield no improvement.
  for (let start = 1; unimprovedStartCount < maxStart; start = (start % maxStart) + 1) {
    const end = findBestSegmentEnd(matrix, path, start);
    if (end === null) {
      unimprovedStartCount++;
    } else {
      reverseSegment(path, start, end);
      unimprovedStartCount = 0;
    }
  }
  return path;
}
