import { ApiError } from '../api/errors.ts';
import { MAX_PLAN_STOP_COUNT } from '../limits.ts';
import { applySingleEdit } from './applySingleEdit.ts';
import { listSingleEdits } from './editContents.ts';
import type { Plan } from './plan.schema.ts';
import type { PlanMutation } from './planEdit.schema.ts';

export type UnkeyedMutation = Omit<PlanMutation, 'id'>;

/** Returns version 0 of a plan, to which its `createPlan` edit is applied. */
export function createEmptyPlan({
  planId,
  authorId,
  createdAt,
}: Pick<PlanMutation, 'planId' | 'authorId' | 'createdAt'>): Plan {
  return {
    id: planId,
    ownerId: authorId,
    folderId: null,
    title: '',
    startDate: null,
    endDate: null,
    dayCount: 1,
    travelMode: 'walk',
    isRoundTrip: false,
    accommodation: null,
    credit: null,
    dayStartTimes: {},
    routeResults: [],
    stops: [],
    version: 0,
    createdAt,
    updatedAt: createdAt,
  };
}

export function applyEditContents(plan: Plan, mutation: UnkeyedMutation): Plan {
  return listSingleEdits(mutation.edit).reduce(
    (result, edit) => applySingleEdit(result, edit, mutation),
    { ...plan, updatedAt: mutation.createdAt },
  );
}

/**
 * Returns the plan after `mutation`; null stands for a plan that does not exist. Idempotent.
 * An unchanged stop keeps its object identity, and an edit of a missing stop is skipped.
 */
export function applyPlanMutation(plan: Plan | null, mutation: UnkeyedMutation): Plan | null {
  const { type } = mutation.edit;
  if (type === 'deletePlan') return null;
  if (type === 'createPlan') return plan ?? applyEditContents(createEmptyPlan(mutation), mutation);
  return plan && applyEditContents(plan, mutation);
}

export function assertStopLimit(stopCount: number): void {
  if (stopCount <= MAX_PLAN_STOP_COUNT) return;
  throw new ApiError(
    'STOP_LIMIT_REACHED',
    `stopCount must be <= ${MAX_PLAN_STOP_COUNT}, received ${stopCount}`,
  );
}
