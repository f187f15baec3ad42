import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the time of the injected clock, refreshed every minute. */
export function useCurrentTime(): Date {
  const { clock } = useRuntime().adapters;
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, [clock]);

  return now;
}
