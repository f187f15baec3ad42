import type { Clock } from '@wayfinch/common';
import { millisecondsInMinute } from 'date-fns/constants';

/** Returns a function that counts one use by `userId`, and returns false past the limit. */
export function createRateLimiter(clock: Clock, maxUsesPerMinute: number) {
  const useCountByUserId = new Map<string, number>();
  let countedMinute = 0;

  return function tryConsumeUse(userId: string): boolean {
    const minute = Math.floor(clock.now().getTime() / millisecondsInMinute);
    if (minute !== countedMinute) useCountByUserId.clear();
    countedMinute = minute;

    const useCount = (useCountByUserId.get(userId) ?? 0) + 1;
    useCountByUserId.set(userId, useCount);
    return useCount <= maxUsesPerMinute;
  };
}
