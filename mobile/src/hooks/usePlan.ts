import { skipToken, useQuery } from '@tanstack/react-query';
import type { Plan } from '@wayfinch/common';
import { useEffect } from 'react';
import { usePlanStore, usePlanSync } from './usePlanStore';

type PlanStatus = 'loading' | 'ready' | 'missing' | 'error';

function getStatus(plan: Plan | null | undefined, hasFailed: boolean): PlanStatus {
  if (plan) return 'ready';
  if (plan === null) return 'missing';
  return hasFailed ? 'error' : 'loading';
}

/** Returns a plan with its queued edits applied, and keeps it current while mounted. */
export function usePlan(planId: string | null | undefined) {
  const { watchPlan, refetchPlan } = usePlanSync();
  const plan = usePlanStore((state) => (planId ? state.plans[planId] : null));
  // The store holds the data. The query decides when to fetch, and holds the error.
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['planFetch', planId],
    queryFn: planId ? () => refetchPlan(planId).then(() => null) : skipToken,
    // Version 0 is a new plan whose creation is still queued, for which the API would answer 404.
    enabled: plan?.version !== 0,
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(() => (planId ? watchPlan(planId) : undefined), [planId, watchPlan]);

  return {
    plan: plan ?? null,
    status: getStatus(plan, error !== null && !isFetching),
    error,
    refetch: async () => void (await refetch()),
  };
}
