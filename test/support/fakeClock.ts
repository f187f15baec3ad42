import type { Clock } from '@wayfinch/common';

/** A Monday. */
export const TEST_START_TIME = '2027-05-10T09:00:00.000Z';

export interface FakeClock extends Clock {
  setTime: (isoTime: string) => void;
  advanceTime: (durationMs: number) => void;
}

export function createFakeClock(): FakeClock {
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    now: () => new Date(timeMs),
    setTime: (isoTime) => {
      timeMs = Date.parse(isoTime);
    },
    advanceTime: (durationMs) => {
      timeMs += durationMs;
    },
  };
}
