import type { Clock } from '@wayfinch/common';
import { millisecondsInMinute } from 'date-fns/constants';

/** Returns a function that counts one use by `key`, and returns false past the limit. */
export function createRateLimiter(clock: Clock, maxUsesPerMinute: number) {
  const useCountByKey = new Map<string, number>();
  let countedMinute = 0;

  return function tryConsumeUse(key: string): boolean {
    const minute = Math.floor(clock.now().getTime() / millisecondsInMinute);
    if (minute !== countedMinute) useCountByKey.clear();
    countedMinute = minute;

    const useCount = (useCountByKey.get(key) ?? 0) + 1;
    useCountByKey.set(key, useCount);
    return useCount <= maxUsesPerMinute;
  };
}
