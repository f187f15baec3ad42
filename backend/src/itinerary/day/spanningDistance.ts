import { estimateTravelLeg, type Coordinates } from '@wayfinch/common';
import { memoize, minBy } from 'es-toolkit';

/**
 * Returns a function that measures the minimum spanning tree of the `points` whose bits are set in
 * a mask. No route through those points is shorter.
 */
export function createSpanningDistanceLookup(points: Coordinates[]): (mask: number) => number {
  const nodes = points.map((point, index) => ({
    index,
    distancesM: points.map((other) => estimateTravelLeg(point, other, 'walk').distanceM),
  }));

  return memoize((mask: number) => {
    const outsideNodes = nodes
      .filter(({ index }) => mask & (1 << index))
      .map((node, nodeIndex) => ({ node, edgeM: nodeIndex === 0 ? 0 : Infinity }));
    let totalM = 0;
    for (
      let nearest = outsideNodes[0];
      nearest;
      nearest = minBy(outsideNodes, ({ edgeM }) => edgeM)
    ) {
      totalM += nearest.edgeM;
      outsideNodes.splice(outsideNodes.indexOf(nearest), 1);
      for (const outside of outsideNodes) {
        outside.edgeM = Math.min(
          outside.edgeM,
          nearest.node.distancesM[outside.node.index] ?? Infinity,
        );
      }
    }
    return totalM;
  });
}
