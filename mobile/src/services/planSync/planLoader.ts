import { hasErrorCode, type PlanDelta } from '@wayfinch/common';
import { coalesceCalls } from '../../utils/coalesceCalls';
import { fetchAllPlanSummaries, fetchPlan } from '../plan.api';
import type { PlanCache } from './planCache';
import type { PlanReplica } from './planReplica';
import type { SyncContext } from './syncContext';

/** Fills `replica` from the cache and from the API. */
export function createPlanLoader(
  { apiClient, logError }: SyncContext,
  replica: PlanReplica,
  cache: PlanCache,
) {
  const refetchByPlanId = new Map<string, () => Promise<void>>();

  async function loadCachedPlan(planId: string): Promise<void> {
    if (replica.getPlan(planId) !== undefined) return;
    const plan = await cache.readPlan(planId).catch(logError);
    if (plan) replica.adoptStoredPlan(plan);
  }

  async function fetchIntoReplica(planId: string): Promise<void> {
    const revision = replica.getListRevision();
    try {
      const plan = await fetchPlan(apiClient, planId);
      const isRemoved = replica.hasListChangeSince(planId, revision) && !replica.getSummary(planId);
      if (!isRemoved) replica.adoptPlan(plan);
    } catch (error) {
      if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
      if (!replica.hasListChangeSince(planId, revision)) replica.removePlan(planId);
    }
  }

  function refetchPlan(planId: string): Promise<void> {
    const refetch = refetchByPlanId.get(planId) ?? coalesceCalls(() => fetchIntoReplica(planId));
    refetchByPlanId.set(planId, refetch);
    return refetch();
  }

  const refetchPlanList = coalesceCalls(async () => {
    const revision = replica.getListRevision();
    replica.replaceSummaries(await fetchAllPlanSummaries(apiClient), revision);
    await Promise.all(replica.listStalePlanIds().map(refetchPlan));
  });

  /** Applies `delta`, or fetches its plan when a version is missing. */
  async function receiveDelta(delta: PlanDelta): Promise<void> {
    const { planId } = delta;
    // The response to a first fetch that is still running may be older than `delta`.
    const isAwaitingCopy = refetchByPlanId.has(planId) && !replica.getPlan(planId);
    const isApplied = replica.applyDelta(delta);
    if (!isApplied || isAwaitingCopy || delta.hasRestoredStops) await refetchPlan(planId);
  }

  return { loadCachedPlan, refetchPlan, refetchPlanList, receiveDelta };
}

export type PlanLoader = ReturnType<typeof createPlanLoader>;
