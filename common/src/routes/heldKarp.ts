import type { DurationMatrix } from './durationMatrix.ts';

/** A path from stop 0, as a linked list that starts at its last stop. */
interface PathNode {
  stopIndex: number;
  durationS: number;
  previous: PathNode | null;
}

/** Appends `stopIndex` to whichever of `paths` reaches it soonest. */
function extendBestPath(matrix: DurationMatrix, paths: PathNode[], stopIndex: number): PathNode {
  const node: PathNode = { stopIndex, durationS: Infinity, previous: null };
  for (const path of paths) {
    const durationS = path.durationS + (matrix[path.stopIndex]?.[stopIndex] ?? Infinity);
    if (durationS <= node.durationS) {
      node.durationS = durationS;
      node.previous = path;
    }
  }
  return node;
}

function listStopIndexes({ stopIndex, previous }: PathNode): number[] {
  return previous ? [...listStopIndexes(previous), stopIndex] : [stopIndex];
}

/** Returns the shortest path from stop 0 through every stop to `endIndex`, in O(2^n * n^2). */
export function findExactPath(matrix: DurationMatrix, endIndex: number): number[] {
  const innerStopCount = matrix.length - (endIndex === 0 ? 1 : 2);
  const fullSubset = (1 << innerStopCount) - 1;
  // A subset is a bit mask in which bit 0 is stop 1. Its entry has one path per member: the
  // shortest that visits exactly this subset and ends at that member.
  const pathsBySubset: PathNode[][] = [[{ stopIndex: 0, durationS: 0, previous: null }]];

  for (let subset = 1; subset <= fullSubset; subset++) {
    const paths: PathNode[] = [];
    for (let stopIndex = 1; stopIndex <= innerStopCount; stopIndex++) {
      const stopBit = 1 << (stopIndex - 1);
      if ((subset & stopBit) === 0) continue;
      paths.push(extendBestPath(matrix, pathsBySubset[subset ^ stopBit] ?? [], stopIndex));
    }
    pathsBySubset.push(paths);
  }
  return listStopIndexes(extendBestPath(matrix, pathsBySubset[fullSubset] ?? [], endIndex));
}
