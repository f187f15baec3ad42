import { replaceEqualDeep } from '@tanstack/react-query';
import {
  applyPlanMutation,
  createEmptyPlan,
  indexStopsById,
  stopsOverviewSchema,
  summarizePlan,
  type Plan,
  type PlanMutation,
  type PlanSummary,
} from '@wayfinch/common';
import type { MutationQueue } from './mutationQueue';
import type { PlanReplica } from './planReplica';

function applyMutations(plan: Plan | null, mutations: PlanMutation[]): Plan | null {
  return mutations.reduce(applyPlanMutation, plan);
}

/** Applies the edits of a list row, such as a new title, to a plan whose stops are not loaded. */
function applyToSummary(summary: PlanSummary, mutations: PlanMutation[]): PlanSummary | null {
  const { id: planId, ownerId: authorId, createdAt } = summary;
  const header = { ...createEmptyPlan({ planId, authorId, createdAt }), ...summary };
  const plan = applyMutations(header, mutations);
  return plan && { ...summarizePlan(plan), ...stopsOverviewSchema.parse(summary) };
}

/** Returns `plan` with every unchanged part taken from `previousPlan`, so rows do not re-render. */
function reuseEqualParts(previousPlan: Plan, plan: Plan): Plan {
  const reusedPlan = replaceEqualDeep(previousPlan, plan);
  if (reusedPlan.stops === previousPlan.stops) return reusedPlan;
  // replaceEqualDeep pairs array items by index, but an unchanged stop may have moved.
  const previousStopsById = indexStopsById(previousPlan.stops);
  const stops = plan.stops.map((stop) => replaceEqualDeep(previousStopsById.get(stop.id), stop));
  return { ...reusedPlan, stops };
}

/** What the screens show: the server state of `replica` with `queue` applied. */
export function createPlanView(replica: PlanReplica, queue: MutationQueue) {
  /** Null marks a plan that does not exist, undefined one that is not loaded. */
  let plans: Record<string, Plan | null | undefined> = {};
  const summariesById = new Map<string, PlanSummary>();

  function computePlan(planId: string, mutations: PlanMutation[]): Plan | null | undefined {
    const serverPlan = replica.getPlan(planId);
    const plan = applyMutations(serverPlan ?? null, mutations);
    const isDeleted = mutations.some(({ edit }) => edit.type === 'deletePlan');
    if (!plan) return isDeleted ? null : serverPlan;
    const previousPlan = plans[planId];
    return previousPlan ? reuseEqualParts(previousPlan, plan) : plan;
  }

  function computeSummary(planId: string, mutations: PlanMutation[]): PlanSummary | null {
    const serverSummary = replica.getSummary(planId) ?? null;
    if (mutations.length === 0) return serverSummary;
    const plan = plans[planId];
    if (plan) return summarizePlan(plan);
    return serverSummary && applyToSummary(serverSummary, mutations);
  }

  function updatePlans(planIds: string[]) {
    const pendingMutations = queue.listPending();
    plans = { ...plans };
    for (const planId of new Set(planIds)) {
      const mutations = pendingMutations.filter((mutation) => mutation.planId === planId);
      plans[planId] = computePlan(planId, mutations);
      const summary = computeSummary(planId, mutations);
      if (summary) summariesById.set(planId, replaceEqualDeep(summariesById.get(planId), summary));
      else summariesById.delete(planId);
    }
    const summaries = [...summariesById.values()].sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
    return {
      plans,
      summaries,
      isListLoaded: replica.isListLoaded(),
      unsyncedCount: pendingMutations.length,
      rejections: queue.listRejected(),
    };
  }

  return {
    updatePlans,
    getPlan: (planId: string) => plans[planId],
    getSummary: (planId: string) => summariesById.get(planId),
  };
}

export type PlanView = ReturnType<typeof createPlanView>;
