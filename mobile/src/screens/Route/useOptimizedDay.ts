import { useQuery } from '@tanstack/react-query';
import {
  computeDurationMatrix,
  findStopCountIssue,
  optimizePlanDay,
  type DurationMatrix,
  type Plan,
  type PlanDay,
  type TravelMatrixRequest,
} from '@wayfinch/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../runtime/RuntimeContext';
import { fetchDurationMatrix } from '../../services/travelMatrix.api';

/** `data` is the day in a shorter order, or null if its order is already optimal. */
export function useOptimizedDay(plan: Plan, day: PlanDay, isEnabled: boolean) {
  const { apiClient, adapters } = useRuntime();
  const isOnline = useIsOnline();

  async function loadMatrix(request: TravelMatrixRequest): Promise<DurationMatrix> {
    try {
      if (isOnline) return await fetchDurationMatrix(apiClient, request);
    } catch (error) {
      adapters.logError(error);
    }
    return computeDurationMatrix(request.points, request.travelMode);
  }

  return useQuery({
    // A collaborator's edit changes the key, so a stale order is never offered.
    queryKey: ['optimizedDay', day, plan.travelMode],
    queryFn: () => optimizePlanDay(plan, day, loadMatrix),
    enabled: isEnabled && findStopCountIssue(day) === null,
    gcTime: 0,
  });
}
