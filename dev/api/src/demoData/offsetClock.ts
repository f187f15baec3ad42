import type { Dependencies } from '@wayfinch/backend/src/dependencies.ts';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

/** Returns `dependencies` with a clock that is fixed at the current time plus `offset`. */
export function offsetClock(dependencies: Dependencies, offset: Duration): Dependencies {
  const time = add(dependencies.clock.now(), offset);
  return { ...dependencies, clock: { now: () => time } };
}
