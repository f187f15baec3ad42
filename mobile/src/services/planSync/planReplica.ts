import {
  applyPlanDelta,
  planSummarySchema,
  summarizePlan,
  type Plan,
  type PlanDelta,
  type PlanSummary,
} from '@wayfinch/common';
import { z } from 'zod';
import type { PlanCache } from './planCache';
import type { SyncContext } from './syncContext';

const SUMMARIES_KEY = 'planSummaries';

interface ReplicaListener {
  onChange: (planIds: string[]) => void;
  onPlanReplaced: (previousPlan: Plan, plan: Plan) => void;
}

/** The last known server state: a summary of every plan, and a copy of each loaded plan. */
export function createPlanReplica(
  { userStorage, logError }: SyncContext,
  cache: PlanCache,
  { onChange, onPlanReplaced }: ReplicaListener,
) {
  /** Null marks a plan that the server does not have for this user. */
  const plans = new Map<string, Plan | null>();
  const summaries = new Map<string, PlanSummary>();
  let isListLoaded = false;

  // A response must not undo the addition or removal of a plan that followed its request.
  let listRevision = 0;
  const listRevisionByPlanId = new Map<string, number>();

  function hasListChangeSince(planId: string, revision: number): boolean {
    return (listRevisionByPlanId.get(planId) ?? 0) > revision;
  }

  function setSummary(summary: PlanSummary): void {
    const knownSummary = summaries.get(summary.id);
    if (!knownSummary) listRevisionByPlanId.set(summary.id, ++listRevision);
    if (plans.get(summary.id) === null) plans.delete(summary.id);
    if (summary.version > (knownSummary?.version ?? 0)) summaries.set(summary.id, summary);
  }

  function markRemoved(planId: string): void {
    listRevisionByPlanId.set(planId, ++listRevision);
    plans.set(planId, null);
    summaries.delete(planId);
    cache.removePlans([planId]);
  }

  function commitChange(planIds: string[]): void {
    userStorage.write(SUMMARIES_KEY, [...summaries.values()]).catch(logError);
    onChange(planIds);
  }

  function replacePlan(plan: Plan): void {
    const previousPlan = plans.get(plan.id);
    plans.set(plan.id, plan);
    setSummary(summarizePlan(plan));
    cache.writePlan(plan);
    if (previousPlan) onPlanReplaced(previousPlan, plan);
    commitChange([plan.id]);
  }

  function adoptPlan(plan: Plan): void {
    if (plan.version >= (plans.get(plan.id)?.version ?? 0)) replacePlan(plan);
  }

  /** Takes a copy from device storage, unless the server has reported something newer. */
  function adoptStoredPlan(plan: Plan): void {
    const knownPlan = plans.get(plan.id);
    if (knownPlan === null || plan.version <= (knownPlan?.version ?? 0)) return;
    plans.set(plan.id, plan);
    if (plan.version > (summaries.get(plan.id)?.version ?? 0)) {
      summaries.set(plan.id, summarizePlan(plan));
    }
    onChange([plan.id]);
  }

  function adoptSummary(summary: PlanSummary): void {
    setSummary(summary);
    commitChange([summary.id]);
  }

  function removePlan(planId: string): void {
    markRemoved(planId);
    commitChange([planId]);
  }

  /** `requestRevision` is the list revision at which `fetchedSummaries` were requested. */
  function replaceSummaries(fetchedSummaries: PlanSummary[], requestRevision: number): void {
    const fetchedById = new Map(fetchedSummaries.map((summary) => [summary.id, summary]));
    const planIds = [...new Set([...summaries.keys(), ...fetchedById.keys()])];
    for (const planId of planIds) {
      const summary = fetchedById.get(planId);
      const isCurrent = !hasListChangeSince(planId, requestRevision);
      if (summary && (isCurrent || summaries.has(planId))) setSummary(summary);
      else if (isCurrent) markRemoved(planId);
    }
    isListLoaded = true;
    commitChange(planIds);
  }

  function getVersion(planId: string): number {
    return (plans.get(planId) ?? summaries.get(planId))?.version ?? 0;
  }

  /** Returns false when a version before `delta` is missing, so the plan has to be fetched. */
  function applyDelta(delta: PlanDelta): boolean {
    const nextVersion = getVersion(delta.planId) + 1;
    if (delta.version !== nextVersion) return delta.version < nextVersion;

    const plan = plans.get(delta.planId);
    const summary = summaries.get(delta.planId);
    if (plan) replacePlan(applyPlanDelta(plan, delta));
    else adoptSummary(planSummarySchema.parse({ ...summary, ...delta.fields, ...delta.overview }));
    return true;
  }

  async function restoreSummaries(): Promise<void> {
    const storedSummaries = await userStorage.read(SUMMARIES_KEY, z.array(planSummarySchema));
    storedSummaries?.forEach(setSummary);
    isListLoaded = storedSummaries !== null;
  }

  /** Returns the loaded plans whose summary is newer than their copy. */
  function listStalePlanIds(): string[] {
    const staleSummaries = [...summaries.values()].filter(
      ({ id, version }) => version > getVersion(id),
    );
    return staleSummaries.map(({ id }) => id);
  }

  return {
    restoreSummaries,
    adoptPlan,
    adoptStoredPlan,
    adoptSummary,
    applyDelta,
    replacePlan,
    replaceSummaries,
    removePlan,
    getVersion,
    hasListChangeSince,
    listStalePlanIds,
    getListRevision: () => listRevision,
    getPlan: (planId: string) => plans.get(planId),
    getSummary: (planId: string) => summaries.get(planId),
    listPlanIds: () => [...summaries.keys()],
    isListLoaded: () => isListLoaded,
  };
}

export type PlanReplica = ReturnType<typeof createPlanReplica>;
