import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  computeDurationMatrix,
  computePathDuration,
  type DurationMatrix,
} from './durationMatrix.ts';
import { buildNearestNeighborPath } from './nearestNeighbor.ts';
import { optimizeStopOrder } from './optimizeStopOrder.ts';
import { improveWithTwoOpt } from './twoOpt.ts';

fc.configureGlobal({ seed: 5, numRuns: 60, defaultSizeToMaxWhenMaxSpecified: true });

// The grid is coarse, so that duplicate and collinear points occur.
const pointArbitrary = fc.record({
  lat: fc.nat(15).map((step) => 38.7 + step / 200),
  lng: fc.nat(15).map((step) => -9.2 + step / 200),
});

function createMatrixArbitrary(minLength: number, maxLength: number) {
  return fc
    .array(pointArbitrary, { minLength, maxLength })
    .map((points) => computeDurationMatrix(points, 'walk'));
}

function listPermutations(indexes: number[]): number[][] {
  if (indexes.length === 0) return [[]];
  return indexes.flatMap((first) =>
    listPermutations(indexes.filter((index) => index !== first)).map((rest) => [first, ...rest]),
  );
}

describe.each([true, false])('optimizeStopOrder with isRoundTrip %s', (isRoundTrip) => {
  function assertProperty(
    assertOrder: (order: number[], matrix: DurationMatrix) => void,
    matrixArbitrary = createMatrixArbitrary(3, 26),
  ): void {
    fc.assert(
      fc.property(matrixArbitrary, (matrix) => {
        assertOrder(optimizeStopOrder(matrix, { isRoundTrip }), matrix);
      }),
    );
  }

  const computeDuration = (matrix: DurationMatrix, order: number[]) =>
    computePathDuration(matrix, isRoundTrip ? [...order, 0] : order);
  const getEndIndex = (matrix: DurationMatrix) => (isRoundTrip ? 0 : matrix.length - 1);

  function assertNotLonger(order: number[], matrix: DurationMatrix): void {
    const currentDurationS = computeDuration(matrix, [...matrix.keys()]);
    expect(computeDuration(matrix, order)).toBeLessThanOrEqual(currentDurationS);
  }

  it('returns a permutation', () => {
    assertProperty((order, matrix) =>
      expect(order.toSorted((first, second) => first - second)).toEqual([...matrix.keys()]),
    );
  });

  it('keeps the first stop', () => {
    assertProperty((order) => expect(order[0]).toBe(0));
  });

  it('never lengthens the route', () => {
    assertProperty(assertNotLonger);
  });

  it('never lengthens the route of an asymmetric matrix', () => {
    const size = { minLength: 16, maxLength: 16 };
    assertProperty(assertNotLonger, fc.array(fc.array(fc.nat(5000), size), size));
  });

  it('is deterministic', () => {
    assertProperty((order, matrix) =>
      expect(optimizeStopOrder(matrix, { isRoundTrip })).toEqual(order),
    );
  });

  it('matches brute force up to 8 stops', () => {
    assertProperty(
      (order, matrix) => {
        const endIndex = getEndIndex(matrix);
        const innerIndexes = [...matrix.keys()].filter(
          (index) => index !== 0 && index !== endIndex,
        );
        const durationsS = listPermutations(innerIndexes).map((permutation) =>
          computePathDuration(matrix, [0, ...permutation, endIndex]),
        );
        expect(computeDuration(matrix, order)).toBe(Math.min(...durationsS));
      },
      createMatrixArbitrary(3, 8),
    );
  });

  it('is never longer than nearest neighbor with 2-opt', () => {
    assertProperty((order, matrix) => {
      const path = improveWithTwoOpt(matrix, buildNearestNeighborPath(matrix, getEndIndex(matrix)));
      expect(computeDuration(matrix, order)).toBeLessThanOrEqual(computePathDuration(matrix, path));
    });
  });

  it.each([0, 1, 2, 3, 12, 25])(
    'keeps the order of %i stops with identical coordinates',
    (stopCount) => {
      const points = Array.from({ length: stopCount }, () => ({ lat: 38.7, lng: -9.1 }));

      const order = optimizeStopOrder(computeDurationMatrix(points, 'walk'), { isRoundTrip });

      expect(order).toEqual([...points.keys()]);
    },
  );
});

describe('the last stop', () => {
  it('stays last on a one-way route', () => {
    fc.assert(
      fc.property(createMatrixArbitrary(3, 26), (matrix) => {
        expect(optimizeStopOrder(matrix, { isRoundTrip: false }).at(-1)).toBe(matrix.length - 1);
      }),
    );
  });

  it('can move on a round trip', () => {
    const squareCorners = [
      { lat: 0, lng: 0 },
      { lat: 0, lng: 0.01 },
      { lat: 0.01, lng: 0 },
      { lat: 0.01, lng: 0.01 },
    ];

    const order = optimizeStopOrder(computeDurationMatrix(squareCorners, 'walk'), {
      isRoundTrip: true,
    });

    expect(order.indexOf(3)).toBe(2);
  });
});
