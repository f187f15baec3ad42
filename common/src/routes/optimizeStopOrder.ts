import { improveWithPerturbations } from './doubleBridge.ts';
import { computePathDuration, getLegDuration, type DurationMatrix } from './durationMatrix.ts';
import { findExactPath } from './heldKarp.ts';
import { buildNearestNeighborPath } from './nearestNeighbor.ts';
import { improveWithTwoOpt } from './twoOpt.ts';

/** 12 stops plus the accommodation. */
const MAX_EXACT_POINT_COUNT = 13;

function findApproximatePath(matrix: DurationMatrix, endIndex: number): number[] {
  // 2-opt reverses segments, so it terminates only if both directions of a leg cost the same.
  const symmetricMatrix = matrix.map((row, fromIndex) =>
    row.map((durationS, toIndex) => durationS + getLegDuration(matrix, toIndex, fromIndex)),
  );
  const initialPath = buildNearestNeighborPath(symmetricMatrix, endIndex);
  return improveWithPerturbations(symmetricMatrix, improveWithTwoOpt(symmetricMatrix, initialPath));
}

/**
 * Returns the stop indexes in their new order, or in their current order if none is shorter. The
 * first stop stays first. The last stays last unless `isRoundTrip`, which adds a leg to the first.
 */
export function optimizeStopOrder(
  durationMatrix: DurationMatrix,
  { isRoundTrip }: { isRoundTrip: boolean },
): number[] {
  const stopCount = durationMatrix.length;
  const currentOrder = [...durationMatrix.keys()];
  if (stopCount <= 2) return currentOrder;

  const endIndex = isRoundTrip ? 0 : stopCount - 1;
  const findPath = stopCount <= MAX_EXACT_POINT_COUNT ? findExactPath : findApproximatePath;
  const path = findPath(durationMatrix, endIndex);
  const currentPath = isRoundTrip ? [...currentOrder, 0] : currentOrder;
  const isShorter =
    computePathDuration(durationMatrix, path) < computePathDuration(durationMatrix, currentPath);
  return isShorter ? path.slice(0, stopCount) : currentOrder;
}
