import { normalizeText, type Coordinates, type Plan, type PlanDay } from '@wayfinch/common';
import { useStore } from 'zustand';
import { useDestinations } from '../../hooks/useDestinations';
import { useRuntime } from '../../runtime/RuntimeContext';

/**
 * Returns where to search for stops and to center an empty map: a place of the plan, else a
 * destination that its title names, else the position of the device.
 */
export function usePlanCenter(plan: Plan, day: PlanDay): Coordinates | null {
  const { data: destinations = [] } = useDestinations();
  const paddedTitle = ` ${normalizeText(plan.title)} `;
  const planCenter =
    day.path.at(-1) ??
    plan.stops[0]?.place ??
    destinations.find(({ name }) => paddedTitle.includes(` ${normalizeText(name)} `));
  const deviceLocation = useStore(useRuntime().locationStore, (state) =>
    planCenter ? null : state.lastReading,
  );
  return planCenter ?? deviceLocation;
}
