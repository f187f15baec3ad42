import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { PlanSync } from '../services/planSync/startPlanSync';
import type { PlanState } from '../stores/plan.store';

export function usePlanStore<Selection>(selector: (state: PlanState) => Selection): Selection {
  return useStore(useRuntime().planStore, selector);
}

/** For signed-in screens only. */
export function usePlanSync(): PlanSync {
  const planSync = usePlanStore((state) => state.planSync);
  if (!planSync) throw new Error('usePlanSync requires a session');
  return planSync;
}
