import { describe, expect, it } from 'vitest';
import { formatDistance, formatMinutes } from './formatQuantities';

describe('formatDistance', () => {
  it.each([
    [487, 'metric', 'en', '490 m'],
    [996, 'metric', 'en', '1.0 km'],
    [3940, 'metric', 'es', '3,9 km'],
    [1_862_400, 'metric', 'en', '1,862 km'],
    [120, 'imperial', 'en', '390 ft'],
    [3940, 'imperial', 'pt', '2,4 mi'],
  ] as const)('formats %d m in %s units for %s as %s', (distanceM, units, language, expected) => {
    expect(formatDistance(distanceM, units, language)).toBe(expected);
  });
});

describe('formatMinutes', () => {
  it.each([
    [0, '0 min'],
    [0.2, '1 min'],
    [59.6, '1 h'],
    [65, '1 h 05'],
  ])('formats %d as %s', (durationMinutes, expected) => {
    expect(formatMinutes(durationMinutes)).toBe(expected);
  });
});
