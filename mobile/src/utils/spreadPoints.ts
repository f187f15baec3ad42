import type { Coordinates } from '@wayfinch/common';
import { getWorldSize, projectCoordinates, unprojectPoint, type WorldPoint } from './mercator';

/** More pins than this cannot all be apart on a phone, and the cost is quadratic. */
const MAX_POINT_COUNT = 100;
const MAX_PASS_COUNT = 40;
/** In points. Keeps a moved pin inside the margin of a fitted camera. */
const MAX_EXTENT_GROWTH = 10;
/** In points. An overlap below this counts as resolved. */
const OVERLAP_TOLERANCE = 0.5;

/** Returns a function that clamps a value to the range of `values`, widened by `margin`. */
function createClamp(values: number[], margin: number): (value: number) => number {
  const min = Math.min(...values) - margin;
  const max = Math.max(...values) + margin;
  return (value) => Math.min(max, Math.max(min, value));
}

/** Moves both points along the line between them, until they are `minDistance` apart. */
function separatePair(first: WorldPoint, second: WorldPoint, minDistance: number): void {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  const distance = Math.hypot(deltaX, deltaY);
  // Coincident points have no line between them, and separate diagonally.
  const angle = distance === 0 ? Math.PI / 4 : Math.atan2(deltaY, deltaX);
  const shiftX = (Math.cos(angle) * (minDistance - distance)) / 2;
  const shiftY = (Math.sin(angle) * (minDistance - distance)) / 2;
  first.x -= shiftX;
  first.y -= shiftY;
  second.x += shiftX;
  second.y += shiftY;
}

/**
 * Returns where to draw each of `points` so that they are `spacing` points apart at `zoom`, as far
 * as their extent has room. A point that overlaps no other is returned as it is.
 */
export function spreadPoints(points: Coordinates[], zoom: number, spacing: number): Coordinates[] {
  if (points.length > MAX_POINT_COUNT) return points;

  const pointLength = 1 / getWorldSize(zoom);
  const positions = points.map(projectCoordinates);
  const margin = MAX_EXTENT_GROWTH * pointLength;
  const clampX = createClamp(
    positions.map(({ x }) => x),
    margin,
  );
  const clampY = createClamp(
    positions.map(({ y }) => y),
    margin,
  );
  const overlapDistance = (spacing - OVERLAP_TOLERANCE) * pointLength;
  const movedPositions = new Set<WorldPoint>();

  let hasOverlap = true;
  for (let passCount = 0; hasOverlap && passCount < MAX_PASS_COUNT; passCount++) {
    hasOverlap = false;
    for (const [index, first] of positions.entries()) {
      for (const second of positions.slice(index + 1)) {
        if (Math.hypot(second.x - first.x, second.y - first.y) >= overlapDistance) continue;
        separatePair(first, second, spacing * pointLength);
        movedPositions.add(first).add(second);
        hasOverlap = true;
      }
    }
    for (const position of movedPositions) {
      position.x = clampX(position.x);
      position.y = clampY(position.y);
    }
  }

  return points.map((point, index) => {
    const position = positions[index];
    return position && movedPositions.has(position) ? unprojectPoint(position) : point;
  });
}
