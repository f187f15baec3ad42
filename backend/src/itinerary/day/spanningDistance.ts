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
    let outsideNodes = nodes
      .filter(({ index }) => mask & (1 << index))
      .map((node, nodeIndex) => ({ node, edgeM: nodeIndex === 0 ? 0 : Infinity }));
    let totalM = 0;
    let [nearest] = outsideNodes;
    // Prim's algorithm. edgeM is the shortest edge from a node to the tree.
    while (nearest) {
      const { node: addedNode, edgeM } = nearest;
      totalM += edgeM;
      outsideNodes = outsideNodes.filter(({ node }) => node !== addedNode);
      for (const outside of outsideNodes) {
        const distanceM = addedNode.distancesM[outside.node.index] ?? Infinity;
        outside.edgeM = Math.min(outside.edgeM, distanceM);
      }
      nearest = minBy(outsideNodes, (outside) => outside.edgeM);
    }
    return totalM;
  });
}
