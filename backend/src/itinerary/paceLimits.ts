import type { Pace } from '@wayfinch/common';

/** A sight is any stop that is not a lunch or a dinner. */
export interface SightLimits {
  maxSightCount: number;
  maxSightMinutes: number;
}

interface PaceLimits extends SightLimits {
  startMinute: number;
  endMinute: number;
}

export const PACE_LIMITS: Record<Pace, PaceLimits> = {
  relaxed: { maxSightCount: 4, maxSightMinutes: 300, startMinute: 10 * 60, endMinute: 22 * 60 },
  normal: { maxSightCount: 6, maxSightMinutes: 420, startMinute: 9 * 60, endMinute: 22.5 * 60 },
  packed: { maxSightCount: 8, maxSightMinutes: 540, startMinute: 8.5 * 60, endMinute: 23 * 60 },
};

export const SLOWER_PACE: Record<Pace, Pace> = {
  relaxed: 'relaxed',
  normal: 'relaxed',
  packed: 'normal',
};

export const FASTER_PACE: Record<Pace, Pace> = {
  relaxed: 'normal',
  normal: 'packed',
  packed: 'packed',
};
